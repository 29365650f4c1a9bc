import type { EditorState } from "@workbench/ruby-editor";
import { useEffect, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { askParser } from "@/state/editor/parser";
import { selectedNameStart } from "@/state/editor/rename";
import type { EditorSession } from "@/state/editor/session";
import { openEditorSheet } from "@/state/editor/sheets";

type Variable = { name: string; offset: number };

/** The local variable that the caret or selection was moved to. Typing one does not count. */
function useChosenVariable(session: EditorSession): Variable | undefined {
  const [variable, setVariable] = useState<Variable>();
  useEffect(() => {
    let last = session.view.state;
    async function follow(state: EditorState): Promise<void> {
      if (state === last) return;
      const offset = state.document === last.document ? selectedNameStart(state) : undefined;
      last = state;
      if (offset === undefined) return setVariable(undefined);
      const { variable: name } = await askParser(session, { about: "variable", offset });
      if (state === last) setVariable(name ? { name, offset } : undefined);
    }
    const stop = session.painted$.onChange(() => void follow(session.view.state));
    return () => {
      stop();
      setVariable(undefined);
    };
  }, [session]);
  return variable;
}

export function RenameChip({ session }: { session: EditorSession }) {
  const variable = useChosenVariable(session);
  if (!variable) return null;
  return (
    <Chip
      label="Rename"
      icon="rename"
      className="shrink-0 px-[3px]"
      onPress={() => openEditorSheet({ kind: "rename", session, ...variable })}
    />
  );
}
