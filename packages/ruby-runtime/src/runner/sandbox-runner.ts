import type { Answer, ConsoleSize, RubyRunner, RunFailure } from "../contract.ts";
import type { RunOptions, SandboxFrame } from "../contract.ts";
import { TIME_LIMIT_MS } from "../limits.ts";
import { type FromPage, type MessageOf, readFromPage, type ToPage } from "../messages.ts";
import type { RubyParser } from "../parser/ruby-parser.ts";
import { unpackRecording } from "../recording.ts";
import { FRAME_LOST, timedOut, UNAVAILABLE, WEB_VIEW_UNFIT } from "./failures.ts";
import { Job } from "./job.ts";
import { Listeners } from "./listeners.ts";
import { PageLink } from "./page-link.ts";

const LOAD_LIMIT_MS = 60_000;
/** The page ends a stopped script well within this. If it stays silent, it is replaced. */
const STOP_LIMIT_MS = 3000;

type Ending = { outcome: Answer } & Partial<
  Pick<MessageOf<"ended">, "keptVm" | "scope" | "recording">
>;

const STOPPED: Ending = { outcome: { kind: "stopped" } };
const failed = (failure: RunFailure): Ending => ({ outcome: { kind: "error", failure } });

/** Runs scripts in the sandbox page. The limits and the run's state live here, out of Ruby's reach. */
export class SandboxRunner implements RubyRunner {
  readonly parser: RubyParser;
  private readonly page: PageLink;
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;
  private readonly emit = this.listeners.emit;
  private script?: Job;
  private entry?: Job;
  private isRecorded = false;
  /** The last script has ended, and its VM waits for entries. */
  private keptVm = false;
  private lastId = 0;
  private lastSerial = 0;
  private suspended = false;
  private size: ConsoleSize = { rows: 24, columns: 80 };

  constructor(frame: SandboxFrame) {
    this.page = new PageLink(frame, this.emit);
    this.parser = this.page.parser;
  }

  run(code: string, options: RunOptions = {}): void {
    if (this.active?.phase === "stopping") this.end(this.active, STOPPED);
    if (this.active) throw new Error("A script is already running");
    this.script = new Job(++this.lastId, this.suspended);
    this.script.limit(LOAD_LIMIT_MS, () => this.frameLost());
    this.isRecorded = options.record ?? false;
    this.keptVm = false;
    this.page.launch({ run: this.script.id, code, options, size: this.size });
  }

  prepare(options: RunOptions): void {
    this.page.prepare(options);
  }

  sendInput(line: string | null): void {
    if (line === null) this.resume();
    this.giveInput({ type: "input", line });
  }

  sendKey(key: string): void {
    this.giveInput({ type: "key", key });
  }

  stop(): void {
    const job = this.active;
    if (!job || job.phase === "stopping") return;
    if (job.phase === "loading") {
      this.page.post({ type: "freeVm" });
      return this.end(job, STOPPED);
    }
    this.page.post({ type: "stop", run: job.id });
    job.enter("stopping");
    this.awaitStop(job);
  }

  evaluate(code: string): void {
    if (this.active && this.active.phase !== "paused") throw new Error("Ruby is busy");
    const entry = new Job(++this.lastId, this.suspended);
    this.entry = entry;
    if (!this.script && !this.keptVm) {
      return queueMicrotask(() => this.end(entry, failed(FRAME_LOST)));
    }
    this.begin(entry);
    this.page.post({ type: "evaluate", run: entry.id, code });
  }

  resume(): void {
    const script = this.active;
    if (script?.phase !== "paused") return;
    script.enter("running");
    this.page.post({ type: "resume", run: script.id });
  }

  closePrompt(): void {
    if (!this.keptVm) return;
    this.keptVm = false;
    // An entry that still runs may have files to report, so its end frees the VM.
    if (this.entry) this.stop();
    else this.page.post({ type: "freeVm" });
  }

  setConsoleSize(size: ConsoleSize): void {
    this.size = size;
    if (this.script) this.tell(this.script, { type: "resize", size });
    else if (this.keptVm) this.page.post({ type: "resize", size });
  }

  /** Takes a message from the page. Anything else is ignored. */
  receive(text: unknown): void {
    const message = readFromPage(text);
    if (!message) return;
    if (message.type === "loaded") return this.pageLoaded();
    if (message.type === "parsed") return this.parser.receive(message);
    const job = this.active;
    if (message.run !== job?.id) return;
    if (job.phase === "stopping") this.awaitStop(job);
    this.advance(job, message);
  }

  /** The WebView died or failed to load. The next run loads it again. */
  frameLost(failure = this.active?.phase === "loading" ? UNAVAILABLE : FRAME_LOST): void {
    this.page.lost();
    this.loseVm(failed(failure));
  }

  /** No limit counts down while the app is suspended. */
  setSuspended(suspended: boolean): void {
    this.suspended = suspended;
    this.script?.setSuspended(suspended);
    this.entry?.setSuspended(suspended);
    if (suspended && this.active) this.page.post({ type: "reportFiles" });
  }

  /** While a paused script has an entry, input and Stop go to the entry. */
  private get active(): Job | undefined {
    return this.entry ?? this.script;
  }

  private advance(job: Job, message: Extract<FromPage, { run: number }>): void {
    switch (message.type) {
      case "unavailable":
        return this.pageFailed(message);
      case "started":
        this.page.settleLaunch();
        this.begin(job);
        for (const early of job.early) this.page.post(early);
        return this.emit({ type: "started" });
      case "output":
        for (const chunk of message.chunks.flatMap((each) => job.output.admit(each))) {
          if (this.active === job) this.emit(chunk);
        }
        return;
      case "inputMode":
        return this.emit({ type: "inputMode", mode: message.mode });
      case "needInput":
        if (message.question) this.emit({ type: "out", text: message.question });
        if (message.lastSerial < job.lastSerial) return;
        job.enter("waiting");
        if (job.phase === "waiting") this.emit({ type: "needInput" });
        return;
      case "inputCancelled":
        job.enter("running");
        if (job.phase === "running") this.emit({ type: "inputCancelled" });
        return;
      case "paused":
        job.enter("paused");
        if (job.phase === "paused") this.emit({ type: "paused", scope: message.scope });
        return;
      case "interrupted":
        job.interruption = message;
        return;
      case "ended":
        if (message.report) this.emit({ type: "err", text: message.report });
        return this.end(job, message);
      default:
        return this.page.project.receive(message);
    }
  }

  private begin(job: Job): void {
    job.enter("running");
    job.limit(TIME_LIMIT_MS, () => {
      job.timedOut = true;
      this.stop();
    });
  }

  private giveInput(typed: { type: "input"; line: string | null } | { type: "key"; key: string }) {
    const job = this.active;
    if (!job || job.phase === "paused") return;
    if (job.phase === "waiting") job.enter("running");
    job.lastSerial = ++this.lastSerial;
    this.tell(job, { ...typed, run: job.id, serial: job.lastSerial });
  }

  private awaitStop(job: Job): void {
    job.limit(STOP_LIMIT_MS, () => {
      this.page.reload();
      this.loseVm(STOPPED);
    });
  }

  private end(job: Job, ending: Ending): void {
    if (job !== this.active) return;
    job.enter("over");
    const { outcome } =
      job.timedOut && ending.outcome.kind === "stopped"
        ? failed(timedOut(job.interruption, job === this.script && this.isRecorded))
        : ending;
    if (job === this.entry) this.endEntry({ ...ending, outcome });
    else this.endScript({ ...ending, outcome });
  }

  private endEntry({ outcome, keptVm = false, scope }: Ending): void {
    const pausedScript = this.script;
    const wasClosed = !pausedScript && !this.keptVm;
    if (wasClosed) this.page.post({ type: "freeVm" });
    this.entry = undefined;
    this.keptVm &&= keptVm;
    this.emit({ type: "answer", answer: outcome, scope: wasClosed ? undefined : scope });
    if (pausedScript && !keptVm) this.end(pausedScript, { outcome });
  }

  private endScript({ outcome, keptVm = false, recording }: Ending): void {
    this.page.settleLaunch();
    this.script = undefined;
    this.keptVm = keptVm;
    const result = { canPrompt: keptVm, recording: recording && unpackRecording(recording) };
    if (outcome.kind === "error") this.emit({ type: "error", failure: outcome.failure, ...result });
    else this.emit({ type: "done", stopped: outcome.kind === "stopped", ...result });
  }

  private loseVm(ending: Ending): void {
    this.keptVm = false;
    if (this.active) this.end(this.active, ending);
  }

  private pageLoaded(): void {
    this.page.loaded();
    if (this.script?.phase !== "loading") this.loseVm(failed(FRAME_LOST));
  }

  private pageFailed({ reason, runsWasm }: MessageOf<"unavailable">): void {
    if (runsWasm && this.page.retryLaunch()) return;
    this.emit({ type: "err", text: `${reason}\n` });
    this.frameLost(runsWasm ? undefined : WEB_VIEW_UNFIT);
  }

  private tell(job: Job, message: ToPage): void {
    if (job.phase === "loading") job.early.push(message);
    else this.page.post(message);
  }
}
