import { useSelector } from "@legendapp/state/react";
import { ScrollView, View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Text } from "@/components/ui/Text";
import { describePlace } from "@/lib/console/places";
import { counted } from "@/lib/format";
import type { StepReplay } from "@/state/run/step-replay";

/** Where the present step is, and its variables. Those that have just changed are picked out. */
export function StepValues({ replay }: { replay: StepReplay }) {
  const { index, step } = useSelector(() => replay.view$.get());
  const { lastIndex, recording } = replay;
  const place = describePlace(step.place, step.method);
  return (
    <View className="min-h-0 flex-1 border-b border-line">
      <View className="flex-row gap-3 px-3 pt-2 pb-1" aria-live="polite">
        <Text testID="step-place" variant="meta" numberOfLines={2} className="flex-1">
          {index === lastIndex ? `Ended at ${place}` : place}
        </Text>
        <Text testID="step-number" variant="meta">
          Step {replay.stepNumber(index)} of {replay.stepNumber(lastIndex)}
        </Text>
      </View>
      {recording.gap && (
        <Text variant="note" className="px-3 pb-1">
          {recording.gap.isLowerBound && "At least "}
          {counted(recording.gap.count, "step")} left out after step {recording.gap.index}
        </Text>
      )}
      <ScrollView testID="step-values">
        {step.variables.length === 0 && (
          <Text variant="note" className="px-3">
            No variables here.
          </Text>
        )}
        {step.variables.map(({ name, value, changed }, row) => (
          <Text
            key={row}
            variant="code"
            aria-label={changed ? `${name} changed to ${value}` : undefined}
            className={classes("px-3 py-0.5", changed && "bg-amber/10 font-bold text-amber")}
          >
            {name} = {value}
          </Text>
        ))}
      </ScrollView>
    </View>
  );
}
