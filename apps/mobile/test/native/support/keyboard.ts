// Importing this puts React Native's real TextInput in place of Jest's, over a stand-in native view.
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { NativeEvent } from "../../../../../packages/ruby-editor/test/input/native-field";
import { nativeCommands, NativeInputView, type NativeInput } from "./native-input";

jest.unmock("react-native/Libraries/Components/TextInput/TextInput");
for (const view of ["AndroidTextInput", "RCTMultilineTextInput", "RCTSingelineTextInput"]) {
  const path = `react-native/Libraries/Components/TextInput/${view}NativeComponent`;
  // TextInputState.js may hold this module's commands already, so they are replaced in place.
  const Commands = Object.assign(jest.requireActual(path).Commands, nativeCommands);
  jest.doMock(path, () => ({ __esModule: true, default: NativeInputView, Commands }));
}

const propsOf = (testID: string) => screen.getByTestId(testID).props;

export const nativeInput = (testID = "editor-input"): NativeInput => propsOf(testID).nativeInput;

/** The prop that receives an event, and the event as the platform words it. */
function payloadOf(event: NativeEvent): [string, object] {
  if (event.type === "keyPress") return ["onKeyPress", { key: event.key }];
  const { text } = event;
  const selection = { start: event.selection.from, end: event.selection.to };
  if (event.type === "selection") return ["onSelectionChange", { selection, text }];
  return ["onChange", { text, selection, eventCount: event.count }];
}

/** Passes the field's waiting events to the app, until the app's writes cause no more. */
export async function deliverEvents(testID = "editor-input"): Promise<void> {
  const { events } = nativeInput(testID).field;
  for (let event = events.shift(); event; event = events.shift()) {
    const [prop, nativeEvent] = payloadOf(event);
    await act(() => propsOf(testID)[prop]?.({ nativeEvent }));
  }
}

/** Types as the platform's keyboard does: Android's composes each word. "\b" is Backspace. */
export async function typeKeys(keys: string, testID = "editor-input"): Promise<void> {
  for (const key of keys) {
    nativeInput(testID).field.press(key, Platform.OS === "android");
    await deliverEvents(testID);
  }
}

/** What the native field holds, with `‸` at its caret. */
export function fieldText(testID = "editor-input"): string {
  const { text, selection } = nativeInput(testID).field;
  return `${text.slice(0, selection.from)}‸${text.slice(selection.to)}`;
}
