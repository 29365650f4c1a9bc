import type { Change } from "../text/change.ts";
import { difference } from "../text/difference.ts";
import type { Snapshot } from "./snapshot.ts";

/** One account of a change event: the input held `base`, and then `change` was made to it. */
export interface Reading<Base extends Snapshot> {
  readonly base: Base;
  readonly change: Change;
  /** Whether the change ends at the base's selection and covers it, as a keyboard's does. */
  readonly atCaret: boolean;
}

/** The likeliest account of `after`. The bases are oldest first, and the newest wins a tie. */
export function readChange<Base extends Snapshot>(
  bases: readonly Base[],
  after: Snapshot,
  backspacePressed: boolean,
): Reading<Base> {
  return bases
    .map((base) => read(base, after))
    .reduce((best, next) =>
      cost(next, backspacePressed) <= cost(best, backspacePressed) ? next : best,
    );
}

/** A keyboard leaves the caret after what it wrote, which settles repeated characters. */
function read<Base extends Snapshot>(base: Base, after: Snapshot): Reading<Base> {
  const tail = after.text.slice(after.selection.to);
  if (!base.text.endsWith(tail)) {
    return { base, change: difference(base.text, after.text), atCaret: false };
  }
  const atCaret = base.text.length - tail.length === base.selection.to;
  const maxHead = atCaret ? base.selection.from : Infinity;
  return { base, change: difference(base.text, after.text, maxHead, tail.length), atCaret };
}

/** What makes a reading less likely, in the same unit as each character that it changes. */
const PENALTY = { changesNothing: 2.25, awayFromCaret: 1.5, contradictsKey: 0.5 };

/** The lower the likelier. One key at the caret costs 1. */
function cost({ base, change, atCaret }: Reading<Snapshot>, backspacePressed: boolean): number {
  const { from, to, insert } = change;
  if (from === to && insert === "") return PENALTY.changesNothing;
  if (!atCaret) return PENALTY.awayFromCaret + (to - from) + insert.length;
  const size = Math.max(1, base.selection.from - from + insert.length);
  const isDeletion = insert === "";
  return size + (isDeletion === backspacePressed ? 0 : PENALTY.contradictsKey);
}
