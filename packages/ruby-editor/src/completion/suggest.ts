import type { EditorState } from "../commands/state.ts";
import { librarySuggestions } from "./candidates/libraries.ts";
import { contextAt, type CompletionContext } from "./context.ts";
import { candidatesAt } from "./ranking/candidates.ts";
import { PREFIX } from "./ranking/match.ts";
import { USAGE_COUNTS, WEIGHTS } from "./ranking/model.generated.ts";
import { usageTable } from "./ranking/usage-counts.ts";
import { snippetFor } from "./snippets.ts";
import type { Suggestion } from "./suggestion.ts";

const MOST_SUGGESTIONS = 8;
/** About this many chips show without scrolling. */
const IN_VIEW = 3;
/** A name that the file does not have yet gives way to every word that works already. */
const UNDEFINED = -100;
/** `end` is a candidate only while a block lacks one. */
const FIRST = 1000;

const usageFor = usageTable(USAGE_COUNTS);

/** Straight after a value, as in `puts(1)‸`, nothing is being started. */
function invitesWord({ typed, slot, span, state, previous }: CompletionContext): boolean {
  const touches =
    previous.role !== "break" && !/\s/.test(state.document.slice(span.from - 1, span.from));
  return typed !== "" || slot !== "follower" || !touches;
}

/** What could go at the caret, best first. `files` are the paths beside the script. */
export function suggestionsFor(
  state: EditorState,
  { files = [] }: { files?: readonly string[] } = {},
): Suggestion[] {
  const libraries = librarySuggestions(state, files);
  if (libraries) return libraries.slice(0, MOST_SUGGESTIONS);
  const context = contextAt(state);
  if (!context || !invitesWord(context)) return [];

  const { typed, span } = context;
  const { entries, receiver, situation, extractFeatures } = candidatesAt(context, usageFor);
  const weights = WEIGHTS[situation];
  const isWhole = entries.some(({ candidate }) => candidate.label === typed);
  let score = 0;
  const add = (feature: string, value: number) => {
    score += (weights[feature] ?? 0) * value;
  };
  const words = entries
    .filter(
      ({ candidate, quality }) => candidate.label !== typed && (quality === PREFIX || !isWhole),
    )
    .map(({ candidate, quality }) => {
      const isNew =
        context.slot === "statement" && candidate.kind === "local" && candidate.source === "usual";
      score =
        candidate.kind === "keyword" && candidate.label === "end" ? FIRST : isNew ? UNDEFINED : 0;
      extractFeatures(candidate, add);
      return { candidate, quality, score };
    })
    .sort((a, b) => b.quality - a.quality || b.score - a.score)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ candidate: { label, kind } }): Suggestion => ({ label, kind, span }));

  // A snippet leads once its word is typed out, and otherwise follows the likeliest words.
  const own = isWhole ? snippetFor(typed, context, receiver?.type) : undefined;
  const near = words.slice(0, IN_VIEW);
  const snippets = near.flatMap(({ label }) => snippetFor(label, context, receiver?.type) ?? []);
  return [...(own ? [own] : []), ...near, ...snippets.slice(0, 1), ...words.slice(IN_VIEW)].slice(
    0,
    MOST_SUGGESTIONS,
  );
}
