import type { RubyRunner } from "@workbench/ruby-runtime";

import { explain } from "@/lib/refusal";

import { notify } from "../messages/notices";
import { ask } from "../messages/questions";
import { ProjectRun } from "../project/project-run";
import { RunSession, type RunRequest } from "./run-session";
import { isActive } from "./run-view";

/** Starts runs on a runner, one at a time. */
export class RunController {
  /** The present or last run. */
  latest?: RunSession;
  private readonly runner: RubyRunner;
  private starting = false;

  constructor(runner: RubyRunner) {
    this.runner = runner;
  }

  /** The run that has something to stop, if any. */
  get active(): RunSession | undefined {
    return isActive(this.latest?.view) ? this.latest : undefined;
  }

  /** Resolves to null if the user keeps another run going, or was told why this one cannot start. */
  async start(request: RunRequest): Promise<RunSession | null> {
    if (this.starting) return null;
    this.starting = true;
    try {
      if (!(await this.makeWay())) return null;
      const project = new ProjectRun(request);
      this.latest?.release();
      const run = new RunSession(this.runner, request, project);
      this.latest = run;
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
    await active.stopAll();
    return true;
  }
}
