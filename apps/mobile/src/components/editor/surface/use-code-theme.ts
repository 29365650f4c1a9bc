import { useSelector } from "@legendapp/state/react";
import { useMemo } from "react";

import { settings$ } from "@/state/settings/settings";

import type { CodeTheme } from "./CodeRow";

/** The user's colours, as an object that is new only when one of them changes. */
export function useCodeTheme(): CodeTheme {
  // Legend changes the stored object in place, so its identity says nothing.
  const json = useSelector(() => JSON.stringify(settings$.theme.get()));
  return useMemo(() => JSON.parse(json) as CodeTheme, [json]);
}
