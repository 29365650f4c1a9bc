import { useRef, useState } from "react";
import { View } from "react-native";

import { LoadFailure } from "@/components/browser/PageProblems";
import { PageView } from "@/components/browser/PageView";
import { editFile } from "@/components/files/open-file";
import { ROOT } from "@/lib/files/paths";
import { feelTap } from "@/lib/haptics";
import { scriptNameOf } from "@/lib/lessons/course";
import type { Lesson } from "@/lib/lessons/lesson";
import { lessonPage, readTap } from "@/lib/lessons/lesson-page";
import { explain } from "@/lib/refusal";
import { importFile } from "@/state/files/file-actions";
import { notify } from "@/state/messages/notices";
import { startRun } from "@/state/run/run";

import { useLessonLook } from "./use-lesson-look";

/** A lesson's text, and what the buttons of its examples do. */
export function LessonPage({ lesson, owner }: { lesson: Lesson; owner: string }) {
  const look = useLessonLook();
  const [failure, setFailure] = useState<string>();
  const copying = useRef(false);

  function copy(code: string): void {
    if (copying.current) return;
    copying.current = true;
    void importFile(ROOT, { name: scriptNameOf(lesson), text: code })
      .then(editFile, (error) => notify(explain(error, "Could not save"), "error"))
      .then(() => (copying.current = false));
  }

  function onMessage(message: unknown): void {
    const tap = readTap(lesson, message);
    if (!tap) return;
    feelTap();
    if (tap.action === "run") void startRun({ owner, code: tap.code, name: lesson.title });
    else copy(tap.code);
  }

  if (failure) return <LoadFailure reason={failure} onRetry={() => setFailure(undefined)} />;
  return (
    <View className="flex-1">
      <PageView
        title={lesson.title}
        source={{ html: lessonPage(lesson, look) }}
        background="transparent"
        onMessage={onMessage}
        onStatus={(change) => change.failure && setFailure(change.failure)}
      />
    </View>
  );
}
