import { useSelector } from "@legendapp/state/react";
import { useEffect, useLayoutEffect, useRef } from "react";
import { Platform, TextInput, type TextInputProps, type TextStyle } from "react-native";

import { useColour } from "@/components/ui/use-colour";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { settings$ } from "@/state/settings/settings";

import type { Input } from "./adapter-contract";
import { adapter } from "./input-adapter";

/** Turns off all that a keyboard does for prose, as far as props can. */
const FOR_CODE = {
  multiline: true,
  allowFontScaling: false,
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: "no",
  disableFullscreenUI: true,
  submitBehavior: "newline",
  keyboardAppearance: "dark",
  textBreakStrategy: "simple",
  underlineColorAndroid: "transparent",
  rejectResponderTermination: false,
} satisfies TextInputProps;

const CODE_KEYBOARD = Platform.select({
  ios: "ascii-capable",
  android: "visible-password",
} as const);

type Props = { session: EditorSession; style: TextStyle; plain?: boolean };

/** The source of keys, caret and selection handles. It has no children and no `selection` prop. */
export function CodeInput({ session, style, plain = false }: Props) {
  const slice = useEditor(session, (view) => view.slice);
  const ref = useRef<Input>(null);
  const caretColour = useColour("blue");
  const codeKeyboard = useSelector(settings$.codeKeyboardOn);

  // `setSelection` carries the event count of the last render, so only here is it not stale.
  useLayoutEffect(() => {
    if (session.rendered(slice) && ref.current) adapter.write(ref.current, slice);
  }, [session, slice]);

  useEffect(() => {
    const input = ref.current;
    if (!input) return;
    session.attach({ show: () => adapter.focus(input), hide: () => input.blur() });
    // The input that this one replaces had the keyboard.
    if (session.view.focused) adapter.focus(input);
    const stopListening = adapter.listen(input, session);
    return () => {
      stopListening();
      session.attach(null);
    };
  }, [session]);

  return (
    <TextInput
      ref={ref}
      testID="editor-input"
      aria-label="Code"
      {...FOR_CODE}
      {...adapter.props(session, slice.text, caretColour)}
      keyboardType={codeKeyboard ? CODE_KEYBOARD : undefined}
      scrollEnabled={plain}
      onFocus={() => session.set({ focused: true })}
      onBlur={() => session.set({ focused: false })}
      style={[style, adapter.inputStyle(caretColour, plain)]}
    />
  );
}
