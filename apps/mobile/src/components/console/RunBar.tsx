import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { dismissRunBar, runInBar } from "@/state/run/console";
import { isActive, runStateNames } from "@/state/run/run-view";
import { showLastConsole } from "@/state/run/show-console";

import { StateBadge } from "./StateBadge";
import { StopButton } from "./StopButton";

/** A run whose console is not showing: its name and state, the way back to it, and Stop. */
export function RunBar() {
  const session = useSelector(runInBar);
  const run = useSelector(() => runInBar()?.view$.get());
  const name = useSelector(() => runInBar()?.name);
  if (!session || !run) return null;
  return (
    <View testID="run-bar" className="h-11 flex-row items-center bg-card pr-1.5">
      <Tappable
        role="button"
        aria-label={`Show console: ${name}, ${runStateNames[run.state]}`}
        className="h-11 min-w-0 flex-1 flex-row items-center gap-2 pl-4 active:opacity-60"
        onPress={showLastConsole}
      >
        <Text variant="code" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <StateBadge session={session} state={run.state} />
      </Tappable>
      {isActive(run) ? (
        <StopButton session={session} variant="quiet" />
      ) : (
        <IconButton label="Dismiss" icon="close" variant="quiet" onPress={dismissRunBar} />
      )}
    </View>
  );
}
