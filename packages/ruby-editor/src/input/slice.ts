import type { EditorState } from "../commands/state.ts";
import type { Span } from "../text/change.ts";
import type { TextDocument } from "../text/document.ts";
import { selectionSpan } from "../text/selection.ts";
import type { Snapshot } from "./snapshot.ts";

/** The whole lines of a document that a text input holds. Its selection counts from its start. */
export interface Slice extends Snapshot {
  readonly document: TextDocument;
  /** Where its text lies in `document`. */
  readonly span: Span;
  /** Its rows, the last excluded. */
  readonly rows: Span;
}

/** A phone copies an input's whole text several times per key, so larger files are sliced. */
const WHOLE_FILE = { rows: 500, length: 25_000 };
/** How far a slice reaches past the selection. Long lines shorten it to `fewestRows`. */
const MARGIN = { rows: 40, fewestRows: 2, length: 1_000 };
/** A selection that has only this share of a margin left gets a new slice. */
const EDGE_SHARE = 0.2;

export function sliceOfRows({ document, selection }: EditorState, rows: Span): Slice {
  const span = { from: document.lineStart(rows.from), to: document.lineEnd(rows.to - 1) };
  const { from, to } = selectionSpan(selection);
  return {
    document,
    span,
    rows,
    text: document.lines(rows.from, rows.to).join("\n"),
    selection: { from: from - span.from, to: to - span.from },
  };
}

/**
 * The rows to put in the input. They always hold the whole selection, so that Copy gets all of it.
 * The previous ones are kept while they serve, since new text interrupts the keyboard; they are
 * given up for being too many only if `mayShrink`.
 */
export function rowsToHold(state: EditorState, previous?: Slice, mayShrink = true): Span {
  const { document } = state;
  const { lineCount } = document;
  if (lineCount <= WHOLE_FILE.rows && document.length <= WHOLE_FILE.length) {
    return { from: 0, to: lineCount };
  }
  const { from, to } = selectionSpan(state.selection);
  const rowAt = (offset: number) => document.positionAt(offset).row;
  const margin = (rows: number) => Math.max(MARGIN.fewestRows, Math.min(MARGIN.rows, rows));
  const first = rowAt(from);
  const last = rowAt(to);
  const around = (above: number, below: number) => ({
    from: Math.max(0, first - above),
    to: Math.min(lineCount, last + 1 + below),
  });
  const rowsAbove = margin(first - rowAt(from - MARGIN.length));
  const rowsBelow = margin(rowAt(to + MARGIN.length) - last);
  const fresh = around(rowsAbove, rowsBelow);
  if (!previous) return fresh;

  const addedRows = lineCount - previous.document.lineCount;
  const kept = { from: previous.rows.from, to: previous.rows.to + addedRows };
  const needed = around(Math.ceil(rowsAbove * EDGE_SHARE), Math.ceil(rowsBelow * EDGE_SHARE));
  const serves = kept.from <= needed.from && kept.to >= needed.to;
  const tooMany = kept.to - kept.from > 2 * (fresh.to - fresh.from);
  return serves && !(mayShrink && tooMany) ? kept : fresh;
}
