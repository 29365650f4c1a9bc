import type { Exercise } from "../exercises/exercise.ts";

export type Example = {
  code: string;
  /** What the console shows, with typed answers in «marks»; or, if it `fails`, Ruby's message. */
  result: string;
  fails: boolean;
};

export type Lesson = {
  id: string;
  chapter: number;
  /** Its place in the chapter. */
  order: number;
  title: string;
  bodyHtml: string;
  chapterTitle: string;
  summary: string;
  /** The Markdown source, which is what gets shared. */
  text: string;
  examples: Example[];
  exercise: Exercise;
};
