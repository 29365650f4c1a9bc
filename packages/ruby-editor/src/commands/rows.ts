import { lineSpan } from "../text/marks.ts";
import { selectionSpan } from "../text/selection.ts";
import { select, type EditorState } from "./state.ts";

export const caretRow = ({ document, selection }: EditorState) =>
  document.positionAt(selection.head).row;

/** Puts the caret before the first word of a row. */
export function goToRow(state: EditorState, row: number): EditorState {
  return select(state, lineSpan(state.document, row).from);
}

/** Selects a row. A selection that lies elsewhere grows to take it in. */
export function selectRow(state: EditorState, row: number): EditorState {
  const { document } = state;
  const { from, to } = selectionSpan(state.selection);
  const start = document.lineStart(row);
  const end = document.lineEnd(row);
  if (from === to || (start <= to && end >= from)) return select(state, start, end);
  const rowAt = (offset: number) => document.positionAt(offset).row;
  return start > to
    ? select(state, document.lineStart(rowAt(from)), end)
    : select(state, document.lineEnd(rowAt(to)), start);
}
