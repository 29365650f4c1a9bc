/** What the Browser can show. */
export type Place =
  | { kind: "start" }
  | { kind: "file"; id: string }
  | { kind: "site"; uri: string };

/** The Browser's history. `visit` changes whenever the page must load afresh. */
export type BrowserHistory = { places: Place[]; index: number; visit: number };

export const historyFrom = (place: Place): BrowserHistory => ({
  places: [place],
  index: 0,
  visit: 0,
});

export const withoutForward = (history: BrowserHistory): BrowserHistory => ({
  ...history,
  places: history.places.slice(0, history.index + 1),
});

export const goTo = (history: BrowserHistory, place: Place): BrowserHistory =>
  step({ ...history, places: [...withoutForward(history).places, place] }, 1);

/** Moves back or forward. A step of 0 loads the same place again. */
export const step = (history: BrowserHistory, by: -1 | 0 | 1): BrowserHistory =>
  history.places[history.index + by]
    ? { ...history, index: history.index + by, visit: history.visit + 1 }
    : history;

/** A site's own links and redirects move it, and a return to it should find it there. */
export function movedTo(history: BrowserHistory, uri: string): BrowserHistory {
  const places = history.places.map((place, index) =>
    index === history.index && place.kind === "site" ? { ...place, uri } : place,
  );
  return { ...history, places };
}
