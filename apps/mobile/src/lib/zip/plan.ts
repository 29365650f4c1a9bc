import { fitName, numberedName } from "@/lib/files/names";
import { comparable, joinPath, ROOT } from "@/lib/files/paths";

import type { ZipEntry } from "./directory";
import { MAX_DEPTH, MAX_EXTRACTED_BYTES, MAX_ITEMS, refusals } from "./limits";

/** Where everything goes, relative to the new folder. */
export type Plan = {
  /** Each after its parent. */
  folders: string[];
  files: { path: string; entry: ZipEntry }[];
  totalBytes: number;
  /** The new names of what could not keep its own. */
  renamed: string[];
};

/** What macOS and Windows add to an archive for their own use. */
const CLUTTER = /^(__MACOSX|\.DS_Store|\._.*|Thumbs\.db|desktop\.ini)$/;

/** PowerShell puts `\` between names, so it separates them here too. */
export function namesIn(path: string): string[] {
  const names = path.split(/[/\\]/);
  if (/^([/\\]|[a-z]:)/i.test(path) || names.includes("..")) throw refusals.escapes(path);
  if (names.length > MAX_DEPTH + 1) throw refusals.tooDeep();
  return names.filter((name) => name !== "" && name !== ".");
}

/** Refuses an archive that is past a limit, or has a path that would leave the folder. */
export function planExtraction(entries: ZipEntry[], folderName: string): Plan {
  const items = entries
    .map((entry) => ({ entry, names: namesIn(entry.path), isFolder: /[/\\]$/.test(entry.path) }))
    .filter(({ names }) => names.length > 0 && !names.some((name) => CLUTTER.test(name)));
  if (items.length === 0) throw refusals.empty();
  const plan: Plan = { folders: [], files: [], totalBytes: 0, renamed: [] };

  /** Each path that is taken, with the last number given to a name that clashed with it. */
  const taken = new Map<string, number>();
  function claim(parent: string, original: string): string {
    if (taken.size >= MAX_ITEMS) throw refusals.tooMany();
    const fitted = fitName(original);
    const wanted = comparable(joinPath(parent, fitted));
    let name = fitted;
    let number = taken.get(wanted) ?? 1;
    while (taken.has(comparable(joinPath(parent, name)))) name = numberedName(fitted, ++number);
    taken.set(comparable(joinPath(parent, name)), 1).set(wanted, number);
    if (name !== original.normalize("NFC")) plan.renamed.push(name);
    return joinPath(parent, name);
  }

  const placed = new Map<string, string>();
  function folderIn(parent: string, name: string): string {
    let path = placed.get(joinPath(parent, name));
    if (path === undefined) {
      placed.set(joinPath(parent, name), (path = claim(parent, name)));
      plan.folders.push(path);
    }
    return path;
  }

  // GitHub and Finder wrap everything in a folder with the archive's name, which would be doubled.
  const top = items[0].names[0];
  const wrapped =
    comparable(top) === comparable(folderName) &&
    items.every(({ names, isFolder }) => names[0] === top && (isFolder || names.length > 1));

  for (const { entry, names, isFolder } of items) {
    const folders = names.slice(wrapped ? 1 : 0, isFolder ? undefined : -1);
    const parent = folders.reduce(folderIn, ROOT);
    if (isFolder) continue;
    plan.files.push({ path: claim(parent, names[names.length - 1]), entry });
    plan.totalBytes += entry.size;
    if (plan.totalBytes > MAX_EXTRACTED_BYTES) throw refusals.tooLarge();
  }
  plan.files.sort((a, b) => a.entry.headerOffset - b.entry.headerOffset);
  return plan;
}
