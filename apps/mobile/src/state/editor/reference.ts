import { goToRow } from "@workbench/ruby-editor";
import { lookUp } from "@workbench/ruby-editor/reference";

import { fileAt } from "../files/file-index";
import { notify } from "../messages/notices";
import { startRun } from "../run/run";
import type { EditorSession } from "./session";
import { closeEditorSheet, openEditorSheet } from "./sheets";
import { showLine } from "./show-file";

export type Subject = {
  /** A keyword or a method. */
  name: string;
  /** The core type that the method is called on, such as "String" or "File.", if it is known. */
  receiver?: string;
  /** Where the user defines it. Without a path, that is in the session's own text. */
  definition?: { path?: string; row: number };
};

/** Goes to the user's own definition of a name, or else shows what the reference says of it. */
export function explain(session: EditorSession, { name, receiver, definition }: Subject): void {
  if (definition) return goToDefinition(session, definition);
  const meanings = lookUp(name, receiver);
  if (meanings.length === 0) return notify(`There is no description of ${name}`);
  openEditorSheet({ kind: "reference", session, name, meanings });
}

function goToDefinition(session: EditorSession, { path, row }: NonNullable<Subject["definition"]>) {
  if (path === undefined) return session.press((state) => goToRow(state, row));
  const file = fileAt(path);
  if (file) void showLine({ fileId: file.id, line: row + 1 }, { focus: session.view.focused });
}

/** It runs as a selection does, so that an example that prints nothing shows its value. */
export function runExample({ owner }: EditorSession, code: string): void {
  closeEditorSheet({ resumeTyping: false });
  void startRun({ code, owner, name: "Example", selectionLine: 1 });
}
