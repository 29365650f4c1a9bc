import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";

import type { FolderChanges, ScriptFile } from "../node/index.ts";
import { FolderRoom } from "../src/index.ts";

const SKIPPED = new Set([".git", "node_modules"]);

/** `omitted` lists what is on disk but not in the copy, so a script must not replace it. */
export type FolderCopy = {
  files: ScriptFile[];
  folders: string[];
  omitted: string[];
  isFull: boolean;
};

/** Copies a folder up to the limits, nearest files first. Links are left out. */
export function readFolder(root: string): FolderCopy {
  const copy: FolderCopy = { files: [], folders: [], omitted: [], isFull: false };
  const room = new FolderRoom();
  const prefixes = [""];
  for (const prefix of prefixes) {
    for (const entry of readdirSync(join(root, prefix), { withFileTypes: true })) {
      const path = prefix + entry.name;
      const size = entry.isFile() ? statSync(join(root, path)).size : 0;
      const fits = room.take(size);
      copy.isFull ||= !fits;
      if (fits && entry.isFile()) {
        copy.files.push({ path, bytes: readFileSync(join(root, path)) });
      } else if (fits && entry.isDirectory() && !SKIPPED.has(entry.name)) {
        copy.folders.push(path);
        prefixes.push(`${path}/`);
      } else copy.omitted.push(path);
    }
  }
  return copy;
}

/** Applies a run's changes. Gives the paths that it refused because the script never saw them. */
export function writeChanges(
  root: string,
  changes: FolderChanges,
  { omitted }: FolderCopy,
): string[] {
  const refused: string[] = [];
  const within = (path: string, folder: string) => `${path}/`.startsWith(`${folder}/`);
  function allowed(path: string): boolean {
    const clash = omitted.some((other) => within(path, other) || within(other, path));
    if (clash) refused.push(path);
    return !clash;
  }
  for (const path of changes.deleted.filter(allowed).reverse()) {
    const target = join(root, path);
    if (statSync(target, { throwIfNoEntry: false })?.isDirectory()) rmdirSync(target);
    else rmSync(target, { force: true });
  }
  for (const path of changes.createdFolders.filter(allowed)) {
    mkdirSync(join(root, path), { recursive: true });
  }
  for (const { path, bytes } of changes.written) {
    if (allowed(path)) writeFileSync(join(root, path), bytes);
  }
  return refused;
}
