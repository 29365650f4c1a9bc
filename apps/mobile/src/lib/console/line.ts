import type { Pen } from "./ansi";

export type Stream = "out" | "err" | "in";

/** Spans with the same `look` object are drawn alike. */
export type Look = { stream: Stream; pen: Pen };
export type Span = { text: string; look: Look };

export const widthOf = (spans: Span[]) => spans.reduce((sum, span) => sum + span.text.length, 0);

/** Adds text to the end of `spans`, joining it to the last span where they look alike. */
export function append(spans: Span[], text: string, look: Look): void {
  const last = spans.at(-1);
  if (last?.look === look) spans[spans.length - 1] = { text: last.text + text, look };
  else if (text) spans.push({ text, look });
}

export function sliceSpans(spans: Span[], from: number, to = Infinity): Span[] {
  const kept: Span[] = [];
  let start = 0;
  for (const { text, look } of spans) {
    append(kept, text.slice(Math.max(from - start, 0), Math.max(to - start, 0)), look);
    start += text.length;
  }
  return kept;
}

/** The line after typing `text` at a column, over whatever was there. */
export function overwrite(spans: Span[], column: number, text: string, look: Look): Span[] {
  const result = sliceSpans(spans, 0, column);
  append(result, " ".repeat(column - widthOf(result)) + text, look);
  for (const rest of sliceSpans(spans, column + text.length)) append(result, rest.text, rest.look);
  return result;
}
