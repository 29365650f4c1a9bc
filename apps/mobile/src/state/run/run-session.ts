import { observable, opaqueObject, when } from "@legendapp/state";
import type { Span } from "@workbench/ruby-editor";
import type { Place, RubyRunner, RunEvent, RunFailure } from "@workbench/ruby-runtime";

import type { Stream } from "@/lib/console/line";
import { OutputLog } from "@/lib/console/output-log";

import type { OpenFilesSnapshot } from "../editor/open-files";
import type { FileLine } from "../editor/show-file";
import { fileById } from "../files/file-index";
import type { ProjectRequest, ProjectRun } from "../project/project-run";
import { Prompt } from "./prompt";
import { isActive, isBusy, type EndState, type RunView } from "./run-view";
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

/** The user may close the app at these, so they wait until what the script wrote is stored. */
const SHOWN_ONCE_STORED: RunEvent["type"][] = ["needInput", "paused", "answer", "done", "error"];

type EventOf<Type> = Extract<RunEvent, { type: Type }>;

/** One run of a script and the entries at its prompt: state, output, events, input and result. */
export class RunSession {
  readonly request: RunRequest;
  readonly project: ProjectRun;
  readonly terminal: Terminal;
  readonly view$;
  /** Resolves when the script has ended and its files are stored. Never rejects. */
  readonly result: Promise<RunResult>;
  stopRequested = false;
  /** The user closed the console, and did not just leave it. */
  closed = false;
  private resolveResult!: (result: RunResult) => void;
  private ending?: Pick<RunResult, "state" | "failure">;
  private readonly runner: RubyRunner;
  private readonly listeners = new Set<(event: RunEvent) => void>();
  private readonly log?: OutputLog;
  private stdout = "";
  /** Lines sent before Ruby asked for them. Each is echoed when `gets` or the prompt reads it. */
  private readonly typedAhead: string[];
  private inputEnded = false;
  private readonly backlog: RunEvent[] = [];
  private unsubscribe?: () => void;

  constructor(runner: RubyRunner, request: RunRequest, project: ProjectRun) {
    this.runner = runner;
    this.request = request;
    this.project = project;
    this.terminal = request.replaces?.terminal ?? new Terminal();
    this.log = request.record ? new OutputLog() : undefined;
    this.typedAhead = [...(request.input ?? [])];
    this.result = new Promise((resolve) => (this.resolveResult = resolve));
    this.view$ = observable(
      opaqueObject<RunView>({
        request,
        state: "running",
        startedAt: null,
        endedAt: null,
        takesInput: false,
        inputMode: "line",
        waitCount: 0,
        failure: null,
        canPrompt: false,
        prompt: request.opensPrompt ? new Prompt(this.terminal) : null,
        replay: null,
      }),
    );
  }

  get view(): RunView {
    return this.view$.peek();
  }

  /** Tracked inside a Legend selector. */
  get name(): string {
    return this.request.name ?? fileById(this.request.sourceFileId ?? "")?.name ?? "main.rb";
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
    const { state, prompt } = this.view;
    if (state === "waitingInput") {
      this.update({ state: "running" });
      this.deliver(line);
    } else if (prompt && state !== "running") {
      this.update({ failure: null });
      this.evaluate(prompt.addLines(line));
    } else {
      this.typedAhead.push(line);
    }
  }

  sendKey(key: string): void {
    if (!isBusy(this.view)) return;
    this.update({ state: "running" });
    this.runner.sendKey(key);
  }

  /** After the lines typed so far, `gets` returns nil. */
  endInput(): void {
    if (!isBusy(this.view)) return;
    for (const line of this.typedAhead.splice(0)) this.deliver(line);
    this.inputEnded = true;
    this.update({ state: "running", takesInput: false });
    this.runner.sendInput(null);
  }

  /** Stops the entry that runs, or else the script. It can never stop a later run. */
  stop(): void {
    if (!isActive(this.view)) return;
    this.stopRequested = true;
    this.typedAhead.length = 0;
    this.runner.stop();
  }

  /** Stops an entry, then the script that is paused under it, and resolves when both have ended. */
  async stopAll(): Promise<void> {
    this.stop();
    await when(() => !isBusy(this.view$.get()));
    this.stop();
    await this.result;
  }

  /** Goes on at the prompt after the script has ended. */
  openPrompt(): void {
    if (!this.view.canPrompt || this.view.prompt) return;
    this.update({ prompt: new Prompt(this.terminal), replay: null, failure: null });
    this.evaluate("");
  }

  /** Lets a script that is paused at `binding.irb` go on. */
  resume(): void {
    if (this.view.state !== "paused") return;
    this.update({ state: "running", prompt: null, failure: null });
    this.runner.resume();
    if (this.closed) this.endInput();
  }

  endReplay(): void {
    if (this.view.replay) this.update({ replay: null });
  }

  /** Ends the input, and frees the VM as soon as the script has ended. */
  close(): void {
    this.closed = true;
    this.endReplay();
    if (this.view.state === "paused") this.resume();
    else if (!this.ending) this.endInput();
    else if (isBusy(this.view)) this.stop();
    else this.release();
  }

  /** Lets go of the runner and of the VM that was kept for the prompt. Nothing may be active. */
  release(): void {
    if (this.view.canPrompt) this.runner.closePrompt();
    this.unsubscribe?.();
    this.update({ ...this.ending, takesInput: false, canPrompt: false, prompt: null });
  }

  private receive(event: RunEvent): void {
    this.project.receive(event);
    this.backlog.push(event);
    if (this.backlog.length === 1) void this.applyBacklog();
  }

  private async applyBacklog(): Promise<void> {
    for (const event of this.backlog) {
      if (SHOWN_ONCE_STORED.includes(event.type)) await this.project.stored();
      this.apply(event);
      for (const listener of this.listeners) listener(event);
    }
    this.backlog.length = 0;
  }

  private apply(event: RunEvent): void {
    switch (event.type) {
      case "started":
        return this.update({ startedAt: Date.now() });
      case "out":
        if (!this.ending) this.stdout += event.text;
        return this.show("out", event.text);
      case "err":
        return this.show("err", event.text);
      case "inputMode": {
        const takesKeys = event.mode === "key" && !this.inputEnded;
        return this.update({
          inputMode: event.mode,
          takesInput: this.view.takesInput || takesKeys,
        });
      }
      case "needInput":
        return this.awaitInput();
      case "inputCancelled":
        return this.update({ state: "running" });
      case "paused": {
        const prompt = new Prompt(this.terminal);
        prompt.enterScope(event.scope);
        this.update({ prompt });
        return this.awaitEntry();
      }
      case "answer":
        return this.endEntry(event);
      case "done":
      case "error":
        return this.endScript(event);
    }
  }

  private awaitInput(): void {
    if (this.inputEnded) return;
    this.awaitUser({ state: "waitingInput", takesInput: true });
    if (this.view.state === "waitingInput" && this.request.input) this.endInput();
  }

  private awaitEntry(): void {
    this.inputEnded = false;
    const state = this.ending ? "ready" : "paused";
    this.awaitUser({ state, takesInput: false, inputMode: "line" });
    if (this.closed) this.close();
  }

  private awaitUser(change: Partial<RunView>): void {
    this.terminal.flush();
    this.update({ ...change, waitCount: this.view.waitCount + 1 });
    const line = this.typedAhead.shift();
    if (line !== undefined) this.sendLine(line);
  }

  private evaluate(code: string): void {
    this.update({ state: "running" });
    this.runner.evaluate(code);
  }

  private endEntry({ answer, scope }: EventOf<"answer">): void {
    this.view.prompt?.showAnswer(answer, scope);
    if (answer.kind === "error") this.update({ failure: answer.failure });
    if (!scope) this.loseVm();
    else if (answer.kind === "exit") this.leavePrompt();
    else this.awaitEntry();
  }

  /** Under a paused script this does nothing, since the script's own last event follows. */
  private loseVm(): void {
    if (!this.ending) return;
    const { failure } = this.view;
    this.ending = { state: failure ? "error" : "stopped", failure };
    this.release();
  }

  private leavePrompt(): void {
    if (this.ending) return this.release();
    this.update({ state: "paused" });
    this.resume();
  }

  private endScript(event: EventOf<"done" | "error">): void {
    const { canPrompt = false, recording } = event;
    const failure = event.type === "error" ? event.failure : null;
    const state = event.type === "error" ? "error" : event.stopped ? "stopped" : "finished";
    this.ending = { state, failure };
    this.terminal.flush();
    this.resolveResult({ state, failure, stdout: this.stdout });
    const ended = { endedAt: Date.now(), takesInput: false, canPrompt };

    if (this.request.opensPrompt && canPrompt) {
      this.update({ ...ended, failure: this.request.replaces?.view.failure ?? null });
      return this.evaluate("");
    }
    const start = state === "finished" ? "first" : "last";
    const replay = recording && this.log ? new StepReplay(recording, this.log, start) : null;
    this.typedAhead.length = 0;
    this.update({ ...ended, ...this.ending, prompt: null, replay });
    if (this.closed || !canPrompt) this.release();
  }

  private deliver(line: string): void {
    this.show("in", this.view.inputMode === "line" ? `${line}\n` : "");
    this.runner.sendInput(line);
  }

  private show(stream: Stream, text: string): void {
    if (!this.view.prompt) this.log?.add(stream, text);
    this.terminal.write(stream, text);
  }

  private update(change: Partial<RunView>): void {
    this.view$.set(opaqueObject({ ...this.view, ...change }));
  }
}
