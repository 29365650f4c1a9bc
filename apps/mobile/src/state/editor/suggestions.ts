import { caretRow, type EditorState } from "@workbench/ruby-editor";
import {
  acceptSuggestion,
  suggestionsFor,
  type Suggestion,
} from "@workbench/ruby-editor/completion";

import { parentOf, pathFrom } from "@/lib/files/paths";

import { contentsOf, fileById } from "../files/file-index";
import type { EditorSession } from "./session";

/** The other scripts in and below this one's folder, as paths from that folder. */
function scriptsBeside(fileId: string): string[] {
  const folder = parentOf(fileById(fileId)?.path ?? "");
  return contentsOf(folder)
    .filter(({ id, kind }) => kind === "ruby" && id !== fileId)
    .map(({ path }) => pathFrom(folder, path));
}

export function suggest(fileId: string, state: EditorState): Suggestion[] {
  const requires = state.document.line(caretRow(state)).includes("require_relative");
  return suggestionsFor(state, { files: requires ? scriptsBeside(fileId) : [] });
}

/** The bar may be a key behind the text, so the choice is looked up again for the text as it is. */
export function accept(session: EditorSession, { label, kind }: Suggestion): void {
  session.press((state) => {
    const current = suggest(session.fileId, state).find(
      (it) => it.label === label && it.kind === kind,
    );
    return current ? acceptSuggestion(state, current) : state;
  });
}
