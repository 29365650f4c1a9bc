import { describe, expect, test } from "vitest";

import { complete as namesAfter } from "../../bench/engine.ts";
import { subjectOf } from "../../src/completion/index.ts";
import { stateOf } from "../notation.ts";
import { completionsAt, labels as labelsIn, sessionIn } from "./chip-bar.ts";

const scripts = { "dog.rb": "", "lib/cat.rb": "", "#{exit}.rb": "" };
const labels = (code: string) => labelsIn(code, { scripts });

const DOG = `class Dog
  LEGS = 4
  attr_reader :name
  def self.stray = new("?")
  def initialize(name)
    @name = name
    @tricks = []
  end
  def bark(times = 1) = "woof" * times
  private
  def hide; end
end
`;

test.each([
  ["pu", "puts"],
  ["name = g", "gets"],
  ["name = gets.", "chomp"],
  ["5.", "times"],
  ["5.times d", "do"],
  ["[1].ewi", "each_with_index"],
  ["Math::", "PI"],
  ["Math.sq", "sqrt()"],
  ['require "js', "json"],
  ["require_relative 'l", "lib/cat"],
  ["def x\n  1\n  ", "end"],
  ["if a\n  e = 1\n  e", "end"],
  ["case x\nw", "when"],
  ["class Dog\n  def i", "initialize"],
  ["class Dog\n  def initialize(name)\n    @", "@name = name"],
  ["class Dog\n  def initialize(name)\n    @name = ", "name"],
  ["boxes = []\nboxes.each do |", "box"],
  ['total = 1\nputs "#{t', "total"],
  ["größe = 1\ngr", "größe"],
  ["a = :apple\nb = :", ":apple"],
  ["def", "def … end"],
  [`${DOG}Dog::`, "LEGS"],
  [`${DOG}Do`, "Dog"],
])("%j offers %j first", (code, first) => expect(labels(code)[0]).toBe(first));

describe("a receiver's type decides its methods", () => {
  test.each([
    ['"a b".split.', "fl", "flatten", "floor"],
    ["[1].each { |n| n.", "e", "even?", "each"],
    ["word = gets.chomp\nword.", "u", "upcase", "uniq"],
    ["gets.to_f.", "f", "floor", "first"],
    ["{ a: 1 }.each { |key, count| count.", "ti", "times", "tally"],
    ["%w[a b].map(&:size).first.", "o", "odd?", "oct"],
    ["def twice(list) = list.‸\ntwice([1])", "pu", "push", "upcase"],
    ["File.", "ex", "exist?()", "exit"],
    [`${DOG}Dog.new("Rex").`, "", "bark", "hide"],
    [`${DOG}Dog.new("Rex").bark.`, "up", "upcase", "update"],
    [`${DOG}Dog.`, "", "stray", "bark"],
    [`${DOG}Dog.new("Rex").`, "", "name", "tricks"],
  ])("%j then %j has %s and not %s", (code, typed, has, lacks) => {
    const offered = labels(code.includes("‸") ? code.replace("‸", `${typed}‸`) : code + typed);
    expect(offered).toContain(has);
    expect(offered).not.toContain(lacks);
  });

  test("a library's methods come only after its require", () => {
    expect(labels("[1].to_j")).not.toContain("to_json");
    expect(labels('require "json"\n[1].to_j')).toContain("to_json");
  });
});

test.each([
  ["def a\n  secret = 1\nend\nputs se", "secret"],
  ["[1].each { |item| item }\nputs it", "item"],
  ["outer = 1\ndef a\n  puts ou", "outer"],
  ["el", "else"],
  ["br", "break"],
  ["if a\n  w", "when"],
  ["def a\n  cl", "class"],
])("%j does not offer %s", (code, label) => expect(labels(code)).not.toContain(label));

test("end does not lead where the block is closed already", () => {
  expect(labels("def a(egg)\n  e‸\nend")[0]).toBe("egg");
});

test.each(["# pu", "x = 1 # x.", "x = 3.1", "⟦pu⟧", "=begin\npu"])("%j offers nothing", (code) =>
  expect(labels(code)).toEqual([]),
);

test.each(['puts "pu', "<<~T\n  pu"])("%j is text, and gets no method", (code) =>
  expect(labels(code)).not.toContain("puts"),
);

test("the benchmark's engine gives whole names, best first", () => {
  expect(namesAfter("[1].inc")[0]).toBe("include?");
});

test("only scripts whose names are safe in a string are offered to require_relative", () => {
  expect(labels('require_relative "')).toEqual(["dog", "lib/cat"]);
});

test("plain text has no suggestions", () => {
  expect(labelsIn("pu", { options: { language: "text" } })).toEqual([]);
});

test.each([
  ['"a".center(', "center(width, [padding]) → String"],
  ['"a".center(rand(3), ‸)', "center(width, [padding]) → String"],
  ['"a".center(rand(‸))', "rand([limit or range]) → Float"],
  ["[1].each do |", "each { |element| … } → Array of Integer"],
  ["puts 1 + ", "puts(*values) → nil"],
  [`${DOG}Dog.new(`, "new(name)"],
  [`${DOG}Dog.new("Rex").bark `, "bark(times = 1)"],
  ['x = "a".center(5) + ', undefined],
  ["puts 1 # rand(", undefined],
])("the hint for %j is %j", (code, hint) =>
  expect(completionsAt(stateOf(code)).hint?.signature).toBe(hint),
);

test.each([
  ["name = gets", ".chomp", { name: "chomp", receiver: "String" }],
  ["de", "def … end", { name: "def" }],
  ["[1].sel", "select", { name: "select", receiver: "Array" }],
  [`${DOG}Dog.new("Rex").ba`, "bark", { name: "bark", definition: { row: 8 } }],
  ["total = 1\nputs to", "total", undefined],
])("after %j, holding %j asks about %j", (code, label, subject) => {
  const state = stateOf(code);
  const [chip] = completionsAt(state).suggestions.filter((each) => each.label === label);
  expect(subjectOf(state, chip, sessionIn())).toEqual(subject);
});

// Quadratic or unbounded work on these would run far past the test's time limit.
test.each([
  ["a long line", `${"a.".repeat(50_000)}\n`],
  ["open brackets", "[\n".repeat(5000)],
  ["open blocks", "a.each do |a|\n".repeat(5000)],
  ["assignments in a cycle", "a = b\nb = a\n".repeat(2500)],
  ["one chain", `a${"\n.map(&:a)".repeat(5000)}\n`],
  ["classes", "class A < A\ndef a = A.new.a\nend\n".repeat(2000)],
])("suggestions still work after %s", (_name, text) => {
  expect(labels(`${text}"a".upc`)[0]).toBe("upcase");
  expect(labels(`${text}a.ob`)).toContain("object_id");
});
