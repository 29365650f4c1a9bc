import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { MONO_FONT } from "@/constants/fonts";
import { forgetTap } from "@/lib/double-tap";

import { classes } from "./class-names";
import { SheetInput } from "./sheet-input";
import { Text } from "./Text";
import { useColour } from "./use-colour";

type Props = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  error?: string;
  /** Leaves out the border and fill, inside a card that has its own. */
  bare?: boolean;
  ref?: Ref<React.ComponentRef<typeof TextInput>>;
};

/** One line of monospaced text that the keyboard never corrects. */
export function Field({ label, labelHidden, error, bare, className, ...props }: Props) {
  const Input = useBottomSheetInternal(true)
    ? (SheetInput as unknown as typeof TextInput)
    : TextInput;
  const [focused, setFocused] = useState(false);
  const ink = useColour("ink");
  const border = error ? "border-red" : focused ? "border-muted" : "border-line";
  return (
    <View className={classes("min-w-0 gap-2", className)}>
      {!labelHidden && <Text variant="note">{label}</Text>}
      <View className={bare ? undefined : classes("rounded-lg border bg-card", border)}>
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={useColour("muted")}
          selectionColor={useColour("blue")}
          {...props}
          onChangeText={(text) => {
            forgetTap();
            props.onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[INPUT, { color: ink }]}
        />
      </View>
      {error ? (
        <Text role="alert" variant="note" className="text-red">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const INPUT = {
  minHeight: 44,
  paddingHorizontal: 12,
  fontFamily: MONO_FONT,
  fontSize: 15,
  outlineWidth: 0,
  outlineStyle: "solid",
} as const;
