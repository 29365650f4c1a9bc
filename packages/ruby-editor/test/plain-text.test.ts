import { expect, test } from "vitest";

import { after, type KeyCase } from "./notation.ts";

test.each<KeyCase>([
  ["", '{"a": [1', '{"a": [1‸]}'],
  ["", '{"a": [1]}', '{"a": [1]}‸'],
  ["", '{\n"a": 1,\n"b": 2', '{\n  "a": 1,\n  "b": 2‸\n}'],
  ["", '{\n"a": [\n1\n]\n}', '{\n  "a": [\n    1\n  ]\n}‸'],
  ["", '"a\\"b"', '"a\\"b"‸'],
  ["cat:\n  name: Tom‸", "\nage: 3", "cat:\n  name: Tom\n  age: 3‸"],
  ["\ta‸", "\nb", "\ta\n\tb‸"],
  ["", "don't | end", "don't | end‸"],
  ['"a. ‸', '"', '"a. "‸'],
  ["‸word", "(", "(‸word"],
  ["", "[(⌫⌫", "‸"],
  ["⟦a⟧", '"', '"⟦a⟧"'],
])("in text %j, %j", (before, keys, expected) =>
  expect(after(before, keys, { language: "text" })).toBe(expected),
);

test("text follows the switches, and only prose keeps curly quotes", () => {
  expect(after("", "[", { language: "text", closePairs: false })).toBe("[‸");
  expect(after("", "“a”", { language: "text" })).toBe("“a”‸");
  expect(after("", "“a”", { language: "text", curlyQuotes: false })).toBe('"a"‸');
});
