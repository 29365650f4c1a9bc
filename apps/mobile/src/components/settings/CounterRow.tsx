import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import { counter$, COUNTER_RANGE } from "@/state/settings/counter";

export function CounterRow() {
  const value = useSelector(counter$.value);
  const count = (next: number) => counter$.value.set(next);
  return (
    <View>
      <Row
        icon="counter"
        title="Counter"
        className="pr-2"
        trailing={
          <IconButton
            label="Reset counter"
            icon="reset"
            variant="quiet"
            disabled={value === 0}
            onPress={() => count(0)}
          />
        }
      />
      {/* On a line of its own, which has room for the longest number on the narrowest phone. */}
      <View className="mx-3.5 mb-3 rounded-lg border border-line bg-page/70 p-1">
        <Stepper
          wide
          label="counter"
          testID="counter-value"
          value={value}
          onChange={count}
          {...COUNTER_RANGE}
        />
      </View>
    </View>
  );
}
