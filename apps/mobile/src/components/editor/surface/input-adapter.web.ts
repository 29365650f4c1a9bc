import "./code-input.css";
import { difference, WEB_TAB_COLUMNS } from "@workbench/ruby-editor/input";
import type { TextStyle, ViewStyle } from "react-native";

import type { InputAdapter } from "./adapter-contract";
import { isPaste, listenTo, selectionOf } from "./textarea-events";

const textarea = (input: unknown) => input as HTMLTextAreaElement;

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

export const adapter: InputAdapter = {
  textStyle: {
    tabSize: WEB_TAB_COLUMNS,
    textRendering: "optimizeSpeed",
  } as TextStyle,
  // Unlike hidden overflow, this cannot be scrolled by the browser's own search for the caret.
  clipStyle: { overflow: "clip" } as unknown as ViewStyle,
  layerStyle: { contain: "content" } as ViewStyle,
  // The viewport keeps the user's place itself.
  scrollerStyle: { overflowAnchor: "none", colorScheme: "dark" } as ViewStyle,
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
  listen: (input, session) => listenTo(textarea(input), session),
  // With `value`, React would put unchanged text back after our caret, which then jumps to the end.
  write(input, { text, selection }) {
    const area = textarea(input);
    if (area.value !== text) setText(area, text);
    area.setSelectionRange(selection.from, selection.to);
  },
  focus: (input) => textarea(input).focus({ preventScroll: true }),
};
