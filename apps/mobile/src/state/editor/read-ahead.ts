import { tokenizeUpTo } from "@workbench/ruby-editor/completion";

import { runInSlices } from "@/lib/editor/run-in-slices";

import type { EditorSession } from "./session";

const PAUSE_MS = 400;

/**
 * Tokenizes the whole text now and in each pause, so that a jump to the end of a long file finds
 * its tokens ready. The returned function stops that.
 */
export function readAhead(session: EditorSession): () => void {
  let stopReading = () => {};
  const read = () => {
    const { syntax, document } = session.view.state;
    stopReading = runInSlices(tokenizeUpTo(syntax, document.lineCount - 1), () => {});
  };
  let timer = setTimeout(read);
  const interrupt = () => {
    clearTimeout(timer);
    stopReading();
  };
  const stopListening = session.onEdit(() => {
    interrupt();
    timer = setTimeout(read, PAUSE_MS);
  });
  return () => {
    stopListening();
    interrupt();
  };
}
