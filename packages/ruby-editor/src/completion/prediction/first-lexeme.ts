import type { CompletionContext } from "../context.ts";
import { canFollow } from "../grammar/can-follow.ts";
import { isUndefined } from "../grammar/expectations.ts";
import { PREFIX } from "../ranking/match.ts";
import { rankNames, type RankedName } from "../ranking/rank-names.ts";
import type { CompletionSession } from "../session.ts";
import { Hypothesis } from "./hypothesis.ts";
import { isWord } from "./lexemes.ts";
import { predictNext, type Prediction } from "./next-lexeme.ts";

/** A name that nothing defines yet is offered only if it is this likely. */
const LEAST_FOR_NEW_NAME = 0.01;
/** The same for a string's next word, before any letter of it. */
const LEAST_FOR_PROSE = 0.06;
const MAX_LOOSE_MATCHES = 4;

/** What may come at the caret: all `lexemes`, and among them the `words`, each likeliest first. */
export function predictAtCaret(context: CompletionContext, session: CompletionSession) {
  const start = Hypothesis.atCaret(context, session.fileNgrams.lineAbove);
  const names = rankNames(context);
  const least = context.slot === "text" && context.typed === "" ? LEAST_FOR_PROSE : 0;
  const lexemes = predictNext(session.sources, start, names).filter(
    ({ probability }) => probability > least,
  );
  const exact = lexemes.filter(({ lexeme, probability }) => {
    if (!isWord(lexeme)) return false;
    const isNewName = context.slot === "statement" && isUndefined(start, lexeme);
    return !isNewName || (context.typed !== "" && probability > LEAST_FOR_NEW_NAME);
  });
  const words = [...exact, ...looseMatches(start, names)].sort(
    (a, b) => b.probability - a.probability,
  );
  return { start, lexemes, words };
}

/** `@name` for `na`, `each_with_index` for `ewi`. They lead only if no usable name starts with those letters. */
function looseMatches(start: Hypothesis, names: readonly RankedName[]): Prediction[] {
  const { typed, slot } = start.origin;
  if (typed === "" || names.some(({ candidate }) => candidate.label === typed)) return [];
  const hasRival = names.some(
    ({ quality, candidate }) => quality === PREFIX && candidate.source !== "usual",
  );
  return names
    .filter(({ quality }) => quality < PREFIX)
    .slice(0, MAX_LOOSE_MATCHES)
    .map(({ candidate }) => candidate.label)
    .filter((label) => slot === "member" || canFollow(start, label))
    .map((lexeme, rank) => ({ lexeme, probability: (hasRival ? 0.002 : 0.5) / (rank + 1) ** 2 }));
}
