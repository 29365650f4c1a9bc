import { useEffect, useRef, type ComponentRef } from "react";
import type { TextInput } from "react-native";

import { showKeyboard } from "@/lib/show-keyboard";

/** Changes each time that Ruby asks. Null while the field is out of view. */
export type Turn = number | null;

/** A ref for an input that takes the focus and brings up the keyboard at each turn. */
export function useKeyboardAtEach(turn: Turn) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (turn !== null && input.current) showKeyboard(input.current);
  }, [turn]);
  return input;
}
