/** A timer that counts only while it is running. It starts paused. */
export class Countdown {
  private remainingMs: number;
  private readonly onExpiry: () => void;
  private counting?: { since: number; timer: ReturnType<typeof setTimeout> };

  constructor(durationMs: number, onExpiry: () => void) {
    this.remainingMs = durationMs;
    this.onExpiry = onExpiry;
  }

  setRunning(running: boolean): void {
    if (running && !this.counting) {
      const timer = setTimeout(this.onExpiry, this.remainingMs);
      this.counting = { since: performance.now(), timer };
    } else if (!running && this.counting) {
      clearTimeout(this.counting.timer);
      this.remainingMs -= performance.now() - this.counting.since;
      this.counting = undefined;
    }
  }
}
