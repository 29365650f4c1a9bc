import {
  nearestMatch,
  nextMatch,
  previousMatch,
  select,
  selectedText,
} from "@workbench/ruby-editor";
import { replaceAll, replaceMatch } from "@workbench/ruby-editor/changing";

import { notify } from "../messages/notices";
import type { EditorSession } from "./session";

function goTo(session: EditorSession, pick: typeof nextMatch): void {
  const { matches, state } = session.view;
  const match = matches[pick(matches, state.selection)];
  if (match) session.dispatch(() => select(state, match.from, match.to));
}

export function search(session: EditorSession, query: string): void {
  session.set({ query });
  goTo(session, nearestMatch);
}

/** Starts from the selected words, if they lie on one line. */
export function openSearch(session: EditorSession): void {
  const selected = selectedText(session.view.state);
  const usable = selected.length <= 100 && !selected.includes("\n");
  search(session, (usable && selected) || (session.view.query ?? ""));
}

/** Leaves the match selected, ready to be typed over. */
export function closeSearch(session: EditorSession): void {
  session.keyboard?.show();
  session.set({ query: null });
}

export const goToNextMatch = (session: EditorSession) => goTo(session, nextMatch);
export const goToPreviousMatch = (session: EditorSession) => goTo(session, previousMatch);

export function replaceNext(session: EditorSession, replacement: string): void {
  session.dispatch((state) => replaceMatch(state, session.view.query ?? "", replacement));
}

export function replaceEvery(session: EditorSession, replacement: string): void {
  const { query, matches } = session.view;
  session.dispatch((state) => replaceAll(state, query ?? "", replacement));
  notify(`Replaced ${matches.length}`);
}
