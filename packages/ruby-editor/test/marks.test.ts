import { expect, test } from "vitest";

import {
  changesBetween,
  lineSpan,
  mapMarks,
  mapRow,
  replaceSelection,
  type EditorState,
} from "../src/index.ts";
import { press, stateOf } from "./notation.ts";

/** The later text, with < and > around the mark that was on the second line of the earlier one. */
function marked(before: EditorState, after: EditorState): string {
  const text = after.document.toString();
  const [mark] = mapMarks([lineSpan(before.document, 1)], changesBetween(before, after));
  if (!mark) return text;
  return `${text.slice(0, mark.from)}<${text.slice(mark.from, mark.to)}>${text.slice(mark.to)}`;
}

test.each([
  ["a‸\nbad\nc", "1\n2", "a1\n2\n<bad>\nc"],
  ["a\nbad\nc‸", "⌫⌫", "a\n<bad>"],
  ["a\n‸bad", "\n", "a\n\n<bad>"],
  ["a\nbad‸", "\nc", "a\n<bad>\nc"],
  ["⟦a\nbad\nc⟧", "⇥", "  a\n  <bad>\n  c"],
  ["⟦a\nbad\nc⟧", "⇥↶", "a\n<bad>\nc"],
  ["a‸\nbad", "bc↶↷", "abc\n<bad>"],
  ["a\nb‸ad", "e", "a\nbead"],
  ["a\nbad‸", "ge", "a\nbadge"],
  ["⟦a\nbad\n⟧c", "⌫", "c"],
])("a mark on the second line of %j, after %j", (text, keys, expected) => {
  const before = stateOf(text);
  expect(marked(before, press(before, keys))).toBe(expected);
});

test("a mark survives a paste over everything that keeps its text", () => {
  const before = stateOf("⟦a\nbad⟧");
  expect(marked(before, replaceSelection(before, "new\na\nbad"))).toBe("new\na\n<bad>");
});

test("a mark follows into a state that did not come from its own", () => {
  const start = stateOf("a‸\nbad");
  expect(marked(press(start, "1"), press(start, "234"))).toBe("a234\n<bad>");
});

test("a row is found again after edits above it and on it", () => {
  const before = stateOf("a‸\n  bad\nc");
  expect(mapRow(1, before, press(before, "\n\n↓→→→x"))).toBe(3);
});
