import { lastAtOrBelow, type TextDocument } from "../text/document.ts";
import { characterStart } from "../text/graphemes.ts";
import type { LineWrapper } from "./line-wrapper.ts";
import { columnAt, textWidth } from "./metrics.ts";

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Where the lines of one document are drawn, in points from the top left corner of its text. */
export class LineLayout {
  readonly document: TextDocument;
  readonly wrapper: LineWrapper;
  readonly height: number;
  /** How many screen rows lie above each chunk. */
  private readonly chunkStarts: number[];

  constructor(document: TextDocument, wrapper: LineWrapper) {
    this.document = document;
    this.wrapper = wrapper;
    let screenRows = 0;
    this.chunkStarts = document.chunks.map((chunk) => {
      const start = screenRows;
      screenRows += wrapper.rowsAbove(chunk)[chunk.lines.length];
      return start;
    });
    this.height = screenRows * wrapper.metrics.pitch;
  }

  /** A row past the last gives the foot of the text. */
  topOf(row: number): number {
    const { document, wrapper } = this;
    if (row >= document.lineCount) return this.height;
    const index = document.chunkIndex(row);
    const inChunk = wrapper.rowsAbove(document.chunks[index])[row - document.chunkRows[index]];
    return (this.chunkStarts[index] + inChunk) * wrapper.metrics.pitch;
  }

  heightOf(row: number): number {
    return this.topOf(row + 1) - this.topOf(row);
  }

  /** A place above or below the text counts as its nearest row. */
  rowAt(y: number): number {
    const { document, wrapper } = this;
    const screenRow = Math.max(0, y) / wrapper.metrics.pitch + ROUNDING;
    const index = lastAtOrBelow(this.chunkStarts, screenRow);
    const above = wrapper.rowsAbove(document.chunks[index]);
    const row =
      document.chunkRows[index] + lastAtOrBelow(above, screenRow - this.chunkStarts[index]);
    return Math.min(row, document.lineCount - 1);
  }

  /** The top of a caret at `offset`. */
  pointAt(offset: number): Point {
    const { metrics, breaksOf } = this.wrapper;
    const { row, column } = this.document.positionAt(offset);
    const text = this.document.line(row);
    const passed = breaksOf(text).filter((at) => at <= column);
    return {
      x: textWidth(text.slice(passed.at(-1) ?? 0, column), metrics),
      y: this.topOf(row) + passed.length * metrics.pitch,
    };
  }

  offsetAt({ x, y }: Point): number {
    const { metrics, breaksOf } = this.wrapper;
    const row = this.rowAt(y);
    const text = this.document.line(row);
    const breaks = breaksOf(text);
    const passed = Math.max(0, Math.floor((y - this.topOf(row)) / metrics.pitch + ROUNDING));
    const start = breaks.slice(0, passed).at(-1) ?? 0;
    // A caret at a break shows on the next row, so this row ends one short of it.
    const end = passed < breaks.length ? breaks[passed] - 1 : text.length;
    const column = start + columnAt(text.slice(start, end), x, metrics);
    return this.document.lineStart(row) + characterStart(text, column);
  }
}

/** Keeps `rowAt(topOf(row))` on that row where the pitch is a fraction. */
const ROUNDING = 1e-6;
