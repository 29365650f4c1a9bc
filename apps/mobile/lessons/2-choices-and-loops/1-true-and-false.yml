solution: |
  print "Password? "
  word = gets.chomp
  long = word.length >= 8
  puts long && word != "password"
cases:
  - { input: [tea-pots], shows: [true], without: [false] }
  - { input: [teapots], shows: [false], without: [true] }
  - { input: [password], shows: [false], without: [true] }
  - { input: [green-teapots], shows: [true], without: [false] }
