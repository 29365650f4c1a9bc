import type { Snapshot } from "@workbench/ruby-editor/input";
import type { ComponentRef } from "react";
import type { TextInput, TextInputProps, TextStyle, ViewStyle } from "react-native";

import type { EditorSession } from "@/state/editor/session";

export type Input = ComponentRef<typeof TextInput>;

/** What differs between a phone's text input and a browser's. */
export type InputAdapter = {
  textStyle: TextStyle;
  /** For the view that hides the input's spare width. */
  clipStyle: ViewStyle;
  /** For a view whose changes need not lay out or paint its neighbours again. */
  layerStyle: ViewStyle;
  inputStyle(caretColour: string, wraps: boolean): TextStyle;
  /** The props that give the input its text and caret colour, and pass its events to the session. */
  props(session: EditorSession, text: string, caretColour: string): TextInputProps;
  /** Listens for events that no prop reports. Returns how to stop. */
  listen(input: Input, session: EditorSession): () => void;
  /** Completes the write that a render began, in a layout effect of that render. */
  write(input: Input, snapshot: Snapshot): void;
  focus(input: Input): void;
};
