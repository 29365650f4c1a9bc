import { observable, opaqueObject } from "@legendapp/state";

import { notify } from "../messages/notices";
import type { RunSession } from "./run-session";

/** The last run, and the screen on which its console is open, if it is. */
export const console$ = observable(opaqueObject<{ run?: RunSession; openOn?: string }>({}));

/** The run that this owner's console shows, if it is open. Tracked inside a Legend selector. */
export function shownRun(owner: string): RunSession | undefined {
  const { run, openOn } = console$.get();
  return openOn === owner ? run : undefined;
}

/** Opens the console of the run's owner. A note that comes while it is closed shows as a notice. */
export function attachConsole(run: RunSession): void {
  console$.set(opaqueObject({ run, openOn: run.view.request.owner }));
  let known = run.view.notes.length;
  run.view$.onChange(({ value: { notes } }) => {
    if (notes.length > known && !console$.peek().openOn) notify(notes[known], "error");
    known = notes.length;
  });
}

/** Closes the console if it is this owner's. A script that still runs gets the end of input. */
export function closeConsole(owner: string): void {
  const run = shownRun(owner);
  if (!run) return;
  run.endInput();
  console$.set(opaqueObject({ run }));
}
