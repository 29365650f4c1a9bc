import {
  applyEdit,
  blockMissingEnd,
  goToRow,
  offerRepair,
  selectedText,
  selectionSpan,
} from "@workbench/ruby-editor";

import { notify } from "../messages/notices";
import { startRun } from "../run/run";
import type { RunRequest } from "../run/run-session";
import type { EditorSession } from "./session";

/** Runs the text on screen, saved or not, and marks the line on which it fails. */
async function start(session: EditorSession, what: Pick<RunRequest, "code" | "selectionLine">) {
  const { owner, fileId } = session;
  const { document } = session.view.state;
  session.keyboard?.hide();
  const run = await startRun({ ...what, owner, sourceFileId: fileId });
  if (!run) return;
  session.set({ error: null });

  const { failure } = await run.result;
  const { state } = session.view;
  if (!failure || state.document !== document) return;
  const { cause, places, message } = failure;
  const fileName = run.project.pathOf(fileId);
  const line = places.find(({ path }) => path === fileName)?.line;
  const fileDoesNotParse =
    cause === "syntax" && !what.selectionLine && places[0]?.path === fileName;
  const openBlock = (fileDoesNotParse && blockMissingEnd(state.syntax)) || undefined;
  session.set({
    error: line ? { row: Math.min(line, document.lineCount) - 1, message, openBlock } : null,
    repair: offerRepair(state, { from: 0, to: document.length }),
  });
}

export function runFile(session: EditorSession): void {
  void start(session, { code: session.view.state.document.toString() });
}

export function runSelection(session: EditorSession): void {
  const { state } = session.view;
  const code = selectedText(state);
  if (code.trim() === "") return notify("Select code first");
  const { row } = state.document.positionAt(selectionSpan(state.selection).from);
  void start(session, { code, selectionLine: row + 1 });
}

/** Lines count from 1. */
export function jumpToLine(session: EditorSession, line: number): void {
  session.press((state) => goToRow(state, line - 1));
}

export function acceptRepair(session: EditorSession): void {
  const { repair } = session.view;
  if (repair) session.dispatch((state) => applyEdit(state, repair.edit));
}
