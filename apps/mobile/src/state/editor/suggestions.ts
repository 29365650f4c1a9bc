import { observable, observe, opaqueObject } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import type { EditorState } from "@workbench/ruby-editor";
import {
  acceptSuggestion,
  complete,
  CompletionSession,
  finish,
  subjectOf,
  type Completions,
  type Hint,
  type LiveScope,
  type Suggestion,
} from "@workbench/ruby-editor/completion";

import { runInSlices } from "@/lib/editor/run-in-slices";

import { fileById } from "../files/file-index";
import { followProject, learnedProject } from "./learned-project";
import { readAhead } from "./read-ahead";
import { explain } from "./reference";
import type { EditorSession } from "./session";

const NOTHING: Completions = { suggestions: [] };
const NO_SCOPE: LiveScope = { variables: [], methods: [] };
/** A browser reports a tap a moment after the finger has lifted. */
const RELEASE_MS = 60;
/** A prompt's field is empty just after an entry was sent, and the answer should be drawn first. */
const EMPTY_PROMPT_DELAY_MS = 100;

/** The chips and the signature of one editor session. They are worked out after a key is painted. */
class Suggester {
  /** These two change only when what they show does. */
  readonly chips$ = observable(opaqueObject({ labels: [] as string[] }));
  readonly hint$ = observable(opaqueObject<{ hint?: Hint }>({}));
  private readonly session: EditorSession;
  private completion = new CompletionSession();
  private latest: { state?: EditorState; completions: Completions } = { completions: NOTHING };
  private abandonWork = () => {};
  /** The label of the chip that a finger is on. */
  private held: string | undefined;
  /** Set once a chip with nothing to explain has been held, which then counts as a slow tap. */
  private acceptsOnRelease = false;
  private releaseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(session: EditorSession) {
    this.session = session;
  }

  /** Follows the session until the returned function is called. */
  start(live: LiveScope = NO_SCOPE): () => void {
    const { fileId, painted$ } = this.session;
    this.completion = new CompletionSession({ live });
    const firstTime = setTimeout(() => this.refresh());
    const stops = [
      observe(() => this.moveTo(fileById(fileId)?.path)),
      followProject(fileId, () => this.refresh()),
      painted$.onChange(() => this.session.view.state !== this.latest.state && this.refresh()),
      readAhead(this.session),
    ];
    return () => {
      clearTimeout(firstTime);
      for (const stop of [...stops, this.abandonWork]) stop();
      this.latest = { completions: NOTHING };
      this.letGo();
    };
  }

  /** The chips stay as they are while a finger is on one. */
  hold(label: string): void {
    clearTimeout(this.releaseTimer);
    this.held = label;
    this.acceptsOnRelease = false;
  }

  release(label: string): void {
    if (label !== this.held) return;
    if (this.acceptsOnRelease) this.accept(label);
    else this.releaseTimer = setTimeout(() => this.letGo(), RELEASE_MS);
  }

  accept(label: string): void {
    const suggestion = this.find(label);
    this.letGo();
    if (suggestion) this.session.press((state) => acceptSuggestion(state, suggestion));
  }

  explain(label: string): void {
    const suggestion = this.find(label);
    const subject = suggestion && subjectOf(this.session.view.state, suggestion, this.completion);
    // A prompt has no file in which to show a definition.
    if (subject && (this.session.fileId || !subject.definition)) explain(this.session, subject);
    else this.acceptsOnRelease = true;
  }

  private moveTo(path: string | undefined): void {
    if (path === undefined || path === this.completion.path) return;
    this.completion = new CompletionSession({ path, project: learnedProject });
  }

  /** The bar may be a key behind the text, and then the chip is looked up again. */
  private find(label: string): Suggestion | undefined {
    const { state } = this.session.view;
    this.abandonWork();
    if (state !== this.latest.state) {
      this.latest = { state, completions: finish(complete(state, this.completion)) };
    }
    return this.latest.completions.suggestions.find((each) => each.label === label);
  }

  private refresh(): void {
    const { state } = this.session.view;
    this.abandonWork();
    if (this.session.fileId || state.document.length > 0) return this.compute(state);
    const timer = setTimeout(() => this.compute(state), EMPTY_PROMPT_DELAY_MS);
    this.abandonWork = () => clearTimeout(timer);
  }

  private compute(state: EditorState): void {
    this.abandonWork = runInSlices(complete(state, this.completion), (completions) => {
      this.latest = { state, completions };
      this.publish();
    });
  }

  private letGo(): void {
    this.held = undefined;
    this.publish();
  }

  private publish(): void {
    const { suggestions, hint } = this.latest.completions;
    if (JSON.stringify(hint) !== JSON.stringify(this.hint$.peek().hint)) {
      this.hint$.set(opaqueObject({ hint }));
    }
    const labels = suggestions.map(({ label }) => label);
    const isSame = labels.join("\n") === this.chips$.peek().labels.join("\n");
    if (!isSame && this.held === undefined) this.chips$.set(opaqueObject({ labels }));
  }
}

const suggesters = new WeakMap<EditorSession, Suggester>();

export function suggesterOf(session: EditorSession): Suggester {
  const suggester = suggesters.get(session) ?? new Suggester(session);
  suggesters.set(session, suggester);
  return suggester;
}

export const useChipLabels = (session: EditorSession): string[] =>
  useSelector(() => suggesterOf(session).chips$.get().labels);

export const useHint = (session: EditorSession): Hint | undefined =>
  useSelector(() => suggesterOf(session).hint$.get().hint);
