import { applyEdit, type Change, type EditorState } from "@workbench/ruby-editor";

import { isTypingAfter } from "@/lib/editor/is-typing";

import type { Mark } from "./marks";
import { askParser } from "./parser";
import type { EditorSession, EditorView } from "./session";

/** With the parser's own time, a problem shows within 300 ms of the last key. */
const PAUSE_MS = 120;

/** A fix holds only for the text that it was worked out for. */
type ProblemMark = Mark & { fix?: { change: Change; document: EditorState["document"] } };

export const problemIn = (view: EditorView): ProblemMark | undefined => view.marks.problem[0];

export function fixProblem(session: EditorSession): void {
  const fix = problemIn(session.view)?.fix;
  if (fix?.document !== session.view.state.document) return;
  session.dispatch((state) => applyEdit(state, { changes: [fix.change] }));
}

/** Keeps the session's first problem marked, until the returned function is called. */
export function watchProblems(session: EditorSession): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let lastState = session.view.state;
  let isTyping = false;
  let isChecking = false;
  let checked: ReturnType<typeof subject> | undefined;

  /** What the answer depends on. */
  function subject() {
    const { document, selection } = session.view.state;
    return { document, caret: isTyping ? selection.head : undefined };
  }

  function isUpToDate(): boolean {
    const { document, caret } = subject();
    // Moving the caret to a problem must not make it count as still being typed.
    return document === checked?.document && (caret === checked.caret || !!problemIn(session.view));
  }

  async function check(): Promise<void> {
    if (isChecking || isUpToDate()) return;
    const { document, caret } = (checked = subject());
    const shownAt = problemIn(session.view)?.from;
    isChecking = true;
    const { problem } = await askParser(session, {
      about: "problem",
      typing: caret === undefined ? undefined : { caret, shownAt },
    });
    isChecking = false;
    if (document === session.view.state.document && (problem || problemIn(session.view))) {
      const fix = problem?.fix && { change: problem.fix, document };
      const marks: ProblemMark[] = problem ? [{ ...problem, fix }] : [];
      session.setMarks("problem", marks);
    }
    if (!isUpToDate()) checkAfterPause();
  }

  function checkAfterPause(): void {
    clearTimeout(timer);
    timer = setTimeout(check, PAUSE_MS);
  }

  const stopPaints = session.painted$.onChange(() => {
    const { state, focused } = session.view;
    isTyping = focused && isTypingAfter(lastState, state, isTyping);
    lastState = state;
    checkAfterPause();
  });
  checkAfterPause();
  return () => {
    stopPaints();
    clearTimeout(timer);
  };
}
