import type { EditorState } from "../commands/state.ts";
import { isWordCode } from "../ruby/characters.ts";
import type { LineState } from "../ruby/nesting.ts";
import { stateAfter, tokenizeLine } from "../ruby/tokenize.ts";
import { placeAt, type Outline, type Place } from "./outline/outline.ts";
import { LONGEST_LINE, NO_TOKEN, type CodeToken } from "./outline/tokens.ts";
import { parameterRole } from "./outline/uses.ts";
import { receiverEnd } from "./outline/walk.ts";

/** What kind of word belongs at the caret. */
export type Slot =
  /** After `.`, `&.`, `::` or `&:`. */
  | "member"
  | "statement"
  /** An argument or an operand. */
  | "value"
  /** After a whole value, where only a keyword can follow. */
  | "follower"
  /** The name of a new parameter. */
  | "parameter"
  /** The name after `def`. */
  | "definition"
  /** Inside a string or another literal. */
  | "text";

/** A caret in a file that has been read. */
export interface Caret {
  readonly state: EditorState;
  /** The file's path in its project, or "" if it has none. */
  readonly path: string;
  readonly outline: Outline;
  readonly row: number;
  readonly column: number;
}

/** The word at the caret, and the code around it. */
export interface CompletionContext extends Caret {
  readonly slot: Slot;
  /** The word up to the caret, with its `@`, `$` or `:`. */
  readonly typed: string;
  /** The line up to that word. */
  readonly textBefore: string;
  /** The line from the caret on. */
  readonly textAfter: string;
  readonly place: Place;
  /** The tokenizer's state just before the word. */
  readonly before: LineState;
  readonly previous: CodeToken;
  /** The normalised token before the word, and the two before it, as in a `Use`. */
  readonly preceding: string;
  readonly precedingPair: string;
}

const SIGIL = /(?:@@?|\$|(?:^|[^:\w)\]"'?&]):)$/;

function wordStart(text: string, column: number, isCode: boolean): number {
  const hasSuffix = isCode && /\w[?!]$/.test(text.slice(Math.max(0, column - 2), column));
  let from = hasSuffix ? column - 1 : column;
  while (from > 0 && isWordCode(text.charCodeAt(from - 1))) from--;
  // The `n` of `\n` is no part of the word after it.
  if (!isCode && text[from - 1] === "\\") return Math.min(from + 1, column);
  // A lone `#` may be the start of `#{`.
  if (!isCode) return from === column && text[from - 1] === "#" ? from - 1 : from;
  const sigil = SIGIL.exec(text.slice(Math.max(0, from - 2), from))?.[0] ?? "";
  return from - (sigil.endsWith(":") ? 1 : sigil.length);
}

function slotOf(
  tokens: readonly CodeToken[],
  index: number,
  before: LineState,
  previous: CodeToken,
): Slot {
  if (before.frame?.literal) return "text";
  if (before.expecting === "definition") return "definition";
  if (previous.role === "dot") return "member";
  if (parameterRole(tokens, index, before.frame) && before.expecting !== "operator")
    return "parameter";
  if (before.frame?.kind === "def" && tokens[index - 1]?.role === "definition") return "parameter";
  if (before.expecting === "operator") return "follower";
  return previous.role === "break" || (index === 0 && previous.opens) ? "statement" : "value";
}

/** Null where nothing is suggested: in a comment, a decimal fraction or a very long line. */
export function contextAt({ state, path, outline, row, column }: Caret): CompletionContext | null {
  const { syntax, tokens } = outline.line(row);
  const { text, start } = syntax;
  if (text.length > LONGEST_LINE || start.frame?.literal?.colour === "comment") return null;
  const touched = syntax.tokens.find(({ from, to }) => from < column && column <= to);
  const from = wordStart(text, column, touched?.role !== "content");
  if (touched?.kind === "comment" || (touched?.kind === "number" && touched.from < from))
    return null;

  const textBefore = text.slice(0, from);
  const before = stateAfter(textBefore, start);
  // In `&:upcase` the word is a method's name, and its token starts at the colon.
  const isBlockPass = textBefore.endsWith("&:") && !before.frame?.literal;
  const index = tokens.filter((token) => token.from < (isBlockPass ? from - 1 : from)).length;
  const place = placeAt(row, index);
  const previous = outline.token(outline.previous(place));
  const precedingAt =
    previous.role === "dot" ? receiverEnd(outline, outline.previous(place)) : place - 1;
  const normalisedAt = (at: Place) => (index > 0 ? outline.token(at) : NO_TOKEN).normalised;
  return {
    state,
    path,
    outline,
    row,
    column,
    slot: isBlockPass ? "member" : slotOf(tokens, index, before, previous),
    typed: text.slice(from, column),
    textBefore,
    textAfter: text.slice(column),
    place,
    before,
    previous,
    preceding: normalisedAt(precedingAt),
    precedingPair: `${normalisedAt(precedingAt - 1)} ${normalisedAt(precedingAt)}`,
  };
}

/** The context that there would be if the line ended with `text` in place of the typed word. */
export function contextAfter(context: CompletionContext, text: string): CompletionContext | null {
  const { state, path, outline, row, textBefore } = context;
  const line = tokenizeLine(textBefore + text, outline.line(row).syntax.start);
  const column = line.text.length;
  return contextAt({ state, path, outline: outline.withCaretLine(row, line), row, column });
}

/** The letter that a word is filed under: its first, in lower case, after any `@`, `$` or `:`. */
export const initialOf = (word: string) =>
  word
    .replace(/^[@$:]+/, "")
    .charAt(0)
    .toLowerCase();
