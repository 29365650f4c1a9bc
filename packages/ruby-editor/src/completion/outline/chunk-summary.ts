import { depthOf, type LineState } from "../../ruby/nesting.ts";
import type { LineSyntax } from "../../ruby/tokenize.ts";
import { codeTokensOf, type CodeToken } from "./tokens.ts";
import { usesOf, type Use } from "./uses.ts";

export interface CodeLine {
  readonly tokens: readonly CodeToken[];
  readonly uses: readonly Use[];
  /** The least depth of nesting on the line, by which a search for an opener or closer skips it. */
  readonly shallowest: number;
}

/** A use and the row that it is on, counted from the top of its summary. */
export interface ChunkUse {
  readonly use: Use;
  readonly line: number;
}

const codeLines = new WeakMap<LineSyntax, CodeLine>();

export function codeLineOf(line: LineSyntax): CodeLine {
  let code = codeLines.get(line);
  if (!code) {
    const tokens = codeTokensOf(line);
    let shallowest = depthOf(line.start);
    for (const { closes } of tokens)
      if (closes) shallowest = Math.min(shallowest, closes.depth - 1);
    codeLines.set(line, (code = { tokens, uses: usesOf(tokens), shallowest }));
  }
  return code;
}

/** What one chunk of the document holds. It lasts until a line of that chunk is edited. */
export class ChunkSummary {
  readonly start: LineState;
  readonly end: LineState;
  readonly lines: readonly CodeLine[];
  private stems: Map<string, ChunkUse[]> | undefined;
  private groups: Map<string, ChunkUse[]> | undefined;
  private distinct: Map<string, ChunkUse[]> | undefined;

  constructor(lines: readonly LineSyntax[]) {
    this.start = lines[0].start;
    this.end = lines[lines.length - 1].end;
    this.lines = lines.map(codeLineOf);
  }

  usesOf(stem: string): readonly ChunkUse[] | undefined {
    if (!this.stems) {
      this.stems = new Map();
      for (let line = 0; line < this.lines.length; line++) {
        for (const use of this.lines[line].uses) addToGroup(this.stems, use.stem, { use, line });
      }
    }
    return this.stems.get(stem);
  }

  /** Every use of the names that start with a letter. "." has what can follow a dot, and "*" what needs none. */
  usesInGroup(key: string): readonly ChunkUse[] | undefined {
    if (!this.groups) {
      this.groups = new Map();
      for (let line = 0; line < this.lines.length; line++) {
        for (const use of this.lines[line].uses) {
          const entry = { use, line };
          const isCalled = use.spelling[0] === ".";
          addToGroup(this.groups, use.initial, entry);
          if (isCalled || declaresMethod(use) || /^[A-Z]/.test(use.stem))
            addToGroup(this.groups, ".", entry);
          if (!isCalled) addToGroup(this.groups, "*", entry);
        }
      }
    }
    return this.groups.get(key);
  }

  /**
   * The declarations and one reading of each name that starts with `initial`.
   * With no initial, just the methods and attributes that the summary declares.
   */
  distinctUses(initial: string): readonly ChunkUse[] | undefined {
    if (!this.distinct) {
      this.distinct = new Map();
      const read = new Set<string>();
      for (let line = 0; line < this.lines.length; line++) {
        for (const use of this.lines[line].uses) {
          if (use.role === "read") {
            if (read.has(use.spelling)) continue;
            read.add(use.spelling);
          }
          addToGroup(this.distinct, use.initial, { use, line });
          if (declaresMethod(use)) addToGroup(this.distinct, "", { use, line });
        }
      }
    }
    return this.distinct.get(initial);
  }
}

export function declaresMethod({ role }: Use): boolean {
  return role === "method" || role === "classMethod" || role === "attribute";
}

function addToGroup(groups: Map<string, ChunkUse[]>, key: string, entry: ChunkUse): void {
  const group = groups.get(key);
  if (group) group.push(entry);
  else groups.set(key, [entry]);
}
