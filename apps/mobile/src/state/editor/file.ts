import {
  applyEdit,
  createEditorState,
  sameText,
  select,
  TextDocument,
} from "@workbench/ruby-editor";
import { difference } from "@workbench/ruby-editor/input";

import type { FileEntry } from "@/lib/files/entry";
import { encodeText, MAX_TEXT_BYTES } from "@/lib/files/text";
import { formatSize } from "@/lib/format";
import { feelResult } from "@/lib/haptics";
import { explain, Refusal } from "@/lib/refusal";

import { readText, saveFile } from "../files/file-actions";
import { notify } from "../messages/notices";
import { editorStates } from "./editor-states";
import { EditorSession } from "./session";

const languageOf = (file: FileEntry) => (file.kind === "ruby" ? "ruby" : "text");

/** Opens a file as the user left it. Refuses one that is too large or is not UTF-8. */
export async function openSession(file: FileEntry): Promise<EditorSession> {
  const { text, format } = await readText(file);
  const left = editorStates.get(file.id);
  const onDisk = createEditorState(text, { language: languageOf(file) });
  // As an edit, so that undo leads from a draft back to the file.
  const state = applyEdit(onDisk, {
    changes: typeof left?.draft === "string" ? [difference(text, left.draft)] : [],
  });
  const caret = state.document.offsetAt({
    row: left?.cursorLine ?? 0,
    column: left?.cursorCol ?? 0,
  });
  const session = new EditorSession(file.id, select(state, caret), onDisk.document, format);
  session.scrolledTo(left?.scrollY ?? 0);
  session.set({ query: left?.searchQuery || null });
  return session;
}

/** Resolves to whether the text is on disk. A failure is shown, and leaves the text unsaved. */
export function save(session: EditorSession): Promise<boolean> {
  const saving = write(session).then(
    () => true,
    (error) => (notify(explain(error, "Could not save"), "error"), false),
  );
  session.saving = saving.then(feelResult);
  return saving;
}

async function write(session: EditorSession): Promise<void> {
  const { state, dirty } = session.view;
  if (!dirty) return;
  const bytes = encodeText(state.document.toString(), session.format);
  if (bytes.length > MAX_TEXT_BYTES) {
    throw new Refusal(`Could not save: a text file can be up to ${formatSize(MAX_TEXT_BYTES)}`);
  }
  await saveFile(session.fileId, bytes);
  session.set({ saved: state.document });
}

/** An edit that undo can take back. The caret stays with its text. */
function replaceText(session: EditorSession, text: string): void {
  session.dispatch((state) =>
    applyEdit(state, { changes: [difference(state.document.toString(), text)] }),
  );
}

export function discardChanges(session: EditorSession): void {
  replaceText(session, session.view.saved.toString());
}

/** Takes in what something else, such as a script, wrote to the file. Unsaved text stays. */
export async function followDisk(session: EditorSession, file: FileEntry): Promise<void> {
  await session.saving;
  const known = session.view.saved;
  const { text, format } = await readText(file);
  const { saved, dirty } = session.view;
  if (saved !== known || sameText(saved, TextDocument.from(text))) return;
  if (!dirty) replaceText(session, text);
  session.format = format;
  session.set({ saved: TextDocument.from(text) });
}
