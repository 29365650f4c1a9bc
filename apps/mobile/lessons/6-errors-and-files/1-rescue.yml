solution: |
  print "First number? "
  first = gets.to_i
  print "Second number? "
  second = gets.to_i

  begin
    puts first / second
  rescue ZeroDivisionError
    puts "I cannot divide by zero."
  end
cases:
  - { input: [7, 0], shows: [zero|by 0], without: [infinity] }
  - { input: [84, 4], shows: [21], without: [zero] }
  - { input: [90, 6], shows: [15], without: [zero] }
