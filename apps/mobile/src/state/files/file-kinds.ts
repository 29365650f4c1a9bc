import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { kindOf, kindOfText } from "@/lib/files/kinds";
import { decodeStart } from "@/lib/files/text";

import { fileById, updateIndex } from "./file-index";

const START_BYTES = 1024;

async function readStart(path: string): Promise<Uint8Array> {
  const file = await disk.open(path);
  try {
    return await file.read(0, START_BYTES);
  } finally {
    file.close();
  }
}

/**
 * Where a name such as `bin/shop` says nothing, reads the file's start and records whether it is
 * Ruby, other text or neither. Resolves to the entry as it is then.
 */
export async function identifyFile(entry: FileEntry): Promise<FileEntry> {
  if (entry.kind === "folder" || kindOf(entry.name) !== "other") return entry;
  const start = await readStart(entry.path).catch(() => undefined);
  const unchanged = fileById(entry.id) === entry;
  if (start && unchanged) {
    const text = decodeStart(start);
    const kind = text === undefined ? "other" : kindOfText(entry.path, text);
    if (kind !== entry.kind) updateIndex([{ ...entry, kind }]);
  }
  return fileById(entry.id) ?? entry;
}
