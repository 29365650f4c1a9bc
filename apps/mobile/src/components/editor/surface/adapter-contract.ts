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
  /** For the view that scrolls up and down. */
  scrollerStyle: ViewStyle;
  inputStyle(caretColour: string, wraps: boolean): TextStyle;
  /** Whether the input takes its text as `value`, and reports its height by itself. */
  controlled: boolean;
  /** The props that give the input its caret colour, and pass its events to the session. */
  props(session: EditorSession, caretColour: string): TextInputProps;
  /** The height of the input's text, where it can be asked for. */
  contentHeight(input: Input | null): number | undefined;
  /** Listens for events that no prop reports. Returns how to stop. */
  listen(input: Input, session: EditorSession): () => void;
  /** Completes the write that a render began, in a layout effect of that render. */
  write(input: Input, snapshot: Snapshot): void;
  focus(input: Input): void;
};
