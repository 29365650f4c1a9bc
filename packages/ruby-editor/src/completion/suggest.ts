import { lastAssist } from "../commands/assist.ts";
import type { EditorState } from "../commands/state.ts";
import { chooseChips } from "./chips/choose.ts";
import type { Proposal, Suggestion } from "./chips/suggestion.ts";
import { contextAt, type CompletionContext } from "./context.ts";
import { suffixFor } from "./grammar/spacing.ts";
import { hintAt, type Hint } from "./hint.ts";
import { idiomsAt } from "./idioms/index.ts";
import { librarySuggestions } from "./idioms/libraries.ts";
import { predictAtCaret } from "./prediction/first-lexeme.ts";
import { searchContinuations, tapsFor } from "./prediction/search.ts";
import type { CompletionSession } from "./session.ts";
import type { Task } from "./task.ts";

export interface Completions {
  /** In the order of the chip bar. */
  readonly suggestions: readonly Suggestion[];
  readonly hint?: Hint;
}

const MAX_WORDS = 9;
/** The search tokenizes the line again for each step. */
const LONGEST_PREDICTED_LINE = 160;
/** The likeliest word that was begun has a chip to itself, unless it is less likely than this. */
const LEAST_TO_PIN = 0.1;

/** What could go at the caret, and the signature of the call around it. */
export function* complete(state: EditorState, session: CompletionSession): Task<Completions> {
  if (state.options.language === "text") return { suggestions: [] };
  const caret = yield* session.read(state);
  yield;
  const context = state.selection.anchor === state.selection.head ? contextAt(caret) : null;
  const hint = hintAt(caret);
  if (!context) return { suggestions: [], hint };
  const suggestions =
    librarySuggestions(context, session.project) ??
    (yield* chipsAt(context, session, skippedKeyChips(state)));
  return { suggestions, hint };
}

/** Typing the space or `(` that a chip has just added does nothing, so a second one gets a chip. */
function skippedKeyChips(state: EditorState): Suggestion[] {
  const { added } = lastAssist(state);
  return added
    ? [{ label: added === " " ? "␣" : added, keys: added, replaces: { before: 0, after: 0 } }]
    : [];
}

/** Several tokens are safe only where nothing but closers follows them. */
function hasRoomForPhrase({ slot, textBefore, textAfter }: CompletionContext): boolean {
  const onlyClosers = slot === "text" ? /^(?:["'][\s)\]}"]*)?$/ : /^[\s)\]}|]*(?:\}"[\s)\]}]*)?$/;
  return textBefore.length <= LONGEST_PREDICTED_LINE && onlyClosers.test(textAfter);
}

function* chipsAt(
  context: CompletionContext,
  session: CompletionSession,
  reserved: readonly Suggestion[],
): Task<Suggestion[]> {
  const { typed } = context;
  const { predictSymbols } = context.state.options;
  const { start, lexemes, words } = predictAtCaret(context, session);
  yield;
  const allowsPhrases = predictSymbols && hasRoomForPhrase(context);

  const names = words
    .filter(({ lexeme }) => lexeme !== typed)
    .slice(0, MAX_WORDS)
    .map(({ lexeme, probability }, rank): Proposal => ({
      text: predictSymbols ? lexeme + suffixFor(start, lexeme) : lexeme,
      probability,
      taps: tapsFor(start, lexeme),
      isPinned: rank === 0 && typed !== "" && probability > LEAST_TO_PIN,
    }));
  const idioms = idiomsAt({ context, bindingOf: start.bindingOf, words }, allowsPhrases);
  const continuations = allowsPhrases ? searchContinuations(session, start, lexemes) : [];
  // At a prompt Return runs the entry, which a chip must not.
  const phrases = continuations.filter(({ text }) => !session.isPrompt || !text.endsWith("\n"));
  return chooseChips(
    context,
    [...names, ...idioms, ...phrases],
    [...names.slice(0, 3), ...idioms, ...names],
    reserved,
  );
}
