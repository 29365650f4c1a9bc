import { Badge } from "@/components/ui/Badge";
import { runStateNames, type RunState } from "@/state/run/run-session";

const COLOURS = {
  running: "blue",
  waitingInput: "amber",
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
