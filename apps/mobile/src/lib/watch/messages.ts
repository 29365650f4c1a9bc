import { z } from "zod";

/**
 * The protocol, which `targets/watch/PhoneSession.swift` speaks from the other side.
 *
 * The watch sends `syncList` to ask for the list, `run`, `input` with a line for `gets`, and
 * `done` with `stop` or `eof`.
 *
 * The phone sends `syncList` with the list as JSON, `output` with text (none, to show that a silent
 * script still runs), `input` with `wanted` or `cancelled`, and `done` with `Finished`, `Error` or
 * `Stopped`.
 */
export const watchMessageSchema = z.object({
  type: z.enum(["syncList", "run", "input", "output", "done"]),
  scriptId: z.string(),
  payload: z.string(),
});

export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** WatchConnectivity refuses a message over 65,536 bytes. A UTF-16 unit takes at most three. */
export const MAX_PAYLOAD_LENGTH = 16_000;

/** So many of the longest file names fit in one message. */
export const MAX_WATCH_SCRIPTS = 100;

/** Well inside the 10 s after which the watch shows "Phone not reachable". */
export const HEARTBEAT_MS = 3000;

export type WatchStatus = "unpaired" | "notInstalled" | "ready";

export interface WatchLink {
  status(): Promise<WatchStatus>;
  /** Resolves once the watch has the message. Rejects unless the watch app is in front. */
  send(message: WatchMessage): Promise<void>;
  /** Leaves a message for the watch app's next start, in place of the last one left. */
  leave(message: WatchMessage): void;
  /** `onChange` is called when the status or reachability may have changed. */
  listen(onMessage: (message: unknown) => void, onChange: () => void): () => void;
}
