import { useLocalSearchParams } from "expo-router";

import { editFile } from "@/components/files/open-file";
import { IconButton } from "@/components/ui/Button";
import { BackButton, Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { showFileSheet } from "@/state/files/file-browsing";
import { useFile } from "@/state/files/file-index";

import { Browser } from "./Browser";

/** An HTML file in a Browser of its own, so that it opens while the Browser tab is hidden. */
export function SavedPageScreen() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const entry = useFile(id);
  const actions = entry && (
    <>
      <IconButton label="Edit" icon="rename" onPress={() => editFile(entry)} />
      <IconButton label="More" icon="more" onPress={() => showFileSheet("actions", id)} />
    </>
  );
  return (
    <Screen>
      <Browser
        key={id}
        first={{ kind: "file", id }}
        exit={<BackButton />}
        fileHeader={<Header title={entry?.name ?? "Page"} left={<BackButton />} right={actions} />}
      />
    </Screen>
  );
}
