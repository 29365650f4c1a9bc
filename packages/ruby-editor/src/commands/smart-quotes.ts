import { stateAfter } from "../ruby/tokenize.ts";
import type { CaretLine } from "./caret-line.ts";
import type { EditorState } from "./state.ts";

/**
 * The straight quote that a phone keyboard replaced with `key`, or else `key`. Guillemets stand for
 * the quote key in some languages, so in a string they are text unless one of them opened it.
 */
export function straightQuote(state: EditorState, line: CaretLine, key: string): string {
  const { language, curlyQuotes } = state.options;
  if (language === "text" && curlyQuotes) return key;
  if ("‘’‚".includes(key)) return "'";
  if ("“”„".includes(key)) return '"';
  if (language === "text" || !"«»".includes(key)) return key;
  const { before, start } = line;
  if (!stateAfter(before, start).frame?.literal || state.closers[0]?.guillemet) return '"';
  return key === "»" && before.lastIndexOf("«") <= before.lastIndexOf("»") ? '"' : key;
}

/** Notes that the pair just opened came from `key`. */
export function noteQuoteKey(state: EditorState, key: string): EditorState {
  if (!"«»".includes(key)) return state;
  const [newest, ...outer] = state.closers;
  return { ...state, closers: [{ ...newest, guillemet: true }, ...outer] };
}
