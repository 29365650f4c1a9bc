import type { Frame } from "../ruby/nesting.ts";
import type { Token } from "../ruby/token.ts";
import { boundariesOf } from "../ruby/tokenize.ts";
import { textOf, type Line } from "./source.ts";

export interface Delimiter {
  readonly line: Line;
  readonly token: Token;
}

/** A keyword, bracket or quote that opens something, and what the tokenizer took to close it. */
export interface Pair {
  readonly frame: Frame;
  readonly opener: Delimiter;
  closer?: Delimiter;
}

export interface Pairing {
  readonly pairs: Pair[];
  /** Each `end` and closing bracket that closes nothing. */
  readonly strays: Delimiter[];
}

export function pairUp(lines: readonly Line[]): Pairing {
  const pairs: Pair[] = [];
  const strays: Delimiter[] = [];
  const openByDepth: Pair[] = [];
  for (const line of lines) {
    const closers = new Set<Token>();
    for (const { opens, frame, column } of boundariesOf(line)) {
      // A heredoc opens at the end of the line that names it.
      const token =
        line.tokens.find(({ to }) => to > column) ??
        line.tokens.find(({ role }) => role === "heredoc");
      if (!token) continue;
      if (opens) {
        openByDepth[frame.depth] = { frame, opener: { line, token } };
        pairs.push(openByDepth[frame.depth]);
      } else {
        openByDepth[frame.depth].closer = { line, token };
        closers.add(token);
      }
    }
    for (const token of line.tokens) {
      if (isCloser(line, token) && !closers.has(token)) strays.push({ line, token });
    }
  }
  return { pairs, strays };
}

export function isCloser(line: Line, token: Token): boolean {
  if (token.kind === "keyword") return textOf(line, token) === "end";
  return token.role === "punctuation" && ")]}".includes(textOf(line, token));
}

export const startsLine = ({ line, token }: Delimiter) => line.tokens[0] === token;

/** A string, symbol, regexp or word list: a literal that seldom runs past its line. */
export const isQuoted = ({ kind }: Frame) => ["string", "symbol", "regexp", "words"].includes(kind);

/** Counts the pairs that disagree with the layout. Of two mends, the right one leaves fewer. */
export function countMisfits({ pairs, strays }: Pairing): number {
  const misfits = pairs.filter(({ frame, opener, closer }) => {
    if (!closer) return true;
    if (closer.line === opener.line) return false;
    if (frame.literal) return isQuoted(frame);
    return startsLine(closer) && closer.line.indent !== frame.indent;
  });
  return misfits.length + strays.length;
}
