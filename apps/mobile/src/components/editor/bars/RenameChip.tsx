import type { EditorState } from "@workbench/ruby-editor";
import { useEffect, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { askParser } from "@/state/editor/parser";
import { selectedNameStart } from "@/state/editor/rename";
import type { EditorSession } from "@/state/editor/session";
import { openEditorSheet } from "@/state/editor/sheets";

/** A held arrow moves the caret faster than this, and so asks the parser nothing. */
const REST_MS = 80;

type Variable = { name: string; offset: number };

/** The local variable that the caret or selection was moved to. Typing one does not count. */
function useChosenVariable(session: EditorSession): Variable | undefined {
  const [variable, setVariable] = useState<Variable>();
  useEffect(() => {
    let last = session.view.state;
    let timer: ReturnType<typeof setTimeout>;
    function follow(state: EditorState): void {
      if (state === last) return;
      clearTimeout(timer);
      const offset = state.document === last.document ? selectedNameStart(state) : undefined;
      last = state;
      if (offset === undefined) return setVariable(undefined);
      timer = setTimeout(async () => {
        const { variable: name } = await askParser(session, { about: "variable", offset });
        if (state === last) setVariable(name ? { name, offset } : undefined);
      }, REST_MS);
    }
    const stop = session.painted$.onChange(() => follow(session.view.state));
    return () => {
      stop();
      clearTimeout(timer);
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
      className="min-h-0 shrink-0 px-[3px]"
      onPress={() => openEditorSheet({ kind: "rename", session, ...variable })}
    />
  );
}
