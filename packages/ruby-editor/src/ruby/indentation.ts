import { INDENT_WIDTH, wordEnd } from "./characters.ts";
import { clauses } from "./keywords.ts";
import type { Frame, LineState } from "./nesting.ts";
import { endsHeredoc } from "./scan-literal.ts";
import { frameClosedBy } from "./scanner.ts";
import { continuesAbove, proseOpenedBy } from "./tokenize.ts";

/**
 * The spaces that a line should start with, given the state that the line above left and the
 * line's own text without its indentation. Where spaces would become part of a string, it adds
 * none that the user has not put on the line above.
 */
export function indentationFor(state: LineState, text: string): number {
  const { frame, statement, hanging } = state;
  if (frame?.literal) return literalIndentation(state, frame, text);
  if (proseOpenedBy(text)) return 0;

  const head = firstWord(text);
  const closed = frameClosedBy(head, frame);
  if (closed) return closed.indent;
  if (frame && clauses.get(head)?.includes(frame.kind)) return frame.clauseIndent;

  if (statement < 0) return frame ? frame.clauseIndent + INDENT_WIDTH : 0;
  if (state.continuation === "none" && !continuesAbove(text, 0)) return statement;
  return hanging < 0 ? statement + INDENT_WIDTH : hanging;
}

/** Whether white space at the start of the next line is layout and not a string's content. */
export function indentsFreely({ frame }: LineState): boolean {
  if (!frame?.literal) return true;
  if (frame.kind === "heredoc") return frame.literal.opener === "~";
  return frame.kind === "words" || frame.kind === "regexp";
}

function literalIndentation(state: LineState, frame: Frame, text: string): number {
  const free = indentsFreely(state);
  if (frame.kind === "heredoc" && endsHeredoc(text, frame)) {
    return frame.literal?.opener ? frame.indent : 0;
  }
  if (frame.kind === "comment" && text.startsWith(frame.closer)) return 0;
  if (free && frame.kind !== "heredoc" && text[0] === frame.closer) return frame.indent;
  if (state.statement >= 0 && frame.kind !== "string") return state.statement;
  return free ? frame.indent + INDENT_WIDTH : 0;
}

/** The first word or symbol. `end:` and `else?` keep their suffix, as they are no keywords. */
function firstWord(text: string): string {
  const end = wordEnd(text, 0);
  if (end === 0) return text.slice(0, 1);
  return text.slice(0, /^(?:[?!]|:(?!:))/.test(text.slice(end, end + 2)) ? end + 1 : end);
}
