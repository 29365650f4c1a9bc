import { observable, opaqueObject } from "@legendapp/state";
import type { RunFailure } from "@workbench/ruby-runtime";

import type { Block } from "@/lib/console/transcript";

export type RunRequest = {
  /** Names the screen whose console shows the run. */
  owner: string;
  code: string;
  /** The saved script that the code comes from. Other code gets an empty folder and saves nothing. */
  sourceFileId?: string;
  /** For a selection: the line on which it starts. A selection that prints nothing shows its value. */
  selectionLine?: number;
};

export type RunState = "running" | "waitingInput" | "finished" | "error" | "stopped";

export const runStateNames: Record<RunState, string> = {
  running: "Running",
  waitingInput: "Waiting for input",
  finished: "Finished",
  error: "Error",
  stopped: "Stopped",
};

export type RunSession = {
  id: string;
  request: RunRequest;
  fileName: string;
  state: RunState;
  /** Null while Ruby is still loading. */
  startedAt: number | null;
  endedAt: number | null;
  /** The script has read input, and has not been told that there is no more. */
  takesInput: boolean;
  failure: RunFailure | null;
  /** What the app has to say about the run, such as files that it could not save. */
  notes: string[];
  consoleOpen: boolean;
};

/** The present or last run. It is replaced as a whole on each change. */
export const run$ = observable<RunSession | null>(null);

/** That run's output. Opaque, so that Legend does not compare every block. */
export const output$ = observable(opaqueObject({ blocks: [] as Block[] }));

export const isActive = (run: RunSession | null) => run !== null && run.endedAt === null;
