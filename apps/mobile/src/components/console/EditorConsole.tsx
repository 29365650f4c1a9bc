import { useEffect, type ReactNode } from "react";

import { acceptRepair } from "@/state/editor/running";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { fileById } from "@/state/files/file-index";
import { prepareRunSoon } from "@/state/project/prepare-run";
import type { RunSession } from "@/state/run/run-session";
import { isActive } from "@/state/run/run-view";

import { useSteppedLines } from "./use-stepped-lines";
import { WithConsole } from "./WithConsole";

/** The top-level folder that holds a file, or the file itself if there is none. */
const topLevelOf = (fileId = "") => fileById(fileId)?.path.split("/")[0];

type Props = { session: EditorSession; children: ReactNode };

/** The console around the editor. `session` is the file that shows. */
export function EditorConsole({ session, children }: Props) {
  const repairable = useEditor(session, (view) => view.repair !== null);
  const focused = useEditor(session, (view) => view.focused);
  useSteppedLines(session);
  useEffect(() => prepareRunSoon(session.fileId), [session.fileId]);

  const concernsFile = ({ view, request }: RunSession) =>
    (isActive(view) || view.failure !== null) &&
    topLevelOf(request.sourceFileId) === topLevelOf(session.fileId);
  return (
    <WithConsole
      owner={session.owner}
      fileId={session.fileId}
      reopens={concernsFile}
      stopTyping={focused ? () => session.keyboard?.hide() : undefined}
      onRepair={repairable ? () => acceptRepair(session) : undefined}
    >
      {children}
    </WithConsole>
  );
}
