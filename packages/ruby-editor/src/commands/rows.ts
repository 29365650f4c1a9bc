import { lineSpan } from "../text/marks.ts";
import { selectedRows } from "./block.ts";
import { select, type EditorState } from "./state.ts";

export const caretRow = ({ document, selection }: EditorState) =>
  document.positionAt(selection.head).row;

/** Puts the caret before the first word of a row. */
export function goToRow(state: EditorState, row: number): EditorState {
  return select(state, lineSpan(state.document, row).from);
}

/**
 * Selects a row, or grows a selection that lies elsewhere to take it in. `grows` makes a caret count
 * as a selection, which is all that an empty last line can hold.
 */
export function selectRow(state: EditorState, row: number, grows = false): EditorState {
  const { document, selection } = state;
  const { first, last } = selectedRows(state);
  const startOf = (at: number) => document.lineStart(at);
  // An empty line has only its line break to select.
  const endOf = (at: number) => startOf(at) + Math.max(1, document.line(at).length);
  const isSelection = grows || selection.anchor !== selection.head;
  if (isSelection && row < first) return select(state, endOf(last), startOf(row));
  return select(state, startOf(isSelection && row > last ? first : row), endOf(row));
}
