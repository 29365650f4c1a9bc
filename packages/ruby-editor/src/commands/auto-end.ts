import { indentWidth, spaceEnd } from "../ruby/characters.ts";
import { indentationFor } from "../ruby/indentation.ts";
import type { Frame } from "../ruby/nesting.ts";
import { caretLine } from "./caret-line.ts";
import { applyEdit } from "./edit.ts";
import { trackCloser } from "./pairs.ts";
import { writtenText } from "./reindent.ts";
import type { EditorState } from "./state.ts";

/** Adds `end` below the caret's line if the construct around that line lacks one. */
export function addMissingEnd(state: EditorState): EditorState {
  if (!state.options.autoEnd) return state;
  const { start, row, lineStart, to, after } = caretLine(state);
  const { frame } = start;
  const waiting = state.closers[0];
  const at = Math.min(to + after.length, waiting?.at ?? Infinity);
  if (frame?.closer !== "end" || frame.literal || !lacksEnd(state, row, frame)) return state;
  const gap = `\n${" ".repeat(frame.indent)}`;
  const next = applyEdit(state, {
    changes: [{ from: at, to: at, insert: `${gap}end` }],
    selection: state.selection,
    kind: "correction",
  });
  return trackCloser(next, { text: "end", at: at + gap.length, opener: lineStart - 1 });
}

/** Typing `end` above one that the editor added takes its place; `ending` brings it back. */
export function settleEnd(previous: EditorState, state: EditorState): EditorState {
  if (!state.options.autoEnd && state.closers[0]?.text !== "end") return state;
  const text = writtenText(state, caretLine(state));
  const closer = state.closers[0];
  const { head } = state.selection;
  if (text === "end" && closer?.text === "end" && !state.document.slice(head, closer.at).trim()) {
    const changes = [{ from: head, to: closer.at + closer.text.length, insert: "" }];
    return applyEdit(state, { changes, kind: "correction" });
  }
  const grew = /^end[\w?!:]$/.test(text) && writtenText(previous, caretLine(previous)) === "end";
  return grew ? addMissingEnd(state) : state;
}

/**
 * An `end` further down may belong to an outer construct, so the layout decides: the next line that
 * is no deeper than the opener must close or divide it. A file that balances never gets another.
 */
export function lacksEnd(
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
    if (width === frame.indent && indentationFor(inside, code) === width) return false;
    if (below > row) break;
  }
  return syntax.line(document.lineCount - 1).end.frame !== null;
}
