import type { RunFailure } from "../contract.ts";
import { FOLDER_LIMIT_BYTES, FOLDER_LIMIT_FILES, MEGABYTE, TIME_LIMIT_MS } from "../limits.ts";

function failure(cause: RunFailure["cause"], message: string, help: string): RunFailure {
  return { cause, message, help, status: 1, places: [] };
}

export const TIMED_OUT = failure(
  "timeout",
  `Timed out after ${TIME_LIMIT_MS / 1000} seconds`,
  "Look for a loop that never ends; time spent waiting for input does not count.",
);

export const UNAVAILABLE = failure(
  "unavailable",
  "Runtime unavailable",
  "Ruby could not be loaded; run again to retry.",
);

export const FRAME_LOST = failure(
  "crash",
  "Ruby stopped unexpectedly",
  "The device may have run short of memory; run again to restart Ruby.",
);

export const FOLDER_TOO_LARGE = failure(
  "crash",
  `The script's folder holds more than ${FOLDER_LIMIT_BYTES / MEGABYTE} MB or ${FOLDER_LIMIT_FILES} files`,
  "Move the script and the files that it needs to a folder of their own.",
);
