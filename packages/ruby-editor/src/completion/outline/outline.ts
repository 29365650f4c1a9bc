import type { EditorState } from "../../commands/state.ts";
import { sameState, type LineState } from "../../ruby/nesting.ts";
import { tokenizeLine } from "../../ruby/tokenize.ts";
import type { Chunk } from "../../text/document.ts";
import { Page, type CodeLine } from "./page.ts";
import { EDGE, type Piece } from "./pieces.ts";
import type { Use } from "./uses.ts";

/** A row and a piece of it in one number, so that places compare in reading order. */
export type Place = number;

const ROW = 4096;
export const NOWHERE: Place = -1;
export const placeAt = (row: number, index: number): Place => row * ROW + index;
export const rowOf = (place: Place): number => Math.floor(place / ROW);
export const indexOf = (place: Place): number => place % ROW;

export interface Found {
  readonly use: Use;
  readonly place: Place;
}

/** How many lines each way from the caret are read. */
export const REACH = 2000;

const NO_LINE: CodeLine = { pieces: [], uses: [], shallowest: 0 };
const pageCache = new WeakMap<Chunk, Page>();

/** The code around the caret, as pieces to walk over and names to look up. */
export class Outline {
  readonly pages: { readonly page: Page; readonly row: number }[] = [];
  readonly firstRow: number;
  readonly lastRow: number;
  private current = 0;
  private readonly found = new Map<string, Found[]>();

  constructor({ document, syntax }: Pick<EditorState, "document" | "syntax">, caretRow: number) {
    const own = document.chunkIndex(caretRow);
    const last = document.chunkIndex(caretRow + REACH);
    for (let index = document.chunkIndex(Math.max(0, caretRow - REACH)); index <= last; index++) {
      const chunk = document.chunks[index];
      const row = document.chunkRows[index];
      let page = pageCache.get(chunk);
      if (index <= own) {
        if (!page || !sameState(page.start, syntax.line(row).start)) {
          page = new Page(chunk.lines.map((_, line) => syntax.line(row + line)));
        }
      } else {
        const start = this.pages[this.pages.length - 1].page.end;
        const fits = index === own + 1 ? namesSurvive : sameState;
        if (!page || !fits(page.start, start)) page = readPage(chunk, start);
      }
      pageCache.set(chunk, page);
      this.pages.push({ page, row });
    }
    this.firstRow = this.pages[0].row;
    this.lastRow = document.chunkRows[last] + document.chunks[last].lines.length - 1;
  }

  line(row: number): CodeLine {
    if (row < this.firstRow || row > this.lastRow) return NO_LINE;
    let shelf = this.pages[this.current];
    while (row < shelf.row) shelf = this.pages[--this.current];
    while (row >= shelf.row + shelf.page.lines.length) shelf = this.pages[++this.current];
    return shelf.page.lines[row - shelf.row];
  }

  piece(place: Place): Piece {
    return this.line(rowOf(place)).pieces[place % ROW] ?? EDGE;
  }

  previous(place: Place): Place {
    if (place % ROW > 0) return place - 1;
    for (let row = rowOf(place) - 1; row >= this.firstRow; row--) {
      const { length } = this.line(row).pieces;
      if (length > 0) return placeAt(row, length - 1);
    }
    return NOWHERE;
  }

  next(place: Place): Place {
    if (place === NOWHERE) return NOWHERE;
    if (this.piece(place + 1) !== EDGE) return place + 1;
    for (let row = rowOf(place) + 1; row <= this.lastRow; row++) {
      if (this.line(row).pieces.length > 0) return placeAt(row, 0);
    }
    return NOWHERE;
  }

  /** Every use of a name, under any spelling, in reading order. */
  usesOf(stem: string): readonly Found[] {
    let all = this.found.get(stem);
    if (all) return all;
    this.found.set(stem, (all = []));
    for (const { page, row } of this.pages) {
      for (const { use, line } of page.usesOf(stem) ?? []) {
        all.push({ use, place: placeAt(row + line, use.index) });
      }
    }
    return all;
  }
}

/**
 * Half-typed code leaves a block or bracket open, which changes the depth of every line below but
 * none of its names. The pages below are kept as they were, so that such a key stays quick.
 */
function namesSurvive(cached: LineState, now: LineState): boolean {
  const literal = cached.frame?.literal ?? now.frame?.literal;
  return !literal && (now.frame !== null || cached.frame === null) ? true : sameState(cached, now);
}

function readPage({ lines }: Chunk, start: LineState): Page {
  let state = start;
  return new Page(
    lines.map((text) => {
      const line = tokenizeLine(text, state);
      state = line.end;
      return line;
    }),
  );
}
