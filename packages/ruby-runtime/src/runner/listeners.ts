import type { RunEvent } from "../contract.ts";

/** The subscribers of a runner. One that subscribes during an event does not get that event. */
export class Listeners {
  private readonly listeners = new Set<(event: RunEvent) => void>();

  readonly subscribe = (listener: (event: RunEvent) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly emit = (event: RunEvent): void => {
    for (const listener of Array.from(this.listeners)) listener(event);
  };
}
