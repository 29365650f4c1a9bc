solution: |
  print "How many rows? "
  rows = gets.to_i

  (1..rows).each do |row|
    puts "*" * row
  end
cases:
  - input: [3]
    draws: ["*", "**", "***"]
  - input: [5]
    draws: ["*", "**", "***", "****", "*****"]
