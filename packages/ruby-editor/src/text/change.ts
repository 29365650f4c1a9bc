/** A stretch of text in UTF-16 offsets, `from <= to`. */
export interface Span {
  readonly from: number;
  readonly to: number;
}

/** Replaces a span with `insert`. */
export interface Change extends Span {
  readonly insert: string;
}

/** The changes of one edit: in order, not overlapping, and in offsets of the text before it. */
export type ChangeSet = readonly Change[];

/**
 * Where `offset` ends up after `changes`.
 * `side` says whether it stays before or goes after text inserted exactly there.
 */
export function mapOffset(offset: number, changes: ChangeSet, side: "before" | "after"): number {
  let shift = 0;
  for (const { from, to, insert } of changes) {
    if (offset < from || (offset === from && side === "before")) break;
    if (offset < to) return from + shift + (side === "after" ? insert.length : 0);
    shift += insert.length - (to - from);
  }
  return offset + shift;
}
