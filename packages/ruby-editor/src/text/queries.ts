import type { Chunk, TextDocument } from "./document.ts";

export function sameText(a: TextDocument, b: TextDocument): boolean {
  return a === b || (a.length === b.length && a.toString() === b.toString());
}

const longestIn = new WeakMap<Chunk, number>();

export function longestLineLength({ chunks }: TextDocument): number {
  let longest = 0;
  for (const chunk of chunks) {
    let length = longestIn.get(chunk);
    if (length === undefined) {
      length = Math.max(...chunk.lines.map((line) => line.length));
      longestIn.set(chunk, length);
    }
    longest = Math.max(longest, length);
  }
  return longest;
}
