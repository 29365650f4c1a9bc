import type { Pen } from "./ansi";

/** "in" is the echo of a line that the script read, and "prompt" an entry or its answer. */
export type Stream = "out" | "err" | "in" | "prompt";

/** Spans with the same `look` object are drawn alike. */
export type Look = { stream: Stream; pen: Pen };
export type Span = { text: string; look: Look };

export const widthOf = (spans: Span[]) => spans.reduce((sum, span) => sum + span.text.length, 0);

/** Characters beyond the alphabets, box drawing aside, come from other fonts and are wider. */
const WIDE = /[\u1100-\u24ff\u25a0-\udbff\ue000-\uffff]/g;
const TAB_COLUMNS = 8;

/** The most columns that text can take on screen. */
export const columnsOf = (text: string) =>
  text.replace(WIDE, "  ").replaceAll("\t", " ".repeat(TAB_COLUMNS)).length;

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
  if (spans.length === 0 && column === 0) return [{ text, look }];
  const result = sliceSpans(spans, 0, column);
  append(result, " ".repeat(column - widthOf(result)) + text, look);
  for (const rest of sliceSpans(spans, column + text.length)) append(result, rest.text, rest.look);
  return result;
}
