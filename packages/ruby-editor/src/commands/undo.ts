import type { ChangeSet } from "../text/change.ts";
import { applyChanges } from "./edit.ts";
import type { EditorState } from "./state.ts";

export const canUndo = (state: EditorState): boolean => state.history.undo !== null;
export const canRedo = (state: EditorState): boolean => state.history.redo !== null;

export const undo = (state: EditorState): EditorState => popStep(state, "undo", "redo");
export const redo = (state: EditorState): EditorState => popStep(state, "redo", "undo");

type Stack = "undo" | "redo";

/** Applies the newest step of one stack, and pushes its reverse on the other. */
function popStep(state: EditorState, source: Stack, target: Stack): EditorState {
  const { history, selection, closers } = state;
  const step = history[source];
  if (!step) return state;
  let next = state;
  const reverts: ChangeSet[] = [];
  for (const changes of step.edits) {
    const { text, revert } = applyChanges(next, changes);
    next = { ...next, ...text };
    reverts.unshift(revert);
  }
  return {
    ...next,
    ...step.cursor,
    goalColumn: null,
    history: {
      ...history,
      [source]: step.next,
      [target]: { edits: reverts, cursor: { selection, closers }, next: history[target] },
      last: "single",
    },
  };
}
