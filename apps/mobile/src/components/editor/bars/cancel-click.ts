import type { GestureResponderEvent } from "react-native";

/** On a phone, a touch belongs only to the view on which it began. */
export function cancelClick(_hold: GestureResponderEvent): void {}
