import "./support/replay";
import { caretRow, replaceSelection, select } from "@workbench/ruby-editor";
import type { Recording, RunEvent, Step } from "@workbench/ruby-runtime";
import { afterEach, describe, expect, test, vi } from "vitest";

import { closeSession, openSession } from "@/state/editor/open-files";
import {
  runAgain,
  runFile,
  runSelection,
  showFailedLine,
  stepThrough,
} from "@/state/editor/running";
import type { EditorSession } from "@/state/editor/session";
import { createFile, deleteFile } from "@/state/files/file-actions";
import { allFiles } from "@/state/files/file-index";
import { runs, stopRun } from "@/state/run/run";

import { reach, replay, textOf } from "./support/replay";
import { ASK, DONE, ERROR, FAILURE, out } from "./support/run-events";

const open = async (name: string, code: string) =>
  openSession(await createFile("", name, new TextEncoder().encode(code)));

const insert = (session: EditorSession, at: number, text: string) =>
  session.dispatch((state) => replaceSelection(select(state, at), text));

async function started(start: () => unknown) {
  const before = runs.latest;
  start();
  return vi.waitUntil(() => runs.latest !== before && runs.latest, { interval: 1 });
}

const markedText = ({ view }: EditorSession) =>
  view.marks.error.map(({ from, to }) => view.state.document.slice(from, to));

afterEach(async () => {
  await stopRun();
  for (const { id } of allFiles()) {
    closeSession(id);
    await deleteFile(id);
  }
});

describe("Run again", () => {
  test("repeats a selection with the fixes made to it, and nothing around it", async () => {
    const runner = replay([DONE]);
    const session = await open("a.rb", "delete_all\nuts 1\nsend_mail");
    session.dispatch((state) => select(state, 11, 16));
    const run = await started(() => runSelection(session));
    await run.result;
    insert(session, 16, "0\nbelow");
    insert(session, 11, "above\np");
    await runAgain(run, {});
    expect(runner.runs.map(({ code, options }) => [code, options?.firstLine])).toEqual([
      ["uts 1", 2],
      ["puts 10", 3],
    ]);
  });

  test("does not run a script that was deleted, whose console keeps its name", async () => {
    const runner = replay([DONE]);
    const session = await open("a.rb", "1");
    const run = await started(() => runFile(session));
    await run.result;
    await deleteFile(session.fileId);
    await runAgain(run, {});
    expect([runner.runs.length, run.name]).toEqual([1, "a.rb"]);
  });

  test("repeats a file with its unsaved text, also after its tab was closed", async () => {
    const runner = replay([DONE]);
    const session = await open("a.rb", "1");
    const run = await started(() => runFile(session));
    await run.result;
    insert(session, 1, "2");
    await runAgain(run, {});
    insert(session, 2, "3");
    closeSession(session.fileId);
    await runAgain(run, {});
    expect(runner.runs.map(({ code }) => code)).toEqual(["1", "12", "123"]);
  });
});

test("a failure marks its line in each open file, and leads there after edits", async () => {
  const places = [
    { path: "b.rb", line: 2 },
    { path: "a.rb", line: 1 },
  ];
  replay([{ ...ERROR, failure: { ...FAILURE, places } }]);
  const script = await open("a.rb", "boom");
  const helper = await open("b.rb", "def boom\n  1 / 0\nend");
  const run = await started(() => runFile(script));
  await expect.poll(() => [script, helper].map(markedText)).toEqual([["boom"], ["1 / 0"]]);
  insert(helper, 0, "# one\n# two\n");
  await showFailedLine(run, places[0]);
  expect(caretRow(helper.view.state)).toBe(3);
});

describe("Step through", () => {
  const step = (line: number, outputLength: number, linesRead: number): Step => ({
    place: { path: "a.rb", line },
    variables: [],
    outputLength,
    linesRead,
  });
  const steps = [step(1, 0, 0), step(2, 3, 0), step(3, 3, 1), step(3, 6, 1)];
  const recording: Recording = {
    length: steps.length,
    gap: { index: 2, count: 50 },
    stepAt: (index) => steps[index],
    nextVisit: ({ line }) => (line <= 3 ? line - 1 : undefined),
  };

  async function record(ending: RunEvent, whileWaiting?: (session: EditorSession) => void) {
    replay([out("N? "), ASK, out("42\n"), ending]);
    const session = await open("a.rb", 'print "N? "\nn = gets.to_i\nputs n * 2');
    const run = await started(() => stepThrough(session));
    await reach(run, "waitingInput");
    whileWaiting?.(session);
    run.sendLine("21");
    await run.result;
    return run;
  }

  test("shows the output and input so far, both ways", async () => {
    const replay = (await record({ ...DONE, recording })).view.replay!;
    const outputs = [-1, 1, 1, -1].map((move) => {
      replay.moveBy(move);
      return textOf(replay.view$.peek().output!);
    });
    expect(outputs).toEqual(["", "N? ", "N? 21", "N? "]);
    expect([9, 3].map((line) => replay.visit({ path: "a.rb", line }))).toEqual([false, true]);
    expect(replay.stepNumber(replay.view$.peek().index)).toBe(53);
  });

  test("opens at the last step after an error", async () => {
    const { view } = await record({ ...ERROR, recording });
    expect(view.replay?.view$.peek().index).toBe(3);
  });

  test("has no replay if the file was edited during the run", async () => {
    const run = await record({ ...DONE, recording }, (session) => insert(session, 0, "\n"));
    expect(run.view.replay).toBeNull();
  });
});
