import type { ConsoleSize, RubyRunner, RunEvent, RunOptions } from "../contract.ts";
import { Listeners } from "../runner/listeners.ts";

/** After these, a real runner waits for its caller. */
const PAUSES: RunEvent["type"][] = ["needInput", "paused", "answer", "done", "error"];

/**
 * A runner for tests. Each run emits `started` and then the given events. It pauses wherever Ruby
 * would, until it gets input, an entry or `resume`. A list without an end runs until it is stopped.
 */
export class ReplayRunner implements RubyRunner {
  readonly runs: { code: string; options?: RunOptions }[] = [];
  readonly inputs: (string | null)[] = [];
  readonly keys: string[] = [];
  readonly entries: string[] = [];
  consoleSize?: ConsoleSize;
  promptsClosed = 0;
  private readonly events: RunEvent[];
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;
  private remaining: RunEvent[] = [];
  private isRunning = false;
  private isEvaluating = false;

  constructor(events: RunEvent[]) {
    this.events = events;
  }

  run(code: string, options?: RunOptions): void {
    if (this.isRunning || this.isEvaluating) throw new Error("A script is already running");
    this.runs.push({ code, options });
    this.isRunning = true;
    this.remaining = [{ type: "started" }, ...this.events];
    void this.play();
  }

  /** There are no files to send. */
  prepare(): void {}

  sendInput(line: string | null): void {
    this.inputs.push(line);
    void this.play();
  }

  sendKey(key: string): void {
    this.keys.push(key);
    void this.play();
  }

  /** Stopping an entry ends the VM, and with it a paused run. */
  stop(): void {
    this.remaining = [];
    if (this.isEvaluating) {
      this.emit({ type: "answer", answer: { kind: "stopped" } });
    }
    if (this.isRunning) this.emit({ type: "done", stopped: true });
  }

  evaluate(code: string): void {
    this.entries.push(code);
    this.isEvaluating = true;
    void this.play();
  }

  resume(): void {
    void this.play();
  }

  closePrompt(): void {
    this.promptsClosed++;
  }

  setConsoleSize(size: ConsoleSize): void {
    this.consoleSize = size;
  }

  private async play(): Promise<void> {
    if (!this.isRunning && !this.isEvaluating) return;
    const events = this.remaining;
    await Promise.resolve();
    while (events.length > 0 && events === this.remaining) {
      const event = events.shift()!;
      this.emit(event);
      if (PAUSES.includes(event.type)) return;
    }
  }

  private emit(event: RunEvent): void {
    if (event.type === "done" || event.type === "error") this.isRunning = false;
    if (event.type === "answer") this.isEvaluating = false;
    this.listeners.emit(event);
  }
}
