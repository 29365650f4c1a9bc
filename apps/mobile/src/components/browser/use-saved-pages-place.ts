import { useSelector } from "@legendapp/state/react";

import { settings$ } from "@/state/settings/settings";
import { visibleTabs } from "@/state/settings/tabs";

/** Ends a sentence with the tab that lists saved pages. Empty if both such tabs are hidden. */
export function useSavedPagesPlace(): string {
  return useSelector(() => {
    const tabs = visibleTabs(settings$.tabs.get());
    if (tabs.includes("learn")) return " in Learn";
    return tabs.includes("files") ? " in Files" : "";
  });
}
