import { applyEdit, selectionSpan, type EditorState } from "@workbench/ruby-editor";

import { Refusal } from "@/lib/refusal";

import { askParser } from "./parser";
import type { EditorSession } from "./session";

/** The start of the bare name that holds the whole selection, which may be a local variable. */
export function selectedNameStart({
  document,
  syntax,
  selection,
}: EditorState): number | undefined {
  const { from, to } = selectionSpan(selection);
  const { row, column } = document.positionAt(from);
  const lineStart = from - column;
  const name = syntax
    .line(row)
    .tokens.find(
      (token) => token.role === "name" && token.from <= column && to - lineStart <= token.to,
    );
  return name && lineStart + name.from;
}

/** Renames the local variable at `offset` throughout its scope, or throws a Refusal. */
export async function renameVariable(session: EditorSession, offset: number, name: string) {
  const { document } = session.view.state;
  const { rename } = await askParser(session, { about: "rename", offset, name: name.trim() });
  if (!rename || document !== session.view.state.document) throw new Refusal("Could not rename");
  if ("refusal" in rename) throw new Refusal(rename.refusal);
  session.dispatch((state) => applyEdit(state, rename));
}
