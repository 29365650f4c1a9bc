import { router } from "expo-router";

import type { FileEntry } from "@/lib/files/entry";
import { extensionOf } from "@/lib/files/paths";
import { showFileSheet, shownFolder$ } from "@/state/files/file-browsing";

export const editFile = ({ id }: FileEntry) => router.push({ pathname: "/editor", params: { id } });

/** What a tap on a file does. */
export function openFile(entry: FileEntry): void {
  const { id, kind } = entry;
  if (kind === "folder") {
    shownFolder$.set(id);
    router.navigate("/files");
  } else if (kind === "zip") showFileSheet("extract", id);
  else if (kind === "ruby" || extensionOf(entry.name) === "txt") editFile(entry);
  else router.push({ pathname: kind === "html" ? "/page" : "/viewer", params: { id } });
}
