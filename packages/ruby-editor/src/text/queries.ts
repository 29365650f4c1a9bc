import type { TextDocument } from "./document.ts";

export function sameText(a: TextDocument, b: TextDocument): boolean {
  return a === b || (a.length === b.length && a.toString() === b.toString());
}

/** Past this, one line would make the coloured layer wider than a phone can draw. */
const LONGEST_COLOURED_LINE = 1000;

const longLineIn = new WeakMap<object, boolean>();

export function hasLongLine({ chunks }: TextDocument): boolean {
  return chunks.some((chunk) => {
    const found =
      longLineIn.get(chunk) ?? chunk.lines.some((line) => line.length > LONGEST_COLOURED_LINE);
    longLineIn.set(chunk, found);
    return found;
  });
}
