import "./code-input.css";
import { redo, undo } from "@workbench/ruby-editor";
import { difference, spanBetween, WEB_TAB_COLUMNS } from "@workbench/ruby-editor/input";
import type { TextStyle, ViewStyle } from "react-native";

import type { InputAdapter } from "./adapter-contract";

const textarea = (input: unknown) => input as HTMLTextAreaElement;

const selectionOf = (area: HTMLTextAreaElement) =>
  spanBetween(area.selectionStart, area.selectionEnd);

/** Whether the text came all at once, and not from a key or an IME. */
function isPaste({ inputType = "", data }: InputEvent): boolean {
  if (inputType === "insertText") return data === null ? false : [...data].length > 1;
  return !/^(?:delete|insert(?:LineBreak|Paragraph|CompositionText))/.test(inputType);
}

/** Past this, typing a change in is no quicker than replacing the text. */
const LONGEST_TYPED_CHANGE = 100;
let typingIn = false;

/** Setting `value` lays out every line again. `execCommand` alone changes just a part of a textarea. */
function setText(area: HTMLTextAreaElement, text: string): void {
  const { from, to, insert } = difference(area.value, text);
  if (document.activeElement === area && to - from + insert.length <= LONGEST_TYPED_CHANGE) {
    area.setSelectionRange(from, to);
    typingIn = true;
    document.execCommand("insertText", false, insert);
    typingIn = false;
  }
  if (area.value !== text) area.value = text;
}

const VERTICAL_ARROWS: Record<string, "up" | "down"> = { ArrowUp: "up", ArrowDown: "down" };
const HISTORY = { historyUndo: undo, historyRedo: redo } as const;

export const adapter: InputAdapter = {
  textStyle: {
    tabSize: WEB_TAB_COLUMNS,
    textRendering: "optimizeSpeed",
  } as TextStyle,
  // Unlike hidden overflow, this cannot be scrolled by the browser's own search for the caret.
  clipStyle: { overflow: "clip" } as unknown as ViewStyle,
  layerStyle: { contain: "content" } as ViewStyle,
  // The viewport keeps the user's place itself.
  pageStyle: { overflowAnchor: "none" } as ViewStyle,
  inputStyle: (caretColor, wraps) =>
    ({
      caretColor,
      outlineStyle: "none",
      overflow: "hidden",
      resize: "none",
      whiteSpace: wraps ? "pre-wrap" : "pre",
    }) as unknown as TextStyle,
  controlled: false,
  contentHeight(input) {
    if (!input) return undefined;
    const area = textarea(input);
    // `scrollHeight` is never less than the textarea's own height.
    area.style.maxHeight = "0";
    const height = area.scrollHeight;
    area.style.maxHeight = "";
    return height;
  },
  props: (session) => ({
    className: "code-input",
    onKeyPress: ({ nativeEvent }) => session.keyPressed(nativeEvent.key),
    onChange: ({ target, nativeEvent }) => {
      if (typingIn) return;
      const area = textarea(target);
      const after = { text: area.value, selection: selectionOf(area) };
      session.changed(after, isPaste(nativeEvent as unknown as InputEvent));
    },
  }),
  listen(input, session) {
    const area = textarea(input);
    const listeners = new AbortController();
    const { signal } = listeners;
    const readSelection = (event: Event) => {
      // A browser selects the word being composed just before it replaces it.
      if ((event as InputEvent).inputType === "insertCompositionText") return;
      session.selected(selectionOf(area), area.value);
    };
    // `selectionchange` comes late, so a key must look for itself.
    for (const type of ["selectionchange", "select", "beforeinput", "compositionstart", "blur"]) {
      area.addEventListener(type, readSelection, { signal });
    }
    // React Native for Web ends any press on `select`, which would stop a held arrow key at once.
    area.addEventListener("select", (event) => event.stopPropagation(), { signal });
    const travelOurHistory = (event: InputEvent) => {
      if (!(event.inputType in HISTORY)) return;
      event.preventDefault();
      session.dispatch(HISTORY[event.inputType as keyof typeof HISTORY]);
    };
    area.addEventListener("beforeinput", travelOurHistory, { signal });
    const recall = (event: KeyboardEvent) => {
      const direction = VERTICAL_ARROWS[event.key];
      if (!direction || event.shiftKey || event.isComposing) return;
      readSelection(event);
      if (session.recall(direction)) event.preventDefault();
    };
    area.addEventListener("keydown", recall, { signal });
    return () => listeners.abort();
  },
  // With `value`, React would put unchanged text back after our caret, which then jumps to the end.
  write(input, { text, selection }) {
    const area = textarea(input);
    if (area.value !== text) setText(area, text);
    area.setSelectionRange(selection.from, selection.to);
  },
  focus: (input) => textarea(input).focus({ preventScroll: true }),
};
