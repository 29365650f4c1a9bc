solution: |
  word = "programming"
  puts word.upcase
  puts "=" * word.length
cases:
  - shows: [PROGRAMMING]
    draws: ["==========="]
