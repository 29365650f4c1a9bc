import { useSelector } from "@legendapp/state/react";
import { usePreventRemove } from "expo-router";

import { settleChanges } from "@/state/editor/file";
import { tabSessions } from "@/state/editor/tabs";

/** Asks about every tab's unsaved changes on each way out: the button, a swipe and Android's Back. */
export function useLeaveGuard(): void {
  const dirty = useSelector(() => tabSessions().some((session) => session.dirty$.get()));
  usePreventRemove(dirty, ({ repeat }) => {
    void settleChanges(tabSessions()).then((settled) => settled && repeat());
  });
}
