import { observe } from "@legendapp/state";
import { sameText, setOptions, TextDocument } from "@workbench/ruby-editor";

import type { FileEntry } from "@/lib/files/entry";
import { Refusal } from "@/lib/refusal";

import { readText } from "../files/file-actions";
import { fileById } from "../files/file-index";
import { refuseOverlongLine } from "./line-limit";
import { languageOf } from "./load";
import type { EditorSession } from "./session";

/** Whether `text` is the text on screen with more at its end, as when a run has appended to it. */
function continuesScreenText({ view }: EditorSession, text: string): boolean {
  const shown = view.state.document.toString();
  const saved = view.saved.toString();
  const restoresDeletedEnd = saved.length > shown.length && text.startsWith(saved);
  return text.startsWith(shown) && !restoresDeletedEnd;
}

/**
 * Takes in what something else, such as a script, wrote to the file. Unsaved text that the file
 * lacks stays, and is marked as in conflict. Resolves to false if the file no longer holds text
 * that can be edited.
 */
export async function readChanges(session: EditorSession, file: FileEntry): Promise<boolean> {
  try {
    const { text, format } = await readText(file);
    const onDisk = TextDocument.from(text);
    const { saved, dirty } = session.view;
    session.format = format;
    if (sameText(saved, onDisk)) return true;
    refuseOverlongLine(onDisk);
    const conflict = dirty && !continuesScreenText(session, text);
    if (!conflict) session.replaceText(text, { keepCaret: true });
    session.set({ saved: onDisk, conflict });
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    session.set({ conflict: session.view.dirty });
    return false;
  }
}

/**
 * Keeps a session in step with its file, which it read as `loaded`, until the returned function is
 * called. `onGone` is called when nothing is left to edit.
 */
export function followFile(
  session: EditorSession,
  loaded: FileEntry,
  onGone: () => void,
): () => void {
  async function catchUp(): Promise<void> {
    const file = fileById(loaded.id);
    if (!file) return onGone();
    session.configure((state) => setOptions(state, { language: languageOf(file) }));
    const isText = await readChanges(session, file).catch(() => false);
    if (!isText && !session.view.dirty) onGone();
  }

  let known: FileEntry | undefined = loaded;
  return observe(() => {
    const file = fileById(loaded.id);
    if (file === known) return;
    known = file;
    session.diskWork = session.diskWork.then(catchUp);
  });
}
