import { keywordRules } from "../../ruby/keywords.ts";
import type { Candidate, Source } from "../candidates/candidate.ts";
import { memberCandidates } from "../candidates/members.ts";
import { nameCandidates } from "../candidates/names.ts";
import { receiverAt } from "../candidates/receiver.ts";
import { sightingsAt } from "../candidates/sightings.ts";
import { singularAt } from "../candidates/singular.ts";
import type { Site } from "../site.ts";
import { contextsOf, type Habit } from "./habits.ts";
import { matchQuality } from "./match.ts";
import { traitReader } from "./traits.ts";

/** A word that comes from several sources counts as from the surest. */
const CERTAINTY: Record<Source, number> = {
  usual: 0,
  seen: 1,
  core: 2,
  declared: 3,
  own: 4,
  local: 5,
  keyword: 6,
};

/** Where a new name is chosen, the names that programs often give: `initialize`, `result`, `index`. */
function usualNames(site: Site, habit: Habit | undefined): Candidate[] {
  const { slot, typed } = site;
  if (slot === "statement" && typed.length < 2) return [];
  const kind = slot === "definition" ? "method" : "local";
  return [singularAt(site) ?? "", ...(habit?.keys() ?? [])]
    .filter((name) => name.startsWith(typed) && /^[a-z]/.test(name) && !keywordRules.has(name))
    .map((label) => ({ label, kind, source: "usual" }));
}

/** The words that can go at a site and fit what was typed, with the means to weigh them. */
export function fieldAt(site: Site, habitIn: (context: string) => Habit | undefined) {
  const seen = sightingsAt(site);
  const receiver = site.slot === "member" ? receiverAt(site) : undefined;
  const contexts = contextsOf(site, receiver);
  const habits = contexts.map(habitIn);
  const all = receiver
    ? memberCandidates(site, receiver, seen)
    : [...nameCandidates(site, seen), ...usualNames(site, habitIn(`new ${site.slot}`))];

  const entries = new Map<string, { candidate: Candidate; quality: number }>();
  for (const candidate of all) {
    const { label, source } = candidate;
    // Hundreds of methods could follow a dot. Before a letter, only those in use are weighed.
    if (!site.typed && source === "core" && !receiver?.type && !habits[0]?.has(label)) continue;
    const earlier = entries.get(label);
    if (earlier && CERTAINTY[earlier.candidate.source] >= CERTAINTY[source]) continue;
    const quality = matchQuality(label, site.typed);
    if (quality > 0) entries.set(label, { candidate, quality });
  }
  return {
    entries: [...entries.values()],
    receiver,
    contexts,
    /** Names the weights that apply. */
    situation: receiver?.type ? "typed member" : site.slot,
    readTraits: traitReader(site, receiver, seen, habits),
  };
}
