import type { ReactNode } from "react";
import { View } from "react-native";

import { keepFocus } from "./bars/keep-focus";

export type Exercise = {
  /** Names the console that shows its runs. */
  owner: string;
  title: string;
  task: ReactNode;
};

/** An exercise's task, above the code. While hidden it keeps its verdict. */
export function PinnedTask({ exercise, hidden }: { exercise: Exercise; hidden: boolean }) {
  return (
    <View {...keepFocus} className={hidden ? "hidden" : "px-3"}>
      {exercise.task}
    </View>
  );
}
