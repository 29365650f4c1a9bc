import { applyEdit, replaceRange, replaceSelection } from "../commands/edit.ts";
import { normaliseLineBreaks, select, type EditorState } from "../commands/state.ts";
import { pressBackspace, typeText } from "../commands/typing.ts";
import { difference } from "../text/difference.ts";
import { selectionSpan } from "../text/selection.ts";
import type { Reading } from "./infer-edit.ts";
import { keyBehindSubstitution } from "./punctuation.ts";
import type { Slice } from "./slice.ts";
import type { Snapshot } from "./snapshot.ts";

const ASCII_KEY = /^[\t\n -~]$/;
const SMART_QUOTE = /^[“”„‘’‚«»]$/;
/** A keyboard may hand over a whole word, with or without the key that ended it. */
const WORD_THEN_KEY = /^\w+[\n -~]?$/;
/** A composing keyboard may take in the indentation that was put before its word. */
const COMPOSED_WORD = /^ *(\w+)$/;

/**
 * Does on the model what the user did in the input. A key is pressed at the model's own caret, so
 * it comes out right even where the input had missed the corrections for earlier keys.
 */
export function replay(
  state: EditorState,
  reading: Reading<Slice>,
  after: Snapshot,
  pasted: boolean,
): EditorState {
  const { base, change, atCaret } = reading;
  const { from, to, insert } = change;
  if (from === to && insert === "") return state;
  if (!atCaret) return replayElsewhere(state, reading, after, pasted);

  const removed = base.text.slice(from, base.selection.from);
  if (removed === "") {
    if (insert === "") return pressBackspace(state);
    return pasted ? replaceSelection(state, insert) : enter(state, insert);
  }
  const isRuby = state.options.language === "ruby";
  const key = isRuby && !pasted ? keyBehindSubstitution(removed, insert) : null;
  if (key !== null) return key === "" ? state : typeText(state, key);

  const word = pasted ? undefined : COMPOSED_WORD.exec(removed)?.[1];
  if (word && insert.startsWith(word)) return enter(state, insert.slice(word.length));
  if (word && insert !== "" && insert === word.slice(0, -1)) return pressBackspace(state);

  const selected = selectionSpan(state.selection);
  const span = { from: selected.from - removed.length, to: selected.to };
  const sameBeforeCaret = state.document.slice(span.from, selected.from) === removed;
  if (insert === "" && (ASCII_KEY.test(removed) || !sameBeforeCaret)) return pressBackspace(state);
  if (!sameBeforeCaret) return replayElsewhere(state, reading, after, pasted);
  return replaceRange(state, span, insert, { kind: insert === "" ? "deletion" : "word" });
}

/** Text from the keyboard. Only a key or a Latin word may pair or indent; other text is literal. */
function enter(state: EditorState, text: string): EditorState {
  const isKeys = [ASCII_KEY, SMART_QUOTE, WORD_THEN_KEY].some((pattern) => pattern.test(text));
  if (isKeys || text === "") return typeText(state, text);
  return replaceSelection(state, text, text.length <= 2 ? "word" : "single");
}

/** Autocorrect, dictation, a drag or the system's undo: applied once, exactly as it came. */
function replayElsewhere(
  state: EditorState,
  { base, change }: Reading<Slice>,
  after: Snapshot,
  pasted: boolean,
): EditorState {
  const start = base.span.from;
  const insert = normaliseLineBreaks(change.insert);
  const edit = { from: start + change.from, to: start + change.to, insert };
  const selection = { anchor: start + after.selection.from, head: start + after.selection.to };
  const model = state.document.toString();
  const missed = difference(wholeText(base), model);

  if (missed.from === missed.to && missed.insert === "") {
    const isKey = !pasted && edit.from === edit.to && selection.head === edit.from + 1;
    // The caret moved without a word, and then a key was pressed there.
    if (isKey && insert.length === 1) return enter(select(state, edit.from), insert);
    return applyEdit(state, { changes: [edit], selection });
  }
  if (edit.to <= missed.from) return applyEdit(state, { changes: [edit] });
  if (edit.from >= missed.to) {
    const shift = missed.insert.length - (missed.to - missed.from);
    return applyEdit(state, {
      changes: [{ from: edit.from + shift, to: edit.to + shift, insert }],
    });
  }
  // The edit and what the input missed overlap. What the user sees wins, and undo has the rest.
  const seen = wholeText({ ...base, text: normaliseLineBreaks(after.text) });
  return applyEdit(state, { changes: [difference(model, seen)], selection });
}

/** The document as an input that holds this text would have it. */
export function wholeText({ document, span, text }: Slice): string {
  return document.slice(0, span.from) + text + document.slice(span.to);
}
