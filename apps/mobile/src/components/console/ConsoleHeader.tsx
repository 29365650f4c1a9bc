import * as Clipboard from "expo-clipboard";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { notify } from "@/state/messages/notices";
import { isActive, type RunSession, type RunView } from "@/state/run/run-session";

import { ElapsedTime } from "./ElapsedTime";
import { StateBadge } from "./StateBadge";

async function copyOutput(session: RunSession) {
  const copied = await Clipboard.setStringAsync(session.outputText()).catch(() => false);
  if (copied) notify("Output copied");
  else notify("Could not copy", "error");
}

type Props = {
  session: RunSession;
  run: RunView;
  expanded: boolean;
  onToggleExpanded?: () => void;
  onRunAgain: () => void;
  onClose: () => void;
};

export function ConsoleHeader({
  session,
  run,
  expanded,
  onToggleExpanded,
  onRunAgain,
  onClose,
}: Props) {
  return (
    <View className="min-h-12 flex-row items-center border-b border-line bg-card px-1.5">
      <IconButton label="Close console" icon="close" variant="quiet" onPress={onClose} />
      <View className="min-w-0 flex-1 flex-row flex-wrap items-center gap-x-2">
        <StateBadge testID="console-state" state={run.state} />
        <ElapsedTime run={run} />
      </View>
      {onToggleExpanded && (
        <IconButton
          label={expanded ? "Shrink console" : "Expand console"}
          icon={expanded ? "chevronDown" : "chevronUp"}
          variant="quiet"
          onPress={onToggleExpanded}
        />
      )}
      {isActive(run) ? (
        <IconButton
          label="Stop"
          icon="stop"
          filled
          variant="primary"
          onPress={() => session.stop()}
        />
      ) : (
        <>
          <IconButton
            label="Copy output"
            icon="copy"
            variant="quiet"
            onPress={() => copyOutput(session)}
          />
          <IconButton label="Run again" icon="reload" onPress={onRunAgain} />
        </>
      )}
    </View>
  );
}
