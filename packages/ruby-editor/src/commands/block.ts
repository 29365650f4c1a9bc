import { INDENT_WIDTH, indentWidth, spaceEnd } from "../ruby/characters.ts";
import { mapOffset, type Change } from "../text/change.ts";
import { selectionSpan } from "../text/selection.ts";
import { applyEdit, replaceSelection } from "./edit.ts";
import type { EditorState } from "./state.ts";

const LEVEL = " ".repeat(INDENT_WIDTH);
const MARK = "# ";
const COMMENTED = /^[ \t]*#(?: |$)/;

interface BlockLine {
  readonly text: string;
  readonly start: number;
}

/** Moves each selected line two spaces right. */
export function shiftRight(state: EditorState): EditorState {
  return editBlock(
    state,
    selectedLines(state).map(({ start }) => ({ from: start, to: start, insert: LEVEL })),
  );
}

/** Takes up to two spaces, or a tab, from the start of each selected line, and nothing else. */
export function shiftLeft(state: EditorState): EditorState {
  return editBlock(
    state,
    selectedLines(state).flatMap(({ text, start }) => {
      const level = /^(?: {2}| ?\t| )/.exec(text);
      return level ? [{ from: start, to: start + level[0].length, insert: "" }] : [];
    }),
  );
}

/**
 * Adds `# ` to every selected line, in one column at the block's least indentation, or removes it
 * if every line has it. Marks that were just removed go back exactly where they were.
 */
export function toggleComment(state: EditorState): EditorState {
  const lines = selectedLines(state);
  if (lines.every(({ text }) => COMMENTED.test(text))) return uncomment(state, lines);
  const { uncommented } = state;
  if (uncommented?.document === state.document && uncommented.selection === state.selection) {
    return applyEdit(state, uncommented.restore);
  }
  const written = lines.filter(({ text }) => spaceEnd(text) < text.length);
  const column = (written.length > 0 ? written : lines).reduce(
    (least, { text }) => Math.min(least, spaceEnd(text)),
    Infinity,
  );
  return editBlock(
    state,
    lines.map(({ text, start }) => {
      const from = start + Math.min(column, text.length);
      return { from, to: from, insert: MARK };
    }),
  );
}

function uncomment(state: EditorState, lines: readonly BlockLine[]): EditorState {
  const removals: Change[] = [];
  const changes: Change[] = [];
  let removed = 0;
  for (const { text, start } of lines) {
    const column = spaceEnd(text);
    const mark = text.slice(column, column + MARK.length);
    const from = start + column;
    removals.push({ from, to: from + mark.length, insert: "" });
    changes.push({ from: from - removed, to: from - removed, insert: mark });
    removed += mark.length;
  }
  const next = editBlock(state, removals);
  const restore = { changes, selection: state.selection };
  return { ...next, uncommented: { document: next.document, selection: next.selection, restore } };
}

/** Shifts a selection right; at a caret, types spaces up to the next level. */
export function pressTab(state: EditorState): EditorState {
  const { from, to } = selectionSpan(state.selection);
  if (from !== to) return shiftRight(state);
  const { row, column } = state.document.positionAt(from);
  const width = indentWidth(state.document.line(row), column);
  return replaceSelection(state, LEVEL.slice(width % INDENT_WIDTH), "separator");
}

/** A selection that ends at the start of a line does not include that line. */
export function selectedRows({ document, selection }: EditorState) {
  const { from, to } = selectionSpan(selection);
  const first = document.positionAt(from).row;
  const last = document.positionAt(Math.max(from, to - 1)).row;
  return { first, last };
}

function selectedLines(state: EditorState): BlockLine[] {
  const { document } = state;
  const { first, last } = selectedRows(state);
  let next = document.lineStart(first);
  return document.lines(first, last + 1).map((text) => {
    const start = next;
    next += text.length + 1;
    return { text, start };
  });
}

/** Keeps the same lines selected, with what was added at the selection's start inside it. */
function editBlock(state: EditorState, changes: readonly Change[]): EditorState {
  const { anchor, head } = state.selection;
  const map = (offset: number, other: number) =>
    mapOffset(offset, changes, offset < other ? "before" : "after");
  return applyEdit(state, {
    changes,
    selection: { anchor: map(anchor, head), head: map(head, anchor) },
  });
}
