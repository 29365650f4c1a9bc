import { useSelector } from "@legendapp/state/react";
import { useLocalSearchParams } from "expo-router";

import { FileEditor } from "@/components/editor/FileEditor";
import { MissingFile } from "@/components/ui/MissingFile";
import { Screen } from "@/components/ui/Screen";
import { lessonById } from "@/lib/lessons/course";
import { exerciseFileOf } from "@/state/learn/exercise-files";

import { TaskPanel } from "./TaskPanel";

/** The route's `id` names the lesson. Get here with `openExercise`. */
export function ExerciseScreen() {
  const lesson = lessonById(useLocalSearchParams<{ id?: string }>().id);
  const file = useSelector(() => lesson && exerciseFileOf(lesson));
  if (!lesson || !file) return <MissingFile title="Try it" />;

  const task = <TaskPanel lesson={lesson} fileId={file.id} />;
  return (
    <Screen>
      <FileEditor
        file={file}
        exercise={{ owner: `exercise:${lesson.id}`, title: lesson.title, task }}
      />
    </Screen>
  );
}
