import type { ColourRun, Span, TextDocument } from "@workbench/ruby-editor";

/** A stretch of text with a background colour. */
export type Mark = Span & { background?: string; underline?: string };

export type Piece = ColourRun & { background?: string; underline?: string };

/** The marks that touch each of `rows`, in that row's columns. */
export function marksByRow(document: TextDocument, rows: Span, marks: readonly Mark[]) {
  const byRow = new Map<number, Mark[]>();
  for (const { from, to, ...look } of marks) {
    const first = Math.max(rows.from, document.positionAt(from).row);
    const last = Math.min(rows.to - 1, document.positionAt(to).row);
    for (let row = first; row <= last; row++) {
      const start = document.lineStart(row);
      const end = document.lineEnd(row);
      const mark = {
        from: Math.max(from, start) - start,
        to: Math.min(to, end) - start,
        ...look,
      };
      if (!byRow.get(row)?.push(mark)) byRow.set(row, [mark]);
    }
  }
  return byRow;
}

/** A row's coloured runs, cut wherever a mark starts or ends. Where marks overlap, the first shows. */
export function markRuns(runs: readonly ColourRun[], marks: readonly Mark[]): Piece[] {
  const edges = [...new Set(marks.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);
  const pieces: Piece[] = [];
  let start = 0;
  for (const { kind, text } of runs) {
    const end = start + text.length;
    let from = start;
    for (const to of [...edges.filter((edge) => edge > start && edge < end), end]) {
      const covering = marks.filter((mark) => mark.from <= from && to <= mark.to);
      pieces.push({
        kind,
        text: text.slice(from - start, to - start),
        background: covering.find((mark) => mark.background)?.background,
        underline: covering.find((mark) => mark.underline)?.underline,
      });
      from = to;
    }
    start = end;
  }
  return pieces;
}
