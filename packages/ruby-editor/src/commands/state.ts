import { isWordCode } from "../ruby/characters.ts";
import { Syntax } from "../ruby/syntax.ts";
import type { ChangeLog } from "../text/change-log.ts";
import type { Change } from "../text/change.ts";
import { TextDocument } from "../text/document.ts";
import { closeStep, emptyHistory, type History } from "../text/history.ts";
import { caretAt, selectionSpan, type Selection } from "../text/selection.ts";
import { defaultOptions, type EditorOptions } from "./options.ts";

/** A closer that the editor wrote, and that typing may therefore step over. */
export interface InsertedCloser {
  readonly text: string;
  readonly at: number;
  /** The offset of the opener's last character. */
  readonly opener: number;
  /** Set where the keyboard sent `«` for the opening quote. */
  readonly guillemet?: true;
  /** Set where the editor also wrote the space before it, as in `{ |cat| ‸ }`. */
  readonly padded?: true;
}

/** Something that the editor did unasked in making `document`. */
export interface Assist {
  readonly document: TextDocument;
  readonly caret: number;
  /** The space or `(` that a suggestion ended with. Typing it anyway changes nothing. */
  readonly added?: string;
  /** Set where a typed `end` took the place of the one that the editor had written below. */
  readonly replacedCloser?: true;
}

/**
 * Everything the editor knows, as an immutable value. Every command is a pure function from one
 * state to the next, so a key can be replayed on an older state. `document` keeps its identity
 * until the text is edited.
 */
export interface EditorState {
  readonly document: TextDocument;
  readonly changeLog: ChangeLog | null;
  readonly syntax: Syntax;
  readonly selection: Selection;
  /** Those of the pairs around the selection, innermost first. */
  readonly closers: readonly InsertedCloser[];
  readonly assist: Assist | null;
  /** Where the caret was last placed, if that was inside a word. */
  readonly placedInWord: number | null;
  /** The column, in whole characters, that a run of up and down moves aims for. */
  readonly goalColumn: number | null;
  /** How to put back the comment marks last removed, while the text and selection are these. */
  readonly uncommented: {
    readonly document: TextDocument;
    readonly selection: Selection;
    readonly restore: { readonly changes: readonly Change[]; readonly selection: Selection };
  } | null;
  readonly history: History<Pick<EditorState, "selection" | "closers">>;
  readonly options: EditorOptions;
}

/** Opens a file's text with the caret at its start. A byte order mark is dropped. */
export function createEditorState(text: string, options: Partial<EditorOptions> = {}): EditorState {
  const document = TextDocument.from(normaliseLineBreaks(text.replace(/^\ufeff/, "")));
  const all = { ...defaultOptions, ...options };
  return {
    document,
    changeLog: null,
    syntax: Syntax.of(document, all.language),
    selection: caretAt(0),
    closers: [],
    assist: null,
    placedInWord: null,
    goalColumn: null,
    uncommented: null,
    history: emptyHistory,
    options: all,
  };
}

export function selectedText({ document, selection }: EditorState): string {
  const { from, to } = selectionSpan(selection);
  return document.slice(from, to);
}

export function setOptions(state: EditorState, changed: Partial<EditorOptions>): EditorState {
  const options = { ...state.options, ...changed };
  const sameLanguage = options.language === state.options.language;
  const syntax = sameLanguage ? state.syntax : Syntax.of(state.document, options.language);
  return { ...state, options, syntax };
}

/** Moves the selection, kept inside the document. Returns the same state if it is already there. */
export function select(state: EditorState, anchor: number, head = anchor): EditorState {
  const selection = { anchor: state.document.clamp(anchor), head: state.document.clamp(head) };
  if (selection.anchor === state.selection.anchor && selection.head === state.selection.head) {
    return state;
  }
  return {
    ...state,
    selection,
    closers: closersAround(state.closers, selection),
    assist: null,
    placedInWord: splitsWord(state.document, selection.head) ? selection.head : null,
    goalColumn: null,
    history: closeStep(state.history),
  };
}

function splitsWord(document: TextDocument, offset: number): boolean {
  const { row, column } = document.positionAt(offset);
  const text = document.line(row);
  return isWordCode(text.charCodeAt(column - 1)) && isWordCode(text.charCodeAt(column));
}

/** Once the selection leaves a pair, its closer is ordinary text. */
export function closersAround(
  closers: readonly InsertedCloser[],
  selection: Selection,
): InsertedCloser[] {
  const { from, to } = selectionSpan(selection);
  return closers.filter(({ opener, at }) => opener < from && to <= at);
}

export function normaliseLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

export type Command = (state: EditorState) => EditorState;
