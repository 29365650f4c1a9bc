import { goToRow } from "@workbench/ruby-editor";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View, type LayoutChangeEvent } from "react-native";

import { useShownRun, WithConsole } from "@/components/console/WithConsole";
import { useLandscape } from "@/components/ui/use-landscape";
import { Well } from "@/components/ui/Well";
import type { FileEntry } from "@/lib/files/entry";
import { acceptRepair, jumpToLine, runFile } from "@/state/editor/running";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { closeConsole } from "@/state/run/run";
import { isActive } from "@/state/run/run-session";

import { Hint } from "./bars/Hint";
import { KeyBars } from "./bars/KeyBars";
import { RepairOffer } from "./bars/RepairOffer";
import { TopBars } from "./bars/TopBars";
import { CodeSurface } from "./surface/CodeSurface";
import { PlainSurface } from "./surface/PlainSurface";
import { useLeaveGuard } from "./use-leave-guard";
import { useShortcuts } from "./use-shortcuts";

/** Below this height there is no room to type, so a finished run's console gives way. */
const CRAMPED_HEIGHT = 140;

type Props = { session: EditorSession; file: FileEntry; line: number };

export function Editor({ session, file, line }: Props) {
  const landscape = useLandscape();
  const onScreen = useIsFocused();
  const plain = useEditor(session, (view) => view.plain);
  const focused = useEditor(session, (view) => view.focused);
  const repairable = useEditor(session, (view) => view.repair !== null);
  const openBlock = useEditor(session, (view) => view.error?.openBlock);
  const run = useShownRun(session.owner);
  useLeaveGuard(session, file.name);
  useShortcuts(session);
  useEffect(() => {
    if (line > 0) session.dispatch((state) => goToRow(state, line - 1));
  }, [session, line]);

  const makeRoom = ({ nativeEvent }: LayoutChangeEvent) => {
    const cramped = !landscape && focused && nativeEvent.layout.height < CRAMPED_HEIGHT;
    if (cramped && run && !isActive(run)) closeConsole(session.owner);
  };
  const typing = focused || !run;

  // The same tree serves both orientations, so that turning the phone keeps the input mounted.
  return (
    <WithConsole
      owner={session.owner}
      onRunAgain={() => runFile(session)}
      onJumpToLine={(to) => jumpToLine(session, to)}
      openBlock={openBlock}
      onRepair={repairable ? () => acceptRepair(session) : undefined}
    >
      {landscape && onScreen && <StatusBar hidden />}
      <TopBars session={session} file={file} compact={landscape} />
      <Well className="min-h-0 flex-1 overflow-hidden border-y border-line">
        <View className="flex-1" onLayout={makeRoom}>
          {plain ? <PlainSurface session={session} /> : <CodeSurface session={session} />}
        </View>
        {typing && repairable && <RepairOffer session={session} />}
        {!landscape && !repairable && <Hint session={session} floating />}
      </Well>
      {typing && <KeyBars session={session} merged={landscape} />}
    </WithConsole>
  );
}
