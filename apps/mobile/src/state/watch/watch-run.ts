import { KEYS, type RunEvent } from "@workbench/ruby-runtime";

import { isReportedByRuby } from "@/lib/console/failure";
import { explain, Refusal } from "@/lib/refusal";
import { HEARTBEAT_MS, type WatchLink } from "@/lib/watch/messages";
import { Outbox } from "@/lib/watch/outbox";

import { readText } from "../files/file-actions";
import { fileById } from "../files/file-index";
import { runs, startRun } from "../run/run";
import type { RunSession } from "../run/run-session";
import { runStateNames } from "../run/run-view";

const BUSY = "Another script is running on your iPhone.";

/** Colours and cursor movement, which the watch would show as text. */
// oxlint-disable-next-line no-control-regex
const ESCAPES = /\x1b\[[\d;?]*[@-~]/g;

/** One run that the watch asked for, and all that the phone tells it about that run. */
export class WatchRun {
  readonly outbox: Outbox;
  /** Set for as long as the script runs. */
  private run?: RunSession;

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
      if (runs.active) throw new Refusal(BUSY);
      const run = await startRun({ code: text, sourceFileId: script.id });
      if (!run) throw new Refusal("Your iPhone could not start the script. Try again.");
      void this.follow(run);
    } catch (error) {
      this.outbox.post("output", explain(error, "Could not read the script."));
      this.outbox.post("done", "Error");
    }
  }

  /** For `getch`, the answer's first character is the key. */
  answer(line: string): void {
    if (!this.run) return;
    const { inputMode } = this.run.view;
    if (inputMode === "key") return this.run.input.sendKey([...line][0] ?? KEYS.return);
    if (inputMode === "line") this.outbox.post("output", `${line}\n`);
    this.run.sendLine(line);
  }

  endInput(): void {
    this.run?.input.end();
  }

  /** The watch has stopped the script or moved on, and is told nothing more. */
  async abandon(): Promise<void> {
    const { run } = this;
    this.run = undefined;
    this.outbox.discard();
    run?.stop();
    await run?.result;
  }

  private async follow(run: RunSession): Promise<void> {
    this.run = run;
    const unsubscribe = run.subscribe((event) => this.relay(event));
    const heartbeat = setInterval(() => {
      // The watch expects nothing while it is the user's turn, but may not have been told so yet.
      if (run.view.state === "waitingInput") void this.outbox.flush();
      else this.outbox.post("output", "");
    }, HEARTBEAT_MS);

    const { state, failure } = await run.result;
    unsubscribe();
    clearInterval(heartbeat);
    const abandoned = !this.run;
    if (abandoned) return;
    this.run = undefined;
    if (failure && !isReportedByRuby(failure)) this.outbox.post("output", `\n${failure.message}`);
    this.outbox.post("done", runStateNames[state]);
  }

  private relay(event: RunEvent): void {
    if (!this.run) return;
    switch (event.type) {
      case "out":
      case "err":
        return this.outbox.post("output", event.text.replace(ESCAPES, ""));
      case "needInput":
        if (this.run.view.state === "waitingInput") this.outbox.post("input", "wanted");
        return;
      case "inputCancelled":
        return this.outbox.post("input", "cancelled");
    }
  }
}
