import { useEffect, useState } from "react";

import type { RunState, RunView } from "@/state/run/run-view";

const QUICK_ENTRY_MS = 150;

/** The run's state, except that a quick entry at the prompt does not flash "Running". */
export function useSteadyState({
  state,
  prompt,
  takesInput,
  endedAt,
  waitCount,
}: RunView): RunState {
  const entryRuns = prompt !== null && state === "running" && !takesInput;
  const [slowEntry, setSlowEntry] = useState<number>();
  useEffect(() => {
    if (!entryRuns) return;
    const timer = setTimeout(() => setSlowEntry(waitCount), QUICK_ENTRY_MS);
    return () => clearTimeout(timer);
  }, [entryRuns, waitCount]);
  if (!entryRuns || slowEntry === waitCount) return state;
  return endedAt === null && waitCount > 0 ? "paused" : "ready";
}
