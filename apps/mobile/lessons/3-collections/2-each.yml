solution: |
  print "A sentence? "
  words = gets.split

  words.each do |word|
    puts "#{word}: #{word.length}"
  end
cases:
  - input: [we adore elephants]
    shows: [we 2, adore 5, elephants 9]
  - input: [ruby is a delight]
    shows: [ruby 4, is 2, a 1, delight 7]
