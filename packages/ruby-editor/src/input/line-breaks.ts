import { textWidth, widthLimit, type Metrics } from "./metrics.ts";

/** The columns at which a wrapped line goes on to its next row. */
export type Breaks = readonly number[];

export const NO_BREAKS: Breaks = [];

/** A width that ends in the middle of a column, so that rounding cannot decide whether one fits. */
export function wrapWidthIn(room: number, { advance }: Metrics): number {
  return Math.round((Math.max(1, Math.floor(room / advance - 0.5)) + 0.5) * advance);
}

export function mayWrap(text: string, width: number, metrics: Metrics): boolean {
  return width !== Infinity && widthLimit(text, metrics) > width;
}

/** Breaks after spaces, and inside a word that fills a row. A platform knows more places than these. */
export function estimateBreaks(text: string, width: number, metrics: Metrics): Breaks {
  const perRow = Math.max(1, Math.floor((text.length * width) / textWidth(text, metrics)));
  const breaks: number[] = [];
  for (let start = 0; text.length - start > perRow;) {
    const space = text.slice(start, start + perRow + 1).lastIndexOf(" ");
    start += space < 0 ? perRow : space;
    // Spaces hang past the edge.
    while (text[start] === " ") start++;
    if (start < text.length) breaks.push(start);
  }
  return breaks;
}
