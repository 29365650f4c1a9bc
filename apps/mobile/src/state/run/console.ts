import { observable, opaqueObject } from "@legendapp/state";

import { notify } from "../messages/notices";
import type { RunSession } from "./run-session";
import { isActive } from "./run-view";

/** A run with no owner that ends sooner than this gets no bar, and leaves the last console alone. */
const BRIEF_RUN_MS = 1000;

type ConsoleState = {
  /** The present or last run. */
  run?: RunSession;
  /** The owner on whose screen the console is open. */
  openOn?: string;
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
  if (!run) return undefined;
  const view = run.view$.get();
  const isOpeningPrompt = view.prompt && view.waitCount === 0;
  return (isActive(view) && !isOpeningPrompt) || console$.get().endedUnseen ? run : undefined;
}

/** Makes a run the last one, and opens its owner's console. */
export function attachConsole(run: RunSession): void {
  const { owner } = run.request;
  const attach = () => console$.set(opaqueObject({ run, openOn: owner }));
  if (owner) attach();
  else setTimeout(() => isActive(run.view) && attach(), BRIEF_RUN_MS);

  noticeUnseenNotes(run);
  void run.result.then(({ state }) => {
    const wasExpected =
      run.stopRequested || run.view.prompt || (run.view.closed && state === "finished");
    if (owner && hiddenRun() === run && !wasExpected) update({ endedUnseen: true });
  });
}

function noticeUnseenNotes(run: RunSession): void {
  const { notes$ } = run.project;
  let known = notes$.peek().length;
  notes$.onChange(({ value: notes }) => {
    const isShowing = console$.peek().run === run && !hiddenRun();
    if (notes.length > known && !isShowing) notify(notes[known], "error");
    known = notes.length;
  });
}

/** Shows the last run's console on this owner's screen. */
export function openConsole(owner: string): void {
  console$.peek().run?.reopen();
  update({ openOn: owner, endedUnseen: false });
}

/** Takes the console off this owner's screen, and leaves the run as it is. */
export function hideConsole(owner: string): void {
  if (shownRun(owner)) update({ openOn: undefined });
}

/** Closes the console if it is this owner's. A script that still runs gets the end of input. */
export function closeConsole(owner: string): void {
  const run = shownRun(owner);
  if (!run) return;
  hideConsole(owner);
  run.close();
}

export function dismissRunBar(): void {
  update({ endedUnseen: false });
}
