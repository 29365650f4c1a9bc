import type { FileEntry } from "./entry";

/** Sorts `Éa` with `ea` and `2` before `10`. Hermes's Intl.Collator makes a native call per pair. */
const sortKey = (name: string) =>
  name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(16, "0"));

/** Folders first; then by name, or newest first. */
export function sortFiles(entries: readonly FileEntry[], order: "name" | "date"): FileEntry[] {
  return entries
    .map((entry) => ({ entry, key: (entry.kind === "folder" ? "0" : "1") + sortKey(entry.name) }))
    .sort((a, b) => {
      const sameGroup = a.key[0] === b.key[0];
      const newer = order === "date" && sameGroup ? b.entry.modifiedAt - a.entry.modifiedAt : 0;
      return newer || (a.key < b.key ? -1 : a.key > b.key ? 1 : 0);
    })
    .map(({ entry }) => entry);
}
