/** What the Browser can show. */
export type Place =
  | { kind: "start" }
  | { kind: "file"; id: string }
  | { kind: "site"; uri: string };

/** The Browser's history. `visit` changes whenever the page must load afresh. */
export type Trail = { places: Place[]; at: number; visit: number };

export const trailFrom = (place: Place): Trail => ({ places: [place], at: 0, visit: 0 });

export const withoutForward = (trail: Trail): Trail => ({
  ...trail,
  places: trail.places.slice(0, trail.at + 1),
});

export const goTo = (trail: Trail, place: Place): Trail =>
  step({ ...trail, places: [...withoutForward(trail).places, place] }, 1);

/** Moves back or forward. A step of 0 loads the same place again. */
export const step = (trail: Trail, by: -1 | 0 | 1): Trail =>
  trail.places[trail.at + by] ? { ...trail, at: trail.at + by, visit: trail.visit + 1 } : trail;

/** A site's own links and redirects move it, and a return to it should find it there. */
export function movedTo(trail: Trail, uri: string): Trail {
  const places = trail.places.map((place, index) =>
    index === trail.at && place.kind === "site" ? { ...place, uri } : place,
  );
  return { ...trail, places };
}
