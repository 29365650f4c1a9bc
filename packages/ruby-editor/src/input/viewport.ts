import type { Span } from "../text/change.ts";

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

/** Rows are mounted this many at a time, so most scroll events change nothing. */
const ROW_STEP = 8;

/** The lines to draw, end excluded: those on screen, and enough around them to cover a fling. */
export function rowsToDraw({ offset, size }: Axis, pitch: number): Span {
  const first = Math.floor(Math.max(0, offset) / pitch / ROW_STEP) * ROW_STEP;
  const showing = Math.ceil(size / pitch);
  return {
    from: Math.max(0, first - 2 * ROW_STEP),
    to: first + showing + 3 * ROW_STEP,
  };
}
