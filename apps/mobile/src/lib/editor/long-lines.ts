import { longestLineLength, type TextDocument } from "@workbench/ruby-editor";

/** Past this, an unwrapped line would be wider than a phone can draw. */
const MAX_UNWRAPPED_LENGTH = 1000;
/** Past this, a text input takes too long to lay a line out after each key. */
export const MAX_LINE_LENGTH = 50_000;

export const hasLongLine = (document: TextDocument) =>
  longestLineLength(document) > MAX_UNWRAPPED_LENGTH;

export const hasOverlongLine = (document: TextDocument) =>
  longestLineLength(document) > MAX_LINE_LENGTH;
