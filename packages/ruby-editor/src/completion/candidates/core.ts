import { coreMethods, everydayMethods, LIBRARIES, type CoreMethod } from "../core/core-table.ts";
import type { Outline } from "../outline/outline.ts";
import type { Candidate } from "./candidate.ts";

type CoreCandidate = Candidate & Pick<CoreMethod, "library">;

/** The libraries that the file requires, and "" for what needs none. */
export function loadedLibraries(outline: Outline): Set<string> {
  const named = outline.usesOf("require").map(({ place }) => {
    const quote = outline.token(place + 1).text === "(" ? place + 2 : place + 1;
    return outline.token(quote + 1).text;
  });
  return new Set(["", ...named.filter((name) => LIBRARIES.includes(name))]);
}

const candidateCache = new Map<string, CoreCandidate[]>();

/** The named methods of a core type, or of an unknown one, that start with `initial`. */
export function coreCandidates(
  type: string | undefined,
  initial: string,
): readonly CoreCandidate[] {
  const key = `${type} ${initial}`;
  let candidates = candidateCache.get(key);
  if (!candidates) {
    candidates = [...(type === undefined ? everydayMethods() : coreMethods(type)).values()]
      .filter(({ name }) => /^[a-z]\w*[?!]?$/i.test(name) && name.toLowerCase().startsWith(initial))
      .map(({ name, library }) => ({ label: name, kind: "method", source: "core", library }));
    candidateCache.set(key, candidates);
  }
  return candidates;
}
