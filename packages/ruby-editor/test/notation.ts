import {
  createEditorState,
  moveCaret,
  pressBackspace,
  redo,
  select,
  selectionSpan,
  shiftLeft,
  shiftRight,
  toggleComment,
  typeText,
  undo,
  type EditorOptions,
  type EditorState,
} from "../src/index.ts";

/** Keys that type no character. */
export const commandKeys: Record<string, (state: EditorState) => EditorState> = {
  "⌫": pressBackspace,
  "←": (state) => moveCaret(state, "left"),
  "→": (state) => moveCaret(state, "right"),
  "↑": (state) => moveCaret(state, "up"),
  "↓": (state) => moveCaret(state, "down"),
  "⇤": shiftLeft,
  "⇥": shiftRight,
  "⌗": toggleComment,
  "↶": undo,
  "↷": redo,
};

/** A state from text in which ‸ is the caret, or ⟦ and ⟧ enclose the selection. */
export function stateOf(marked: string, options?: Partial<EditorOptions>): EditorState {
  const state = createEditorState(marked.replace(/[‸⟦⟧]/g, ""), options);
  if (marked.includes("⟦")) return select(state, marked.indexOf("⟦"), marked.indexOf("⟧") - 1);
  return select(state, marked.includes("‸") ? marked.indexOf("‸") : marked.length);
}

export function show({ document, selection }: EditorState): string {
  const { from, to } = selectionSpan(selection);
  const middle = from === to ? "‸" : `⟦${document.slice(from, to)}⟧`;
  return document.slice(0, from) + middle + document.slice(to);
}

export function press(state: EditorState, keys: string): EditorState {
  return [...keys].reduce((next, key) => commandKeys[key]?.(next) ?? typeText(next, key), state);
}

export function after(before: string, keys: string, options?: Partial<EditorOptions>): string {
  return show(press(stateOf(before, options), keys));
}

/** Before, keys, after. */
export type KeyCase = [string, string, string];
