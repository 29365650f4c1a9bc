import { initialOf, type CompletionContext } from "../context.ts";
import { BARE_NAMES, isExported, MEMBERS } from "../outline/chunk-summary.ts";
import { placeAt, type LocatedUse } from "../outline/outline.ts";

/** Within this many lines every use counts. Further off, each name counts once per chunk. */
const NEAR = 200;
/** Before the first letter every name is a candidate, so only these lines are read. */
const NEAR_UNTYPED = 80;

/** How one spelling is used around the caret. */
export interface Occurrences {
  readonly declarations: LocatedUse[];
  reads: number;
  /** Reads in the last few lines. */
  recent: number;
  /** Uses that follow the same token as the caret does, and the same two tokens. */
  afterSameToken: number;
  afterSamePair: number;
  /** Lines to the nearest use, and whether that one declares it. */
  distance: number;
  justDeclared: boolean;
}

const RECENT_LINES = 12;

/** The file's names that start with the typed letter, by spelling. The word at the caret is left out. */
export function occurrencesAround(context: CompletionContext): Map<string, Occurrences> {
  const occurrences = new Map<string, Occurrences>();
  const initial = initialOf(context.typed);
  const group = initial || (context.slot === "member" ? MEMBERS : BARE_NAMES);
  for (const { summary, row, file } of context.outline.sections) {
    const gap = Math.max(row - context.row, context.row - row - summary.lines.length);
    const isNear = !file.path && gap <= (group === BARE_NAMES ? NEAR_UNTYPED : NEAR);
    if (!isNear && group === BARE_NAMES) continue;
    for (const { use, line } of (isNear
      ? summary.usesInGroup(group)
      : summary.distinctUses(initial)) ?? []) {
      const place = placeAt(row + line, use.index);
      if (place === context.place || (file.path && !isExported(use))) continue;
      let seen = occurrences.get(use.spelling);
      if (!seen) {
        seen = {
          declarations: [],
          reads: 0,
          recent: 0,
          afterSameToken: 0,
          afterSamePair: 0,
          distance: Infinity,
          justDeclared: false,
        };
        occurrences.set(use.spelling, seen);
      }
      const distance = Math.abs(row + line - context.row);
      if (distance <= seen.distance) {
        seen.distance = distance;
        seen.justDeclared = use.role !== "read";
      }
      if (use.role !== "read") seen.declarations.push({ use, place });
      else seen.reads++;
      if (distance <= RECENT_LINES) seen.recent++;
      if (use.preceding === context.preceding) seen.afterSameToken++;
      if (use.precedingPair === context.precedingPair) seen.afterSamePair++;
    }
  }
  return occurrences;
}
