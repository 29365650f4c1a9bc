import { Directory, Paths } from "expo-file-system";

import { deleteFile } from "@/state/files/file-actions";
import { allFiles, loadIndex } from "@/state/files/file-index";

/** Leaves the in-memory disk and the index as after a fresh install. */
export async function emptyFiles(): Promise<void> {
  for (const { id } of allFiles()) await deleteFile(id);
  for (const item of new Directory(Paths.document).list()) item.delete();
  await loadIndex();
}

export const bytesOf = (text: string) => new TextEncoder().encode(text);

// The library's mock always moves a folder into its destination. On both phones, a destination
// that does not exist becomes the folder itself.
Object.assign(Directory.prototype, {
  resolveDestination(this: Directory, to: Directory): string {
    return (to.exists ? new Directory(to, this.name) : to).uri.replace(/\/$/, "");
  },
});
