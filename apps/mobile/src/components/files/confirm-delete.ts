import type { FileEntry } from "@/lib/files/entry";
import { counted } from "@/lib/format";
import { deleteFile } from "@/state/files/file-actions";
import { contentsOf } from "@/state/files/file-index";
import { notify } from "@/state/messages/notices";
import { ask } from "@/state/messages/questions";

function whatItHolds(folder: FileEntry): string {
  const contents = contentsOf(folder.path);
  if (contents.length === 0) return "This folder is empty.";
  const folders = contents.filter(({ kind }) => kind === "folder").length;
  const files = contents.length - folders;
  const counts = [files && counted(files, "file"), folders && counted(folders, "folder")];
  return `The ${counts.filter(Boolean).join(" and ")} inside will be deleted too. This cannot be undone.`;
}

export async function confirmDelete(entry: FileEntry): Promise<void> {
  const agreed = await ask({
    title: `Delete ${entry.name}?`,
    message: entry.kind === "folder" ? whatItHolds(entry) : "This cannot be undone.",
    choices: [{ label: "Delete", destructive: true }],
  });
  if (agreed) await deleteFile(entry.id).catch(() => notify("Could not delete", "error"));
}
