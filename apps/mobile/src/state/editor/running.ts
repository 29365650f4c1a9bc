import {
  applyEdit,
  offerRepair,
  selectionSpan,
  type Span,
  type TextVersion,
} from "@workbench/ruby-editor";
import { selectionAdvice } from "@workbench/ruby-editor/problems";
import type { Place, RunFailure } from "@workbench/ruby-runtime";

import { followSelection } from "@/lib/console/follow-selection";
import { innermostPerFile } from "@/lib/console/places";
import { explain, Refusal } from "@/lib/refusal";

import { readText } from "../files/file-actions";
import { fileById } from "../files/file-index";
import { notify } from "../messages/notices";
import { openConsole } from "../run/console";
import { startRun } from "../run/run";
import type { RunRequest, RunSession } from "../run/run-session";
import { sessionOf, snapshotOpenFiles, unsavedText } from "./open-files";
import type { EditorSession } from "./session";
import { clearMarks, markLine, showLine } from "./show-file";

type Code = Pick<RunRequest, "code" | "selection" | "selectionLine">;

/** Runs code that may come from an open file, and marks the lines on which it fails. */
async function start(request: RunRequest): Promise<void> {
  const asOf = snapshotOpenFiles();
  const run = await startRun({ ...request, asOf }, { silent: request.opensPrompt });
  if (!run) return;
  clearMarks("error");

  const { failure } = await run.result;
  if (failure) markFailure(run, failure);
  const session = sessionOf(request.sourceFileId ?? "");
  if (!session) return;
  const { state } = session.view;
  const wasEdited = state.document !== asOf.get(session.fileId)?.document;
  if (wasEdited) run.endReplay();
  else if (failure) session.set({ repair: offerRepair(state, wholeOf(state)) });
}

function markFailure(run: RunSession, { places, suspect, message }: RunFailure): void {
  const cause = suspect && places[0] ? [{ ...places[0], line: suspect.line }] : [];
  for (const place of innermostPerFile([...cause, ...places])) {
    const line = run.lineAt(place);
    if (line) markLine(line, { kind: "error", message });
  }
}

/** Puts the caret and a mark on a line that a run names, with the run's console beside it. */
export async function showFailedLine(run: RunSession, place: Place, message?: string) {
  const line = run.lineAt(place);
  if (!line) return;
  await showLine(line, { mark: { kind: "error", message }, focus: true });
  const session = sessionOf(line.fileId);
  if (session) openConsole(session.owner);
}

/** A selection fails for reasons of its own, such as a variable that is set above it. */
export function adviceFor(failure: RunFailure, request: RunRequest): string | undefined {
  const { selection, code, asOf, sourceFileId = "" } = request;
  const document = asOf?.get(sourceFileId)?.document;
  if (!selection || !document) return failure.help;
  const rest = document.slice(0, selection.from) + document.slice(selection.to, document.length);
  return selectionAdvice(failure.message, { selected: code, rest }) ?? failure.help;
}

const wholeOf = ({ document }: TextVersion): Span => ({ from: 0, to: document.length });

function selectedCode({ document }: TextVersion, selection: Span): Code {
  const code = document.slice(selection.from, selection.to);
  return { code, selection, selectionLine: document.positionAt(selection.from).row + 1 };
}

function startFrom(session: EditorSession, what: Code & Pick<RunRequest, "record">): void {
  session.keyboard?.hide();
  void start({ ...what, owner: session.owner, sourceFileId: session.fileId });
}

/** Runs the text on screen, saved or not. */
export function runFile(session: EditorSession): void {
  startFrom(session, { code: session.view.state.document.toString() });
}

export function stepThrough(session: EditorSession): void {
  startFrom(session, { code: session.view.state.document.toString(), record: true });
}

export function runSelection(session: EditorSession): void {
  const { state } = session.view;
  const selected = selectedCode(state, selectionSpan(state.selection));
  if (selected.code.trim() === "") notify("Select code first");
  else startFrom(session, selected);
}

/** The file, or the part of it that was selected, as it reads now. */
async function presentCode(request: RunRequest): Promise<Code | undefined> {
  if (request.sourceFileId === undefined) return undefined;
  const file = fileById(request.sourceFileId);
  if (!file) throw new Refusal("This script was deleted");
  const now = sessionOf(file.id)?.view.state;
  if (!request.selection) {
    return {
      code: now?.document.toString() ?? unsavedText(file.id) ?? (await readText(file)).text,
    };
  }
  const before = request.asOf?.get(file.id);
  if (!now || !before) return undefined;
  return selectedCode(now, followSelection(request.selection, before, now));
}

/** Repeats a run with the present text of its file or selection, whichever file is showing. */
export async function runAgain(run: RunSession, change: Partial<RunRequest>): Promise<void> {
  const request = run.firstRequest;
  try {
    await start({ ...request, ...(await presentCode(request)), ...change });
  } catch (error) {
    notify(explain(error, "Could not read the script"), "error");
  }
}

export function acceptRepair(session: EditorSession): void {
  const { repair } = session.view;
  if (repair) session.dispatch((state) => applyEdit(state, repair.edit));
}
