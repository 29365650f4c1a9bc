import { caretRow, changesBetween, type EditorState } from "@workbench/ruby-editor";

/**
 * Whether the user is in the middle of typing at the caret. An edit there starts that, and a paste
 * or a jump to another part of the text ends it.
 */
export function isTypingAfter(
  before: EditorState,
  after: EditorState,
  wasTyping: boolean,
): boolean {
  const row = caretRow(after);
  const change = changesBetween(before, after).at(-1)?.[0];
  if (!change) return wasTyping && Math.abs(row - caretRow(before)) <= 1;

  const end = change.from + change.insert.length;
  // A snippet has several lines too, but leaves the caret inside them.
  const isPaste = change.insert.trim().includes("\n") && after.selection.head >= end;
  const rowAt = (offset: number) => after.document.positionAt(offset).row;
  return !isPaste && (wasTyping || (rowAt(change.from) <= row && row <= rowAt(end)));
}
