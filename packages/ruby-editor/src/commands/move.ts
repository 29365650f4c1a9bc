import type { TextDocument } from "../text/document.ts";
import { characterStarts, nextCharacter, previousCharacter } from "../text/graphemes.ts";
import { selectionSpan } from "../text/selection.ts";
import { select, type EditorState } from "./state.ts";

export type Direction = "left" | "right" | "up" | "down";

/** The columns at which a line is wrapped on screen. */
type BreaksOf = (line: string) => readonly number[];

/**
 * An arrow key. Left and right pass whole characters, or collapse a selection to that side. Up and
 * down go by rows on screen, and keep their column across shorter ones. With `extend`, the
 * selection's anchor stays put.
 */
export function moveCaret(
  state: EditorState,
  direction: Direction,
  extend = false,
  breaksOf: BreaksOf = () => [],
): EditorState {
  const { document, selection } = state;
  const { from, to } = selectionSpan(selection);
  const back = direction === "left" || direction === "up";
  const origin = extend ? selection.head : back ? from : to;
  const moveTo = (head: number) => select(state, extend ? selection.anchor : head, head);
  if (direction === "left" || direction === "right") {
    return moveTo(from !== to && !extend ? origin : besideOffset(document, origin, back));
  }

  const stops = caretStops(document, origin, breaksOf);
  const goalColumn = state.goalColumn ?? stops.offsets.findLastIndex((stop) => stop <= origin);
  const beyond = back ? stops.from - 1 : stops.to;
  if (beyond < 0 || beyond > document.length) return { ...moveTo(beyond), goalColumn };
  const { offsets } = caretStops(document, beyond, breaksOf);
  return { ...moveTo(offsets[Math.min(goalColumn, offsets.length - 1)] ?? beyond), goalColumn };
}

/** The screen row that shows `offset`, its end excluded, and the places in it for a caret. */
function caretStops(document: TextDocument, offset: number, breaksOf: BreaksOf) {
  const { row, column } = document.positionAt(offset);
  const line = document.line(row);
  const lineStart = offset - column;
  const breaks = breaksOf(line);
  const from = lineStart + (breaks.findLast((at) => at <= column) ?? 0);
  const to = lineStart + (breaks.find((at) => at > column) ?? line.length + 1);
  const offsets = characterStarts(line)
    .map((start) => lineStart + start)
    .filter((stop) => from <= stop && stop < to);
  return { from, to, offsets };
}

function besideOffset(document: TextDocument, offset: number, back: boolean): number {
  const { row, column } = document.positionAt(offset);
  const line = document.line(row);
  if (back) return column === 0 ? offset - 1 : offset - column + previousCharacter(line, column);
  return column === line.length ? offset + 1 : offset - column + nextCharacter(line, column);
}
