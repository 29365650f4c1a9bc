import { showQr } from "@/components/share/show-qr";
import { Group } from "@/components/ui/Group";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { isText, type FileEntry } from "@/lib/files/entry";
import { markFile } from "@/state/files/file-actions";
import { showFileSheet, type FileSheetKind } from "@/state/files/file-browsing";

import { confirmDelete } from "./confirm-delete";
import { editFile } from "./open-file";
import { useCanEdit } from "./use-can-edit";

export function ActionsSheet({ entry, onClose }: { entry: FileEntry; onClose: () => void }) {
  const { id, kind } = entry;
  const editable = useCanEdit(entry);
  const show = (sheet: FileSheetKind) => () => showFileSheet(sheet, id);
  const leaveTo = (action: (entry: FileEntry) => unknown) => () => {
    onClose();
    action(entry);
  };
  return (
    <Sheet title={entry.name} onClose={onClose}>
      <Group>
        {editable && <Row icon="completion" title="Edit" onPress={leaveTo(editFile)} />}
        {kind === "zip" && <Row icon="archive" title="Extract" onPress={show("extract")} />}
        {kind !== "folder" && <Row icon="share" title="Share" onPress={show("share")} />}
        {isText(entry) && <Row icon="qr" title="QR" onPress={leaveTo(showQr)} />}
        <Row icon="rename" title="Rename" onPress={show("rename")} />
        <Row icon="move" title="Move" onPress={show("move")} />
        <Row icon="trash" title="Delete" destructive onPress={leaveTo(confirmDelete)} />
      </Group>
      {(editable || entry.isTemplate || entry.onWatch) && (
        <Group>
          <SwitchRow
            icon="template"
            title="Template"
            subtitle="Offered when you make a new file"
            value={entry.isTemplate}
            onChange={(isTemplate) => markFile(id, { isTemplate })}
          />
          {(kind === "ruby" || entry.onWatch) && (
            <SwitchRow
              icon="watch"
              title="On watch"
              subtitle="Can be run from a paired watch"
              value={entry.onWatch}
              onChange={(onWatch) => markFile(id, { onWatch })}
            />
          )}
        </Group>
      )}
    </Sheet>
  );
}
