import { createEditorState, select, type EditorState } from "../../src/index.ts";
import { InputReconciler, spanBetween, type Slice } from "../../src/input/index.ts";
import { NativeField, type Phone, type Write } from "./native-field.ts";

export interface Quirks {
  /** Android keyboards that compose replace the whole word on each letter, and report keys late. */
  composes?: boolean;
  /** Whether a render's `value` prop reaches the field before its commands. Android's never does. */
  mountsFirst?: boolean;
}

/** A user, a native field, React Native's TextInput.js and the editor, each moved one step at a time. */
export class FakePhone {
  readonly field: NativeField;
  readonly editor: InputReconciler;
  /** Every write that changed the field's text or caret on purpose. */
  corrections = 0;
  private readonly quirks: Quirks;
  private readonly writes: Write[] = [];
  private shown: Slice | null = null;
  private lastNativeText: string;
  private count = 0;

  /** `‸` in the text marks the caret, and two of them a selection. */
  constructor(platform: Phone, marked = "‸", quirks: Quirks = {}, language?: "text") {
    const state = createEditorState(marked.replaceAll("‸", ""), language && { language });
    const from = marked.indexOf("‸");
    const to = Math.max(from, marked.lastIndexOf("‸") - 1);
    this.quirks = quirks;
    this.editor = new InputReconciler(select(state, from, to), platform);
    this.lastNativeText = this.editor.slice.text;
    this.field = new NativeField(platform, this.lastNativeText);
    this.render();
    this.settle();
    this.corrections = 0;
  }

  press(key: string): void {
    this.field.press(key, this.quirks.composes);
  }

  /** Keys with time between them for everything to arrive. */
  type(keys: string): this {
    for (const key of keys) {
      this.press(key);
      this.settle();
    }
    return this;
  }

  /** The keyboard replaces the `length` units before the caret, as an IME or autocorrect does. */
  rewrite(length: number, text: string): this {
    const { to } = this.field.selection;
    this.field.edit({ from: to - length, to }, text, { name: text });
    return this;
  }

  paste(text: string): this {
    this.field.edit(this.field.selection, text);
    return this;
  }

  /** The field's thread takes the writes that wait for it before it sees a new touch. */
  tap(from: number, to = from): this {
    this.write();
    const { length } = this.field.text;
    this.field.move(spanBetween(Math.min(from, length), Math.min(to, length)));
    return this;
  }

  command(run: (state: EditorState) => EditorState): this {
    this.editor.apply(run(this.editor.state));
    this.render();
    return this;
  }

  /** JavaScript reads some of the waiting events, and then renders once. */
  read(limit = Infinity): void {
    for (const event of this.field.events.splice(0, limit)) {
      if (event.type === "keyPress") this.editor.keyPressed(event.key);
      else if (event.type === "selection") this.editor.selected(event.selection, event.text);
      else {
        this.editor.changed({ text: event.text, selection: event.selection });
        this.lastNativeText = event.text;
        this.count = event.count;
      }
    }
    this.render();
  }

  /** The field takes some waiting writes. Android takes all in one frame, commands before mounts. */
  write(limit = Infinity): void {
    const due =
      this.field.platform === "ios"
        ? this.writes.splice(0, limit)
        : this.writes.splice(0).sort((a, b) => +(a.type === "mount") - +(b.type === "mount"));
    for (const write of due) this.field.receive(write);
  }

  settle(): this {
    for (let round = 0; this.field.events.length + this.writes.length > 0; round++) {
      if (round > 20) throw new Error("The editor and the field keep correcting each other");
      this.read();
      this.write();
    }
    return this;
  }

  /** The document with its selection marked, once the field is known to show the same. */
  result(): string {
    this.settle();
    const { state, slice } = this.editor;
    const { from, to } = spanBetween(state.selection.anchor, state.selection.head);
    const offset = slice.span.from;
    const { text, selection } = this.field;
    if (text !== state.document.slice(offset, slice.span.to)) throw new Error("The texts differ");
    if (offset + selection.from !== from || offset + selection.to !== to) {
      throw new Error(
        `The field's caret is at ${offset + selection.from}, the editor's at ${from}`,
      );
    }
    const selected = from < to ? `${state.document.slice(from, to)}‸` : "";
    return `${state.document.slice(0, from)}‸${selected}${state.document.slice(to)}`;
  }

  private render(): void {
    const { slice } = this.editor;
    if (slice === this.shown) return;
    const { count } = this;
    const { text, selection } = slice;
    const commands: Write[] = text === this.lastNativeText ? [] : [{ type: "text", text, count }];
    if (this.editor.rendered(slice)) commands.push({ type: "selection", selection, count });
    const mounts: Write[] = text === this.shown?.text ? [] : [{ type: "mount", text, count }];
    this.writes.push(...(this.quirks.mountsFirst ? [mounts, commands] : [commands, mounts]).flat());
    this.corrections += commands.length;
    this.lastNativeText = text;
    this.shown = slice;
  }
}
