import { Sheet } from "@/components/ui/Sheet";
import { createFolder } from "@/state/files/file-actions";

import { NameForm } from "./NameForm";

export function NewFolderSheet({ folder, onClose }: { folder: string; onClose: () => void }) {
  return (
    <Sheet title="New folder" onClose={onClose}>
      <NameForm
        label="Folder name"
        action="Create"
        autoFocus
        onSubmit={(name) => createFolder(folder, name).then(onClose)}
      />
    </Sheet>
  );
}
