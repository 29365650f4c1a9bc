import type { InputMode, RubyRunner } from "@workbench/ruby-runtime";

import { isBusy, type RunStore } from "./run-view";
import type { Terminal } from "./terminal";

/** The standard input of a run and of the entries at its prompt. */
export class RunInput {
  /** Lines sent before Ruby asked for them. Each is echoed when `gets` or the prompt reads it. */
  readonly typedAhead: string[];
  private ended = false;
  private readonly runner: RubyRunner;
  private readonly store: RunStore;
  private readonly terminal: Terminal;

  constructor(runner: RubyRunner, store: RunStore, terminal: Terminal) {
    this.runner = runner;
    this.store = store;
    this.terminal = terminal;
    this.typedAhead = [...(store.view.request.input ?? [])];
  }

  /** Answers `gets`, now or when Ruby next asks. */
  sendLine(line: string): void {
    if (this.store.view.state !== "waitingInput") return void this.typedAhead.push(line);
    this.store.update({ state: "running" });
    this.deliver(line);
  }

  sendKey(key: string): void {
    if (!isBusy(this.store.view)) return;
    this.store.update({ state: "running" });
    this.runner.sendKey(key);
  }

  /** After the lines typed so far, `gets` returns nil. */
  end(): void {
    if (!isBusy(this.store.view)) return;
    for (const line of this.typedAhead.splice(0)) this.deliver(line);
    this.ended = true;
    this.store.update({ state: "running", takesInput: false });
    this.runner.sendInput(null);
  }

  /** Each entry at the prompt starts with its input open, and by the line. */
  reset(): void {
    this.ended = false;
    this.store.update({ takesInput: false, inputMode: "line" });
  }

  onMode(inputMode: InputMode): void {
    const takesKeys = inputMode === "key" && !this.ended;
    this.store.update({ inputMode, takesInput: this.store.view.takesInput || takesKeys });
  }

  onNeeded(): void {
    if (this.ended) return;
    const { waitCount, request } = this.store.view;
    this.store.update({ state: "waitingInput", takesInput: true, waitCount: waitCount + 1 });
    const line = this.typedAhead.shift();
    if (line !== undefined) this.sendLine(line);
    else if (request.input) this.end();
  }

  private deliver(line: string): void {
    this.terminal.write("in", this.store.view.inputMode === "line" ? `${line}\n` : "");
    this.runner.sendInput(line);
  }
}
