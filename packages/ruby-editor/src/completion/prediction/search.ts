import type { Proposal } from "../chips/suggestion.ts";
import { canFollow } from "../grammar/can-follow.ts";
import { followsValue, isUndefined } from "../grammar/expectations.ts";
import { suffixFor } from "../grammar/spacing.ts";
import type { CompletionSession } from "../session.ts";
import type { Hypothesis } from "./hypothesis.ts";
import { isWord, LINE_END, SPACE } from "./lexemes.ts";
import type { Prediction } from "./next-lexeme.ts";
import { isInText } from "./ngram-context.ts";

/** These bound the work for one key. */
const MAX_EXPANSIONS = 8;
const LEAST_TO_EXPAND = 0.09;
const LEAST_TO_PROPOSE = 0.025;
const MAX_CHIP_LENGTH = 36;

/** Past a chip's first lexeme, others cost less, since the next chip might hold several. */
const FIRST_WORD_TAPS = 2.5;
const LATER_WORD_TAPS = 1.5;
const LATER_SYMBOL_TAPS = 0.7;

/** A lexeme added to a hypothesis, with the probability and taps of the whole way from the caret. */
interface Step {
  readonly from: Hypothesis;
  readonly lexeme: string;
  readonly suffix: string;
  readonly probability: number;
  readonly taps: number;
  /** Set between a method that needs an argument and that argument. */
  readonly awaitsArgument: boolean;
}

/** The taps that a lexeme takes by hand, given that later chips help with a long word. */
export function tapsFor(at: Hypothesis, lexeme: string): number {
  const letters = lexeme.length - at.prefix.length;
  const isFirst = at.text.length <= at.origin.typed.length;
  if (!isWord(lexeme)) return isFirst || lexeme === LINE_END ? letters : LATER_SYMBOL_TAPS;
  const shift = at.prefix === "" && /^[A-Z]/.test(lexeme) ? 0.5 : 0;
  return Math.min(letters, (isFirst ? FIRST_WORD_TAPS : LATER_WORD_TAPS) + letters / 12) + shift;
}

function canEndChip(at: Hypothesis, lexeme: string): boolean {
  const { frame } = at.lineState;
  // A label does not show a final space, so there is one only where nothing else could be wanted.
  if (isInText(frame)) return lexeme !== SPACE && lexeme !== LINE_END;
  if (lexeme === LINE_END) return !frame || frame.closer === "end" || at.origin.textAfter === "";
  // Only a block's parameters make its opening worth a chip.
  if (lexeme === "do" || (lexeme === "{" && followsValue(at))) return at.last === "loop";
  if (lexeme === "&") return false;
  const endsInPipes = frame?.kind === "pipes" ? lexeme !== "|" : lexeme === "|";
  if (endsInPipes && at.origin.before.frame?.kind !== "pipes") return false;
  if (lexeme === SPACE)
    return at.last === "{" ? frame?.kind === "hash" : at.last === "," || at.last === "|";
  const isFirstWord = at.last === "" && at.prefix === "" && isWord(lexeme);
  return !isFirstWord || !isUndefined(at, lexeme);
}

const leadsToArgument = (lexeme: string) => isWord(lexeme) || /^[ ("']$/.test(lexeme);

/** Best-first search for the likely ways in which the line goes on, given its likely next lexemes. */
export function searchContinuations(
  session: CompletionSession,
  start: Hypothesis,
  first: readonly Prediction[],
): Proposal[] {
  const proposals: Proposal[] = [];
  const frontier: Step[] = [];

  function branch(from: Hypothesis, predictions: readonly Prediction[], previous?: Step): void {
    for (const { lexeme, probability: share } of predictions) {
      const probability = (previous?.probability ?? 1) * share;
      if (probability < LEAST_TO_PROPOSE) break;
      if (from.text.length + lexeme.length > MAX_CHIP_LENGTH) continue;
      if (lexeme === from.prefix && !canFollow(from, lexeme)) continue;
      if (previous?.awaitsArgument && !leadsToArgument(lexeme)) continue;
      const suffix = suffixFor(from, lexeme);
      const taps =
        (previous?.taps ?? 0) + tapsFor(from, lexeme) + (suffix === SPACE ? LATER_SYMBOL_TAPS : 0);
      if (canEndChip(from, lexeme))
        proposals.push({ text: from.text + lexeme + suffix, probability, taps });
      if (probability < LEAST_TO_EXPAND || lexeme === LINE_END) continue;
      const awaitsArgument = lexeme === SPACE ? previous?.awaitsArgument === true : suffix === "(";
      frontier.push({ from, lexeme, suffix, probability, taps, awaitsArgument });
    }
  }

  branch(start, first);
  for (let expansions = 0; expansions < MAX_EXPANSIONS; expansions++) {
    const step = frontier.sort((a, b) => a.probability - b.probability).pop();
    if (!step) break;
    const extended = step.from.extend(step.lexeme);
    const next = step.suffix === SPACE ? extended.extend(SPACE) : extended;
    branch(next, session.predictAfter(next), step);
  }
  return proposals;
}
