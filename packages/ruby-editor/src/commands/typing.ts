import { INDENT_WIDTH, indentWidth, isWordCode, spaceEnd } from "../ruby/characters.ts";
import { indentsFreely } from "../ruby/indentation.ts";
import { previousCharacter } from "../text/graphemes.ts";
import { lastAssist } from "./assist.ts";
import { settleEnd } from "./auto-end.ts";
import { pressTab } from "./block.ts";
import { caretLine } from "./caret-line.ts";
import { replaceRange, replaceSelection } from "./edit.ts";
import { deleteEmptyPair, openPair, stepOverCloser } from "./pairs.ts";
import { isInEmptyTextPair, typeTextPair } from "./plain-text.ts";
import { reindentAfterKey } from "./reindent.ts";
import { pressReturn } from "./return.ts";
import { noteQuoteKey, straightQuote } from "./smart-quotes.ts";
import type { EditorState } from "./state.ts";

/**
 * Types `keys` one character at a time, with pairing and indentation. "\n" is Return and "\t" is
 * Tab. In code a curly quote, which phone keyboards put in place of a straight one, is straightened.
 */
export function typeText(state: EditorState, keys: string): EditorState {
  let next = state;
  for (const key of keys) next = typeKey(next, key);
  return next;
}

function typeKey(state: EditorState, typed: string): EditorState {
  if (typed === "\n") return pressReturn(state);
  if (typed === "\t") return pressTab(state);
  if (typed === lastAssist(state).added) return { ...state, assist: null };
  const kind = isWordCode(typed.charCodeAt(0)) ? "word" : "separator";
  const line = caretLine(state);
  const key = straightQuote(state, line, typed);
  if (state.options.language === "text") {
    return typeTextPair(state, line, key) ?? replaceSelection(state, key, kind);
  }

  const stepped = stepOverCloser(state, line, key);
  const paired = stepped ? null : openPair(state, line, key);
  const next =
    stepped ?? (paired ? noteQuoteKey(paired, typed) : replaceSelection(state, key, kind));
  return settleEnd(state, reindentAfterKey(state, next));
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
  if (state.options.language === "text") {
    const span = { from: character, to: isInEmptyTextPair(state, line) ? to + 1 : to };
    return replaceRange(state, span, "", { kind: "deletion" });
  }
  if (spaceEnd(before) === before.length && indentsFreely(line.start)) {
    const level = indentWidth(before) % INDENT_WIDTH || INDENT_WIDTH;
    return deleteFrom(before.endsWith(" ".repeat(level)) ? from - level : character);
  }
  const next = deleteEmptyPair(state, line) ?? deleteFrom(character);
  return settleEnd(state, reindentAfterKey(state, next));
}
