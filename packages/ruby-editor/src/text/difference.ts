import type { Change } from "./change.ts";

/**
 * The smallest single change that turns `before` into `after`, on code-point boundaries.
 * `maxHead` and `maxTail` cap how much may count as unchanged at either side.
 */
export function difference(
  before: string,
  after: string,
  maxHead = Infinity,
  maxTail = Infinity,
): Change {
  const shorter = Math.min(before.length, after.length);
  const tailLimit = Math.min(shorter, maxTail);
  let tail = 0;
  while (tail < tailLimit && before[before.length - tail - 1] === after[after.length - tail - 1]) {
    tail++;
  }
  if (tail > 0 && isLowSurrogate(before, before.length - tail)) tail--;

  const headLimit = Math.min(shorter - tail, maxHead);
  let from = 0;
  while (from < headLimit && before[from] === after[from]) from++;
  if (from > 0 && isLowSurrogate(before, from)) from--;

  return { from, to: before.length - tail, insert: after.slice(from, after.length - tail) };
}

function isLowSurrogate(text: string, index: number): boolean {
  return (text.charCodeAt(index) & 0xfc00) === 0xdc00;
}
