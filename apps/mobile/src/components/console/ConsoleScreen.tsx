import { useSelector } from "@legendapp/state/react";
import { Redirect, useIsFocused } from "expo-router";
import { useLayoutEffect } from "react";

import { Screen } from "@/components/ui/Screen";
import { console$, openConsole } from "@/state/run/console";
import { CONSOLE_SCREEN } from "@/state/run/show-console";

import { Console } from "./Console";
import { useConsoleHost } from "./use-console-host";

/** The last run's console on a screen of its own. */
export function ConsoleScreen() {
  const session = useSelector(() => console$.get().run);
  const focused = useIsFocused();
  useConsoleHost(CONSOLE_SCREEN);
  useLayoutEffect(() => {
    if (focused && session) openConsole(CONSOLE_SCREEN);
  }, [focused, session]);

  if (!session) return <Redirect href="/" />;
  return (
    <Screen>
      <Console session={session} owner={CONSOLE_SCREEN} placement="alone" />
    </Screen>
  );
}
