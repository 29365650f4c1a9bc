import type { Frame } from "../../ruby/nesting.ts";
import type { TokenKind, TokenRole } from "../../ruby/token.ts";
import { boundariesOf, type LineSyntax } from "../../ruby/tokenize.ts";

/** A token with its text and its place in the nesting. A "break" is `;` or a statement's line end. */
export interface CodeToken {
  readonly kind: TokenKind;
  readonly role: TokenRole | "break";
  readonly text: string;
  readonly from: number;
  /** Whether a space or the start of the line comes before it. */
  readonly spaced: boolean;
  /** The construct around it. An opener or closer is outside its own construct. */
  readonly frame: Frame | null;
  readonly opens: Frame | null;
  readonly closes: Frame | null;
  /** The text as ranking compares it: every number is "0", and the `)` of `split(",")` is "split)". */
  readonly normalised: string;
}

/** What lies before the first token and after the last. */
export const NO_TOKEN: CodeToken = {
  kind: "plain",
  role: "break",
  text: "",
  from: 0,
  spaced: true,
  frame: null,
  opens: null,
  closes: null,
  normalised: "^",
};

/** Longer lines are data, not code that anyone types. They have no tokens. */
export const LONGEST_LINE = 2000;

export function isList(frame: Frame | null): boolean {
  return frame?.kind === "parentheses" || frame?.kind === "brackets" || frame?.kind === "hash";
}

export function isBlock(frame: Frame | null): boolean {
  return frame?.kind === "do" || frame?.kind === "block";
}

const VALUE_KEYWORDS = new Set(["self", "nil", "true", "false", "yield", "super", "__FILE__"]);

/** Whether an operator or a dot could come after `token`. */
export function endsValue({ kind, role, text, closes }: CodeToken): boolean {
  if (closes) return closes.kind !== "pipes" && kind !== "operator";
  if (role === "name" || role === "call" || role === "heredoc") return true;
  return (
    role === "simple" && kind !== "operator" && (kind !== "keyword" || VALUE_KEYWORDS.has(text))
  );
}

/** The code of a line, without its comment. */
export function codeTokensOf(line: LineSyntax): CodeToken[] {
  const tokens: CodeToken[] = [];
  if (line.text.length > LONGEST_LINE || line.tokens.length === 0) return tokens;
  const boundaries = boundariesOf(line);
  const callees: string[] = [];
  let inside = line.start.frame;
  let crossed = 0;
  let previous = NO_TOKEN;
  for (const { kind, role, from, to } of line.tokens) {
    if (kind === "comment") break;
    let opens: Frame | null = null;
    let closes: Frame | null = null;
    for (; crossed < boundaries.length && boundaries[crossed].column <= from; crossed++) {
      if (boundaries[crossed].opens) opens = boundaries[crossed].frame;
      else closes = boundaries[crossed].frame;
    }
    const frame = closes ? closes.parent : inside;
    inside = opens ?? frame;
    const text = line.text.slice(from, to);
    const spaced = previous === NO_TOKEN || from > previous.from + previous.text.length;
    let normalised = kind === "number" ? "0" : kind === "string" || kind === "regexp" ? '"' : text;
    if (role === "open" && kind === "plain") {
      const applies = (!spaced || opens?.kind === "block") && endsValue(previous);
      callees.push(applies && !previous.closes ? previous.text : "");
    } else if (role === "close" && kind === "plain") normalised = (callees.pop() ?? "") + text;
    previous =
      text === ";" && role === "punctuation"
        ? {
            kind,
            role: "break",
            text,
            from,
            spaced,
            frame,
            opens,
            closes,
            normalised: NO_TOKEN.normalised,
          }
        : { kind, role, text, from, spaced, frame, opens, closes, normalised };
    tokens.push(previous);
  }
  const goesOn = isList(inside) || (inside?.literal && inside.kind !== "heredoc");
  if (tokens.length > 0 && line.end.continuation === "none" && !goesOn) {
    tokens.push({ ...NO_TOKEN, text: "\n", from: line.text.length, frame: inside });
  }
  return tokens;
}
