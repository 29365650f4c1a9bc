import { router } from "expo-router";

import { hiddenRun, openConsole, ownerInView$ } from "./console";

/** The owner of the screen that holds nothing but the console. */
export const CONSOLE_SCREEN = "console";

/** There is a last run, and its console is not showing. Tracked inside a Legend selector. */
export const hasLastConsole = (): boolean => hiddenRun() !== undefined;

/** Shows the last run's console where it was started, or else on a screen of its own. */
export function showLastConsole(): void {
  const run = hiddenRun();
  if (!run) return;
  const { owner } = run.request;
  if (owner && owner === ownerInView$.peek()) return openConsole(owner);
  openConsole(CONSOLE_SCREEN);
  router.navigate("/console");
}
