import type { Delimiter, Pair } from "./pairing.ts";
import { startsWithCode, type Line } from "./source.ts";

/** These lines stand at the indentation of the block that they are inside. */
const CLAUSE = /^\s*(?:else|elsif|when|in|rescue|ensure)\b/;
/** So may these, in a class or module. */
const VISIBILITY = /^\s*(?:private|protected|public)\b/;

/** What the indentation says of a pair, whatever the parser makes of it. */
export interface Layout {
  /** The last line of code inside it, or the opener's own. */
  readonly last: Line;
  /** The first line of code after it, where its closer should stand. */
  readonly next?: Line;
  /** Whether `next` starts with the closer, lined up with the opener. */
  readonly closed: boolean;
}

export function layoutOf(lines: readonly Line[], { frame, opener }: Pair): Layout {
  const isClass = frame.kind === "class" || frame.kind === "module";
  let last = opener.line;
  for (let row = last.row + 1; row < lines.length; row++) {
    const line = lines[row];
    if (line.end.frame?.kind === "data") break;
    if (startsWithCode(line) && !isInside(line, frame.indent, isClass)) {
      const first = line.text.slice(line.tokens[0].from, line.tokens[0].to);
      return { last, next: line, closed: line.indent === frame.indent && first === frame.closer };
    }
    const isOuterComment = line.tokens[0]?.kind === "comment" && line.indent <= frame.indent;
    if (line.tokens.length > 0 && !isOuterComment) last = line;
  }
  return { last, closed: false };
}

/** The line whose indented body a closer seems to end, if it has such a body. */
export function headOf(lines: readonly Line[], closer: Delimiter): Line | undefined {
  const { indent } = closer.line;
  let hasBody = false;
  for (let row = closer.line.row - 1; row >= 0; row--) {
    const line = lines[row];
    if (!startsWithCode(line)) continue;
    if (!isInside(line, indent, true)) return hasBody && line.indent === indent ? line : undefined;
    hasBody = true;
  }
  return undefined;
}

function isInside(line: Line, indent: number, isClass: boolean): boolean {
  if (line.indent !== indent) return line.indent > indent;
  return CLAUSE.test(line.text) || (isClass && VISIBILITY.test(line.text));
}
