import { observable, opaqueObject } from "@legendapp/state";
import type { RubyRunner, RunEvent, RunFailure } from "@workbench/ruby-runtime";

import type { Stream } from "@/lib/console/line";
import { Transcript, type Block } from "@/lib/console/transcript";
import { newId } from "@/lib/ids";

import { fileById } from "../files/file-index";
import type { ProjectRequest, ProjectRun } from "../project/project-run";

export type RunRequest = ProjectRequest & {
  /** Names the screen whose console shows the run. Without one, no console opens. */
  owner?: string;
  /** What the run bar calls code that has no file. */
  name?: string;
  /** All of the script's input. After these lines `gets` returns nil, so the run never waits. */
  input?: string[];
};

export type EndState = "finished" | "error" | "stopped";
export type RunState = "running" | "waitingInput" | EndState;

export const runStateNames = {
  running: "Running",
  waitingInput: "Waiting for input",
  finished: "Finished",
  error: "Error",
  stopped: "Stopped",
} as const satisfies Record<RunState, string>;

/** Everything about a run but its output, as one value. */
export type RunView = {
  request: RunRequest;
  state: RunState;
  /** Null while Ruby is still loading. */
  startedAt: number | null;
  endedAt: number | null;
  /** The script has read input, and has not been told that there is no more. */
  takesInput: boolean;
  failure: RunFailure | null;
};

export type RunResult = {
  state: EndState;
  failure: RunFailure | null;
  /** What the script wrote to standard output, without errors and echoed input. */
  stdout: string;
};

export const isActive = (run: RunView | null | undefined) => run?.endedAt === null;

/** One run of a script: its state, its output and events, its input, and its result. */
export class RunSession {
  readonly id = newId();
  readonly request: RunRequest;
  readonly project: ProjectRun;
  readonly view$;
  /** Opaque, so that Legend does not compare every block. */
  readonly output$ = observable(opaqueObject({ blocks: [] as Block[] }));
  /** Resolves when the run has ended, and never rejects. */
  readonly result: Promise<RunResult>;
  stopRequested = false;
  private resolveResult!: (result: RunResult) => void;
  private readonly runner: RubyRunner;
  private readonly listeners = new Set<(event: RunEvent) => void>();
  private readonly transcript = new Transcript();
  private stdout = "";
  /** Lines sent before the script asked for them. Each is echoed when it is read. */
  private readonly typedAhead: string[];
  private unsubscribe?: () => void;

  constructor(runner: RubyRunner, request: RunRequest, project: ProjectRun) {
    this.runner = runner;
    this.request = request;
    this.project = project;
    this.typedAhead = [...(request.input ?? [])];
    this.result = new Promise((resolve) => (this.resolveResult = resolve));
    this.view$ = observable(
      opaqueObject<RunView>({
        request,
        state: "running",
        startedAt: null,
        endedAt: null,
        takesInput: false,
        failure: null,
      }),
    );
  }

  get view(): RunView {
    return this.view$.peek();
  }

  get name(): string {
    return this.request.name ?? fileById(this.request.sourceFileId ?? "")?.name ?? "main.rb";
  }

  /** Hands the code to the runner, which must be idle. The controller calls it once. */
  begin(): void {
    const { request } = this;
    this.unsubscribe = this.runner.subscribe((event) => this.receive(event));
    this.runner.run(request.code, {
      ...this.project.options,
      firstLine: request.selectionLine,
      showValue: request.selectionLine !== undefined,
    });
  }

  /** The listener hears each of this run's events after the view has taken it in. */
  subscribe(listener: (event: RunEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Answers `gets` with a line, now or when the script next asks. */
  sendLine(line: string): void {
    if (this.view.state === "waitingInput") {
      this.update({ state: "running" });
      this.deliver(line);
    } else {
      this.typedAhead.push(line);
    }
  }

  /** After the lines typed so far, `gets` returns nil. */
  endInput(): void {
    if (!isActive(this.view)) return;
    for (const line of this.typedAhead.splice(0)) this.deliver(line);
    this.update({ state: "running", takesInput: false });
    this.runner.sendInput(null);
  }

  /** Does nothing once the run has ended, so it can never stop a later run. */
  stop(): void {
    if (!isActive(this.view)) return;
    this.stopRequested = true;
    this.runner.stop();
  }

  /** What the console shows, as plain text. */
  outputText(): string {
    return this.transcript.text();
  }

  private receive(event: RunEvent): void {
    this.project.receive(event);
    this.apply(event);
    for (const listener of this.listeners) listener(event);
  }

  private apply(event: RunEvent): void {
    switch (event.type) {
      case "started":
        return this.update({ startedAt: Date.now() });
      case "out":
        this.stdout += event.text;
        return this.show("out", event.text);
      case "err":
        return this.show("err", event.text);
      case "needInput":
        return this.awaitInput();
      case "inputCancelled":
        return this.update({ state: "running" });
      case "done":
        return void this.end(event.stopped ? "stopped" : "finished", null);
      case "error":
        return void this.end("error", event.failure);
    }
  }

  private awaitInput(): void {
    this.update({ state: "waitingInput", takesInput: true });
    const line = this.typedAhead.shift();
    if (line !== undefined) this.sendLine(line);
    else if (this.view.request.input) this.endInput();
  }

  private async end(state: EndState, failure: RunFailure | null): Promise<void> {
    this.unsubscribe?.();
    await this.project.stored();
    this.update({ state, failure, endedAt: Date.now(), takesInput: false });
    this.resolveResult({ state, failure, stdout: this.stdout });
  }

  private deliver(line: string): void {
    this.show("in", `${line}\n`);
    this.runner.sendInput(line);
  }

  private show(stream: Stream, text: string): void {
    this.transcript.write(stream, text);
    this.output$.set(opaqueObject({ blocks: this.transcript.output().blocks }));
  }

  private update(change: Partial<RunView>): void {
    this.view$.set(opaqueObject({ ...this.view, ...change }));
  }
}
