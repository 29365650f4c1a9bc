import { Directory, File, Paths } from "expo-file-system";

import { newId } from "@/lib/ids";

import type { Disk, DiskItem } from "./types";

const root = new Directory(Paths.document, "files");
const staging = new Directory(Paths.document, "saving");
const TARGET_SUFFIX = ".target";

// expo-file-system leaves `[`, `]` and `|` unescaped, and Android's URI parser rejects them.
const uriOf = (path: string) =>
  `${root.uri.replace(/\/$/, "")}/${path.split("/").map(encodeURIComponent).join("/")}`;

function describe(path: string, item: File | Directory): DiskItem {
  // `Directory.info()` adds up the whole tree below it, so a folder's date comes from its record.
  if (item instanceof Directory) return { path, isFolder: true, sizeBytes: 0, modifiedAt: 0 };
  return { path, isFolder: false, sizeBytes: item.size, modifiedAt: item.lastModified ?? 0 };
}

function walk(folder: Directory, prefix: string): DiskItem[] {
  return folder.list().flatMap((item) => {
    const path = prefix + item.name;
    return [describe(path, item), ...(item instanceof Directory ? walk(item, `${path}/`) : [])];
  });
}

// A move that overwrites first deletes its destination, so it is not atomic. A save therefore
// stages the bytes, then notes where they belong, then moves them. A note whose bytes are still
// staged marks a save that was cut short.
async function finishInterruptedSaves(): Promise<void> {
  for (const note of staging.list()) {
    if (!(note instanceof File) || !note.name.endsWith(TARGET_SUFFIX)) continue;
    const staged = new File(staging, note.name.slice(0, -TARGET_SUFFIX.length));
    const target = new File(uriOf(await note.text()));
    if (staged.exists && target.parentDirectory.exists && !target.exists) await staged.move(target);
  }
  for (const leftover of staging.list()) leftover.delete();
}

export const disk: Disk = {
  async scan() {
    for (const folder of [root, staging]) folder.create({ idempotent: true });
    await finishInterruptedSaves();
    return walk(root, "");
  },

  read: (path) => new File(uriOf(path)).bytes(),

  async write(path, bytes) {
    const id = newId();
    const staged = new File(staging, id);
    const unplaced = new File(staging, `${id}.note`);
    try {
      await staged.write(bytes);
      await unplaced.write(path);
    } catch (error) {
      for (const partial of [staged, unplaced]) if (partial.exists) partial.delete();
      throw error;
    }
    // Only a whole note gets the name that recovery looks for.
    const note = new File(staging, id + TARGET_SUFFIX);
    await unplaced.move(note);
    const target = new File(uriOf(path));
    await staged.move(target, { overwrite: true });
    note.delete();
    return describe(path, target);
  },

  async makeFolder(path) {
    const folder = new Directory(uriOf(path));
    folder.create();
    return describe(path, folder);
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(uriOf(path));
    if (exists) (isDirectory ? new Directory(uriOf(path)) : new File(uriOf(path))).delete();
  },
};
