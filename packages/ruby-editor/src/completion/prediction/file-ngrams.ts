import type { Token } from "../../ruby/token.ts";
import type { Caret } from "../context.ts";
import type { ChunkSummary, CodeLine } from "../outline/chunk-summary.ts";
import type { Task } from "../task.ts";
import { lexemesOf, type Lexeme } from "./lexemes.ts";
import { ngramsOf, type Ngram } from "./ngram-context.ts";
import { NgramCounts } from "./ngram-counts.ts";

const LINES_ABOVE = 200;
const LINES_BELOW = 100;
const RECENT_LINES = 4;

interface CountedLine {
  readonly code: CodeLine;
  readonly above: CodeLine | undefined;
}

const lexemeCache = new WeakMap<readonly Token[], Lexeme[]>();

function lexemesOfLine(line: CodeLine | undefined): readonly Lexeme[] {
  if (!line) return [];
  const lexemes = lexemeCache.get(line.syntax.tokens) ?? lexemesOf(line.tokens);
  lexemeCache.set(line.syntax.tokens, lexemes);
  return lexemes;
}

/** Counts of a set of lines that changes a little at a time. */
class LineWindow {
  readonly counts = new NgramCounts();
  /** By the text of the line and of the one above it, with one entry for each time that it occurs. */
  private readonly counted = new Map<string, Ngram[][]>();

  *moveTo(lines: readonly CountedLine[]): Task {
    const wanted = new Map<string, number>();
    for (const { code, above } of lines) {
      const id = `${above?.syntax.text}\n${code.syntax.text}`;
      const times = (wanted.get(id) ?? 0) + 1;
      wanted.set(id, times);
      const entries = this.counted.get(id) ?? [];
      if (entries.length >= times) continue;
      const ngrams = ngramsOf(lexemesOfLine(code), lexemesOfLine(above), code.syntax.start.frame);
      this.counts.count(ngrams, 1);
      this.counted.set(id, [...entries, ngrams]);
      yield;
    }
    for (const [id, entries] of this.counted) {
      const surplus = entries.splice(wanted.get(id) ?? 0);
      if (surplus.length === 0) continue;
      for (const ngrams of surplus) this.counts.count(ngrams, -1);
      if (entries.length === 0) this.counted.delete(id);
      yield;
    }
  }
}

/** N-grams of the lines around the caret, without the caret's own. */
export class FileNgrams {
  readonly near = new LineWindow();
  /** The last few lines, which the next one often resembles. */
  readonly recent = new LineWindow();
  /** The nearest line of code above the caret's. */
  lineAbove: readonly Lexeme[] = [];
  /** Rises whenever a line other than the caret's changes. */
  version = 0;
  private countedFrom: readonly (ChunkSummary | null)[] = [];

  /** `skipped` are lines that the user did not write. */
  *follow({ outline, row, state }: Caret, skipped: ReadonlySet<string>): Task {
    const summaries = outline.sections.map((section) =>
      section.row === row ? null : section.summary,
    );
    const { countedFrom } = this;
    const isCurrent =
      summaries.length === countedFrom.length &&
      summaries.every((each, at) => each === countedFrom[at]);
    if (isCurrent) return;
    this.countedFrom = [];
    this.version++;

    const lines: CountedLine[] = [];
    const addRows = (first: number, last: number) => {
      for (let at = first; at <= last; at++) {
        const code = outline.line(at);
        if (code.tokens.length === 0 || skipped.has(code.syntax.text)) continue;
        lines.push({ code, above: lines[lines.length - 1]?.code });
      }
    };
    addRows(Math.max(0, row - LINES_ABOVE), row - 1);
    this.lineAbove = lexemesOfLine(lines[lines.length - 1]?.code);
    yield* this.recent.moveTo(lines.slice(-RECENT_LINES));
    addRows(row + 1, Math.min(row + LINES_BELOW, state.document.lineCount - 1));
    yield* this.near.moveTo(lines);
    this.countedFrom = summaries;
  }
}
