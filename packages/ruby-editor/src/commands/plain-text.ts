// Typing in files that are not Ruby. With no tokens to go by, pairs follow the neighbouring characters.
import { INDENT_WIDTH, isWordCode, spaceEnd } from "../ruby/characters.ts";
import { caretAt } from "../text/selection.ts";
import type { CaretLine } from "./caret-line.ts";
import { applyEdit, replaceRange } from "./edit.ts";
import { closerFor, enclose, hasRoomForCloser } from "./pairs.ts";
import type { EditorState } from "./state.ts";

/** Steps over a closer or opens a pair. Null if `key` does neither. */
export function typeTextPair(state: EditorState, line: CaretLine, key: string): EditorState | null {
  return stepOver(state, line, key) ?? open(state, line, key);
}

function stepOver(state: EditorState, { from, to, before }: CaretLine, key: string) {
  const closer = state.closers[0];
  if (from !== to || closer?.text !== key || before.endsWith("\\")) return null;
  const gap = state.document.slice(from, closer.at);
  if (gap !== "" && !/^\n\s*$/.test(gap)) return null;
  // Typed on a blank line, the closer keeps the indentation of its own line.
  const isBlank = gap !== "" && before.trim() === "";
  const start = isBlank ? from - before.length : from;
  const insert = (isBlank ? gap.slice(gap.lastIndexOf("\n") + 1) : "") + key;
  return applyEdit(state, {
    changes: [{ from: start, to: closer.at + 1, insert }],
    selection: caretAt(start + insert.length),
    kind: "separator",
  });
}

function open(state: EditorState, line: CaretLine, key: string) {
  const { before, from, to } = line;
  const closer = textCloser(state, key);
  if (!closer) return null;
  if (from !== to) return enclose(state, key, closer);
  if (!hasRoomForCloser(state, line) || before.endsWith("\\")) return null;
  if (closer === key) {
    const isApostrophe = isWordCode(before.charCodeAt(before.length - 1));
    const endsQuotation = before.split(key).length % 2 === 0;
    if (isApostrophe || endsQuotation) return null;
  }
  return enclose(state, key, closer, "separator");
}

const textCloser = ({ options }: EditorState, key: string) =>
  key === "|" ? undefined : closerFor(options, key);

export function isInEmptyTextPair(state: EditorState, { before, after }: CaretLine): boolean {
  return after !== "" && textCloser(state, before.slice(-1)) === after[0];
}

/** Keeps the line's indentation. Between brackets it opens a line, one level deeper. */
export function breakTextLine(state: EditorState, line: CaretLine): EditorState {
  const { before, after } = line;
  const lineBreak = `\n${before.slice(0, spaceEnd(before))}`;
  const isBetweenBrackets = ["()", "[]", "{}"].includes(before.slice(-1) + after.slice(0, 1));
  if (!isBetweenBrackets) return replaceRange(state, line, lineBreak, { kind: "separator" });
  const inner = lineBreak + (before[0] === "\t" ? "\t" : " ".repeat(INDENT_WIDTH));
  return replaceRange(state, line, inner + lineBreak, { caret: inner.length, kind: "separator" });
}
