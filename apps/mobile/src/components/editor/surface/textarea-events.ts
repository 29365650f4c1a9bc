import { redo, replaceSelection, undo } from "@workbench/ruby-editor";
import { spanBetween } from "@workbench/ruby-editor/input";

import { refusesEdit } from "@/state/editor/line-limit";
import type { EditorSession } from "@/state/editor/session";

export const selectionOf = (area: HTMLTextAreaElement) =>
  spanBetween(area.selectionStart, area.selectionEnd);

/** Whether the text came all at once, and not from a key or an IME. */
export function isPaste({ inputType = "", data }: InputEvent): boolean {
  if (inputType === "insertText") return data === null ? false : [...data].length > 1;
  return !/^(?:delete|insert(?:LineBreak|Paragraph|CompositionText))/.test(inputType);
}

const VERTICAL_ARROWS: Record<string, "up" | "down"> = { ArrowUp: "up", ArrowDown: "down" };
const HISTORY = { historyUndo: undo, historyRedo: redo } as const;

/** Passes on a browser's events that React Native has no prop for. Returns how to stop. */
export function listenTo(area: HTMLTextAreaElement, session: EditorSession): () => void {
  const listeners = new AbortController();
  const { signal } = listeners;
  const readSelection = (event: Event) => {
    // A browser selects the word being composed just before it replaces it.
    if ((event as InputEvent).inputType === "insertCompositionText") return;
    session.selected(selectionOf(area), area.value);
  };
  // `selectionchange` comes late, so a key must look for itself.
  for (const type of ["selectionchange", "select", "beforeinput", "compositionstart", "blur"]) {
    area.addEventListener(type, readSelection, { signal });
  }
  // React Native for Web ends any press on `select`, which would stop a held arrow key at once.
  area.addEventListener("select", (event) => event.stopPropagation(), { signal });
  const travelOurHistory = (event: InputEvent) => {
    if (!(event.inputType in HISTORY)) return;
    event.preventDefault();
    session.dispatch(HISTORY[event.inputType as keyof typeof HISTORY]);
  };
  area.addEventListener("beforeinput", travelOurHistory, { signal });
  // The session would take an overlong line out again, but only after the browser had laid it out.
  const refuseEarly = (event: InputEvent) => {
    const { state } = session.view;
    if (!event.data || !isPaste(event)) return;
    if (refusesEdit(state, replaceSelection(state, event.data))) event.preventDefault();
  };
  area.addEventListener("beforeinput", refuseEarly, { signal });
  const recall = (event: KeyboardEvent) => {
    const direction = VERTICAL_ARROWS[event.key];
    if (!direction || event.shiftKey || event.isComposing) return;
    readSelection(event);
    if (session.recall(direction)) event.preventDefault();
  };
  area.addEventListener("keydown", recall, { signal });
  return () => listeners.abort();
}
