import { useSelector } from "@legendapp/state/react";
import { useEffect } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import type { FileEntry } from "@/lib/files/entry";
import { counted, formatSize } from "@/lib/format";
import { hasUnsavedText } from "@/state/editor/open-files";
import { showFileSheet } from "@/state/files/file-browsing";
import { childrenOf } from "@/state/files/file-index";
import { identifyFile } from "@/state/files/file-kinds";

import { formatDate, lookOf } from "./file-looks";
import { openFile } from "./open-file";

/** A tap opens the file. Its button, or a long press, shows what else can be done with it. */
export function FileRow({ entry }: { entry: FileEntry }) {
  useEffect(() => void identifyFile(entry), [entry]);
  const size = useSelector(() =>
    entry.kind === "folder"
      ? counted(childrenOf(entry.path).length, "item")
      : formatSize(entry.sizeBytes),
  );
  const unsaved = useSelector(() => hasUnsavedText(entry.id));
  const showActions = () => showFileSheet("actions", entry.id);
  return (
    <Row
      {...lookOf(entry)}
      testID="file-row"
      title={entry.name}
      meta={`${size} · ${formatDate(entry.modifiedAt)}`}
      mark={
        (unsaved || entry.isTemplate || entry.onWatch) && (
          <View className="-mr-3 items-end gap-0.5">
            {unsaved && <Badge colour="amber">Unsaved</Badge>}
            {entry.isTemplate && <Badge colour="blue">Template</Badge>}
            {entry.onWatch && <Badge colour="green">On watch</Badge>}
          </View>
        )
      }
      onPress={() => openFile(entry)}
      onLongPress={showActions}
      trailing={
        <IconButton
          label={`Actions for ${entry.name}`}
          icon="more"
          variant="quiet"
          onPress={showActions}
        />
      }
    />
  );
}
