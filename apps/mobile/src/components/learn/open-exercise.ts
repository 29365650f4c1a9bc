import { router } from "expo-router";

import type { Lesson } from "@/lib/lessons/lesson";
import { explain } from "@/lib/refusal";
import { ensureExerciseFile } from "@/state/learn/exercise-files";
import { notify } from "@/state/messages/notices";

export function openExercise(lesson: Lesson): void {
  ensureExerciseFile(lesson).then(
    () => router.navigate({ pathname: "/exercise", params: { id: lesson.id } }),
    (error) => notify(explain(error, "Could not save"), "error"),
  );
}
