import { useEffect, useRef } from "react";
import { Text, View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { feelTap } from "@/lib/haptics";

const REPEAT = { afterMs: 350, everyMs: 60 };

type Props = {
  label: string;
  /** The key shows its icon, or else its text, or else its label. */
  icon?: IconName;
  text?: string;
  /** Draws no keycap until it is pressed. */
  flat?: boolean;
  repeats?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A key of the accessory row. It acts on release, so that a swipe along the row types nothing. */
export function Key({ label, icon, text = label, flat, repeats, disabled, onPress }: Props) {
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
    <Tappable
      repeatable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onLongPress={repeats ? hold : undefined}
      onPressOut={stop}
      delayLongPress={REPEAT.afterMs}
      className={classes("w-11 px-0.5 py-1", !flat && "h-11")}
    >
      {({ pressed }) => (
        <View
          className={classes(
            "flex-1 items-center justify-center rounded-lg",
            !flat && "border border-line bg-card",
            pressed && "bg-ink/25",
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
                text.length > 2 ? "text-[13px]" : "text-[17px]",
              )}
            >
              {text}
            </Text>
          )}
        </View>
      )}
    </Tappable>
  );
}
