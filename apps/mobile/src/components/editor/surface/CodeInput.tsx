import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useImperativeHandle, useLayoutEffect, useRef, type Ref, type RefObject } from "react";
import { Platform, TextInput, type TextInputProps, type TextStyle } from "react-native";

import { useColour } from "@/components/ui/use-colour";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { settings$ } from "@/state/settings/settings";

import type { Input } from "./adapter-contract";
import { INVISIBLE } from "./code-style";
import { adapter } from "./input-adapter";
import { useCodeTheme } from "./use-code-theme";

/** Turns off all that a keyboard does for prose, as far as props can. */
const FOR_CODE = {
  multiline: true,
  scrollEnabled: false,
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
  underlineColorAndroid: INVISIBLE,
  rejectResponderTermination: false,
} satisfies TextInputProps;

/** Android's `visible-password` clears the input's text class, and with it the Return key. */
const CODE_KEYBOARD = Platform.select({ ios: "ascii-capable", android: "email-address" } as const);

type Props = Pick<TextInputProps, "testID" | "onContentSizeChange"> & {
  session: EditorSession;
  style: TextStyle;
  wraps: boolean;
  label?: string;
  inputRef?: Ref<Input | null>;
};

/** The source of keys, caret and selection handles. It has no children and no `selection` prop. */
export function CodeInput(props: Props) {
  const keyboardType = useSelector(settings$.codeKeyboardOn) ? CODE_KEYBOARD : undefined;
  // Android never clears a keyboard's type, so another type needs another input.
  return <SessionInput key={keyboardType} keyboardType={keyboardType} {...props} />;
}

/** Comes after the input, since `setSelection` carries the event count of the input's last render. */
function InputWriter({
  session,
  input,
}: {
  session: EditorSession;
  input: RefObject<Input | null>;
}) {
  const slice = useEditor(session, (view) => view.slice);
  useLayoutEffect(() => {
    if (session.rendered(slice) && input.current) adapter.write(input.current, slice);
  }, [session, slice, input]);
  return null;
}

function SessionInput(props: Props & Pick<TextInputProps, "keyboardType">) {
  const { session, style, wraps, label = "Code", testID = "editor-input" } = props;
  const value = useEditor(session, (view) => (adapter.controlled ? view.slice.text : undefined));
  const plain = useEditor(session, (view) => view.plain);
  const theme = useCodeTheme();
  const caretColour = useColour("blue");
  const ref = useRef<Input>(null);
  useImperativeHandle<Input | null, Input | null>(props.inputRef, () => ref.current, []);

  // A screen under this one may show the same session, and only one input can be in step with it.
  const onScreen = useIsFocused();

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
    <>
      <TextInput
        ref={ref}
        testID={testID}
        aria-label={label}
        {...FOR_CODE}
        {...adapter.props(session, caretColour)}
        value={value}
        onContentSizeChange={adapter.controlled ? props.onContentSizeChange : undefined}
        keyboardType={props.keyboardType}
        onFocus={() => session.set({ focused: true })}
        onBlur={() => session.set({ focused: false })}
        style={[
          style,
          { color: plain ? theme.plain : INVISIBLE },
          adapter.inputStyle(caretColour, wraps),
        ]}
      />
      {onScreen && <InputWriter session={session} input={ref} />}
    </>
  );
}
