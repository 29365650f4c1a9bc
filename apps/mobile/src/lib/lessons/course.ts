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

export const lessonById = (id: string | undefined) => lessons.find((lesson) => lesson.id === id);

export const lessonAfter = (lesson: Lesson): Lesson | undefined =>
  lessons[lessons.indexOf(lesson) + 1];

/** The name for a file that holds code from this lesson. */
export const scriptNameOf = (lesson: Lesson) => `${lesson.id.replaceAll("-", "_")}.rb`;
