import { goToRow, lineSpan, mapRow } from "@workbench/ruby-editor";
import { router } from "expo-router";

import { fileById } from "../files/file-index";
import type { MarkKind } from "./marks";
import { openSession, openSessions, sessionOf, type OpenFilesSnapshot } from "./open-files";
import type { EditorSession } from "./session";

export type FileLine = {
  fileId: string;
  /** Counts from 1. */
  line: number;
  /** The moment at which the line had this number. Left out, it is now. */
  asOf?: OpenFilesSnapshot;
};

export type LineMark = { kind: MarkKind; message?: string };

let editorScreens = 0;

/** The editor's screen calls this when it mounts, and the returned function when it unmounts. */
export function countEditorScreen(): () => void {
  editorScreens++;
  return () => void editorScreens--;
}

/**
 * Shows a file as a tab of the editor's one screen. Resolves to its session, or to undefined if it
 * cannot be edited, which that screen explains.
 */
export async function showFile(fileId: string): Promise<EditorSession | undefined> {
  const file = fileById(fileId);
  // Reading starts before the screen is drawn, so that the two overlap.
  const opening = file && openSession(file).catch(() => undefined);
  if (!sessionOf(fileId)?.onScreen) {
    const href = { pathname: "/editor", params: { id: fileId } } as const;
    if (editorScreens > 0) router.dismissTo(href);
    else router.navigate(href);
  }
  return opening;
}

function rowNow(session: EditorSession, { line, asOf }: FileLine): number {
  if (!asOf) return line - 1;
  return mapRow(line - 1, asOf.get(session.fileId) ?? session.firstVersion, session.view.state);
}

/** Marks a line if its file is open, in place of that file's other marks of the kind. */
export function markLine(place: FileLine, { kind, message }: LineMark): void {
  const session = sessionOf(place.fileId);
  if (!session) return;
  const span = lineSpan(session.view.state.document, rowNow(session, place));
  session.setMarks(kind, [{ ...span, message }]);
}

export function clearMarks(kind: MarkKind): void {
  for (const session of openSessions()) {
    if (session.view.marks[kind].length > 0) session.setMarks(kind, []);
  }
}

/** Shows a file with the caret on a line. With `focus`, the keyboard comes up. */
export async function showLine(
  place: FileLine,
  { mark, focus }: { mark?: LineMark; focus?: boolean } = {},
): Promise<void> {
  const session = await showFile(place.fileId);
  if (!session) return;
  if (mark) markLine(place, mark);
  session.dispatch((state) => goToRow(state, rowNow(session, place)));
  if (focus) session.focus();
}
