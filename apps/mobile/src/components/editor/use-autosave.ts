import { useEffect } from "react";

import { saveQuietly } from "@/state/editor/file";
import type { EditorSession } from "@/state/editor/session";

const PAUSE_MS = 1000;

/** Saves in each pause and on leaving. A conflict is left for the user, with the text as a draft. */
export function useAutosave(session: EditorSession, enabled: boolean): void {
  useEffect(() => {
    if (!enabled) return;
    let pause: ReturnType<typeof setTimeout> | undefined;
    const saveNow = () => {
      clearTimeout(pause);
      if (session.view.dirty && !session.view.conflict) void saveQuietly(session);
    };
    const stopWatching = session.onEdit(() => {
      clearTimeout(pause);
      pause = setTimeout(saveNow, PAUSE_MS);
    });
    return () => {
      stopWatching();
      saveNow();
    };
  }, [session, enabled]);
}
