import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { fileNameSchema, numberedName } from "@/lib/files/names";
import { isInside, joinPath } from "@/lib/files/paths";
import { decodeText, MAX_TEXT_BYTES } from "@/lib/files/text";
import { formatSize } from "@/lib/format";
import { Refusal } from "@/lib/refusal";

import { allFiles, entryFor, fileAt, fileById, updateIndex } from "./file-index";

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one at a time, so a name that was free when checked is still free when taken. */
function inTurn<T>(change: () => Promise<T>): Promise<T> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

/** The path for a new name in a folder. Refuses a name that breaks the rules or is taken. */
function claimPath(folder: string, typedName: string): string {
  const name = fileNameSchema.safeParse(typedName);
  if (!name.success) throw new Refusal(name.error.issues[0].message);
  const path = joinPath(folder, name.data);
  const taken = fileAt(path);
  if (taken) throw new Refusal(`${taken.name} already exists here`);
  return path;
}

/** The name itself where it is free, else the first free of `a 2.rb`, `a 3.rb`… */
export function freeName(folder: string, name: string): string {
  let candidate = name;
  for (let number = 2; fileAt(joinPath(folder, candidate)); number++) {
    candidate = numberedName(name, number);
  }
  return candidate;
}

function record(entry: FileEntry): FileEntry {
  updateIndex([entry]);
  return entry;
}

export const createFile = (folder: string, name: string, bytes: Uint8Array) =>
  inTurn(async () => record(entryFor(await disk.write(claimPath(folder, name), bytes))));

export const createFolder = (folder: string, name: string) =>
  inTurn(async () => record(entryFor(await disk.makeFolder(claimPath(folder, name)))));

export const saveFile = (id: string, bytes: Uint8Array) =>
  inTurn(async () => {
    const entry = fileById(id);
    if (!entry) throw new Refusal("Could not save: this file was deleted");
    return record(entryFor(await disk.write(entry.path, bytes), entry));
  });

/** Everything below a folder, at any depth. */
export const contentsOf = (folder: string) =>
  allFiles().filter((entry) => isInside(entry.path, folder));

export const deleteFile = (id: string) =>
  inTurn(async () => {
    const entry = fileById(id);
    if (!entry) return;
    await disk.remove(entry.path);
    updateIndex([], [id, ...contentsOf(entry.path).map((inner) => inner.id)]);
  });

/** Refuses a file that is too large to edit or is not UTF-8. */
export async function readText(entry: FileEntry) {
  if (entry.sizeBytes > MAX_TEXT_BYTES) {
    throw new Refusal(
      `This file is over ${formatSize(MAX_TEXT_BYTES)}, too large to open as text.`,
    );
  }
  return decodeText(await disk.read(entry.path));
}
