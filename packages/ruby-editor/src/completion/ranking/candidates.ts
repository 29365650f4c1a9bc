import { keywordRules } from "../../ruby/keywords.ts";
import type { Candidate, Source } from "../candidates/candidate.ts";
import { singularAt } from "../candidates/inflections.ts";
import { memberCandidates } from "../candidates/members.ts";
import { nameCandidates } from "../candidates/names.ts";
import { occurrencesAround } from "../candidates/occurrences.ts";
import { receiverAt } from "../candidates/receiver.ts";
import type { CompletionContext } from "../context.ts";
import { featureExtractor } from "./features.ts";
import { matchQuality } from "./match.ts";
import { usageKeysAt, type UsageCounts } from "./usage-counts.ts";

/** A word that comes from several sources counts as from the highest. */
const SOURCE_PRIORITY: Record<Source, number> = {
  usual: 0,
  seen: 1,
  core: 2,
  declared: 3,
  own: 4,
  local: 5,
  keyword: 6,
};

/** Where a new name is chosen, the names that programs often give: `initialize`, `result`, `index`. */
function usualNames(context: CompletionContext, counts: UsageCounts | undefined): Candidate[] {
  const { slot, typed } = context;
  if (slot === "statement" && typed.length < 2) return [];
  const kind = slot === "definition" ? "method" : "local";
  return [singularAt(context) ?? "", ...(counts?.keys() ?? [])]
    .filter((name) => name.startsWith(typed) && /^[a-z]/.test(name) && !keywordRules.has(name))
    .map((label) => ({ label, kind, source: "usual" }));
}

/** The words that are valid at the caret and match what was typed, and how to get their features. */
export function candidatesAt(
  context: CompletionContext,
  usageFor: (key: string) => UsageCounts | undefined,
) {
  const seen = occurrencesAround(context);
  const receiver = context.slot === "member" ? receiverAt(context) : undefined;
  const keys = usageKeysAt(context, receiver);
  const usage = keys.map(usageFor);
  const all = receiver
    ? memberCandidates(context, receiver, seen)
    : [...nameCandidates(context, seen), ...usualNames(context, usageFor(`new ${context.slot}`))];

  const entries = new Map<string, { candidate: Candidate; quality: number }>();
  for (const candidate of all) {
    const { label, source } = candidate;
    // Hundreds of methods could follow a dot. Before a letter, only those in use are weighed.
    if (!context.typed && source === "core" && !receiver?.type && !usage[0]?.has(label)) continue;
    const earlier = entries.get(label);
    if (earlier && SOURCE_PRIORITY[earlier.candidate.source] >= SOURCE_PRIORITY[source]) continue;
    const quality = matchQuality(label, context.typed);
    if (quality > 0) entries.set(label, { candidate, quality });
  }
  return {
    entries: [...entries.values()],
    receiver,
    keys,
    /** Names the weights that apply. */
    situation: receiver?.type ? "typed member" : context.slot,
    extractFeatures: featureExtractor(context, receiver, seen, usage),
  };
}
