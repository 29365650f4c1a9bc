import type { ReactNode } from "react";
import { View } from "react-native";

import { keepFocus } from "./bars/keep-focus";

export type Exercise = {
  /** Names the console that shows its runs. */
  owner: string;
  title: string;
  task: ReactNode;
};

/** An exercise's task, which stays above the code. */
export function PinnedTask({ exercise }: { exercise: Exercise }) {
  return (
    <View {...keepFocus} className="px-3">
      {exercise.task}
    </View>
  );
}
