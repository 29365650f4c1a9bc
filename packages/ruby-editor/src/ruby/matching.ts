import type { Span } from "../text/change.ts";
import type { Boundary } from "./scanner.ts";
import type { Syntax } from "./syntax.ts";
import { boundariesOf } from "./tokenize.ts";

/** How far a partner is looked for. It bounds what a caret beside an unclosed bracket costs. */
const FARTHEST_ROWS = 2000;

interface Located {
  readonly row: number;
  readonly boundary: Boundary;
}

/**
 * The opener and closer, in that order, of the bracket, block pipe, `#{`, `end` or opening keyword
 * that touches `offset`. Null if nothing does, or if it has no partner.
 */
export function matchingPair(syntax: Syntax, offset: number): [Span, Span] | null {
  if (syntax.language === "text") return null;
  const { row, column } = syntax.document.positionAt(offset);
  const line = syntax.line(row);
  const touching = line.tokens.filter(({ from, to }) => from <= column && column <= to);
  if (touching.length === 0) return null;
  const boundaries = boundariesOf(line);
  for (const token of touching) {
    const index = boundaries.findLastIndex((boundary) => boundary.column === token.from);
    if (index < 0 || boundaries[index].frame.literal) continue;
    const here = { row, boundary: boundaries[index] };
    const [opener, closer] = here.boundary.opens
      ? [here, findCloser(syntax, here, boundaries.slice(index + 1))]
      : [findOpener(syntax, here, boundaries.slice(0, index)), here];
    const from = opener && spanOf(syntax, opener);
    const to = closer && spanOf(syntax, closer);
    // An endless `def` and abandoned pipes close without their closer.
    if (from && to && syntax.document.slice(to.from, to.to) === here.boundary.frame.closer) {
      return [from, to];
    }
  }
  return null;
}

function findCloser(syntax: Syntax, { row, boundary }: Located, rest: Boundary[]): Located | null {
  const { depth } = boundary.frame;
  const lastRow = Math.min(row + FARTHEST_ROWS, syntax.document.lineCount - 1);
  for (let at = row; at <= lastRow; at++) {
    const line = syntax.line(at);
    if (at > row && line.lowest >= depth) continue;
    const found = (at === row ? rest : boundariesOf(line)).find(
      ({ opens, frame }) => !opens && frame.depth <= depth,
    );
    if (found) return found.frame.depth === depth ? { row: at, boundary: found } : null;
  }
  return null;
}

function findOpener(syntax: Syntax, { row, boundary }: Located, rest: Boundary[]): Located | null {
  const { depth } = boundary.frame;
  for (let at = row; at >= Math.max(0, row - FARTHEST_ROWS); at--) {
    const line = syntax.line(at);
    if (at < row && line.lowest >= depth) continue;
    const found = (at === row ? rest : boundariesOf(line)).findLast(
      ({ opens, frame }) => opens && frame.depth === depth,
    );
    if (found) return { row: at, boundary: found };
  }
  return null;
}

function spanOf(syntax: Syntax, { row, boundary }: Located): Span | null {
  const token = syntax.line(row).tokens.find(({ from }) => from === boundary.column);
  const start = syntax.document.lineStart(row);
  return token ? { from: start + token.from, to: start + token.to } : null;
}
