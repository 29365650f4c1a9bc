import { isWordCode } from "../ruby/characters.ts";
import { depthOf, type Frame } from "../ruby/nesting.ts";
import { boundariesOf, stateAfter } from "../ruby/tokenize.ts";
import type { EditKind } from "../text/history.ts";
import { caretAt, selectionSpan } from "../text/selection.ts";
import type { CaretLine } from "./caret-line.ts";
import { applyEdit } from "./edit.ts";
import type { EditorOptions, PairName } from "./options.ts";
import type { EditorState, InsertedCloser } from "./state.ts";

const PAIRS: ReadonlyMap<string, { name: PairName; closer: string }> = new Map([
  ["(", { name: "parentheses", closer: ")" }],
  ["[", { name: "brackets", closer: "]" }],
  ["{", { name: "braces", closer: "}" }],
  ['"', { name: "doubleQuotes", closer: '"' }],
  ["'", { name: "singleQuotes", closer: "'" }],
  ["|", { name: "pipes", closer: "|" }],
] as const);

/** The closer of the pair that `key` opens, if that pair is switched on. */
export function closerFor(options: EditorOptions, key: string): string | undefined {
  const pair = PAIRS.get(key);
  return pair && options.closePairs && options.pairs[pair.name] ? pair.closer : undefined;
}

/** The switch that governs a frame's closer. Undefined for `end`, `/` and the like. */
export function pairOf({ kind, closer }: Frame): PairName | undefined {
  if (kind === "interpolation") return kind;
  return [...PAIRS.values()].find((pair) => pair.closer === closer)?.name;
}

/** False where the text after the caret is about to be enclosed. */
export function hasRoomForCloser(state: EditorState, { after, to }: CaretLine): boolean {
  return /^(?:$|[\s)\]},;|])/.test(after) || state.closers[0]?.at === to;
}

/** Typing a closer that the editor already wrote steps over it, or pulls it up from a later line. */
export function stepOverCloser(
  state: EditorState,
  line: CaretLine,
  key: string,
): EditorState | null {
  const { from, to } = line;
  const closer = state.closers[0];
  if (from !== to || closer?.text !== key || isWordCode(key.charCodeAt(0))) return null;
  const gap = state.document.slice(from, closer.at);
  const { open, next } = framesAround(line, key);
  if (!open || (next?.depth ?? 0) >= open.depth) return null;
  const pullsUp = gap.includes("\n");
  // Spaces in a string are text, which no key may skip or remove.
  const layout = !open.literal || (pullsUp && open.kind !== "string");
  if (gap !== "" && (!layout || /\S/.test(gap))) return null;
  const insert = pullsUp || closer.padded ? key : gap + key;
  return applyEdit(state, {
    changes: [{ from, to: closer.at + 1, insert }],
    selection: caretAt(from + insert.length),
    kind: "separator",
  });
}

/** Types an opener with its closer, around the selection if there is one. */
export function openPair(state: EditorState, line: CaretLine, key: string): EditorState | null {
  const pair = PAIRS.get(key);
  const frame = pair && frameOpenedBy(state, line, key);
  if (!pair || !frame) return null;
  const { from, to } = line;
  const wraps = from !== to;
  // A quote typed over a selected quote replaces it.
  const swapsQuote =
    to - from === 1 && frame.literal && /["']/.test(state.document.slice(from, to));
  if (wraps ? swapsQuote : !wantsCloser(state, line, key, frame)) return null;

  return enclose(state, key, pair.closer, wraps ? "single" : "separator");
}

/** Writes both halves of a pair around the selection, whatever the switches say. */
export function enclose(
  state: EditorState,
  opener: string,
  closer: string,
  kind: EditKind = "single",
): EditorState {
  const { from, to } = selectionSpan(state.selection);
  const { anchor, head } = state.selection;
  const next = applyEdit(state, {
    changes: [
      { from, to: from, insert: opener },
      { from: to, to, insert: closer },
    ],
    selection: { anchor: anchor + 1, head: head + 1 },
    kind,
  });
  return trackCloser(next, { text: closer, at: to + 1, opener: from });
}

export function trackCloser(state: EditorState, closer: InsertedCloser): EditorState {
  return { ...state, closers: [closer, ...state.closers] };
}

/** Backspace between an opener and its closer removes both. */
export function deleteEmptyPair(state: EditorState, line: CaretLine): EditorState | null {
  const { before, after, from } = line;
  const key = before.slice(-1);
  if (after === "" || PAIRS.get(key)?.closer !== after[0]) return null;
  if (!frameOpenedBy(state, { ...line, before: before.slice(0, -1) }, key)) return null;
  return applyEdit(state, {
    changes: [{ from: from - 1, to: from + 1, insert: "" }],
    kind: "deletion",
  });
}

/** The frames that are innermost at the caret, and would be after `key`. */
function framesAround({ before, start }: CaretLine, key: string) {
  return { open: stateAfter(before, start).frame, next: stateAfter(before + key, start).frame };
}

/** What `key` would open, if its pair is switched on. In a comment or a string that is nothing. */
function frameOpenedBy({ options }: EditorState, line: CaretLine, key: string): Frame | null {
  const pair = PAIRS.get(key);
  if (!pair || !options.closePairs) return null;
  const { open, next } = framesAround(line, key);
  if (!next || next.depth <= (open?.depth ?? 0)) return null;
  if (next.kind === "interpolation") return options.pairs.interpolation ? next : null;
  const isText = open?.literal || line.before.endsWith("\\");
  return options.pairs[pair.name] && !isText ? next : null;
}

function wantsCloser(state: EditorState, line: CaretLine, key: string, frame: Frame): boolean {
  const { before, after } = line;
  if (frame.kind === "interpolation") {
    if (isWordCode(after.charCodeAt(0)) || after[0] === "@" || after[0] === "$") return false;
  } else if (!hasRoomForCloser(state, line)) return false;
  if (key === '"' || key === "'") {
    // The apostrophe of `don't` or of Pinyin, and the quote of a heredoc's name, `<<~'TEXT'`.
    if (isWordCode(before.charCodeAt(before.length - 1))) return false;
    if (/<<[~-]?$/.test(before.slice(-3))) return false;
  }
  return !restoresOpener(line, key, frame);
}

/** Whether the rest of the line holds a closer that lost its opener, which this key puts back. */
function restoresOpener({ before, after, start }: CaretLine, key: string, frame: Frame): boolean {
  if (!after.includes(frame.closer)) return false;
  const text = before + key + after;
  const closed = boundariesOf({ text, start }).some(
    ({ opens, frame: { depth }, column }) =>
      !opens && depth === frame.depth && column > before.length && text[column] === frame.closer,
  );
  const deepens = depthOf(stateAfter(text, start)) - depthOf(stateAfter(before + after, start));
  // A lone quote leaves a string open, where a lone bracket is merely stray.
  return closed && (frame.closer === key && frame.literal ? deepens < 0 : deepens <= 0);
}
