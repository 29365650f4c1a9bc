import { observable, opaqueObject } from "@legendapp/state";
import type { TextVersion } from "@workbench/ruby-editor";

import type { FileEntry } from "@/lib/files/entry";

import { keepDraft } from "./draft";
import { editorStates } from "./editor-states";
import { followFile } from "./follow-file";
import { loadSession } from "./load";
import { followSettings } from "./options";
import type { EditorSession } from "./session";

type OpenFile = { session: EditorSession; stops: (() => void)[] };

/** Replaced as a whole on each change. Opaque, so that Legend does not look into the sessions. */
const open$ = observable(opaqueObject({ files: [] as OpenFile[] }));
const loading = new Map<string, Promise<EditorSession>>();

/** One for each open file, in the order of opening. Tracked inside a Legend selector. */
export const openSessions = (): EditorSession[] => open$.get().files.map(({ session }) => session);

/** Tracked like `openSessions`. */
export const sessionOf = (fileId: string): EditorSession | undefined =>
  openSessions().find((session) => session.fileId === fileId);

/** The file's one session, which lasts until it is closed. Rejects if the file cannot be edited. */
export async function openSession(file: FileEntry): Promise<EditorSession> {
  const known = sessionOf(file.id) ?? loading.get(file.id);
  if (known) return known;
  const loaded = loadSession(file)
    .then((session) => register(session, file))
    .finally(() => loading.delete(file.id));
  loading.set(file.id, loaded);
  return loaded;
}

function register(session: EditorSession, file: FileEntry): EditorSession {
  const stops = [followSettings(session), keepDraft(session)];
  open$.set(opaqueObject({ files: [...open$.peek().files, { session, stops }] }));
  stops.push(followFile(session, file, () => closeSession(file.id)));
  return session;
}

/** Unsaved text is not lost: it stays as the file's draft. */
export function closeSession(fileId: string): void {
  const { files } = open$.peek();
  const closing = files.find(({ session }) => session.fileId === fileId);
  if (!closing) return;
  for (const stop of closing.stops) stop();
  open$.set(opaqueObject({ files: files.filter((file) => file !== closing) }));
}

/** What the user last saw of a file, if that differs from what is on disk. */
export function unsavedText(fileId: string): string | undefined {
  const view = sessionOf(fileId)?.view;
  if (!view) return editorStates.get(fileId)?.draft ?? undefined;
  return view.dirty ? view.state.document.toString() : undefined;
}

/** Tracked like `openSessions`. */
export const hasUnsavedText = (fileId: string): boolean =>
  sessionOf(fileId)?.dirty$.get() ?? unsavedText(fileId) !== undefined;

/** The text of each open file at one moment, by the file's id. */
export type OpenFilesSnapshot = ReadonlyMap<string, TextVersion>;

export const snapshotOpenFiles = (): OpenFilesSnapshot =>
  new Map(openSessions().map(({ fileId, view }) => [fileId, view.state]));
