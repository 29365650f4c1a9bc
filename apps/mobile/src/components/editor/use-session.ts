import { useSelector } from "@legendapp/state/react";
import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, useState } from "react";

import type { FileEntry } from "@/lib/files/entry";
import { explain } from "@/lib/refusal";
import { openSession, sessionOf } from "@/state/editor/open-files";
import { followSettings } from "@/state/editor/options";
import { scratchSession, type EditorSession } from "@/state/editor/session";
import { closeUnlessTab } from "@/state/editor/tabs";

type Opened = { file: FileEntry; session?: EditorSession; refusal?: string };

/**
 * The file with its session, or with why it cannot be edited. The last file stays while the next is
 * read, so that the console beside it stays mounted. `owner` names that console.
 */
export function useSession(file: FileEntry, owner: string): Opened {
  const { id } = file;
  const onScreen = useIsFocused();
  const isOpen = useSelector(() => sessionOf(id) !== undefined);
  const [opened, setOpened] = useState<Opened>(() => {
    const session = sessionOf(id);
    return session?.owner === owner ? { file, session } : { file };
  });

  useLayoutEffect(() => {
    if (!onScreen) return;
    let wanted = true;
    openSession(file).then(
      (session) => {
        if (!wanted) return;
        session.showRunsIn(owner);
        setOpened({ file, session });
      },
      (error) => {
        if (wanted) setOpened({ file, refusal: explain(error, "This file could not be read.") });
      },
    );
    return () => void (wanted = false);
  }, [file, owner, onScreen, isOpen]);
  useEffect(() => () => closeUnlessTab(id), [id]);

  return opened;
}

/** A session with no file, which follows the user's typing settings. */
export function useScratchSession(): EditorSession {
  const [session] = useState(scratchSession);
  useEffect(() => followSettings(session), [session]);
  return session;
}
