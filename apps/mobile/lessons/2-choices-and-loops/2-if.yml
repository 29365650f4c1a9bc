solution: |
  print "A number? "
  number = gets.to_i

  if number > 0
    puts "It is positive."
  elsif number < 0
    puts "It is negative."
  else
    puts "It is zero."
  end
cases:
  - { input: [0], shows: [zero], without: [positive, negative] }
  - { input: [1], shows: [positive], without: [negative, zero] }
  - { input: [-4], shows: [negative], without: [positive, zero] }
