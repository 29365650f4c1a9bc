import { mkdirSync, readdirSync, rmdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { homedir } from "node:os";
import { basename, dirname, join } from "node:path";

import type { FolderChanges } from "../node/index.ts";
import { filesLeftOut } from "../src/project/choose-files.ts";
import { defaultWorkingFolder, isInside, joinPath, parentOf } from "../src/project/index.ts";
import type { Project, ProjectEntry } from "../src/project/index.ts";
import { PROJECT_LIMIT_FILES } from "../src/project/limits.ts";

const SKIPPED = new Set([".git", "node_modules"]);
const CODE_FOLDERS = new Set(["lib", "bin", "exe"]);

/** `omitted` lists what is on disk but cannot be read by the script, which must not replace it. */
export type FolderOnDisk = { root: string; project: Project; omitted: string[] };

/** The script's own folder, or the one above its `lib`, `bin`, `test` or `spec`. */
export function projectFolderOf(script: string): string {
  const start = defaultWorkingFolder(script);
  const folder = CODE_FOLDERS.has(basename(start)) ? dirname(start) : start;
  return folder === "" || homedir().startsWith(folder) ? dirname(script) : folder;
}

function fileEntry(root: string, path: string): ProjectEntry {
  const { size, mtimeMs } = statSync(join(root, path));
  const readBase64 = () => readFile(join(root, path), "base64");
  return {
    kind: "file",
    path,
    sizeBytes: size,
    modifiedAt: mtimeMs,
    revision: String(mtimeMs),
    readBase64,
  };
}

/** Lists a folder up to the limit, from the top down, and always the way to the script. Links are left out. */
export function readFolder(root: string, script: string): FolderOnDisk {
  const entries: ProjectEntry[] = [];
  const omitted: string[] = [];
  const folders = [""];
  for (const folder of folders) {
    for (const item of readdirSync(join(root, folder), { withFileTypes: true })) {
      const path = joinPath(folder, item.name);
      const fits = entries.length < PROJECT_LIMIT_FILES || isInside(script, folder);
      if (fits && item.isFile()) {
        entries.push(fileEntry(root, path));
      } else if (fits && item.isDirectory() && !SKIPPED.has(item.name)) {
        entries.push({ kind: "folder", path });
        folders.push(path);
      } else omitted.push(path);
    }
  }
  for (const { path } of filesLeftOut(entries, parentOf(script))) omitted.push(path);
  return { root, project: { location: "", entries }, omitted };
}

/** Applies a run's changes. Gives the paths that it refused because the script never saw them. */
export function writeChanges({ root, omitted }: FolderOnDisk, changes: FolderChanges): string[] {
  const refused: string[] = [];
  function allowed(path: string): boolean {
    const clash = omitted.some(
      (other) => other === path || isInside(path, other) || isInside(other, path),
    );
    if (clash) refused.push(path);
    return !clash;
  }
  const folders = changes.createdFolders.filter(allowed);
  const files = changes.written.filter(({ path }) => allowed(path));
  // A deleted file may hold the only copy of what was refused.
  const deleted = refused.length > 0 ? [] : changes.deleted.filter(allowed);

  for (const path of deleted.reverse()) {
    const target = join(root, path);
    if (statSync(target, { throwIfNoEntry: false })?.isDirectory()) rmdirSync(target);
    else rmSync(target, { force: true });
  }
  for (const path of folders) mkdirSync(join(root, path), { recursive: true });
  for (const { path, bytes } of files) writeFileSync(join(root, path), bytes);
  return refused;
}
