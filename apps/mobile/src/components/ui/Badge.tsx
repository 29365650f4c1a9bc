import { View, type TextProps } from "react-native";

import { classes } from "./class-names";
import { Text } from "./Text";
import type { StatusColour } from "./use-colour";

const LOOKS = {
  blue: ["border-blue/40 bg-blue/10", "text-blue"],
  green: ["border-green/40 bg-green/10", "text-green"],
  amber: ["border-amber/40 bg-amber/10", "text-amber"],
  red: ["border-red/40 bg-red/10", "text-red"],
  muted: ["border-line bg-ink/5", "text-muted"],
};

export function Badge({
  colour = "muted",
  ...text
}: TextProps & { colour?: StatusColour | "muted" }) {
  const [box, ink] = LOOKS[colour];
  return (
    <View className={classes("rounded-md border px-2 py-0.5", box)}>
      <Text variant="meta" numberOfLines={1} className={ink} {...text} />
    </View>
  );
}
