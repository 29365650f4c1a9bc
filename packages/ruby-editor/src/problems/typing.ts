import type { Span } from "../text/change.ts";
import type { Cause } from "./causes.ts";
import type { Parse, Typing } from "./problem.ts";
import { applied, lineAt, readLines, type Line } from "./source.ts";

type Search = { text: string; parse: Parse; causesIn: (text: string) => Cause[] };

/** Leaves out the causes that come from the statement at the caret, or the blocks open around it. */
export function finishedCauses(
  causes: Cause[],
  { caret, shownAt }: Typing,
  { text, parse, causesIn }: Search,
): Cause[] {
  const lines = readLines(text);
  const statement = statementAt(lines, caret);
  const { frame, continuation } = lineAt(lines, caret).end;
  const statementEnds = continuation === "none" && (frame === null || frame.closer === "end");
  const allIsClosed = statementEnds && lines[lines.length - 1].end.frame === null;
  const isFinished = (cause: Cause) => {
    if (holds(statement, cause.from) || (cause.extent && holds(cause.extent, caret))) return false;
    if (cause.mend || cause.from === shownAt || allIsClosed) return true;
    // With no mend to confirm it, an error may well be about what is still to be typed.
    const above = text.slice(0, statement.from) + closersAt(lineAt(lines, statement.from));
    return (
      cause.from < caret &&
      parse(above).errors.some(({ from }) => holds(lineAt(lines, cause.from), from))
    );
  };
  const finished = causes.filter(isFinished);
  if (finished.length === 0 && shownAt === undefined) return [];

  // Half a statement can cause errors anywhere, so a mistake must also be there without it.
  const blanks = text.slice(statement.from, statement.to).replace(/[^\n]/g, " ");
  const without = causesIn(applied(text, { ...statement, insert: blanks }));
  if (without.length === 0) return [];
  const statementIsSound = causes.every((cause) => cause.mend && !holds(statement, cause.from));
  if (statementIsSound) return finished;

  const known = [shownAt, ...finished.map(({ from }) => from)];
  return without
    .filter((cause) => known.includes(cause.from) && isFinished(cause))
    // A mend made for the blanked text could erase the statement.
    .map((cause) => ({ ...cause, certain: cause.certain && !touches(cause.mend, statement) }));
}

/** The caret's line, with the lines above that it continues, as after `total = price +`. */
function statementAt(lines: readonly Line[], caret: number): Span {
  const last = lineAt(lines, caret);
  let first = last;
  while (first.start.continuation !== "none" && !first.start.frame?.literal) {
    first = lines[first.row - 1];
  }
  return { from: first.from, to: last.to };
}

/** The text that would close all that is open at the start of a line. */
function closersAt({ start }: Line): string {
  let closers = "";
  for (let frame = start.frame; frame; frame = frame.parent) closers += `${frame.closer}\n`;
  return closers;
}

const holds = ({ from, to }: Span, offset: number) => from <= offset && offset <= to;
const touches = (a: Span | undefined, b: Span) =>
  a !== undefined && a.from <= b.to && b.from <= a.to;
