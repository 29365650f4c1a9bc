import "./support/run-device";
import { createEditorState, goToRow, pressBackspace, typeText } from "@workbench/ruby-editor";
import { afterEach, expect, onTestFinished, test } from "vitest";

import { defaultCodeColours } from "@/constants/code-colours";
import { contrast } from "@/lib/appearance/colour";
import { readableOnWell } from "@/lib/editor/code-colour";
import { RowKeys } from "@/lib/editor/row-keys";
import { PLAIN_FORMAT } from "@/lib/files/text";
import { EditorSession } from "@/state/editor/session";
import { Viewport } from "@/state/editor/viewport";
import { settings$ } from "@/state/settings/settings";

afterEach(() => settings$.assign({ fontSize: 14, wrapLinesOn: true }));

const PORTRAIT = { width: 390, height: 300 };
const LANDSCAPE = { width: 844, height: 100 };

/** 1,000 lines that take two rows in portrait and one in landscape. */
function longSession(): EditorSession {
  const state = createEditorState(`${"word ".repeat(12)}\n`.repeat(1000));
  return new EditorSession("id", state, state.document, PLAIN_FORMAT);
}

function show(session: EditorSession) {
  const viewport = new Viewport(session, { width: 390, height: 844 });
  const stop = viewport.start();
  onTestFinished(stop);
  viewport.resized(PORTRAIT);
  const rowsInView = () =>
    [0, viewport.down.size].map((y) => viewport.layout.rowAt(viewport.down.offset + y));
  return { viewport, stop, rowsInView };
}

test("the top line stays at the top through turning, a new font size and unwrapping", () => {
  const { viewport, rowsInView } = show(longSession());
  viewport.scrolled(viewport.layout.topOf(500));
  const changes = [
    () => viewport.resized(LANDSCAPE),
    () => settings$.fontSize.set(32),
    () => settings$.wrapLinesOn.set(false),
  ];
  for (const change of changes) {
    const { offset } = viewport.down;
    change();
    expect(viewport.down.offset).not.toBe(offset);
    expect(rowsInView()[0]).toBe(500);
  }
});

test("a tab comes back where it was left, unless its caret was sent elsewhere meanwhile", () => {
  const session = longSession();
  const first = show(session);
  first.viewport.scrolled(first.viewport.layout.topOf(992));
  first.stop();
  first.viewport.scrolled(0);

  const second = show(session);
  expect(second.rowsInView()[0]).toBe(992);
  second.stop();

  session.dispatch((state) => goToRow(state, 300));
  const [top, bottom] = show(session).rowsInView();
  expect(top < 300 && 300 < bottom).toBe(true);
});

test("the caret stays clear of the hint when the keyboard comes up", () => {
  const session = longSession();
  const { viewport } = show(session);
  session.dispatch((state) => goToRow(state, 6));
  viewport.resized({ ...PORTRAIT, height: 150 });
  expect(viewport.down.offset + 150 - viewport.layout.topOf(6)).toBeGreaterThanOrEqual(18 + 48);
});

test("where no hint floats, a low view is filled with the lines above the caret", () => {
  const session = longSession();
  const { viewport, rowsInView } = show(session);
  session.dispatch((state) => goToRow(state, 1000));
  viewport.resized({ ...LANDSCAPE, height: 76 });
  viewport.setHintFloats(false);
  expect(rowsInView()).toEqual([997, 1000]);
});

test("a marked line is tinted over all its rows, and the tint moves with it", () => {
  const session = longSession();
  const { viewport } = show(session);
  session.setMarks("error", [{ from: 61, to: 121 }]);
  session.dispatch((state) => typeText(state, "\n"));
  expect(viewport.frame$.peek().tints[1]).toMatchObject({ kind: "error", row: 2, height: 36 });
});

test("Return and Backspace leave the other rows their keys", () => {
  const rowKeys = new RowKeys();
  const before = goToRow(createEditorState("a\n\n\nb"), 1);
  const after = typeText(before, "\n");
  const keys = [before, after, pressBackspace(after)].map((state) =>
    rowKeys.keysFor(state, { from: 0, to: state.document.lineCount }).join(""),
  );
  expect(keys).toEqual(["0123", "01423", "0123"]);
});

test("a code colour is corrected only if it would not show", () => {
  const defaults = Object.values(defaultCodeColours);
  expect(defaults.map(readableOnWell)).toEqual(defaults);
  for (const colour of ["#000000", "#0D0F13", "#0000FF", "#777777", "#800000"]) {
    expect(contrast(readableOnWell(colour), "#0D0F13")).toBeGreaterThan(4.5);
  }
});
