const LINE_NUMBER = /^\s*(\d{1,6})(?:[.:)]|\s?[|│])?(?=\s|$)/;

/** After a number, these make it an operand: `1 + 1` above `2 * 3`, or `1 => "one",`. */
const OPERATOR = /^\s*(?:[-+*/%<=>&|^.,?]|!=|# ?=>)/;

/** The lines of a numbered listing without their numbers, or null if they are not one. */
export function withoutLineNumbers(lines: readonly string[]): string[] | null {
  return withoutGutter(lines) ?? withoutPrefixes(lines);
}

/** A page that keeps its numbers in a column of their own copies as 1, 2, 3 and then the code. */
function withoutGutter(lines: readonly string[]): string[] | null {
  const count = lines.findIndex((line, row) => line.trim() !== String(row + 1));
  const code = lines.slice(count);
  return count >= 2 && code.some((line) => line.trim() !== "") ? code : null;
}

function withoutPrefixes(lines: readonly string[]): string[] | null {
  const matches = lines.map((line) => LINE_NUMBER.exec(line));
  const numbers = matches.flatMap((match) => (match ? [Number(match[1])] : []));
  if (numbers.length < 2 || numbers.some((number, index) => number !== numbers[0] + index)) {
    return null;
  }
  // A selection often starts after the first line's number.
  if (lines.some((line, row) => row > 0 && !matches[row] && line.trim() !== "")) return null;

  const prefixes = matches.map((match) => match?.[0].length ?? 0);
  const cut = lines.map((line, row) => line.slice(prefixes[row]));
  if (cut.every((line, row) => !prefixes[row] || !line.trim() || OPERATOR.test(line))) return null;

  // After line 9 the code either moves right with the number or stays in its column.
  const blanked = cut.map((line, row) => " ".repeat(prefixes[row]) + line);
  const [moved, aligned] = [cut, blanked].map((code) => withoutMargin(code, prefixes));
  return oddlyIndented(aligned) < oddlyIndented(moved) ? aligned : moved;
}

function withoutMargin(lines: readonly string[], prefixes: readonly number[]): string[] {
  const margin = lines.reduce((least, line, row) => {
    const indent = line.search(/\S/);
    return prefixes[row] > 0 && indent >= 0 ? Math.min(least, indent) : least;
  }, Infinity);
  return lines.map((line, row) => (prefixes[row] > 0 ? line.slice(margin) : line));
}

function oddlyIndented(lines: readonly string[]): number {
  return lines.filter((line) => line.search(/\S/) % 2 === 1).length;
}
