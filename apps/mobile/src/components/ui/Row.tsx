import type { ReactNode } from "react";
import { View } from "react-native";

import { classes } from "./class-names";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";
import type { ColourToken } from "./use-colour";

export type RowProps = Omit<TappableProps, "children"> & {
  title: string;
  subtitle?: string;
  /** A second line in the monospaced font, for sizes, dates and paths. */
  meta?: string;
  icon?: IconName;
  iconColour?: ColourToken;
  destructive?: boolean;
  /** Shown at the end, as part of the row: a badge, a tick, a chevron. */
  mark?: ReactNode;
  /** Controls of their own, beside the row. */
  trailing?: ReactNode;
};

/** Icon, title over subtitle, trailing control. With `onPress` it is a button. */
export function Row(props: RowProps) {
  const { title, subtitle, meta, icon, iconColour, destructive, mark, trailing, ...rest } = props;
  const { className, ...tappable } = rest;
  const layout = "min-h-14 min-w-0 flex-1 flex-row items-center gap-3 px-3.5 py-2";
  const content = (
    <>
      {icon && (
        <View className="size-8 items-center justify-center rounded-full bg-ink/8">
          <Icon name={icon} size={16} colour={destructive ? "red" : iconColour} />
        </View>
      )}
      <View className="min-w-0 flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2} className={destructive ? "text-red" : undefined}>
          {title}
        </Text>
        {subtitle ? <Text variant="note">{subtitle}</Text> : null}
        {meta ? (
          <Text variant="meta" numberOfLines={1}>
            {meta}
          </Text>
        ) : null}
      </View>
      {mark}
    </>
  );
  return (
    <View className={classes("flex-row items-center", className)}>
      {tappable.onPress ? (
        <Tappable
          role="button"
          className={classes(layout, "active:bg-ink/8", tappable.disabled && "opacity-40")}
          {...tappable}
        >
          {content}
        </Tappable>
      ) : (
        <View className={layout} testID={tappable.testID}>
          {content}
        </View>
      )}
      {trailing && <View className="flex-row items-center pr-2">{trailing}</View>}
    </View>
  );
}
