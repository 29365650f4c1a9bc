import { observable, opaqueObject } from "@legendapp/state";
import type { FolderChanges, RubyRunner } from "@workbench/ruby-runtime";

import { fileById } from "../files/file-index";
import { notify } from "../messages/notices";
import { ask } from "../messages/questions";
import { copyFolder, keepWrites, offerDeletions, type FolderCopy } from "../project/script-folder";
import { isActive, RunSession, type RunRequest } from "./run-session";

/** Starts runs on a runner, one at a time. */
export class RunController {
  /** The present or last run. */
  readonly latest$ = observable(opaqueObject<{ run?: RunSession }>({}));
  private readonly runner: RubyRunner;
  private starting = false;
  private writesKept: Promise<void> = Promise.resolve();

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
      await this.writesKept;
      const script = fileById(request.sourceFileId ?? "");
      const copy = script && (await copyFolder(script, request.code));
      const run = new RunSession(this.runner, request, script?.name ?? "main.rb");
      if (copy) this.keepFilesOf(run, copy);
      this.latest$.set(opaqueObject({ run }));
      run.begin({ files: copy?.files, folders: copy?.folders });
      return run;
    } catch {
      notify("Could not read the script's folder", "error");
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
      message: "Only one script can run at a time.",
      choices: [{ label: "Stop and run" }],
    });
    if (!agreed) return false;
    active.stop();
    await active.result;
    return true;
  }

  private keepFilesOf(run: RunSession, copy: FolderCopy): void {
    async function bringBack(changes: FolderChanges): Promise<void> {
      run.addNotes(await keepWrites(copy, changes));
      offerDeletions(copy, changes).catch(() => notify("Could not delete", "error"));
    }
    if (copy.note) run.addNotes([copy.note]);
    run.subscribe((event) => {
      if (event.type === "done" || event.type === "error")
        this.writesKept = bringBack(event.changes);
    });
  }
}
