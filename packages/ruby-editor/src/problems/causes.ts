import { mapOffset, type Span } from "../text/change.ts";
import { countMisfits, pairUp } from "./pairing.ts";
import { describeErrors } from "./parser-errors.ts";
import type { Diagnostic, Parse, Suspect } from "./problem.ts";
import { applied, lineAt, readLines, type Line } from "./source.ts";
import { blockSuspects } from "./suspects/blocks.ts";
import {
  comparisonSuspects,
  elseIfSuspects,
  incrementSuspects,
  pasteSuspects,
} from "./suspects/habits.ts";
import { quoteSuspects } from "./suspects/quotes.ts";

/** Ranking a suspect reads the whole text again, so a long text gets fewer of them. */
const RANKING_BUDGET_CHARACTERS = 2_000_000;
const MAX_RANKED = 40;
const MAX_TRIED = 8;
const MAX_CAUSES = 4;

/** A suspect that was believed, or the parser's own error, which has no mend. */
export type Cause = Omit<Suspect, "mend"> & Partial<Pick<Suspect, "mend">>;

/**
 * The separate mistakes behind a text's errors. Each is mended before the next is sought, so that
 * its echoes are not among them.
 */
export function findCauses(
  text: string,
  errors: readonly Diagnostic[],
  parse: Parse,
  limit = MAX_CAUSES,
): Cause[] {
  if (errors.length === 0 || limit === 0) return [];
  const lines = readLines(text);
  const found = bestSuspect(text, lines, errors, parse);
  if (!found) return [describeErrors(text, lines, errors)];

  const { mend } = found.suspect;
  const undo = [
    { from: mend.from, to: mend.from + mend.insert.length, insert: text.slice(mend.from, mend.to) },
  ];
  const unmended = <T extends Span>(span: T): T => ({
    ...span,
    from: mapOffset(span.from, undo, "before"),
    to: mapOffset(span.to, undo, "before"),
  });
  const others = findCauses(applied(text, mend), found.errors, parse, limit - 1).map((cause) => ({
    ...unmended(cause),
    mend: cause.mend && unmended(cause.mend),
    extent: cause.extent && unmended(cause.extent),
  }));
  return [found.suspect, ...others];
}

/** The suspect whose mend helps most, with the errors that are left after it. */
function bestSuspect(text: string, lines: Line[], errors: readonly Diagnostic[], parse: Parse) {
  const pairing = pairUp(lines);
  const misfitsBefore = countMisfits(pairing);
  const habits = [
    ...pasteSuspects(text),
    ...incrementSuspects(lines),
    ...elseIfSuspects(lines),
    ...comparisonSuspects(lines, errors),
  ];
  const ranked = [...habits, ...quoteSuspects(lines, pairing), ...blockSuspects(lines, pairing)]
    .slice(0, Math.min(MAX_RANKED, Math.ceil(RANKING_BUDGET_CHARACTERS / text.length)))
    .map((suspect) => {
      const mended = applied(text, suspect.mend);
      return { suspect, mended, misfits: countMisfits(pairUp(readLines(mended))) };
    })
    .sort((a, b) => a.misfits - b.misfits);

  let partial: { suspect: Suspect; errors: Diagnostic[] } | undefined;
  for (const { suspect, mended, misfits } of ranked.slice(0, MAX_TRIED)) {
    const left = parse(mended).errors;
    if (left.length === 0) {
      // The indentation says where an `end` belongs only if the rest of the text keeps to it.
      const isDoubtful = misfits > 0 && suspect.mend.insert.endsWith("end");
      return { suspect: isDoubtful ? { ...suspect, certain: false } : suspect, errors: left };
    }
    if (suspect.isGuess) continue;
    const line = lineAt(lines, suspect.from);
    const mendedLineEnd = mapOffset(line.to, [suspect.mend], "after");
    const lineStillFails = left[0].from >= line.from && left[0].from <= mendedLineEnd;
    const fitsBetter = misfits < misfitsBefore || habits.includes(suspect);
    if (fitsBetter && (left.length < errors.length || lineStillFails)) {
      partial ??= {
        suspect: lineStillFails ? { ...suspect, certain: false } : suspect,
        errors: left,
      };
    }
  }
  return partial;
}
