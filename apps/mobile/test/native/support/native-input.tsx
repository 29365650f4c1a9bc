// The native half of a TextInput. React Native's own TextInput.js and TextInputState.js run above it.
import {
  createElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type Ref,
} from "react";
import { Platform, TextInput } from "react-native";

import {
  NativeField,
  type Phone,
} from "../../../../../packages/ruby-editor/test/input/native-field";

/** What a ref to the native view offers, with the field that stands for its contents. */
export class NativeInput {
  readonly field: NativeField;
  /** How many times JavaScript has asked for the focus, and with it the keyboard. */
  focusCommands = 0;

  constructor(text: string) {
    this.field = new NativeField(Platform.OS as Phone, text);
  }

  focus = () => TextInput.State.focusTextInput(this as never);
  blur = () => TextInput.State.blurTextInput(this as never);
}

type Props = { ref: Ref<NativeInput>; text?: string; mostRecentEventCount: number };

export function NativeInputView({ ref, ...props }: Props) {
  const { text = "", mostRecentEventCount: count } = props;
  const [nativeInput] = useState(() => new NativeInput(text));
  useImperativeHandle(ref, () => nativeInput);
  const mount = useEffectEvent((value: string) =>
    nativeInput.field.receive({ type: "mount", text: value, count }),
  );
  useLayoutEffect(() => mount(text), [text]);
  return createElement("TextInput", { ...props, value: text, nativeInput });
}

export const nativeCommands = {
  focus: (input: NativeInput) => void input.focusCommands++,
  blur() {},
  setTextAndSelection(
    { field }: NativeInput,
    count: number,
    text: string | null,
    from: number,
    to: number,
  ) {
    if (text !== null) field.receive({ type: "text", text, count });
    if (from >= 0) field.receive({ type: "selection", selection: { from, to }, count });
  },
};
