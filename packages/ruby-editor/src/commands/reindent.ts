import { indentWidth, spaceEnd } from "../ruby/characters.ts";
import { indentationFor } from "../ruby/indentation.ts";
import { caretLine, type CaretLine } from "./caret-line.ts";
import { applyEdit } from "./edit.ts";
import type { EditorState } from "./state.ts";

/**
 * Moves the line if the key changed what it asks for: `en` to `end`, `end` to `endi`. Any other key
 * leaves the indentation that the user chose.
 */
export function reindentAfterKey(previous: EditorState, state: EditorState): EditorState {
  const old = caretLine(previous);
  const line = caretLine(state);
  if (old.row !== line.row) return state;
  const wanted = wantedIndentation(state, line);
  return wanted === wantedIndentation(previous, old) ? state : setIndentation(state, line, wanted);
}

/** The line's code without its indentation, or the closers that merely wait after the caret. */
export function writtenText(state: EditorState, { before, after, to }: CaretLine): string {
  const waiting = (state.closers[0]?.at ?? Infinity) - to;
  const text = before + after.slice(0, waiting);
  return text.slice(spaceEnd(text));
}

function wantedIndentation(state: EditorState, line: CaretLine): number {
  return indentationFor(line.start, writtenText(state, line));
}

function setIndentation(state: EditorState, line: CaretLine, width: number): EditorState {
  const text = state.document.line(line.row);
  if (indentWidth(text) === width) return state;
  const from = line.lineStart;
  return applyEdit(state, {
    changes: [{ from, to: from + spaceEnd(text), insert: " ".repeat(width) }],
    kind: "correction",
  });
}
