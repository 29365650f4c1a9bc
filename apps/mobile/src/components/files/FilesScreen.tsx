import { useSelector } from "@legendapp/state/react";
import { router, useIsFocused } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { Button, IconButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useAndroidBack } from "@/components/ui/use-android-back";
import { sortFiles } from "@/lib/files/order";
import { parentOf, ROOT } from "@/lib/files/paths";
import { counted } from "@/lib/format";
import { lessons } from "@/lib/lessons/course";
import { fileOrder$, shownFolder$ } from "@/state/files/file-browsing";
import { childrenOf, fileAt, useFile } from "@/state/files/file-index";
import { openPrompt } from "@/state/run/show-console";

import { FileList } from "./FileList";
import { ImportSheet } from "./ImportSheet";
import { NewFolderSheet } from "./NewFolderSheet";
import { TemplatePicker } from "./TemplatePicker";

const SHEETS = { file: TemplatePicker, folder: NewFolderSheet, import: ImportSheet };

const startLearning = () => router.navigate({ pathname: "/lesson", params: { id: lessons[0].id } });

export function FilesScreen() {
  const folder = useFile(useSelector(shownFolder$) ?? undefined);
  const path = folder?.path ?? ROOT;
  const order = useSelector(fileOrder$);
  const children = useSelector(() => childrenOf(path));
  const entries = sortFiles(children, order);
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];

  const goUp = () => shownFolder$.set(fileAt(parentOf(path))?.id ?? null);
  useAndroidBack(useIsFocused() && path !== ROOT, goUp);

  const listName = `${order}/${folder?.id}`;
  const count = children.length > 0 ? counted(children.length, "item") : undefined;
  return (
    <Screen inTabs>
      <Header
        title={folder?.name ?? "Files"}
        subtitle={folder ? `/${path}` : count}
        left={folder && <IconButton label="Back" icon="back" onPress={goUp} />}
        right={
          <>
            <IconButton label="Prompt" icon="prompt" onPress={() => void openPrompt(path)} />
            <IconButton
              label="New file"
              icon="add"
              variant="primary"
              onPress={() => setSheet("file")}
            />
          </>
        }
      />
      <View className="flex-row flex-wrap gap-x-2 px-4 pb-1">
        <Chip label="New folder" icon="newFolder" onPress={() => setSheet("folder")} />
        <Chip label="Import" icon="importFile" onPress={() => setSheet("import")} />
        {children.length > 1 && (
          <Chip
            label={order === "name" ? "Name" : "Date"}
            aria-label={
              order === "name" ? "Sorted by name. Sort by date" : "Sorted by date. Sort by name"
            }
            icon="sort"
            className="ml-auto"
            onPress={() => fileOrder$.set(order === "name" ? "date" : "name")}
          />
        )}
      </View>
      {children.length > 0 ? (
        <FileList key={listName} name={listName} entries={entries} />
      ) : folder ? (
        <EmptyState
          icon="folder"
          title="This folder is empty"
          message="Tap + to create a script here."
        />
      ) : (
        <EmptyState icon="ruby" title="No files yet — tap + to create your first script">
          <Button label="Start the first lesson" icon="learn" onPress={startLearning} />
        </EmptyState>
      )}
      {OpenSheet && <OpenSheet folder={path} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
