import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

import { disk } from "@/lib/disk";
import type { DiskItem } from "@/lib/disk/types";
import { fileEntrySchema, type FileEntry } from "@/lib/files/entry";
import { kindOf, type FileKind } from "@/lib/files/kinds";
import { comparable, isInside, nameOf, parentOf } from "@/lib/files/paths";
import { newId } from "@/lib/ids";
import { recordTable } from "@/lib/records";

import { editorStates } from "../editor/editor-states";
import { keep } from "../stored";

const records = recordTable("file", fileEntrySchema);
const byId = new Map<string, FileEntry>();
const byPath = new Map<string, FileEntry>();

/** Counts the times that the screens have been told of a change. */
const revision$ = observable(0);
let snapshot: FileEntry[] | undefined;
let openBatches = 0;

/** Makes the Legend selector that is running, if any, run again when the index changes. */
function trackIndex(): void {
  revision$.get();
}

function tellScreens(): void {
  if (openBatches === 0) revision$.set((revision) => revision + 1);
}

/** Tells the screens once, when the work is over. Lookups stay current meanwhile. */
export async function batchIndexUpdates<T>(work: () => Promise<T>): Promise<T> {
  openBatches++;
  try {
    return await work();
  } finally {
    openBatches--;
    tellScreens();
  }
}

/**
 * Every file and folder, as the same array until something changes. An entry is never changed in
 * place. Tracked inside a Legend selector.
 */
export function allFiles(): readonly FileEntry[] {
  trackIndex();
  snapshot ??= [...byId.values()];
  return snapshot;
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

function groupByParent(entries: readonly FileEntry[]): Map<string, FileEntry[]> {
  const groups = new Map<string, FileEntry[]>();
  for (const entry of entries) {
    const siblings = groups.get(parentOf(entry.path));
    if (siblings) siblings.push(entry);
    else groups.set(parentOf(entry.path), [entry]);
  }
  return groups;
}

const groupCache = new WeakMap<readonly FileEntry[], Map<string, FileEntry[]>>();
const NOTHING: FileEntry[] = [];

/** What lies directly in a folder. The same array until something changes. Tracked like `allFiles`. */
export function childrenOf(folder: string): readonly FileEntry[] {
  const entries = allFiles();
  const groups = groupCache.get(entries) ?? groupByParent(entries);
  groupCache.set(entries, groups);
  return groups.get(folder) ?? NOTHING;
}

/** Everything below a folder, at any depth. */
export const contentsOf = (folder: string) =>
  allFiles().filter((entry) => isInside(entry.path, folder));

export const useFiles = () => useSelector(allFiles);

export const useFile = (id: string | undefined) =>
  useSelector(() => (id ? fileById(id) : undefined));

function kindFor(name: string, known?: FileEntry): FileKind {
  const named = kindOf(name);
  // What `identifyFile` found holds for as long as the name says nothing.
  const identified = known && known.kind !== "folder" && kindOf(known.name) === "other";
  return named === "other" && identified ? known.kind : named;
}

/** The entry for what is on disk, keeping the identity and marks of the one it replaces. */
export function entryFor(item: DiskItem, known?: FileEntry): FileEntry {
  // iOS can list a name in another Unicode form than it was given.
  const path = item.path.normalize("NFC");
  const name = nameOf(path);
  // A folder's date is the index's own: see `dateFoldersAbove`.
  const onDisk = item.isFolder && known ? undefined : item.modifiedAt;
  const modifiedAt = onDisk || known?.modifiedAt || Date.now();
  return {
    id: known?.id ?? newId(),
    path,
    name,
    kind: item.isFolder ? "folder" : kindFor(name, known),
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

/** A folder's date is that of the last change anywhere below it. Returns the folders that it changed. */
function dateFoldersAbove(path: string, modifiedAt: number): FileEntry[] {
  const folder = fileAt(parentOf(path));
  if (!folder || folder.modifiedAt >= modifiedAt) return [];
  const dated = { ...folder, modifiedAt };
  index(dated);
  return [dated, ...dateFoldersAbove(folder.path, modifiedAt)];
}

/** Stores the changed entries and tells the screens once. */
function publish(changed: FileEntry[], removedIds: string[]): void {
  for (const id of removedIds) {
    records.remove(id);
    editorStates.remove(id);
  }
  keep(() => changed.forEach((entry) => records.put(entry.id, entry)));
  snapshot = undefined;
  tellScreens();
}

/** The paths that an entry is about to leave, take or write to. None where only its marks change. */
function pathsChangedBy(entry: FileEntry): string[] {
  const before = byId.get(entry.id);
  if (!before) return [entry.path];
  const same = before.path === entry.path && before.modifiedAt === entry.modifiedAt;
  return same ? [] : [before.path, entry.path];
}

/** Records what has just changed on disk. */
export function updateIndex(changed: FileEntry[], removedIds: string[] = []): void {
  const removedPaths = removedIds.flatMap((id) => byId.get(id)?.path ?? []);
  // What only moves with its folder changes no date inside that folder.
  const newPaths = new Set(changed.map(({ path }) => path));
  const outermost = changed.filter(({ path }) => !newPaths.has(parentOf(path)));
  const changedPaths = [...removedPaths, ...outermost.flatMap(pathsChangedBy)];
  removedIds.forEach(unindex);
  changed.forEach(index);
  const now = Date.now();
  const folders = changedPaths.flatMap((path) => dateFoldersAbove(path, now));
  publish([...changed, ...folders], removedIds);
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
  const newestFirst = [...byId.values()].sort((a, b) => b.modifiedAt - a.modifiedAt);
  const folders = newestFirst.flatMap(({ path, modifiedAt }) => dateFoldersAbove(path, modifiedAt));
  publish(
    [...outdated, ...folders],
    ids.filter((id) => !byId.has(id)),
  );
}
