import { changesBetween, type TextVersion } from "./change-log.ts";
import { mapOffset, type Change, type ChangeSet, type Span } from "./change.ts";
import type { TextDocument } from "./document.ts";

/** Moves each mark with its text. A mark says something about that text, so editing it drops the mark. */
export function mapMarks<Mark extends Span>(
  marks: readonly Mark[],
  edits: readonly ChangeSet[],
): readonly Mark[] {
  if (marks.length === 0) return marks;
  let mapped = marks;
  for (const changes of edits) {
    mapped = mapped
      .filter((mark) => !changes.some((change) => alters(change, mark)))
      .map((mark) => {
        const from = mapOffset(mark.from, changes, "after");
        return { ...mark, from, to: from + mark.to - mark.from };
      });
  }
  return mapped;
}

/** Text that is added at either end counts, unless white space sets it apart. */
function alters({ from, to, insert }: Change, mark: Span): boolean {
  if (to === mark.from) return /\S/.test(insert.slice(-1));
  if (from === mark.to) return /^\S/.test(insert);
  return from < mark.to && to > mark.from;
}

/** A row's text without its indentation. A row out of range counts as the nearest that exists. */
export function lineSpan(document: TextDocument, row: number): Span {
  const start = document.offsetAt({ row, column: 0 });
  const line = document.line(document.positionAt(start).row);
  const to = start + line.length;
  return { from: to - line.trimStart().length, to };
}

/** Where a row of an earlier text is now. */
export function mapRow(row: number, before: TextVersion, after: TextVersion): number {
  let offset = lineSpan(before.document, row).from;
  for (const changes of changesBetween(before, after)) offset = mapOffset(offset, changes, "after");
  return after.document.positionAt(offset).row;
}
