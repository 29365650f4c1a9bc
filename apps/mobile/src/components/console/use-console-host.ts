import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useLayoutEffect } from "react";

import { console$, hideConsole, openConsole, ownerInView$, shownRun } from "@/state/run/console";
import type { RunSession } from "@/state/run/run-session";
import { isActive } from "@/state/run/run-view";

const isActiveRun = (run: RunSession) => isActive(run.view);

/**
 * Makes this screen the place of an owner's console, and gives the run that it shows. Leaving the
 * screen leaves the run as it is, and coming back shows it again if `reopens` says so.
 */
export function useConsoleHost(owner: string, reopens = isActiveRun): RunSession | undefined {
  const focused = useIsFocused();
  const reopen = useEffectEvent(() => {
    const { run } = console$.peek();
    if (run?.request.owner === owner && !run.view.closed && reopens(run)) openConsole(owner);
  });
  useLayoutEffect(() => {
    if (!focused) return;
    ownerInView$.set(owner);
    reopen();
    return () => void ownerInView$.set((inView) => (inView === owner ? null : inView));
  }, [focused, owner]);
  useEffect(() => () => hideConsole(owner), [owner]);
  return useSelector(() => shownRun(owner));
}
