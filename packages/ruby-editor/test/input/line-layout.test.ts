import { expect, test } from "vitest";

import {
  createEditorState,
  moveCaret,
  select,
  selectedText,
  selectRow,
  TextDocument,
} from "../../src/index.ts";
import {
  boxToReveal,
  gridMetrics,
  InputReconciler,
  LineLayout,
  LineWrapper,
} from "../../src/input/index.ts";

/** Ten points to a column, twenty to a row, and ten columns on a row. */
const metrics = gridMetrics({ fontSize: 16, advance: 10, pitch: 20 }, "web", 1);
const layoutOf = (text: string, width = 105) =>
  new LineLayout(TextDocument.from(text), new LineWrapper(metrics, width));

test.each([
  ["0123456789", []],
  ["one two three", [8]],
  ["0123456789   next", [13]],
  ["0123456789   ", []],
  ["x".repeat(25), [10, 20]],
  ["    0123456789", [4]],
])("%j is expected to break at %j", (text, breaks) => {
  expect(layoutOf("").wrapper.breaksOf(text)).toEqual(breaks);
});

test("rows and places convert both ways, over many chunks and at a fractional pitch", () => {
  const lines = Array.from({ length: 700 }, (_, row) => "word ".repeat(row % 7));
  const android = gridMetrics({ fontSize: 14, advance: 8.4, pitch: 18.2 }, "android", 2.625);
  const document = TextDocument.from(lines.join("\n"));
  const layout = new LineLayout(document, new LineWrapper(android, 100));
  const offsets = Array.from({ length: document.length + 1 }, (_, offset) => offset);
  expect(lines.map((_, row) => layout.rowAt(layout.topOf(row)))).toEqual([...lines.keys()]);
  expect(offsets.map((offset) => layout.offsetAt(layout.pointAt(offset)))).toEqual(offsets);
  expect([layout.rowAt(-50), layout.rowAt(1e9)]).toEqual([0, 699]);
});

test("a tap past the end of a wrapped row stays on that row, and outside any emoji", () => {
  const layout = layoutOf("one two three\n😀😀😀😀😀😀😀");
  layout.wrapper.measured(layout.document.line(1), [10], layout.document);
  expect(layout.offsetAt({ x: 500, y: 5 })).toBe(7);
  expect(layout.offsetAt({ x: 500, y: 45 })).toBe(14 + 8);
});

test("the platform's breaks replace the estimate, and outlast a key until measured again", () => {
  const { document, wrapper, height } = layoutOf("a bbbbbb-cccccc d\nend");
  expect(height).toBe(80);
  expect(wrapper.measured(document.line(0), [9], document)).toBe(true);
  expect(new LineLayout(document, wrapper).topOf(1)).toBe(40);

  const typed = `${document.line(0)}e`;
  wrapper.edited(document.line(0), typed);
  expect(wrapper.breaksOf(typed)).toEqual([9]);
  expect(wrapper.needsMeasuring(typed)).toBe(true);
});

test("up and down go by the rows on screen, and keep their column", () => {
  const text = "one two three\nx\nfour five six seven";
  const { breaksOf } = layoutOf(text).wrapper;
  let state = select(createEditorState(text), 3);
  const walk = (direction: "up" | "down") =>
    Array.from({ length: 5 }, () => {
      state = moveCaret(state, direction, false, breaksOf);
      return state.selection.head;
    });
  expect(walk("down")).toEqual([11, 15, 19, 29, 35]);
  expect(walk("up")).toEqual([19, 15, 11, 3, 0]);
});

test.each([
  ["a match", 2, 7, { from: 20, to: 70 }],
  ["whole lines", 0, 40, { from: 0, to: 0 }],
  ["a selection wider than the view", 1, 30, { from: 300, to: 300 }],
])("across unwrapped lines, %s is revealed", (_name, anchor, head, x) => {
  const layout = layoutOf("x".repeat(40), Infinity);
  expect(boxToReveal({ anchor, head }, layout, { width: 100, height: 100 }).x).toEqual(x);
});

test("among long paragraphs the input holds only a few", () => {
  const state = createEditorState(`${"word ".repeat(2000)}\n`.repeat(100));
  const { slice } = new InputReconciler(select(state, 500_100), "web");
  expect(slice.rows).toEqual({ from: 48, to: 53 });
});

test.each([
  [[1, 2], "\nb"],
  [[0, 1], "a\n\n"],
  [[3, 1], "\nb\n\n"],
  [[5, 2], "b\n\nc\n"],
  [[0, 4, 2], "b"],
])("tapping the numbers of rows %j selects %j", (rows, expected) => {
  const state = rows.reduce(
    (before, row, index) => selectRow(before, row, index > 0),
    createEditorState("a\n\nb\n\nc\n"),
  );
  expect(selectedText(state)).toBe(expected);
});
