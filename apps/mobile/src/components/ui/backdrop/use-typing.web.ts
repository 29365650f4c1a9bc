import { useSyncExternalStore } from "react";

function subscribe(onChange: () => void) {
  const events = ["focusin", "focusout"];
  for (const name of events) document.addEventListener(name, onChange);
  return () => events.forEach((name) => document.removeEventListener(name, onChange));
}

const fieldHasFocus = () => document.activeElement?.matches("input, textarea") ?? false;

/** A browser does not say when a keyboard is up, so the focus stands for it. */
export const useTyping = () => useSyncExternalStore(subscribe, fieldHasFocus);
