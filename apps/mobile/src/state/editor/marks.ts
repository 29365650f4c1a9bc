import { changesBetween, mapMarks, type Span, type TextVersion } from "@workbench/ruby-editor";

/** A note on a stretch of text. It moves with that text, and goes when that text is edited. */
export type Mark = Span & { message?: string };

export type Marks = {
  /** Mistakes found while typing, which are underlined. */
  problem: readonly Mark[];
  /** Where a run failed. The whole line is tinted. */
  error: readonly Mark[];
  /** The present step of a recorded run. The whole line is tinted. */
  step: readonly Mark[];
};

export type MarkKind = keyof Marks;

export const NO_MARKS: Marks = { problem: [], error: [], step: [] };

export function moveMarks(marks: Marks, before: TextVersion, after: TextVersion): Marks {
  const { problem, error, step } = marks;
  if (problem.length + error.length + step.length === 0) return marks;
  const edits = changesBetween(before, after);
  return {
    problem: mapMarks(problem, edits),
    error: mapMarks(error, edits),
    step: mapMarks(step, edits),
  };
}
