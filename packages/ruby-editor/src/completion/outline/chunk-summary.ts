import { depthOf, initialState, type LineState } from "../../ruby/nesting.ts";
import { tokenizeLine, type LineSyntax } from "../../ruby/tokenize.ts";
import { addTo } from "../groups.ts";
import { codeTokensOf, type CodeToken } from "./tokens.ts";
import { usesOf, type Use } from "./uses.ts";

export interface CodeLine {
  readonly syntax: LineSyntax;
  readonly tokens: readonly CodeToken[];
  readonly uses: readonly Use[];
  /** The least depth of nesting on the line, by which a search for an opener or closer skips it. */
  readonly shallowest: number;
}

/** A use and the line that it is on, counted from the top of its chunk. */
interface ChunkUse {
  readonly use: Use;
  readonly line: number;
}

const codeLines = new WeakMap<LineSyntax, CodeLine>();

export function codeLineOf(syntax: LineSyntax): CodeLine {
  const known = codeLines.get(syntax);
  if (known) return known;
  const tokens = codeTokensOf(syntax);
  let shallowest = depthOf(syntax.start);
  for (const { closes } of tokens) if (closes) shallowest = Math.min(shallowest, closes.depth - 1);
  const line = { syntax, tokens, uses: usesOf(tokens), shallowest };
  codeLines.set(syntax, line);
  return line;
}

export const NO_LINE = codeLineOf(tokenizeLine("", initialState));

/** Groups of uses besides those by initial: what can follow a dot, and what needs no dot. */
export const MEMBERS = ".";
export const BARE_NAMES = "*";

/** The tokens and names of a run of lines. It lasts until one of those lines is edited. */
export class ChunkSummary {
  readonly start: LineState;
  readonly end: LineState;
  readonly lines: readonly CodeLine[];
  private readonly byStem = new Map<string, ChunkUse[]>();
  private readonly byGroup = new Map<string, ChunkUse[]>();
  private readonly distinct = new Map<string, ChunkUse[]>();

  constructor(lines: readonly LineSyntax[]) {
    this.start = lines[0].start;
    this.end = lines[lines.length - 1].end;
    this.lines = lines.map(codeLineOf);
    const read = new Set<string>();
    this.lines.forEach(({ uses }, line) => uses.forEach((use) => this.index({ use, line }, read)));
  }

  private index(entry: ChunkUse, read: Set<string>): void {
    const { use } = entry;
    const isCalled = use.spelling[0] === ".";
    const isConstant = use.stem[0] !== use.initial;
    addTo(this.byStem, use.stem, entry);
    addTo(this.byGroup, use.initial, entry);
    if (isCalled || isConstant || declaresMethod(use)) addTo(this.byGroup, MEMBERS, entry);
    if (!isCalled) addTo(this.byGroup, BARE_NAMES, entry);
    if (isExported(use)) addTo(this.distinct, "", entry);
    if (use.role !== "read" || !read.has(use.spelling)) addTo(this.distinct, use.initial, entry);
    if (use.role === "read") read.add(use.spelling);
  }

  /** Whether it was made from exactly these lines. */
  holds(texts: readonly string[]): boolean {
    const { lines } = this;
    return (
      texts.length === lines.length && texts.every((text, at) => text === lines[at].syntax.text)
    );
  }

  usesOf(stem: string): readonly ChunkUse[] | undefined {
    return this.byStem.get(stem);
  }

  /** `group` is a name's initial, `MEMBERS` or `BARE_NAMES`. */
  usesInGroup(group: string): readonly ChunkUse[] | undefined {
    return this.byGroup.get(group);
  }

  /**
   * The declarations and one read of each name that starts with `initial`.
   * With no initial, just the declarations that other scripts can refer to.
   */
  distinctUses(initial: string): readonly ChunkUse[] | undefined {
    return this.distinct.get(initial);
  }
}

export function declaresMethod({ role }: Use): boolean {
  return role === "method" || role === "classMethod" || role === "attribute";
}

/** Whether another script that requires this one can refer to what `use` declares. */
export function isExported(use: Use): boolean {
  const isGlobal = use.role === "assigned" && /^[A-Z$]/.test(use.spelling);
  return isGlobal || use.role === "class" || declaresMethod(use);
}
