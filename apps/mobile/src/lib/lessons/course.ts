import bundled from "@/generated/lessons.generated.json";

import type { Lesson } from "./lesson";

/** In reading order. */
export const lessons: Lesson[] = bundled;

export const chapters = lessons
  .filter((lesson, index) => lesson.chapter !== lessons[index - 1]?.chapter)
  .map(({ chapter, chapterTitle }) => ({
    title: `${chapter}. ${chapterTitle}`,
    lessons: lessons.filter((lesson) => lesson.chapter === chapter),
  }));
