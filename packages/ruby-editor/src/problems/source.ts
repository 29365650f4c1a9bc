import { indentWidth } from "../ruby/characters.ts";
import { tokenize } from "../ruby/highlight.ts";
import type { Token } from "../ruby/token.ts";
import type { LineSyntax } from "../ruby/tokenize.ts";
import type { Change, Span } from "../text/change.ts";

/** A line with its tokens. `from` and `to` are offsets in the whole text. */
export interface Line extends LineSyntax, Span {
  readonly row: number;
  readonly indent: number;
}

export function readLines(text: string): Line[] {
  let next = 0;
  return tokenize(text).map((line, row) => {
    const from = next;
    next += line.text.length + 1;
    return { ...line, row, from, to: next - 1, indent: indentWidth(line.text) };
  });
}

export const lineAt = (lines: readonly Line[], offset: number): Line =>
  lines.find(({ to }) => offset <= to) ?? lines[lines.length - 1];

export const codeTokens = (line: Line) => line.tokens.filter(({ kind }) => kind !== "comment");

export const textOf = (line: Line, token: Token) => line.text.slice(token.from, token.to);

export const spanOf = (line: Line, { from, to }: Span): Span => ({
  from: line.from + from,
  to: line.from + to,
});

/** The line up to its comment or trailing spaces. */
export const codeOf = (line: Line) => line.text.slice(0, codeTokens(line).at(-1)?.to ?? 0);

/** Whether a line's indentation means something: it is not blank, a comment or inside a string. */
export const startsWithCode = ({ start, tokens }: Line) =>
  !start.frame?.literal && tokens.length > 0 && tokens[0].kind !== "comment";

export const applied = (text: string, { from, to, insert }: Change) =>
  text.slice(0, from) + insert + text.slice(to);

export const insertion = (at: number, insert: string): Change => ({ from: at, to: at, insert });
