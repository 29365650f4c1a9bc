// Text. Offsets and columns are UTF-16 units; rows count from zero.
export { changesBetween, type TextVersion } from "./text/change-log.ts";
export { mapOffset, type Change, type ChangeSet, type Span } from "./text/change.ts";
export { TextDocument } from "./text/document.ts";
export { lineSpan, mapMarks, mapRow } from "./text/marks.ts";
export { longestLineLength, sameText } from "./text/queries.ts";
export { caretAt, selectionSpan, type Selection } from "./text/selection.ts";

// Ruby. `state.syntax.line(row)` gives an editor's tokens; `highlight(text)` colours any text.
export { colourRuns, highlight, tokenize, type ColourRun } from "./ruby/highlight.ts";
export { indentationFor } from "./ruby/indentation.ts";
export { matchingPair } from "./ruby/matching.ts";
export { repairPaste, type PasteProblem } from "./ruby/paste/repair.ts";
export type { Language, Syntax } from "./ruby/syntax.ts";
export { tokenKinds, type Token, type TokenKind } from "./ruby/token.ts";

// The editor. Each command is a pure function that returns the next state.
export { pressTab, shiftLeft, shiftRight, toggleComment } from "./commands/block.ts";
export { applyEdit, replaceRange, replaceSelection } from "./commands/edit.ts";
export { moveCaret, type Direction } from "./commands/move.ts";
export {
  defaultOptions,
  pairNames,
  type EditorOptions,
  type PairName,
} from "./commands/options.ts";
export { enclose } from "./commands/pairs.ts";
export { offerRepair, type RepairOffer } from "./commands/repair.ts";
export { caretRow, goToRow, selectRow } from "./commands/rows.ts";
export {
  createEditorState,
  select,
  selectedText,
  setOptions,
  type Command,
  type EditorState,
} from "./commands/state.ts";
export { pressBackspace, typeText } from "./commands/typing.ts";
export { canRedo, canUndo, redo, undo } from "./commands/undo.ts";

export { findMatches, nearestMatch, nextMatch, previousMatch } from "./search/search.ts";
