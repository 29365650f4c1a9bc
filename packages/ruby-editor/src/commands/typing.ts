import { INDENT_WIDTH, indentWidth, isWordCode, spaceEnd } from "../ruby/characters.ts";
import { indentsFreely } from "../ruby/indentation.ts";
import { previousCharacter } from "../text/graphemes.ts";
import { settleEnd } from "./auto-end.ts";
import { pressTab } from "./block.ts";
import { caretLine } from "./caret-line.ts";
import { replaceRange, replaceSelection } from "./edit.ts";
import { deleteEmptyPair, openPair, stepOverCloser } from "./pairs.ts";
import { reindentAfterKey } from "./reindent.ts";
import { pressReturn } from "./return.ts";
import { noteQuoteKey, straightQuote } from "./smart-quotes.ts";
import type { EditorState } from "./state.ts";

/**
 * Types `keys` one character at a time, with pairing and indentation. "\n" is Return and "\t" is
 * Tab. In Ruby a curly quote, which phone keyboards put in place of a straight one, is straightened.
 */
export function typeText(state: EditorState, keys: string): EditorState {
  let next = state;
  for (const key of keys) next = typeKey(next, key);
  return next;
}

function typeKey(state: EditorState, typed: string): EditorState {
  if (typed === "\n") return pressReturn(state);
  if (typed === "\t") return pressTab(state);
  const kind = isWordCode(typed.charCodeAt(0)) ? "word" : "separator";
  if (state.options.language === "text") return replaceSelection(state, typed, kind);

  const line = caretLine(state);
  const key = straightQuote(state, line, typed);
  const stepped = stepOverCloser(state, line, key);
  const paired = stepped ? null : openPair(state, line, key);
  const next =
    stepped ?? (paired ? noteQuoteKey(paired, typed) : replaceSelection(state, key, kind));
  return reindentAfterKey(state, settleEnd(state, next));
}

/** Deletes the selection, an empty pair, one level of indentation or one whole character. */
export function pressBackspace(state: EditorState): EditorState {
  const line = caretLine(state);
  const { from, to, before, lineStart } = line;
  if (from !== to) return replaceSelection(state, "");
  if (from === 0) return state;
  const deleteFrom = (at: number) =>
    replaceRange(state, { from: at, to }, "", { kind: "deletion" });
  if (before === "") return deleteFrom(from - 1);

  const character = lineStart + previousCharacter(before, before.length);
  if (state.options.language === "text") return deleteFrom(character);
  if (spaceEnd(before) === before.length && indentsFreely(line.start)) {
    const level = indentWidth(before) % INDENT_WIDTH || INDENT_WIDTH;
    return deleteFrom(before.endsWith(" ".repeat(level)) ? from - level : character);
  }
  return reindentAfterKey(state, deleteEmptyPair(state, line) ?? deleteFrom(character));
}
