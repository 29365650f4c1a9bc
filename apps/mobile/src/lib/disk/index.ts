import { Directory, File, FileMode, Paths } from "expo-file-system";

import { comparable } from "@/lib/files/paths";
import { newId } from "@/lib/ids";

import type { Disk, DiskItem, HiddenFolder } from "./types";
import { uriIn } from "./uris";

export { gemArchives } from "./gem-archives";

const root = new Directory(Paths.document, "files");
const staging = new Directory(Paths.document, "saving");
const TARGET_SUFFIX = ".target";

const uriOf = (path: string) => uriIn(root, path);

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

async function save(path: string, fill: (staged: File) => Promise<void>): Promise<DiskItem> {
  const id = newId();
  const staged = new File(staging, id);
  const unplaced = new File(staging, `${id}.note`);
  const target = new File(uriOf(path));
  const replaces = target.exists;
  try {
    await fill(staged);
    if (replaces) await unplaced.write(path);
  } catch (error) {
    for (const partial of [staged, unplaced]) if (partial.exists) partial.delete();
    throw error;
  }
  // Only a whole note gets the name that recovery looks for.
  const note = new File(staging, id + TARGET_SUFFIX);
  if (replaces) await unplaced.move(note);
  await staged.move(target, { overwrite: true });
  if (replaces) note.delete();
  return describe(path, target);
}

function makeHiddenFolder(): HiddenFolder {
  const id = newId();
  const folder = new Directory(staging, id);
  folder.create();
  return {
    makeFolder: (path) => new Directory(uriIn(folder, path)).create(),
    async write(path, chunks) {
      const file = new File(uriIn(folder, path));
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      try {
        for await (const chunk of chunks) await handle.writeBytes(chunk);
      } finally {
        handle.close();
      }
    },
    async reveal(path) {
      const target = new Directory(uriOf(path));
      await new Directory(staging, id).move(target);
      return [describe(path, target), ...walk(target, `${path}/`)];
    },
    discard() {
      if (folder.exists) folder.delete();
    },
  };
}

async function relocate(from: string, to: string): Promise<void> {
  // A folder that is moved onto an existing folder would go inside it.
  if (Paths.info(uriOf(to)).exists) throw new Error(`${to} exists`);
  const Item = Paths.info(uriOf(from)).isDirectory ? Directory : File;
  await new Item(uriOf(from)).move(new Item(uriOf(to)));
}

export const disk: Disk = {
  async scan() {
    for (const folder of [root, staging]) folder.create({ idempotent: true });
    await finishInterruptedSaves();
    return walk(root, "");
  },

  read: (path) => new File(uriOf(path)).bytes(),

  readBase64: (path) => new File(uriOf(path)).base64(),

  async open(path) {
    const file = new File(uriOf(path));
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  link: async (path) => ({ uri: uriOf(path), release() {} }),

  write: (path, bytes) => save(path, (staged) => staged.write(bytes)),

  writeAll: (files) =>
    Promise.all(
      files.map(({ path, base64 }) =>
        save(path, (staged) => staged.write(base64, { encoding: "base64" })).catch(() => undefined),
      ),
    ),

  async copyIn(path, uri) {
    const staged = new File(staging, newId());
    const target = new File(uriOf(path));
    try {
      await new File(uri).copy(staged);
      await new File(staged.uri).move(target);
    } finally {
      if (staged.exists) staged.delete();
    }
    return describe(path, target);
  },

  async makeFolder(path) {
    const folder = new Directory(uriOf(path));
    folder.create();
    return describe(path, folder);
  },

  makeHiddenFolder,

  async move(from, to) {
    if (comparable(from) !== comparable(to)) return relocate(from, to);
    // Where the file system ignores case, as the iOS Simulator's does, the new path exists already.
    const between = to.replace(/[^/]+$/, newId());
    await relocate(from, between);
    await relocate(between, to).catch(async (error) => {
      await relocate(between, from);
      throw error;
    });
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(uriOf(path));
    if (exists) (isDirectory ? new Directory(uriOf(path)) : new File(uriOf(path))).delete();
  },
};
