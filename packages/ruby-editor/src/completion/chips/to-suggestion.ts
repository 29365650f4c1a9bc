import { pairOf } from "../../commands/pairs.ts";
import { isWordCode } from "../../ruby/characters.ts";
import type { Frame } from "../../ruby/nesting.ts";
import { nameEnd } from "../../ruby/scan-word.ts";
import { boundariesOf } from "../../ruby/tokenize.ts";
import type { CompletionContext } from "../context.ts";
import type { Proposal, Suggestion } from "./suggestion.ts";

const BLOCK_HEADER = /(?:\bdo \|[^|]+\||^loop do)$/;

/**
 * Cuts `text` before the first closer that a chip may not write: one whose pair is switched off,
 * or one that would double a closer which the user wrote. Also gives what it leaves open.
 */
function respectPairs(context: CompletionContext, text: string): { text: string; open: Frame[] } {
  const { outline, row, textBefore } = context;
  const { options, closers, document, selection } = context.state;
  const open: Frame[] = [];
  if (!/[()[\]{}"'|/]/.test(text)) return { text, open };
  const { start } = outline.line(row).syntax;
  let steppedOver = 0;
  let caret = selection.head;
  for (const { opens, frame, column } of boundariesOf({ text: textBefore + text, start })) {
    const at = column - textBefore.length;
    if (at < 0 || at >= text.length || frame.closer === "end") continue;
    const pair = pairOf(frame);
    const isOn = pair !== undefined && options.closePairs && options.pairs[pair];
    if (opens) {
      if (isOn) open.unshift(frame);
      continue;
    }
    if (isOn && open.shift()) continue;
    const waiting = closers[steppedOver++];
    const isNext =
      waiting?.text === frame.closer && document.slice(caret, waiting.at).trim() === "";
    if (!isOn || !isNext) return { text: text.slice(0, at), open };
    caret = waiting.at + 1;
  }
  return { text, open };
}

/** The rest of the word counts as part of it only if the caret was placed inside that word. */
function tailLength({ state, typed, textAfter }: CompletionContext): number {
  const wordStart = state.selection.head - typed.length;
  const wasPlacedInside = state.placedInWord !== null && state.placedInWord > wordStart;
  return typed && wasPlacedInside && isWordCode(textAfter.charCodeAt(0))
    ? nameEnd(textAfter, 0)
    : 0;
}

/** A space or `(` is left off where the text that follows has one, or would be cut off by it. */
function fitTo(text: string, rest: string): string {
  if (text.endsWith("(")) return /^(?:$|[)\]},;]| *[}#])/.test(rest) ? text : text.slice(0, -1);
  return /^(?: +[^ }]|\()/.test(rest) ? text.trimEnd() : text;
}

/** Undefined if nothing of the proposal can be written. */
export function toSuggestion(
  context: CompletionContext,
  proposal: Proposal,
): Suggestion | undefined {
  const { typed, textAfter } = context;
  const isHeader = BLOCK_HEADER.test(proposal.text.trimEnd());
  const after = tailLength(context);
  const { text, open } = respectPairs(
    context,
    fitTo(isHeader ? proposal.text.trimEnd() : proposal.text, textAfter.slice(after)),
  );
  const continues = text.startsWith(typed);
  const keys = continues ? text.slice(typed.length) : text;
  if (keys.trim() === "" && !proposal.block) return undefined;
  if (open.length > 0 && text.endsWith("\n")) return undefined;

  const label = proposal.block === "header" ? `${text}… end` : labelFor(typed, text, open);
  const opensBlock =
    BLOCK_HEADER.test(text) &&
    context.slot !== "text" &&
    textAfter.trim() === "" &&
    open.length === 0;
  const replaces = { before: continues ? 0 : typed.length, after };
  return { label, keys, replaces, block: opensBlock ? "body" : proposal.block };
}

function labelFor(typed: string, text: string, open: readonly Frame[]): string {
  const rest = text.slice(typed.length);
  // A word that is typed out is not repeated: `gets` is followed by the chip `.chomp`.
  const isTypedOut =
    text.startsWith(typed) && /\w[?!]?$/.test(typed) && !/^[\w?!:\u0080-\uffff]/.test(rest);
  const closers = open.map(({ closer }) => closer).join("");
  const isPairEmpty = /(?:[([{"'|]|[{|] )$/.test(text);
  const caretMark = closers && !isPairEmpty ? "…" : "";
  return ((isTypedOut ? rest : text) + caretMark + closers).replace("\n", "↵").trim();
}
