import { editFile } from "@/components/files/open-file";
import { useCanEdit } from "@/components/files/use-can-edit";
import { useShownFile } from "@/components/files/use-shown-file";
import { IconButton } from "@/components/ui/Button";
import { BackButton, Header } from "@/components/ui/Header";
import { MissingFile } from "@/components/ui/MissingFile";
import { Screen } from "@/components/ui/Screen";
import { showFileSheet } from "@/state/files/file-browsing";

import { Browser } from "./Browser";

/** An HTML file in a Browser of its own, so that it opens while the Browser tab is hidden. */
export function SavedPageScreen() {
  const entry = useShownFile();
  const editable = useCanEdit(entry);
  if (!entry) return <MissingFile title="Page" />;
  const { id } = entry;
  const actions = (
    <>
      {editable && <IconButton label="Edit" icon="rename" onPress={() => editFile(entry)} />}
      <IconButton label="More" icon="more" onPress={() => showFileSheet("actions", id)} />
    </>
  );
  return (
    <Screen>
      <Browser
        key={id}
        first={{ kind: "file", id }}
        exit={<BackButton />}
        fileHeader={<Header title={entry.name} left={<BackButton />} right={actions} />}
      />
    </Screen>
  );
}
