import { initialState } from "../../ruby/nesting.ts";
import { tokenizeLine } from "../../ruby/tokenize.ts";
import { TextDocument } from "../../text/document.ts";
import type { ChunkSummary } from "../outline/chunk-summary.ts";
import { summariseText } from "../outline/outline-reader.ts";
import { codeTokensOf, LONGEST_LINE } from "../outline/tokens.ts";
import { lexemesOf, type Lexeme } from "../prediction/lexemes.ts";
import { ngramsOf } from "../prediction/ngram-context.ts";
import { NgramCounts } from "../prediction/ngram-counts.ts";
import type { Task } from "../task.ts";
import { requiredPath } from "./script-paths.ts";

interface Script {
  readonly text: string;
  /** The paths that it names in `require_relative`. */
  readonly requires: readonly string[];
  /** Made when another script first needs its classes. */
  summaries?: ChunkSummary[];
}

const MAX_RELATED_SCRIPTS = 16;
const REQUIRE_RELATIVE = /require_relative[ (]*["']([^"'\n]+)/g;

/** A very long line is data, and would take too long for one step. */
const linesOf = (text: string) =>
  text.split(/\r\n?|\n/).map((line) => (line.length > LONGEST_LINE ? "" : line));

/** What completion has learned from the scripts around the open one. */
export class Project {
  readonly ngrams = new NgramCounts();
  /** Rises whenever the counts change. */
  version = 0;
  private readonly scripts = new Map<string, Script>();
  private related = { question: "", answer: [] as string[] };

  get paths(): string[] {
    return [...this.scripts.keys()];
  }

  /** Makes these texts, by path, the project's scripts. The task must be run to its end. */
  *update(texts: ReadonlyMap<string, string>): Task {
    for (const [path, { text }] of this.scripts) {
      if (texts.get(path) === text) continue;
      this.scripts.delete(path);
      this.related.question = "";
      yield* this.count(text, -1);
    }
    // Classes are wanted sooner than counts, so every script is known before any is counted.
    const added = [...texts].filter(([path]) => !this.scripts.has(path));
    for (const [path, text] of added) {
      const requires = [...text.matchAll(REQUIRE_RELATIVE)].map((match) =>
        requiredPath(path, match[1]),
      );
      this.scripts.set(path, { text, requires });
      this.related.question = "";
      yield;
    }
    for (const [, text] of added) yield* this.count(text, 1);
  }

  private *count(text: string, change: 1 | -1): Task {
    let start = initialState;
    let above: Lexeme[] = [];
    for (const lineText of linesOf(text)) {
      const line = tokenizeLine(lineText, start);
      const lexemes = lexemesOf(codeTokensOf(line));
      start = line.end;
      if (lexemes.length === 0) continue;
      this.ngrams.count(ngramsOf(lexemes, above, line.start.frame), change);
      this.version++;
      above = lexemes;
      yield;
    }
  }

  /**
   * The scripts that are loaded along with the one at `path`: those that it requires, those that
   * they require, and those that a script which requires it also does.
   */
  relatedScripts(path: string, requires: readonly string[]): readonly string[] {
    const question = [path, ...requires].join("\n");
    if (question === this.related.question) return this.related.answer;
    const siblings = [...this.scripts.values()].flatMap((script) =>
      script.requires.includes(path) ? script.requires : [],
    );
    const found = new Set([...requires.map((name) => requiredPath(path, name)), ...siblings]);
    for (const each of found) this.scripts.get(each)?.requires.forEach((next) => found.add(next));
    const answer = [...found].filter((each) => each !== path && this.scripts.has(each));
    this.related = { question, answer: answer.slice(0, MAX_RELATED_SCRIPTS) };
    return this.related.answer;
  }

  *summariesOf(path: string): Task<readonly ChunkSummary[]> {
    const script = this.scripts.get(path);
    if (!script || script.summaries) return script?.summaries ?? [];
    const summaries: ChunkSummary[] = [];
    for (const { lines } of TextDocument.from(linesOf(script.text).join("\n")).chunks) {
      summaries.push(yield* summariseText(lines, summaries[summaries.length - 1]?.end));
      yield;
    }
    script.summaries = summaries;
    return summaries;
  }
}
