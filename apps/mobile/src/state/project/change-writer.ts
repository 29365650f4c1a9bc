import { depthOf, type EntryChange } from "@workbench/ruby-runtime/project";

import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { comparable, nameOf, parentOf } from "@/lib/files/paths";

import { hasUnsavedText } from "../editor/open-files";
import { createFolder, deleteFile, freeName, relocate, saveFile } from "../files/file-actions";
import { entryFor, fileAt, fileById, updateIndex } from "../files/file-index";
import { claimPath, inTurn } from "../files/file-turns";
import { needsConsent, untouched, type FileLinks } from "./file-links";

const FILES_PER_TURN = 100;

type Placed = EntryChange & { path: string };
type Written = Placed & { base64: string };

const isPlaced = (change: EntryChange): change is Placed => change.path !== null;
const isWritten = (change: Placed): change is Written => change.base64 !== undefined;

/**
 * Makes one set of a script's changes in Files, but for its deletions. A file that the script never
 * saw, or that the user changed meanwhile, is kept, and the script's goes beside it.
 */
export class ChangeWriter {
  readonly failed: Placed[] = [];
  /** What has just got another name in Files than the script gave it. */
  readonly renamed: { entry: FileEntry; path: string }[] = [];
  private readonly links: FileLinks;
  /** The ids of the entries that have yet to move. */
  private readonly leaving = new Set<string | undefined>();

  constructor(links: FileLinks) {
    this.links = links;
  }

  /** `onProgress` hears how many more changes are over. */
  async write(changes: EntryChange[], onProgress: (count: number) => void): Promise<void> {
    for (const change of changes) this.links.follow(change);
    const placed = changes.filter(isPlaced).sort((a, b) => depthOf(a.path) - depthOf(b.path));
    for (const { id, moved } of placed) {
      if (moved) this.leaving.add(this.links.present.get(id)?.entry.id);
    }
    for (const change of placed) {
      await this.place(change).catch(() => this.failed.push(change));
      if (!isWritten(change)) onProgress(1);
    }
    const waiting = placed.filter(isWritten);
    while (waiting.length > 0) {
      const group = waiting.splice(0, FILES_PER_TURN);
      const postponed = await inTurn(() => this.writeFiles(group));
      waiting.push(...postponed);
      onProgress(group.length - postponed.length);
    }
  }

  /** Moves an entry, makes a folder, or frees the name of a new file. */
  private async place(change: Placed): Promise<void> {
    const entry = fileById(this.links.present.get(change.id)?.entry.id ?? "");
    this.leaving.delete(entry?.id);
    if (entry) return change.moved ? this.move(change, entry) : undefined;
    if (change.kind === "folder") return this.makeFolder(change);
    const { occupant } = this.links.placeOf(change.path);
    if (occupant?.kind === "folder") await this.moveAside(occupant);
  }

  private async makeFolder(change: Placed): Promise<void> {
    const { folder, name, occupant } = this.links.placeOf(change.path);
    if (occupant?.kind === "folder" && !this.leaving.has(occupant.id)) {
      return this.link(change, occupant);
    }
    await this.moveAside(occupant);
    this.link(change, await createFolder(folder, freeName(folder, name)));
  }

  private async move(change: Placed, entry: FileEntry): Promise<void> {
    const link = this.links.present.get(change.id)!;
    const { folder, name, occupant } = this.links.placeOf(change.path);
    const movedWithFolder = link.name === nameOf(change.path) && parentOf(entry.path) === folder;
    if (movedWithFolder) return this.links.link(change.id, change.path, link.entry);

    const replaces = occupant && change.kind === "file" && this.links.canTakeOver(occupant, "file");
    // A script that saves through a temporary file means to write the file that it replaces.
    if (replaces && !needsConsent(link)) return this.copyOnto(change, entry, occupant);
    if (replaces && !hasUnsavedText(occupant.id)) await deleteFile(occupant.id);
    else await this.moveAside(occupant);
    const newName = occupant?.id === entry.id ? name : freeName(folder, name);
    await relocate(entry.id, { folder, name: newName });
    this.link(change, { ...link.entry, name: newName });
  }

  private async copyOnto(change: Placed, source: FileEntry, target: FileEntry): Promise<void> {
    this.link(change, await saveFile(target.id, await disk.read(source.path)));
    await deleteFile(source.id);
  }

  /** Frees the name of an entry that the script has moved away or deleted, as in a swap. */
  private async moveAside(occupant: FileEntry | undefined): Promise<void> {
    if (!occupant || !(this.leaving.has(occupant.id) || this.links.deleted.has(occupant.id)))
      return;
    await relocate(occupant.id, { name: freeName(parentOf(occupant.path), occupant.name) });
  }

  /** Returns the files that must wait, because another of the group takes the same name. */
  private async writeFiles(group: Written[]): Promise<Written[]> {
    const targets = new Map<string, { change: Written; path: string; base64: string }>();
    const postponed: Written[] = [];
    for (const change of group) {
      try {
        const path = this.targetOf(change);
        if (targets.has(comparable(path))) postponed.push(change);
        else targets.set(comparable(path), { change, path, base64: change.base64 });
      } catch {
        this.failed.push(change);
      }
    }
    const files = [...targets.values()];
    const items = await disk.writeAll(files).catch(() => files.map(() => undefined));
    const entries = items.map((item) => item && entryFor(item, fileAt(item.path)));
    for (const [index, entry] of entries.entries()) {
      if (entry) this.link(files[index].change, entry);
      else this.failed.push(files[index].change);
    }
    updateIndex(entries.filter((entry) => entry !== undefined));
    return postponed;
  }

  private targetOf(change: Written): string {
    const own = untouched(this.links.present.get(change.id));
    if (own) return own.path;
    const { folder, name, occupant } = this.links.placeOf(change.path);
    if (occupant && this.links.canTakeOver(occupant, "file")) return occupant.path;
    return claimPath(folder, freeName(folder, name));
  }

  private link({ id, path }: Placed, entry: FileEntry): void {
    const earlier = this.links.present.get(id);
    const isNewName = earlier?.entry.id !== entry.id || earlier.name !== nameOf(path);
    const isAdjusted = comparable(entry.name) !== comparable(nameOf(path));
    if (isNewName && isAdjusted) this.renamed.push({ entry, path });
    this.links.link(id, path, entry);
  }
}
