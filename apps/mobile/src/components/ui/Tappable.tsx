import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";

import { isSecondTap, rememberTap, type Tap } from "@/lib/double-tap";

export type TappableProps = PressableProps & {
  /** Every tap counts, however fast, as on a stepper or a switch. */
  repeatable?: boolean;
};

/** A press from a keyboard or a screen reader has no place, and is never a double tap. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return event && pageX && pageY ? { x: pageX, y: pageY, time: event.timeStamp } : undefined;
}

/**
 * A Pressable on which a double tap counts once. The second tap is dropped whichever control it
 * lands on, since the first often puts another in its place: Stop becomes Run again.
 */
export function Tappable({ repeatable, onPress, ...props }: TappableProps) {
  const press = (event: GestureResponderEvent) => {
    const tap = tapOf(event);
    if (tap && isSecondTap(tap)) return;
    if (tap && !repeatable) rememberTap(tap);
    onPress?.(event);
  };
  return <Pressable {...props} onPress={press} />;
}
