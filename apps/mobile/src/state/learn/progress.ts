import { z } from "zod";

import { lessons } from "@/lib/lessons/course";
import type { Lesson } from "@/lib/lessons/lesson";

import { stored } from "../stored";

export const lastLessonId$ = stored("lastLesson", z.string().catch(""));

/** The ids of the lessons whose task has passed Check. */
export const doneLessonIds$ = stored("done-lessons", z.array(z.string()).catch([]));

export function markDone({ id }: Lesson): void {
  if (!doneLessonIds$.peek().includes(id)) doneLessonIds$.set((ids) => [...ids, id]);
}

/** The first lesson that is not done, counting from the one read last. Tracked inside a Legend selector. */
export function lessonToDo(): Lesson | undefined {
  const doneIds = doneLessonIds$.get();
  const isOpen = ({ id }: Lesson) => !doneIds.includes(id);
  const lastRead = lessons.findIndex(({ id }) => id === lastLessonId$.get());
  return lessons.slice(Math.max(lastRead, 0)).find(isOpen) ?? lessons.find(isOpen);
}
