solution: |
  print "The bill? "
  bill = gets.to_f
  print "How many people? "
  people = gets.to_i
  puts "Each pays #{bill / people}"
cases:
  - input: [50, 4]
    shows: [12.5]
  - input: [19.50, 3]
    shows: [6.5]
