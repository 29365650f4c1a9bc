import { observable, opaqueObject } from "@legendapp/state";
import type { RubyRunner } from "@workbench/ruby-runtime";

import { explain } from "@/lib/refusal";

import { notify } from "../messages/notices";
import { ask } from "../messages/questions";
import { prepareRun } from "../project/project-run";
import { isActive, RunSession, type RunRequest } from "./run-session";

/** Starts runs on a runner, one at a time. */
export class RunController {
  /** The present or last run. */
  readonly latest$ = observable(opaqueObject<{ run?: RunSession }>({}));
  private readonly runner: RubyRunner;
  private starting = false;

  constructor(runner: RubyRunner) {
    this.runner = runner;
  }

  /** The run that has not ended yet, if any. */
  get active(): RunSession | undefined {
    const { run } = this.latest$.peek();
    return isActive(run?.view) ? run : undefined;
  }

  /** Resolves to null if the user keeps another run going, or was told why this one cannot start. */
  async start(request: RunRequest): Promise<RunSession | null> {
    if (this.starting) return null;
    this.starting = true;
    try {
      if (!(await this.makeWay())) return null;
      await this.latest$.peek().run?.project.stored();
      const run = new RunSession(this.runner, request, await prepareRun(request));
      this.latest$.set(opaqueObject({ run }));
      run.begin();
      return run;
    } catch (error) {
      notify(explain(error, "Could not read the script's folder"), "error");
      return null;
    } finally {
      this.starting = false;
    }
  }

  /** Resolves to whether the runner is free, after asking to stop an active run. */
  private async makeWay(): Promise<boolean> {
    const { active } = this;
    if (!active) return true;
    const agreed = await ask({
      title: "Stop the current run?",
      message: `${active.name} has not ended, and only one script can run at a time.`,
      choices: [{ label: "Stop and run" }],
    });
    if (!agreed) return false;
    active.stop();
    await active.result;
    return true;
  }
}
