import type { Assist, EditorState } from "./state.ts";

type Details = Pick<Assist, "added" | "replacedCloser">;

/** Records what the editor just did unasked, for the next key to take into account. */
export function noteAssist(state: EditorState, details: Details): EditorState {
  return {
    ...state,
    assist: { ...details, document: state.document, caret: state.selection.head },
  };
}

/** Empty once the text was edited or the caret moved. */
export function lastAssist({ assist, document, selection }: EditorState): Details {
  return assist?.document === document && assist.caret === selection.head ? assist : {};
}
