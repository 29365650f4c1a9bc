startsFromExample: 1
solution: |
  secret = rand(1..20)
  found = false
  puts "I picked from 1 to 20."

  5.times do
    print "Guess, or q to give up? "
    line = gets
    break if line.nil?
    break if line.chomp == "q"

    found = line.to_i == secret
    break if found

    if line.to_i < secret
      puts "Higher."
    else
      puts "Lower."
    end
  end

  if found
    puts "Yes!"
  else
    puts "It was #{secret}."
  end
cases:
  - given: The secret is 13.
    setUp: srand(63)
    input: [2, 4, 6, 8, 10]
    shows: [13]
    without: [yes]
    mustEnd: true
  - given: The secret is 14.
    setUp: srand(55)
    input: [2, 4, 6, 8, 14]
    shows: [yes]
    mustEnd: true
  - given: The secret is 12.
    setUp: srand(12)
    input: [20, 12]
    shows: [yes]
    mustEnd: true
