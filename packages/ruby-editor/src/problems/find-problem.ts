import type { Span } from "../text/change.ts";
import { findCauses, type Cause } from "./causes.ts";
import { damagedSection, SECTION_LENGTH } from "./damaged-section.ts";
import type { Diagnostic, Parse, Problem, Typing } from "./problem.ts";
import { readLines } from "./source.ts";
import { assignmentSuspects, incrementSuspects, pasteSuspects } from "./suspects/habits.ts";
import { finishedCauses } from "./typing.ts";

/**
 * The first mistake in a Ruby text, at its cause. With `typing`, the statement at the caret and the
 * blocks still open around it are not mistakes.
 */
export function findProblem(text: string, parse: Parse, typing?: Typing): Problem | undefined {
  if (text.length < 2 * SECTION_LENGTH) return findInWhole(text, parse, typing);
  const section = damagedSection(text, (code) => {
    const { errors, warnings } = parse(code);
    return errors.length === 0 && findSlips(code, warnings).length === 0;
  });
  const problem = section && findInSection(text, section, parse, typing);
  // A section that was cut from the middle of a heredoc has errors that the whole does not.
  const isFalse = problem?.severity === "error" && parse(text).errors.length === 0;
  return isFalse ? findInWhole(text, parse, typing) : problem;
}

function findInWhole(text: string, parse: Parse, typing?: Typing): Problem | undefined {
  const parsed = parse(text);
  const severity = parsed.errors.length > 0 ? "error" : "warning";
  const causesIn = (source: string, { errors, warnings } = parse(source)) =>
    severity === "error" ? findCauses(source, errors, parse) : findSlips(source, warnings);
  const causes = causesIn(text, parsed);
  const shown =
    typing && causes.length > 0
      ? finishedCauses(causes, typing, { text, parse, causesIn })
      : causes;
  return firstOf(text, shown, severity);
}

function findInSection(text: string, { from, to }: Span, parse: Parse, typing?: Typing) {
  const typingInside =
    typing && from <= typing.caret && typing.caret <= to
      ? { caret: typing.caret - from, shownAt: typing.shownAt && typing.shownAt - from }
      : undefined;
  const problem = findInWhole(text.slice(from, to), parse, typingInside);
  const inText = <T extends Span>(span: T): T => ({
    ...span,
    from: span.from + from,
    to: span.to + from,
  });
  return problem && { ...inText(problem), fix: problem.fix && inText(problem.fix) };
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
