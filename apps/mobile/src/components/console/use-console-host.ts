import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect } from "react";

import { console$, hideConsole, openConsole, ownerInView$, shownRun } from "@/state/run/console";
import { isActive, type RunSession } from "@/state/run/run-session";

/**
 * Makes this screen the place of an owner's console, and gives the run that it shows. Leaving the
 * screen leaves the run as it is, and coming back shows it again if it has not ended.
 */
export function useConsoleHost(owner: string): RunSession | undefined {
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (!focused) return;
    ownerInView$.set(owner);
    const { run, closed } = console$.peek();
    if (run?.request.owner === owner && isActive(run.view) && !closed) openConsole(owner);
    return () => void ownerInView$.set((inView) => (inView === owner ? null : inView));
  }, [focused, owner]);
  useEffect(() => () => hideConsole(owner), [owner]);
  return useSelector(() => shownRun(owner));
}
