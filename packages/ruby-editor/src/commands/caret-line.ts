import type { LineState } from "../ruby/nesting.ts";
import { selectionSpan } from "../text/selection.ts";
import type { EditorState } from "./state.ts";

/** The text around the selection, as a typed key would find it. */
export interface CaretLine {
  readonly from: number;
  readonly to: number;
  readonly row: number;
  readonly lineStart: number;
  /** From the start of the line to the selection. */
  readonly before: string;
  /** From the selection to the end of its last line. */
  readonly after: string;
  /** The state that the line above left. */
  readonly start: LineState;
}

export function caretLine({ document, syntax, selection }: EditorState): CaretLine {
  const { from, to } = selectionSpan(selection);
  const { row, column } = document.positionAt(from);
  const end = from === to ? { row, column } : document.positionAt(to);
  return {
    from,
    to,
    row,
    lineStart: from - column,
    before: document.line(row).slice(0, column),
    after: document.line(end.row).slice(end.column),
    start: syntax.lineStartState(row),
  };
}
