import { router } from "expo-router";

import { sessionOf } from "../editor/open-files";
import { showFile } from "../editor/show-file";
import { notify } from "../messages/notices";
import { hiddenRun, openConsole, ownerInView$ } from "./console";
import { startPrompt } from "./run";

/** The owner of the screen that holds nothing but the console. */
export const CONSOLE_SCREEN = "console";

/** There is a last run, and its console is not showing. Tracked inside a Legend selector. */
export const hasLastConsole = (): boolean => hiddenRun() !== undefined;

/** Shows the last run's console where it was started, or else on a screen of its own. */
export function showLastConsole(): void {
  const run = hiddenRun();
  if (!run) return;
  const { owner, sourceFileId = "" } = run.request;
  if (owner && owner === ownerInView$.peek()) return openConsole(owner);
  const editor = sessionOf(sourceFileId);
  if (!editor || editor.onScreen) return showConsoleScreen();
  openConsole(editor.owner);
  void showFile(sourceFileId);
}

/** Opens a prompt in a folder of Files. One that was left open there goes on, unless its files are stale. */
export async function openPrompt(folder: string): Promise<void> {
  const last = hiddenRun();
  const wasLeftOpen = last?.view.prompt && last.request.folder === folder;
  if (wasLeftOpen && last.project.seesPresentFiles()) return showConsoleScreen();
  if (!(await startPrompt({ owner: CONSOLE_SCREEN, folder }))) return;
  showConsoleScreen();
  if (wasLeftOpen) notify("Your files have changed, so the prompt starts afresh");
}

function showConsoleScreen(): void {
  openConsole(CONSOLE_SCREEN);
  router.navigate("/console");
}
