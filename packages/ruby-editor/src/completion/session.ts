import type { EditorState } from "../commands/state.ts";
import { requiredNames } from "./candidates/core.ts";
import type { Caret } from "./context.ts";
import { Preamble, type LiveScope } from "./live-scope.ts";
import { OutlineReader, tokenizeUpTo } from "./outline/outline-reader.ts";
import { Outline, type Section } from "./outline/outline.ts";
import { corpusNgrams } from "./prediction/corpus-ngrams.ts";
import type { Sources } from "./prediction/evidence.ts";
import { FileNgrams } from "./prediction/file-ngrams.ts";
import type { Hypothesis } from "./prediction/hypothesis.ts";
import { predictNext, type Prediction } from "./prediction/next-lexeme.ts";
import { CORPUS_NGRAMS } from "./prediction/ngrams.generated.ts";
import { Project } from "./project/project.ts";
import type { Task } from "./task.ts";

export interface Surroundings {
  /** The file's path, in the same form as the project's. */
  readonly path?: string;
  readonly project?: Project;
  readonly live?: LiveScope;
}

const corpus = corpusNgrams(CORPUS_NGRAMS);

const MAX_KEPT_PREDICTIONS = 500;
const ROWS_BETWEEN_FILES = 50;
const NO_LINES: ReadonlySet<string> = new Set();

/** Completion in one file or field: its surroundings, and what is kept from key to key. */
export class CompletionSession {
  readonly path: string;
  readonly project: Project;
  readonly fileNgrams = new FileNgrams();
  readonly sources: Sources;
  private predicted = { version: 0, byLine: new Map<string, Prediction[]>() };
  private readonly reader = new OutlineReader();
  private readonly preamble: Preamble | undefined;

  constructor({ path = "", project = new Project(), live }: Surroundings = {}) {
    this.path = path;
    this.project = project;
    const { recent, near } = this.fileNgrams;
    this.sources = { recent: recent.counts, file: near.counts, project: project.ngrams, corpus };
    this.preamble = live && new Preamble(live);
  }

  get isPrompt(): boolean {
    return this.preamble !== undefined;
  }

  /** Reads whatever is new around the caret. After an ordinary key that is one line. */
  *read(entry: EditorState): Task<Caret> {
    const { path, preamble } = this;
    if (preamble) yield* tokenizeUpTo(preamble.state.syntax, preamble.state.document.lineCount - 1);
    const state = preamble?.around(entry) ?? entry;
    const { row, column } = state.document.positionAt(state.selection.head);
    const own = new Outline(yield* this.reader.sectionsAround(state, row));
    const related = yield* this.relatedSections(own, state.document.lineCount);
    const outline = related.length > 0 ? new Outline([...own.sections, ...related]) : own;
    const caret = { state, path, outline, row, column };
    yield* this.fileNgrams.follow(caret, preamble?.declarations ?? NO_LINES);
    return caret;
  }

  /** From one key to the next the search meets mostly the same hypotheses, so their answers are kept. */
  predictAfter(at: Hypothesis): readonly Prediction[] {
    const version = this.project.version + this.fileNgrams.version;
    const isStale =
      version !== this.predicted.version || this.predicted.byLine.size > MAX_KEPT_PREDICTIONS;
    if (isStale) this.predicted = { version, byLine: new Map() };
    const line = at.origin.textBefore + at.text;
    const predictions = this.predicted.byLine.get(line) ?? predictNext(this.sources, at);
    this.predicted.byLine.set(line, predictions);
    return predictions;
  }

  private *relatedSections(own: Outline, firstRow: number): Task<Section[]> {
    const sections: Section[] = [];
    let row = firstRow;
    for (const path of this.project.relatedScripts(
      this.path,
      requiredNames(own, "require_relative"),
    )) {
      const summaries = yield* this.project.summariesOf(path);
      const lineCount = summaries.reduce((sum, { lines }) => sum + lines.length, 0);
      // Ranking favours names on nearby rows, and another script's are not near.
      row += ROWS_BETWEEN_FILES;
      const file = { path, first: row, last: row + lineCount - 1 };
      for (const summary of summaries) {
        sections.push({ summary, row, file });
        row += summary.lines.length;
      }
    }
    return sections;
  }
}
