import { useSelector } from "@legendapp/state/react";
import { useReducedMotion } from "react-native-reanimated";

import { settings$ } from "@/state/settings/settings";

export const TRANSITION_MS = 220;

/** The screen-switch animation in force. The system's Reduce Motion overrules the setting. */
export function useScreenTransition() {
  const chosen = useSelector(settings$.screenTransition);
  return useReducedMotion() ? "none" : chosen;
}
