import type { ToPage } from "../messages.ts";
import { Countdown } from "./countdown.ts";
import type { Interruption } from "./failures.ts";
import { OutputCap } from "./output-cap.ts";

type Phase = "loading" | "running" | "waiting" | "paused" | "stopping" | "over";

const TIMED_PHASES: Phase[] = ["loading", "running", "stopping"];

/** A run, or one entry at the prompt. Each has a clock and an output limit of its own. */
export class Job {
  readonly id: number;
  readonly output = new OutputCap();
  /** What is held back until the script has started. */
  readonly early: ToPage[] = [];
  /** The serial number of the last line or key that it was sent. */
  lastSerial = 0;
  timedOut = false;
  interruption: Interruption = { places: [], sleptMs: 0 };
  private currentPhase: Phase = "loading";
  private suspended: boolean;
  private clock?: Countdown;

  constructor(id: number, suspended: boolean) {
    this.id = id;
    this.suspended = suspended;
  }

  get phase(): Phase {
    return this.currentPhase;
  }

  /** A job that is stopping can only end. */
  enter(phase: Phase): void {
    if (this.currentPhase === "stopping" && phase !== "over") return;
    this.currentPhase = phase;
    this.syncClock();
  }

  /** Replaces the time limit. */
  limit(durationMs: number, onExpiry: () => void): void {
    this.clock?.setRunning(false);
    this.clock = new Countdown(durationMs, onExpiry);
    this.syncClock();
  }

  setSuspended(suspended: boolean): void {
    this.suspended = suspended;
    this.syncClock();
  }

  private syncClock(): void {
    this.clock?.setRunning(!this.suspended && TIMED_PHASES.includes(this.currentPhase));
  }
}
