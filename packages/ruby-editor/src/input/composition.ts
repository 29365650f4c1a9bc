import type { Reading } from "./infer-edit.ts";
import type { Snapshot } from "./snapshot.ts";

/** No word that moves its line is longer. */
const LONGEST_WORD = 30;

export function wordAtCaret({ text, selection }: Snapshot): string | null {
  const before = text.slice(Math.max(0, selection.from - LONGEST_WORD), selection.from);
  return /[a-z]{2,}$/i.exec(before)?.[0] ?? null;
}

/**
 * Android forgets which text is being composed when a write moves it. A keyboard that goes on
 * composing then inserts the whole word again, which is read here as replacing it.
 */
export function withoutRepeat<Base extends Snapshot>(
  reading: Reading<Base>,
  word: string,
): Reading<Base> {
  const { from, to, insert } = reading.change;
  const followsWord = reading.atCaret && from === to && reading.base.text.endsWith(word, from);
  const repeats = insert.startsWith(word) || (insert.length > 1 && insert === word.slice(0, -1));
  if (!followsWord || !repeats) return reading;
  return { ...reading, change: { from: from - word.length, to, insert } };
}
