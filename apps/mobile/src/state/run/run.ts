import { attachConsole } from "./console";
import { rubyRunner } from "./ruby-runner";
import { RunController } from "./run-controller";
import type { RunRequest, RunSession } from "./run-session";
import { announceResult } from "./voice";

export { closeConsole } from "./console";

export const runs = new RunController(rubyRunner);

/** Runs code and opens its owner's console. A `silent` run ends without voice or haptics. */
export async function startRun(
  request: RunRequest,
  { silent = false } = {},
): Promise<RunSession | null> {
  const run = await runs.start(request);
  if (!run) return null;
  attachConsole(run);
  if (!silent) void announceResult(run);
  return run;
}

/** Resolves once the active run, if there is one, has ended. */
export async function stopRun(): Promise<void> {
  const { active } = runs;
  active?.stop();
  await active?.result;
}
