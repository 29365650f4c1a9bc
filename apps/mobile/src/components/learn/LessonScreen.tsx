import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { useShownRun, WithConsole } from "@/components/console/WithConsole";
import { ShareSheet } from "@/components/share/ShareSheet";
import { showQr } from "@/components/share/show-qr";
import { Button, IconButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { BackButton, Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { useLandscape } from "@/components/ui/use-landscape";
import { lessonAfter, lessonById, lessons } from "@/lib/lessons/course";
import type { Lesson } from "@/lib/lessons/lesson";
import { lastLessonId$ } from "@/state/learn/progress";
import { isActive } from "@/state/run/run-view";

import { LessonPage } from "./LessonPage";
import { openExercise } from "./open-exercise";

export function LessonScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const lesson = lessonById(id);
  return (
    <Screen>
      {lesson ? (
        <OpenLesson key={lesson.id} lesson={lesson} />
      ) : (
        <>
          <Header title="Lesson" left={<BackButton />} />
          <EmptyState
            icon="learn"
            title="There is no such lesson"
            message="Go back and pick one in Learn."
          />
        </>
      )}
    </Screen>
  );
}

function OpenLesson({ lesson }: { lesson: Lesson }) {
  const owner = `lesson:${lesson.id}`;
  const index = lessons.indexOf(lesson);
  const next = lessonAfter(lesson);
  const subject = { name: `${lesson.id}.md`, text: lesson.text };
  const [sharing, setSharing] = useState(false);
  const run = useShownRun(owner);
  const landscape = useLandscape();
  const isBesideConsole = landscape && run;
  useEffect(() => void lastLessonId$.set(lesson.id), [lesson.id]);

  const goOn = () => router.setParams({ id: next?.id });
  const tryIt = <Button label="Try it" variant="primary" onPress={() => openExercise(lesson)} />;
  return (
    <WithConsole owner={owner}>
      <Header
        title={`Lesson ${index + 1}`}
        subtitle={lesson.chapterTitle}
        left={<BackButton />}
        right={
          isBesideConsole ? (
            tryIt
          ) : (
            <>
              <IconButton label="QR" icon="qr" onPress={() => showQr(subject)} />
              <IconButton label="Share" icon="share" onPress={() => setSharing(true)} />
              {next && landscape && (
                <IconButton label="Next lesson" icon="forward" onPress={goOn} />
              )}
              {landscape && <View className="pl-1">{tryIt}</View>}
            </>
          )
        }
      />
      <LessonPage lesson={lesson} owner={owner} />
      {!landscape && !isActive(run) && (
        <View className="flex-row gap-2 border-t border-line px-4 py-2">
          <View className="flex-1">{tryIt}</View>
          {next && (
            <View className="flex-1">
              <Button label="Next lesson" onPress={goOn} />
            </View>
          )}
        </View>
      )}
      {sharing && <ShareSheet subject={subject} onClose={() => setSharing(false)} />}
    </WithConsole>
  );
}
