import { useSelector } from "@legendapp/state/react";
import { DarkTheme, ThemeProvider } from "expo-router/react-navigation";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useLayoutEffect, type ReactNode } from "react";
import { Uniwind } from "uniwind";

import { cssVariables } from "@/lib/appearance/palette";
import { isLightLook, palette$ } from "@/state/settings/appearance";

Uniwind.setTheme("dark");

/** Gives the user's colours to the tokens, the navigators and the system's bars. */
export function UserTheme({ children }: { children: ReactNode }) {
  const palette = useSelector(palette$);
  const light = useSelector(isLightLook);
  useLayoutEffect(() => {
    Uniwind.updateCSSVariables("dark", cssVariables(palette));
    // Shows for a moment while the device turns.
    void SystemUI.setBackgroundColorAsync(palette.page);
  }, [palette]);
  const colors = { ...DarkTheme.colors, background: palette.page };
  return (
    <ThemeProvider value={{ ...DarkTheme, colors }}>
      <StatusBar style={light ? "dark" : "light"} />
      {children}
    </ThemeProvider>
  );
}
