import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { View, type LayoutChangeEvent } from "react-native";

import { EditorConsole } from "@/components/console/EditorConsole";
import { useShownRun } from "@/components/console/WithConsole";
import { useLandscape } from "@/components/ui/use-landscape";
import { Well } from "@/components/ui/Well";
import type { FileEntry } from "@/lib/files/entry";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { closeConsole } from "@/state/run/console";
import { isActive } from "@/state/run/run-session";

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

/** Below this height there is no room to type, so a finished run's console gives way. */
const CRAMPED_HEIGHT = 140;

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

  const makeRoom = ({ nativeEvent }: LayoutChangeEvent) => {
    const cramped = !landscape && focused && nativeEvent.layout.height < CRAMPED_HEIGHT;
    if (cramped && run && !isActive(run)) closeConsole(session.owner);
  };
  const typing = focused || !run;

  // The same tree serves both orientations, so that turning the phone keeps the input mounted.
  return (
    <EditorConsole session={session}>
      {landscape && onScreen && <StatusBar hidden />}
      <TopBars key={file.id} session={session} file={file} compact={landscape} />
      {exercise ? <PinnedTask exercise={exercise} /> : <FileTabs shown={session} />}
      <ConflictNotice session={session} />
      <Well className="min-h-0 flex-1 overflow-hidden border-y border-line">
        <View key={file.id} className="flex-1" onLayout={makeRoom}>
          {plain ? <PlainSurface session={session} /> : <CodeSurface session={session} />}
        </View>
        {typing && repairable && <RepairOffer session={session} />}
        {!landscape && !repairable && <Hint session={session} floating />}
      </Well>
      {typing && <KeyBars session={session} merged={landscape} />}
    </EditorConsole>
  );
}
