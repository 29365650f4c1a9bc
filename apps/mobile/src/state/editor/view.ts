import {
  findMatches,
  sameText,
  type EditorState,
  type RepairOffer,
  type Span,
  type TextDocument,
} from "@workbench/ruby-editor";
import type { Slice } from "@workbench/ruby-editor/input";

import { hasLongLine } from "@/lib/editor/long-lines";

import { moveMarks, NO_MARKS, type Marks } from "./marks";

/** Everything that the editor's screen shows, as one value. */
export type EditorView = {
  state: EditorState;
  slice: Slice;
  /** The text as it is on disk. */
  saved: TextDocument;
  dirty: boolean;
  /** Something else wrote to the file while this text was unsaved. */
  conflict: boolean;
  /** The input shows its own uncoloured, wrapped text: by choice, or as the last resort. */
  plain: boolean;
  plainChosen: boolean;
  /** The input and the coloured rows broke this text's lines at different places. */
  wrappingFailed: boolean;
  focused: boolean;
  /** Null while the search bar is closed. */
  query: string | null;
  matches: readonly Span[];
  marks: Marks;
  /** An offer to mend pasted code, which the next edit withdraws. */
  repair: RepairOffer | null;
};

/** The parts of a view that do not follow from others. */
export type ViewChanges = Partial<
  Pick<
    EditorView,
    | "saved"
    | "conflict"
    | "marks"
    | "plainChosen"
    | "wrappingFailed"
    | "focused"
    | "query"
    | "repair"
  >
>;

type Text = Pick<EditorView, "state" | "slice">;

export const firstView = ({ state, slice }: Text, saved: TextDocument): EditorView => ({
  state,
  slice,
  saved,
  dirty: !sameText(state.document, saved),
  conflict: false,
  plain: false,
  plainChosen: false,
  wrappingFailed: false,
  focused: false,
  query: null,
  matches: [],
  marks: NO_MARKS,
  repair: null,
});

/** The view with this text and these changes, and all that follows from them. */
export function nextView(
  before: EditorView,
  { state, slice }: Text,
  changes: ViewChanges,
): EditorView {
  const { document } = state;
  const edited = document !== before.state.document;
  const afterEdit = edited && { repair: null, marks: moveMarks(before.marks, before.state, state) };
  const view = { ...before, ...afterEdit, ...changes, state, slice };

  if (edited || view.query !== before.query) view.matches = findMatches(document, view.query ?? "");
  if (edited || view.saved !== before.saved) view.dirty = !sameText(document, view.saved);
  if (!view.dirty) view.conflict = false;
  view.plain = view.plainChosen || (view.wrappingFailed && hasLongLine(document));
  return view;
}
