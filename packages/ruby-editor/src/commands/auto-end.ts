import { indentWidth, spaceEnd } from "../ruby/characters.ts";
import { indentationFor } from "../ruby/indentation.ts";
import { depthOf, type Frame, type LineState } from "../ruby/nesting.ts";
import { lastAssist, noteAssist } from "./assist.ts";
import { caretLine, type CaretLine } from "./caret-line.ts";
import { applyEdit } from "./edit.ts";
import { trackCloser } from "./pairs.ts";
import { writtenText } from "./reindent.ts";
import type { EditorState } from "./state.ts";

/** Adds the `end` or heredoc terminator that the construct around the caret's line lacks. */
export function addMissingEnd(state: EditorState): EditorState {
  const { start, row } = caretLine(state);
  const { frame } = start;
  if (!frame) return state;
  const isMissing =
    frame.kind === "heredoc"
      ? frameLeftOpen(state)?.kind === "heredoc"
      : frame.closer === "end" && !layoutCloses(state, row, frame) && frameLeftOpen(state);
  return isMissing ? addClosingLine(state, start) : state;
}

/** Writes the closer of the innermost frame of `inside` on a line below the caret. */
export function addClosingLine(state: EditorState, inside: LineState): EditorState {
  if (!inside.frame) return state;
  const text = inside.frame.closer;
  const { lineStart, before, to, after, start } = caretLine(state);
  const at = Math.min(to + after.length, state.closers[0]?.at ?? Infinity);
  const gap = `\n${" ".repeat(indentationFor(inside, text))}`;
  const next = applyEdit(state, {
    changes: [{ from: at, to: at, insert: gap + text }],
    selection: state.selection,
    kind: "correction",
  });
  const opensAbove = depthOf(start) >= inside.frame.depth;
  const opener = opensAbove ? lineStart - 1 : lineStart + spaceEnd(before);
  return trackCloser(next, { text, at: at + gap.length, opener });
}

/** Typing `end` above one that the editor added takes its place; `end_time` brings it back. */
export function settleEnd(previous: EditorState, state: EditorState): EditorState {
  const closer = state.closers[0];
  const { replacedCloser } = lastAssist(previous);
  if (!closer && !replacedCloser) return state;
  const line = caretLine(state);
  const { frame } = line.start;
  if (!frame) return state;
  if (replacedCloser) {
    const stillCloses = state.syntax.line(line.row).lowest < frame.depth;
    return stillCloses ? state : addClosingLine(state, line.start);
  }
  if (!repeatsCloser(state, line, frame)) return state;
  const changes = [{ from: line.to, to: closer.at + closer.text.length, insert: "" }];
  return noteAssist(applyEdit(state, { changes, kind: "correction" }), { replacedCloser: true });
}

/** Whether the caret's line spells the closer that the editor wrote below it for this same frame. */
function repeatsCloser(state: EditorState, line: CaretLine, frame: Frame): boolean {
  const { document } = state;
  const { text, at } = state.closers[0];
  const isWord = frame.closer === "end" || frame.kind === "heredoc";
  if (!isWord || text !== frame.closer || writtenText(state, line) !== text) return false;
  const below = document.line(document.positionAt(at).row);
  const isAligned = indentWidth(below) === indentationFor(line.start, text);
  return isAligned && document.slice(line.to, at).trim() === "";
}

/** The innermost construct that is still open at the end of the file. */
export const frameLeftOpen = ({ document, syntax }: EditorState): Frame | null =>
  syntax.line(document.lineCount - 1).end.frame;

/**
 * Whether the next line that is no deeper than the opener of `frame` closes or divides it.
 * Counting cannot tell, since an `end` further down may belong to an outer construct.
 */
export function layoutCloses(
  { document, syntax }: EditorState,
  row: number,
  frame: Frame,
  firstBelow = row,
): boolean {
  const inside = syntax.lineStartState(row);
  for (let below = firstBelow; below < document.lineCount; below++) {
    const text = document.line(below);
    const code = text.slice(spaceEnd(text));
    const width = indentWidth(text);
    if (!code || code[0] === "#" || width > frame.indent) continue;
    if (width === frame.indent && indentationFor(inside, code) === width) return true;
    if (below > row) break;
  }
  return false;
}
