import { isRedefinition } from "../candidates/bindings.ts";
import { canFollow } from "../grammar/can-follow.ts";
import { namesMember, namesSomethingNew } from "../grammar/expectations.ts";
import type { AddFeature } from "../ranking/features.ts";
import { PREFIX } from "../ranking/match.ts";
import type { RankedName } from "../ranking/rank-names.ts";
import { Evidence, softLog, type SourceName, type Sources } from "./evidence.ts";
import type { Hypothesis } from "./hypothesis.ts";
import { isWord, LINE_END, shapeOf, SPACE } from "./lexemes.ts";
import { isInText, keysOf, vocabularyKey } from "./ngram-context.ts";
import { LEXEME_WEIGHTS } from "./weights.generated.ts";

export interface Prediction {
  readonly lexeme: string;
  readonly probability: number;
}

const SOURCE_NAMES: readonly SourceName[] = ["recent", "file", "project", "corpus"];
const BINDING_FEATURES = {
  local: "isLocal",
  method: "isOwnMethod",
  defined: "isDefined",
  unknown: "isUnknown",
};
const MAX_NAMES = 10;
/** How many candidates each context gives for a chip's first lexeme, and for a later one. */
const FIRST_FOLLOWERS = 4;
const LATER_FOLLOWERS = 2;

/** The best names that start with what was typed, each with its share of the ranking's odds. */
function sharesOf(names: readonly RankedName[]) {
  const best = names.slice(0, 3 * MAX_NAMES).filter(({ quality }) => quality === PREFIX);
  const odds = best.map(({ score }) => Math.exp(score - best[0].score));
  const total = odds.reduce((sum, each) => sum + each, 0);
  return new Map(best.map((name, at) => [name.candidate.label, { name, share: odds[at] / total }]));
}

/** Each situation has weights of its own. */
function situationOf(at: Hypothesis, hasNames: boolean): string {
  const { expecting, frame } = at.lineState;
  const stage = at.prefix ? "typed" : hasNames ? "ranked" : "next";
  if (isInText(frame)) return `text ${stage}`;
  if (namesMember(at)) return `member ${stage}`;
  if (expecting === "definition") return `definition ${stage}`;
  if (namesSomethingNew(at)) return `parameter ${stage}`;
  if (at.last === "") return `statement ${stage}`;
  return at.prefix || expecting === "value" ? `value ${stage}` : "after value";
}

/** The lexemes that may come next, and how to get their features. `names` is the ranking there, if one was made. */
export function lexemeCandidates(sources: Sources, at: Hypothesis, names?: readonly RankedName[]) {
  const { prefix, lexemes } = at;
  const inText = isInText(at.lineState.frame);
  const keys = keysOf(at.ngram);
  const evidence = SOURCE_NAMES.map(
    (name) => new Evidence(name, sources[name], keys, prefix, inText),
  );
  const ranked = sharesOf(names ?? []);
  // A prompt's word often names the variable that takes the answer, and the other way round.
  const borrowed = prefix ? sources.file.followersOf(vocabularyKey(prefix, !inText)) : undefined;

  const found = new Set([...ranked.keys()].slice(0, MAX_NAMES));
  for (const source of evidence)
    source.collect(found, prefix, at.text === "" ? FIRST_FOLLOWERS : LATER_FOLLOWERS);
  for (const word of borrowed?.commonestFirst().slice(0, MAX_NAMES) ?? []) {
    if (word.startsWith(prefix) && /\w$/.test(word)) found.add(word);
  }
  found.delete(prefix);
  const isMember = namesMember(at);
  const candidates = [...found].filter(
    (text) => (isMember && ranked.has(text)) || canFollow(at, text),
  );
  if (isWord(prefix)) candidates.push(prefix);

  function describe(text: string, add: AddFeature): void {
    const shape = shapeOf(text, inText);
    let likelihood = 0;
    for (let index = 0; index < evidence.length; index++)
      likelihood += evidence[index].describe(text, shape, add);
    const rank = ranked.get(text);
    if (rank) {
      add(rank.name.candidate.source, 1);
      add("nameShare", rank.share);
      add("nameShareLog", softLog(rank.share));
      add("nameIsBest", Number(rank.name === names?.[0]));
      add("nameScore", Math.tanh(rank.name.score / 8));
      likelihood += rank.share / 8;
    }
    add("allSourcesLog", softLog(likelihood));
    add("allSourcesRoot", Math.sqrt(likelihood));
    if (text === SPACE) add("isSpace", 1);
    else if (text === LINE_END) add("isLineEnd", 1);
    else if (text === at.lineState.frame?.closer) add("isCloser", 1);
    else if (shape !== text) describeWord(text, add);
  }

  function describeWord(text: string, add: AddFeature): void {
    add(text === prefix ? (text.length > 2 ? "isTypedWord" : "isTypedShortWord") : "isWord", 1);
    if (lexemes.includes(text))
      add(lexemes[lexemes.length - 2] === text ? "justWritten" : "onThisLine", 1);
    if (borrowed?.counts.has(text)) add("borrowed", 1);
    if (inText || isMember) return;
    if (at.lineState.expecting === "definition" && isRedefinition(at.origin, text))
      add("isRedefinition", 1);
    add(BINDING_FEATURES[at.bindingOf(text)], 1);
  }

  /** The features of the choice that the next lexeme is none of the candidates. */
  function describeOther(add: AddFeature): void {
    add("other", 1);
    add("otherByTypedLength", Math.log1p(prefix.length));
    for (const source of evidence) source.describeOther(shapeOf(prefix || "a", inText), add);
  }

  return { candidates, describe, describeOther, situation: situationOf(at, names !== undefined) };
}

/** What may come next, likeliest first. The probabilities leave room for what is not listed. */
export function predictNext(
  sources: Sources,
  at: Hypothesis,
  names?: readonly RankedName[],
): Prediction[] {
  const { candidates, describe, describeOther, situation } = lexemeCandidates(sources, at, names);
  const weights = LEXEME_WEIGHTS[situation] ?? {};
  let score = 0;
  const add = (feature: string, value: number) => {
    score += (weights[feature] ?? 0) * value;
  };
  describeOther(add);
  const otherOdds = Math.exp(score);
  const odds = candidates.map((lexeme) => {
    score = 0;
    describe(lexeme, add);
    return Math.exp(score);
  });
  const total = odds.reduce((sum, each) => sum + each, otherOdds);
  return candidates
    .map((lexeme, index) => ({ lexeme, probability: odds[index] / total }))
    .sort((a, b) => b.probability - a.probability);
}
