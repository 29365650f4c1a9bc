import type { ColourRun, Span, TextDocument } from "@workbench/ruby-editor";

/** A background, an underline or both, each as a colour. */
type Look = { background?: string; underline?: string };

export type Highlight = Span & Look;

export type Piece = ColourRun & Look;

/** The highlights that touch each of `rows`, in that row's columns. */
export function highlightsByRow(
  document: TextDocument,
  rows: Span,
  highlights: readonly Highlight[],
) {
  const byRow = new Map<number, Highlight[]>();
  for (const { from, to, ...look } of highlights) {
    const first = Math.max(rows.from, document.positionAt(from).row);
    const last = Math.min(rows.to - 1, document.positionAt(to).row);
    for (let row = first; row <= last; row++) {
      const start = document.lineStart(row);
      const end = document.lineEnd(row);
      const inRow = byRow.get(row) ?? [];
      inRow.push({ from: Math.max(from, start) - start, to: Math.min(to, end) - start, ...look });
      byRow.set(row, inRow);
    }
  }
  return byRow;
}

/** A row's coloured runs, cut wherever a highlight starts or ends. Where highlights overlap, the first shows. */
export function highlightRuns(
  runs: readonly ColourRun[],
  highlights: readonly Highlight[],
): Piece[] {
  const edges = [...new Set(highlights.flatMap(({ from, to }) => [from, to]))].sort(
    (a, b) => a - b,
  );
  const pieces: Piece[] = [];
  let start = 0;
  for (const { kind, text } of runs) {
    const end = start + text.length;
    let from = start;
    for (const to of [...edges.filter((edge) => edge > start && edge < end), end]) {
      const covering = highlights.filter((one) => one.from <= from && to <= one.to);
      pieces.push({
        kind,
        text: text.slice(from - start, to - start),
        background: covering.find((one) => one.background)?.background,
        underline: covering.find((one) => one.underline)?.underline,
      });
      from = to;
    }
    start = end;
  }
  return pieces;
}
