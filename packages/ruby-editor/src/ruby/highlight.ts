import { initialState } from "./nesting.ts";
import type { Token, TokenKind } from "./token.ts";
import { tokenizeLine, type LineSyntax } from "./tokenize.ts";

/** A piece of a line in one colour. */
export interface ColourRun {
  readonly kind: TokenKind;
  readonly text: string;
}

/** Every line of a Ruby text with its tokens, in one pass and with no cache. */
export function tokenize(text: string): LineSyntax[] {
  let state = initialState;
  return text.split("\n").map((line) => {
    const syntax = tokenizeLine(line, state);
    state = syntax.end;
    return syntax;
  });
}

/** A line as the fewest runs that spell it. White space joins the run before it. */
export function colourRuns(text: string, tokens: readonly Token[]): ColourRun[] {
  const runs: ColourRun[] = [];
  let kind: TokenKind = "plain";
  let from = 0;
  for (const token of tokens) {
    if (token.kind === kind) continue;
    if (token.from > from) runs.push({ kind, text: text.slice(from, token.from) });
    kind = token.kind;
    from = token.from;
  }
  if (from < text.length) runs.push({ kind, text: text.slice(from) });
  return runs;
}

/** The coloured runs of each line of a Ruby text. */
export function highlight(text: string): ColourRun[][] {
  return tokenize(text).map((line) => colourRuns(line.text, line.tokens));
}
