import type { Span } from "./change.ts";

/** `anchor` is the end that stays put and `head` the end that moves. Equal ends are a caret. */
export interface Selection {
  readonly anchor: number;
  readonly head: number;
}

export function caretAt(offset: number): Selection {
  return { anchor: offset, head: offset };
}

export function selectionSpan({ anchor, head }: Selection): Span {
  return anchor <= head ? { from: anchor, to: head } : { from: head, to: anchor };
}
