import type { InputMode, RunFailure } from "@workbench/ruby-runtime";

import type { Prompt } from "./prompt";
import type { RunRequest } from "./run-session";
import type { StepReplay } from "./step-replay";

export type EndState = "finished" | "error" | "stopped";

/** The prompt waits for an entry in "paused", at `binding.irb`, and in "ready", after the script. */
export type RunState = "running" | "waitingInput" | "paused" | "ready" | EndState;

export const runStateNames = {
  running: "Running",
  waitingInput: "Waiting for input",
  paused: "Paused",
  ready: "Ready",
  finished: "Finished",
  error: "Error",
  stopped: "Stopped",
} as const satisfies Record<RunState, string>;

/** Everything about a run but its output, as one value. */
export type RunView = {
  request: RunRequest;
  state: RunState;
  /** Null while Ruby is still loading. */
  startedAt: number | null;
  endedAt: number | null;
  /** The script or entry has read input, and has not been told that there is no more. */
  takesInput: boolean;
  inputMode: InputMode;
  /** Rises each time that Ruby starts to wait for the user. */
  waitCount: number;
  /** The script's, or else the last entry's. */
  failure: RunFailure | null;
  /** The script has ended, and its variables are still there. */
  canPrompt: boolean;
  /** Null until the prompt is opened. */
  prompt: Prompt | null;
  replay: StepReplay | null;
};

/** Ruby is in the middle of the script or of an entry, and not at the prompt. */
export const isBusy = (run: RunView | null | undefined) =>
  run?.state === "running" || run?.state === "waitingInput";

/** There is something to stop. */
export const isActive = (run: RunView | null | undefined) => isBusy(run) || run?.state === "paused";
