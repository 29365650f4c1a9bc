import { useEffect, useState } from "react";

import type { EditorSession, EditorView } from "@/state/editor/session";

/** The session's view a frame late, for work that must never delay a typed character. */
export function usePaintedView(session: EditorSession): EditorView {
  const [view, setView] = useState(session.view);
  useEffect(() => {
    let frame: number | null = null;
    let timer: ReturnType<typeof setTimeout>;
    const catchUp = () => {
      frame ??= requestAnimationFrame(() => {
        timer = setTimeout(() => {
          frame = null;
          setView(session.view);
        });
      });
    };
    catchUp();
    const stopWatching = session.view$.onChange(catchUp);
    return () => {
      stopWatching();
      if (frame !== null) cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [session]);
  return view;
}
