import type { ConsoleSize, RunOptions, SandboxFrame } from "../contract.ts";
import type { ToPage } from "../messages.ts";
import { RubyParser } from "../parser/ruby-parser.ts";
import type { ProjectEvent } from "../project/contract.ts";
import { ProjectLink } from "../project/project-link.ts";

type Launch = { run: number; code: string; options: RunOptions; size: ConsoleSize };

/** The way to the sandbox page. It loads the page again when needed, and gets a script to it. */
export class PageLink {
  readonly parser: RubyParser;
  readonly project: ProjectLink;
  private readonly frame: SandboxFrame;
  /** A page is "lost" if it had loaded, and "failed" if not. */
  private state: "loading" | "ready" | "lost" | "failed" = "loading";
  /** The script that has not started yet. */
  private pending?: Launch & { mayRetry: boolean };
  /** The files to send ahead once the page has loaded. */
  private upcoming?: RunOptions;

  constructor(frame: SandboxFrame, emit: (event: ProjectEvent) => void) {
    this.frame = frame;
    this.project = new ProjectLink({ post: this.post, emit });
    this.parser = new RubyParser((request) => {
      if (this.state === "lost") this.reload();
      this.post(request);
    });
  }

  /** A page that has not loaded takes no messages. */
  readonly post = (message: ToPage): void => {
    if (this.state === "ready") this.frame.post(JSON.stringify(message));
  };

  /** A script that waits for its own files goes first. */
  prepare(options: RunOptions): void {
    this.upcoming = this.state === "ready" ? undefined : options;
    if (this.state === "ready" && !this.pending) void this.project.send(options);
  }

  /** Sends the script now, and to every page that loads before `settleLaunch`. */
  launch(launch: Launch): void {
    this.pending = { ...launch, mayRetry: this.state === "ready" };
    if (this.state === "ready") void this.sendPending();
    else if (this.state !== "loading") this.reload();
  }

  settleLaunch(): void {
    this.pending = undefined;
  }

  /** Replaces a page that is older than the script, since it may only have gone stale. */
  retryLaunch(): boolean {
    if (!this.pending?.mayRetry) return false;
    this.pending.mayRetry = false;
    this.reload();
    return true;
  }

  loaded(): void {
    this.state = "ready";
    this.project.pageReset();
    this.parser.pageLoaded();
    if (this.upcoming) this.prepare(this.upcoming);
    void this.sendPending();
  }

  lost(): void {
    this.state = this.state === "ready" ? "lost" : "failed";
    this.parser.giveUp();
  }

  reload(): void {
    this.state = "loading";
    this.frame.reload();
  }

  /** Sends the files that the page lacks, and then the script, unless a later call has taken over. */
  private async sendPending(): Promise<void> {
    if (!this.pending) return;
    const attempt = (this.pending = { ...this.pending });
    const { run, code, options, size } = attempt;
    const sending = this.project.send(options);
    const project = "then" in sending ? await sending : sending;
    if (attempt !== this.pending) return;
    this.post({
      type: "run",
      run,
      code: "\n".repeat(Math.max(0, (options.firstLine ?? 1) - 1)) + code,
      project,
      showValue: options.showValue ?? false,
      stopWhenInputEnds: options.stopWhenInputEnds ?? false,
      allowPrompt: options.allowPrompt ?? false,
      record: options.record ?? false,
      size,
    });
  }
}
