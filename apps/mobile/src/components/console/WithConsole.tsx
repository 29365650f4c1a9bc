import { useSelector } from "@legendapp/state/react";
import { type ReactNode } from "react";
import { View } from "react-native";

import { useLandscape } from "@/components/ui/use-landscape";
import { shownRun } from "@/state/run/console";
import type { RunView } from "@/state/run/run-session";

import { Console, type ConsoleActions } from "./Console";
import { useConsoleHost } from "./use-console-host";

/** The run that this owner's console shows, if it is open. */
export const useShownRun = (owner: string): RunView | null =>
  useSelector(() => shownRun(owner)?.view$.get() ?? null);

type Props = ConsoleActions & { owner: string; children: ReactNode };

/** Puts the console of the owner's run under a screen's content, or beside it in landscape. */
export function WithConsole({ owner, children, ...actions }: Props) {
  const session = useConsoleHost(owner);
  const landscape = useLandscape();
  return (
    <View className={landscape ? "flex-1 flex-row" : "flex-1"}>
      <View className="min-h-14 min-w-0 flex-1 overflow-hidden">{children}</View>
      {session && (
        <Console
          session={session}
          owner={owner}
          placement={landscape ? "beside" : "below"}
          {...actions}
        />
      )}
    </View>
  );
}
