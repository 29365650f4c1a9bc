start: |
  name = "Ada"
  age = 36
  puts name.upcse
  puts "Next year: " + (age + 1)
solution: |
  name = "Ada"
  age = 36
  puts name.upcase
  puts "Next year: #{age + 1}"
cases:
  - shows: [ADA, 37]
