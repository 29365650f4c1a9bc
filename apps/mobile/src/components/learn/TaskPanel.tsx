import { useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View, type ScrollViewInstance } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { useLandscape } from "@/components/ui/use-landscape";
import type { Exercise } from "@/lib/exercises/exercise";
import type { Lesson } from "@/lib/lessons/lesson";

import { CheckResult } from "./CheckResult";
import { useCheck } from "./use-check";

/** The panel scrolls rather than take more of the room above the keyboard than this. */
const MAX_SHARE = 0.4;

/** What is pinned above an exercise's code: its task, Check and the verdict. */
export function TaskPanel({ lesson, fileId }: { lesson: Lesson; fileId: string }) {
  const { checking, verdict, check, cancel, dismiss } = useCheck(lesson, fileId);
  const room = useWindowDimensions().height - useKeyboardState(({ height }) => height);
  const panel = useRef<ScrollViewInstance>(null);
  return (
    <ScrollView
      ref={panel}
      style={{ maxHeight: room * MAX_SHARE }}
      keyboardShouldPersistTaps="always"
    >
      <View className="flex-row items-center gap-3 pb-1">
        <Task task={lesson.exercise.task} />
        <Button
          label={checking ? "Cancel" : "Check"}
          className="min-w-20 px-2"
          onPress={checking ? cancel : check}
        />
      </View>
      {verdict && (
        <View onLayout={({ nativeEvent }) => panel.current?.scrollTo({ y: nativeEvent.layout.y })}>
          <CheckResult lesson={lesson} verdict={verdict} onDismiss={dismiss} />
        </View>
      )}
    </ScrollView>
  );
}

/** A tap folds it to two lines, or opens it again. */
function Task({ task }: Pick<Exercise, "task">) {
  const landscape = useLandscape();
  const [choice, setChoice] = useState<boolean>();
  const open = choice ?? !landscape;
  return (
    <Tappable
      role="button"
      aria-expanded={open}
      className="min-h-11 min-w-0 flex-1 justify-center active:opacity-60"
      onPress={() => setChoice(!open)}
    >
      <Text className="text-[13px] leading-[18px]" numberOfLines={open ? undefined : 2}>
        {task.map(({ text, isCode }, index) =>
          isCode ? (
            <Text key={index} variant="code" className="text-[12px] text-amber">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Tappable>
  );
}
