import { observable, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import {
  applyEdit,
  caretAt,
  changesBetween,
  createEditorState,
  mapMarks,
  moveCaret,
  offerRepair,
  type ChangeSet,
  type Command,
  type Direction,
  type EditorState,
  type Span,
  type TextDocument,
  type TextVersion,
} from "@workbench/ruby-editor";
import {
  difference,
  InputReconciler,
  type Breaks,
  type InputPlatform,
  type Slice,
  type Snapshot,
} from "@workbench/ruby-editor/input";
import { useSyncExternalStore } from "react";
import { Platform } from "react-native";

import { forgetTap } from "@/lib/double-tap";
import { PLAIN_FORMAT, type TextFormat } from "@/lib/files/text";

import { recall, submit, type FieldKeys } from "./field-keys";
import { refusesEdit } from "./line-limit";
import type { Mark, MarkKind } from "./marks";
import { firstView, nextView, type EditorView, type ViewChanges } from "./view";

export const inputPlatform = Platform.OS as InputPlatform;

export const EDITOR_CONSOLE = "editor";

export type { EditorView };

type ViewListener = (view: EditorView, before: EditorView) => void;

/** One open file: its text, the input that edits it, and what is shown around them. */
export class EditorSession {
  /** Empty for a session with no file. */
  readonly fileId: string;
  /** The text as it was read from disk. */
  readonly firstVersion: TextVersion;
  /** Names the console that shows this file's runs. */
  owner = EDITOR_CONSOLE;
  /** Replaced at each change, which `subscribe` and `useEditor` report. */
  view: EditorView;
  /** For those who need not hear of every key. */
  readonly dirty$;
  /** The view a frame late, for work that must never delay a typed character. */
  readonly painted$;
  format: TextFormat;
  /** How far the text is scrolled, as if no line were wrapped. */
  scrollY = 0;
  /** Where the screen wraps a line, which the up and down keys follow. */
  breaksOf?: (line: string) => Breaks;
  /** The end of the queue of saves and reads, which run one at a time. It never rejects. */
  diskWork: Promise<unknown> = Promise.resolve();
  /** Set while the session's input is on screen. */
  keyboard: { show(): void; hide(): void } | null = null;
  /** Takes the taps on line numbers, which otherwise select lines. */
  onLineTap: ((row: number) => void) | null = null;
  private fieldKeys: FieldKeys | null = null;
  private readonly listeners = new Set<ViewListener>();
  private readonly input: InputReconciler;
  private awaitsPaint = false;
  private selectionMoved = false;

  constructor(fileId: string, state: EditorState, saved: TextDocument, format: TextFormat) {
    this.fileId = fileId;
    this.firstVersion = { document: saved, changeLog: null };
    this.format = format;
    this.input = new InputReconciler(state, inputPlatform, fileId === "");
    this.view = firstView(this.input, saved);
    this.painted$ = observable(opaqueObject({ view: this.view }));
    this.dirty$ = observable(this.view.dirty);
  }

  get onScreen(): boolean {
    return this.keyboard !== null;
  }

  /** Publishes the input's present state with these changes. */
  set(changes: ViewChanges): void {
    const before = this.view;
    const view = nextView(before, this.input, changes);
    if (view.slice !== before.slice) this.selectionMoved = true;
    this.view = view;
    if (view.dirty !== before.dirty) this.dirty$.set(view.dirty);
    for (const listener of this.listeners) listener(view, before);
    this.followAfterPaint();
  }

  /** Calls `listener` with each new view, until the returned function is called. */
  subscribe = (listener: ViewListener): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Calls `listener` after each change of the text, until the returned function is called. */
  onEdit(listener: (edits: ChangeSet[]) => void): () => void {
    return this.subscribe(({ state }, before) => {
      if (state.document !== before.state.document) listener(changesBetween(before.state, state));
    });
  }

  /** Replaces the marks of one kind. Their offsets are in the text `asOf`, by default the present. */
  setMarks(kind: MarkKind, marks: readonly Mark[], asOf: TextVersion = this.view.state): void {
    const moved = mapMarks(marks, changesBetween(asOf, this.view.state));
    this.set({ marks: { ...this.view.marks, [kind]: moved } });
  }

  /** Gives `handler` the taps on line numbers, until the returned function is called. */
  interceptLineTaps(handler: (row: number) => void): () => void {
    this.onLineTap = handler;
    return () => void (this.onLineTap = null);
  }

  /** Makes the session a field, until the returned function is called. */
  interceptKeys(keys: FieldKeys): () => void {
    this.fieldKeys = keys;
    return () => void (this.fieldKeys = null);
  }

  private followAfterPaint(): void {
    if (this.awaitsPaint) return;
    this.awaitsPaint = true;
    requestAnimationFrame(() =>
      setTimeout(() => {
        this.awaitsPaint = false;
        this.painted$.set(opaqueObject({ view: this.view }));
      }),
    );
  }

  dispatch(command: Command): void {
    const before = this.input.state;
    const after = command(before);
    this.input.apply(refusesEdit(before, after) ? before : after);
    this.set({});
  }

  /** A change of options, which leaves the text and the caret alone. */
  configure(change: Command, plainChosen = this.view.plainChosen): void {
    this.input.configure(change);
    this.set({ plainChosen });
  }

  /** A command from a key of ours, which brings up the keyboard as a key of its own would. */
  press(command: Command): void {
    this.dispatch(command);
    this.focus();
  }

  /** An arrow key of ours. */
  pressArrow(direction: Direction): void {
    if (this.recall(direction)) this.focus();
    else this.press((state) => moveCaret(state, direction, false, this.breaksOf));
  }

  /** Passes an arrow that would leave a field's text to its `onRecall`. Returns whether it did. */
  recall(direction: Direction): boolean {
    return this.fieldKeys !== null && recall(this.fieldKeys, this.view.state, direction);
  }

  /** Brings up the keyboard, now or as soon as the session is on screen. */
  focus(): void {
    if (this.keyboard) this.keyboard.show();
    else this.set({ focused: true });
  }

  /** An edit that undo can take back. The caret goes to the end, or with `keepCaret` stays with its text. */
  replaceText(text: string, { keepCaret = false } = {}): void {
    this.dispatch((state) =>
      applyEdit(state, {
        changes: [difference(state.document.toString(), text)],
        selection: keepCaret ? undefined : caretAt(text.length),
      }),
    );
  }

  keyPressed(key: string): void {
    this.input.keyPressed(key);
  }

  changed(after: Snapshot, pasted?: boolean): void {
    forgetTap();
    const before = this.input.state;
    const inserted = this.input.changed(after, pasted);
    if (this.fieldKeys && submit(this.fieldKeys, before, inserted)) return this.replaceText("");
    const { state } = this.input;
    if (refusesEdit(before, state)) return this.dispatch(() => before);
    const to = state.selection.head;
    const from = Math.max(0, to - inserted.length);
    const repair = inserted.length > 1 && offerRepair(state, { from, to });
    this.set(repair ? { repair } : {});
  }

  selected(selection: Span, text?: string): void {
    this.input.selected(selection, text);
    if (this.input.slice !== this.view.slice) this.set({});
  }

  rendered(slice: Slice): boolean {
    return this.input.rendered(slice);
  }

  /** Whether an edit or a command has placed the selection since the last call. */
  takeSelectionMove(): boolean {
    const moved = this.selectionMoved;
    this.selectionMoved = false;
    return moved;
  }

  attach(keyboard: EditorSession["keyboard"]): void {
    this.keyboard = keyboard;
  }

  /** The input left the screen. The next one starts from nothing. */
  detach(): void {
    this.keyboard = null;
    this.input.forgetInput();
  }

  showRunsIn(owner: string): void {
    this.owner = owner;
  }
}

/** An empty Ruby session with no file. */
export function scratchSession(): EditorSession {
  const state = createEditorState("");
  return new EditorSession("", state, state.document, PLAIN_FORMAT);
}

/** Renders again when the picked part of the session's view changes. `pick` must make no new object. */
export function useEditor<T>(session: EditorSession, pick: (view: EditorView) => T): T {
  return useSyncExternalStore(session.subscribe, () => pick(session.view));
}

export const usePaintedView = (session: EditorSession): EditorView =>
  useSelector(() => session.painted$.get().view);
