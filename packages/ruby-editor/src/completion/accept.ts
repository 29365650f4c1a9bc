import { settleEnd } from "../commands/auto-end.ts";
import { caretLine } from "../commands/caret-line.ts";
import { replaceRange } from "../commands/edit.ts";
import { trackCloser } from "../commands/pairs.ts";
import { reindentAfterKey } from "../commands/reindent.ts";
import type { EditorState } from "../commands/state.ts";
import { spaceEnd } from "../ruby/characters.ts";
import type { Suggestion } from "./suggestion.ts";

/** Replaces the whole word at the caret with a suggestion made for this state, as one undo step. */
export function acceptSuggestion(
  state: EditorState,
  { label, span, expansion }: Suggestion,
): EditorState {
  if (!expansion)
    return reindentAfterKey(state, settleEnd(state, replaceRange(state, span, label)));
  const { before } = caretLine(state);
  const lineBreak = `\n${before.slice(0, spaceEnd(before))}`;
  const [head, tail] = expansion.map((text) => text.replaceAll("\n", lineBreak));
  const next = replaceRange(state, span, head + tail, { caret: head.length });
  // Typing `end` anyway takes the place of the snippet's.
  const at = span.from + (head + tail).length - "end".length;
  return trackCloser(next, { text: "end", at, opener: span.from });
}
