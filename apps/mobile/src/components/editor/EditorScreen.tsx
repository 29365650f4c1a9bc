import { useLocalSearchParams } from "expo-router";
import { useLayoutEffect } from "react";

import { Screen } from "@/components/ui/Screen";
import { countEditorScreen } from "@/state/editor/show-file";
import { selectTab } from "@/state/editor/tabs";
import { useFile } from "@/state/files/file-index";

import { FileEditor } from "./FileEditor";
import { NoEditor } from "./NoEditor";
import { useLeaveGuard } from "./use-leave-guard";

/** The route's `id` names the file whose tab is shown. Get here with `showFile`. */
export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const file = useFile(id);
  useLeaveGuard();
  useLayoutEffect(() => countEditorScreen(), []);
  useLayoutEffect(() => selectTab(id), [id]);
  return (
    <Screen>
      {file ? (
        <FileEditor file={file} />
      ) : (
        <NoEditor title="Editor" reason="It is no longer in Files." />
      )}
    </Screen>
  );
}
