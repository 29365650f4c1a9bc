import type { Span } from "../text/change.ts";
import { selectionSpan, type Selection } from "../text/selection.ts";
import type { LineLayout } from "./line-layout.ts";
import { spanBetween } from "./snapshot.ts";

/** One axis of a scroll view. */
export interface Axis {
  readonly offset: number;
  readonly size: number;
}

/**
 * The offset that shows `target` with `margin` around it, moving as little as possible. A target
 * more than a screen away is centred, since nothing that is showing now would stay.
 */
export function reveal({ offset, size }: Axis, target: Span, margin: number): number {
  const spare = size - (target.to - target.from);
  const room = Math.max(0, Math.min(margin, spare / 2));
  const nearest = Math.min(Math.max(offset, target.to + room - size), target.from - room);
  const isFar = Math.abs(nearest - offset) > size;
  return Math.max(0, isFar ? target.from - Math.max(0, spare) / 2 : nearest);
}

/** Lines are mounted this many screen rows at a time, so most scroll events change nothing. */
const ROW_STEP = 8;

/** The lines to draw, end excluded: those on screen, and enough around them to cover a fling. */
export function rowsToDraw({ offset, size }: Axis, layout: LineLayout): Span {
  const step = ROW_STEP * layout.wrapper.metrics.pitch;
  const top = Math.floor(offset / step) * step;
  return { from: layout.rowAt(top - 2 * step), to: layout.rowAt(top + size + 3 * step) + 1 };
}

/**
 * What to bring into a view of this size, on each axis: the selection where it fits, and otherwise
 * its moving end. Whole lines are shown from their start.
 */
export function boxToReveal(
  selection: Selection,
  layout: LineLayout,
  room: { width: number; height: number },
): { x: Span; y: Span } {
  const { document } = layout;
  const { pitch } = layout.wrapper.metrics;
  const { from, to } = selectionSpan(selection);
  const start = layout.pointAt(from);
  const end = from === to ? start : layout.pointAt(to);
  const head = selection.head === from ? start : end;
  const fitting = (all: Span, part: Span, size: number) => (all.to - all.from <= size ? all : part);

  const last = document.positionAt(to);
  const endsLine = last.column === 0 || to === document.lineEnd(last.row);
  const wholeLines = from < to && document.positionAt(from).column === 0 && endsLine;
  return {
    x: wholeLines
      ? spanBetween(0)
      : fitting(spanBetween(start.x, end.x), spanBetween(head.x), room.width),
    y: fitting(
      spanBetween(start.y, end.y + pitch),
      spanBetween(head.y, head.y + pitch),
      room.height,
    ),
  };
}
