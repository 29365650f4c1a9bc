import { router } from "expo-router";
import { useState } from "react";

import { IconButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ROOT } from "@/lib/files/paths";
import { formatSize } from "@/lib/format";
import { deleteFile } from "@/state/file-actions";
import { useFiles } from "@/state/file-index";
import { ask } from "@/state/questions";

import { TemplatePicker } from "./TemplatePicker";

export function FilesScreen() {
  const files = useFiles();
  const [picking, setPicking] = useState(false);
  return (
    <Screen inTabs>
      <Header
        title="Files"
        right={
          <IconButton
            label="New file"
            icon="add"
            variant="primary"
            onPress={() => setPicking(true)}
          />
        }
      />
      {files.length === 0 ? (
        <EmptyState icon="ruby" title="No files yet — tap + to create your first script" />
      ) : (
        <Group>
          {files.map(({ id, name, sizeBytes }) => (
            <Row
              key={id}
              icon="ruby"
              title={name}
              meta={formatSize(sizeBytes)}
              onPress={() => router.push({ pathname: "/editor", params: { id } })}
              trailing={
                <IconButton
                  label="Delete"
                  icon="trash"
                  variant="quiet"
                  onPress={async () => {
                    const choices = [{ label: "Delete", destructive: true }];
                    if (await ask({ title: `Delete ${name}?`, choices })) await deleteFile(id);
                  }}
                />
              }
            />
          ))}
        </Group>
      )}
      {picking && <TemplatePicker folder={ROOT} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
