import { repairPaste, type PasteProblem } from "../ruby/paste/repair.ts";
import type { Span } from "../text/change.ts";
import { caretAt } from "../text/selection.ts";
import type { Edit } from "./edit.ts";
import type { EditorState } from "./state.ts";

export interface RepairOffer {
  /** For `applyEdit`, as one undo step. It fits only the document that it was made for. */
  readonly edit: Edit;
  readonly problems: readonly PasteProblem[];
}

/** The fix to offer for text just pasted at `span`, or null if it needs none. */
export function offerRepair(state: EditorState, { from, to }: Span): RepairOffer | null {
  const { document, syntax, options } = state;
  if (options.language === "text") return null;
  const pasted = document.slice(from, to);
  // Text pasted into a comment starts in it: a `#` in front says so.
  const mark = syntax.tokenBefore(from)?.kind === "comment" ? "#" : "";
  const repair = repairPaste(mark + pasted, syntax.stateAt(from));
  if (!repair) return null;
  const insert = repair.text.slice(mark.length);
  return {
    edit: { changes: [{ from, to, insert }], selection: caretAt(from + insert.length) },
    problems: repair.problems,
  };
}
