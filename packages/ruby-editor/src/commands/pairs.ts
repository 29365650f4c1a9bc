import { isWordCode } from "../ruby/characters.ts";
import type { Frame } from "../ruby/nesting.ts";
import { boundariesOf, stateAfter } from "../ruby/tokenize.ts";
import { caretAt } from "../text/selection.ts";
import type { CaretLine } from "./caret-line.ts";
import { applyEdit } from "./edit.ts";
import type { PairName } from "./options.ts";
import type { EditorState, InsertedCloser } from "./state.ts";

const PAIRS: ReadonlyMap<string, { name: PairName; closer: string }> = new Map([
  ["(", { name: "parentheses", closer: ")" }],
  ["[", { name: "brackets", closer: "]" }],
  ["{", { name: "braces", closer: "}" }],
  ['"', { name: "doubleQuotes", closer: '"' }],
  ["'", { name: "singleQuotes", closer: "'" }],
  ["|", { name: "pipes", closer: "|" }],
] as const);

/** What may follow the caret for a closer to be added. Anything else is about to be enclosed. */
const ROOM_FOR_CLOSER = /^(?:$|[\s)\]},;|])/;

/** Typing a closer that the editor already wrote takes its place, even from a later line. */
export function stepOverCloser(
  state: EditorState,
  line: CaretLine,
  key: string,
): EditorState | null {
  const { from, to } = line;
  const closer = state.closers[0];
  if (from !== to || closer?.text !== key || !onlySpaceBefore(state, closer)) return null;
  const boundary = boundaryTyped(line, key);
  if (!boundary || boundary.opens) return null;
  return applyEdit(state, {
    changes: [{ from, to: closer.at + 1, insert: key }],
    selection: caretAt(from + 1),
    kind: "separator",
  });
}

export function onlySpaceBefore(state: EditorState, closer: InsertedCloser): boolean {
  return !/\S/.test(state.document.slice(state.selection.head, closer.at));
}

/** Types an opener with its closer, around the selection if there is one. */
export function openPair(state: EditorState, line: CaretLine, key: string): EditorState | null {
  const pair = PAIRS.get(key);
  if (!pair || !state.options.closePairs) return null;
  const { from, to } = line;
  const wraps = from !== to;
  const boundary = boundaryTyped(line, key);
  const frame = boundary?.opens ? boundary.frame : null;
  if (!state.options.pairs[frame?.kind === "interpolation" ? "interpolation" : pair.name]) {
    return null;
  }
  if (wraps ? key === "|" && !frame : !frame || !wantsCloser(state, line, key, frame)) return null;

  const { anchor, head } = state.selection;
  const next = applyEdit(state, {
    changes: [
      { from, to: from, insert: key },
      { from: to, to, insert: pair.closer },
    ],
    selection: { anchor: anchor + 1, head: head + 1 },
    kind: wraps ? "single" : "separator",
  });
  return trackCloser(next, { text: pair.closer, at: to + 1, opener: from });
}

export function trackCloser(state: EditorState, closer: InsertedCloser): EditorState {
  return { ...state, closers: [closer, ...state.closers] };
}

/** Backspace between an opener and the closer that came with it removes both. */
export function deleteEmptyPair(state: EditorState): EditorState | null {
  const { head } = state.selection;
  const closer = state.closers[0];
  if (closer?.at !== head || closer.opener !== head - 1 || closer.text.length > 1) return null;
  return applyEdit(state, {
    changes: [{ from: head - 1, to: head + 1, insert: "" }],
    kind: "deletion",
  });
}

/** The frame that `key` would open or close. None in a comment or string, or after a backslash. */
function boundaryTyped({ before, start }: CaretLine, key: string) {
  const text = before + key;
  const was = stateAfter(before, start).frame;
  const now = stateAfter(text, start).frame;
  const change = (now?.depth ?? 0) - (was?.depth ?? 0);
  if (change < 0 && was) return { opens: false, frame: was };
  // A bracket nested in `%w[` deepens the stack too, but has no boundary.
  const opens = change > 0 && (!was?.literal || now?.kind === "interpolation");
  return opens && now ? { opens, frame: now } : null;
}

function wantsCloser(state: EditorState, line: CaretLine, key: string, frame: Frame): boolean {
  const { before, after } = line;
  const beforeWord = isWordCode(after.charCodeAt(0));
  if (frame.kind === "interpolation") return !beforeWord && !closesLater(line, key, frame);
  if (!ROOM_FOR_CLOSER.test(after) && state.closers[0]?.at !== line.to) return false;
  if (before.endsWith("\\")) return false;
  if (key === '"' || key === "'") {
    // The apostrophe of `don't` or of Pinyin, and the quote of a heredoc's name, `<<~'TEXT'`.
    if (isWordCode(before.charCodeAt(before.length - 1))) return false;
    if (/<<[~-]?$/.test(before.slice(-3))) return false;
  }
  return !closesLater(line, key, frame);
}

/** Whether the rest of the line holds a closer that lost its opener, which this key restores. */
function closesLater({ before, after, start }: CaretLine, key: string, frame: Frame): boolean {
  if (!after.includes(frame.closer)) return false;
  const alone = boundariesOf({ text: before + key + after, start });
  const closed = alone.some(
    ({ opens, frame: { depth }, column }) =>
      !opens && depth === frame.depth && column > before.length,
  );
  const depthAfter = (text: string) => stateAfter(text, start).frame?.depth ?? 0;
  return (
    closed &&
    depthAfter(before + key + after) <= depthAfter(before + after) &&
    frame.kind !== "pipes"
  );
}
