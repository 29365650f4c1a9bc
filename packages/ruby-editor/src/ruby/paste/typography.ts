import type { Frame, LineState } from "../nesting.ts";
import { boundariesOf, stateAfter, tokenizeLine } from "../tokenize.ts";

const SUSPECT = /[“”„″‘’′\u00a0\u2002-\u200b\u202f\u3000\ufeff]/g;
const INVISIBLE = "\u200b\ufeff";

/** Each fix reads its line again, so a longer line is left as it is to keep the work linear. */
const LONGEST_LINE = 2000;

export interface Straightened {
  readonly lines: string[];
  quotes: boolean;
  spaces: boolean;
}

/** Replaces the curly quotes that stand for string delimiters, and the odd spaces in code. */
export function straighten(lines: readonly string[], start: LineState): Straightened {
  const result: Straightened = { lines: [], quotes: false, spaces: false };
  let state = start;
  /** Whether a curly quote opened the string that the line starts in. */
  let curledAbove = false;
  for (const line of lines) {
    let text = "";
    let copied = 0;
    const curledColumns = new Set<number>();
    // Only a string that a curly quote opened may be closed by one.
    const curled = ({ depth }: Frame): boolean => {
      const opener = boundariesOf({ text, start: state }).findLast(
        ({ opens, frame }) => opens && frame.depth === depth,
      );
      return opener ? curledColumns.has(opener.column) : curledAbove;
    };
    for (const { 0: found, index } of line.length > LONGEST_LINE ? [] : line.matchAll(SUSPECT)) {
      text += line.slice(copied, index);
      copied = index + 1;
      const quote = "“”„″".includes(found) ? '"' : "‘’′".includes(found) ? "'" : null;
      const { frame } = stateAfter(text, state);
      if (frame?.literal) {
        // The apostrophe in ‘don’t’ closes nothing.
        const apostrophe = quote === "'" && /^\p{L}/u.test(line.slice(copied, copied + 2));
        text += quote === frame.closer && !apostrophe && curled(frame) ? quote : found;
      } else if (tokenizeLine(text, state).tokens.at(-1)?.kind === "comment") {
        text += found;
      } else if (quote) {
        curledColumns.add(text.length);
        if (text.endsWith(":")) curledColumns.add(text.length - 1);
        result.quotes = true;
        text += quote;
      } else {
        result.spaces = true;
        text += INVISIBLE.includes(found) ? "" : " ";
      }
    }
    text += line.slice(copied);
    const { end } = tokenizeLine(text, state);
    curledAbove = end.frame?.literal ? curled(end.frame) : false;
    state = end;
    result.lines.push(text);
  }
  return result;
}
