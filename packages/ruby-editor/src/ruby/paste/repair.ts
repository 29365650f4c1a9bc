import { initialState, type LineState } from "../nesting.ts";
import { withoutLineNumbers } from "./line-numbers.ts";
import { withoutPrompts } from "./prompts.ts";
import { straighten } from "./typography.ts";

export type PasteProblem = "lineNumbers" | "irbPrompts" | "curlyQuotes" | "oddSpaces";

export interface PasteRepair {
  readonly text: string;
  /** What was fixed, in the order of `PasteProblem`. Never empty. */
  readonly problems: readonly PasteProblem[];
}

/**
 * Code copied from a page, a book or an irb session, made into code that runs; null if nothing is
 * wrong with it. Strings and comments keep their text. `start` is the state that the text lands in.
 */
export function repairPaste(text: string, start: LineState = initialState): PasteRepair | null {
  const lines = text.split(/\r?\n/);
  const inCode = !start.frame?.literal;
  const unnumbered = inCode ? withoutLineNumbers(lines) : null;
  const typed = inCode ? withoutPrompts(unnumbered ?? lines) : null;
  const straight = straighten(typed ?? unnumbered ?? lines, start);

  const problems: PasteProblem[] = [];
  if (unnumbered) problems.push("lineNumbers");
  if (typed) problems.push("irbPrompts");
  if (straight.quotes) problems.push("curlyQuotes");
  if (straight.spaces) problems.push("oddSpaces");
  return problems.length > 0 ? { text: straight.lines.join("\n"), problems } : null;
}
