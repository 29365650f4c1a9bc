import { defaultWorkingFolder, foldersAbove } from "@workbench/ruby-runtime/project";
import { split } from "shlex";
import { z } from "zod";

import type { FileEntry } from "@/lib/files/entry";
import { joinPath, pathFrom } from "@/lib/files/paths";
import { recordTable } from "@/lib/records";
import { Refusal } from "@/lib/refusal";

import { fileAt, fileById } from "../files/file-index";
import { keep } from "../stored";
import { projectFolderOf } from "./project-files";

/** `args` is as it was typed. The folder is kept by its id, so that it can be renamed. */
const optionsSchema = z.object({ args: z.string(), folderId: z.string().optional() });
type SavedOptions = z.infer<typeof optionsSchema>;

const records = recordTable("run-options", optionsSchema);

/** A folder that a script can start in. `path` is relative to the project. */
export type WorkingFolder = { entry: FileEntry; path: string };

/** The folders that hold the script, nearest first. A script at the top of Files has none. */
export function workingFolders(script: FileEntry): WorkingFolder[] {
  const project = projectFolderOf(script.path);
  return foldersAbove(pathFrom(project, script.path)).flatMap((path) => {
    const entry = fileAt(path ? joinPath(project, path) : project);
    return entry ? [{ entry, path }] : [];
  });
}

export function runOptionsOf(script: FileEntry): { args: string; folder?: WorkingFolder } {
  const saved = records.get(script.id);
  const folders = workingFolders(script);
  const usual = defaultWorkingFolder(pathFrom(projectFolderOf(script.path), script.path));
  const chosen = folders.find(({ entry }) => entry.id === saved?.folderId);
  return { args: saved?.args ?? "", folder: chosen ?? folders.find(({ path }) => path === usual) };
}

/** Undoes what a phone's keyboard makes of quotes and of the `--` before an option. */
const straighten = (typed: string) =>
  typed
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/(^|\s)—(?=\w)/g, "$1--");

/** As a shell would, but `*`, `~` and `$HOME` stay as they are. */
export function splitArguments(typed: string): string[] {
  try {
    return split(straighten(typed));
  } catch {
    throw new Refusal("The arguments have a quote that is not closed, or a \\ at the end");
  }
}

export function setRunOptions(scriptId: string, change: Partial<SavedOptions>): void {
  const options = { args: "", ...records.get(scriptId), ...change };
  for (const id of records.ids()) if (!fileById(id)) records.remove(id);
  keep(() => records.put(scriptId, options));
}
