import {
  applyEdit,
  createEditorState,
  moveCaret,
  pressBackspace,
  replaceRange,
  replaceSelection,
  select,
  typeText,
  type Command,
} from "@workbench/ruby-editor";
import { expect, test } from "vitest";

import { isTypingAfter } from "@/lib/editor/is-typing";

const before = select(createEditorState("a\nb\nc\n"), 6);

test.each<[string, Command, { ifIdle: boolean; ifTyping: boolean }]>([
  ["a key", (state) => typeText(state, "("), { ifIdle: true, ifTyping: true }],
  ["Backspace", pressBackspace, { ifIdle: true, ifTyping: true }],
  [
    "a snippet",
    (state) => replaceRange(state, { from: 6, to: 6 }, "def \nend", { caret: 4 }),
    { ifIdle: true, ifTyping: true },
  ],
  ["an arrow", (state) => moveCaret(state, "up"), { ifIdle: false, ifTyping: true }],
  [
    "a fix elsewhere",
    (state) => applyEdit(state, { changes: [{ from: 0, to: 0, insert: "p " }] }),
    { ifIdle: false, ifTyping: true },
  ],
  [
    "a paste",
    (state) => replaceSelection(state, "def a\n  1\n"),
    { ifIdle: false, ifTyping: false },
  ],
  ["a jump", (state) => select(state, 0), { ifIdle: false, ifTyping: false }],
])("typing after %s", (_, command, expected) => {
  const after = command(before);
  expect({
    ifIdle: isTypingAfter(before, after, false),
    ifTyping: isTypingAfter(before, after, true),
  }).toEqual(expected);
});
