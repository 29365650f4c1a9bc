import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import { counter$, COUNTER_RANGE } from "@/state/counter";

export function CounterRow() {
  const value = useSelector(counter$.value);
  const count = (next: number) => counter$.value.set(next);
  return (
    <Row
      icon="counter"
      title="Counter"
      className="pr-2"
      trailing={
        <View className="flex-row items-center">
          <Stepper
            label="counter"
            testID="counter-value"
            value={value}
            onChange={count}
            {...COUNTER_RANGE}
          />
          <IconButton
            label="Reset counter"
            icon="reset"
            variant="quiet"
            disabled={value === 0}
            onPress={() => count(0)}
          />
        </View>
      }
    />
  );
}
