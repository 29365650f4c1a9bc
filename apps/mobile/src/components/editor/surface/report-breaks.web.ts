import type { reportBreaks as native } from "./report-breaks";

/** A browser takes longer to locate a character the more text there is around it. */
const PIECE_LENGTH = 1000;

function breaksIn(element: HTMLElement, pitch: number): number[] {
  const text = element.firstChild as Text;
  const { top } = element.getBoundingClientRect();
  const range = new Range();
  const rowOf = (column: number) => {
    range.setStart(text, column);
    range.setEnd(text, column + 1);
    return Math.floor((range.getBoundingClientRect().bottom - top) / pitch - 0.5);
  };
  /** The breaks after `first` and up to `last`, found by halving. */
  const between = (first: number, firstRow: number, last: number, lastRow: number): number[] => {
    if (firstRow >= lastRow) return [];
    if (last === first + 1) return [last];
    const middle = (first + last) >> 1;
    const row = Math.max(firstRow, rowOf(middle));
    return [...between(first, firstRow, middle, row), ...between(middle, row, last, lastRow)];
  };
  return between(0, 0, text.length - 1, rowOf(text.length - 1));
}

/** Lays a long line out piece by piece, each starting at the last break of the one before. */
function breaksInPieces(element: HTMLElement, pitch: number): number[] {
  const text = element.firstChild as Text;
  const line = text.data;
  const breaks: number[] = [];
  for (let end = 0; end < line.length;) {
    const start = breaks.at(-1) ?? 0;
    end += PIECE_LENGTH;
    if (line.length > PIECE_LENGTH) text.data = line.slice(start, end);
    breaks.push(...breaksIn(element, pitch).map((column) => start + column));
  }
  return breaks;
}

/** A browser has no `onTextLayout`, but can say where each character is. */
export const reportBreaks: typeof native = (pitch, report) => ({
  ref: (element: unknown) => {
    // A screen that another covers is not laid out.
    if (element instanceof HTMLElement && element.offsetWidth > 0)
      report(breaksInPieces(element, pitch));
  },
});
