import type { TextDocument } from "@workbench/ruby-editor";
import { difference } from "@workbench/ruby-editor/input";
import { AppState } from "react-native";

import { fingerprint } from "@/lib/editor/fingerprint";
import type { FileEntry } from "@/lib/files/entry";

import { fileById } from "../files/file-index";
import { keep } from "../stored";
import { editorStates, type StoredEditorState } from "./editor-states";
import type { EditorSession } from "./session";

/** A draft is written in a pause, or after this long without one. */
const PAUSE_MS = 400;
const LONGEST_WAIT_MS = 5000;

const fingerprints = new WeakMap<TextDocument, string>();

function fingerprintOf(document: TextDocument): string {
  const known = fingerprints.get(document) ?? fingerprint(document.toString());
  fingerprints.set(document, known);
  return known;
}

/** Whether saving a stored draft could erase something written to the file, now `text`, since. */
export function changedUnderDraft(
  stored: StoredEditorState,
  file: FileEntry,
  text: string,
): boolean {
  if (stored.draft === null) return false;
  if (stored.savedFingerprint !== null) {
    return stored.conflict || stored.savedFingerprint !== fingerprint(text);
  }
  // Without a fingerprint, a draft is safe if the file was never rewritten or the draft only adds to it.
  const { from, to } = difference(text, stored.draft);
  return file.modifiedAt > file.createdAt && from < to;
}

function writeDraft({ fileId, view, scrollY }: EditorSession): void {
  if (!fileById(fileId)) return;
  const { document, selection } = view.state;
  const { row, column } = document.positionAt(selection.head);
  keep(() =>
    editorStates.put(fileId, {
      fileId,
      cursorLine: row,
      cursorCol: column,
      scrollY,
      dirty: view.dirty,
      searchQuery: view.query ?? "",
      draft: view.dirty ? document.toString() : null,
      savedFingerprint: view.dirty ? fingerprintOf(view.saved) : null,
      conflict: view.conflict,
    }),
  );
}

/** Keeps the unsaved text and the user's place in storage until the returned function is called. */
export function keepDraft(session: EditorSession): () => void {
  let pause: ReturnType<typeof setTimeout> | undefined;
  let limit: ReturnType<typeof setTimeout> | undefined;
  const write = () => {
    clearTimeout(pause);
    clearTimeout(limit);
    limit = undefined;
    writeDraft(session);
  };
  const stopWatching = session.subscribe(() => {
    clearTimeout(pause);
    pause = setTimeout(write, PAUSE_MS);
    limit ??= setTimeout(write, LONGEST_WAIT_MS);
  });
  const appState = AppState.addEventListener("change", write);
  return () => {
    stopWatching();
    appState.remove();
    write();
  };
}
