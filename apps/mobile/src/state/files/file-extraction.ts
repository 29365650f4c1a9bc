import { disk } from "@/lib/disk";
import type { HiddenFolder } from "@/lib/disk/types";
import type { FileEntry } from "@/lib/files/entry";
import { fitName, splitName } from "@/lib/files/names";
import { parentOf } from "@/lib/files/paths";
import { extractZip, type ExtractOptions } from "@/lib/zip/extract";

import { freeName } from "./file-actions";
import { entryFor, updateIndex } from "./file-index";
import { claimPath, inTurn } from "./file-turns";

const stemOf = (archive: FileEntry) => fitName(splitName(archive.name)[0]);

/** The name of the folder that extracting would make now. */
export const extractionName = (archive: FileEntry) =>
  freeName(parentOf(archive.path), stemOf(archive));

/** Extracts into a new folder beside the archive. The folder appears whole or not at all. */
export async function extractArchive(archive: FileEntry, options: Omit<ExtractOptions, "name">) {
  const file = await disk.open(archive.path);
  let hidden: HiddenFolder | undefined;
  try {
    const target = (hidden = disk.makeHiddenFolder());
    const plan = await extractZip(file, target, { ...options, name: stemOf(archive) });
    return await inTurn(async () => {
      const items = await target.reveal(claimPath(parentOf(archive.path), extractionName(archive)));
      const entries = items.map((item) => entryFor(item));
      updateIndex(entries);
      return { folder: entries[0], fileCount: plan.files.length, renamed: plan.renamed };
    });
  } finally {
    hidden?.discard();
    file.close();
  }
}
