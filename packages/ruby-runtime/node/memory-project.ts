import { mergeChanges } from "../src/project/changes.ts";
import type { EntryChange, Project, ProjectEntry, ProjectFile } from "../src/project/contract.ts";

/** `path` is relative to the project's folder, with `/` between names. */
export type ScriptFile = { path: string; bytes: Uint8Array };

/**
 * What a run did to its project, also when it was stopped or timed out. Folders come before what
 * they hold. `deleted` lists every file and folder that is gone, so a moved file is also `written`.
 */
export type FolderChanges = { written: ScriptFile[]; createdFolders: string[]; deleted: string[] };

type MemoryFile = ProjectFile & { bytes: Buffer };

/** The files of the last project that had any. One that comes again unchanged keeps its revision. */
let lastFiles = new Map<string, MemoryFile>();
let lastRevision = 0;

function memoryFile({ path, bytes }: ScriptFile): MemoryFile {
  const last = lastFiles.get(path);
  if (last?.bytes.equals(bytes)) return last;
  const copy = Buffer.from(bytes);
  return {
    kind: "file",
    path,
    bytes: copy,
    sizeBytes: copy.length,
    modifiedAt: Date.now(),
    revision: String(++lastRevision),
    readBase64: async () => copy.toString("base64"),
  };
}

export function memoryProject(files: ScriptFile[] = [], folders: string[] = []) {
  if (files.length + folders.length === 0) return undefined;
  lastFiles = new Map(files.map((file) => [file.path, memoryFile(file)]));
  const folderEntries = folders.map((path): ProjectEntry => ({ kind: "folder", path }));
  return { location: "", entries: [...folderEntries, ...lastFiles.values()] } satisfies Project;
}

/** Sums up the changes of a run's `filesChanged` events, given in order. */
export async function folderChanges(
  project: Project | undefined,
  changes: EntryChange[],
): Promise<FolderChanges> {
  const summary: FolderChanges = { written: [], createdFolders: [], deleted: [] };
  if (changes.length === 0) return summary;
  const before = new Map(project?.entries.map((entry) => [entry.path, entry]));
  function contentsBefore(path = "") {
    const entry = before.get(path);
    return entry?.kind === "file" ? entry.readBase64() : undefined;
  }
  const latest = mergeChanges(changes);
  const after = new Map(latest.map((change) => [change.path, change]));

  for (const path of [...after.keys()].filter((path) => path !== null).sort()) {
    const { kind, origin, base64 = await contentsBefore(origin) } = after.get(path)!;
    if (kind === "folder") {
      if (before.get(path)?.kind !== "folder") summary.createdFolders.push(path);
    } else if (base64 !== undefined && base64 !== (await contentsBefore(path))) {
      summary.written.push({ path, bytes: new Uint8Array(Buffer.from(base64, "base64")) });
    }
  }
  for (const { origin, kind } of latest) {
    if (origin && after.get(origin)?.kind !== kind) summary.deleted.push(origin);
  }
  summary.deleted.sort();
  return summary;
}
