import { router } from "expo-router";

import type { FileEntry } from "@/lib/files/entry";
import { extensionOf } from "@/lib/files/paths";
import { showFileSheet, shownFolder$ } from "@/state/files/file-browsing";
import { identifyFile } from "@/state/files/file-kinds";

export const editFile = ({ id }: FileEntry) => router.push({ pathname: "/editor", params: { id } });

/** What a tap on a file does. */
export async function openFile(tapped: FileEntry): Promise<void> {
  const entry = await identifyFile(tapped);
  const { id, kind } = entry;
  if (kind === "folder") shownFolder$.set(id);
  else if (kind === "zip") showFileSheet("extract", id);
  else if (kind === "ruby" || extensionOf(entry.name) === "txt") editFile(entry);
  else router.push({ pathname: kind === "html" ? "/page" : "/viewer", params: { id } });
}
