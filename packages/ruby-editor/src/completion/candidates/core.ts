import { coreMethods, everydayMethods, type CoreMethod } from "../core/core-table.ts";
import type { Outline } from "../outline/outline.ts";
import type { Candidate } from "./candidate.ts";

type CoreCandidate = Candidate & Pick<CoreMethod, "library">;

/** What each `require` in the outline names. */
export function requiredNames(outline: Outline, method = "require"): string[] {
  return outline.usesOf(method).map(({ place }) => {
    const quote = outline.token(place + 1).text === "(" ? place + 2 : place + 1;
    return outline.token(quote + 1).text;
  });
}

/** The libraries that the file requires, and "" for what needs none. */
export const loadedLibraries = (outline: Outline) => new Set(["", ...requiredNames(outline)]);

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
