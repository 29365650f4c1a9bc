import { noteAssist } from "../../commands/assist.ts";
import { addClosingLine, addMissingEnd } from "../../commands/auto-end.ts";
import { applyEdit, replaceRange } from "../../commands/edit.ts";
import { pressReturn } from "../../commands/return.ts";
import type { EditorState } from "../../commands/state.ts";
import { typeText } from "../../commands/typing.ts";
import type { ChangeSet } from "../../text/change.ts";
import { emptyHistory } from "../../text/history.ts";
import type { Suggestion } from "./suggestion.ts";

/** Types a suggestion that was made for this state, as one undo step. */
export function acceptSuggestion(
  state: EditorState,
  { keys, replaces, block }: Suggestion,
): EditorState {
  const { head } = state.selection;
  const replaced = { from: head - replaces.before, to: head + replaces.after };
  let next: EditorState = { ...state, history: emptyHistory, assist: null, placedInWord: null };
  if (replaced.from < replaced.to) next = replaceRange(next, replaced, "");
  next = typeText(next, keys);
  if (block === "body") next = addMissingEnd(pressReturn(next));
  else if (block === "header")
    next = addClosingLine(next, next.syntax.stateAt(next.selection.head));
  else next = padBraces(next, replaced.from);

  const added = keys.length > 1 || block ? /[ (]$/.exec(keys)?.[0] : undefined;
  if (added) next = noteAssist(next, { added });
  return asOneStep(state, next);
}

/** A brace that the chip opened with a space after it gets one before its closer: `{ |cat| ‸ }`. */
function padBraces(state: EditorState, chipStart: number): EditorState {
  const isPadded = ({ opener }: { opener: number }) =>
    opener >= chipStart && state.document.slice(opener, opener + 2) === "{ ";
  const changes = state.closers
    .filter(isPadded)
    .map(({ at }) => ({ from: at, to: at, insert: " " }));
  const next = applyEdit(state, { changes, selection: state.selection });
  return {
    ...next,
    closers: next.closers.map((each) => (isPadded(each) ? { ...each, padded: true } : each)),
  };
}

/** Joins the whole history of `after`, which began empty, into one step on top of that of `before`. */
function asOneStep(before: EditorState, after: EditorState): EditorState {
  const edits: ChangeSet[] = [];
  for (let step = after.history.undo; step; step = step.next) edits.push(...step.edits);
  const cursor = { selection: before.selection, closers: before.closers };
  const undo = { edits, cursor, next: before.history.undo };
  return { ...after, history: { undo, redo: null, last: "single" } };
}
