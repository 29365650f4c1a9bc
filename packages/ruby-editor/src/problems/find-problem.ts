import type { Span } from "../text/change.ts";
import { findCauses, type Cause } from "./causes.ts";
import type { Diagnostic, Parse, Problem, Typing } from "./problem.ts";
import { applied, lineAt, readLines } from "./source.ts";
import { assignmentSuspects, incrementSuspects, pasteSuspects } from "./suspects/habits.ts";

/**
 * The first mistake in a Ruby text, at its cause. With `typing`, the statement at the caret and the
 * blocks still open around it are not mistakes.
 */
export function findProblem(text: string, parse: Parse, typing?: Typing): Problem | undefined {
  const { errors, warnings } = parse(text);
  const severity = errors.length > 0 ? "error" : "warning";
  const causes = errors.length > 0 ? findCauses(text, errors, parse) : findSlips(text, warnings);
  if (!typing || causes.length === 0) return firstOf(text, causes, severity);

  const statement = statementAt(text, typing.caret);
  const isFinished = (cause: Cause) =>
    !holds(statement, cause.from) && !(cause.extent && holds(cause.extent, typing.caret));
  const finished = causes.filter(isFinished);
  if (severity === "warning") return firstOf(text, finished, severity);

  // Half a statement can cause errors anywhere, so a mistake must also be there without it.
  const blanks = text.slice(statement.from, statement.to).replace(/[^\n]/g, " ");
  const without = applied(text, { ...statement, insert: blanks });
  const errorsWithout = parse(without).errors;
  if (errorsWithout.length === 0) return undefined;
  const statementIsSound = causes.every((cause) => cause.mend && !holds(statement, cause.from));
  if (statementIsSound) return firstOf(text, finished, severity);

  const known = [typing.shownAt, ...finished.map(({ from }) => from)];
  const confirmed = findCauses(without, errorsWithout, parse).filter(
    (cause) => isFinished(cause) && known.includes(cause.from),
  );
  // A mend made for the blanked text could erase the statement.
  const unfixed = confirmed.map((cause) => ({
    ...cause,
    certain: cause.certain && !touches(cause.mend, statement),
  }));
  return firstOf(text, unfixed, severity);
}

/** Mistakes that Ruby accepts. The quick tests spare most texts from being tokenized. */
function findSlips(text: string, warnings: readonly Diagnostic[]): Cause[] {
  return [
    ...assignmentSuspects(text, warnings),
    ...(/[“”‘’\u00a0]/.test(text) ? pasteSuspects(text) : []),
    ...(/[\w\]](?:\+\+|--)/.test(text) ? incrementSuspects(readLines(text)) : []),
  ];
}

/** Of two causes on one line, the one found first explains the other. */
function firstOf(
  text: string,
  causes: Cause[],
  severity: Problem["severity"],
): Problem | undefined {
  if (causes.length === 0) return undefined;
  const lineStart = ({ from }: Cause) => text.slice(0, from).lastIndexOf("\n");
  const [{ from, to, message, mend, certain }] = [...causes].sort(
    (a, b) => lineStart(a) - lineStart(b),
  );
  return { from, to, severity, message, fix: certain ? mend : undefined };
}

/** The caret's line, with the lines above that it continues, as after `total = price +`. */
function statementAt(text: string, caret: number): Span {
  const lines = readLines(text);
  const last = lineAt(lines, caret);
  let first = last;
  while (first.start.continuation !== "none" && !first.start.frame?.literal)
    first = lines[first.row - 1];
  return { from: first.from, to: last.to };
}

const holds = ({ from, to }: Span, offset: number) => from <= offset && offset <= to;
const touches = (a: Span | undefined, b: Span) =>
  a !== undefined && a.from <= b.to && b.from <= a.to;
