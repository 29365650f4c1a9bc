import type { ReactNode } from "react";
import { View } from "react-native";

import { keepFocus } from "./bars/keep-focus";

export type Exercise = {
  /** Names the console that shows its runs. */
  owner: string;
  title: string;
  task: ReactNode;
  /** Controls, such as Check, at the right of the task. */
  actions?: ReactNode;
};

/** An exercise's task, which stays above the code. */
export function PinnedTask({ exercise }: { exercise: Exercise }) {
  return (
    <View {...keepFocus} className="flex-row items-center gap-2 px-3">
      <View className="min-w-0 flex-1">{exercise.task}</View>
      {exercise.actions}
    </View>
  );
}
