import type { FolderChanges, RubyRunner, RunEvent, RunOptions } from "../contract.ts";

export const NO_CHANGES: FolderChanges = { written: [], createdFolders: [], deleted: [] };

/**
 * A runner for tests. Each run emits `started` and then the given events, pausing after `needInput`
 * until a line is sent. A list without `done` or `error` runs until it is stopped.
 */
export class ReplayRunner implements RubyRunner {
  readonly runs: { code: string; options?: RunOptions }[] = [];
  readonly inputs: (string | null)[] = [];
  private readonly events: RunEvent[];
  private readonly listeners = new Set<(event: RunEvent) => void>();
  private remaining?: RunEvent[];

  constructor(events: RunEvent[]) {
    this.events = events;
  }

  run(code: string, options?: RunOptions): void {
    if (this.remaining) throw new Error("A script is already running");
    this.runs.push({ code, options });
    this.remaining = [{ type: "started" }, ...this.events];
    void this.play();
  }

  sendInput(line: string | null): void {
    this.inputs.push(line);
    void this.play();
  }

  stop(): void {
    if (this.remaining) this.emit({ type: "done", stopped: true, changes: NO_CHANGES });
  }

  subscribe(listener: (event: RunEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async play(): Promise<void> {
    const events = this.remaining;
    await Promise.resolve();
    while (events?.length && events === this.remaining) {
      const event = events.shift()!;
      this.emit(event);
      if (event.type === "needInput") return;
    }
  }

  private emit(event: RunEvent): void {
    if (event.type === "done" || event.type === "error") this.remaining = undefined;
    for (const listener of Array.from(this.listeners)) listener(event);
  }
}
