import type { TextDocument } from "../text/document.ts";
import { initialState, sameState, type LineState } from "./nesting.ts";
import type { Token } from "./token.ts";
import { stateAfter, tokenizeLine, type LineSyntax } from "./tokenize.ts";

/** Plain text has no colours, indentation rules or completion. */
export type Language = "ruby" | "text";

/** What is known of one chunk of lines. Versions of a document share it, so it only ever grows. */
interface ChunkSyntax {
  /** Null until the chunk is first read. */
  readonly start: LineState | null;
  /** The lines read so far from `start`. */
  readonly lines: LineSyntax[];
  /** Each line as an earlier version read it. */
  readonly earlier: readonly (LineSyntax | undefined)[];
}

const UNREAD: ChunkSyntax = { start: null, lines: [], earlier: [] };

/**
 * The tokens of one version of a document. Lines are read on demand, no further than asked, and
 * after an edit only until the state is what it was.
 */
export class Syntax {
  readonly document: TextDocument;
  readonly language: Language;
  private readonly chunkSyntax: ChunkSyntax[];
  /** How many leading chunks are known to start in the right state. */
  private settled: number;

  static of(document: TextDocument, language: Language = "ruby"): Syntax {
    const chunkSyntax = document.chunks.map(() => UNREAD);
    return new Syntax(document, language, chunkSyntax, 0);
  }

  private constructor(
    document: TextDocument,
    language: Language,
    chunkSyntax: ChunkSyntax[],
    settled: number,
  ) {
    this.document = document;
    this.language = language;
    this.chunkSyntax = chunkSyntax;
    this.settled = settled;
  }

  /**
   * The row must exist. A line that edits left alone keeps the identity of this whole result while
   * the nesting above it is the same, and of its `tokens` while they are the same.
   */
  line(row: number): LineSyntax {
    const index = this.document.chunkIndex(row);
    while (this.settled <= index) this.settleNextChunk();
    return this.read(index, row - this.document.chunkRows[index]);
  }

  /** Tokenizes at most one more chunk above `row`. Returns whether any is left. */
  readTowards(row: number): boolean {
    const target = this.document.chunkIndex(row);
    while (this.settled <= target) {
      const above = this.settled - 1;
      const wasRead =
        this.chunkSyntax[above]?.lines.length === this.document.chunks[above]?.lines.length;
      this.settleNextChunk();
      if (!wasRead) break;
    }
    return this.settled <= target;
  }

  /** The state that the lines above `row` leave, without reading the row itself. */
  lineStartState(row: number): LineState {
    return row === 0 ? initialState : this.line(row - 1).end;
  }

  /** The state that the text before `offset` leaves; its `frame` is what is open there. */
  stateAt(offset: number): LineState {
    if (this.language === "text") return initialState;
    const { row, column } = this.document.positionAt(offset);
    return stateAfter(this.document.line(row).slice(0, column), this.lineStartState(row));
  }

  /** The token that holds the character just before `offset`, if one does. */
  tokenBefore(offset: number): Token | undefined {
    const { row, column } = this.document.positionAt(offset);
    return this.line(row).tokens.find(({ from, to }) => from < column && column <= to);
  }

  /** The syntax of `next`, which one change from `fromRow` to `toRow` made of this document. */
  edited(next: TextDocument, fromRow: number, toRow: number): Syntax {
    const { document, chunkSyntax } = this;
    const first = document.chunkIndex(fromRow);
    const last = document.chunkIndex(toRow);
    const base = document.chunkRows[first];
    const known = chunkSyntax.slice(first, last + 1).flatMap((entry, index) => {
      return latestLines(entry, document.chunks[first + index].lines.length);
    });
    const addedRows = next.lineCount - document.lineCount;
    const lastNewRow = toRow + addedRows;
    const fresh: ChunkSyntax[] = [];
    for (let index = first; index <= last + next.chunks.length - chunkSyntax.length; index++) {
      const earlier = next.chunks[index].lines.map((text, line) => {
        const row = next.chunkRows[index] + line;
        const below = known[row - addedRows - base];
        return row > lastNewRow || below?.text === text ? below : known[row - base];
      });
      fresh.push({ start: null, lines: [], earlier });
    }
    const all = chunkSyntax.slice(0, first).concat(fresh, chunkSyntax.slice(last + 1));
    return new Syntax(next, this.language, all, Math.min(this.settled, first));
  }

  private settleNextChunk(): void {
    const { chunks } = this.document;
    const index = this.settled++;
    const start = index
      ? this.read(index - 1, chunks[index - 1].lines.length - 1).end
      : initialState;
    const entry = this.chunkSyntax[index];
    if (entry.start && sameState(entry.start, start)) return;
    this.chunkSyntax[index] = {
      start,
      lines: [],
      earlier: latestLines(entry, chunks[index].lines.length),
    };
  }

  private read(index: number, line: number): LineSyntax {
    const { start, lines, earlier } = this.chunkSyntax[index];
    if (line < lines.length) return lines[line];
    const texts = this.document.chunks[index].lines;
    let state = lines.length > 0 ? lines[lines.length - 1].end : (start ?? initialState);
    for (let next = lines.length; next <= line; next++) {
      const before = earlier[next];
      const text = texts[next];
      lines[next] =
        before !== undefined &&
        before.text === text &&
        (before.start === state || sameState(before.start, state))
          ? before
          : keepTokens(readLine(text, state, this.language), before);
      state = lines[next].end;
    }
    return lines[line];
  }
}

function readLine(text: string, start: LineState, language: Language): LineSyntax {
  if (language === "ruby") return tokenizeLine(text, start);
  const token: Token = { kind: "plain", role: "content", from: 0, to: text.length };
  return { text, tokens: text ? [token] : [], start, end: start, lowest: 0 };
}

function latestLines({ lines, earlier }: ChunkSyntax, count: number): (LineSyntax | undefined)[] {
  const latest: (LineSyntax | undefined)[] = lines.slice();
  for (let index = lines.length; index < count; index++) latest[index] = earlier[index];
  return latest;
}

function keepTokens(line: LineSyntax, before: LineSyntax | undefined): LineSyntax {
  if (before?.text !== line.text || before.tokens.length !== line.tokens.length) return line;
  const same = line.tokens.every(({ kind, role, from, to }, index) => {
    const old = before.tokens[index];
    return kind === old.kind && role === old.role && from === old.from && to === old.to;
  });
  return same ? { ...line, tokens: before.tokens } : line;
}
