import { observable, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import {
  findMatches,
  hasLongLine,
  offerRepair,
  sameText,
  type Command,
  type EditorState,
  type OpenBlock,
  type RepairOffer,
  type Span,
  type TextDocument,
} from "@workbench/ruby-editor";
import {
  InputReconciler,
  type InputPlatform,
  type Slice,
  type Snapshot,
} from "@workbench/ruby-editor/input";
import { Platform } from "react-native";

import type { TextFormat } from "@/lib/files/text";

export const inputPlatform = Platform.OS as InputPlatform;

/** Everything that the editor's screen shows, as one value. */
export type EditorView = {
  state: EditorState;
  slice: Slice;
  /** The text as it is on disk. */
  saved: TextDocument;
  dirty: boolean;
  /** The input shows its own uncoloured, wrapped text: by choice, or for a very long line. */
  plain: boolean;
  plainChosen: boolean;
  focused: boolean;
  /** Null while the search bar is closed. */
  query: string | null;
  matches: readonly Span[];
  /** These two describe one version of the text, and go when it is edited. */
  error: { row: number; message: string; openBlock?: OpenBlock } | null;
  repair: RepairOffer | null;
};

type Settable = Pick<
  EditorView,
  "saved" | "plainChosen" | "focused" | "query" | "error" | "repair"
>;

/** One open file: its text, the input that edits it, and what is shown around them. */
export class EditorSession {
  readonly fileId: string;
  /** Names the console that shows this file's runs. */
  readonly owner: string;
  readonly view$;
  /** The view a frame late, for work that must never delay a typed character. */
  readonly painted$;
  format: TextFormat;
  scrollY = 0;
  /** The save that is under way, if any. */
  saving: Promise<unknown> = Promise.resolve();
  /** Set while an input is mounted. */
  keyboard: { show(): void; hide(): void } | null = null;
  private readonly input: InputReconciler;
  private awaitsPaint = false;

  constructor(fileId: string, state: EditorState, saved: TextDocument, format: TextFormat) {
    this.fileId = fileId;
    this.owner = `editor/${fileId}`;
    this.format = format;
    this.input = new InputReconciler(state, inputPlatform);
    this.view$ = observable(
      opaqueObject<EditorView>({
        state,
        slice: this.input.slice,
        saved,
        dirty: false,
        plain: false,
        plainChosen: false,
        focused: false,
        query: null,
        matches: [],
        error: null,
        repair: null,
      }),
    );
    this.painted$ = observable(opaqueObject({ view: this.view }));
    this.set({});
  }

  get view(): EditorView {
    return this.view$.peek();
  }

  set(changes: Partial<Settable>): void {
    const before = this.view;
    const { document } = this.input.state;
    const edited = document !== before.state.document;
    const view = { ...before, ...(edited && { error: null, repair: null }), ...changes };
    const plain = view.plainChosen || hasLongLine(document);
    if (plain !== before.plain) this.input.restart(plain);
    const { state, slice } = this.input;
    const searchAgain = edited || view.query !== before.query;
    const matches = searchAgain ? findMatches(document, view.query ?? "") : view.matches;
    const dirty = edited || !before.dirty || changes.saved ? !sameText(document, view.saved) : true;
    this.view$.set(opaqueObject({ ...view, state, slice, plain, matches, dirty }));
    this.followAfterPaint();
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
    this.input.apply(command(this.input.state));
    this.set({});
  }

  /** A change of options, which leaves the text and the caret alone. */
  configure(change: Command, plainChosen: boolean): void {
    this.input.configure(change);
    this.set({ plainChosen });
  }

  /** A command from a key of ours, which brings up the keyboard as a key of its own would. */
  press(command: Command): void {
    this.dispatch(command);
    this.keyboard?.show();
  }

  keyPressed(key: string): void {
    this.input.keyPressed(key);
  }

  changed(after: Snapshot, pasted?: boolean): void {
    const { length } = this.input.changed(after, pasted);
    const { state } = this.input;
    const to = state.selection.head;
    const repair = length > 1 && offerRepair(state, { from: Math.max(0, to - length), to });
    this.set(repair ? { repair } : {});
  }

  selected(selection: Span, text?: string): void {
    this.input.selected(selection, text);
    if (this.input.slice !== this.view.slice) this.set({});
  }

  rendered(slice: Slice): boolean {
    return this.input.rendered(slice);
  }

  scrolledTo(y: number): void {
    this.scrollY = y;
  }

  attach(keyboard: EditorSession["keyboard"]): void {
    this.keyboard = keyboard;
  }
}

/** Renders again when the picked part of the session's view changes. */
export function useEditor<T>(session: EditorSession, pick: (view: EditorView) => T): T {
  return useSelector(() => pick(session.view$.get()));
}

export const usePaintedView = (session: EditorSession): EditorView =>
  useSelector(() => session.painted$.get().view);
