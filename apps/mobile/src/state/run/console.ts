import { observable, opaqueObject } from "@legendapp/state";

import { notify } from "../messages/notices";
import { isActive, type RunSession } from "./run-session";

type ConsoleState = {
  /** The present or last run. */
  run?: RunSession;
  /** The owner on whose screen the console is open. */
  openOn?: string;
  /** The user closed the console, and did not just leave it. */
  closed?: boolean;
  /** The run ended while its console was not showing, and the user has not looked at it since. */
  endedUnseen?: boolean;
};

export const console$ = observable(opaqueObject<ConsoleState>({}));

/** The owner whose screen is in front, if that screen has room for a console. */
export const ownerInView$ = observable<string | null>(null);

function update(change: ConsoleState): void {
  console$.set(opaqueObject({ ...console$.peek(), ...change }));
}

/** The run that this owner's console shows, if it is open. Tracked inside a Legend selector. */
export function shownRun(owner: string): RunSession | undefined {
  const { run, openOn } = console$.get();
  return openOn === owner ? run : undefined;
}

/** The last run, unless its console is on the screen in front. Tracked like `shownRun`. */
export function hiddenRun(): RunSession | undefined {
  const { run, openOn } = console$.get();
  return openOn === ownerInView$.get() ? undefined : run;
}

/** The run that the run bar shows. Tracked like `shownRun`. */
export function runInBar(): RunSession | undefined {
  const run = hiddenRun();
  return run && (isActive(run.view$.get()) || console$.get().endedUnseen) ? run : undefined;
}

/** Opens the console of the run's owner. A note that comes while it is hidden shows as a notice. */
export function attachConsole(run: RunSession): void {
  const { owner } = run.request;
  console$.set(opaqueObject({ run, openOn: owner }));

  const { notes$ } = run.project;
  let known = notes$.peek().length;
  notes$.onChange(({ value: notes }) => {
    if (notes.length > known && hiddenRun()) notify(notes[known], "error");
    known = notes.length;
  });
  void run.result.then(({ state }) => {
    const wasLeftRunning = owner && hiddenRun() === run && !run.stopRequested;
    const endedAsAsked = console$.peek().closed && state === "finished";
    if (wasLeftRunning && !endedAsAsked) update({ endedUnseen: true });
  });
}

/** Shows the last run's console on this owner's screen. */
export function openConsole(owner: string): void {
  update({ openOn: owner, closed: false, endedUnseen: false });
}

/** Takes the console off this owner's screen, and leaves the run as it is. */
export function hideConsole(owner: string): void {
  if (shownRun(owner)) update({ openOn: undefined });
}

/** Closes the console if it is this owner's. A script that still runs gets the end of input. */
export function closeConsole(owner: string): void {
  const run = shownRun(owner);
  if (!run) return;
  run.endInput();
  update({ openOn: undefined, closed: true });
}

export function dismissRunBar(): void {
  update({ endedUnseen: false });
}
