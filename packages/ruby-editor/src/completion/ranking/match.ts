/** The qualities of a match, best first. */
export const PREFIX = 4;
const LOOSE_PREFIX = 3;
const ABBREVIATION = 2;
const SUBSEQUENCE = 1;

/** Whether `typed` spells the starts of the label's parts in order, as `ewi` does `each_with_index`. */
function abbreviates(parts: readonly string[], typed: string): boolean {
  if (typed === "") return true;
  const [part = "", ...rest] = parts;
  for (let length = Math.min(part.length, typed.length); length > 0; length--) {
    if (part.startsWith(typed.slice(0, length)) && abbreviates(rest, typed.slice(length)))
      return true;
  }
  return false;
}

function holdsInOrder(label: string, typed: string): boolean {
  let at = 0;
  for (const letter of typed) {
    const found = label.indexOf(letter, at);
    if (found < 0) return false;
    at = found + 1;
  }
  return true;
}

/** The longest word that is matched forgivingly. */
const LONGEST_GUESS = 12;

/** How well a label fits what was typed, from 0 (not at all) to `PREFIX`. */
export function matchQuality(label: string, typed: string): number {
  if (label.startsWith(typed)) return PREFIX;
  // `na` finds `@name`, but `@na` does not find `name`.
  const word = (/^[@$:]/.test(typed) ? label : label.replace(/^[@$]+/, "")).toLowerCase();
  const letters = typed.toLowerCase();
  if (word.startsWith(letters)) return LOOSE_PREFIX;
  if (word[0] !== letters[0] || letters.length > LONGEST_GUESS || !holdsInOrder(word, letters))
    return 0;
  if (abbreviates(word.split("_"), letters)) return ABBREVIATION;
  return letters.length > 2 ? SUBSEQUENCE : 0;
}
