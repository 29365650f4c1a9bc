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
  /** On the text that shows the value. */
  testID?: string;
};

/** A whole number between a minus and a plus button. */
export function Stepper({ label, value, min, max, onChange, testID }: Props) {
  const step = (by: number) => () => {
    feelTap();
    onChange(value + by);
  };
  return (
    <View className="flex-row items-center">
      <IconButton
        label={`Decrease ${label}`}
        icon="minus"
        disabled={value <= min}
        onPress={step(-1)}
      />
      <Text
        testID={testID}
        aria-live="polite"
        variant="code"
        className="min-w-9 text-center text-[16px]"
      >
        {value.toLocaleString("en-US")}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon="add"
        disabled={value >= max}
        onPress={step(1)}
      />
    </View>
  );
}
