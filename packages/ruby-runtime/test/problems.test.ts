import { globSync, readFileSync } from "node:fs";

import { loadPrism } from "@ruby/prism";
import { expect, test } from "vitest";

import { answer } from "../sandbox/parser/answer.ts";
import { withChanges } from "../sandbox/parser/with-changes.ts";

const prism = await loadPrism();
const plain = (marked: string) => marked.replace(/[‸⟦⟧]/g, "");

/** ‸ is the caret of someone typing. In the result, ⟦ and ⟧ enclose what is underlined. */
function check(marked: string, shownAt?: number) {
  const text = plain(marked);
  const caret = marked.replace(/[⟦⟧]/g, "").indexOf("‸");
  const typing = caret < 0 ? undefined : { caret, shownAt };
  const { problem } = answer(prism, text, { about: "problem", typing });
  if (!problem) return undefined;
  const { from, to, message, fix } = problem;
  const underlined = `${text.slice(0, from)}⟦${text.slice(from, to)}⟧${text.slice(to)}`;
  return { underlined, message, fixed: fix && withChanges(text, [fix]) };
}

test.each([
  ["def a\n  ⟦if⟧ b\n    1\nend", "An end is missing", "def a\n  if b\n    1\n  end\nend"],
  [
    "class A\n  ⟦def⟧ a\n    1\n  private\nend",
    "this ‘def’",
    "class A\n  def a\n    1\n  end\n  private\nend",
  ],
  ["if a\n  1\n⟦else if⟧ b\n  2\nend", "write elsif", "if a\n  1\nelsif b\n  2\nend"],
  ['p "é😀"\nputs(⟦"hi⟧)\np "b"', "never closed", 'p "é😀"\nputs("hi")\np "b"'],
  ["if lives ⟦=⟧ 0\nend", "write ==", "if lives == 0\nend"],
  ["puts ⟦“⟧hi”", "curly quotes", 'puts "hi"'],
  ["loop do\n  n⟦++⟧\nend", "n += 1", "loop do\n  n += 1\nend"],
  ["a.each do |b|\n  p b\n⟦}⟧", "closed by ‘end’", "a.each do |b|\n  p b\nend"],
  ["a.each { |b|\n  p b\n⟦end⟧", "closed by ‘}’", "a.each { |b|\n  p b\n}"],
  ["if a\n  p a\n⟦End⟧\np 1", "not by ‘End’", "if a\n  p a\nend\np 1"],
  ["def a\n  b {\n    1\n  ⟦end⟧\nend", "closed by ‘}’", "def a\n  b {\n    1\n  }\nend"],
  ["⟦If⟧ a\n  p a\nend", "lower case", "if a\n  p a\nend"],
  ["if n % 3 ⟦=⟧ 0\n  p n\nend", "write ==", "if n % 3 == 0\n  p n\nend"],
  ['puts ⟦"hi”⟧\np 1', "never closed", 'puts "hi"\np 1'],
  ["⟦def⟧ a\nputs 1", "An end is missing", undefined],
  ["⟦def⟧ a\n    1\n  puts a", "An end is missing", undefined],
  ['a = {\n  ⟦b: c",⟧\n  d: "e"\n}', '" is missing on this line', undefined],
  ["a = ⟦[⟧1, 2\np a", "add the missing ]", undefined],
  ["⟦3.times |i|⟧\n  p i\nend", "its ‘do’ is missing", undefined],
  ["p 1\n⟦end⟧", "nothing to close", undefined],
  ["class ⟦cat⟧\nend\np )", "capital letter", undefined],
  ['puts "a" ⟦name⟧', "did not expect ‘name’", undefined],
])("%j: %s", (underlined, words, fixed) => {
  expect(check(underlined)).toEqual({ underlined, message: expect.stringContaining(words), fixed });
});

test.each([
  'puts "Hel‸',
  "def a\n  if b\n    ‸",
  "def a\n  1‸\n\ndef b\nend",
  "if a\n  1\nels‸\np 2",
  "a = [\n  [1, ‸\n\nputs a",
  "a = {\n  b: 1,\n  ‸\n\ndef c\nend",
  "def a\n  b { |c|\n    c‸\n  end\n",
  "total = 1 +\n  ‸",
  "return if ‸\nlist = []",
  "text = <<~TEXT\n  Dear‸",
])("nothing is said while %j is being typed", (marked) => {
  expect(check(marked)).toBeUndefined();
});

test.each(['puts ⟦"a⟧\n‸', "def a\n  p 1 ⟦2⟧\n  b(‸", "⟦def⟧ a\n  1\n\nputs 1‸"])(
  "a finished line is still checked in %j",
  (marked) => {
    expect(check(marked)?.underlined).toBe(marked.replace("‸", ""));
  },
);

test("a problem on screen stays while a line above it is half typed", () => {
  expect(check('p "a‸\np 1 )', 9)?.underlined).toBe('p "a\np 1 ⟦)⟧');
});

test("a mistake deep in a long file is placed and fixed", () => {
  const methods = "def a(b)\n  b + 1\nend\n".repeat(1500);
  const marked = `${methods}⟦def⟧ c\n  1\n${methods}`;
  expect(check(marked)).toMatchObject({
    underlined: marked,
    fixed: `${methods}def c\n  1\nend\n${methods}`,
  });
});

test("a long heredoc of Ruby is no mistake", () => {
  expect(check(`p <<~RUBY\n${"def a\nend\n".repeat(3000)}RUBY\n`)).toBeUndefined();
});

test("the Ruby that boots the VM has no problem", () => {
  const paths = globSync(`${import.meta.dirname}/../sandbox/ruby/**/*.rb`);
  expect(paths.length).toBeGreaterThan(10);
  expect(paths.filter((path) => check(readFileSync(path, "utf8")))).toEqual([]);
});

test.each([
  ['‸a = 1\np "#{a} a", x.a, :a\ndef m(a) = a', "b", 'b = 1\np "#{b} a", x.a, :a\ndef m(a) = a'],
  ["a = 1\nf { |a| a }\nf { ‸a += 1 }", "sum", "sum = 1\nf { |a| a }\nf { sum += 1 }"],
  ["def m(‸a, *b) = { a:, b: }", "c", "def m(c, *b) = { a: c, b: }"],
  ["a = 1\n‸b = 2", "a", "a already means something here."],
  ["‸a = 1\nputs rand", "rand", "rand already means something here."],
  ["‸a = 1", "end", "end already means something here."],
  ["‸a = 1", "Total", "Start with a lower-case letter, and use only letters, digits and _."],
  ["def m(a:) = ‸a", "b", "This is a keyword parameter, so the method's callers use its name too."],
  ["‸puts 1", "b", "This is not a local variable."],
])("in %j, renaming to %s gives %j", (marked, name, expected) => {
  const text = plain(marked);
  const rename = answer(prism, text, {
    about: "rename",
    offset: marked.indexOf("‸"),
    name,
  }).rename!;
  expect("changes" in rename ? withChanges(text, rename.changes) : rename.refusal).toBe(expected);
});
