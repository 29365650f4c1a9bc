solution: |
  puts "Hello, Ruby!"
  puts "Goodbye for now."
cases:
  - shows: [hello, goodbye]
