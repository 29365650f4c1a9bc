import { useSelector } from "@legendapp/state/react";
import { View, type ViewProps } from "react-native";
import { ScopedVariables } from "uniwind";

import { cssVariables } from "@/lib/appearance/palette";
import { wellPalette$ } from "@/state/settings/appearance";

import { classes } from "./class-names";

/**
 * The dark ground of code and output. The user's background may be light, so inside it the colour
 * tokens take values that read on dark.
 */
export function Well({ className, ...props }: ViewProps) {
  const palette = useSelector(wellPalette$);
  return (
    <ScopedVariables variables={cssVariables(palette)}>
      <View className={classes("bg-well", className)} {...props} />
    </ScopedVariables>
  );
}
