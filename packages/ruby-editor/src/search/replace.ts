import { applyEdit, replaceRange } from "../commands/edit.ts";
import { select, type EditorState } from "../commands/state.ts";
import { mapOffset } from "../text/change.ts";
import { caretAt, selectionSpan } from "../text/selection.ts";
import { findMatches, nearestMatch } from "./search.ts";

/**
 * Replaces the selected match with literal text, and selects the next. If no match is selected it
 * only selects one, so that nothing changes out of sight.
 */
export function replaceMatch(state: EditorState, query: string, replacement: string): EditorState {
  const match = matchNear(state, query);
  const { from, to } = selectionSpan(state.selection);
  const replaced =
    match?.from === from && match.to === to ? replaceRange(state, match, replacement) : state;
  const next = matchNear(replaced, query);
  return next ? select(replaced, next.from, next.to) : replaced;
}

/** Replaces every match with literal text, as one undo step. */
export function replaceAll(state: EditorState, query: string, replacement: string): EditorState {
  const changes = findMatches(state.document, query).map((match) => ({
    ...match,
    insert: replacement,
  }));
  const caret = mapOffset(selectionSpan(state.selection).from, changes, "before");
  return applyEdit(state, { changes, selection: caretAt(caret) });
}

function matchNear({ document, selection }: EditorState, query: string) {
  const matches = findMatches(document, query);
  return matches.at(nearestMatch(matches, selection));
}
