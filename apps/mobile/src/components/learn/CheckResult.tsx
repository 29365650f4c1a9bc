import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { CodeBlock } from "@/components/editor/CodeBlock";
import { Button, IconButton } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { Mismatch, Verdict } from "@/lib/exercises/check";
import { lessonAfter } from "@/lib/lessons/course";
import type { Lesson } from "@/lib/lessons/lesson";

type Props = { lesson: Lesson; verdict: Verdict; onDismiss: () => void };

export function CheckResult({ lesson, verdict, onDismiss }: Props) {
  const [showsSolution, setShowsSolution] = useState(false);
  const next = verdict.done && lessonAfter(lesson);
  return (
    <View className="border-t border-line">
      <View testID="check-result" role="status" aria-live="polite">
        <View className="h-11 justify-center">
          <Text variant="label" className={verdict.done ? "text-green" : "text-amber"}>
            {verdict.done ? "Done" : "Not yet"}
          </Text>
        </View>
        {verdict.problem && <Text className="pb-2 text-[13px]">{verdict.problem}</Text>}
        {verdict.mismatch && <Difference mismatch={verdict.mismatch} />}
      </View>
      <View className="absolute top-0 right-0 flex-row">
        <Button
          label="Show solution"
          variant="quiet"
          className="px-2"
          onPress={() => setShowsSolution(true)}
        />
        {next ? (
          <Button
            label="Next lesson"
            icon="forward"
            variant="quiet"
            className="gap-1 px-2"
            onPress={() => router.dismissTo({ pathname: "/lesson", params: { id: next.id } })}
          />
        ) : (
          <IconButton label="Hide result" icon="close" variant="quiet" onPress={onDismiss} />
        )}
      </View>
      {showsSolution && (
        <Sheet title="One solution" onClose={() => setShowsSolution(false)}>
          <CodeBlock code={lesson.exercise.solution} />
        </Sheet>
      )}
    </View>
  );
}

/** A runaway loop may have printed a megabyte. */
const MAX_SHOWN = 400;

function Difference({ mismatch }: { mismatch: Mismatch }) {
  const { given, input, call } = mismatch.case;
  const { got } = mismatch;
  const rows = {
    Input: input.join(" ↵ "),
    Then: call,
    Expected: mismatch.expected,
    Got: got.length > MAX_SHOWN ? `${got.slice(0, MAX_SHOWN)}…` : got || "(nothing)",
  };
  return (
    <View className="gap-0.5 pb-2">
      {given && <Text variant="note">{given}</Text>}
      {Object.entries(rows).map(([label, value]) =>
        value ? (
          <View key={label} className="flex-row gap-2">
            <Text variant="note" className="min-w-16">
              {label}
            </Text>
            <Text variant="code" className="flex-1 text-[13px]">
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}
