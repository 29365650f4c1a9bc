import { createFolder } from "@/state/files/file-actions";

import { NameSheet } from "./NameSheet";

export function NewFolderSheet({ folder, onClose }: { folder: string; onClose: () => void }) {
  return (
    <NameSheet
      title="New folder"
      label="Folder name"
      action="Create"
      autoFocus
      onSubmit={(name) => createFolder(folder, name).then(onClose)}
      onClose={onClose}
    />
  );
}
