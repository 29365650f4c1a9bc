import type { ReactNode } from "react";
import { Pressable, Text, View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { feelTap } from "@/lib/haptics";

type Props = {
  label: string;
  /** Shown before the label. */
  mark?: ReactNode;
  /** The likeliest choice stands out. */
  best?: boolean;
  testID?: string;
  onPress: () => void;
};

export function CodeChip({ label, mark, best, testID, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={() => {
        feelTap();
        onPress();
      }}
      className="h-11 justify-end px-[3px] pb-1 active:opacity-60"
    >
      <View
        className={classes(
          "h-[34px] min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border px-3",
          best ? "border-ink/25 bg-selected" : "border-line bg-ink/4",
        )}
      >
        {mark}
        <Text
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          selectable={false}
          className="font-mono text-[14px] text-ink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
