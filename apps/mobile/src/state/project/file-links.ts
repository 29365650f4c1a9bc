import type { EntryChange } from "@workbench/ruby-runtime/project";

import type { FileEntry } from "@/lib/files/entry";
import { fitName } from "@/lib/files/names";
import { joinPath, nameOf, parentOf, pathFrom } from "@/lib/files/paths";

import { hasUnsavedText } from "../editor/open-files";
import { fileAt, fileById } from "../files/file-index";
import { folderPath, type ProjectSnapshot } from "./project-files";

/** Ties a file or folder of the script's to the entry in Files that stores it. */
export type FileLink = {
  /** As it was when the script last saw or changed it. */
  entry: FileEntry;
  /** The script's own name for it. */
  name: string;
  /** It was in Files before the run. */
  isUsers: boolean;
  /** Its saved text has changes that the script was not given. */
  inConflict: boolean;
};

/** Whether only the user may delete it. */
export const needsConsent = ({ isUsers, entry }: FileLink) => isUsers || hasUnsavedText(entry.id);

/** The entry as it is now, unless it is gone or has contents that the script has not seen. */
export function untouched(link: FileLink | undefined): FileEntry | undefined {
  if (!link || link.inConflict) return undefined;
  const now = fileById(link.entry.id);
  if (!now || now.kind === "folder") return now;
  const { modifiedAt, sizeBytes } = link.entry;
  return now.modifiedAt === modifiedAt && now.sizeBytes === sizeBytes ? now : undefined;
}

/** Follows a run's entries by id, so that the user may rename or move them while it lasts. */
export class FileLinks {
  /** By the id of the script's changes. */
  readonly present = new Map<number, FileLink>();
  /** What the script has deleted and Files still has, by the entry's id. */
  readonly deleted = new Map<string, FileLink>();
  private readonly atStart: Map<string, FileEntry>;
  private readonly conflicts: string[];
  /** By the script's path. The root of Files has no id. */
  private readonly folderIds = new Map<string, string | null>();

  constructor({ project, folderId, files, conflicts }: ProjectSnapshot) {
    this.conflicts = conflicts;
    this.atStart = new Map(files.map((file) => [pathFrom(project.location, file.path), file]));
    this.folderIds.set("", folderId);
  }

  /** Links an entry that the run began with, and takes note of a deletion. */
  follow({ id, origin, path }: EntryChange): void {
    const entry = origin === undefined ? undefined : this.atStart.get(origin);
    const link = this.present.get(id) ?? (entry && this.newLink(entry, entry.name, true));
    if (!link) return;
    if (path !== null) return void this.present.set(id, link);
    this.present.delete(id);
    this.deleted.set(link.entry.id, link);
  }

  /** The script's entry at `path` is now stored as `entry`, which may be one that it had deleted. */
  link(id: number, path: string, entry: FileEntry): void {
    const own = this.present.get(id);
    const earlier = own?.entry.id === entry.id ? own : this.deleted.get(entry.id);
    this.present.set(id, this.newLink(entry, nameOf(path), earlier?.isUsers ?? false));
    this.deleted.delete(entry.id);
    if (entry.kind === "folder") this.folderIds.set(path, entry.id);
  }

  /** Where a path of the script's belongs in Files, and what is there. Throws if the folder is gone. */
  placeOf(path: string) {
    const parent = parentOf(path);
    const id = this.folderIds.has(parent)
      ? this.folderIds.get(parent)
      : this.atStart.get(parent)?.id;
    const folder = folderPath(id);
    if (folder === undefined) throw new Error(`The folder of ${path} is gone`);
    const name = fitName(nameOf(path));
    return { folder, name, occupant: fileAt(joinPath(folder, name)) };
  }

  /** Whether the script has deleted this entry, so that one of the same kind may take it over. */
  canTakeOver(occupant: FileEntry, kind: EntryChange["kind"]): boolean {
    const isSameKind = (occupant.kind === "folder") === (kind === "folder");
    return isSameKind && untouched(this.deleted.get(occupant.id)) !== undefined;
  }

  private newLink(entry: FileEntry, name: string, isUsers: boolean): FileLink {
    return { entry, name, isUsers, inConflict: this.conflicts.includes(entry.id) };
  }
}
