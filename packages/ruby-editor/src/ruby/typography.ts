import type { LineState } from "./nesting.ts";
import { stateAfter, tokenizeLine } from "./tokenize.ts";

const SUSPECT = /[“”„‘’\u00a0\u2002-\u200b\u202f\u3000\ufeff]/g;
const DOUBLE = "“”„";
const SINGLE = "‘’";

/** Each fix reads the line again, so a longer line is left as it is to keep the work linear. */
const LONGEST_LINE = 2000;

export interface StraightenedLine {
  readonly text: string;
  readonly end: LineState;
  readonly quotes: boolean;
  readonly spaces: boolean;
}

/** Replaces the curly quotes that stand for string delimiters, and the odd spaces in code. */
export function straightenLine(line: string, start: LineState): StraightenedLine {
  let text = "";
  let copied = 0;
  let quotes = false;
  let spaces = false;
  /** The depths of the strings that a curly quote opened; only those may be closed by one. */
  const opened = new Set<number>();
  for (const { 0: found, index } of line.length > LONGEST_LINE ? [] : line.matchAll(SUSPECT)) {
    text += line.slice(copied, index);
    copied = index + 1;
    const quote = DOUBLE.includes(found) ? '"' : SINGLE.includes(found) ? "'" : null;
    const { frame } = stateAfter(text, start);
    const depth = frame?.depth ?? 0;
    if (frame?.literal) {
      // The apostrophe in ‘don’t’ closes nothing.
      const apostrophe = quote === "'" && /^\p{L}/u.test(line.slice(copied, copied + 2));
      const closes = quote === frame.closer && opened.has(depth) && !apostrophe;
      if (closes) opened.delete(depth);
      text += closes ? quote : found;
    } else if (tokenizeLine(text, start).tokens.at(-1)?.kind === "comment") {
      text += found;
    } else if (quote) {
      opened.add(depth + 1);
      quotes = true;
      text += quote;
    } else {
      spaces = true;
      text += found === "\u200b" || found === "\ufeff" ? "" : " ";
    }
  }
  text += line.slice(copied);
  return { text, end: tokenizeLine(text, start).end, quotes, spaces };
}
