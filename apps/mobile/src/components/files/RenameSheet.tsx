import type { FileEntry } from "@/lib/files/entry";
import { renamedTo } from "@/lib/files/names";
import { renameFile } from "@/state/files/file-actions";

import { NameSheet } from "./NameSheet";

export function RenameSheet({ entry, onClose }: { entry: FileEntry; onClose: () => void }) {
  async function rename(typed: string) {
    await renameFile(entry.id, entry.kind === "folder" ? typed : renamedTo(typed, entry.name));
    onClose();
  }
  return (
    <NameSheet
      title={`Rename ${entry.name}`}
      label="New name"
      action="Rename"
      initial={entry.name}
      autoFocus
      onSubmit={rename}
      onClose={onClose}
    />
  );
}
