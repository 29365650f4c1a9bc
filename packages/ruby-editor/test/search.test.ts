import { expect, test } from "vitest";

import {
  caretAt,
  findMatches,
  nearestMatch,
  nextMatch,
  previousMatch,
  TextDocument,
} from "../src/index.ts";

test.each([
  ["puts Puts PUTS", "PUTS", ["puts", "Puts", "PUTS"]],
  ["a.b axb [a] \\d-", "a.b", ["a.b"]],
  ["a.b axb [a] \\d-", "[a] \\d-", ["[a] \\d-"]],
  ["aaa", "aa", ["aa"]],
  ["İİ Привет", "привет", ["Привет"]],
  ["CAFÉ cafe\u0301 cafe", "café", ["CAFÉ", "cafe\u0301"]],
  ['puts "hi"', "“hi”", ['"hi"']],
  ["a\nb", "a\nb", ["a\nb"]],
  ["abc", "", []],
])("in %j, %j", (text, query, expected) => {
  const matches = findMatches(TextDocument.from(text), query);
  expect(matches.map(({ from, to }) => text.slice(from, to))).toEqual(expected);
});

test("next and previous wrap round", () => {
  const matches = findMatches(TextDocument.from("puts puts puts"), "puts");
  const selections = matches.map(({ from, to }) => ({ anchor: from, head: to }));
  expect(selections.map((selection) => nearestMatch(matches, selection))).toEqual([0, 1, 2]);
  expect(selections.map((selection) => nextMatch(matches, selection))).toEqual([1, 2, 0]);
  expect(selections.map((selection) => previousMatch(matches, selection))).toEqual([2, 0, 1]);
  expect([nextMatch(matches, caretAt(14)), previousMatch(matches, caretAt(14))]).toEqual([0, 2]);
});

test("with no matches there is no index", () => {
  for (const step of [nearestMatch, nextMatch, previousMatch]) {
    expect(step([], caretAt(0))).toBe(-1);
  }
});
