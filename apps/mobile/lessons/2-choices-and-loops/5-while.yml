solution: |
  total = 0

  loop do
    print "A number, or 0 to end? "
    number = gets.to_i
    break if number == 0
    total += number
  end

  puts "Total: #{total}"
cases:
  - { input: [4, 10, 25, 0], shows: [39], mustEnd: true }
  - { input: [9, -2, 0], shows: [7], mustEnd: true }
