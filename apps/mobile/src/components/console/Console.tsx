import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { classes } from "@/components/ui/class-names";
import { useAndroidBack } from "@/components/ui/use-android-back";
import { Well } from "@/components/ui/Well";
import { closeConsole, hideConsole } from "@/state/run/console";
import { startRun } from "@/state/run/run";
import type { RunSession } from "@/state/run/run-session";

import { ConsoleHeader } from "./ConsoleHeader";
import { ConsoleOutput } from "./ConsoleOutput";
import { InputComposer } from "./InputComposer";
import { RunReport, type ReportActions } from "./RunReport";

export type ConsoleActions = ReportActions & {
  /** Runs the text now on screen. Without it, the same code runs again. */
  onRunAgain?: () => void;
};

type Props = ConsoleActions & {
  session: RunSession;
  owner: string;
  placement: "below" | "beside" | "alone";
  onLeave?: () => void;
};

export function Console({
  session,
  owner,
  placement,
  onLeave,
  onRunAgain,
  ...reportActions
}: Props) {
  const run = useSelector(() => session.view$.get());
  const [expanded, setExpanded] = useState(false);
  const close = () => {
    closeConsole(owner);
    onLeave?.();
  };
  const runAgain = onRunAgain ?? (() => void startRun({ ...run.request, owner }));
  useAndroidBack(useIsFocused() && placement !== "alone", () => hideConsole(owner));

  // The keyboard takes half the screen while a script reads input, so the console takes the rest.
  const height = expanded ? "flex-[20]" : run.takesInput ? "flex-[2]" : "flex-1";
  return (
    <Well
      role="region"
      aria-label="Console"
      className={classes(
        "overflow-hidden border-line",
        {
          below: classes("rounded-t-2xl border-t", height),
          beside: "w-[45%] border-l",
          alone: "flex-1",
        }[placement],
      )}
    >
      <ConsoleHeader
        session={session}
        run={run}
        expanded={expanded}
        onToggleExpanded={placement === "below" ? () => setExpanded(!expanded) : undefined}
        onRunAgain={runAgain}
        onClose={close}
      />
      <ConsoleOutput key={session.id} session={session} run={run} />
      <RunReport run={run} project={session.project} onRetry={runAgain} {...reportActions} />
      {run.takesInput && <InputComposer session={session} waiting={run.state === "waitingInput"} />}
    </Well>
  );
}
