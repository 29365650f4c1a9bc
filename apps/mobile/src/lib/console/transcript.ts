import { restyle, type Pen } from "./ansi";
import {
  append,
  columnsOf,
  overwrite,
  sliceSpans,
  widthOf,
  type Look,
  type Span,
  type Stream,
} from "./line";

/** Consecutive rows, drawn as one item of the list. A block is never changed in place. */
export type Block = { key: string; spans: Span[]; isFull: boolean };

/** What the console draws. `columns` is the width of the widest row of standard output. */
export type Output = { blocks: Block[]; columns: number };

export const BLOCK_ROWS = 32;
/** A longer line is stored as several rows, so that no block is too large to draw. */
const ROW_WIDTH = 400;
/** How far one cursor movement can go. */
const SCREEN_ROWS = 200;

// oxlint-disable no-control-regex
/** A control sequence such as `\e[2J`, another escape, a control character, or a run of text. */
const TOKEN = /\x1b\[([\d;?]*)([@-~])|\x1b[^[]|[\x00-\x08\x0a-\x1f]|[^\x00-\x08\x0a-\x1f]+/g;
const UNFINISHED_ESCAPE = /\x1b(\[[\d;?]{0,32})?$/;
const LOW_SURROGATE = /^[\udc00-\udfff]/;

const parseParameters = (list: string) => list.split(";").map((number) => Number(number) || 0);
const isText = (token: string) => token[0] >= " " || token[0] === "\t";

/** What a terminal would show for a run's output: colours, `\r`, cursor movement and clearing. */
export class Transcript {
  private rows: Span[][] = [[]];
  /** Rows whose line goes on in the next row. */
  private continued = new Set<number>();
  private row = 0;
  private column = 0;
  private readonly looks: Record<Stream, Look> = {
    out: { stream: "out", pen: {} },
    err: { stream: "err", pen: {} },
    in: { stream: "in", pen: {} },
    prompt: { stream: "prompt", pen: {} },
  };
  /** The start of an escape sequence with which a stream's last chunk ended. */
  private readonly unfinished: Record<Stream, string> = { out: "", err: "", in: "", prompt: "" };
  private widestRow = 0;
  private built: Block[] = [];
  private firstChangedRow = 0;

  get rowCount(): number {
    return this.rows.length;
  }

  write(stream: Stream, chunk: string): void {
    const text = this.unfinished[stream] + chunk;
    const held = UNFINISHED_ESCAPE.exec(text.slice(-40))?.[0] ?? "";
    this.unfinished[stream] = held;
    const complete = text.slice(0, text.length - held.length);
    for (const [token, parameters, command] of complete.matchAll(TOKEN)) {
      if (command) this.applySequence(stream, command, parseParameters(parameters));
      else if (token === "\n") this.moveTo(this.row + 1, 0);
      else if (token === "\r") this.moveTo(this.row, 0);
      else if (token === "\b") this.moveTo(this.row, this.column - 1);
      else if (token === "\x1bc") this.clear();
      else if (isText(token)) this.print(token, this.looks[stream]);
    }
  }

  setPen(stream: Stream, pen: Pen): void {
    this.looks[stream] = { stream, pen };
  }

  /** Goes to a new line, unless the cursor is at the start of one. */
  startLine(): void {
    if (this.column > 0) this.moveTo(this.row + 1, 0);
  }

  /** Only blocks whose rows have changed since the last call are new objects. */
  output(): Output {
    const lastRowIsEmpty = this.rows.at(-1)?.length === 0;
    const shown = lastRowIsEmpty ? this.rows.length - 1 : this.rows.length;
    const unchangedBlocks = Math.floor(Math.min(this.firstChangedRow, shown) / BLOCK_ROWS);
    const blocks = this.built.slice(0, unchangedBlocks);
    for (let from = blocks.length * BLOCK_ROWS; from < shown; from += BLOCK_ROWS) {
      blocks.push({
        key: String(from),
        isFull: from + BLOCK_ROWS <= shown,
        spans: this.join(from, Math.min(from + BLOCK_ROWS, shown)),
      });
    }
    this.firstChangedRow = shown;
    this.built = blocks;
    return { blocks, columns: this.widestRow };
  }

  /** A copy that can be written to without changing this one. */
  clone(): Transcript {
    return Object.assign(new Transcript(), this, {
      rows: [...this.rows],
      continued: new Set(this.continued),
      looks: { ...this.looks },
      unfinished: { ...this.unfinished },
    });
  }

  /** Everything shown, as plain text. */
  text(): string {
    return this.join(0, this.rows.length)
      .map((span) => span.text)
      .join("");
  }

  private join(from: number, to: number): Span[] {
    const spans: Span[] = [];
    for (let row = from; row < to; row++) {
      for (const { text, look } of this.rows[row]) append(spans, text, look);
      if (row < to - 1 && !this.continued.has(row)) {
        append(spans, "\n", spans.at(-1)?.look ?? this.looks.out);
      }
    }
    return spans;
  }

  private print(text: string, look: Look): void {
    for (let at = 0; at < text.length;) {
      if (this.column >= ROW_WIDTH) {
        this.continued.add(this.row);
        this.moveTo(this.row + 1, 0);
      }
      let end = at + ROW_WIDTH - this.column;
      if (LOW_SURROGATE.test(text.charAt(end))) end++;
      const part = text.slice(at, end);
      this.setRow(overwrite(this.rows[this.row], this.column, part, look));
      if (look.stream === "out") {
        this.widestRow = Math.max(this.widestRow, this.column + columnsOf(part));
      }
      this.column += part.length;
      at = end;
    }
  }

  private applySequence(stream: Stream, command: string, parameters: number[]): void {
    const [first, second] = parameters;
    const count = Math.min(first || 1, SCREEN_ROWS);
    switch (command) {
      case "m":
        return this.setPen(stream, restyle(this.looks[stream].pen, parameters));
      case "A":
        return this.moveTo(this.row - count, this.column);
      case "B":
        return this.moveTo(this.row + count, this.column);
      case "C":
        return this.moveTo(this.row, this.column + count);
      case "D":
        return this.moveTo(this.row, this.column - count);
      case "G":
        return this.moveTo(this.row, count - 1);
      case "H":
      case "f":
        return this.moveTo(count - 1, (second || 1) - 1);
      case "J":
        if (first >= 2) this.clear();
        else if (first === 0) this.eraseBelow();
        return;
      case "K":
        return this.eraseInRow(first);
    }
  }

  private eraseInRow(mode: number): void {
    const spans = this.rows[this.row];
    if (mode === 0) this.setRow(sliceSpans(spans, 0, this.column));
    else if (mode === 2 || widthOf(spans) <= this.column) this.setRow([]);
    else this.setRow(overwrite(spans, 0, " ".repeat(this.column + 1), this.looks.out));
  }

  private eraseBelow(): void {
    for (let row = this.row; row < this.rows.length; row++) this.continued.delete(row);
    this.rows.length = this.row + 1;
    this.eraseInRow(0);
  }

  private clear(): void {
    this.widestRow = 0;
    this.moveTo(0, 0);
    this.eraseBelow();
  }

  private moveTo(row: number, column: number): void {
    this.row = Math.max(row, 0);
    this.column = Math.min(Math.max(column, 0), ROW_WIDTH);
    while (this.rows.length <= this.row) this.rows.push([]);
  }

  private setRow(spans: Span[]): void {
    this.rows[this.row] = spans;
    this.firstChangedRow = Math.min(this.firstChangedRow, this.row);
  }
}
