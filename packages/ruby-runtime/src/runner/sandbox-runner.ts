import { fromByteArray } from "base64-js";

import type { RubyRunner, RunEvent, RunFailure, RunOptions, SandboxFrame } from "../contract.ts";
import { FOLDER_LIMIT_BYTES, FOLDER_LIMIT_FILES, TIME_LIMIT_MS } from "../limits.ts";
import { type FromPage, readFromPage, type ToPage } from "../messages.ts";
import { Countdown } from "./countdown.ts";
import { FOLDER_TOO_LARGE, FRAME_LOST, TIMED_OUT, UNAVAILABLE } from "./failures.ts";
import { FolderLedger } from "./folder-ledger.ts";
import { OutputCap } from "./output-cap.ts";

const LOAD_LIMIT_MS = 60_000;
const HALT_LIMIT_MS = 1500;

type Run = {
  id: number;
  phase: "loading" | "running" | "waiting";
  /** Everything said to the page before `started`, to say again to a page that loads later. */
  opening: ToPage[];
  clock: Countdown;
  output: OutputCap;
  folder: FolderLedger;
  /** For a selection: its file, of which the script's copy holds only the selected part. */
  partialFile?: string;
};

/** Runs scripts in the sandbox page. The limits and the run's state live here, out of Ruby's reach. */
export class SandboxRunner implements RubyRunner {
  private readonly frame: SandboxFrame;
  private readonly listeners = new Set<(event: RunEvent) => void>();
  private page: "loading" | "ready" | "lost" = "loading";
  /** Stopped runs that the page has not answered for. One that it ignores gets it replaced. */
  private readonly halting = new Map<number, Countdown>();
  private active?: Run;
  private lastId = 0;
  private suspended = false;

  constructor(frame: SandboxFrame) {
    this.frame = frame;
  }

  run(code: string, options: RunOptions = {}): void {
    if (this.active) throw new Error("A script is already running");
    const { fileName = "main.rb", firstLine = 1, files = [], folders = [] } = options;
    const run: Run = {
      id: ++this.lastId,
      phase: "loading",
      opening: [],
      clock: new Countdown(LOAD_LIMIT_MS, () => this.frameLost()),
      output: new OutputCap(),
      folder: new FolderLedger(files, folders),
      partialFile: options.firstLine === undefined ? undefined : fileName,
    };
    this.active = run;
    const size = files.reduce((sum, file) => sum + file.bytes.length, 0);
    if (size > FOLDER_LIMIT_BYTES || files.length > FOLDER_LIMIT_FILES) {
      return this.end(run, FOLDER_TOO_LARGE);
    }
    this.syncClocks();
    this.tell(run, {
      type: "run",
      run: run.id,
      code: "\n".repeat(Math.max(0, firstLine - 1)) + code,
      fileName,
      showValue: options.showValue ?? false,
      files: files.map(({ path, bytes }) => ({ path, base64: fromByteArray(bytes) })),
      folders,
    });
    if (this.page === "lost") this.reload();
  }

  sendInput(line: string | null): void {
    const run = this.active;
    if (!run) return;
    if (run.phase === "waiting") this.enter(run, "running");
    this.tell(run, { type: "input", run: run.id, line });
  }

  stop(): void {
    if (this.active) this.halt(this.active, "stopped");
  }

  subscribe(listener: (event: RunEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Takes a message from the page. Anything else is ignored. */
  receive(text: unknown): void {
    const message = readFromPage(text);
    if (!message) return;
    if (message.type === "loaded") return this.pageLoaded();
    if (message.type === "halted") {
      this.halting.get(message.run)?.setRunning(false);
      this.halting.delete(message.run);
    } else if (message.run === this.active?.id) this.advance(this.active, message);
  }

  /** The WebView died or failed to load. The next run loads it again. */
  frameLost(): void {
    this.resetPage("lost");
    const run = this.active;
    if (run) this.end(run, run.phase === "loading" ? UNAVAILABLE : FRAME_LOST);
  }

  /** No limit counts down while the app is suspended. */
  setSuspended(suspended: boolean): void {
    this.suspended = suspended;
    this.syncClocks();
  }

  private advance(run: Run, message: FromPage): void {
    switch (message.type) {
      case "unavailable":
        return this.frameLost();
      case "started":
        run.opening = [];
        run.clock.setRunning(false);
        run.clock = new Countdown(TIME_LIMIT_MS, () => this.halt(run, TIMED_OUT));
        this.enter(run, "running");
        return this.emit({ type: "started" });
      case "output":
        for (const chunk of message.chunks.flatMap((each) => run.output.admit(each))) {
          if (this.active === run) this.emit(chunk);
        }
        return;
      case "needInput":
      case "inputCancelled":
        this.enter(run, message.type === "needInput" ? "waiting" : "running");
        return this.emit({ type: message.type });
      case "folder":
        return run.folder.record(message);
      case "ended":
        if (message.report) this.emit({ type: "err", text: message.report });
        return this.end(run, message.failure ?? "finished");
    }
  }

  private pageLoaded(): void {
    this.resetPage("ready");
    const run = this.active;
    if (run?.phase === "loading") for (const message of run.opening) this.post(message);
    else if (run) this.end(run, FRAME_LOST);
  }

  private halt(run: Run, outcome: RunFailure | "stopped"): void {
    if (this.page === "ready") {
      this.halting.set(run.id, new Countdown(HALT_LIMIT_MS, () => this.reload()));
      this.post({ type: "stop", run: run.id });
    }
    this.end(run, outcome);
  }

  private end(run: Run, outcome: RunFailure | "finished" | "stopped"): void {
    if (this.active !== run) return;
    run.clock.setRunning(false);
    this.active = undefined;
    this.syncClocks();
    const changes = run.folder.changes();
    const partial = changes.written.findIndex(({ path }) => path === run.partialFile);
    if (partial >= 0) {
      changes.written.splice(partial, 1);
      this.emit({ type: "err", text: "[A selection cannot change its own file]\n" });
    }
    if (typeof outcome === "object") this.emit({ type: "error", failure: outcome, changes });
    else this.emit({ type: "done", stopped: outcome === "stopped", changes });
  }

  private reload(): void {
    this.resetPage("loading");
    this.frame.reload();
  }

  private resetPage(state: typeof this.page): void {
    this.page = state;
    for (const countdown of this.halting.values()) countdown.setRunning(false);
    this.halting.clear();
  }

  private enter(run: Run, phase: Run["phase"]): void {
    run.phase = phase;
    this.syncClocks();
  }

  private syncClocks(): void {
    this.active?.clock.setRunning(!this.suspended && this.active.phase !== "waiting");
    for (const countdown of this.halting.values()) countdown.setRunning(!this.suspended);
  }

  private tell(run: Run, message: ToPage): void {
    if (run.phase === "loading") run.opening.push(message);
    if (this.page === "ready") this.post(message);
  }

  private post(message: ToPage): void {
    this.frame.post(JSON.stringify(message));
  }

  private emit(event: RunEvent): void {
    for (const listener of Array.from(this.listeners)) listener(event);
  }
}
