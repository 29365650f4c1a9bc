import { describe, expect, test } from "vitest";

import { after, type KeyCase } from "./notation.ts";

describe("a program typed without its indentation comes out exactly", () => {
  const programs = [
    "def x\n  1\nend",
    "class E < X; end\nmodule M\n  def f = 1\n  def g(a) =\n    a\n\n  private def h\n    2\n  end\nend",
    "if a\n  b\nelsif c\n  d\nelse\n  ending = 1\nend",
    "a while b\nc unless d\nuntil e do\n  f\nend\nfor i in 1..3 do\n  p i\nend",
    "x = if a\n  1\nelse\n  2\nend\nif a then b else c end\nd",
    "case a\nwhen 1 then b\nwhen 2,\n  3\n  c\nwhen 10..\n  d\nelse\n  e\nend",
    "case a\nin [x, *]\n  input = x\nin {name: String}\n  index\nend",
    "begin\n  a rescue b\nrescue X => e\n  retry\nelse\n  c\nensure\n  d\nend while e",
    'list.each do |a, (b, c)|\n  puts "#{a}: #{b["k"]}" if a || b\nend',
    "list.map { |a|\n  a | 1\n}.each { |b| p b }",
    "h = {\n  a: [\n    1,\n    2\n  ],\n  end: 3,\n  in: {}\n}",
    "f(\n  a,\n  b)\ng(a,\n  b) do\n  c\nend\nh a,\n  b do\n  c\nend",
    "f(a, {\n  b: ->(x) {\n    x\n  }\n})\ng(h do\n  1\nend)",
    "list\n  .map do |a|\n    a\n  end\n  .sum\nlist.\n  first\nx",
    "total = a +\n  b +\n  c\nok = a\n  && b\norder = 1",
    "if a &&\n  b\n  c\nend",
    "def a\n  f(<<~TEXT, 1)\n    it's (open\n    end\n    #{b}\n  TEXT\n  c\nend",
    "def a\n  puts <<~'A'\n    b\n  A\n  puts <<B\nc\nB\nend",
    'def a\n  puts "one\ntwo"\n=begin\nif it\'s\n=end\n  b\nend\n__END__\nif (',
    "a = %w[\n  b c\n]\nd = %r{\n  e{2}\n}x\nf = %r[g\n  [h]\n]x",
    'puts "don\'t :(", \'a "b\', "\\"", ?(, $\', :"c" # it\'s (',
    "s.scan(/[(\"']/) { || p(%w(a b)) }",
    "class A\n  def b\n    # c\n\n    d\n  end\nend\n",
  ];
  for (const options of [{}, { closePairs: false }, { autoEnd: true }]) {
    test.each(programs)(`${JSON.stringify(options)} %j`, (program) => {
      expect(after("", program.replace(/^ +/gm, ""), options)).toBe(`${program}‸`);
    });
  }
});

test.each<KeyCase>([
  ["def x‸", "\n", "def x\n  ‸"],
  ["def x\n  ‸", "end", "def x\nend‸"],
  ["def x\n  ‸", "endi", "def x\n  endi‸"],
  ["def x\n  ‸", "end⌫", "def x\n  en‸"],
  ["def x\n  ‸", "in", "def x\n  in‸"],
  ["def x\n  ‸", "\n", "def x\n\n  ‸"],
  ["def x\n      ‸", "y", "def x\n      y‸"],
  ["def x\n    y‸", "\n", "def x\n    y\n    ‸"],
  ["def x\n\ty‸", "\n", "def x\n\ty\n  ‸"],
  ["case a\n  when 1‸", "\nb\nwhen 2\nc\nend", "case a\n  when 1\n    b\n  when 2\n    c\nend‸"],
  ["if a‸ end", "\n", "if a\n‸end"],
  ["if a‸ b", "\n", "if a\n  ‸b"],
  ["if a\n  ‸b\nend", "\n", "if a\n\n  ‸b\nend"],
  ["if a\n‸  b\nend", "\n", "if a\n\n  ‸b\nend"],
  ["if a\n  b‸\n  c\nend", "\nelse", "if a\n  b\nelse‸\n  c\nend"],
  ["if a\n  ⟦b\n  c⟧\nend", "\n", "if a\n\n  ‸\nend"],
  ["  x = {‸}", "\n", "  x = {\n    ‸\n  }"],
  ["x = [‸]", "\n", "x = [\n  ‸\n]"],
  ["a { |b|‸ }", "\n", "a { |b|\n  ‸\n}"],
  ['  "a‸  b"', "\n", '  "a\n‸  b"'],
  ["    ‸a", "⌫", "  ‸a"],
  ["   ‸a", "⌫", "  ‸a"],
  ["\t\t‸a", "⌫", "\t‸a"],
  ["a  ‸", "⌫", "a ‸"],
  ['"a\n  ‸"', "⌫", '"a\n ‸"'],
  ["a\n‸b", "⌫", "a‸b"],
  ["‸a", "⌫", "‸a"],
  ["a‸", "\t\t", "a   ‸"],
])("%j, %j", (before, keys, expected) => expect(after(before, keys)).toBe(expected));

test("plain text keeps its indentation and nothing more", () => {
  expect(after("  if (‸", "“\nend", { language: "text" })).toBe("  if (“\n  end‸");
});

describe("adding `end`", () => {
  test.each<KeyCase>([
    ["", "def a\n", "def a\n  ‸\nend"],
    ["", "a.each do |b\n", "a.each do |b|\n  ‸\nend"],
    ["", "f(a do\n", "f(a do\n  ‸\nend)"],
    ["def a\n  ‸\nend", "if b\n", "def a\n  if b\n    ‸\n  end\nend"],
    ["def a‸\n  b\nend", "\n", "def a\n  ‸\n  b\nend"],
    ["if a‸\nelse\nend", "\n", "if a\n  ‸\nelse\nend"],
    ["if a‸\nb\nend", "\n", "if a\n  ‸\nb\nend"],
    ["", "a if b\n", "a if b\n‸"],
    ["", "def a = 1\n", "def a = 1\n‸"],
    ["", "if a\nending", "if a\n  ending‸\nend"],
    ["", "puts <<~TEXT\n", "puts <<~TEXT\n  ‸\nTEXT"],
    ["", "if a\np <<B\nBe", "if a\n  p <<B\nBe‸\nB\nend"],
    ["p <<~A‸\n  b\nA", "\n", "p <<~A\n  ‸\n  b\nA"],
    ["", "if a\n↶", "if ‸"],
  ])("%j, %j", (before, keys, expected) => {
    expect(after(before, keys, { autoEnd: true })).toBe(expected);
  });
});
