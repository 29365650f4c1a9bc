import { observable, type Observable } from "@legendapp/state";
import type { FolderChanges, RunEvent, RunOptions } from "@workbench/ruby-runtime";

import type { FileEntry } from "@/lib/files/entry";
import { isInside, joinPath, pathFrom } from "@/lib/files/paths";

import { fileAt, fileById } from "../files/file-index";
import { notify } from "../messages/notices";
import { copyFolder, keepWrites, offerDeletions, type FolderCopy } from "./script-folder";

export type ProjectRequest = {
  code: string;
  /** The saved script that the code comes from. Other code gets an empty folder and saves nothing. */
  sourceFileId?: string;
  /** For a selection: the line on which it starts. A selection that prints nothing shows its value. */
  selectionLine?: number;
};

/** The user's files as one run sees and changes them. */
export type ProjectRun = {
  options: RunOptions;
  /** What the app has to say about the run, such as files that it could not save. */
  notes$: Observable<string[]>;
  /** Takes every event of the run, and of the entries at its prompt. */
  receive(event: RunEvent): void;
  /** Resolves once all that was written so far is in Files. Never rejects. */
  stored(): Promise<void>;
  /** The file that a path in a backtrace names. */
  fileAt(path: string): FileEntry | undefined;
  pathOf(fileId: string): string | undefined;
};

export async function prepareRun({ code, sourceFileId }: ProjectRequest): Promise<ProjectRun> {
  const script = fileById(sourceFileId ?? "");
  const copy = script && (await copyFolder(script, code));
  const notes$ = observable<string[]>(copy?.note ? [copy.note] : []);
  let writesKept = Promise.resolve();

  async function bringBack(from: FolderCopy, changes: FolderChanges): Promise<void> {
    notes$.set([...notes$.peek(), ...(await keepWrites(from, changes))]);
    offerDeletions(from, changes).catch(() => notify("Could not delete", "error"));
  }

  return {
    options: { fileName: script?.name, files: copy?.files, folders: copy?.folders },
    notes$,
    receive(event) {
      if (copy && "changes" in event) writesKept = bringBack(copy, event.changes);
    },
    stored: () => writesKept,
    fileAt: (path) => copy && fileAt(joinPath(copy.folder, path)),
    pathOf(fileId) {
      const path = fileById(fileId)?.path;
      return copy && path && isInside(path, copy.folder) ? pathFrom(copy.folder, path) : undefined;
    },
  };
}
