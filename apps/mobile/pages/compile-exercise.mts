import type { Tokens } from "marked";
import { parse } from "yaml";
import { z } from "zod";

import type { Exercise } from "../src/lib/exercises/exercise.ts";
import type { Example } from "../src/lib/lessons/lesson.ts";

const texts = z.array(z.string()).default([]);

const caseSchema = z.strictObject({
  setUp: z.string().optional(),
  given: z.string().optional(),
  input: texts,
  call: z.string().optional(),
  returns: z.string().optional(),
  shows: texts,
  without: texts,
  draws: texts,
  mustEnd: z.stringbool().default(false),
});

const sourceSchema = z.strictObject({
  start: z.string().default(""),
  startsFromExample: z.coerce.number().int().positive().optional(),
  solution: z.string(),
  cases: z.array(caseSchema).min(1),
});

/** Joins a lesson's last paragraph and its YAML file. Throws where the YAML is wrong. */
export function compileExercise(
  task: Tokens.Paragraph,
  source: string,
  examples: Example[],
): Exercise {
  // The failsafe schema keeps every value as the text that was written: 19.50 is not 19.5.
  const parsed = sourceSchema.safeParse(parse(source, { schema: "failsafe" }));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { start, startsFromExample, solution, cases } = parsed.data;
  return {
    task: task.tokens.map(({ type, raw }) => ({
      text: raw.replaceAll("`", ""),
      isCode: type === "codespan",
    })),
    start: startsFromExample ? examples[startsFromExample - 1].code : start,
    solution,
    cases,
  };
}
