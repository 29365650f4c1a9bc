import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useRef } from "react";

import { leaveScreen } from "@/components/ui/Header";
import type { FileEntry } from "@/lib/files/entry";
import { useFile } from "@/state/files/file-index";

/** The file that this screen was opened on. Once that is deleted, the screen closes. */
export function useShownFile(): FileEntry | undefined {
  const entry = useFile(useLocalSearchParams<{ id?: string }>().id);
  const focused = useIsFocused();
  const wasShown = useRef(false);
  useEffect(() => {
    if (!focused) return;
    if (!entry && wasShown.current) leaveScreen();
    wasShown.current = entry !== undefined;
  }, [entry, focused]);
  return entry;
}
