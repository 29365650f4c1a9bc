import { globSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import { browserScripts } from "./browser-scripts.mts";
import { compileLesson } from "./compile-lesson.mts";
import { watchExamples } from "./scripts/watch-examples.mts";

const FONT = "@expo-google-fonts/geist-mono/400Regular/GeistMono_400Regular.ttf";

/** Each generated file's value, by its name. */
export function contents(lessonFolder: string) {
  const read = (path: string) => readFileSync(join(lessonFolder, path), "utf8");
  const lessons = globSync("*/*.md", { cwd: lessonFolder })
    .map((path) => compileLesson(path, read(path), read(path.replace(/md$/, "yml"))))
    .sort((a, b) => a.chapter - b.chapter || a.order - b.order);
  const font = readFileSync(createRequire(import.meta.url).resolve(FONT), "base64");
  const fontFace = `@font-face { font-family: Code; src: url(data:font/ttf;base64,${font}) }`;
  return {
    lessons,
    "lesson-style": fontFace + readFileSync(join(import.meta.dirname, "lesson.css"), "utf8"),
    // Hermes cannot give a function's source, so it is taken here. Each must be self-contained.
    "page-scripts": {
      ...browserScripts,
      watchExamples: String(watchExamples),
    },
  };
}
