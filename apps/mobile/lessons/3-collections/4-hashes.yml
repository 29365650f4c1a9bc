solution: |
  spanish = {
    "cat" => "gato",
    "dog" => "perro",
    "bear" => "oso"
  }

  print "A word? "
  word = gets.chomp

  if spanish[word]
    puts spanish[word]
  else
    puts "unknown"
  end
cases:
  - { input: [dog], shows: [perro], without: [gato, oso, unknown] }
  - { input: [fish], shows: [unknown] }
  - { input: [cat], shows: [gato], without: [perro, oso, unknown] }
  - { input: [bear], shows: [oso], without: [gato, perro, unknown] }
