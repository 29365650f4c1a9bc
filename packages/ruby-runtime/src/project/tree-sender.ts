import type { Contents } from "./contract.ts";
import type { HeldEntry, ProjectToPage } from "./messages.ts";
import { inPieces, PIECE_CHARACTERS, PIECE_ITEMS } from "./pieces.ts";

/** An entry for the page to hold. It is sent again when its `stamp` differs. */
export type WantedEntry = { entry: HeldEntry; stamp: string; contents?: Contents };

const UNKNOWN = "";

async function read({ entry, contents }: WantedEntry): Promise<HeldEntry & { base64?: string }> {
  try {
    return { ...entry, base64: await contents?.readBase64() };
  } catch {
    return { ...entry, kind: "unreadable" };
  }
}

/** Lets the app draw and take keys. */
const nextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Groups that are read together: each is about one piece, or else one large file. */
function* inGroups(entries: WantedEntry[]): Generator<WantedEntry[]> {
  let group: WantedEntry[] = [];
  let bytes = 0;
  for (const entry of entries) {
    group.push(entry);
    bytes += entry.contents?.sizeBytes ?? 0;
    if (group.length < PIECE_ITEMS && bytes < PIECE_CHARACTERS) continue;
    yield group;
    group = [];
    bytes = 0;
  }
  if (group.length > 0) yield group;
}

/** Knows what the page holds, and sends it only the rest. */
export class TreeSender {
  readonly held = new Map<string, WantedEntry>();
  private readonly post: (message: ProjectToPage) => void;

  constructor(post: (message: ProjectToPage) => void) {
    this.post = post;
  }

  missing(wanted: WantedEntry[]): WantedEntry[] {
    return wanted.filter(({ entry, stamp }) => this.held.get(entry.path)?.stamp !== stamp);
  }

  drop(paths: string[]): void {
    for (const path of paths) this.held.delete(path);
    if (paths.length > 0) this.post({ type: "dropEntries", paths });
  }

  /** Stops between two pieces once `isCancelled`. */
  async send(entries: WantedEntry[], isCancelled: () => boolean): Promise<void> {
    // The usual few changes go at once. Finding many has taken a turn's time already.
    let isTurnUsed = entries.length > PIECE_ITEMS;
    for (const group of inGroups(entries)) {
      const items = await Promise.all(group.map(read));
      for (const piece of inPieces(items)) {
        if (isTurnUsed) await nextTask();
        isTurnUsed = true;
        if (isCancelled()) return;
        // Until the whole group has gone, the page may hold either revision of its entries.
        for (const { entry } of group) this.held.set(entry.path, { entry, stamp: UNKNOWN });
        this.post({ type: "holdEntries", piece });
      }
      for (const [index, { entry, stamp }] of group.entries()) {
        if (items[index].kind !== "unreadable") this.held.set(entry.path, { entry, stamp });
      }
    }
  }
}
