import type { Change } from "../text/change.ts";
import { applyChange } from "./edit.ts";
import type { EditorState } from "./state.ts";

export const canUndo = (state: EditorState): boolean => state.history.undo !== null;
export const canRedo = (state: EditorState): boolean => state.history.redo !== null;

export const undo = (state: EditorState): EditorState => travel(state, "undo", "redo");
export const redo = (state: EditorState): EditorState => travel(state, "redo", "undo");

function travel(state: EditorState, source: "undo" | "redo", target: "undo" | "redo"): EditorState {
  const { history, selection, closers } = state;
  const step = history[source];
  if (!step) return state;
  let { document, syntax } = state;
  const reverts: Change[] = [];
  for (const change of step.changes) {
    const applied = applyChange({ document, syntax }, change);
    ({ document, syntax } = applied);
    reverts.unshift(applied.revert);
  }
  return {
    ...state,
    document,
    syntax,
    ...step.cursor,
    goalColumn: null,
    history: {
      ...history,
      [source]: step.next,
      [target]: { changes: reverts, cursor: { selection, closers }, next: history[target] },
      last: "single",
    },
  };
}
