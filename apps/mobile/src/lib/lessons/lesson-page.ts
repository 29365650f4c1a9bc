import { z } from "zod";

import style from "@/generated/lesson-style.generated.json";
import scripts from "@/generated/page-scripts.generated.json";
import { readMessage } from "@/lib/pages/messages";

import type { Lesson } from "./lesson";

export type LessonLook = {
  /** CSS colours by the names that `pages/lesson.css` uses. */
  colours: Record<string, string>;
  /** CSS colours by kind of token. */
  theme: Record<string, string>;
  fontSize: number;
  /** A value for `text-shadow`. */
  shadow: string;
};

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; font-src data:";

/** A whole page that loads nothing from anywhere. */
export function lessonPage(
  lesson: Lesson,
  { colours, theme, fontSize, shadow }: LessonLook,
): string {
  const variables = Object.entries(colours).map(([name, colour]) => `--${name}:${colour};`);
  const tokens = Object.entries(theme).map(([kind, colour]) => `.${kind}{color:${colour}}`);
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>Lesson</title>
<style>${style}:root{--shadow:${shadow};--code-size:${fontSize}px;${variables.join("")}}${tokens.join("")}</style>
<script>(${scripts.watchExamples})()</script>
</head><body><main>${lesson.bodyHtml}</main></body></html>`;
}

const tapSchema = z.object({ action: z.enum(["run", "copy"]), example: z.int() });

/** A message names an example by its number, so the code always comes from the bundle. */
export function readTap(lesson: Lesson, message: unknown) {
  const tap = readMessage(tapSchema, message);
  const example = tap && lesson.examples[tap.example];
  return example ? { action: tap.action, code: example.code } : undefined;
}
