import { observable, opaqueObject } from "@legendapp/state";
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
  /** How the script ended. The view goes back to this when the prompt is left. */
  ending: { state: EndState; failure: RunFailure | null } | null;
  /** The user closed the console, and did not just leave it. */
  closed: boolean;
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

/** Holds the view that a run, its input and its prompt all change. */
export class RunStore {
  readonly view$;

  constructor(request: RunRequest) {
    this.view$ = observable(
      opaqueObject<RunView>({
        request,
        state: "running",
        startedAt: null,
        endedAt: null,
        takesInput: false,
        inputMode: "line",
        waitCount: 0,
        failure: null,
        ending: null,
        closed: false,
        canPrompt: false,
        prompt: null,
        replay: null,
      }),
    );
  }

  get view(): RunView {
    return this.view$.peek();
  }

  update(change: Partial<RunView>): void {
    this.view$.set(opaqueObject({ ...this.view, ...change }));
  }
}
