import type { Change } from "./change.ts";

/** Rows and columns count from zero; columns are UTF-16 units. */
export interface Position {
  readonly row: number;
  readonly column: number;
}

/** A run of lines that every version of a document shares until one of those lines is edited. */
export interface Chunk {
  readonly lines: readonly string[];
  /** The offset of each line within the chunk, then the chunk's length with its last line break. */
  readonly starts: readonly number[];
}

const CHUNK_LINES = 128;

/** Immutable text as lines joined by "\n". An edit copies one chunk of lines, not the document. */
export class TextDocument {
  readonly length: number;
  /** At least 1: an empty document has one empty line. */
  readonly lineCount: number;
  readonly chunks: readonly Chunk[];
  /** The row of each chunk's first line. */
  readonly chunkRows: readonly number[];
  private readonly chunkOffsets: readonly number[];

  static from(text: string): TextDocument {
    return new TextDocument(toChunks(text.split("\n")));
  }

  private constructor(chunks: readonly Chunk[]) {
    const rows: number[] = [];
    const offsets: number[] = [];
    let row = 0;
    let offset = 0;
    for (let index = 0; index < chunks.length; index++) {
      const { lines, starts } = chunks[index];
      rows[index] = row;
      offsets[index] = offset;
      row += lines.length;
      offset += starts[lines.length];
    }
    this.chunks = chunks;
    this.chunkRows = rows;
    this.chunkOffsets = offsets;
    this.lineCount = row;
    this.length = offset - 1;
  }

  /** The text of a row, without its line break. The row must exist. */
  line(row: number): string {
    const index = this.chunkIndex(row);
    return this.chunks[index].lines[row - this.chunkRows[index]];
  }

  lineStart(row: number): number {
    const index = this.chunkIndex(row);
    return this.chunkOffsets[index] + this.chunks[index].starts[row - this.chunkRows[index]];
  }

  /** The offset just before the row's line break. */
  lineEnd(row: number): number {
    return this.lineStart(row) + this.line(row).length;
  }

  /** An offset outside the document counts as its nearest end. */
  positionAt(offset: number): Position {
    const inside = this.clamp(offset);
    const index = lastAtOrBelow(this.chunkOffsets, inside);
    const { starts } = this.chunks[index];
    const local = inside - this.chunkOffsets[index];
    const line = lastAtOrBelow(starts, local);
    return { row: this.chunkRows[index] + line, column: local - starts[line] };
  }

  /** A row or column out of range counts as the nearest that exists. */
  offsetAt(position: Position): number {
    const row = Math.max(0, Math.min(position.row, this.lineCount - 1));
    return this.lineStart(row) + Math.max(0, Math.min(position.column, this.line(row).length));
  }

  clamp(offset: number): number {
    return Math.max(0, Math.min(offset, this.length));
  }

  /** The lines from `fromRow` up to, but not including, `toRow`. */
  lines(fromRow = 0, toRow = this.lineCount): string[] {
    const found: string[] = [];
    for (let index = this.chunkIndex(fromRow); this.chunkRows[index] < toRow; index++) {
      const first = this.chunkRows[index];
      found.push(...this.chunks[index].lines.slice(Math.max(0, fromRow - first), toRow - first));
    }
    return found;
  }

  slice(from: number, to = this.length): string {
    const start = this.positionAt(from);
    const end = this.positionAt(Math.max(from, to));
    if (start.row === end.row) return this.line(start.row).slice(start.column, end.column);
    const lines = this.lines(start.row, end.row + 1);
    lines[0] = lines[0].slice(start.column);
    lines[lines.length - 1] = lines[lines.length - 1].slice(0, end.column);
    return lines.join("\n");
  }

  toString(): string {
    return this.lines().join("\n");
  }

  replace({ from, to, insert }: Change): TextDocument {
    const start = this.positionAt(from);
    const end = this.positionAt(to);
    const first = this.chunkIndex(start.row);
    const last = this.chunkIndex(end.row);
    const edited =
      this.line(start.row).slice(0, start.column) + insert + this.line(end.row).slice(end.column);
    const lines = this.chunks[first].lines
      .slice(0, start.row - this.chunkRows[first])
      .concat(
        edited.split("\n"),
        this.chunks[last].lines.slice(end.row - this.chunkRows[last] + 1),
      );
    return new TextDocument(
      this.chunks.slice(0, first).concat(toChunks(lines), this.chunks.slice(last + 1)),
    );
  }

  chunkIndex(row: number): number {
    return lastAtOrBelow(this.chunkRows, row);
  }
}

/** Splits evenly, so that Return in a full chunk leaves two halves and not a one-line chunk. */
function toChunks(all: readonly string[]): Chunk[] {
  const size = Math.ceil(all.length / Math.ceil(all.length / CHUNK_LINES));
  const chunks: Chunk[] = [];
  for (let first = 0; first < all.length; first += size) {
    const lines = all.slice(first, first + size);
    const starts = [0];
    for (let index = 0, offset = 0; index < lines.length; index++) {
      starts[index + 1] = offset += lines[index].length + 1;
    }
    chunks.push({ lines, starts });
  }
  return chunks;
}

export function lastAtOrBelow(ascending: readonly number[], value: number): number {
  let low = 0;
  let high = ascending.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (ascending[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}
