/** What was typed, and what a keyboard made for prose puts in its place. */
const SUBSTITUTIONS = [
  ["--", "—"],
  ["--", "–"],
  ["...", "…"],
  ["  ", ". "],
  [" ", "."],
] as const;

/**
 * If the keyboard swapped `removed` for prose punctuation, the key that made it do so: empty when
 * that key came, or will come, as an event of its own. Otherwise null.
 */
export function keyBehindSubstitution(removed: string, inserted: string): string | null {
  if (removed === "") return null;
  const found = SUBSTITUTIONS.find(
    ([typed, shown]) => shown === inserted && typed.startsWith(removed),
  );
  return found ? found[0].slice(removed.length) : null;
}
