import type { Entry } from "../entry.ts";

export const FILES: Entry[] = [
  {
    names: ["read"],
    summary: "Gives all of a file's text.",
    example: 'File.write("a.txt", "Hello")\nFile.read("a.txt")',
    result: '=> "Hello"',
  },
  {
    names: ["write"],
    summary: "Writes text to a file; File.write replaces what was there.",
    example: 'File.write("a.txt", "old")\nFile.write("a.txt", "new")\nFile.read("a.txt")',
    result: '=> "new"',
  },
  {
    names: ["open"],
    summary:
      'Opens a file to read, to write ("w") or to add to ("a"), and closes it after the block.',
    example: 'File.open("a.txt", "w") do |file|\n  file.puts "Hello"\nend\nFile.read("a.txt")',
    result: '=> "Hello\\n"',
  },
  {
    names: ["close"],
    summary: "Finishes with an open file, so that all you wrote is in it.",
    example: 'file = File.open("a.txt", "w")\nfile.close\nfile.closed?',
    result: "=> true",
  },
  {
    names: ["readlines"],
    summary: "Gives a file's lines as an array.",
    example: 'File.write("a.txt", "a\\nb\\n")\nFile.readlines("a.txt", chomp: true)',
    result: '=> ["a", "b"]',
  },
  {
    names: ["foreach"],
    summary: "Runs the block for each line of a file.",
    example: 'File.write("a.txt", "a\\nb\\n")\nFile.foreach("a.txt") { puts it }',
    result: "a\nb",
  },
  {
    names: ["exist?"],
    summary: "Says whether there is a file or folder at this path.",
    example: 'File.exist?("nothing.txt")',
    result: "=> false",
  },
  {
    names: ["basename"],
    summary: "Gives the last name of a path.",
    example: 'File.basename("lib/game.rb")',
    result: '=> "game.rb"',
  },
  {
    names: ["dirname"],
    summary: "Gives a path without its last name.",
    example: 'File.dirname("lib/game.rb")',
    result: '=> "lib"',
  },
  {
    names: ["expand_path"],
    summary: "Gives the full path, from the folder you give or the present one.",
    example: 'File.expand_path("../a.rb", "/x/y")',
    result: '=> "/x/a.rb"',
  },
];
