import type { Span } from "../text/change.ts";
import type { TextDocument } from "../text/document.ts";
import { selectionSpan, type Selection } from "../text/selection.ts";

/**
 * Every place where `query` occurs as literal text, in order and not overlapping. Letter case does
 * not matter, nor how an accent is encoded, nor whether the keyboard curled a quote.
 */
export function findMatches(document: TextDocument, query: string): Span[] {
  if (query === "") return [];
  const pattern = new RegExp(Array.from(query.normalize("NFC"), spellings).join(""), "giu");
  return Array.from(document.toString().matchAll(pattern), ({ index, 0: text }) => ({
    from: index,
    to: index + text.length,
  }));
}

function spellings(character: string): string {
  if (`"“”„`.includes(character)) return `["“”„]`;
  if (`'‘’`.includes(character)) return `['‘’]`;
  const decomposed = character.normalize("NFD");
  if (decomposed !== character) return `(?:${character}|${decomposed})`;
  return character.replace(/[\\^$.*+?()[\]{}|/]/, "\\$&");
}

/** The index of the match that is selected, or else of the next one: what a new query shows. */
export function nearestMatch(matches: readonly Span[], selection: Selection): number {
  return firstFrom(matches, selectionSpan(selection).from);
}

/** The index of the first match after the selection, wrapping round. -1 if there are none. */
export function nextMatch(matches: readonly Span[], selection: Selection): number {
  return firstFrom(matches, selectionSpan(selection).to);
}

/** The index of the last match before the selection, wrapping round. -1 if there are none. */
export function previousMatch(matches: readonly Span[], selection: Selection): number {
  const nearest = nearestMatch(matches, selection);
  return nearest > 0 ? nearest - 1 : matches.length - 1;
}

function firstFrom(matches: readonly Span[], offset: number): number {
  const index = matches.findIndex(({ from }) => from >= offset);
  return index < 0 && matches.length > 0 ? 0 : index;
}
