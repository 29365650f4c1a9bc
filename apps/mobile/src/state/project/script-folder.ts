import {
  FOLDER_LIMIT_BYTES,
  FOLDER_LIMIT_FILES,
  FolderRoom,
  type FolderChanges,
  type ScriptFile,
} from "@workbench/ruby-runtime";

import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { joinPath, nameOf, parentOf, pathFrom } from "@/lib/files/paths";
import { counted, formatSize, listed } from "@/lib/format";
import { explain } from "@/lib/refusal";

import { createFile, createFolder, deleteFile, freeName, saveFile } from "../files/file-actions";
import { contentsOf, fileAt, fileById } from "../files/file-index";
import { ask } from "../messages/questions";

/** The copy of its folder that a saved script runs on. */
export type FolderCopy = {
  folder: string;
  files: ScriptFile[];
  folders: string[];
  /** The entries as they were when copied, by their path in the copy. */
  copied: Map<string, FileEntry>;
  /** Says what did not fit. */
  note?: string;
};

// Core Ruby reaches files only through these names. Most scripts have none of them, and they
// start at once however much lies beside them.
const MAY_USE_FILES = /require|load|open|File|Dir|IO|Path|ARG|RubyVM|eval|send|method|const_|test/;

const depthOf = (entry: FileEntry) => entry.path.split("/").length;

/** Takes the nearest and smallest files first, up to the runtime's limits. */
export async function copyFolder(script: FileEntry, code: string): Promise<FolderCopy> {
  const folder = parentOf(script.path);
  const entries = MAY_USE_FILES.test(code) ? contentsOf(folder) : [];
  const copied = new Map<string, FileEntry>();
  const leftOut: string[] = [];
  const room = new FolderRoom();
  for (const entry of entries.sort(
    (a, b) => depthOf(a) - depthOf(b) || a.sizeBytes - b.sizeBytes,
  )) {
    const path = pathFrom(folder, entry.path);
    if (room.take(entry.sizeBytes)) copied.set(path, entry);
    else leftOut.push(path);
  }
  const isFolder = (path: string) => copied.get(path)?.kind === "folder";
  const paths = [...copied.keys()];
  const read = async (path: string) => ({ path, bytes: await disk.read(joinPath(folder, path)) });
  const limit = `${formatSize(FOLDER_LIMIT_BYTES)} and ${counted(FOLDER_LIMIT_FILES, "file")}`;
  return {
    folder,
    copied,
    folders: paths.filter(isFolder),
    files: await Promise.all(paths.filter((path) => !isFolder(path)).map(read)),
    note: leftOut.length
      ? `A script gets at most ${limit} of its folder, so it cannot see ${listed(leftOut)}.`
      : undefined,
  };
}

/** The entry that the script saw at this path, unless the user has changed or moved it since. */
function untouched(copy: FolderCopy, path: string): FileEntry | undefined {
  const seen = copy.copied.get(path);
  const now = seen && fileById(seen.id);
  return now && now.modifiedAt === seen.modifiedAt && now.path === seen.path ? now : undefined;
}

/**
 * Brings what the script wrote into Files, and returns a sentence for each surprise. A file that
 * the script did not see, or that changed while it ran, is kept, and the script's goes beside it.
 */
export async function keepWrites(copy: FolderCopy, changes: FolderChanges): Promise<string[]> {
  const notes: string[] = [];
  async function place(path: string, save: (parent: string, name: string) => Promise<unknown>) {
    const parent = parentOf(joinPath(copy.folder, path));
    try {
      if (parent && fileAt(parent)?.kind !== "folder") throw new Error("No such folder");
      await save(fileAt(parent)?.path ?? parent, nameOf(path));
    } catch (error) {
      notes.push(`Could not save ${path}. ${explain(error, "")}`.trim());
    }
  }
  for (const path of changes.createdFolders) {
    if (fileAt(joinPath(copy.folder, path))?.kind !== "folder") await place(path, createFolder);
  }
  for (const { path, bytes } of changes.written) {
    await place(path, async (parent, name) => {
      const seen = untouched(copy, path);
      if (seen && seen.kind !== "folder") return saveFile(seen.id, bytes);
      const saved = await createFile(parent, freeName(parent, name), bytes);
      if (saved.name !== name) notes.push(`The script's ${path} was saved as ${saved.name}.`);
    });
  }
  return notes;
}

/** Asks before deleting in Files what the script deleted from its copy. */
export async function offerDeletions(copy: FolderCopy, { deleted }: FolderChanges): Promise<void> {
  const paths = deleted.filter((path: string) => untouched(copy, path));
  if (paths.length === 0) return;
  const agreed = await ask({
    title: `The script deleted ${listed(paths)}`,
    message: "Delete from Files too? This cannot be undone.",
    choices: [{ label: "Delete", destructive: true }],
    cancelLabel: "Keep",
  });
  if (!agreed) return;
  // What a folder holds goes before it, and a folder that still holds something stays.
  for (const path of paths.sort().reverse()) {
    const entry = untouched(copy, path);
    if (entry && contentsOf(entry.path).length === 0) await deleteFile(entry.id);
  }
}
