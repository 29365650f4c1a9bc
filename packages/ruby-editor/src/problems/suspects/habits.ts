import { repairPaste } from "../../ruby/paste/repair.ts";
import type { Diagnostic, Suspect } from "../problem.ts";
import {
  codeOf,
  codeTokens,
  lineAt,
  spanOf,
  startsWithCode,
  textOf,
  type Line,
} from "../source.ts";
import { WORDS } from "../words/index.ts";

const ELSE_IF = /^(\s*)(else\s+if)\b/;
/** `count++` as the last thing in its statement. */
const INCREMENT = /(\+\+|--)(?=\s*(?:$|[;})]|(?:if|unless|while|until|end)\b))/g;
const INCREMENTED = /[@$]*[A-Za-z_][\w.]*(?:\[[^\]]*\])*$/;
const CONDITIONAL = /^(?:if|elsif|unless|while|until)$/;
const BODY_START = /^(?:then|do|;)$/;
const LONGEST_NAME = 80;

export function elseIfSuspects(lines: readonly Line[]): Suspect[] {
  return lines.flatMap((line) => {
    const match = startsWithCode(line) && ELSE_IF.exec(line.text);
    if (!match) return [];
    const span = spanOf(line, { from: match[1].length, to: match[0].length });
    return { ...span, message: WORDS.elseIf, mend: { ...span, insert: "elsif" }, certain: true };
  });
}

export function incrementSuspects(lines: readonly Line[]): Suspect[] {
  const candidates = lines.filter(({ text }) => text.includes("++") || text.includes("--"));
  return candidates.flatMap((line) =>
    [...codeOf(line).matchAll(INCREMENT)].flatMap(({ 0: [sign], index }) => {
      const inCode = codeTokens(line).some((it) => it.from === index && it.kind === "operator");
      const name = INCREMENTED.exec(line.text.slice(Math.max(0, index - LONGEST_NAME), index))?.[0];
      if (!inCode || !name) return [];
      const span = spanOf(line, { from: index, to: index + 2 });
      return {
        ...span,
        message: WORDS.increment(name, sign),
        mend: { ...span, insert: ` ${sign}= 1` },
        // Inside an expression, the value from before the step may have been wanted.
        certain: line.text.slice(0, index).trim() === name,
      };
    }),
  );
}

/** Curly quotes, special spaces, line numbers and irb prompts. The mend repairs all of them. */
export function pasteSuspects(text: string): Suspect[] {
  const repair = repairPaste(text);
  if (!repair) return [];
  let from = 0;
  while (from < text.length && text[from] === repair.text[from]) from++;
  let kept = 0;
  const mostKept = Math.min(text.length, repair.text.length) - from;
  while (kept < mostKept && text.at(-1 - kept) === repair.text.at(-1 - kept)) kept++;
  const insert = repair.text.slice(from, repair.text.length - kept);
  const mend = { from, to: text.length - kept, insert };
  return [{ from, to: from + 1, message: WORDS[repair.problems[0]], mend, certain: true }];
}

/** `if lives = 0`. Prism's warning points at the literal, and the `=` is just before it. */
export function assignmentSuspects(text: string, warnings: readonly Diagnostic[]): Suspect[] {
  return warnings
    .filter(({ message }) => message.includes("= literal' in conditional"))
    .map((literal) => singleEquals(text.lastIndexOf("=", literal.from - 1)));
}

/** `if n % 2 = 0`, which Ruby refuses at the `=`. */
export function comparisonSuspects(
  lines: readonly Line[],
  errors: readonly Diagnostic[],
): Suspect[] {
  return errors.slice(0, 1).flatMap(({ from }) => {
    const line = lineAt(lines, from);
    const upToError = codeTokens(line).filter((token) => line.from + token.from <= from);
    const words = upToError.map((token) => textOf(line, token));
    const lead = words.findLast((word) => CONDITIONAL.test(word) || BODY_START.test(word));
    return words.at(-1) === "=" && CONDITIONAL.test(lead ?? "") ? singleEquals(from) : [];
  });
}

function singleEquals(from: number): Suspect {
  const span = { from, to: from + 1 };
  const message = WORDS.assignmentInCondition;
  return { ...span, message, mend: { ...span, insert: "==" }, certain: true };
}
