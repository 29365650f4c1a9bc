import { router } from "expo-router";

import { sessionOf } from "../editor/open-files";
import { showFile } from "../editor/show-file";
import { snapshotProject } from "../project/project-files";
import { hiddenRun, openConsole, ownerInView$ } from "./console";
import { startPrompt } from "./run";
import type { RunSession } from "./run-session";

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

/** Opens a prompt in a folder of Files. One that was left open there goes on, if no file has changed. */
export async function openPrompt(folder: string): Promise<void> {
  const last = hiddenRun();
  const wasLeftOpen = last?.view.prompt && last.request.folder === folder && seesPresentFiles(last);
  if (wasLeftOpen || (await startPrompt({ owner: CONSOLE_SCREEN, folder }))) showConsoleScreen();
}

function seesPresentFiles(run: RunSession): boolean {
  const { project } = run.project.options;
  return project !== undefined && project === snapshotProject(project.location).project;
}

function showConsoleScreen(): void {
  openConsole(CONSOLE_SCREEN);
  router.navigate("/console");
}
