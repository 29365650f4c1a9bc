import { useSelector } from "@legendapp/state/react";

import { Badge } from "@/components/ui/Badge";
import type { RunSession } from "@/state/run/run-session";
import { runStateNames, type RunState } from "@/state/run/run-view";

const COLOURS = {
  running: "blue",
  waitingInput: "amber",
  paused: "amber",
  ready: "muted",
  finished: "green",
  error: "red",
  stopped: "muted",
} as const;

type Props = { session: RunSession; state: RunState; testID?: string };

export function StateBadge({ session, state, testID }: Props) {
  const skippedTests = useSelector(() => session.project.report$.get().tests?.skipped);
  const colour = state === "finished" && skippedTests ? "amber" : COLOURS[state];
  return (
    <Badge testID={testID} aria-live="polite" colour={colour}>
      {runStateNames[state]}
    </Badge>
  );
}
