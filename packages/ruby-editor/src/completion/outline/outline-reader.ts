import type { EditorState } from "../../commands/state.ts";
import { depthOf, initialState, sameState, type LineState } from "../../ruby/nesting.ts";
import type { Syntax } from "../../ruby/syntax.ts";
import { tokenizeLine, type LineSyntax } from "../../ruby/tokenize.ts";
import type { Chunk } from "../../text/document.ts";
import type { Task } from "../task.ts";
import { ChunkSummary, codeLineOf } from "./chunk-summary.ts";
import type { Section } from "./outline.ts";

/** How many lines each way from the caret are read. */
const REACH = 2000;
const LINES_PER_STEP = 8;

const summaryCache = new WeakMap<Chunk, ChunkSummary>();

/** Summarises the lines around the caret, and keeps what the next key can use again. */
export class OutlineReader {
  /** The lines of the caret's chunk on each side of the caret's line. */
  private above: ChunkSummary | undefined;
  private below: ChunkSummary | undefined;

  *sectionsAround({ document, syntax }: EditorState, caretRow: number): Task<Section[]> {
    const { chunks, chunkRows } = document;
    const own = document.chunkIndex(caretRow);
    const first = document.chunkIndex(Math.max(0, caretRow - REACH));
    const last = document.chunkIndex(caretRow + REACH);
    const file = { first: chunkRows[first], last: chunkRows[last] + chunks[last].lines.length - 1 };
    const sections: Section[] = [];
    yield* tokenizeUpTo(syntax, caretRow);

    for (let index = first; index < own; index++) {
      const row = chunkRows[index];
      let summary = summaryCache.get(chunks[index]);
      if (!summary || !sameState(summary.start, syntax.line(row).start)) {
        summary = yield* summarise(chunks[index].lines, (_, line) => syntax.line(row + line));
        summaryCache.set(chunks[index], summary);
      }
      sections.push({ summary, row, file });
    }

    const ownRow = chunkRows[own];
    const linesAbove = chunks[own].lines.slice(0, caretRow - ownRow);
    if (linesAbove.length > 0) {
      if (!this.above?.holds(linesAbove) || !sameState(this.above.start, syntax.line(ownRow).start))
        this.above = yield* summarise(linesAbove, (_, line) => syntax.line(ownRow + line));
      sections.push({ summary: this.above, row: ownRow, file });
    }
    sections.push({ summary: new ChunkSummary([syntax.line(caretRow)]), row: caretRow, file });

    let start = syntax.line(caretRow).end;
    const linesBelow = chunks[own].lines.slice(caretRow - ownRow + 1);
    if (linesBelow.length > 0) {
      if (!this.below?.holds(linesBelow) || !canReuseBelowCaret(this.below.start, start))
        this.below = yield* summariseText(linesBelow, start);
      sections.push({ summary: this.below, row: caretRow + 1, file });
      start = this.below.end;
    }
    for (let index = own + 1; index <= last; index++) {
      let summary = summaryCache.get(chunks[index]);
      if (!summary || !canReuseBelowCaret(summary.start, start)) {
        summary = yield* summariseText(chunks[index].lines, start);
        summaryCache.set(chunks[index], summary);
      }
      sections.push({ summary, row: chunkRows[index], file });
      start = summary.end;
    }
    return sections;
  }
}

/** Tokenizes a document as far as `row`, a chunk in each step. */
export function* tokenizeUpTo(syntax: Syntax, row: number): Task {
  while (syntax.readTowards(row)) yield;
}

/**
 * Half-typed code leaves a block or bracket open, which deepens every line below but changes none
 * of its names. Those lines are kept as they were read, so that such a key stays quick.
 */
function canReuseBelowCaret(cached: LineState, now: LineState): boolean {
  return cached.frame?.literal ? sameState(cached, now) : depthOf(now) >= depthOf(cached);
}

export function summariseText(texts: readonly string[], start = initialState): Task<ChunkSummary> {
  let state = start;
  return summarise(texts, (text) => {
    const line = tokenizeLine(text, state);
    state = line.end;
    return line;
  });
}

function* summarise(
  texts: readonly string[],
  tokenize: (text: string, index: number) => LineSyntax,
): Task<ChunkSummary> {
  const lines: LineSyntax[] = [];
  for (let index = 0; index < texts.length; index++) {
    lines.push(tokenize(texts[index], index));
    codeLineOf(lines[index]);
    if (lines.length % LINES_PER_STEP === 0) yield;
  }
  return new ChunkSummary(lines);
}
