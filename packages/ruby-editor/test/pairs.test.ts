import { expect, test } from "vitest";

import { defaultOptions, pairNames, replaceSelection, type PairName } from "../src/index.ts";
import { after, press, show, stateOf, type KeyCase } from "./notation.ts";

test.each<KeyCase>([
  // Closing and stepping over
  ["", "f([{", "f([{‸}])"],
  ["", 'puts "Hi #{name', 'puts "Hi #{name‸}"'],
  ["", 'puts "Hi #{name}"', 'puts "Hi #{name}"‸'],
  ["", "each do |x", "each do |x‸|"],
  ["", "each { |x| x", "each { |x| x‸}"],
  ["", "each do |x\n", "each do |x|\n  ‸"],
  ["", 'h["a', 'h["a‸"]'],
  ["", "%w[", "%w[‸]"],
  ["", '"a\\"', '"a\\"‸"'],
  ["", "{ a ←}", "{ a }‸"],
  ["", '"a ←"', '"a"‸ "'],
  ["", "[\n1\n]", "[\n  1\n]‸"],
  ["", "[\n1]", "[\n  1]‸"],
  ["f(a‸)", ")", "f(a)‸)"],
  ["", "f(a→←)", "f(a)‸)"],
  ["", "f(ab←→)", "f(ab)‸"],
  ["", "f(a↶b)", "f(b)‸"],
  // Where no closer belongs
  ["", "a || b | c", "a || b | c‸"],
  ["", "each { a || b", "each { a || b‸}"],
  ["", "# (\"'", "# (\"'‸"],
  ["", "\"don't (", '"don\'t (‸"'],
  ["", "don't", "don't‸"],
  ["", "'#{", "'#{‸'"],
  ["", '"\\#{', '"\\#{‸"'],
  ["", "\\(", "\\(‸"],
  ["", "/[(", "/[(‸"],
  ["", "<<~'", "<<~'‸"],
  ["puts ‸name", "(", "puts (‸name"],
  ["puts ‸@name", '"', 'puts "‸@name'],
  ['"#‸name"', "{", '"#{‸name"'],
  ['puts "hi ‸', '"', 'puts "hi "‸'],
  // Putting back a lost opener
  ["f‸)", "(", "f(‸)"],
  ['puts ‸ hi"', '"', 'puts "‸ hi"'],
  ["f(g‸)", "(", "f(g(‸))"],
  ['f(‸, "b")', '"', 'f("‸", "b")'],
  ["a = ‸ # it's", "'", "a = '‸' # it's"],
  // Deleting
  ["", "f([⌫⌫", "f‸"],
  ['a = "‸"', "⌫", "a = ‸"],
  ["", '"#{⌫', '"#‸"'],
  ["", "do |⌫", "do ‸"],
  ['"a"‸"b"', "⌫", '"a‸"b"'],
  ["a |‸| b", "⌫", "a ‸| b"],
  ["# (‸)", "⌫", "# ‸)"],
  // Wrapping
  ["⟦a + b⟧ * 2", "(", "(⟦a + b⟧) * 2"],
  ["puts ⟦hi⟧", '"', 'puts "⟦hi⟧"'],
  ['"#⟦name⟧"', "{", '"#{⟦name⟧}"'],
  ["a ⟦&⟧ b", "|", "a |‸ b"],
  ["⟦'⟧a'", '"', "\"‸a'"],
  ["# ⟦a⟧", "(", "# (‸"],
  // Quotes as phone keyboards send them
  ["", "puts “hi”", 'puts "hi"‸'],
  ["", "puts ‘hi", "puts 'hi‸'"],
  ["", "print „Name: „", 'print "Name: "‸'],
  ["", "print «Имя: «", 'print "Имя: "‸'],
  ["", 'puts "«да»"', 'puts "«да»"‸'],
  ["", 'puts "да»', 'puts "да"‸'],
])("%j, %j", (before, keys, expected) => expect(after(before, keys)).toBe(expected));

const samples: Record<PairName, KeyCase> = {
  parentheses: ["f‸", "(", ")"],
  brackets: ["‸", "[", "]"],
  braces: ["‸", "{", "}"],
  doubleQuotes: ["‸", '"', '"'],
  singleQuotes: ["‸", "'", "'"],
  pipes: ["a do ‸", "|", "|"],
  interpolation: ['"#‸"', "{", "}"],
};

test.each(pairNames)("the switch for %s affects that pair alone", (off) => {
  const pairs = { ...defaultOptions.pairs, [off]: false };
  for (const name of pairNames) {
    const [before, key, closer] = samples[name];
    const expected = before.replace("‸", `${key}‸${name === off ? "" : closer}`);
    expect(after(before, key, { pairs })).toBe(expected);
  }
});

test("the master switch turns every pair off", () => {
  const off = { closePairs: false };
  for (const [before, key] of Object.values(samples)) {
    expect(after(before, key, off)).toBe(before.replace("‸", `${key}‸`));
  }
  expect(after("f(‸)", "⌫", off)).toBe("f‸)");
});

test("pasted text is literal, and leaves the pair around it working", () => {
  const pasted = replaceSelection(press(stateOf(""), "f("), "“a” + [\r\n1]");
  expect(show(press(pasted, ")"))).toBe("f(“a” + [\n1])‸");
});
