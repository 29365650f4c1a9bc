import { observable, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import { disk } from "@/lib/disk";
import type { DiskItem } from "@/lib/disk/types";
import { fileEntrySchema, kindOf, type FileEntry } from "@/lib/files/entry";
import { comparable, isInside, nameOf, parentOf } from "@/lib/files/paths";
import { newId } from "@/lib/ids";
import { recordTable } from "@/lib/records";

import { editorStates } from "../editor/editor-states";
import { keep } from "../stored";

const records = recordTable("file", fileEntrySchema);
const byId = new Map<string, FileEntry>();
const byPath = new Map<string, FileEntry>();

/** Replaced as a whole on each change. Opaque, so Legend does not compare every entry. */
const snapshot$ = observable(opaqueObject({ entries: [] as FileEntry[] }));

/** Every file and folder. An entry is never changed in place. Tracked inside a Legend selector. */
export const allFiles = (): readonly FileEntry[] => snapshot$.get().entries;

/** Makes the Legend selector that is running, if any, run again when the index changes. */
function trackIndex(): void {
  snapshot$.get();
}

/** Tracked like `allFiles`. */
export function fileById(id: string): FileEntry | undefined {
  trackIndex();
  return byId.get(id);
}

/** Finds a path whatever its letter case or Unicode form. Tracked like `allFiles`. */
export function fileAt(path: string): FileEntry | undefined {
  trackIndex();
  return byPath.get(comparable(path));
}

const foldersOf = new WeakMap<readonly FileEntry[], Map<string, FileEntry[]>>();
const NOTHING: FileEntry[] = [];

/** What lies directly in a folder. The same array until something changes. Tracked like `allFiles`. */
export function childrenOf(folder: string): readonly FileEntry[] {
  const entries = allFiles();
  let folders = foldersOf.get(entries);
  if (!folders) {
    foldersOf.set(entries, (folders = new Map()));
    for (const entry of entries) {
      const siblings = folders.get(parentOf(entry.path));
      if (siblings) siblings.push(entry);
      else folders.set(parentOf(entry.path), [entry]);
    }
  }
  return folders.get(folder) ?? NOTHING;
}

/** Everything below a folder, at any depth. */
export const contentsOf = (folder: string) =>
  allFiles().filter((entry) => isInside(entry.path, folder));

export const useFiles = () => useSelector(allFiles);

export const useFile = (id: string | undefined) =>
  useSelector(() => (id ? fileById(id) : undefined));

/** The entry for what is on disk, keeping the identity and marks of the one it replaces. */
export function entryFor(item: DiskItem, known?: FileEntry): FileEntry {
  // iOS can list a name in another Unicode form than it was given.
  const path = item.path.normalize("NFC");
  const name = nameOf(path);
  const modifiedAt = item.modifiedAt || known?.modifiedAt || Date.now();
  return {
    id: known?.id ?? newId(),
    path,
    name,
    kind: item.isFolder ? "folder" : kindOf(name),
    sizeBytes: item.sizeBytes,
    isTemplate: known?.isTemplate ?? false,
    onWatch: known?.onWatch ?? false,
    createdAt: known?.createdAt ?? modifiedAt,
    modifiedAt,
  };
}

function unindex(id: string): void {
  const entry = byId.get(id);
  if (entry && fileAt(entry.path) === entry) byPath.delete(comparable(entry.path));
  byId.delete(id);
}

function index(entry: FileEntry): void {
  unindex(entry.id);
  byId.set(entry.id, entry);
  byPath.set(comparable(entry.path), entry);
}

/** Records what has changed on disk, and tells the screens once. */
export function updateIndex(changed: FileEntry[], removedIds: string[] = []): void {
  for (const id of removedIds) {
    unindex(id);
    records.remove(id);
    editorStates.remove(id);
  }
  changed.forEach(index);
  keep(() => changed.forEach((entry) => records.put(entry.id, entry)));
  snapshot$.set(opaqueObject({ entries: [...byId.values()] }));
}

/** The disk is the truth: a missing or damaged record is rebuilt, and a stray one is dropped. */
export async function loadIndex(): Promise<void> {
  const items = await disk.scan();
  const ids = records.ids();
  const known = new Map<string, FileEntry>();
  for (const record of ids.map(records.get)) {
    if (record) known.set(record.path.normalize("NFC"), record);
  }
  byId.clear();
  byPath.clear();
  const outdated: FileEntry[] = [];
  for (const item of items) {
    const record = known.get(item.path.normalize("NFC"));
    const entry = entryFor(item, record);
    index(entry);
    if (JSON.stringify(entry) !== JSON.stringify(record)) outdated.push(entry);
  }
  updateIndex(
    outdated,
    ids.filter((id) => !byId.has(id)),
  );
}
