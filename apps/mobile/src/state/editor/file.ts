import { disk } from "@/lib/disk";
import type { FileEntry } from "@/lib/files/entry";
import { parentOf } from "@/lib/files/paths";
import { encodeText, MAX_TEXT_BYTES } from "@/lib/files/text";
import { formatSize } from "@/lib/format";
import { feelResult } from "@/lib/haptics";
import { explain, Refusal } from "@/lib/refusal";

import { createFile, freeName, saveFile } from "../files/file-actions";
import { fileById } from "../files/file-index";
import { notify } from "../messages/notices";
import { ask } from "../messages/questions";
import { readChanges } from "./follow-file";
import type { EditorSession } from "./session";

/** Resolves to whether the text is on disk. A failure is shown, and leaves the text unsaved. */
export async function save(session: EditorSession): Promise<boolean> {
  const saved = await saveQuietly(session);
  feelResult(saved);
  return saved;
}

/** `save` without the haptic, for a save that the user did not ask for. */
export function saveQuietly(session: EditorSession): Promise<boolean> {
  const saving = session.diskWork
    .then(() => write(session))
    .catch((error) => {
      notify(explain(error, "Could not save"), "error");
      return false;
    });
  session.diskWork = saving;
  return saving;
}

async function write(session: EditorSession): Promise<boolean> {
  if (!session.view.dirty) return true;
  const file = fileById(session.fileId);
  if (!file) throw new Refusal("Could not save: this file was deleted");
  await readChanges(session, file);
  if (session.view.conflict && !(await resolveConflict(session, file))) return false;

  const { state, dirty } = session.view;
  if (!dirty) return true;
  const bytes = encodeText(state.document.toString(), session.format);
  if (bytes.length > MAX_TEXT_BYTES) {
    throw new Refusal(`Could not save: a text file can be up to ${formatSize(MAX_TEXT_BYTES)}`);
  }
  await saveFile(session.fileId, bytes);
  session.set({ saved: state.document, conflict: false });
  return true;
}

/** Asks what to do with the version on disk. Resolves to false if the user cancels. */
async function resolveConflict(session: EditorSession, file: FileEntry): Promise<boolean> {
  const folder = parentOf(file.path);
  const copyName = freeName(folder, file.name);
  session.keyboard?.hide();
  const choice = await ask({
    title: `${file.name} has changed`,
    message: `The saved file differs from the one you began to edit. To keep both, your text is saved here and the other version as ${copyName}.`,
    choices: [
      { label: "Keep both" },
      { label: "Keep only mine", destructive: true },
      { label: "Discard mine", destructive: true },
    ],
  });
  if (choice === "Keep both") await createFile(folder, copyName, await disk.read(file.path));
  if (choice === "Discard mine") discardChanges(session);
  return choice !== null;
}

function discardChanges(session: EditorSession): void {
  session.replaceText(session.view.saved.toString(), { keepCaret: true });
}

/** Asks once about the unsaved changes of these files. Resolves to whether none is left. */
export async function settleChanges(sessions: EditorSession[]): Promise<boolean> {
  await Promise.all(sessions.map((session) => session.diskWork));
  const unsaved = sessions.filter((session) => session.view.dirty);
  if (unsaved.length === 0) return true;
  for (const session of sessions) session.keyboard?.hide();
  const names = unsaved.map(({ fileId }) => fileById(fileId)?.name).join(", ");
  const choice = await ask({
    title: "Save your changes?",
    message: `${names} ${unsaved.length === 1 ? "has" : "have"} unsaved changes.`,
    choices: [{ label: "Save" }, { label: "Discard", destructive: true }],
    cancelLabel: "Keep editing",
  });
  if (choice === null) return false;
  for (const session of unsaved) {
    if (choice === "Discard") discardChanges(session);
    else if (!(await save(session))) return false;
  }
  return true;
}
