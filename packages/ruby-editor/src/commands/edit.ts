import { logChanges } from "../text/change-log.ts";
import { mapOffset, type Change, type ChangeSet, type Span } from "../text/change.ts";
import type { TextDocument } from "../text/document.ts";
import { remember, type EditKind } from "../text/history.ts";
import { caretAt, selectionSpan, type Selection } from "../text/selection.ts";
import {
  closersAround,
  normaliseLineBreaks,
  type EditorState,
  type InsertedCloser,
} from "./state.ts";

/** An edit as a value. */
export interface Edit {
  readonly changes: ChangeSet;
  /** In offsets of the text after the edit. Left out, the selection follows its text. */
  readonly selection?: Selection;
  /** How it joins the undo step before it. Left out, it is a step of its own. */
  readonly kind?: EditKind;
}

export function applyEdit(state: EditorState, edit: Edit): EditorState {
  const { changes, kind = "single" } = edit;
  if (changes.length === 0) return state;
  const { text, revert } = applyChanges(state, changes);
  const { document } = text;
  const { anchor, head } = edit.selection ?? {
    anchor: mapOffset(state.selection.anchor, changes, "after"),
    head: mapOffset(state.selection.head, changes, "after"),
  };
  const selection = { anchor: document.clamp(anchor), head: document.clamp(head) };
  const cursor = { selection: state.selection, closers: state.closers };
  const changed = changes.some(({ insert }, index) => insert !== revert[index].insert);
  return {
    ...state,
    ...(changed && text),
    selection,
    closers: closersAround(mapClosers(state.closers, changes), selection),
    goalColumn: null,
    history: changed ? remember(state.history, revert, cursor, kind) : state.history,
  };
}

/**
 * Replaces a span with exactly `text`, with no pairing or indentation: for a paste, an IME, a
 * completion or a snippet. The caret lands `caret` units into the text, by default at its end.
 * It is an undo step of its own unless `kind` says otherwise, as "word" does for an IME's letters.
 */
export function replaceRange(
  state: EditorState,
  span: Span,
  text: string,
  { caret = text.length, kind }: { caret?: number; kind?: EditKind } = {},
): EditorState {
  const from = state.document.clamp(span.from);
  const to = state.document.clamp(Math.max(from, span.to));
  return applyEdit(state, {
    changes: [{ from, to, insert: normaliseLineBreaks(text) }],
    selection: caretAt(from + normaliseLineBreaks(text.slice(0, caret)).length),
    kind,
  });
}

/** `replaceRange` on the selection. */
export function replaceSelection(state: EditorState, text: string, kind?: EditKind): EditorState {
  return replaceRange(state, selectionSpan(state.selection), text, { kind });
}

type Text = Pick<EditorState, "document" | "changeLog" | "syntax">;

/** The text and its tokens after `changes`, and the changes that revert them. */
export function applyChanges(before: Text, changes: ChangeSet): { text: Text; revert: ChangeSet } {
  const old = before.document;
  const merged = merge(old, changes);
  const document = old.replace(merged);
  const rowAt = (offset: number) => old.positionAt(offset).row;
  const syntax = before.syntax.edited(document, rowAt(merged.from), rowAt(merged.to));
  const text = { document, syntax, changeLog: logChanges(before, changes) };
  return { text, revert: invert(old, changes) };
}

function invert(document: TextDocument, changes: ChangeSet): ChangeSet {
  let shift = 0;
  return changes.map(({ from, to, insert }) => {
    const start = from + shift;
    shift += insert.length - (to - from);
    return { from: start, to: start + insert.length, insert: document.slice(from, to) };
  });
}

/** One change for many, so that editing every line of a file costs one pass. */
function merge(document: TextDocument, changes: ChangeSet): Change {
  if (changes.length === 1) return changes[0];
  const { from } = changes[0];
  const { to } = changes[changes.length - 1];
  const old = document.slice(from, to);
  let insert = "";
  let at = from;
  for (const change of changes) {
    insert += old.slice(at - from, change.from - from) + change.insert;
    at = change.to;
  }
  return { from, to, insert };
}

function mapClosers(closers: readonly InsertedCloser[], changes: ChangeSet): InsertedCloser[] {
  const touched = (at: number, length: number) =>
    changes.some(({ from, to }) => from < at + length && to > at);
  return closers
    .filter(({ text, at, opener }) => !touched(at, text.length) && !touched(opener, 1))
    .map((closer) => ({
      ...closer,
      at: mapOffset(closer.at, changes, "after"),
      opener: mapOffset(closer.opener, changes, "after"),
    }));
}
