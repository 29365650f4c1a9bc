import { depthOf, type LineState } from "../../ruby/nesting.ts";
import type { LineSyntax } from "../../ruby/tokenize.ts";
import { piecesOf, type Piece } from "./pieces.ts";
import { usesOf, type Use } from "./uses.ts";

export interface CodeLine {
  readonly pieces: readonly Piece[];
  readonly uses: readonly Use[];
  /** The least depth of nesting on the line, by which a search for an opener or closer skips it. */
  readonly shallowest: number;
}

/** A use and the row that it is on, counted from the top of its page. */
export interface PageUse {
  readonly use: Use;
  readonly line: number;
}

const codeLines = new WeakMap<LineSyntax, CodeLine>();

export function codeLineOf(line: LineSyntax): CodeLine {
  let code = codeLines.get(line);
  if (!code) {
    const pieces = piecesOf(line);
    let shallowest = depthOf(line.start);
    for (const { closes } of pieces)
      if (closes) shallowest = Math.min(shallowest, closes.depth - 1);
    codeLines.set(line, (code = { pieces, uses: usesOf(pieces), shallowest }));
  }
  return code;
}

/** What one chunk of the document holds. It lasts until a line of that chunk is edited. */
export class Page {
  readonly start: LineState;
  readonly end: LineState;
  readonly lines: readonly CodeLine[];
  private stems: Map<string, PageUse[]> | undefined;
  private shelves: Map<string, PageUse[]> | undefined;
  private digests: Map<string, PageUse[]> | undefined;

  constructor(lines: readonly LineSyntax[]) {
    this.start = lines[0].start;
    this.end = lines[lines.length - 1].end;
    this.lines = lines.map(codeLineOf);
  }

  usesOf(stem: string): readonly PageUse[] | undefined {
    if (!this.stems) {
      this.stems = new Map();
      for (let line = 0; line < this.lines.length; line++) {
        for (const use of this.lines[line].uses) file(this.stems, use.stem, { use, line });
      }
    }
    return this.stems.get(stem);
  }

  /** Every use of the names that start with a letter. "." has what can follow a dot, and "*" what needs none. */
  shelf(key: string): readonly PageUse[] | undefined {
    if (!this.shelves) {
      this.shelves = new Map();
      for (let line = 0; line < this.lines.length; line++) {
        for (const use of this.lines[line].uses) {
          const entry = { use, line };
          const isCalled = use.spelling[0] === ".";
          file(this.shelves, use.initial, entry);
          if (isCalled || declaresMethod(use) || /^[A-Z]/.test(use.stem))
            file(this.shelves, ".", entry);
          if (!isCalled) file(this.shelves, "*", entry);
        }
      }
    }
    return this.shelves.get(key);
  }

  /**
   * The declarations and one reading of each name that starts with `initial`.
   * With no initial, just the methods and attributes that the page declares.
   */
  digest(initial: string): readonly PageUse[] | undefined {
    if (!this.digests) {
      this.digests = new Map();
      const read = new Set<string>();
      for (let line = 0; line < this.lines.length; line++) {
        for (const use of this.lines[line].uses) {
          if (use.role === "read" && read.size === read.add(use.spelling).size) continue;
          file(this.digests, use.initial, { use, line });
          if (declaresMethod(use)) file(this.digests, "", { use, line });
        }
      }
    }
    return this.digests.get(initial);
  }
}

export function declaresMethod({ role }: Use): boolean {
  return role === "method" || role === "classMethod" || role === "attribute";
}

function file(shelves: Map<string, PageUse[]>, key: string, entry: PageUse): void {
  const shelf = shelves.get(key);
  if (shelf) shelf.push(entry);
  else shelves.set(key, [entry]);
}
