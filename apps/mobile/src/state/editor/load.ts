import { applyEdit, createEditorState, select, type Language } from "@workbench/ruby-editor";
import { difference } from "@workbench/ruby-editor/input";

import type { FileEntry } from "@/lib/files/entry";

import { readText } from "../files/file-actions";
import { changedUnderDraft } from "./draft";
import { editorStates } from "./editor-states";
import { EditorSession } from "./session";

export const languageOf = (file: FileEntry): Language => (file.kind === "ruby" ? "ruby" : "text");

/** Reads a file into a new session, as the user left it. Refuses one that is too large or not text. */
export async function loadSession(file: FileEntry): Promise<EditorSession> {
  const { text, format } = await readText(file);
  const onDisk = createEditorState(text, { language: languageOf(file) });
  const stored = editorStates.get(file.id);
  if (!stored) return new EditorSession(file.id, onDisk, onDisk.document, format);

  // The draft is an edit, so that undo leads from it back to the file.
  const changes = stored.draft === null ? [] : [difference(text, stored.draft)];
  const state = applyEdit(onDisk, { changes });
  const caret = state.document.offsetAt({ row: stored.cursorLine, column: stored.cursorCol });
  const session = new EditorSession(file.id, select(state, caret), onDisk.document, format);
  session.scrolledTo(stored.scrollY);
  session.set({
    query: stored.searchQuery || null,
    conflict: changedUnderDraft(stored, file, text),
  });
  return session;
}
