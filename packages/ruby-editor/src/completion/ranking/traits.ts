import type { Candidate, Source } from "../candidates/candidate.ts";
import type { Receiver } from "../candidates/receiver.ts";
import type { Sighting } from "../candidates/sightings.ts";
import { singularAt } from "../candidates/singular.ts";
import { coreMethods } from "../core/core-table.ts";
import { methodAround } from "../inference/parameters.ts";
import type { Site } from "../site.ts";
import type { Habit } from "./habits.ts";

const SOURCES: Source[] = ["keyword", "core", "local", "own", "declared", "seen", "usual"];
const CONTEXTS = 5;

/** Where each trait stands in a vector. The sources come first, then the habits. */
const HABIT = SOURCES.length;
const IN_FILE = HABIT + CONTEXTS;
const OTHER = IN_FILE + 9;
export const TRAIT_COUNT = OTHER + 9;

const MARKS = ["", ".", "@", ":"];

/** Returns a function that reports each non-zero trait of a candidate, by its index, to `add`. */
export function traitReader(
  site: Site,
  receiver: Receiver | undefined,
  seen: Map<string, Sighting>,
  habits: readonly (Habit | undefined)[],
) {
  const mark = receiver ? "." : "";
  const otherMarks = MARKS.filter((other) => other !== mark);
  const method = methodAround(site.outline, site.place, site.before.frame)?.use.stem;
  const possible = receiver?.possible.map(coreMethods) ?? [];
  // In `words.each { |word|` and `@name = name` the new word echoes one just before it.
  const singular = singularAt(site);
  const target = site.after === "=" ? site.outline.piece(site.place - 2).text : "";
  const assigned = target.replace(/^@+/, "");

  return ({ label, kind, source }: Candidate, add: (trait: number, value: number) => void) => {
    add(SOURCES.indexOf(source), 1);
    for (let context = 0; context < CONTEXTS; context++) {
      const habit = habits[context]?.get(label);
      if (habit) add(HABIT + context, habit);
    }
    if (source === "core" && !habits[0]?.has(label)) add(OTHER + 8, 1);
    const sighting = seen.get(mark + label);
    if (sighting) {
      add(IN_FILE, 1);
      add(IN_FILE + 1, Math.log1p(sighting.reads));
      add(IN_FILE + 2, Math.log1p(sighting.recent));
      add(IN_FILE + 3, Math.log1p(sighting.alike));
      add(IN_FILE + 4, Math.log1p(sighting.veryAlike));
      add(IN_FILE + 5, Math.log1p(sighting.distance));
      if (sighting.distance === 0) add(IN_FILE + 6, 1);
      if (sighting.justDeclared) add(IN_FILE + 7, 1);
      if (source === "keyword") add(IN_FILE + 8, Math.log1p(sighting.reads));
    }
    if (source !== "core" && source !== "keyword") {
      let nearest = Infinity;
      for (const other of otherMarks)
        nearest = Math.min(nearest, seen.get(other + label)?.distance ?? Infinity);
      if (nearest < Infinity) add(OTHER, 1 / Math.log2(nearest + 2));
      if (label === method) add(OTHER + 1, 1);
      if (label === assigned) add(OTHER + 2, 1);
      if (label === singular) add(OTHER + 3, 1);
      if (kind === "symbol") add(OTHER + 4, 1);
      if (kind === "constant" || kind === "variable") add(OTHER + 5, 1);
    }
    if (possible.some((methods) => methods.has(label))) add(OTHER + 6, 1);
    if (label === site.after.replace(/\)$/, "")) add(OTHER + 7, 1);
  };
}
