solution: |
  puts 7 * 24 * 60 * 60
  puts 200 / 60
  puts 200 % 60
cases:
  - shows: [604800, 3, 20]
