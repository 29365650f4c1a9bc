import type { RunEvent, RunFailure } from "@workbench/ruby-runtime";

export const FAILURE: RunFailure = { cause: "exception", message: "boom", status: 1, places: [] };
export const ASK: RunEvent = { type: "needInput" };
export const DONE = { type: "done", stopped: false } satisfies RunEvent;
export const ERROR = { type: "error", failure: FAILURE } satisfies RunEvent;
export const out = (text: string): RunEvent => ({ type: "out", text });
