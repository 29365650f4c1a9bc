import { applyEdit, createEditorState, select, type Language } from "@workbench/ruby-editor";
import { difference } from "@workbench/ruby-editor/input";

import type { FileEntry } from "@/lib/files/entry";

import { readText } from "../files/file-actions";
import { changedUnderDraft } from "./draft";
import { editorStates } from "./editor-states";
import { refuseOverlongLine } from "./line-limit";
import { EditorSession } from "./session";

export const languageOf = (file: FileEntry): Language => (file.kind === "ruby" ? "ruby" : "text");

/** Whether the editor would take a file. This reads the file. */
export const canEdit = (file: FileEntry): Promise<boolean> =>
  loadSession(file).then(
    () => true,
    () => false,
  );

/** Reads a file into a new session, as the user left it. Refuses one that is too large or not text. */
export async function loadSession(file: FileEntry): Promise<EditorSession> {
  const { text, format } = await readText(file);
  const onDisk = createEditorState(text, { language: languageOf(file) });
  const stored = editorStates.get(file.id);
  // The draft is an edit, so that undo leads from it back to the file.
  const draft = stored?.draft ?? null;
  const state = applyEdit(onDisk, { changes: draft === null ? [] : [difference(text, draft)] });
  // Unsaved text is never out of reach, however slow it is to show.
  if (draft === null) refuseOverlongLine(state.document);
  if (!stored) return new EditorSession(file.id, state, onDisk.document, format);

  const caret = state.document.offsetAt({ row: stored.cursorLine, column: stored.cursorCol });
  const session = new EditorSession(file.id, select(state, caret), onDisk.document, format);
  session.scrollY = stored.scrollY;
  session.set({
    query: stored.searchQuery || null,
    conflict: changedUnderDraft(stored, file, text),
  });
  return session;
}
