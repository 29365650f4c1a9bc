import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";

import { EditorConsole } from "@/components/console/EditorConsole";
import { useShownRun } from "@/components/console/WithConsole";
import { useLandscape } from "@/components/ui/use-landscape";
import { Well } from "@/components/ui/Well";
import type { FileEntry } from "@/lib/files/entry";
import { watchProblems } from "@/state/editor/problems";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { tabSessions } from "@/state/editor/tabs";

import { Hint } from "./bars/Hint";
import { KeyBars } from "./bars/KeyBars";
import { RepairOffer } from "./bars/RepairOffer";
import { TopBars } from "./bars/TopBars";
import { useBarLayout } from "./bars/use-bar-layout";
import { ConflictNotice } from "./ConflictNotice";
import { FileTabs } from "./FileTabs";
import { PinnedTask, type Exercise } from "./PinnedTask";
import { CodeSurface } from "./surface/CodeSurface";
import { useAutosave } from "./use-autosave";
import { useShortcuts } from "./use-shortcuts";

type Props = { session: EditorSession; file: FileEntry; exercise?: Exercise };

export function Editor({ session, file, exercise }: Props) {
  const landscape = useLandscape();
  const onScreen = useIsFocused();
  const focused = useEditor(session, (view) => view.focused);
  const repairable = useEditor(session, (view) => view.repair !== null);
  const run = useShownRun(session.owner);
  useAutosave(session, exercise !== undefined);
  useShortcuts(session);
  // An input that is removed reports no blur.
  useEffect(() => () => session.set({ focused: false }), [session]);
  const hasTabs = useSelector(() => tabSessions().length > 1) && !exercise;
  const { layout, onLayout } = useBarLayout(hasTabs);
  const isRuby = file.kind === "ruby";
  useEffect(() => (isRuby ? watchProblems(session) : undefined), [session, isRuby]);

  const searching = useEditor(session, (view) => view.query !== null);
  const typing = focused || (!run && !searching);
  const hasTabRow = hasTabs && !layout.inTopRow.tabs && !(focused && layout.tabsGiveWay);

  // The same tree serves both orientations, so that turning the phone keeps the input mounted.
  return (
    <EditorConsole session={session}>
      {landscape && onScreen && <StatusBar hidden />}
      <View onLayout={onLayout}>
        <TopBars key={file.id} session={session} file={file} layout={layout} exercise={exercise} />
      </View>
      {exercise && <PinnedTask exercise={exercise} hidden={focused && layout.taskGivesWay} />}
      {hasTabRow && <FileTabs shown={session} />}
      <ConflictNotice session={session} />
      <Well className="min-h-0 flex-1 overflow-hidden border-y border-line">
        <View key={file.id} className="flex-1">
          <CodeSurface session={session} hintFloats={!layout.inTopRow.hint} />
        </View>
        {typing && repairable && <RepairOffer session={session} />}
        {!layout.inTopRow.hint && !repairable && <Hint session={session} floating />}
      </Well>
      {typing && <KeyBars session={session} merged={landscape} />}
    </EditorConsole>
  );
}
