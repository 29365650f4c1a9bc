import { indentWidth, spaceEnd } from "../ruby/characters.ts";
import { indentationFor, indentsFreely } from "../ruby/indentation.ts";
import type { LineState } from "../ruby/nesting.ts";
import { tokenizeLine } from "../ruby/tokenize.ts";
import { caretAt } from "../text/selection.ts";
import { lastAssist } from "./assist.ts";
import { addMissingEnd } from "./auto-end.ts";
import { caretLine, type CaretLine } from "./caret-line.ts";
import { applyEdit } from "./edit.ts";
import { stepOverCloser } from "./pairs.ts";
import { breakTextLine } from "./plain-text.ts";
import type { EditorState } from "./state.ts";

/** Breaks the line and indents the new one. */
export function pressReturn(state: EditorState): EditorState {
  const line = caretLine(state);
  const { before, after, start } = line;
  if (state.options.language === "text") return breakTextLine(state, line);
  const above = tokenizeLine(before, start);
  const { end } = above;
  // In `do |x‸|` the parameters are complete, so the line breaks after them.
  const leavesPipes = after[0] === "|" && end.frame?.kind !== "pipes";
  const stepped = leavesPipes ? stepOverCloser(state, line, "|") : null;
  if (stepped) return pressReturn(stepped);

  const gap = indentsFreely(end) ? spaceEnd(after) : 0;
  const rest = after.slice(gap);
  const waiting = state.closers[0]?.at === line.to + gap;
  const blank = spaceEnd(before) === before.length && indentsFreely(start);
  const unusedSpace = lastAssist(state).added === " " ? 1 : 0;
  const from = blank ? line.lineStart : line.from - unusedSpace;

  const opensLine = closerMovesDown(line, end, rest, waiting);
  const first = `\n${spaces(widthBelow(line, end, opensLine || waiting ? "" : rest, blank))}`;
  const second = opensLine ? `\n${spaces(indentationFor(end, rest))}` : "";
  const next = applyEdit(state, {
    changes: [{ from, to: line.to + gap, insert: first + second }],
    selection: caretAt(from + first.length),
    kind: "separator",
  });
  const openedHere = (end.frame?.depth ?? 0) > above.lowest;
  const wantsEnd = state.options.autoEnd && openedHere && (!rest || waiting);
  return wantsEnd ? addMissingEnd(next) : next;
}

function widthBelow(line: CaretLine, end: LineState, text: string, blank: boolean): number {
  // Return at the start of a line pushes it down as it is.
  if (blank && text) return indentWidth(line.before + line.after);
  return indentationFor(end, text);
}

/** Between `{}`, `[]` or `()`, and in `{ |x|}`, the closer gets a line of its own. */
function closerMovesDown(line: CaretLine, end: LineState, rest: string, waiting: boolean): boolean {
  const { frame } = end;
  if (!frame || !indentsFreely(end) || rest[0] !== frame.closer) return false;
  if (frame.kind === "interpolation" || frame.kind === "pipes") return false;
  const last = line.before.trimEnd().slice(-1);
  if (last === "") return false;
  return "([{".includes(last) || (frame.closer !== ")" && (waiting || last === "|"));
}

const spaces = (width: number) => " ".repeat(width);
