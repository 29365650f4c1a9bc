solution: |
  print "Your note? "
  note = gets.chomp

  File.open("notes.txt", "a") do |f|
    f.puts note
  end

  lines = File.readlines("notes.txt")
  puts "Notes so far: #{lines.length}"
cases:
  - given: notes.txt holds the lines tea and jam.
    setUp: File.write("notes.txt", "tea\njam\n")
    input: [rice]
    shows: [3]
  - given: There is no notes.txt yet.
    input: [rice]
    shows: [1]
  - given: notes.txt holds the line tea.
    setUp: File.write("notes.txt", "tea\n")
    input: [rice]
    call: File.readlines("notes.txt") == ["tea\n", "rice\n"]
    returns: true
