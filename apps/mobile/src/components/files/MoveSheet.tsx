import { useSelector } from "@legendapp/state/react";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSubmit } from "@/components/ui/use-submit";
import type { FileEntry } from "@/lib/files/entry";
import { sortFiles } from "@/lib/files/order";
import { nameOf, parentOf, ROOT } from "@/lib/files/paths";
import { moveFile } from "@/state/files/file-actions";
import { childrenOf } from "@/state/files/file-index";
import { notify } from "@/state/messages/notices";

import { kindLooks } from "./file-looks";

const titleOf = (folder: string) => nameOf(folder) || "Files";

/** Walks the folders, one level at a time, to where the entry should go. */
export function MoveSheet({ entry, onClose }: { entry: FileEntry; onClose: () => void }) {
  const [folder, setFolder] = useState(parentOf(entry.path));
  const children = useSelector(() => childrenOf(folder));
  const folders = children.filter(({ id, kind }) => kind === "folder" && id !== entry.id);
  const { submit, error, clearError } = useSubmit(async () => {
    await moveFile(entry.id, folder);
    onClose();
    notify(`Moved to ${titleOf(folder)}`);
  }, "Could not move");
  const enter = (path: string) => () => {
    clearError();
    setFolder(path);
  };
  const footer = (
    <>
      <Text variant="meta" numberOfLines={1} ellipsizeMode="head">{`to /${folder}`}</Text>
      {error && (
        <Text role="alert" variant="note" className="text-red">
          {error}
        </Text>
      )}
      <Button
        label="Move here"
        variant="primary"
        disabled={folder === parentOf(entry.path)}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet title={`Move ${entry.name}`} scrollKey={folder} footer={footer} onClose={onClose}>
      {folder === ROOT && folders.length === 0 ? (
        <Text variant="note">There is no folder to move it to. Make one with New folder.</Text>
      ) : (
        <Group>
          {folder !== ROOT && (
            <Row
              icon="up"
              title={`Up to ${titleOf(parentOf(folder))}`}
              onPress={enter(parentOf(folder))}
            />
          )}
          {sortFiles(folders, "name").map(({ id, name, path }) => (
            <Row
              key={id}
              {...kindLooks.folder}
              title={name}
              mark={<Icon name="chevronRight" colour="muted" />}
              onPress={enter(path)}
            />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
