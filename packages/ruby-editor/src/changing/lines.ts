import { selectedRows } from "../commands/block.ts";
import { applyEdit, replaceRange } from "../commands/edit.ts";
import type { EditorState } from "../commands/state.ts";
import type { Change } from "../text/change.ts";
import { selectionSpan } from "../text/selection.ts";

/** The selected lines, whole, without the line break after the last. */
function selectedBlock(state: EditorState) {
  const { first, last } = selectedRows(state);
  return { first, last, from: state.document.lineStart(first), to: state.document.lineEnd(last) };
}

function editAndMoveSelection(
  state: EditorState,
  changes: Change[],
  distance: number,
): EditorState {
  const { anchor, head } = state.selection;
  return applyEdit(state, {
    changes,
    selection: { anchor: anchor + distance, head: head + distance },
  });
}

/** Swaps the selected lines with the line above them. */
export function moveLinesUp(state: EditorState): EditorState {
  const { first, from, to } = selectedBlock(state);
  if (first === 0) return state;
  const above = state.document.line(first - 1);
  const distance = above.length + 1;
  const removal = { from: from - distance, to: from, insert: "" };
  return editAndMoveSelection(state, [removal, { from: to, to, insert: `\n${above}` }], -distance);
}

/** Swaps the selected lines with the line below them. */
export function moveLinesDown(state: EditorState): EditorState {
  const { last, from, to } = selectedBlock(state);
  if (last === state.document.lineCount - 1) return state;
  const below = state.document.line(last + 1);
  const distance = below.length + 1;
  const removal = { from: to, to: to + distance, insert: "" };
  return editAndMoveSelection(state, [{ from, to: from, insert: `${below}\n` }, removal], distance);
}

/** Puts a copy of the selected lines under them, and selects the copy. */
export function duplicateLines(state: EditorState): EditorState {
  const { from, to } = selectedBlock(state);
  const insert = `\n${state.document.slice(from, to)}`;
  return editAndMoveSelection(state, [{ from: to, to, insert }], insert.length);
}

/** Deletes what is selected. Whole lines take their line break along, and leave no blank line. */
export function deleteSelection(state: EditorState): EditorState {
  const { from, to } = selectionSpan(state.selection);
  const block = selectedBlock(state);
  if (from !== block.from || to !== block.to) return replaceRange(state, { from, to }, "");
  const endsText = to === state.document.length;
  return replaceRange(state, endsText ? { from: from - 1, to } : { from, to: to + 1 }, "");
}
