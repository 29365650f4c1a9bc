import type { EditorState } from "../commands/state.ts";
import { isDigitCode, isWordCode } from "../ruby/characters.ts";
import type { LineState } from "../ruby/nesting.ts";
import { nameEnd } from "../ruby/scan-word.ts";
import { stateAfter } from "../ruby/tokenize.ts";
import type { Span } from "../text/change.ts";
import { Outline, placeAt, type Place } from "./outline/outline.ts";
import { NO_TOKEN, LONGEST_LINE, type CodeToken } from "./outline/tokens.ts";
import { parameterRole } from "./outline/uses.ts";
import { receiverEnd } from "./outline/walk.ts";

/** What kind of word belongs at the caret. */
export type Slot =
  /** After `.`, `&.` or `::`. */
  | "member"
  | "statement"
  /** An argument or an operand. */
  | "value"
  /** After a whole value, where only a keyword can follow. */
  | "follower"
  /** The name of a new parameter. */
  | "parameter"
  /** The name after `def`. */
  | "definition";

/** The word at the caret, and the code around it. */
export interface CompletionContext {
  readonly state: EditorState;
  readonly outline: Outline;
  readonly slot: Slot;
  /** The whole word, with its `@`, `$` or `:`, also past the caret. */
  readonly span: Span;
  /** The part of it before the caret. */
  readonly typed: string;
  readonly row: number;
  readonly place: Place;
  /** The tokenizer's state just before the word. */
  readonly before: LineState;
  readonly previous: CodeToken;
  /** The normalised token before the word, and the two before it, as in a `Use`. */
  readonly preceding: string;
  readonly precedingPair: string;
  /** Whether nothing but the word is on the line from here on. */
  readonly endsLine: boolean;
}

const SIGIL = /(?:@@?|\$|(?:^|[^:\w)\]"'?]):)$/;

function wordStart(text: string, column: number): number {
  let from = /\w[?!]$/.test(text.slice(Math.max(0, column - 2), column)) ? column - 1 : column;
  while (from > 0 && isWordCode(text.charCodeAt(from - 1))) from--;
  const sigil = SIGIL.exec(text.slice(0, from))?.[0] ?? "";
  return from - (sigil.endsWith(":") ? 1 : sigil.length);
}

function slotOf(
  tokens: readonly CodeToken[],
  index: number,
  before: LineState,
  previous: CodeToken,
): Slot {
  if (before.expecting === "definition") return "definition";
  if (previous.role === "dot") return "member";
  if (parameterRole(tokens, index, before.frame) && before.expecting !== "operator")
    return "parameter";
  if (before.frame?.kind === "def" && tokens[index - 1]?.role === "definition") return "parameter";
  if (before.expecting === "operator") return "follower";
  return previous.role === "break" || (index === 0 && previous.opens) ? "statement" : "value";
}

/** Null where no name can go: in a comment, a string, a number or a selection. */
export function contextAt(state: EditorState): CompletionContext | null {
  const { document, syntax, selection } = state;
  if (state.options.language === "text" || selection.anchor !== selection.head) return null;
  const { row, column } = document.positionAt(selection.head);
  const line = syntax.line(row);
  const { text, start } = line;
  if (text.length > LONGEST_LINE) return null;
  const comment = line.tokens.find(({ kind }) => kind === "comment");
  const from = wordStart(text, column);
  const before = stateAfter(text.slice(0, from), start);
  if ((comment && comment.from < column) || before.frame?.literal) return null;
  if (isDigitCode(text.charCodeAt(from))) return null;

  const outline = new Outline(state, row);
  const { tokens } = outline.line(row);
  const index = tokens.filter((token) => token.from < from).length;
  const place = placeAt(row, index);
  const previous = outline.token(outline.previous(place));
  const precedingAt =
    previous.role === "dot" ? receiverEnd(outline, outline.previous(place)) : place - 1;
  const normalisedAt = (at: Place) => (index > 0 ? outline.token(at) : NO_TOKEN).normalised;
  const hasWord = from < column || isWordCode(text.charCodeAt(column));
  const to = hasWord && !/[?!]/.test(text[column - 1] ?? "") ? nameEnd(text, column) : column;
  const lineStart = selection.head - column;
  return {
    state,
    outline,
    slot: slotOf(tokens, index, before, previous),
    span: { from: lineStart + from, to: lineStart + to },
    typed: text.slice(from, column),
    row,
    place,
    before,
    previous,
    preceding: normalisedAt(precedingAt),
    precedingPair: `${normalisedAt(precedingAt - 1)} ${normalisedAt(precedingAt)}`,
    endsLine: text.slice(to).trim() === "",
  };
}

/** The letter that a word is filed under: its first, in lower case, after any `@`, `$` or `:`. */
export const initialOf = (word: string) =>
  word
    .replace(/^[@$:]+/, "")
    .charAt(0)
    .toLowerCase();
