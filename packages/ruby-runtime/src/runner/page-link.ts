import type { SandboxFrame } from "../contract.ts";
import type { ToPage } from "../messages.ts";

/** The way to the sandbox page, which takes messages only once it has loaded. */
export class PageLink {
  state: "loading" | "ready" | "lost" = "loading";
  private readonly frame: SandboxFrame;

  constructor(frame: SandboxFrame) {
    this.frame = frame;
  }

  readonly post = (message: ToPage): void => {
    if (this.state === "ready") this.frame.post(JSON.stringify(message));
  };

  reload(): void {
    this.state = "loading";
    this.frame.reload();
  }
}
