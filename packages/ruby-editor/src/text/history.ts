import type { Change } from "./change.ts";
import type { Selection } from "./selection.ts";

/** One undo or redo. */
export interface Step {
  /** Applied in order, each to the result of the one before. */
  readonly changes: readonly Change[];
  /** The selection once they are applied. */
  readonly selection: Selection;
  readonly next: Step | null;
}

/**
 * How an edit joins the step before it. A word and the spaces or symbols typed after it are one
 * step, as is a run of Backspaces. A correction always joins the key that caused it.
 */
export type EditKind = "word" | "separator" | "deletion" | "correction" | "single";

export interface History {
  readonly undo: Step | null;
  readonly redo: Step | null;
  /** What the newest undo step ends with; "single" once nothing more may join it. */
  readonly last: EditKind;
}

export const emptyHistory: History = { undo: null, redo: null, last: "single" };

/** Bounds what one undo takes back when a key is held down. */
const LONGEST_STEP = 200;

/** Adds an edit, given the change that reverts it and the selection before it. */
export function remember(
  history: History,
  revert: Change,
  selection: Selection,
  kind: EditKind,
): History {
  const { undo, last } = history;
  if (undo && joins(last, kind, undo)) {
    return {
      undo: { ...undo, changes: [revert, ...undo.changes] },
      redo: null,
      last: kind === "correction" ? last : kind,
    };
  }
  return { undo: { changes: [revert], selection, next: undo }, redo: null, last: kind };
}

export function closeStep(history: History): History {
  return history.last === "single" ? history : { ...history, last: "single" };
}

function joins(last: EditKind, kind: EditKind, step: Step): boolean {
  if (kind === "correction") return true;
  if (kind === "single" || step.changes.length >= LONGEST_STEP) return false;
  return kind === last || (kind === "separator" && last === "word");
}
