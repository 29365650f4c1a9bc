import type { RunEvent } from "@workbench/ruby-runtime";

import { explain, Refusal } from "@/lib/refusal";
import { HEARTBEAT_MS, type WatchLink } from "@/lib/watch/messages";
import { Outbox } from "@/lib/watch/outbox";

import { readText } from "../files/file-actions";
import { fileById } from "../files/file-index";
import { rubyRunner } from "../run/ruby-runner";
import { closeConsole, endInput, sendLine, startRun, stopRun } from "../run/run";
import { isActive, run$ } from "../run/run-session";

const OWNER = "watch";
const BUSY = "Another script is running on your iPhone.";

/** Colours and cursor movement, which the watch would show as text. */
// oxlint-disable-next-line no-control-regex
const ESCAPES = /\x1b\[[\d;?]*[@-~]/g;

/** One run that the watch asked for, and all that the phone tells it about that run. */
export class WatchRun {
  readonly outbox: Outbox;
  /** Set for as long as the script runs. */
  private detach?: () => void;

  constructor(link: WatchLink, scriptId: string) {
    this.outbox = new Outbox(link, scriptId);
  }

  async start(appIsOpen: boolean): Promise<void> {
    try {
      // iOS wakes the app for a message, but not the web view in which Ruby runs.
      if (!appIsOpen) throw new Refusal("Open Ruby Script Learning on your iPhone first.");
      const script = fileById(this.outbox.scriptId);
      if (!script?.onWatch) throw new Refusal("This script was deleted or taken off the watch.");
      const { text } = await readText(script);
      if (isActive(run$.peek())) throw new Refusal(BUSY);
      const began = await startRun({ owner: OWNER, code: text, sourceFileId: script.id });
      if (!began) throw new Refusal("Your iPhone could not start the script. Try again.");
      if (!isActive(run$.peek())) throw new Refusal(run$.peek()?.failure?.message);
      this.attach();
    } catch (error) {
      this.outbox.post("output", explain(error, "Could not read the script."));
      this.outbox.post("done", "Error");
    }
  }

  answer(line: string): void {
    if (!this.detach) return;
    this.outbox.post("output", `${line}\n`);
    sendLine(line);
  }

  endInput(): void {
    if (this.detach) endInput();
  }

  /** The watch has stopped the script or moved on, and is told nothing more. */
  abandon(): void {
    this.outbox.discard();
    if (!this.detach) return;
    this.detach();
    stopRun();
    closeConsole(OWNER);
  }

  private attach(): void {
    const unsubscribe = rubyRunner.subscribe((event) => this.relay(event));
    const heartbeat = setInterval(() => {
      // The watch expects nothing while it is the user's turn, but may not have been told so yet.
      if (run$.peek()?.state === "waitingInput") void this.outbox.flush();
      else this.outbox.post("output", "");
    }, HEARTBEAT_MS);
    this.detach = () => {
      this.detach = undefined;
      unsubscribe();
      clearInterval(heartbeat);
    };
  }

  private relay(event: RunEvent): void {
    switch (event.type) {
      case "out":
      case "err":
        return this.outbox.post("output", event.text.replace(ESCAPES, ""));
      case "needInput":
        if (run$.peek()?.state === "waitingInput") this.outbox.post("input", "wanted");
        return;
      case "inputCancelled":
        return this.outbox.post("input", "cancelled");
      case "done":
        return this.finish(event.stopped ? "Stopped" : "Finished");
      case "error": {
        const { cause, message } = event.failure;
        // Ruby has reported these two itself.
        if (cause !== "exception" && cause !== "syntax") this.outbox.post("output", `\n${message}`);
        return this.finish("Error");
      }
    }
  }

  private finish(state: "Finished" | "Error" | "Stopped"): void {
    this.detach?.();
    this.outbox.post("done", state);
    // No screen shows this console. Closed, it lets a file that could not be saved be announced.
    closeConsole(OWNER);
  }
}
