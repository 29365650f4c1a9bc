import { View } from "react-native";

import { classes } from "./class-names";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

type Props = Omit<TappableProps, "children"> & { label: string; icon?: IconName };

/** A small pill inside a full-height touch target. */
export function Chip({ label, icon, className, ...props }: Props) {
  return (
    <Tappable
      role="button"
      className={classes("min-h-11 shrink justify-center active:opacity-60", className)}
      {...props}
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full border border-line bg-selected px-3">
        {icon && <Icon name={icon} size={14} />}
        <Text numberOfLines={1} className="shrink text-[13px] font-semibold">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}
