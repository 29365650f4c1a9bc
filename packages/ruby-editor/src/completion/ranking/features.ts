import type { Candidate } from "../candidates/candidate.ts";
import { singularAt } from "../candidates/inflections.ts";
import type { Occurrences } from "../candidates/occurrences.ts";
import type { Receiver } from "../candidates/receiver.ts";
import type { CompletionContext } from "../context.ts";
import { coreMethods } from "../core/core-table.ts";
import { methodAround } from "../inference/parameters.ts";
import type { UsageCounts } from "./usage-counts.ts";

/** Receives one feature of a candidate. A score is the sum of each value times its name's weight. */
export type AddFeature = (name: string, value: number) => void;

/** One for each key of `usageKeysAt`, from the broadest to the narrowest. */
const USAGE_FEATURES = [
  "usageOverall",
  "usageByOwner",
  "usageByShape",
  "usageAfterToken",
  "usageInStatement",
];

const MARKS = ["", ".", "@", ":"];

/** Returns a function that reports each non-zero feature of a candidate to `add`. */
export function featureExtractor(
  context: CompletionContext,
  receiver: Receiver | undefined,
  seen: Map<string, Occurrences>,
  usage: readonly (UsageCounts | undefined)[],
) {
  const mark = receiver ? "." : "";
  const otherMarks = MARKS.filter((other) => other !== mark);
  const method = methodAround(context.outline, context.place, context.before.frame)?.use.stem;
  const possible = receiver?.possible.map(coreMethods) ?? [];
  // In `words.each { |word|` and `@name = name` the new word echoes one just before it.
  const singular = singularAt(context);
  const target = context.preceding === "=" ? context.outline.token(context.place - 2).text : "";
  const assigned = target.replace(/^@+/, "");

  return ({ label, kind, source }: Candidate, add: AddFeature) => {
    add(source, 1);
    for (let key = 0; key < USAGE_FEATURES.length; key++) {
      const count = usage[key]?.get(label);
      if (count) add(USAGE_FEATURES[key], count);
    }
    if (source === "core" && !usage[0]?.has(label)) add("rareCoreMethod", 1);
    const occurrences = seen.get(mark + label);
    if (occurrences) {
      add("inFile", 1);
      add("reads", Math.log1p(occurrences.reads));
      add("recentUses", Math.log1p(occurrences.recent));
      add("afterSameToken", Math.log1p(occurrences.afterSameToken));
      add("afterSamePair", Math.log1p(occurrences.afterSamePair));
      add("distance", Math.log1p(occurrences.distance));
      if (occurrences.distance === 0) add("onThisLine", 1);
      if (occurrences.justDeclared) add("justDeclared", 1);
      if (source === "keyword") add("keywordReads", Math.log1p(occurrences.reads));
    }
    if (source !== "core" && source !== "keyword") {
      let nearest = Infinity;
      for (const other of otherMarks)
        nearest = Math.min(nearest, seen.get(other + label)?.distance ?? Infinity);
      if (nearest < Infinity) add("nearUnderOtherSigil", 1 / Math.log2(nearest + 2));
      if (label === method) add("namesThisMethod", 1);
      if (label === assigned) add("namesAssignedVariable", 1);
      if (label === singular) add("singularOfReceiver", 1);
      if (kind === "symbol") add("isSymbol", 1);
      if (kind === "constant" || kind === "variable") add("isConstantOrVariable", 1);
    }
    if (possible.some((methods) => methods.has(label))) add("fitsPossibleReceiver", 1);
    if (label === context.preceding.replace(/\)$/, "")) add("repeatsPreviousToken", 1);
  };
}
