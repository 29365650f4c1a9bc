import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { Keyboard } from "react-native";

import type { Verdict } from "@/lib/exercises/check";
import { feelResult } from "@/lib/haptics";
import type { Lesson } from "@/lib/lessons/lesson";
import { sessionOf } from "@/state/editor/open-files";
import { checkExercise } from "@/state/learn/checking";

/** Checks the text that a file's editor shows. Leaving the screen calls the check off. */
export function useCheck(lesson: Lesson, fileId: string) {
  const [checking, setChecking] = useState(false);
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const controller = useRef<AbortController>(null);
  useFocusEffect(useCallback(() => () => controller.current?.abort(), []));

  async function check(): Promise<void> {
    const code = sessionOf(fileId)?.view.state.document.toString() ?? "";
    controller.current = new AbortController();
    Keyboard.dismiss();
    setVerdict(null);
    setChecking(true);
    const result = await checkExercise(lesson, code, controller.current.signal);
    setChecking(false);
    setVerdict(result);
    if (result) feelResult(result.done);
  }

  return {
    checking,
    verdict,
    check: () => void check(),
    cancel: () => controller.current?.abort(),
    dismiss: () => setVerdict(null),
  };
}
