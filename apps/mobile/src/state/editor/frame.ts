import { caretRow, type Span } from "@workbench/ruby-editor";
import {
  rowsToDraw,
  widthLimit,
  type Axis,
  type LineLayout,
  type Metrics,
} from "@workbench/ruby-editor/input";

import type { EditorView } from "./session";

/** Space around the text. That under the last line clears the hint that floats there. */
export const INSET = { top: 4, left: 6, bottom: 120 };
export const GUTTER_PADDING = { left: 10, right: 6 };
/** The input is sized a render late. With this much to spare it neither wraps nor scrolls itself. */
const SPARE = { rows: 4, columns: 24 };

type Box = { top: number; height: number };

export type LineTint = Box & { kind: "caret" | "step" | "error"; row: number };

/** Where the surface draws each of its parts. Most keys change none of it. */
export type Frame = {
  metrics: Metrics;
  wraps: boolean;
  /** Of all that scrolls, the gutter aside. */
  width: number;
  height: number;
  gutterWidth: number;
  /** Of the rows and of the input. */
  textWidth: number;
  /** The rows that are drawn. */
  rows: Span & { top: number };
  /** Their numbers, each on the first screen row of its line. */
  numbers: string;
  tints: LineTint[];
  input: Box;
  /** The text that the input does not hold, where taps must be located by arithmetic. */
  outsideInput: Box[];
};

const roundUp = (value: number, step: number) => Math.ceil(value / step) * step;

export function gutterWidthFor(lineCount: number, { advance }: Metrics): number {
  const digits = Math.max(2, String(lineCount).length);
  return Math.ceil(digits * advance) + GUTTER_PADDING.left + GUTTER_PADDING.right;
}

export const contentHeight = (layout: LineLayout) => INSET.top + layout.height + INSET.bottom;

export function boxOf(layout: LineLayout, rows: Span): Box {
  const top = layout.topOf(rows.from);
  return { top: INSET.top + top, height: layout.topOf(rows.to) - top };
}

function numbersOf(layout: LineLayout, rows: Span): string {
  let numbers = "";
  for (let row = rows.from; row < rows.to; row++) {
    const screenRows = Math.round(layout.heightOf(row) / layout.wrapper.metrics.pitch);
    numbers += String(row + 1) + "\n".repeat(screenRows);
  }
  return numbers.trimEnd();
}

function tintsOf({ state, marks }: EditorView, layout: LineLayout): LineTint[] {
  const tint = (kind: LineTint["kind"], row: number) => {
    return { kind, row, ...boxOf(layout, { from: row, to: row + 1 }) };
  };
  const marked = (["step", "error"] as const).flatMap((kind) =>
    marks[kind].map(({ from }) => tint(kind, state.document.positionAt(from).row)),
  );
  return [tint("caret", caretRow(state)), ...marked];
}

/** Room for the longest of these lines, in steps, so that typing on it seldom resizes anything. */
function unwrappedWidth({ document, wrapper: { metrics } }: LineLayout, spans: Span[]): number {
  const widest = spans
    .flatMap(({ from, to }) => document.lines(from, to))
    .reduce((width, line) => Math.max(width, widthLimit(line, metrics)), 0);
  return roundUp(widest + 5 * metrics.advance, 8 * metrics.advance);
}

export function frameOf(
  view: EditorView,
  layout: LineLayout,
  { down, across, overflow }: { down: Axis; across: Axis; overflow: number },
): Frame {
  const { document, wrapper } = layout;
  const { metrics } = wrapper;
  const wraps = wrapper.width !== Infinity;
  const rows = rowsToDraw(down, layout);
  const held = view.slice.rows;
  const width = wraps ? across.size : Math.max(across.size, unwrappedWidth(layout, [held, rows]));
  const height = Math.max(down.size, contentHeight(layout) + overflow);
  const spareWidth = SPARE.columns * metrics.advance;

  const text = boxOf(layout, held);
  const bottom = text.top + text.height + overflow;
  const holdsEnd = held.to === document.lineCount;
  const spareHeight = Math.max(SPARE.rows * metrics.pitch, holdsEnd ? down.size + INSET.bottom : 0);
  return {
    metrics,
    wraps,
    width,
    height,
    gutterWidth: gutterWidthFor(document.lineCount, metrics),
    textWidth: wraps ? wrapper.width : roundUp(width + spareWidth, spareWidth),
    rows: { ...rows, top: boxOf(layout, rows).top },
    numbers: numbersOf(layout, rows),
    tints: tintsOf(view, layout),
    input: { top: text.top, height: bottom - text.top + spareHeight },
    outsideInput: [
      ...(held.from > 0 ? [{ top: 0, height: text.top }] : []),
      ...(holdsEnd ? [] : [{ top: bottom, height: height - bottom }]),
    ],
  };
}
