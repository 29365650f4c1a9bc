import type { CompletionContext } from "../context.ts";
import { PREFIX } from "../ranking/match.ts";
import { rankNames, type RankedName } from "../ranking/rank-names.ts";
import type { CompletionSession } from "../session.ts";
import { corpusNgrams } from "./corpus-ngrams.ts";
import { Grammar } from "./grammar.ts";
import { Hypothesis } from "./hypothesis.ts";
import { isWord } from "./lexemes.ts";
import { predictNext, type Prediction, type Predictor } from "./next-lexeme.ts";
import type { NgramSource } from "./ngram-counts.ts";
import { CORPUS_NGRAMS } from "./ngrams.generated.ts";

/** A name that nothing defines yet is offered only if it is this likely. */
const LEAST_FOR_NEW_NAME = 0.01;
const SHIPPED_CORPUS = corpusNgrams(CORPUS_NGRAMS);

export function predictorAt(
  context: CompletionContext,
  { fileNgrams, project }: CompletionSession,
  corpus: NgramSource = SHIPPED_CORPUS,
): Predictor {
  const sources = {
    recent: fileNgrams.recent.counts,
    file: fileNgrams.near.counts,
    project: project.ngrams,
    corpus,
  };
  return { sources, grammar: new Grammar(context) };
}

/** What may come at the caret: all `lexemes`, and among them the `words`, each likeliest first. */
export function predictWords(context: CompletionContext, session: CompletionSession) {
  const predictor = predictorAt(context, session);
  const start = Hypothesis.atCaret(context, session.fileNgrams.lineAbove);
  const names = rankNames(context);
  const lexemes = predictNext(predictor, start, names);
  const { grammar } = predictor;
  const isNewName = (word: string) =>
    context.slot === "statement" && grammar.isUndefined(start, word);
  const exact = lexemes.filter(
    ({ lexeme, probability }) =>
      isWord(lexeme) &&
      (!isNewName(lexeme) || (context.typed !== "" && probability > LEAST_FOR_NEW_NAME)),
  );
  const loose = looseMatches(names, context.typed).filter(
    ({ lexeme }) => context.slot === "member" || grammar.allows(start, lexeme),
  );
  const words = [...exact, ...loose].sort((a, b) => b.probability - a.probability);
  return { predictor, start, lexemes, words };
}

const MAX_LOOSE_MATCHES = 4;

/** `@name` for `na`, `each_with_index` for `ewi`. They lead only if no usable name starts with those letters. */
function looseMatches(names: readonly RankedName[], typed: string): Prediction[] {
  if (names.some(({ candidate }) => candidate.label === typed)) return [];
  const hasRival = names.some(
    ({ quality, candidate }) => quality === PREFIX && candidate.source !== "usual",
  );
  return names
    .filter(({ quality }) => quality < PREFIX)
    .slice(0, MAX_LOOSE_MATCHES)
    .map(({ candidate }, rank) => ({
      lexeme: candidate.label,
      probability: (hasRival ? 0.01 : 0.5) / (rank + 1) ** 2,
    }));
}
