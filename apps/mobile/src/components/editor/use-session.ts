import { useEffect, useState } from "react";

import type { FileEntry } from "@/lib/files/entry";
import { explain } from "@/lib/refusal";
import { keepDraft } from "@/state/editor/draft";
import { followDisk, openSession } from "@/state/editor/file";
import { followSettings } from "@/state/editor/options";
import type { EditorSession } from "@/state/editor/session";

/** The file's session once it is read, or why it cannot be edited. Key the caller by the file's id. */
export function useSession(file: FileEntry) {
  const [first] = useState(file);
  const [opened, setOpened] = useState<{ session?: EditorSession; refusal?: string }>({});

  useEffect(() => {
    let stops: (() => void)[] | null = [];
    openSession(first).then(
      (session) => {
        stops?.push(followSettings(session), keepDraft(session));
        if (stops) setOpened({ session });
      },
      (error) => setOpened({ refusal: explain(error, "This file could not be read.") }),
    );
    return () => {
      stops?.forEach((stop) => stop());
      stops = null;
    };
  }, [first]);

  const { session } = opened;
  useEffect(() => {
    if (!session || file === first) return;
    followDisk(session, file).catch((error) => {
      // What is on disk now is no text of ours to overwrite. Unsaved work still may be saved over it.
      if (!session.view.dirty)
        setOpened({ refusal: explain(error, "This file could not be read.") });
    });
  }, [session, file, first]);

  return opened;
}
