import type { Proposal } from "../chips/suggestion.ts";
import { followsValue } from "./expectations.ts";
import type { Grammar } from "./grammar.ts";
import type { Hypothesis } from "./hypothesis.ts";
import { isWord, LINE_END, SPACE } from "./lexemes.ts";
import { predictNext, type Prediction, type Predictor } from "./next-lexeme.ts";
import { isInText } from "./ngram-context.ts";
import { suffixFor } from "./spacing.ts";

/** These bound the work for one key. */
const MAX_EXPANSIONS = 10;
const LEAST_TO_EXPAND = 0.05;
const LEAST_TO_PROPOSE = 0.012;
const MAX_CHIP_LENGTH = 36;

/** Past a chip's first lexeme, others cost less, since the next chip might hold several. */
const FIRST_WORD_TAPS = 2.5;
const LATER_WORD_TAPS = 1.5;
const LATER_SYMBOL_TAPS = 0.7;

interface Node {
  readonly hypothesis: Hypothesis;
  readonly probability: number;
  readonly taps: number;
}

/** The taps that a lexeme takes by hand, given that later chips help with a long word. */
export function tapsFor(at: Hypothesis, lexeme: string): number {
  const letters = lexeme.length - at.prefix.length;
  const isFirst = at.text.length <= at.origin.typed.length;
  if (!isWord(lexeme)) return isFirst || lexeme === LINE_END ? letters : LATER_SYMBOL_TAPS;
  const shift = at.prefix === "" && /^[A-Z]/.test(lexeme) ? 0.5 : 0;
  return Math.min(letters, (isFirst ? FIRST_WORD_TAPS : LATER_WORD_TAPS) + letters / 12) + shift;
}

/** Whether a chip may end with `lexeme`. */
function makesChip(grammar: Grammar, at: Hypothesis, lexeme: string): boolean {
  const { frame } = at.lineState;
  if (lexeme === LINE_END)
    return (!frame || frame.closer === "end" || at.origin.textAfter === "") && !isInText(frame);
  // A label does not show a final space, so there is one only where nothing else could be wanted.
  if (isInText(frame)) return lexeme !== SPACE;
  // Only a block's parameters make its opening worth a chip.
  if (lexeme === "do" || (lexeme === "{" && followsValue(at))) return at.last === "loop";
  if (lexeme === SPACE && at.last === "{") return frame?.kind === "hash";
  const endsInPipes = (frame?.kind === "pipes") !== (lexeme === "|");
  if (endsInPipes && at.origin.before.frame?.kind !== "pipes") return false;
  return lexeme === SPACE ? ",|".includes(at.last) : !grammar.isUnpromptedName(at, lexeme);
}

/** Best-first search for the likely ways in which the line goes on, given its likely next lexemes. */
export function searchContinuations(
  predictor: Predictor,
  start: Hypothesis,
  first: readonly Prediction[],
): Proposal[] {
  const { grammar } = predictor;
  const proposals: Proposal[] = [];
  const frontier: Node[] = [];

  function branch({ hypothesis: at, ...parent }: Node, predictions: readonly Prediction[]): void {
    for (const { lexeme, probability: share } of predictions) {
      const probability = parent.probability * share;
      if (probability < LEAST_TO_PROPOSE) break;
      if (at.text.length + lexeme.length > MAX_CHIP_LENGTH) continue;
      if (lexeme === at.prefix && !grammar.allows(at, lexeme)) continue;
      const suffix = suffixFor(grammar, at, lexeme);
      const taps = parent.taps + tapsFor(at, lexeme) + (suffix === SPACE ? LATER_SYMBOL_TAPS : 0);
      if (makesChip(grammar, at, lexeme))
        proposals.push({ text: at.text + lexeme + suffix, probability, taps });
      if (probability < LEAST_TO_EXPAND || lexeme === LINE_END) continue;
      const next = at.extend(lexeme);
      frontier.push({
        hypothesis: suffix === SPACE ? next.extend(SPACE) : next,
        probability,
        taps,
      });
    }
  }

  branch({ hypothesis: start, probability: 1, taps: 0 }, first);
  for (let expansions = 0; expansions < MAX_EXPANSIONS; expansions++) {
    const node = frontier.sort((a, b) => a.probability - b.probability).pop();
    if (!node) break;
    branch(node, predictNext(predictor, node.hypothesis));
  }
  return proposals;
}
