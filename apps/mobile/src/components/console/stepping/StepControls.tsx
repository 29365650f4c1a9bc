import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Slider } from "@/components/ui/Slider";
import type { StepReplay } from "@/state/run/step-replay";

export function StepControls({ replay }: { replay: StepReplay }) {
  const index = useSelector(() => replay.view$.get().index);
  return (
    <View className="h-12 flex-row items-center gap-1 border-t border-line bg-card px-1.5">
      <IconButton
        repeatable
        label="Previous step"
        icon="previousStep"
        disabled={index === 0}
        onPress={() => replay.moveBy(-1)}
      />
      <Slider
        label="Step"
        value={index}
        max={replay.lastIndex}
        onChange={(to) => replay.moveTo(to)}
      />
      <IconButton
        repeatable
        label="Next step"
        icon="nextStep"
        variant="primary"
        disabled={index === replay.lastIndex}
        onPress={() => replay.moveBy(1)}
      />
    </View>
  );
}
