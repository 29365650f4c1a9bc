import { placeAt, type Found } from "../outline/outline.ts";
import { initialOf, type Site } from "../site.ts";

/** Within this many lines every use counts. Further off, a page gives each name once. */
const NEAR = 200;
/** Before the first letter every name is a candidate, so less is read. */
const NEAR_UNTYPED = 80;

/** How one spelling is used around the caret. */
export interface Sighting {
  readonly declarations: Found[];
  reads: number;
  /** Reads in the last few lines. */
  recent: number;
  /** Uses that follow the same piece as the caret does, and the same two pieces. */
  alike: number;
  veryAlike: number;
  /** Lines to the nearest use, and whether that one declares it. */
  distance: number;
  justDeclared: boolean;
}

const RECENT_LINES = 12;

/** The file's names that start with the typed letter, by spelling. The word at the caret is left out. */
export function sightingsAt(site: Site): Map<string, Sighting> {
  const sightings = new Map<string, Sighting>();
  const initial = initialOf(site.typed);
  const shelf = initial || (site.slot === "member" ? "." : "*");
  for (const { page, row } of site.outline.pages) {
    const gap = Math.max(row - site.row, site.row - row - page.lines.length);
    const isNear = gap <= (shelf === "*" ? NEAR_UNTYPED : NEAR);
    for (const { use, line } of (isNear ? page.shelf(shelf) : page.digest(initial)) ?? []) {
      const place = placeAt(row + line, use.index);
      if (place === site.place) continue;
      let seen = sightings.get(use.spelling);
      if (!seen) {
        seen = {
          declarations: [],
          reads: 0,
          recent: 0,
          alike: 0,
          veryAlike: 0,
          distance: Infinity,
          justDeclared: false,
        };
        sightings.set(use.spelling, seen);
      }
      const distance = Math.abs(row + line - site.row);
      if (distance <= seen.distance) {
        seen.distance = distance;
        seen.justDeclared = use.role !== "read";
      }
      if (use.role !== "read") seen.declarations.push({ use, place });
      else seen.reads++;
      if (distance <= RECENT_LINES) seen.recent++;
      if (use.after === site.after) seen.alike++;
      if (use.afterPair === site.afterPair) seen.veryAlike++;
    }
  }
  return sightings;
}
