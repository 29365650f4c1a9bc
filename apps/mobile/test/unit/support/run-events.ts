import type { RunEvent, RunFailure } from "@workbench/ruby-runtime";
import { NO_CHANGES } from "@workbench/ruby-runtime/testing";

/** What every `done`, `error` and `answer` event has. */
export const ENDING = { changes: NO_CHANGES };

export const FAILURE: RunFailure = { cause: "exception", message: "boom", status: 1, places: [] };
export const ASK: RunEvent = { type: "needInput" };
export const DONE = { type: "done", stopped: false, ...ENDING } satisfies RunEvent;
export const ERROR = { type: "error", failure: FAILURE, ...ENDING } satisfies RunEvent;
export const out = (text: string): RunEvent => ({ type: "out", text });
