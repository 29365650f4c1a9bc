import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useLayoutEffect, useRef } from "react";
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

type Props = {
  session: EditorSession;
  style: TextStyle;
  wraps?: boolean;
  scrolls?: boolean;
  label?: string;
  testID?: string;
};

/** The source of keys, caret and selection handles. It has no children and no `selection` prop. */
export function CodeInput({
  session,
  style,
  wraps = false,
  scrolls = false,
  label = "Code",
  testID = "editor-input",
}: Props) {
  const slice = useEditor(session, (view) => view.slice);
  const ref = useRef<Input>(null);
  const caretColour = useColour("blue");
  const codeKeyboard = useSelector(settings$.codeKeyboardOn);

  // A screen under this one may show the same session, and only one input can be in step with it.
  const onScreen = useIsFocused();

  // `setSelection` carries the event count of the last render, so only here is it not stale.
  useLayoutEffect(() => {
    if (onScreen && session.rendered(slice) && ref.current) adapter.write(ref.current, slice);
  }, [session, slice, onScreen]);

  useLayoutEffect(() => {
    const input = ref.current;
    if (!input || !onScreen) return;
    session.attach({ show: () => adapter.focus(input), hide: () => input.blur() });
    // The keyboard was asked for, or the input that this one replaces had it.
    if (session.view.focused) adapter.focus(input);
    const stopListening = adapter.listen(input, session);
    return () => {
      stopListening();
      session.detach();
    };
  }, [session, onScreen]);

  return (
    <TextInput
      ref={ref}
      testID={testID}
      aria-label={label}
      {...FOR_CODE}
      {...adapter.props(session, slice.text, caretColour)}
      keyboardType={codeKeyboard ? CODE_KEYBOARD : undefined}
      scrollEnabled={scrolls}
      onFocus={() => session.set({ focused: true })}
      onBlur={() => session.set({ focused: false })}
      style={[style, adapter.inputStyle(caretColour, wraps)]}
    />
  );
}
