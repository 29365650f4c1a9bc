import type { Place, RunFailure } from "../contract.ts";
import { TIME_LIMIT_MS } from "../limits.ts";

function failure(cause: RunFailure["cause"], message: string, help: string): RunFailure {
  return { cause, message, help, status: 1, places: [] };
}

const LIMIT = `${TIME_LIMIT_MS / 1000} seconds`;

export type Interruption = { places: Place[]; sleptMs: number };

export function timedOut({ places, sleptMs }: Interruption, wasRecorded: boolean): RunFailure {
  const help = timeoutAdvice(sleptMs, wasRecorded);
  return { ...failure("timeout", `Timed out after ${LIMIT}`, help), places };
}

function timeoutAdvice(sleptMs: number, wasRecorded: boolean): string {
  if (sleptMs > TIME_LIMIT_MS / 2) {
    return `Most of that time went on sleep, which counts toward the ${LIMIT}: sleep less.`;
  }
  if (wasRecorded) {
    return "Step through makes a script much slower: if Run finishes, give it less to do; if not, look for a loop that never ends.";
  }
  return "The script was still working: look for a loop that never ends, or give it less to do.";
}

export const UNAVAILABLE = failure(
  "unavailable",
  "Runtime unavailable",
  "Ruby could not be loaded; run again to retry. If that fails, free some storage, and on Android update Android System WebView.",
);

export const WEB_VIEW_UNFIT = failure(
  "unavailable",
  "Runtime unavailable",
  "This phone does not let the app run WebAssembly, which Ruby needs. On Android, update Android System WebView to version 97 or later in the Play Store; on an iPhone, exclude this app from Lockdown Mode.",
);

export const FRAME_LOST = failure(
  "crash",
  "Ruby stopped unexpectedly",
  "The device may have run short of memory; run again to restart Ruby.",
);
