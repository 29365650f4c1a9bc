import { useSelector } from "@legendapp/state/react";
import * as Clipboard from "expo-clipboard";
import { View } from "react-native";

import { keepFocus } from "@/components/editor/bars/keep-focus";
import { IconButton } from "@/components/ui/Button";
import { BackButton } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import { notify } from "@/state/messages/notices";
import type { RunSession } from "@/state/run/run-session";
import { isActive, type RunView } from "@/state/run/run-view";

import { HEADER_HEIGHT, type Placement } from "./console-layout";
import { ElapsedTime } from "./ElapsedTime";
import { StateBadge } from "./StateBadge";
import { StopButton } from "./StopButton";
import { useSteadyState } from "./use-steady-state";

const BUTTON_WIDTH = 44;
/** The badge of an ended run, and the header's padding. */
const STATE_WIDTH = 92;

async function copyOutput(session: RunSession) {
  const copied = await Clipboard.setStringAsync(session.terminal.text()).catch(() => false);
  if (copied) notify("Output copied");
  else notify("Could not copy", "error");
}

type Props = {
  session: RunSession;
  run: RunView;
  placement: Placement;
  isOfOtherFile?: boolean;
  expanded: boolean;
  folded: boolean;
  width: number;
  onToggleExpanded: () => void;
  onOpenPrompt: () => void;
  onRunAgain: () => void;
  onClose: () => void;
};

export function ConsoleHeader({
  session,
  run,
  placement,
  isOfOtherFile,
  expanded,
  folded,
  width,
  ...on
}: Props) {
  const state = useSteadyState(run);
  const name = useSelector(() => session.name);
  const active = isActive({ ...run, state });
  const offersPrompt = run.canPrompt && !run.prompt;
  const buttonCount = 3 + Number(offersPrompt) + Number(placement !== "beside");
  // Where the buttons do not fit, Copy gives way, since the output can also be selected.
  const crowded = STATE_WIDTH + buttonCount * BUTTON_WIDTH > width;
  const isOnlyPrompt = run.prompt !== null && session.firstRequest.opensPrompt;
  const showsName = placement === "alone" || isOfOtherFile;
  const showsTime = !showsName && !run.prompt && !run.replay && !crowded;
  const closeButton = (
    <IconButton label="Close console" icon="close" variant="quiet" onPress={on.onClose} />
  );
  return (
    <View
      {...keepFocus}
      className="flex-row items-center border-b border-line bg-card px-1.5"
      style={{ minHeight: HEADER_HEIGHT }}
    >
      {placement === "alone" ? <BackButton /> : closeButton}
      <View className="min-w-0 flex-1 flex-row flex-wrap items-center gap-x-2">
        {placement === "alone" && (
          <Text role="heading" variant="label" numberOfLines={1} className="pl-1.5">
            {name}
          </Text>
        )}
        <StateBadge session={session} testID="console-state" state={state} />
        {isOfOtherFile && (
          <Text variant="meta" numberOfLines={1}>
            {name}
          </Text>
        )}
        {showsTime && <ElapsedTime run={run} />}
      </View>
      {!active && !crowded && !folded && (
        <IconButton
          label="Copy output"
          icon="copy"
          variant="quiet"
          onPress={() => copyOutput(session)}
        />
      )}
      {offersPrompt && (
        <IconButton label="Prompt" icon="prompt" variant="quiet" onPress={on.onOpenPrompt} />
      )}
      {placement === "below" && (
        <IconButton
          label={expanded ? "Shrink console" : "Expand console"}
          icon={expanded ? "chevronDown" : "chevronUp"}
          variant="quiet"
          onPress={on.onToggleExpanded}
        />
      )}
      {active && <StopButton session={session} variant="primary" />}
      {!active && !isOnlyPrompt && (
        <IconButton label="Run again" icon="reload" onPress={on.onRunAgain} />
      )}
      {placement === "alone" && closeButton}
    </View>
  );
}
