import { when } from "@legendapp/state";
import type { Span } from "@workbench/ruby-editor";
import type { Place, RubyRunner, RunEvent, RunFailure } from "@workbench/ruby-runtime";

import { OutputLog } from "@/lib/console/output-log";
import { nameOf } from "@/lib/files/paths";

import type { OpenFilesSnapshot } from "../editor/open-files";
import type { FileLine } from "../editor/show-file";
import { fileById } from "../files/file-index";
import type { ProjectRequest, ProjectRun } from "../project/project-run";
import { PromptController } from "./prompt-controller";
import { RunInput } from "./run-input";
import { isActive, isBusy, RunStore, type EndState, type RunView } from "./run-view";
import { StepReplay } from "./step-replay";
import { Terminal } from "./terminal";

export type RunRequest = ProjectRequest & {
  /** Names the screen whose console shows the run. Without one, no console opens. */
  owner?: string;
  /** What the run bar calls code that has no file. */
  name?: string;
  /** All of the script's input. After these lines `gets` returns nil, so the run never waits. */
  input?: string[];
  /** Records the run, to step through it afterwards. */
  record?: boolean;
  /** Opens the prompt at once. */
  opensPrompt?: boolean;
  /** The run whose VM was ended at its prompt. This one goes on in the same console. */
  replaces?: RunSession;
  /** The open files as they were at the start, from which lines are followed through later edits. */
  asOf?: OpenFilesSnapshot;
  /** Where in its file a selection was at the start. */
  selection?: Span;
};

export type RunResult = {
  state: EndState;
  failure: RunFailure | null;
  /** What the script wrote to standard output, without errors and echoed input. */
  stdout: string;
};

/** Ruby halts at these and the user may close the app, so they show only once its files are stored. */
const HALTS: RunEvent["type"][] = ["needInput", "paused", "answer", "done", "error"];

/** One run of a script, from its start to its result. Its input and its prompt are parts of it. */
export class RunSession {
  readonly request: RunRequest;
  readonly project: ProjectRun;
  readonly terminal: Terminal;
  readonly input: RunInput;
  readonly promptController: PromptController;
  readonly view$;
  /** Resolves when the script has ended and its files are stored. Never rejects. */
  readonly result: Promise<RunResult>;
  stopRequested = false;
  private resolveResult!: (result: RunResult) => void;
  private readonly runner: RubyRunner;
  private readonly store: RunStore;
  private readonly listeners = new Set<(event: RunEvent) => void>();
  private readonly backlog: RunEvent[] = [];
  private stdout = "";
  private unsubscribe?: () => void;

  constructor(runner: RubyRunner, request: RunRequest, project: ProjectRun) {
    this.runner = runner;
    this.request = request;
    this.project = project;
    this.store = new RunStore(request);
    this.view$ = this.store.view$;
    this.terminal = request.replaces?.terminal ?? new Terminal();
    this.terminal.log = request.record ? new OutputLog() : undefined;
    this.input = new RunInput(runner, this.store, this.terminal);
    this.promptController = new PromptController(runner, this.store, this.terminal, this.input);
    this.result = new Promise((resolve) => (this.resolveResult = resolve));
  }

  get view(): RunView {
    return this.view$.peek();
  }

  /** Tracked inside a Legend selector. */
  get name(): string {
    const { name, sourceFileId = "" } = this.request;
    const { fileName = "main.rb" } = this.project.options;
    return name ?? fileById(sourceFileId)?.name ?? nameOf(fileName);
  }

  /** The request that opened this console, before any VM was replaced. */
  get firstRequest(): RunRequest {
    return this.request.replaces?.firstRequest ?? this.request;
  }

  /** The line of the user's file that a place names, if it is in one. */
  lineAt({ path, line }: Place): FileLine | undefined {
    const file = this.project.fileAt(path);
    return file && { fileId: file.id, line, asOf: this.request.asOf };
  }

  /** Hands the code to the runner, which must be idle. The controller calls it once. */
  begin(): void {
    const { code, selectionLine, owner, record } = this.request;
    this.unsubscribe = this.runner.subscribe((event) => this.receive(event));
    this.runner.run(code, {
      ...this.project.options,
      firstLine: selectionLine,
      showValue: selectionLine !== undefined,
      stopWhenInputEnds: true,
      allowPrompt: owner !== undefined,
      record,
    });
  }

  /** The listener hears each of this run's events after the view has taken it in. */
  subscribe(listener: (event: RunEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Gives a line to `gets` or to the prompt, now or when one of them next asks. */
  sendLine(line: string): void {
    if (!this.promptController.enter(line)) this.input.sendLine(line);
  }

  /** Stops the entry that runs, or else the script. It can never stop a later run. */
  stop(): void {
    if (!isActive(this.view)) return;
    this.stopRequested = true;
    this.input.typedAhead.length = 0;
    this.runner.stop();
  }

  /** Stops an entry, then the script that is paused under it, and resolves when both have ended. */
  async stopAll(): Promise<void> {
    this.stop();
    await when(() => !isBusy(this.view$.get()));
    this.stop();
    await this.result;
  }

  endReplay(): void {
    if (this.view.replay) this.store.update({ replay: null });
  }

  /** Ends the input, and frees the VM as soon as the script has ended. */
  close(): void {
    this.store.update({ closed: true, replay: null });
    if (!isBusy(this.view)) this.promptController.leave();
    else if (this.view.ending) this.stop();
    else this.input.end();
  }

  reopen(): void {
    if (this.view.closed) this.store.update({ closed: false });
  }

  /** Lets go of the runner, so that the next run can have it. Nothing may be active. */
  release(): void {
    this.promptController.leave();
    this.unsubscribe?.();
  }

  private receive(event: RunEvent): void {
    this.project.receive(event);
    this.backlog.push(event);
    if (this.backlog.length === 1) void this.applyBacklog();
  }

  private async applyBacklog(): Promise<void> {
    for (const event of this.backlog) {
      const halts = HALTS.includes(event.type);
      if (halts) await this.project.stored();
      this.apply(event);
      if (halts) this.terminal.flush();
      for (const listener of this.listeners) listener(event);
    }
    this.backlog.length = 0;
  }

  private apply(event: RunEvent): void {
    switch (event.type) {
      case "started":
        return this.store.update({ startedAt: Date.now() });
      case "out":
        if (!this.view.ending) this.stdout += event.text;
        return this.terminal.write("out", event.text);
      case "err":
        return this.terminal.write("err", event.text);
      case "inputMode":
        return this.input.onMode(event.mode);
      case "needInput":
        return this.input.onNeeded();
      case "inputCancelled":
        return this.store.update({ state: "running" });
      case "paused":
        return this.promptController.onPaused(event.scope);
      case "answer":
        return this.promptController.onAnswer(event.answer, event.scope);
      case "done":
      case "error":
        return this.end(event);
    }
  }

  private end(event: Extract<RunEvent, { type: "done" | "error" }>): void {
    const { canPrompt = false, recording } = event;
    const failure = event.type === "error" ? event.failure : null;
    const state = event.type === "error" ? "error" : event.stopped ? "stopped" : "finished";
    const { log } = this.terminal;
    this.terminal.log = undefined;
    this.resolveResult({ state, failure, stdout: this.stdout });
    this.store.update({
      ending: { state, failure },
      endedAt: Date.now(),
      takesInput: false,
      canPrompt,
    });

    if (this.request.opensPrompt && canPrompt) {
      this.store.update({ failure: this.request.replaces?.view.failure ?? null });
      return this.promptController.fetchScope();
    }
    const start = state === "finished" ? "first" : "last";
    const replay = recording && log ? new StepReplay(recording, log, start) : null;
    this.input.typedAhead.length = 0;
    this.store.update({ state, failure, prompt: null, replay });
    if (this.view.closed) this.promptController.leave();
  }
}
