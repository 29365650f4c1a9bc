import { View } from "react-native";

import { feelTap } from "@/lib/haptics";

import { classes } from "./class-names";
import { Row, type RowProps } from "./Row";

type Props = Pick<RowProps, "title" | "subtitle" | "meta" | "icon" | "disabled" | "trailing"> & {
  /** The switch cannot be changed, but unlike `disabled` the row stays at full strength. */
  locked?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row that is one switch, named by its title. */
export function SwitchRow({ value, onChange, locked, ...row }: Props) {
  const track = classes(
    "h-[26px] w-11 justify-center rounded-full border border-line px-0.5",
    value ? "items-end bg-green" : "items-start bg-selected",
    locked && "opacity-40",
  );
  return (
    <Row
      {...row}
      {...(locked && { disabled: true, style: { opacity: 1 } })}
      repeatable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      onPress={() => {
        feelTap();
        onChange(!value);
      }}
      mark={
        <View className={track}>
          <View className={classes("size-5 rounded-full", value ? "bg-on-primary" : "bg-muted")} />
        </View>
      }
    />
  );
}
