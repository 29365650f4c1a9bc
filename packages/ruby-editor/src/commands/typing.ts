import { selectionSpan } from "../text/selection.ts";
import { replaceRange, replaceSelection } from "./edit.ts";
import type { EditorState } from "./state.ts";

/** One typed character, with pairing and indentation. "\n" is Return and "\t" is Tab. */
export function typeText(state: EditorState, key: string): EditorState {
  return replaceSelection(state, key, "word");
}

export function pressReturn(state: EditorState): EditorState {
  return typeText(state, "\n");
}

export function pressBackspace(state: EditorState): EditorState {
  const { from, to } = selectionSpan(state.selection);
  return replaceRange(state, { from: from === to ? from - 1 : from, to }, "", { kind: "deletion" });
}
