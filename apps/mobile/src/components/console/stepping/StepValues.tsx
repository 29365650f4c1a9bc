import { useSelector } from "@legendapp/state/react";
import { ScrollView, View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Text } from "@/components/ui/Text";
import { describePlace } from "@/lib/console/places";
import { counted } from "@/lib/format";
import type { StepReplay } from "@/state/run/step-replay";

/** With more variables than this, those that changed come first, or they could be out of view. */
const ROWS_ALWAYS_IN_VIEW = 3;

/** Where the present step is, and its variables. Those that have just changed are picked out. */
export function StepValues({ replay }: { replay: StepReplay }) {
  const { index, step } = useSelector(() => replay.view$.get());
  const { lastIndex } = replay;
  const { gap } = replay.recording;
  const place = describePlace(step.place, step.method);
  const variables = [...step.variables];
  if (variables.length > ROWS_ALWAYS_IN_VIEW) {
    variables.sort((a, b) => Number(b.changed) - Number(a.changed));
  }
  return (
    <View className="min-h-0 flex-[1.3] overflow-hidden border-b border-line">
      <View className="flex-row gap-3 px-3 pt-2 pb-1" aria-live="polite">
        <Text testID="step-place" variant="meta" numberOfLines={2} className="flex-1">
          {index === lastIndex ? `Ended at ${place}` : place}
        </Text>
        <Text testID="step-number" variant="meta" className="max-w-[55%] text-right">
          Step {replay.stepNumber(index)} of {replay.stepNumber(lastIndex)}
          {gap && `\n${gap.isLowerBound ? "Some steps" : counted(gap.count, "step")} left out`}
        </Text>
      </View>
      <ScrollView testID="step-values" tabIndex={0}>
        {variables.length === 0 && (
          <Text variant="note" className="px-3">
            No variables here.
          </Text>
        )}
        {variables.map(({ name, value, changed }, row) => (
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
