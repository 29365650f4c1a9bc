import { View } from "react-native";

import { classes } from "./class-names";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among a few. `options` maps each value to its name. */
export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-[10px] border border-line bg-page/70 p-0.5"
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Tappable
          key={option}
          repeatable
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={classes(
            "min-h-11 flex-1 items-center justify-center rounded-lg border px-2 active:opacity-60",
            option === value ? "border-line bg-selected" : "border-transparent",
          )}
        >
          <Text
            variant="label"
            className={classes("text-[14px]", option !== value && "text-muted")}
          >
            {options[option]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
