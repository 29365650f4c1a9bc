import { initialState, type LineState } from "./nesting.ts";
import { straightenLine } from "./typography.ts";

export type PasteProblem = "lineNumbers" | "irbPrompts" | "curlyQuotes" | "oddSpaces";

export interface PasteRepair {
  readonly text: string;
  /** What was fixed, in the order of `PasteProblem`. Never empty. */
  readonly problems: readonly PasteProblem[];
}

/** `irb(main):001:0> `, `irb(main):002* `, `3.4.1 :001 > `, `[1] pry(main)> ` and `>> `. */
const PROMPT =
  /^[ \t\u00a0]*(?:irb(?:\([^)]*\))?(?::\d+){0,2}[>*"'/\]]|\d+\.\d+\.\d+\S* :\d+ ?[>?"']>?|(?:\[\d+\] )?pry\([^)]*\)[>*]|[>?]>(?=\s|$))[ \u00a0]?/;
const LINE_NUMBER = /^[ \t\u00a0]*(\d{1,6})(?:[.:)]|[ \u00a0]?[|│])?(?=\s|$)/;

/**
 * Code copied from a page, a book or an irb session, made into code that runs; null if nothing is
 * wrong with it. Strings and comments keep their text. `start` is the state that the text lands in.
 */
export function repairPaste(text: string, start: LineState = initialState): PasteRepair | null {
  const problems = new Set<PasteProblem>();
  let lines = text.split(/\r?\n/);
  if (!start.frame?.literal) {
    const unnumbered = withoutLineNumbers(lines);
    if (unnumbered) problems.add("lineNumbers");
    const typed = withoutPrompts(unnumbered ?? lines);
    if (typed) problems.add("irbPrompts");
    lines = typed ?? unnumbered ?? lines;
  }
  let state = start;
  let quotes = false;
  let spaces = false;
  const straight = lines.map((line) => {
    const fixed = straightenLine(line, state);
    state = fixed.end;
    quotes ||= fixed.quotes;
    spaces ||= fixed.spaces;
    return fixed.text;
  });
  if (quotes) problems.add("curlyQuotes");
  if (spaces) problems.add("oddSpaces");
  return problems.size > 0 ? { text: straight.join("\n"), problems: [...problems] } : null;
}

/** A listing: two or more lines, each starting with the next number, before something to run. */
function withoutLineNumbers(lines: readonly string[]): string[] | null {
  const code: string[] = [];
  let previous: number | null = null;
  let numbered = 0;
  for (const line of lines) {
    const match = LINE_NUMBER.exec(line);
    // A selection usually starts after the first line's number.
    if (!match && code.length > 0 && line.trim() !== "") return null;
    if (match && previous !== null && Number(match[1]) !== previous + 1) return null;
    if (match) [previous, numbered] = [Number(match[1]), numbered + 1];
    // Spaces stand in for the number, so that columns still line up after line 9.
    code.push(match ? " ".repeat(match[0].length) + line.slice(match[0].length) : line);
  }
  const bodies = code.filter((line, row) => line !== lines[row] && line.trim() !== "");
  // `1 + 1` above `2 * 3` is arithmetic, and `1 => "one",` above `2 => "two"` is a hash.
  const operands = bodies.every((line) => /^\s*(?:[-+*/%<=>&|^.,?]|!=|#(?: ?=>))/.test(line));
  if (numbered < 2 || operands) return null;
  const margin = bodies.reduce((least, line) => Math.min(least, line.search(/\S/)), Infinity);
  return code.map((line, row) => (line === lines[row] ? line : line.slice(margin)));
}

/** In an irb session only what follows a prompt was typed; the rest is output and `=>` results. */
function withoutPrompts(lines: readonly string[]): string[] | null {
  const first = lines.findIndex((line) => line.trim() !== "" && !/^\$ *irb\b/.test(line));
  if (first < 0 || !PROMPT.test(lines[first])) return null;
  const typed = lines.filter((line) => PROMPT.test(line)).map((line) => line.replace(PROMPT, ""));
  return lines[lines.length - 1] === "" ? [...typed, ""] : typed;
}
