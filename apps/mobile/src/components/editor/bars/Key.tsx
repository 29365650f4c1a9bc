import { useEffect, useRef } from "react";
import { Pressable, Text, View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Icon, type IconName } from "@/components/ui/Icon";
import { feelTap } from "@/lib/haptics";

const REPEAT = { afterMs: 350, everyMs: 60 };

type Props = {
  label: string;
  /** Without an icon, the key shows its label. */
  icon?: IconName;
  repeats?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A key of the accessory row. It acts on release, so that a swipe along the row types nothing. */
export function Key({ label, icon, repeats, disabled, onPress }: Props) {
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stop = () => clearInterval(timer.current);
  useEffect(() => stop, []);
  const press = () => {
    feelTap();
    onPress();
  };
  const hold = () => {
    press();
    timer.current = setInterval(onPress, REPEAT.everyMs);
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onLongPress={repeats ? hold : undefined}
      onPressOut={stop}
      delayLongPress={REPEAT.afterMs}
      className="size-11 px-0.5 py-1"
    >
      {({ pressed }) => (
        <View
          className={classes(
            "flex-1 items-center justify-center rounded-lg border border-line",
            pressed ? "bg-ink/25" : "bg-card",
            disabled && "opacity-40",
          )}
        >
          {icon ? (
            <Icon name={icon} size={17} />
          ) : (
            <Text
              allowFontScaling={false}
              selectable={false}
              className={classes(
                "font-mono text-ink",
                label.length > 2 ? "text-[13px]" : "text-[17px]",
              )}
            >
              {label}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}
