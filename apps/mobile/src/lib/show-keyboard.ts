import type { ComponentRef } from "react";
import { Platform, type TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/**
 * Focuses an input and brings up the keyboard. Android's Back hides the keyboard but leaves the
 * focus, and React Native ignores `focus()` on the input that has it.
 */
export function showKeyboard(input: ComponentRef<typeof TextInput>): void {
  if (Platform.OS !== "android" || !input.isFocused()) input.focus();
  else if (!KeyboardController.isVisible()) KeyboardController.setFocusTo("current");
}
