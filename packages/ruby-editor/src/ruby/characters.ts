export const INDENT_WIDTH = 2;

/** Ruby takes every non-ASCII character for a letter. */
export function isWordCode(code: number): boolean {
  return code >= 97
    ? code <= 122 || code >= 128
    : code >= 65
      ? code <= 90 || code === 95
      : code >= 48 && code <= 57;
}

export function isDigitCode(code: number): boolean {
  return code >= 48 && code <= 57;
}

export function isNameStartCode(code: number): boolean {
  return code >= 65 && isWordCode(code);
}

/** True past the end of the line too, where `charCodeAt` gives NaN. */
export function isBlankCode(code: number): boolean {
  return !(code > 32);
}

/** The column after the letters, digits and underscores that start at `from`. */
export function wordEnd(text: string, from: number): number {
  const { length } = text;
  let at = from;
  for (; at < length; at++) {
    const code = text.charCodeAt(at);
    if ((code < 97 || code > 122) && !isWordCode(code)) break;
  }
  return at;
}

/** The column after the match of a sticky pattern at `from`, or -1. */
export function matchEnd(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : -1;
}

const SPACES = /[ \t]*/y;

/** The column after the spaces and tabs that start at `from`. */
export function spaceEnd(text: string, from = 0): number {
  return matchEnd(SPACES, text, from);
}

/** The width of a line's indentation, which ends at `end`. A tab counts as one level. */
export function indentWidth(text: string, end = spaceEnd(text)): number {
  let width = end;
  for (let at = text.indexOf("\t"); at >= 0 && at < end; at = text.indexOf("\t", at + 1)) {
    width += INDENT_WIDTH - 1;
  }
  return width;
}
