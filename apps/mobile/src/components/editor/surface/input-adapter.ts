import { difference, spanBetween } from "@workbench/ruby-editor/input";
import { Platform, type TextInputChangeEvent } from "react-native";

import { showKeyboard } from "@/lib/show-keyboard";

import type { InputAdapter } from "./adapter-contract";

/** iOS's selection events carry the text as well, which React Native's types leave out. */
const textIn = (event: object) => (event as { text?: string }).text;

function caretAfter({ text, selection }: TextInputChangeEvent["nativeEvent"], before: string) {
  if (selection) return spanBetween(selection.start, selection.end);
  const { from, insert } = difference(before, text);
  return spanBetween(from + insert.length);
}

export const adapter: InputAdapter = {
  textStyle: {},
  clipStyle: { overflow: "hidden" },
  layerStyle: {},
  scrollerStyle: {},
  inputStyle: () => ({}),
  controlled: true,
  contentHeight: () => undefined,
  props: (session, caretColour) => ({
    // iOS tints the caret with this and fades it for selections. Android paints it as it is.
    selectionColor: Platform.OS === "ios" ? caretColour : `${caretColour}59`,
    cursorColor: caretColour,
    selectionHandleColor: caretColour,
    onKeyPress: ({ nativeEvent }) => session.keyPressed(nativeEvent.key),
    onChange: ({ nativeEvent }) =>
      session.changed({
        text: nativeEvent.text,
        selection: caretAfter(nativeEvent, session.view.slice.text),
      }),
    onSelectionChange: ({ nativeEvent }) => {
      const { start, end } = nativeEvent.selection;
      session.selected(spanBetween(start, end), textIn(nativeEvent));
    },
  }),
  listen: () => () => {},
  write: (input, { selection }) => input.setSelection(selection.from, selection.to),
  focus: showKeyboard,
};
