import type { ReactNode } from "react";

import { acceptRepair, jumpToLine, runFile } from "@/state/editor/running";
import { useEditor, type EditorSession } from "@/state/editor/session";

import { WithConsole } from "./WithConsole";

/** The console around the editor. `session` is the file that shows. */
export function EditorConsole({
  session,
  children,
}: {
  session: EditorSession;
  children: ReactNode;
}) {
  const repairable = useEditor(session, (view) => view.repair !== null);
  const openBlock = useEditor(session, (view) => view.error?.openBlock);
  return (
    <WithConsole
      owner={session.owner}
      onRunAgain={() => runFile(session)}
      onJumpToLine={(to) => jumpToLine(session, to)}
      openBlock={openBlock}
      onRepair={repairable ? () => acceptRepair(session) : undefined}
    >
      {children}
    </WithConsole>
  );
}
