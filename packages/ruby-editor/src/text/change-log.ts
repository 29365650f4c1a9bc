import type { Change, ChangeSet } from "./change.ts";
import { difference } from "./difference.ts";
import type { TextDocument } from "./document.ts";

/** The edits that led to a text, newest first. Undo and redo are edits like any other. */
export interface ChangeLog {
  readonly changes: ChangeSet;
  readonly earlier: ChangeLog | null;
}

/** A text at one moment. An `EditorState` is one. */
export interface TextVersion {
  readonly document: TextDocument;
  readonly changeLog: ChangeLog | null;
}

/** The log of the text that `changes` make of `before`. */
export function logChanges({ document, changeLog }: TextVersion, changes: ChangeSet): ChangeLog {
  return { changes: changes.map((change) => trim(document, change)), earlier: changeLog };
}

/** Leaves out what a replacement keeps at either end, so that marks on that text survive it. */
function trim(document: TextDocument, change: Change): Change {
  if (change.from === change.to || change.insert === "") return change;
  const { from, to, insert } = difference(document.slice(change.from, change.to), change.insert);
  return { from: change.from + from, to: change.from + to, insert };
}

/** The edits that turn `before` into `after`, oldest first. Unrelated texts are compared instead. */
export function changesBetween(before: TextVersion, after: TextVersion): ChangeSet[] {
  if (before.document === after.document) return [];
  const edits: ChangeSet[] = [];
  for (let log = after.changeLog; log !== null; log = log.earlier) {
    edits.push(log.changes);
    if (log.earlier === before.changeLog) return edits.reverse();
  }
  return [[difference(before.document.toString(), after.document.toString())]];
}
