import type { RunEvent } from "@workbench/ruby-runtime";

import { checkCode, type Verdict } from "@/lib/exercises/check";
import type { Lesson } from "@/lib/lessons/lesson";

import { runs } from "../run/run";
import type { RunRequest } from "../run/run-session";
import { markDone } from "./progress";

/** An answer to a lesson's task needs milliseconds, unless it sleeps. */
const TIME_LIMIT_MS = 10_000;

/** Runs the code on each case of the lesson's task. Null if the user or `signal` called it off. */
export async function checkExercise(
  lesson: Lesson,
  code: string,
  signal: AbortSignal,
): Promise<Verdict | null> {
  const { cases } = lesson.exercise;
  const verdict = await checkCode(code, cases, (program) => runWithoutConsole(program, signal));
  if (verdict?.done) markDone(lesson);
  return verdict;
}

async function runWithoutConsole(program: RunRequest, signal: AbortSignal) {
  const run = await runs.start({ ...program, name: "Check" });
  if (!run) return null;

  const stop = () => run.stop();
  const events: RunEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  run.subscribe((event) => {
    events.push(event);
    if (event.type === "started") timer = setTimeout(stop, TIME_LIMIT_MS);
  });
  if (signal.aborted) stop();
  signal.addEventListener("abort", stop);

  await run.result;
  clearTimeout(timer);
  signal.removeEventListener("abort", stop);
  return signal.aborted ? null : events;
}
