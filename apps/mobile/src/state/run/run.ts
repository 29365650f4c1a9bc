import { parentOf } from "@/lib/files/paths";

import { fileById } from "../files/file-index";
import { attachConsole, console$ } from "./console";
import { rubyRunner } from "./ruby-runner";
import { RunController } from "./run-controller";
import type { RunRequest, RunSession } from "./run-session";
import { announceResult } from "./voice";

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
  run.subscribe((event) => {
    const promptLostVm = event.type === "answer" && !event.scope && run.view.endedAt !== null;
    if (promptLostVm) restartPrompt(run);
  });
  return run;
}

/** Opens a prompt in a fresh VM, with no script before it. */
export const startPrompt = (request: Omit<RunRequest, "code">) =>
  startRun({ name: "Prompt", ...request, code: "", opensPrompt: true }, { silent: true });

function restartPrompt(run: RunSession): void {
  const owner = console$.peek().openOn;
  if (!owner) return;
  const script = fileById(run.request.sourceFileId ?? "");
  const folder = script ? parentOf(script.path) : run.request.folder;
  void startPrompt({ owner, folder, name: run.name, replaces: run });
}

/** Resolves once the active run, if there is one, has ended. */
export async function stopRun(): Promise<void> {
  await runs.active?.stopAll();
}
