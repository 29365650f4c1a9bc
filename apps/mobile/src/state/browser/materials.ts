import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { nameOf, parentOf } from "@/lib/files/paths";
import { byteLength, decodeText } from "@/lib/files/text";
import { formatSize } from "@/lib/format";
import { MAX_PAGE_BYTES } from "@/lib/pages/messages";
import { Refusal } from "@/lib/refusal";

import { createFolder, importFile } from "../files/file-actions";
import { contentsOf, fileAt } from "../files/file-index";
import { materialsFolder$ } from "../files/followed-paths";

/** Every file in the materials folder, at any depth, newest first. Tracked inside a Legend selector. */
export function savedMaterials(): FileEntry[] {
  const path = materialsFolder$.get();
  return contentsOf(fileAt(path)?.path ?? path)
    .filter((entry) => entry.kind !== "folder")
    .sort((a, b) => b.modifiedAt - a.modifiedAt);
}

function checkSize(bytes: number, verb: string): void {
  if (bytes <= MAX_PAGE_BYTES) return;
  throw new Refusal(`This page is over ${formatSize(MAX_PAGE_BYTES)}, too large to ${verb}.`);
}

/** Never replaces an earlier page of the same title. */
export async function savePage(title: string, html: string): Promise<FileEntry> {
  checkSize(byteLength(html), "save");
  const path = materialsFolder$.peek();
  const folder = fileAt(path) ?? (await createFolder(parentOf(path), nameOf(path)));
  if (folder.kind !== "folder") {
    throw new Refusal(
      `Could not save: rename the file ${folder.name}, as pages go in a folder of that name`,
    );
  }
  return importFile(folder.path, { name: `${title.replace(/\s+/g, " ")}.html`, text: html });
}

export async function readPage(entry: FileEntry): Promise<string> {
  checkSize(entry.sizeBytes, "open");
  return decodeText(await disk.read(entry.path), "html").text;
}
