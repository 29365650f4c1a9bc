import { sameSpan, spanBetween as caretAt } from "../../src/input/snapshot.ts";
import type { Span } from "../../src/text/change.ts";

export type Phone = "ios" | "android";

export type NativeEvent =
  | { type: "keyPress"; key: string }
  | { type: "change"; text: string; selection: Span; count: number }
  | { type: "selection"; selection: Span; text?: string };

/** `mount` is the `value` prop arriving; the others are the `setTextAndSelection` command. */
export type Write =
  | { type: "mount" | "text"; text: string; count: number }
  | { type: "selection"; selection: Span; count: number };

/**
 * The native half of a multiline TextInput, after React Native's RCTTextInputComponentView.mm,
 * ReactEditText.kt and EventQueue.cpp. What UIKit and Android themselves do is from memory.
 */
export class NativeField {
  text: string;
  selection: Span = caretAt(0);
  count = 0;
  droppedWrites = 0;
  /** Events that JavaScript has not read yet. */
  readonly events: NativeEvent[] = [];
  readonly platform: Phone;

  constructor(platform: Phone, text: string) {
    this.platform = platform;
    this.text = text;
  }

  /** One key. "\b" is Backspace. A keyboard that `composes` replaces the whole word on each letter. */
  press(key: string, composes = false): void {
    const { text, selection } = this;
    const before = text.slice(0, selection.from);
    const isCaret = selection.from === selection.to;
    const composing = composes && isCaret ? (/[a-z]*$/.exec(before)?.[0] ?? "") : "";
    const word = { from: selection.from - composing.length, to: selection.to };
    if (key === "\b") {
      const last = isCaret ? (/.$/su.exec(before.slice(-2))?.[0] ?? "") : "";
      const name = "Backspace";
      if (composing) this.edit(word, composing.slice(0, -1), { name, late: true });
      else this.edit({ from: selection.from - last.length, to: selection.to }, "", { name });
    } else {
      const report = { name: key === "\n" ? "Enter" : key, late: composes };
      if (/^[a-z]$/.test(key)) this.edit(word, composing + key, report);
      else this.edit(selection, key, report);
    }
  }

  /** A keyboard's edit. `key` is reported before it, or after it when the keyboard batches. */
  edit(range: Span, inserted: string, key?: { name: string; late?: boolean }): void {
    if (key && !key.late) this.emit({ type: "keyPress", key: key.name });
    if (range.from < range.to || inserted !== "") {
      // Android's input connection collapses a selection before it replaces it.
      if (this.platform === "android" && inserted !== "") this.move(caretAt(this.selection.to));
      const text = this.text.slice(0, range.from) + inserted + this.text.slice(range.to);
      const shift = text.length - this.text.length;
      const { to } = this.selection;
      const selection = caretAt(to >= range.to ? to + shift : Math.min(to, range.from));
      if (text !== this.text) {
        this.text = text;
        this.count += this.platform === "android" ? 2 : 1;
        this.emit({ type: "change", text, selection, count: this.count });
      }
      this.move(selection);
    }
    if (key?.late) this.emit({ type: "keyPress", key: key.name });
  }

  /** The caret moves for a reason that JavaScript is told about. */
  move(selection: Span): void {
    if (sameSpan(selection, this.selection)) return;
    this.selection = selection;
    const text = this.platform === "ios" ? this.text : undefined;
    this.emit({ type: "selection", selection, text });
  }

  /** A write from JavaScript, which is dropped in silence if the user has typed since. */
  receive(write: Write): void {
    if (write.count < this.count) {
      this.droppedWrites++;
    } else if (write.type === "selection") {
      this.place(write.selection);
    } else if (write.text !== this.text) {
      const { from, to } = this.selection;
      const { length } = this.text;
      this.text = write.text;
      if (this.platform === "ios" || (write.type === "mount" && from === to)) {
        this.place(caretAt(write.text.length - (length - from)));
      } else {
        // Replacing Android's whole buffer scales the selection with it.
        const scale = (offset: number) => Math.floor((offset * write.text.length) / (length || 1));
        this.place({ from: scale(from), to: scale(to) });
      }
    }
  }

  private place({ from, to }: Span): void {
    const clamp = (offset: number) => Math.max(0, Math.min(offset, this.text.length));
    const selection = { from: clamp(from), to: clamp(to) };
    if (this.platform === "android") this.move(selection);
    else this.selection = selection;
  }

  private emit(event: NativeEvent): void {
    const merges = this.platform === "android" && event.type !== "keyPress";
    if (merges && this.events.at(-1)?.type === event.type) this.events.pop();
    this.events.push(event);
  }
}
