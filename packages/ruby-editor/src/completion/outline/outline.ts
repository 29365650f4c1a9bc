import type { EditorState } from "../../commands/state.ts";
import { sameState, type LineState } from "../../ruby/nesting.ts";
import { tokenizeLine } from "../../ruby/tokenize.ts";
import type { Chunk } from "../../text/document.ts";
import { ChunkSummary, type CodeLine } from "./chunk-summary.ts";
import { NO_TOKEN, type CodeToken } from "./tokens.ts";
import type { Use } from "./uses.ts";

/** A row and a token of it in one number, so that places compare in reading order. */
export type Place = number;

const ROW = 4096;
export const NOWHERE: Place = -1;
export const placeAt = (row: number, index: number): Place => row * ROW + index;
export const rowOf = (place: Place): number => Math.floor(place / ROW);
export const indexOf = (place: Place): number => place % ROW;

export interface LocatedUse {
  readonly use: Use;
  readonly place: Place;
}

/** How many lines each way from the caret are read. */
export const REACH = 2000;

const NO_LINE: CodeLine = { tokens: [], uses: [], shallowest: 0 };
const summaryCache = new WeakMap<Chunk, ChunkSummary>();

/** The code around the caret, as tokens to walk over and names to look up. */
export class Outline {
  readonly sections: { readonly summary: ChunkSummary; readonly row: number }[] = [];
  readonly firstRow: number;
  readonly lastRow: number;
  private current = 0;
  private readonly found = new Map<string, LocatedUse[]>();

  constructor({ document, syntax }: Pick<EditorState, "document" | "syntax">, caretRow: number) {
    const own = document.chunkIndex(caretRow);
    const last = document.chunkIndex(caretRow + REACH);
    for (let index = document.chunkIndex(Math.max(0, caretRow - REACH)); index <= last; index++) {
      const chunk = document.chunks[index];
      const row = document.chunkRows[index];
      let summary = summaryCache.get(chunk);
      if (index <= own) {
        if (!summary || !sameState(summary.start, syntax.line(row).start)) {
          summary = new ChunkSummary(chunk.lines.map((_, line) => syntax.line(row + line)));
        }
      } else {
        const start = this.sections[this.sections.length - 1].summary.end;
        const fits = index === own + 1 ? canReuseBelowCaret : sameState;
        if (!summary || !fits(summary.start, start)) summary = summarise(chunk, start);
      }
      summaryCache.set(chunk, summary);
      this.sections.push({ summary, row });
    }
    this.firstRow = this.sections[0].row;
    this.lastRow = document.chunkRows[last] + document.chunks[last].lines.length - 1;
  }

  line(row: number): CodeLine {
    if (row < this.firstRow || row > this.lastRow) return NO_LINE;
    let section = this.sections[this.current];
    while (row < section.row) section = this.sections[--this.current];
    while (row >= section.row + section.summary.lines.length)
      section = this.sections[++this.current];
    return section.summary.lines[row - section.row];
  }

  token(place: Place): CodeToken {
    return this.line(rowOf(place)).tokens[place % ROW] ?? NO_TOKEN;
  }

  previous(place: Place): Place {
    if (place % ROW > 0) return place - 1;
    for (let row = rowOf(place) - 1; row >= this.firstRow; row--) {
      const { length } = this.line(row).tokens;
      if (length > 0) return placeAt(row, length - 1);
    }
    return NOWHERE;
  }

  next(place: Place): Place {
    if (place === NOWHERE) return NOWHERE;
    if (this.token(place + 1) !== NO_TOKEN) return place + 1;
    for (let row = rowOf(place) + 1; row <= this.lastRow; row++) {
      if (this.line(row).tokens.length > 0) return placeAt(row, 0);
    }
    return NOWHERE;
  }

  /** Every use of a name, under any spelling, in reading order. */
  usesOf(stem: string): readonly LocatedUse[] {
    let all = this.found.get(stem);
    if (all) return all;
    this.found.set(stem, (all = []));
    for (const { summary, row } of this.sections) {
      for (const { use, line } of summary.usesOf(stem) ?? []) {
        all.push({ use, place: placeAt(row + line, use.index) });
      }
    }
    return all;
  }
}

/**
 * Half-typed code leaves a block or bracket open, which changes the depth of every line below but
 * none of its names. The sections below are kept as they were, so that such a key stays quick.
 */
function canReuseBelowCaret(cached: LineState, now: LineState): boolean {
  const literal = cached.frame?.literal ?? now.frame?.literal;
  const isBalancedAgain = now.frame === null && cached.frame !== null;
  if (literal || isBalancedAgain) return sameState(cached, now);
  return true;
}

function summarise({ lines }: Chunk, start: LineState): ChunkSummary {
  let state = start;
  return new ChunkSummary(
    lines.map((text) => {
      const line = tokenizeLine(text, state);
      state = line.end;
      return line;
    }),
  );
}
