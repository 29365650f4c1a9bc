import type { Answer, PromptScope, RubyRunner } from "@workbench/ruby-runtime";

import { Prompt } from "./prompt";
import type { RunInput } from "./run-input";
import type { RunStore } from "./run-view";
import type { Terminal } from "./terminal";

/** Takes a run into its prompt and out again: after the script, or at `binding.irb`. */
export class PromptController {
  private readonly runner: RubyRunner;
  private readonly store: RunStore;
  private readonly terminal: Terminal;
  private readonly input: RunInput;

  constructor(runner: RubyRunner, store: RunStore, terminal: Terminal, input: RunInput) {
    this.runner = runner;
    this.store = store;
    this.terminal = terminal;
    this.input = input;
    if (store.view.request.opensPrompt) store.update({ prompt: new Prompt(terminal) });
  }

  /** Goes on at the prompt after the script has ended. */
  open(): void {
    const { canPrompt, prompt } = this.store.view;
    if (!canPrompt || prompt) return;
    this.store.update({ prompt: new Prompt(this.terminal), replay: null, failure: null });
    this.fetchScope();
  }

  fetchScope(): void {
    this.store.update({ state: "running" });
    this.runner.evaluate("");
  }

  /** Evaluates a line if the prompt waits for one, and returns whether it did. */
  enter(line: string): boolean {
    const { prompt, state } = this.store.view;
    if (!prompt || (state !== "ready" && state !== "paused")) return false;
    this.store.update({ state: "running", failure: null });
    this.runner.evaluate(prompt.addLines(line));
    return true;
  }

  /** Lets a script that is paused at `binding.irb` go on. */
  resume(): void {
    if (this.store.view.state === "paused") this.leave();
  }

  /** Resumes a paused script, or frees the VM of one that has ended. No entry may be running. */
  leave(): void {
    const { ending, canPrompt, closed } = this.store.view;
    this.store.update({ prompt: null, canPrompt: false, takesInput: false });
    if (ending) {
      this.store.update(ending);
      if (canPrompt) this.runner.closePrompt();
    } else {
      this.store.update({ state: "running", failure: null });
      this.terminal.isLogging = true;
      this.runner.resume();
      if (closed) this.input.end();
    }
  }

  onPaused(scope: PromptScope): void {
    const prompt = new Prompt(this.terminal);
    prompt.enterScope(scope);
    this.terminal.isLogging = false;
    this.store.update({ prompt });
    this.awaitEntry();
  }

  /** Without a scope the VM has ended. A paused script's own last event then follows. */
  onAnswer(answer: Answer, scope: PromptScope | undefined): void {
    this.store.view.prompt?.showAnswer(answer, scope);
    if (answer.kind === "error") this.store.update({ failure: answer.failure });
    if (scope) return answer.kind === "exit" ? this.leave() : this.awaitEntry();

    const { ending, failure } = this.store.view;
    if (!ending) return;
    this.store.update({ ending: { state: failure ? "error" : "stopped", failure } });
    this.leave();
  }

  private awaitEntry(): void {
    const { ending, closed, waitCount } = this.store.view;
    this.input.reset();
    if (closed) return this.leave();
    this.store.update({ state: ending ? "ready" : "paused", waitCount: waitCount + 1 });
    const line = this.input.typedAhead.shift();
    if (line !== undefined) this.enter(line);
  }
}
