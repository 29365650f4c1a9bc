import { observable, opaqueObject } from "@legendapp/state";
import type { Meaning } from "@workbench/ruby-editor/reference";

import type { EditorSession } from "./session";

type EditorSheet = { session: EditorSession; name: string } & (
  | { kind: "reference"; meanings: Meaning[] }
  | { kind: "rename"; offset: number }
);

/** The sheet that a chip or the hint line opened. Those go with the keyboard, and the sheet stays. */
export const editorSheet$ = observable(opaqueObject<{ sheet?: EditorSheet }>({}));

let wasTyping = false;

export function openEditorSheet(sheet: EditorSheet): void {
  wasTyping = sheet.session.view.focused;
  sheet.session.keyboard?.hide();
  editorSheet$.set(opaqueObject({ sheet }));
}

/** The keyboard comes back if it was up, unless `resumeTyping` is false. */
export function closeEditorSheet({ resumeTyping = wasTyping } = {}): void {
  const { sheet } = editorSheet$.peek();
  editorSheet$.set(opaqueObject({}));
  if (resumeTyping) sheet?.session.keyboard?.show();
}
