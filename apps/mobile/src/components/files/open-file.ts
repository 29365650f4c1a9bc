import { router } from "expo-router";

import { isEditable, isGem, type FileEntry } from "@/lib/files/entry";
import { extensionOf } from "@/lib/files/paths";
import { showFile } from "@/state/editor/show-file";
import { showFileSheet, shownFolder$ } from "@/state/files/file-browsing";
import { identifyFile } from "@/state/files/file-kinds";

export const editFile = ({ id }: FileEntry) => showFile(id);

/** What a tap on a file does. */
export async function openFile(tapped: FileEntry): Promise<void> {
  const entry = await identifyFile(tapped);
  const { id, kind } = entry;
  const isSource = kind === "ruby" || extensionOf(entry.name) === "txt";
  if (kind === "folder") shownFolder$.set(id);
  else if (kind === "zip") showFileSheet("extract", id);
  else if (isGem(entry)) showFileSheet("install", id);
  else if (isSource && isEditable(entry)) editFile(entry);
  else router.push({ pathname: kind === "html" ? "/page" : "/viewer", params: { id } });
}
