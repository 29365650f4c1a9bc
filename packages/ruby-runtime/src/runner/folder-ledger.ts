import { toByteArray } from "base64-js";

import type { FolderChanges, ScriptFile } from "../contract.ts";
import type { MessageOf } from "../messages.ts";

type Entry = Uint8Array | "folder";

/**
 * Follows the script's copy of its folder while it runs, so that its files are at hand when the run
 * is stopped, times out or dies.
 */
export class FolderLedger {
  private readonly before = new Map<string, Entry>();
  private readonly touched = new Map<string, Entry | "gone">();

  constructor(files: ScriptFile[], folders: string[]) {
    for (const path of folders) this.before.set(path, "folder");
    for (const { path, bytes } of files) this.before.set(path, bytes);
  }

  record({ removed, folders, files }: MessageOf<"folder">): void {
    for (const path of removed) this.touched.set(path, "gone");
    for (const path of folders) this.touched.set(path, "folder");
    for (const { path, base64 } of files) this.touched.set(path, toByteArray(base64));
  }

  changes(): FolderChanges {
    const changes: FolderChanges = { written: [], createdFolders: [], deleted: [] };
    for (const [path, now] of [...this.touched].sort(([a], [b]) => (a < b ? -1 : 1))) {
      const before = this.before.get(path);
      if (before && kindOf(before) !== kindOf(now)) changes.deleted.push(path);
      if (now === "folder" && before !== "folder") changes.createdFolders.push(path);
      if (typeof now !== "string" && !holds(before, now))
        changes.written.push({ path, bytes: now });
    }
    return changes;
  }
}

const kindOf = (entry: Entry | "gone") => (typeof entry === "string" ? entry : "file");

function holds(entry: Entry | undefined, bytes: Uint8Array): boolean {
  if (typeof entry !== "object" || entry.length !== bytes.length) return false;
  return entry.every((byte, index) => byte === bytes[index]);
}
