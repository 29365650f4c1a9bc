import type { ChangeSet } from "./change.ts";

/** One undo or redo. `Cursor` is whatever the editor restores along with the text. */
export interface Step<Cursor> {
  /** Applied in order, each to the result of the one before. */
  readonly edits: readonly ChangeSet[];
  readonly cursor: Cursor;
  readonly next: Step<Cursor> | null;
}

/**
 * How an edit joins the step before it. A word and the spaces or symbols typed after it are one
 * step, as is a run of Backspaces. A correction always joins the key that caused it.
 */
export type EditKind = "word" | "separator" | "deletion" | "correction" | "single";

export interface History<Cursor> {
  readonly undo: Step<Cursor> | null;
  readonly redo: Step<Cursor> | null;
  /** What the newest undo step ends with; "single" once nothing more may join it. */
  readonly last: EditKind;
}

export const emptyHistory: History<never> = { undo: null, redo: null, last: "single" };

/** Bounds what one undo takes back when a key is held down. */
const LONGEST_STEP = 200;

/** Adds an edit, given the changes that revert it and the cursor before it. */
export function remember<Cursor>(
  { undo, last }: History<Cursor>,
  revert: ChangeSet,
  cursor: Cursor,
  kind: EditKind,
): History<Cursor> {
  if (undo && joins(last, kind, undo.edits.length)) {
    return {
      undo: { ...undo, edits: [revert, ...undo.edits] },
      redo: null,
      last: kind === "correction" ? last : kind,
    };
  }
  return { undo: { edits: [revert], cursor, next: undo }, redo: null, last: kind };
}

export function closeStep<Cursor>(history: History<Cursor>): History<Cursor> {
  return history.last === "single" ? history : { ...history, last: "single" };
}

function joins(last: EditKind, kind: EditKind, length: number): boolean {
  if (kind === "correction") return true;
  if (kind === "single" || length >= LONGEST_STEP) return false;
  return kind === last || (kind === "separator" && last === "word");
}
