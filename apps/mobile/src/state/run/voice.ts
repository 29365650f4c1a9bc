import { feelResult } from "@/lib/haptics";
import { say } from "@/lib/speech";

import { settings$ } from "../settings/settings";
import type { RunSession } from "./run-session";
import { runStateNames } from "./run-view";

/** Tells how a run ended by touch, and by voice if that is on. Stop and skipped tests end in silence. */
export async function announceResult(run: RunSession): Promise<void> {
  const { state } = await run.result;
  const skippedTests = state === "finished" && run.project.report$.peek().tests?.skipped;
  if (state === "stopped" || skippedTests) return;
  feelResult(state === "finished");
  if (settings$.voiceOn.peek()) say(runStateNames[state]);
}
