import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";

import { EditorConsole } from "@/components/console/EditorConsole";
import { useShownRun } from "@/components/console/WithConsole";
import { useLandscape } from "@/components/ui/use-landscape";
import { Well } from "@/components/ui/Well";
import type { FileEntry } from "@/lib/files/entry";
import { useEditor, type EditorSession } from "@/state/editor/session";

import { Hint } from "./bars/Hint";
import { KeyBars } from "./bars/KeyBars";
import { RepairOffer } from "./bars/RepairOffer";
import { TopBars } from "./bars/TopBars";
import { ConflictNotice } from "./ConflictNotice";
import { FileTabs } from "./FileTabs";
import { PinnedTask, type Exercise } from "./PinnedTask";
import { CodeSurface } from "./surface/CodeSurface";
import { PlainSurface } from "./surface/PlainSurface";
import { useAutosave } from "./use-autosave";
import { useShortcuts } from "./use-shortcuts";

type Props = { session: EditorSession; file: FileEntry; exercise?: Exercise };

export function Editor({ session, file, exercise }: Props) {
  const landscape = useLandscape();
  const onScreen = useIsFocused();
  const plain = useEditor(session, (view) => view.plain);
  const focused = useEditor(session, (view) => view.focused);
  const repairable = useEditor(session, (view) => view.repair !== null);
  const run = useShownRun(session.owner);
  useAutosave(session, exercise !== undefined);
  useShortcuts(session);

  const typing = focused || !run;

  // The same tree serves both orientations, so that turning the phone keeps the input mounted.
  return (
    <EditorConsole session={session}>
      {landscape && onScreen && <StatusBar hidden />}
      <TopBars key={file.id} session={session} file={file} compact={landscape} />
      {exercise ? <PinnedTask exercise={exercise} /> : <FileTabs shown={session} />}
      <ConflictNotice session={session} />
      <Well className="min-h-0 flex-1 overflow-hidden border-y border-line">
        <View key={file.id} className="flex-1">
          {plain ? <PlainSurface session={session} /> : <CodeSurface session={session} />}
        </View>
        {typing && repairable && <RepairOffer session={session} />}
        {!landscape && !repairable && <Hint session={session} floating />}
      </Well>
      {typing && <KeyBars session={session} merged={landscape} />}
    </EditorConsole>
  );
}
