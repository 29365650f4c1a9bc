import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void) {
  const listener = AppState.addEventListener("change", onChange);
  return () => listener.remove();
}

export const appIsOpen = () => AppState.currentState !== "background";

/** The app is in front, and no other screen or tab covers this one. */
export function useInView(): boolean {
  const open = useSyncExternalStore(subscribe, appIsOpen);
  return useIsFocused() && open;
}
