import { useSelector } from "@legendapp/state/react";
import type { Place } from "@workbench/ruby-runtime";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { leaveScreen } from "@/components/ui/Header";
import { useAndroidBack } from "@/components/ui/use-android-back";
import { runAgain, showFailedLine } from "@/state/editor/running";
import { closeConsole, hideConsole } from "@/state/run/console";
import type { RunRequest, RunSession } from "@/state/run/run-session";
import { isActive } from "@/state/run/run-view";

import type { Placement, Room } from "./console-layout";
import { ConsoleFrame } from "./ConsoleFrame";
import { ConsoleHeader } from "./ConsoleHeader";
import { ConsoleOutput } from "./ConsoleOutput";
import { ConsoleInput } from "./input/ConsoleInput";
import { RunReport } from "./RunReport";
import { StepControls } from "./stepping/StepControls";
import { StepValues } from "./stepping/StepValues";
import { useOutputArea } from "./use-output-area";

type Props = {
  session: RunSession;
  owner: string;
  placement: Placement;
  /** The editor shows another file than the one that ran. */
  isOfOtherFile?: boolean;
  room?: Room;
  onRepair?: () => void;
};

export function Console({ session, owner, placement, isOfOtherFile, room = {}, onRepair }: Props) {
  const run = useSelector(() => session.view$.get());
  const [expanded, setExpanded] = useState(false);
  const outputArea = useOutputArea(session.terminal);
  const { cramped, strip, stopTyping } = room;
  // Beside the code no header stays, and a script that is still running needs its Stop.
  const folded = Boolean(stopTyping && (cramped || (strip && !isActive(run))));
  useAndroidBack(useIsFocused() && placement !== "alone", () => hideConsole(owner));

  function close() {
    closeConsole(owner);
    if (placement === "alone") leaveScreen();
  }
  function repeat(change?: Partial<RunRequest>) {
    stopTyping?.();
    void runAgain(session, { ...change, owner });
  }
  function showPlace(place: Place, message?: string) {
    setExpanded(false);
    if (placement === "alone") leaveScreen();
    void showFailedLine(session, place, message);
  }

  // The prompt and the steps leave no height for a report of its own.
  const reportFollowsOutput = run.prompt !== null || run.replay !== null;
  const report = (
    <RunReport
      session={session}
      run={run}
      inOutput={reportFollowsOutput}
      onShowPlace={showPlace}
      onRunAgain={repeat}
      onRepair={onRepair}
    />
  );
  return (
    <ConsoleFrame
      run={run}
      placement={placement}
      room={room}
      expanded={expanded}
      folded={folded}
      input={<ConsoleInput session={session} run={run} visible={!folded} />}
    >
      <ConsoleHeader
        session={session}
        run={run}
        placement={placement}
        isOfOtherFile={isOfOtherFile}
        expanded={expanded && !folded}
        folded={folded}
        width={outputArea.width}
        onToggleExpanded={() => (folded ? stopTyping?.() : setExpanded(!expanded))}
        onOpenPrompt={() => {
          stopTyping?.();
          session.promptController.open();
        }}
        onRunAgain={() => repeat()}
        onClose={close}
      />
      {!folded && (
        <View className="min-h-0 flex-1">
          {run.replay && <StepValues replay={run.replay} />}
          <ConsoleOutput
            key={session.terminal.id}
            session={session}
            run={run}
            area={outputArea}
            footer={reportFollowsOutput ? report : null}
          />
          {!reportFollowsOutput && report}
          {run.replay && <StepControls replay={run.replay} />}
        </View>
      )}
    </ConsoleFrame>
  );
}
