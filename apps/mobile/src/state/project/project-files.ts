import {
  toBase64,
  type Contents,
  type Project,
  type ProjectEntry,
} from "@workbench/ruby-runtime/project";

import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { isInside, parentOf, pathFrom, ROOT } from "@/lib/files/paths";
import { encodeText } from "@/lib/files/text";
import { newId } from "@/lib/ids";

import { openSessions } from "../editor/open-files";
import type { EditorSession } from "../editor/session";
import { allFiles, contentsOf, fileAt, fileById } from "../files/file-index";
import { aliasOf } from "./aliases";

/** The top-level folder that holds a file. For a file at the top of Files, that is the root. */
export const projectFolderOf = (path: string) => parentOf(path).split("/")[0];

/** Where a folder is now, if it still exists. Null stands for the root of Files. */
export const folderPath = (id: string | null | undefined) =>
  id === null ? ROOT : fileById(id ?? "")?.path;

/** A project at one moment: what a script gets, and the entries of Files that it was made from. */
export type ProjectSnapshot = {
  project: Project;
  folderId: string | null;
  files: readonly FileEntry[];
  /** The ids of open files whose saved text has changes that the text on screen lacks. */
  conflicts: string[];
};

/** Entries and documents are never changed in place, so each object stands for one revision. */
const contentsCache = new WeakMap<object, Contents>();

function cachedContents(source: object, describe: () => Omit<Contents, "revision">): Contents {
  const contents = contentsCache.get(source) ?? { ...describe(), revision: newId() };
  contentsCache.set(source, contents);
  return contents;
}

const savedContents = (file: FileEntry) =>
  cachedContents(file, () => ({
    sizeBytes: file.sizeBytes,
    readBase64: () => disk.readBase64(file.path),
  }));

const unsavedContents = ({ view }: EditorSession) =>
  cachedContents(view.state.document, () => {
    const bytes = encodeText(view.state.document.toString());
    return { sizeBytes: bytes.length, readBase64: async () => toBase64(bytes) };
  });

function describeEntry(location: string, file: FileEntry, unsaved?: Contents): ProjectEntry {
  const names = { path: pathFrom(location, file.path), alias: aliasOf(file) };
  if (file.kind === "folder") return { ...names, kind: "folder" };
  return {
    ...names,
    ...(unsaved ?? savedContents(file)),
    kind: "file",
    modifiedAt: file.modifiedAt,
  };
}

const entryCache = new WeakMap<FileEntry, { location: string; entry: ProjectEntry }>();

/** The same object while the file is unchanged, which spares the runner from comparing it again. */
function savedEntry(location: string, file: FileEntry): ProjectEntry {
  const cached = entryCache.get(file);
  if (cached?.location === location) return cached.entry;
  const entry = describeEntry(location, file);
  entryCache.set(file, { location, entry });
  return entry;
}

let last: { snapshot: ProjectSnapshot; sources: unknown[] } | undefined;

/**
 * The files below `location`, with the text on screen for those that are open. The script's own
 * text travels as the run's code. Gives the same object again while nothing has changed.
 */
export function snapshotProject(location: string, scriptId?: string): ProjectSnapshot {
  const unsaved = new Map(
    openSessions()
      .filter(({ fileId, view }) => view.dirty && fileId !== scriptId)
      .filter(({ fileId }) => isInside(fileById(fileId)?.path ?? "", location))
      .map((session) => [session.fileId, unsavedContents(session)]),
  );
  const conflicts = openSessions().flatMap(({ fileId, view }) => (view.conflict ? fileId : []));
  const sources = [location, allFiles(), conflicts.join(), unsaved.size, ...unsaved.values()];
  if (!last?.sources.every((source, index) => source === sources[index])) {
    const files = contentsOf(location);
    const entries = files.map((file) =>
      unsaved.has(file.id)
        ? describeEntry(location, file, unsaved.get(file.id))
        : savedEntry(location, file),
    );
    const folderId = fileAt(location)?.id ?? null;
    last = { snapshot: { project: { location, entries }, folderId, files, conflicts }, sources };
  }
  return last.snapshot;
}

const listing = ({ entries }: Project) =>
  entries.map((entry) => [entry.path, entry.kind === "file" && entry.revision]).join("\n");

/** Whether a run that started now would get the same files. */
export function isUpToDate(project: Project): boolean {
  const present = snapshotProject(project.location).project;
  return present === project || listing(present) === listing(project);
}
