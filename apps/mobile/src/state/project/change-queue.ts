import { observable } from "@legendapp/state";
import { mergeChanges, type EntryChange } from "@workbench/ruby-runtime/project";

import { fitName } from "@/lib/files/names";
import { comparable, nameOf } from "@/lib/files/paths";
import { counted, listed } from "@/lib/format";

import { batchIndexUpdates } from "../files/file-index";
import { rememberAliases } from "./aliases";
import { ChangeWriter } from "./change-writer";
import { deleteUntouched, offerDeletions } from "./deletions";
import { FileLinks, needsConsent, type FileLink } from "./file-links";
import type { ProjectSnapshot } from "./project-files";

/** Fewer changes are stored before anyone could read a progress bar. */
const FEWEST_WITH_PROGRESS = 200;

export type SaveProgress = { done: number; total: number };

const breaksRules = (name: string) => comparable(fitName(name)) !== comparable(name);

/** Stores a run's changes as they come. Those that come while others are being stored are merged. */
export class ChangeQueue {
  readonly progress$ = observable<SaveProgress | undefined>();
  /** A sentence for each surprise. */
  readonly notes$ = observable<string[]>([]);
  private readonly snapshot: ProjectSnapshot;
  /** Made at the first change, so that other runs do not wait for it. */
  private links?: FileLinks;
  private waiting: EntryChange[] = [];
  /** These are tried again with the next changes. */
  private failed: ChangeWriter["failed"] = [];
  private renamed: ChangeWriter["renamed"] = [];
  private storing?: Promise<void>;

  constructor(snapshot: ProjectSnapshot) {
    this.snapshot = snapshot;
  }

  add(changes: EntryChange[]): void {
    if (changes.length === 0) return;
    this.waiting = mergeChanges([...this.waiting, ...changes]);
    this.links ??= new FileLinks(this.snapshot);
    this.storing ??= this.storeWaiting(this.links);
  }

  /** Resolves once every change so far is stored or has failed. */
  async stored(): Promise<void> {
    await this.storing;
  }

  /** For the end of a run: tries failed writes once more, then offers the script's deletions. */
  async finish(): Promise<void> {
    if (!this.storing) this.add(this.failed);
    await this.stored();
    await offerDeletions(this.takeDeleted(() => true));
  }

  private async storeWaiting(links: FileLinks): Promise<void> {
    try {
      while (this.waiting.length > 0) {
        const changes = mergeChanges([...this.failed, ...this.waiting.splice(0)]);
        await batchIndexUpdates(() => this.store(changes, new ChangeWriter(links)));
      }
    } finally {
      this.storing = undefined;
      this.progress$.set(undefined);
    }
  }

  private async store(changes: EntryChange[], writer: ChangeWriter): Promise<void> {
    const total = changes.length;
    let done = 0;
    await writer.write(changes, (count) => {
      done += count;
      if (total >= FEWEST_WITH_PROGRESS) this.progress$.set({ done, total });
    });
    this.failed = mergeChanges(writer.failed);
    this.renamed = this.renamed.concat(writer.renamed);
    const aliases = writer.renamed.map(({ entry, path }) => ({ entry, alias: nameOf(path) }));
    rememberAliases(aliases.filter(({ alias }) => breaksRules(alias)));
    await deleteUntouched(this.takeDeleted((link) => !needsConsent(link)));
    this.notes$.set([this.renameNote(), this.failureNote()].filter((note) => note !== undefined));
  }

  /** Gives none while a write has failed, since a deleted file may hold the only copy of its text. */
  private takeDeleted(isWanted: (link: FileLink) => boolean): FileLink[] {
    if (!this.links || this.failed.length > 0) return [];
    const taken = [...this.links.deleted.values()].filter(isWanted);
    for (const { entry } of taken) this.links.deleted.delete(entry.id);
    return taken;
  }

  private renameNote(): string | undefined {
    if (this.renamed.length === 0) return undefined;
    const [{ entry, path }] = this.renamed;
    const others = this.renamed.length - 1;
    const more = others > 0 ? `, and ${counted(others, "other")} under a changed name too` : "";
    return `The script's ${nameOf(path)} was saved as ${entry.name}${more}.`;
  }

  private failureNote(): string | undefined {
    if (this.failed.length === 0) return undefined;
    const paths = listed(this.failed.map(({ path }) => path));
    const kept = this.links?.deleted.size ? " Nothing was deleted." : "";
    return `Could not save ${paths}. Is the storage full, or the folder gone?${kept}`;
  }
}
