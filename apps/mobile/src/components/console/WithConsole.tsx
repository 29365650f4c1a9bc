import { useSelector } from "@legendapp/state/react";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";

import { useLandscape } from "@/components/ui/use-landscape";
import { closeConsole, shownRun } from "@/state/run/console";
import type { RunView } from "@/state/run/run-session";

import { Console, type ConsoleActions } from "./Console";

/** The run that this owner's console shows, if it is open. */
export const useShownRun = (owner: string): RunView | null =>
  useSelector(() => shownRun(owner)?.view$.get() ?? null);

type Props = ConsoleActions & { owner: string; children: ReactNode };

/** Puts the console of the owner's run under a screen's content, or beside it in landscape. */
export function WithConsole({ owner, children, ...actions }: Props) {
  const session = useSelector(() => shownRun(owner));
  const landscape = useLandscape();
  useEffect(() => () => closeConsole(owner), [owner]);
  return (
    <View className={landscape ? "flex-1 flex-row" : "flex-1"}>
      <View className="min-h-14 min-w-0 flex-1 overflow-hidden">{children}</View>
      {session && <Console session={session} owner={owner} beside={landscape} {...actions} />}
    </View>
  );
}
