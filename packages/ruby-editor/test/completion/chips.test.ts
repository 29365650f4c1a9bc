import { describe, expect, test } from "vitest";

import { complete, finish } from "../../src/completion/index.ts";
import { defaultOptions, type PairName } from "../../src/index.ts";
import { show, stateOf } from "../notation.ts";
import { completionsAt, labels, perform, sessionIn, type Setting } from "./chip-bar.ts";

const inView = (code: string, setting?: Setting) => labels(code, setting).slice(0, 5);

const CAT = 'cat = { name: "Tom", "eye colour" => "green" }\n';
const INITIALIZE = "class Cat\n  def initialize(name, age)\n    ";

test.each<[string, ...string[]]>([
  ["score ", "="],
  ["score = 0\nscore ", "=", "+="],
  ["score = 0\nif score ", "=="],
  ["names = []\nnames ", "<<"],
  ["name = gets", ".chomp"],
  ['name = gets\nputs "Hi ‸"', "#{name}"],
  ['name = gets\nputs "Hi #‸"', "#{name}"],
  ['@age = 3\nputs "I am ‸ years old"', "#{@age}"],
  [`${CAT}cat[`, ":name", '"eye colour"'],
  [`${CAT}cat[:`, ":name"],
  [`${CAT}cat["e`, "eye colour"],
  [`${CAT}cat.fetch(`, ":name"],
  ["cats = [{ age: 1 }]\ncats.each { |cat| cat[", ":age"],
  ["words.map(&:up", "upcase"],
  ["[1].select(&:e", "even?"],
  ["cats.select", "{ |cat| }", "do |cat|"],
  ["cats.select ", "{ |cat| }", "do |cat|"],
  ["@boxes.sort_by", "{ |box| }"],
  ["[1].each_slice(2)", "{ |group| }"],
  ["cats.each_with_index", "do |cat, index|"],
  ["{ a: 1 }.each", "do |key, value|"],
  ["cat = 1\ncats.select", "{ |item| }"],
  ["3.times do |i|\n  3.times", "do |j|"],
  ["def twice\n  round = 1\n  yield round\nend\ntwice", "{ |round| }"],
  [INITIALIZE, "@name = name"],
  [`${INITIALIZE}@name = name\n    `, "@age = age"],
  ["def hi(name:, age: 1) = name\nhi(", "name:", "age:"],
  ["def hi(name:, age: 1) = name\nhi(name: 1, ", "age:"],
  ["begin\n  1\nrescue ", "StandardError", "ArgumentError"],
  ["class Oops < StandardError; end\nraise ", "Oops"],
  ["begin\n  1\nrescue => ", "e"],
  ["class Cat\n  def self.stray = new(1)\n  def purr = 1\nend\nCat.stray.", "purr"],
  ["Thre", "Thread"],
  ["lock = Mutex.new\nlock.sy", "synchronize"],
  ['require "minitest/autorun"\nclass T < Minitest::Test\n  def test_a\n    ass', "assert_equal"],
  ['RSpec.describe "a" do\n  it "b" do\n    exp', "expect()"],
])("%j shows %j", (code, ...wanted) =>
  expect(inView(code)).toEqual(expect.arrayContaining(wanted)),
);

test.each<[string, RegExp]>([
  ["score ", /^[+=]=/],
  ["score = 0\nif score ", /^\+?=(?!=)/],
  ["name = gets\nputs 'Hi ‸'", /#\{/],
  ["ass", /assert/],
  ["[1].map(&:up", /upcase/],
  ["count = 1\ncount", /^\.(each|length|chomp)/],
  ["a = [1]\nputs a.ma", /\bdo\b/],
  ["a = [1]\nputs a.map ", /\bdo\b/],
  ["def hi(name:) = name\nhi(name: 1, ", /^name:/],
  ["a = 1\nif a == 1 ", /^==/],
  ["if a\nelse\n  el", /^els/],
  ["def a\n  el", /^els/],
  ["def add(a, b) ", /^(if|do)/],
  ['"a".length ', /^(=(?!=)|do|\{)/],
  ["begin\n  1\nrescue TypeError ", /^=> \W/],
  ["a = [1]\nfor x in ", /^a ?=$/],
  ["class Oops < ", /^(Oops|\d)/],
  ["class Cat\n  include ", /^(Cat|[a-z])/],
  ["class Cat\n  LIVES = 9\nend\nCat::", /^Cat/],
  ["module Tools\nend\nTools.", /^new/],
  ["a = [1]\nputs(a.map‸)", /^[-+]/],
  ['require "minitest/autorun"\nclass T < Minitest::Test\n  def test_a\n    ref', /=/],
  ["days = %w", /^w/],
  ["a = 1\ndays = %", /^\w/],
  ["a = 1\ncase a\n", /^(?!when|in)/],
  ["[1].each do |n|\nend\nfor i in 1..8 do", /\|/],
  ["a = [1].map(&:abs)\ndef a_test", /&:/],
  ["a = 1\nb = 2 * (a‸)", /^,/],
  ["a = {}\na[1] = 2\nb = [a[1], 1]", /^\+?=(?!=)/],
  ["a = { 1 => 2‸ }", /^=>/],
  ["zebra = 1\np zebra", /^=(?!=)/],
  ["a = 1\na > 1 ? a ", /^(?:if|=(?!=))/],
])("%j offers nothing like %s", (code, unwanted) =>
  expect(labels(code).filter((label) => unwanted.test(label))).toEqual([]),
);

test.each([
  // The space or parentheses that must follow
  ["", "de«def»greet", "def greet‸"],
  ["", "de«def» greet", "def greet‸"],
  ["", "de«def»  greet", "def  greet‸"],
  ["", "de«def»«␣»greet", "def  greet‸"],
  ["", "pu«puts»\n", "puts\n‸"],
  ["", "{ a: 1 }.map«{ |key, value| }»}\n", "{ a: 1 }.map { |key, value| }\n‸"],
  ["def hi(name:) = 1\n", "hi(«name:»)\n", "def hi(name:) = 1\nhi(name: )\n‸"],
  ["", "score «=» 1", "score = 1‸"],
  ["", "[1].inc«include?()»(1)", "[1].include?(1)‸"],
  ["‸ 1", "pu«puts»", "puts‸ 1"],
  ["[1].‸(1)", "inc«include?»", "[1].include?‸(1)"],
  // What a chip replaces
  ["gets.ch‸op.to_i", "«chomp»", "gets.chomp‸.to_i"],
  ["gets.c‸op.to_i", "h«chomp»", "gets.chomp‸.to_i"],
  ["[].em‸it? && x", "«empty?»", "[].empty?‸ && x"],
  ["‸name.upcase", "pu«puts»", "puts ‸name.upcase"],
  ["@name = 1\nputs na", "«@name»", "@name = 1\nputs @name‸"],
  ["", 'require "«json»\n', 'require "json"\n‸'],
  ['require "j‸x"', "«json»", 'require "json"‸'],
  // Blocks
  ["if a\n  b\n  e", "«end»", "if a\n  b\nend‸"],
  ["if a\n  b\n  el", "«elsif»", "if a\n  b\nelsif ‸"],
  ["class A\n  de", "«def … end»", "class A\n  def ‸\n  end"],
  ["", "de«def … end»greet\nputs 1\nend", "def greet\n  puts 1\nend‸"],
  ["", "de«def … end»f\nend_time = 1", "def f\n  end_time = 1‸\nend"],
  ["", "de«def … end»f\nend⌫try", "def f\n  entry‸\nend"],
  ["", "de«def … end»f\nif a\nb\nend", "def f\n  if a\n    b\n  end‸\nend"],
  ["", "cas«case … end»x\nwhen 1\ny\nend", "case x\nwhen 1\n  y\nend‸"],
  ["cats.each", "«do |cat|»", "cats.each do |cat|\n  ‸\nend"],
  ["cats.each‸\n  1\nend", "«do |cat|»", "cats.each do |cat|\n  ‸\n  1\nend"],
  ["cats.map", "«{ |cat| }»cat", "cats.map { |cat| cat‸ }"],
  ["cats.map", "«{ |cat| }» cat }", "cats.map { |cat| cat }‸"],
  ["name = 1\n", 'puts "Hi «#{name}»!"', 'name = 1\nputs "Hi #{name}!"‸'],
])("%j, then %j, gives %j", (code, steps, expected) =>
  expect(show(perform(code, steps))).toBe(expected),
);

test("a block's parameter is interpolated before its collection", () => {
  expect(labels('dogs = []\ndogs.each do |dog|\n  puts "Hi ‸"')[0]).toBe("#{dog}");
});

describe("the switches", () => {
  test("without pairs, no chip ends a line between a block's pipes", () => {
    const code = "dogs.each do |dog|\n  p dog\nend\ndogs.map { ";
    expect(labels(code, { options: { closePairs: false } })).not.toContain("|↵");
  });

  test("without predicted symbols, a chip is a word and adds no space", () => {
    const setting = { options: { predictSymbols: false } };
    expect(show(perform("", "pu«puts»", setting))).toBe("puts‸");
    expect(show(perform("def hi(name:) = 1\n", "hi(«name:»", setting))).toMatch(/hi\(name:‸\)$/);
    for (const code of ["name = gets", "score ", "[1].inc", "cats.select", 'a = 1\nputs "Hi ‸"']) {
      expect(labels(code, setting).filter((label) => !/^\w+[?!]?$/.test(label))).toEqual([]);
    }
  });

  test.each<[PairName, string, string]>([
    ["parentheses", "[1].inc«include?(»", "[1].include?(‸"],
    ["braces", "cats.map«{ |cat|»", "cats.map { |cat| ‸"],
    ["pipes", "cats.map«do |cat»", "cats.map do |cat‸"],
    ["interpolation", 'a = 1\np "«#{a»', 'a = 1\np "#{a‸"'],
    ["doubleQuotes", 'require "«json»', 'require "json‸'],
  ])("with %s off, %j leaves the pair open", (off, steps, expected) => {
    const options = { pairs: { ...defaultOptions.pairs, [off]: false } };
    expect(show(perform("", steps, { options }))).toBe(expected);
  });
});

describe("in a project", () => {
  const scripts = {
    "lib/game.rb":
      'require_relative "board"\nclass Game\n  def play(rounds, loud: false) = Board.new\n  private\n  def cheat; end\nend',
    "lib/board.rb": "class Board\n  SIZE = 3\n  attr_reader :squares\nend",
    "other.rb": 'puts "Welcome to the dungeon"\n'.repeat(2),
  };
  const setting = { path: "main.rb", scripts };
  const GAME = 'require_relative "lib/game"\ngame = Game.new\n';

  test("a required class gives its public methods, their types and their signatures", () => {
    expect(labels(`${GAME}game.`, setting)[0]).toBe("play()");
    expect(labels(`${GAME}def run(game)\n  game.`, setting)[0]).toBe("play()");
    expect(labels(`${GAME}game.`, setting)).not.toContain("play↵");
    expect(labels(`${GAME}game.ch`, setting)).not.toContain("cheat");
    expect(labels(`${GAME}game.play(1).`, setting)[0]).toBe("squares");
    expect(inView(`${GAME}game.play(1, `, setting)).toContain("loud:");
    expect(completionsAt(stateOf(`${GAME}game.play(`), setting).hint).toEqual({
      name: "play",
      signature: "play(rounds, loud: false)",
      definition: { path: "lib/game.rb", row: 2 },
    });
  });

  test("a required class gives its constants before any letter is typed", () => {
    expect(labels(`${GAME}Board::`, setting)).toContain("SIZE");
  });

  test("phrases are learned from the other scripts, and forgotten with them", () => {
    const session = sessionIn(setting);
    const offered = () =>
      finish(complete(stateOf('puts "Welcome to the d‸"'), session)).suggestions.map(
        ({ label }) => label,
      );
    expect(offered()).toContain("dungeon");
    finish(session.project.update(new Map()));
    expect(offered()).not.toContain("dungeon");
    expect([...session.project.ngrams.keys()]).toEqual([]);
  });

  test("a class is named after its file, and a script is required by its way from there", () => {
    expect(labels("class Rai", { path: "lib/raindrops.rb" })[0]).toBe("Raindrops");
    expect(labels("module ", { path: "02_word_count.rb" })[0]).toBe("WordCount");
    expect(labels('require_relative "', { path: "test/a_test.rb", scripts })).toContain(
      "../lib/game",
    );
  });
});

test("at a prompt, chips know the classes of live values, and never press Return", () => {
  const live = {
    variables: [{ name: "answer", className: "Float" }],
    methods: ["greet"],
    before: "answer = mystery\nif answer",
  };
  expect(inView("answer.na", { live })).toContain("nan?");
  expect(labels("answer.up", { live })).not.toContain("upcase");
  expect(show(perform("", "gre«greet» an«answer»", { live }))).toBe("greet answer‸");
  expect(labels("e", { live })).toContain("end");
  expect(labels("e", { live }).join()).not.toContain("↵");
});

test("a long file is read in many short steps, and the next key in a few", () => {
  const session = sessionIn();
  const state = stateOf("total = 1\n".repeat(5000));
  expect([...complete(state, session)].length).toBeGreaterThan(5000 / 128);
  expect([...complete(state, session)].length).toBeLessThan(4);
});
