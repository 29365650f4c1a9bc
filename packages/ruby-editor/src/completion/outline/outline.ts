import type { LineSyntax } from "../../ruby/tokenize.ts";
import { ChunkSummary, NO_LINE, type CodeLine } from "./chunk-summary.ts";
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

/** The rows of an outline that one file fills. Only a required script has a path. */
export interface FileRows {
  readonly path?: string;
  readonly first: number;
  readonly last: number;
}

export interface Section {
  readonly summary: ChunkSummary;
  readonly row: number;
  readonly file: FileRows;
}

/**
 * The code around the caret, as tokens to walk over and names to look up. The scripts that the
 * file requires follow it, on rows past its end.
 */
export class Outline {
  /** In the order of their rows. The caret's line is a section of its own. */
  readonly sections: readonly Section[];
  private current = 0;
  private readonly usesByStem = new Map<string, LocatedUse[]>();

  constructor(sections: readonly Section[]) {
    this.sections = sections;
  }

  /** The outline as it would be if the caret's line read `line`. */
  withCaretLine(row: number, line: LineSyntax): Outline {
    const summary = new ChunkSummary([line]);
    return new Outline(this.sections.map((old) => (old.row === row ? { ...old, summary } : old)));
  }

  line(row: number): CodeLine {
    const section = this.nearestSection(row);
    return section.summary.lines[row - section.row] ?? NO_LINE;
  }

  token(place: Place): CodeToken {
    return this.line(rowOf(place)).tokens[place % ROW] ?? NO_TOKEN;
  }

  fileAt(place: Place): FileRows {
    return this.nearestSection(rowOf(place)).file;
  }

  previous(place: Place): Place {
    if (place % ROW > 0) return place - 1;
    const { first } = this.fileAt(place);
    for (let row = rowOf(place) - 1; row >= first; row--) {
      const { length } = this.line(row).tokens;
      if (length > 0) return placeAt(row, length - 1);
    }
    return NOWHERE;
  }

  next(place: Place): Place {
    if (place === NOWHERE) return NOWHERE;
    if (this.token(place + 1) !== NO_TOKEN) return place + 1;
    const { last } = this.fileAt(place);
    for (let row = rowOf(place) + 1; row <= last; row++) {
      if (this.line(row).tokens.length > 0) return placeAt(row, 0);
    }
    return NOWHERE;
  }

  /** Every use of a name, under any spelling, in reading order. */
  usesOf(stem: string): readonly LocatedUse[] {
    const known = this.usesByStem.get(stem);
    if (known) return known;
    const all: LocatedUse[] = [];
    for (let index = 0; index < this.sections.length; index++) {
      const { summary, row } = this.sections[index];
      summary.usesOf(stem)?.forEach(({ use, line }) => {
        all.push({ use, place: placeAt(row + line, use.index) });
      });
    }
    this.usesByStem.set(stem, all);
    return all;
  }

  private nearestSection(row: number): Section {
    const { sections } = this;
    let index = this.current;
    while (index > 0 && row < sections[index].row) index--;
    while (index + 1 < sections.length && row >= sections[index + 1].row) index++;
    this.current = index;
    return sections[index];
  }
}
