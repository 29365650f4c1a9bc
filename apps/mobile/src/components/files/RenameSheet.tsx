import { Sheet } from "@/components/ui/Sheet";
import type { FileEntry } from "@/lib/files/entry";
import { splitName, withEnding } from "@/lib/files/names";
import { renameFile } from "@/state/files/file-actions";

import { NameForm } from "./NameForm";

export function RenameSheet({ entry, onClose }: { entry: FileEntry; onClose: () => void }) {
  async function rename(typed: string) {
    const ending = entry.kind === "folder" ? "" : splitName(entry.name)[1];
    await renameFile(entry.id, ending ? withEnding(typed, ending) : typed);
    onClose();
  }
  return (
    <Sheet title={`Rename ${entry.name}`} onClose={onClose}>
      <NameForm label="New name" action="Rename" initial={entry.name} autoFocus onSubmit={rename} />
    </Sheet>
  );
}
