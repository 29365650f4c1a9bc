import { useSelector } from "@legendapp/state/react";
import type { Place } from "@workbench/ruby-runtime";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { leaveScreen } from "@/components/ui/Header";
import { useAndroidBack } from "@/components/ui/use-android-back";
import { Well } from "@/components/ui/Well";
import { runAgain, showFailedLine } from "@/state/editor/running";
import { closeConsole, hideConsole } from "@/state/run/console";
import type { RunRequest, RunSession } from "@/state/run/run-session";
import type { RunView } from "@/state/run/run-view";

import { BESIDE_SHARE, type Placement } from "./console-layout";
import { ConsoleHeader } from "./ConsoleHeader";
import { ConsoleOutput } from "./ConsoleOutput";
import { ConsoleInput } from "./input/ConsoleInput";
import { RunReport } from "./RunReport";
import { StepControls } from "./stepping/StepControls";
import { StepValues } from "./stepping/StepValues";
import { useOutputWidth } from "./use-output-width";

const BORDERS = { below: "rounded-t-2xl border-t", beside: "border-l", alone: "" };

/** The console's height as a multiple of the content's. A keyboard leaves it little to share. */
function heightRatio({ prompt, takesInput, replay }: RunView, expanded: boolean): number {
  if (expanded) return 20;
  if (prompt || takesInput) return 2;
  return replay ? 1.2 : 1;
}

type Props = {
  session: RunSession;
  owner: string;
  placement: Placement;
  /** The editor shows another file than the one that ran. */
  isOfOtherFile?: boolean;
  /** Given while the console is folded to its header. Makes room for all of it. */
  onUnfold?: () => void;
  onRepair?: () => void;
};

export function Console({ session, owner, placement, isOfOtherFile, onUnfold, onRepair }: Props) {
  const run = useSelector(() => session.view$.get());
  const [expanded, setExpanded] = useState(false);
  const outputWidth = useOutputWidth(session.terminal);
  const folded = onUnfold !== undefined;
  useAndroidBack(useIsFocused() && placement !== "alone", () => hideConsole(owner));

  function close() {
    closeConsole(owner);
    if (placement === "alone") leaveScreen();
  }
  function repeat(change?: Partial<RunRequest>) {
    onUnfold?.();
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
  const height = folded ? undefined : { flex: heightRatio(run, expanded) };
  return (
    <Well
      role="region"
      aria-label="Console"
      className={classes("overflow-hidden border-line", BORDERS[placement])}
      style={placement === "beside" ? { width: `${BESIDE_SHARE * 100}%` } : height}
    >
      <ConsoleHeader
        session={session}
        run={run}
        placement={placement}
        isOfOtherFile={isOfOtherFile}
        expanded={expanded && !folded}
        outputWidth={outputWidth}
        onToggleExpanded={onUnfold ?? (() => setExpanded(!expanded))}
        onOpenPrompt={() => {
          onUnfold?.();
          session.openPrompt();
        }}
        onRunAgain={() => repeat()}
        onClose={close}
      />
      <View className={folded ? "hidden" : "min-h-0 flex-1"}>
        {run.replay && <StepValues replay={run.replay} />}
        {!folded && (
          <ConsoleOutput
            key={session.terminal.id}
            session={session}
            run={run}
            width={outputWidth}
            footer={reportFollowsOutput ? report : null}
          />
        )}
        {!reportFollowsOutput && report}
        {run.replay && <StepControls replay={run.replay} />}
        <ConsoleInput session={session} run={run} visible={!folded} />
      </View>
    </Well>
  );
}
