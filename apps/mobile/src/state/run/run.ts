import { opaqueObject } from "@legendapp/state";
import type { FolderChanges, RunEvent, RunFailure } from "@workbench/ruby-runtime";

import type { Stream } from "@/lib/console/line";
import { Transcript } from "@/lib/console/transcript";
import { feelResult } from "@/lib/haptics";
import { newId } from "@/lib/ids";
import { say } from "@/lib/speech";

import { fileById } from "../files/file-index";
import { notify } from "../messages/notices";
import { ask } from "../messages/questions";
import { copyFolder, keepWrites, offerDeletions, type FolderCopy } from "../project/script-folder";
import { settings$ } from "../settings/settings";
import { rubyRunner } from "./ruby-runner";
import { isActive, output$, run$, runStateNames } from "./run-session";
import type { RunRequest, RunSession, RunState } from "./run-session";

let transcript = new Transcript();
let copy: FolderCopy | undefined;
/** Lines sent before the script asked for them. Each is echoed when it is read. */
let typedAhead: string[] = [];
let starting = false;
let writesKept: Promise<void> = Promise.resolve();

function update(change: Partial<RunSession>): void {
  const run = run$.peek();
  if (run) run$.set({ ...run, ...change });
}

function show(stream: Stream, text: string): void {
  transcript.write(stream, text);
  output$.set(opaqueObject({ blocks: transcript.blocks() }));
}

export const outputText = () => transcript.text();

async function mayReplaceRun(): Promise<boolean> {
  if (!isActive(run$.peek())) return true;
  const agreed = await ask({
    title: "Stop the current run?",
    message: "Only one script can run at a time.",
    choices: [{ label: "Stop and run" }],
  });
  if (agreed) stopRun();
  return agreed !== null;
}

/** Runs code and opens its owner's console. Resolves to whether the run began. */
export async function startRun(request: RunRequest): Promise<boolean> {
  if (starting) return false;
  starting = true;
  try {
    if (!(await mayReplaceRun())) return false;
    await writesKept;
    const script = fileById(request.sourceFileId ?? "");
    copy = script && (await copyFolder(script, request.code));
    begin(request, script?.name ?? "main.rb");
    return true;
  } catch {
    notify("Could not read the script's folder", "error");
    return false;
  } finally {
    starting = false;
  }
}

function begin(request: RunRequest, fileName: string): void {
  transcript = new Transcript();
  typedAhead = [];
  show("out", "");
  run$.set({
    id: newId(),
    request,
    fileName,
    state: "running",
    startedAt: null,
    endedAt: null,
    takesInput: false,
    failure: null,
    notes: copy?.note ? [copy.note] : [],
    consoleOpen: true,
  });
  rubyRunner.run(request.code, {
    fileName,
    firstLine: request.selectionLine,
    showValue: request.selectionLine !== undefined,
    files: copy?.files,
    folders: copy?.folders,
  });
}

export const stopRun = () => rubyRunner.stop();

function deliver(line: string): void {
  show("in", `${line}\n`);
  rubyRunner.sendInput(line);
}

/** Answers `gets` with a line, now or when the script next asks. */
export function sendLine(line: string): void {
  if (run$.peek()?.state !== "waitingInput") return void typedAhead.push(line);
  update({ state: "running" });
  deliver(line);
}

/** After the lines typed so far, `gets` returns nil. */
export function endInput(): void {
  if (!isActive(run$.peek())) return;
  for (const line of typedAhead.splice(0)) deliver(line);
  update({ state: "running", takesInput: false });
  rubyRunner.sendInput(null);
}

/** Closes the console if it is this owner's. A script that still runs gets the end of input. */
export function closeConsole(owner: string): void {
  if (run$.peek()?.request.owner !== owner) return;
  endInput();
  update({ consoleOpen: false });
}

function end(state: RunState, changes: FolderChanges, failure: RunFailure | null): void {
  update({ state, failure, endedAt: Date.now(), takesInput: false });
  if (state !== "stopped") {
    feelResult(state === "finished");
    if (settings$.voiceOn.peek()) say(runStateNames[state]);
  }
  if (copy) writesKept = bringBack(copy, changes);
  copy = undefined;
}

async function bringBack(used: FolderCopy, changes: FolderChanges): Promise<void> {
  const notes = await keepWrites(used, changes);
  const run = run$.peek();
  if (run?.consoleOpen) update({ notes: [...run.notes, ...notes] });
  else if (notes.length > 0) notify(notes[0], "error");
  offerDeletions(used, changes).catch(() => notify("Could not delete", "error"));
}

rubyRunner.subscribe((event: RunEvent) => {
  switch (event.type) {
    case "started":
      return update({ startedAt: Date.now() });
    case "out":
    case "err":
      return show(event.type, event.text);
    case "needInput": {
      update({ state: "waitingInput", takesInput: true });
      const line = typedAhead.shift();
      return line === undefined ? undefined : sendLine(line);
    }
    case "inputCancelled":
      return update({ state: "running" });
    case "done":
      return end(event.stopped ? "stopped" : "finished", event.changes, null);
    case "error":
      return end("error", event.changes, event.failure);
  }
});
