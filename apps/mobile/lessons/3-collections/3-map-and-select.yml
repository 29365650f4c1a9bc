solution: |
  print "Up to? "
  limit = gets.to_i

  numbers = 1..limit
  odd = numbers.select { |n| n.odd? }
  squares = odd.map { |n| n * n }
  puts squares.sum
cases:
  - { input: [5], shows: [35] }
  - { input: [20], shows: [1330] }
