import { View } from "react-native";

import { feelTap } from "@/lib/haptics";

import { IconButton } from "./Button";
import { Text } from "./Text";

type Props = {
  /** Names the buttons: "Decrease font size", "Increase font size". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Fills its line, so that the buttons stay put as the number grows. */
  wide?: boolean;
  /** On the text that shows the value. */
  testID?: string;
};

/** A whole number between a minus and a plus button. */
export function Stepper({ label, value, min, max, onChange, wide, testID }: Props) {
  const step = (by: number) => () => {
    feelTap();
    onChange(value + by);
  };
  return (
    <View className="flex-row items-center">
      <IconButton
        repeatable
        label={`Decrease ${label}`}
        icon="minus"
        disabled={value <= min}
        onPress={step(-1)}
      />
      <Text
        testID={testID}
        aria-live="polite"
        variant="code"
        className={wide ? "flex-1 text-center text-[22px]" : "min-w-9 text-center text-[16px]"}
      >
        {value.toLocaleString("en-US")}
      </Text>
      <IconButton
        repeatable
        label={`Increase ${label}`}
        icon="add"
        disabled={value >= max}
        onPress={step(1)}
      />
    </View>
  );
}
