import {
  caretRow,
  replaceSelection,
  type Direction,
  type EditorState,
} from "@workbench/ruby-editor";

/** The keys that mean something else in a field, such as a prompt, than in a file. */
export type FieldKeys = {
  /** Return was pressed. True takes the text and empties the field; false breaks the line. */
  onSubmit: (text: string) => boolean;
  /** Up was pressed on the first line, or down on the last. */
  onRecall?: (direction: "up" | "down") => void;
};

/** Return, perhaps with the word that a keyboard hands over along with it. */
const RETURN_KEY = /^(\w*)\n$/;

/** If `inserted` was Return, offers the text without it. Returns whether that was taken. */
export function submit(keys: FieldKeys, before: EditorState, inserted: string): boolean {
  const word = RETURN_KEY.exec(inserted)?.[1];
  if (word === undefined) return false;
  const entry = word === "" ? before : replaceSelection(before, word);
  return keys.onSubmit(entry.document.toString());
}

/** Passes on an arrow that would leave the field's text. Returns whether it did. */
export function recall({ onRecall }: FieldKeys, state: EditorState, direction: Direction): boolean {
  if (!onRecall || direction === "left" || direction === "right") return false;
  const edgeRow = direction === "up" ? 0 : state.document.lineCount - 1;
  if (caretRow(state) !== edgeRow) return false;
  onRecall(direction);
  return true;
}
