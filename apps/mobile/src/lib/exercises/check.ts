import type { RunEvent } from "@workbench/ruby-runtime";

import { counted } from "@/lib/format";

import type { Case } from "./exercise";
import { claims, drawsRows, isSameValue, showsInOrder } from "./matching";
import { programFor, readTrial, type Trial } from "./trial";

export type Mismatch = { case: Case; expected: string; got: string };

/** Code that Ruby cannot read has a problem and no mismatch, as none of it ran. */
export type Verdict = { done: boolean; problem?: string; mismatch?: Mismatch };

/** Resolves to all the events of a run, or to null if the user called it off. */
export type RunProgram = (program: { code: string; input: string[] }) => Promise<RunEvent[] | null>;

/** Tries the cases in order, as far as the first that fails. Null if a run was called off. */
export async function checkCode(
  code: string,
  cases: Case[],
  run: RunProgram,
): Promise<Verdict | null> {
  for (const each of cases) {
    const events = await run(programFor(code, each));
    if (!events) return null;
    const trial = readTrial(events, each);
    const problem = problemOf(trial, each);
    if (trial.failure?.cause === "syntax") return { done: false, problem };
    if (problem || !isRightAnswer(trial.answer, each)) {
      const mismatch = { case: each, expected: expectedOf(each), got: trial.answer };
      return { done: false, problem, mismatch };
    }
  }
  return { done: true };
}

/** What is wrong with a run, whatever it printed. */
function problemOf(
  { linesAsked, failure, stopped }: Trial,
  { input, mustEnd }: Case,
): string | undefined {
  // A program that answers and then asks again may fail on the end of input, which is no mistake.
  const askedForMore = input.length > 0 && linesAsked > input.length;
  if (askedForMore) return mustEnd ? "It should end here, but it asked for more input." : undefined;
  if (stopped) return "It did not end in time.";
  if (failure?.cause === "syntax") return failure.help ?? failure.message;
  if (failure) return [failure.message, failure.help].filter(Boolean).join("\n");
  if (linesAsked < input.length) {
    return `It should read ${counted(input.length, "line")} with gets, but it read ${linesAsked}.`;
  }
  return undefined;
}

function isRightAnswer(answer: string, { returns, shows, without, draws }: Case): boolean {
  return (
    (returns === undefined || isSameValue(answer, returns)) &&
    showsInOrder(answer, shows) &&
    !without.some((word) => claims(answer, word)) &&
    drawsRows(answer, draws)
  );
}

function expectedOf({ returns, shows, draws }: Case): string {
  const firstChoices = shows.map((phrase) => phrase.split("|")[0]);
  return returns ?? [...firstChoices, ...draws].join("\n");
}
