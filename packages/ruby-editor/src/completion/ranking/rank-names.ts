import { isDigitCode } from "../../ruby/characters.ts";
import type { Candidate } from "../candidates/candidate.ts";
import type { CompletionContext } from "../context.ts";
import { candidatesAt } from "./candidates.ts";
import { USAGE_COUNTS, WEIGHTS } from "./model.generated.ts";
import { usageTable } from "./usage-counts.ts";

export interface RankedName {
  readonly candidate: Candidate;
  /** How well it matches what was typed. */
  readonly quality: number;
  /** The logarithm of its odds against the other names. */
  readonly score: number;
}

/** A name that the file does not have yet gives way to the words that work already. */
const NEW_NAME_SCORE = -100;
/** `end` is a candidate only while a block lacks one. */
const END_SCORE = 2;

const usageFor = usageTable(USAGE_COUNTS);

/** The names and keywords that can go at the caret and fit what was typed, best first. */
export function rankNames(context: CompletionContext): RankedName[] {
  const { slot, typed } = context;
  if (slot === "text" || isDigitCode(typed.charCodeAt(0))) return [];
  const { entries, situation, extractFeatures } = candidatesAt(context, usageFor);
  const weights = WEIGHTS[situation];
  let score = 0;
  const add = (feature: string, value: number) => {
    score += (weights[feature] ?? 0) * value;
  };
  const ranked = entries.map(({ candidate, quality }) => {
    const { kind, source, label } = candidate;
    score = 0;
    if (slot === "statement" && kind === "local" && source === "usual") score = NEW_NAME_SCORE;
    if (kind === "keyword" && label === "end") score = END_SCORE;
    extractFeatures(candidate, add);
    return { candidate, quality, score };
  });
  return ranked.sort((a, b) => b.quality - a.quality || b.score - a.score);
}
