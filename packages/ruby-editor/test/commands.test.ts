import { describe, expect, test } from "vitest";

import {
  canRedo,
  canUndo,
  createEditorState,
  matchingPair,
  moveCaret,
  replaceRange,
  setOptions,
} from "../src/index.ts";
import { after, press, show, stateOf, type KeyCase } from "./notation.ts";

const cases = (title: string, table: KeyCase[]) =>
  describe(title, () => {
    test.each(table)("%j, %j", (before, keys, expected) => {
      expect(after(before, keys)).toBe(expected);
    });
  });

cases("shifting", [
  ["⟦a\n b\nc⟧", "⇥", "⟦  a\n   b\n  c⟧"],
  ["⟦a\n⟧b", "⇥", "⟦  a\n⟧b"],
  ["a‸b", "⇥", "  a‸b"],
  ["⟦a\nb⟧", "\t", "⟦  a\n  b⟧"],
  ["⟦a\n b\n   c\n\t\td⟧", "⇤", "⟦a\nb\n c\n\td⟧"],
  [" ‸ a", "⇤", "‸a"],
]);

cases("commenting", [
  ["  a‸", "⌗", "  # a‸"],
  ["‸", "⌗", "# ‸"],
  ["⟦  a\n\n    b⟧", "⌗", "⟦  # a\n# \n  #   b⟧"],
  ["⟦# a\nb⟧", "⌗", "⟦# # a\n# b⟧"],
  ["⟦# a\n#\n  # b⟧", "⌗", "⟦a\n\n  b⟧"],
  ["#a‸", "⌗", "# #a‸"],
  ["⟦#   a\n#\n    # b⟧", "⌗⌗", "⟦#   a\n#\n    # b⟧"],
]);

cases("arrows", [
  ["abc‸d\na\nabcd", "↓↓", "abcd\na\nabc‸d"],
  ["abc‸d\nab\nabcd", "↓←↓", "abcd\nab\na‸bcd"],
  ["a‸b\ncd", "↑", "‸ab\ncd"],
  ["a‸b\ncd", "↑↓", "ab\nc‸d"],
  ["ab\nc‸d", "↓→", "ab\ncd‸"],
  ["a‸\nb", "→", "a\n‸b"],
  ["a⟦bc⟧d", "←", "a‸bcd"],
  ["a⟦bc⟧d", "→", "abc‸d"],
  ["‸👩‍👩‍👧🇫🇷🇯🇵e\u0301👍🏽x", "→→", "👩‍👩‍👧🇫🇷‸🇯🇵e\u0301👍🏽x"],
  ["1️⃣e\u0301👍🏽‸", "←←", "1️⃣‸e\u0301👍🏽"],
  ["a‸b\n😀😀", "↓", "ab\n😀‸😀"],
  ["a👩‍👩‍👧‸", "⌫", "a‸"],
]);

cases("undo and redo", [
  ["", "puts name↶", "puts ‸"],
  ["", "puts name↶↶", "‸"],
  ["", "puts name↶↶↷↷", "puts name‸"],
  ["if a\n  ‸", "end↶", "if a\n  ‸"],
  ["f‸", "(↶", "f‸"],
  ["one two‸", "⌫⌫⌫↶", "one two‸"],
  ["", "ab←c↶", "a‸b"],
  ["⟦a\nb⟧", "⇥⌗↶", "⟦  a\n  b⟧"],
  ["⟦old⟧", "new↶", "⟦old⟧"],
  ["", "a↶b↷", "b‸"],
]);

test("a command that changes no text leaves the document and history alone", () => {
  const state = stateOf("‸a");
  const next = press(state, "⇤⌫↶↷→");
  expect(next.document).toBe(state.document);
  expect([canUndo(next), canRedo(next)]).toEqual([false, false]);
});

test("an arrow can extend the selection", () => {
  expect(show(moveCaret(moveCaret(stateOf("a‸b\ncd"), "down", true), "right", true))).toBe(
    "a⟦b\ncd⟧",
  );
});

test("a replacement lands the caret where it is told", () => {
  const next = replaceRange(stateOf("x de‸"), { from: 2, to: 4 }, "def \nend", { caret: 4 });
  expect(show(next)).toBe("x def ‸\nend");
});

test("a file with a byte order mark and CRLF edits like a clean one", () => {
  const state = press(createEditorState("\ufeffif a\r\nend\r\n"), "→→→→\nb");
  expect(state.document.toString()).toBe("if a\n  b\nend\n");
});

test("changing the language changes the tokens", () => {
  const { syntax } = setOptions(stateOf("nil"), { language: "text" });
  expect(syntax.line(0).tokens.map(({ kind }) => kind)).toEqual(["plain"]);
});

test.each([
  ["f(a, [b]‸)", "f(a, <[>b<]>)"],
  ["f‸(a, ')')", "f<(>a, ')'<)>"],
  ["de‸f a\n  b if c\n  if d\n  end\nend", "<def> a\n  b if c\n  if d\n  end\n<end>"],
  ["a do\n  while b do\n  end\nend‸", "a <do>\n  while b do\n  end\n<end>"],
  ["a { |b|‸ }", "a { <|>b<|> }"],
  ['"#{a}‸"', '"<#{>a<}>"'],
  ["‸def a = 1", null],
  ["‸(a", null],
  ["a)‸", null],
  ["def a\n  ‸(\nend", null],
  ["a ‸if b", null],
])("the partner in %j", (marked, expected) => {
  const { syntax, document, selection } = stateOf(marked);
  const pair = matchingPair(syntax, selection.head);
  const shown = pair?.reduceRight(
    (text, { from, to }) => `${text.slice(0, from)}<${text.slice(from, to)}>${text.slice(to)}`,
    document.toString(),
  );
  expect(shown ?? null).toBe(expected);
});
