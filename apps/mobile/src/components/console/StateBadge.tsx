import { Badge } from "@/components/ui/Badge";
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

export function StateBadge({ state, testID }: { state: RunState; testID?: string }) {
  return (
    <Badge testID={testID} aria-live="polite" colour={COLOURS[state]}>
      {runStateNames[state]}
    </Badge>
  );
}
