import { expect, test } from "vitest";

import { filesOf, useSandbox } from "./sandbox.ts";

const sandbox = useSandbox();

test.each([
  ["name = gets.chomp", "gets returned nil"],
  ['puts "Age: " + 3', "cannot be joined with +"],
  ['3 + "4"', "convert it first"],
  ["def a\n  if true\n    1\nend", "An end is missing"],
  ["puts “hello there”", "curly quotes"],
  ['"abc".include?(1)', "A number is used where text is needed"],
  ['"" + [1, 2].join(3)', "A number is used where text is needed"],
  ['[1]["name"]', "Only a hash"],
  ["x = 1\nx++\nputs x", "write x += 1"],
  ["x = 1\nx--\nputs(x)", "write x -= 1"],
  ["total = 1\ndef show = total\nshow", "The total above cannot be seen"],
  ["class Cat\n  def initialise(a) = a\nend\nCat.new(1)", "has no initialize"],
  ["def hi(name:) = name\nhi(1)", "write name: before"],
  ["if true\nelseif 2\nend", "write elsif"],
  ['require "rails/all"', "rails may be a gem"],
  ['require "lib/game"', "load it with require_relative"],
  ['require_relative "lib/gmae"', "Did you mean game.rb?"],
  ['File.read("word.txt")', "Did you mean words.txt?"],
])("%j gets help", async (code, help) => {
  const files = filesOf({ "words.txt": "", "lib/game.rb": "" });
  expect((await sandbox.run(code, { files })).failure?.help).toContain(help);
});

test.each([
  ['system("ls")', "cannot start other programs"],
  ["`ls`", "cannot start other programs"],
  ['require "open3"; Open3.capture2("ls")', "other programs"],
  ["Ractor.new { 1 }", "Ractors are not available"],
])("%j is refused in one sentence", async (code, sentence) => {
  expect((await sandbox.run(code)).failure?.message).toContain(sentence);
});

test("a required file that is not UTF-8 is named", async () => {
  const files = [{ path: "old.rb", bytes: new Uint8Array([0xff, 0xfe, 0x70, 0]) }];
  const { failure } = await sandbox.run('require_relative "old"', { files });
  expect(failure?.help).toContain("old.rb is not saved as UTF-8");
});

test("clearing the screen is the one command that works", async () => {
  const { stdout } = await sandbox.run('p system("clear") && system("cls")');
  expect(stdout).toBe(`${"\x1b[H\x1b[2J\x1b[3J".repeat(2)}true\n`);
});

test("a syntax error's report starts with the file", async () => {
  const { stderr } = await sandbox.run('def a\n  puts "a" 😀 日本語\nend\n', { fileName: "é.rb" });
  expect(stderr).toMatch(/^é\.rb: /);
  expect(stderr).not.toContain("<internal:");
});

test("places name a sibling file, and a selection's lines in its file", async () => {
  const files = filesOf({ "lib/tools.rb": "\ndef divide = 1 / 0" });
  const code = 'require_relative "lib/tools"\ndivide';
  expect((await sandbox.run(code, { files, firstLine: 10 })).failure?.places).toEqual([
    { path: "lib/tools.rb", line: 2 },
    { path: "main.rb", line: 11 },
  ]);
});

test("a selection shows its value only when it prints nothing", async () => {
  expect((await sandbox.run('"a" * 2', { showValue: true })).stdout).toBe('=> "aa"\n');
  expect((await sandbox.run("puts 1", { showValue: true })).stdout).toBe("1\n");
});

test.each([
  ["exit 3", 3],
  ["exit!(4)", 4],
  ["at_exit { exit 5 }", 5],
])("%j is an error with its status", async (code, status) => {
  expect((await sandbox.run(code)).failure).toMatchObject({ cause: "exit", status });
});

test("errors in exit hooks are each reported once, before the script's own", async () => {
  const { stderr } = await sandbox.run('at_exit { raise "c" }\nat_exit { raise "b" }\nraise "a"');
  expect(stderr.match(/\w(?= \(RuntimeError\))/g)).toEqual(["b", "c", "a"]);
});

test.each([50, 20_000])("a missing end after %i methods is pointed out", async (count) => {
  const code = `${"def a(b)\n  p b + 1\nend\n".repeat(count)}def c\n  if d\n    1\nend\n`;
  const { failure } = await sandbox.run(code);
  expect(failure).toMatchObject({ cause: "syntax", help: expect.stringContaining("end") });
  expect(failure?.suspect?.line).toBe(count * 3 + 2);
});
