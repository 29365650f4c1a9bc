import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { fitName, numberedName } from "@/lib/files/names";
import { isInside, joinPath, movedPath, parentOf } from "@/lib/files/paths";
import { decodeText, MAX_TEXT_BYTES } from "@/lib/files/text";
import { formatSize } from "@/lib/format";
import type { Incoming } from "@/lib/incoming/types";
import { Refusal } from "@/lib/refusal";

import { contentsOf, entryFor, fileAt, fileById, updateIndex } from "./file-index";
import { claimPath, inTurn } from "./file-turns";
import { followMove } from "./followed-paths";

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

/** Keeps the bytes exactly, under the nearest name that is allowed and free. */
export const importFile = (folder: string, item: Incoming) =>
  inTurn(async () => {
    const path = claimPath(folder, freeName(folder, fitName(item.name)));
    const written =
      "uri" in item
        ? await disk.copyIn(path, item.uri)
        : await disk.write(path, new TextEncoder().encode(item.text));
    return record(entryFor(written));
  });

export const createFolder = (folder: string, name: string) =>
  inTurn(async () => record(entryFor(await disk.makeFolder(claimPath(folder, name)))));

export const saveFile = (id: string, bytes: Uint8Array) =>
  inTurn(async () => {
    const entry = fileById(id);
    if (!entry) throw new Refusal("Could not save: this file was deleted");
    const written = await disk.write(entry.path, bytes);
    return record(entryFor(written, fileById(id)));
  });

export function markFile(id: string, marks: Partial<Pick<FileEntry, "isTemplate" | "onWatch">>) {
  const entry = fileById(id);
  if (entry) record({ ...entry, ...marks });
}

/** Entries keep their ids, and with them their marks and drafts. */
export const relocate = (id: string, place: { folder?: string; name?: string }) =>
  inTurn(async () => {
    const entry = fileById(id);
    if (!entry) throw new Refusal("This file was deleted");
    const from = entry.path;
    const to = claimPath(place.folder ?? parentOf(from), place.name ?? entry.name, id);
    if (to === from) return;
    if (isInside(to, from)) throw new Refusal("A folder cannot move into itself");
    await disk.move(from, to);
    const moved = [fileById(id) ?? entry, ...contentsOf(from)].map((old) => {
      const path = movedPath(old.path, from, to);
      return entryFor({ ...old, path, isFolder: old.kind === "folder" }, old);
    });
    updateIndex(moved);
    followMove(from, to);
  });

export const renameFile = (id: string, name: string) => relocate(id, { name });

export const moveFile = (id: string, folder: string) => relocate(id, { folder });

export const deleteFile = (id: string) =>
  inTurn(async () => {
    const entry = fileById(id);
    if (!entry) return;
    await disk.remove(entry.path);
    updateIndex([], [id, ...contentsOf(entry.path).map((inner) => inner.id)]);
    followMove(entry.path, null);
  });

/** Refuses a file that is too large to edit or is not text. */
export async function readText(entry: FileEntry) {
  if (entry.sizeBytes > MAX_TEXT_BYTES) {
    throw new Refusal(
      `This file is over ${formatSize(MAX_TEXT_BYTES)}, too large to open as text.`,
    );
  }
  return decodeText(await disk.read(entry.path), entry.kind);
}
