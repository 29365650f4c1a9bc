import type { TextDocument } from "../text/document.ts";
import { characterStarts, nextCharacter, previousCharacter } from "../text/graphemes.ts";
import { selectionSpan } from "../text/selection.ts";
import { select, type EditorState } from "./state.ts";

export type Direction = "left" | "right" | "up" | "down";

/**
 * An arrow key. Left and right pass whole characters, or collapse a selection to that side. Up and
 * down keep their column across shorter lines. With `extend`, the selection's anchor stays put.
 */
export function moveCaret(state: EditorState, direction: Direction, extend = false): EditorState {
  const { document, selection } = state;
  const { from, to } = selectionSpan(selection);
  const back = direction === "left" || direction === "up";
  const origin = extend ? selection.head : back ? from : to;
  const moveTo = (head: number) => select(state, extend ? selection.anchor : head, head);
  if (direction === "left" || direction === "right") {
    return moveTo(from !== to && !extend ? origin : besideOffset(document, origin, back));
  }

  const { row, column } = document.positionAt(origin);
  const goalColumn =
    state.goalColumn ?? characterStarts(document.line(row)).findIndex((start) => start >= column);
  const target = back ? row - 1 : row + 1;
  if (target < 0) return { ...moveTo(0), goalColumn };
  if (target === document.lineCount) return { ...moveTo(document.length), goalColumn };
  const starts = characterStarts(document.line(target));
  const head = document.lineStart(target) + starts[Math.min(goalColumn, starts.length - 1)];
  return { ...moveTo(head), goalColumn };
}

function besideOffset(document: TextDocument, offset: number, back: boolean): number {
  const { row, column } = document.positionAt(offset);
  const line = document.line(row);
  if (back) return column === 0 ? offset - 1 : offset - column + previousCharacter(line, column);
  return column === line.length ? offset + 1 : offset - column + nextCharacter(line, column);
}
