import { Text } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Tappable, type TappableProps } from "@/components/ui/Tappable";
import { feelTap } from "@/lib/haptics";

type Props = Pick<TappableProps, "testID" | "onPressIn" | "onPressOut" | "onLongPress"> & {
  label: string;
  /** The likeliest choice stands out. */
  best?: boolean;
  onPress: () => void;
};

/** In a browser, Pressable otherwise waits 50 ms before it reports a finger. */
const AT_ONCE = { delayPressIn: 0 };

/** As wide as the engine assumes when it fills the bar: 8.4 points a character, and 28 around them. */
export function CodeChip({ label, best, onPress, ...props }: Props) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      repeatable
      {...AT_ONCE}
      {...props}
      onPress={() => {
        feelTap();
        onPress();
      }}
      className="min-w-11 justify-center px-[3px] active:opacity-60"
    >
      <Text
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        selectable={false}
        className={classes(
          "overflow-hidden rounded-2xl border px-[9.5px] py-1.5 text-center font-mono text-[14px] leading-[18px] text-ink",
          best ? "border-ink/25 bg-selected" : "border-line bg-page",
        )}
      >
        {label}
      </Text>
    </Tappable>
  );
}
