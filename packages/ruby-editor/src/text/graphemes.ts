// Hermes has no Intl.Segmenter. This covers surrogate pairs, flags, accents and other combining
// marks, skin tones, keycaps and emoji joined by U+200D.
const CHARACTER =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|[^])(?:\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d\p{So}?)*/gu;

/** The column at which each character that a reader sees starts, then the line's length. */
export function characterStarts(line: string): number[] {
  const starts = [0];
  CHARACTER.lastIndex = 0;
  while (CHARACTER.test(line)) starts.push(CHARACTER.lastIndex);
  return starts;
}

/** The column at which the character that holds `column` starts. */
export function characterStart(line: string, column: number): number {
  return column < line.length ? previousCharacter(line, column + 1) : column;
}

/** The column of the character before `column`, which must be above 0. */
export function previousCharacter(line: string, column: number): number {
  if (line.charCodeAt(column - 1) < 128) return column - 1;
  return characterStarts(line).findLast((start) => start < column) ?? 0;
}

/** The column after the character at `column`, which must be below the line's length. */
export function nextCharacter(line: string, column: number): number {
  if (line.charCodeAt(column + 1) < 128) return column + 1;
  return characterStarts(line).find((start) => start > column) ?? line.length;
}
