export { findProblem } from "./find-problem.ts";
export type { Diagnostic, Parse, Problem, Typing } from "./problem.ts";
export { selectionAdvice } from "./selection-advice.ts";
