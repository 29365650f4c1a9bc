import { AppState } from "react-native";

import { fileById } from "../files/file-index";
import { keep } from "../stored";
import { editorStates } from "./editor-states";
import type { EditorSession } from "./session";

/** A draft is written in a pause, or after this long without one. */
const PAUSE_MS = 400;
const LONGEST_WAIT_MS = 5000;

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
  const stopWatching = session.view$.onChange(() => {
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
