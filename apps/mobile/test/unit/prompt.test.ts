import "./support/replay";
import { createEditorState, select } from "@workbench/ruby-editor";
import type { Answer, PromptScope, RunEvent } from "@workbench/ruby-runtime";
import { afterEach, expect, test } from "vitest";

import { returnSendsEntry } from "@/lib/console/entry";
import { createFile } from "@/state/files/file-actions";
import { fileAt } from "@/state/files/file-index";
import { answer, questions$ } from "@/state/messages/questions";
import { closeConsole, shownRun } from "@/state/run/console";
import { PromptHistory } from "@/state/run/prompt-history";
import { startPrompt, startRun, stopRun } from "@/state/run/run";
import { CONSOLE_SCREEN, openPrompt as openPromptInFiles } from "@/state/run/show-console";

import { reach, replay } from "./support/replay";
import { ASK, DONE, ERROR, FAILURE, out } from "./support/run-events";

const OWNER = "screen";
const TOP: PromptScope = { variables: [], methods: [] };
const IN_METHOD: PromptScope = { ...TOP, place: { path: "main.rb", line: 2 }, method: "half" };
const PAUSE: RunEvent = { type: "paused", scope: IN_METHOD };

const answered = (answer: Answer, scope = TOP): RunEvent => ({
  type: "answer",
  answer,
  scope,
});
const value = (text: string) => answered({ kind: "value", text });
const UNFINISHED = answered({ kind: "unfinished" });

async function openPrompt(events: RunEvent[]) {
  const runner = replay([{ ...DONE, canPrompt: true }, answered({ kind: "blank" }), ...events]);
  const run = (await startPrompt({ owner: OWNER }))!;
  await reach(run, "ready");
  return { run, runner };
}

async function pause(events: RunEvent[]) {
  const runner = replay([PAUSE, ...events]);
  const run = (await startRun({ owner: OWNER, code: "binding.irb" }))!;
  await reach(run, "paused");
  return { run, runner };
}

afterEach(stopRun);

test("a block is sent whole once it is finished, however fast its lines come", async () => {
  const { run, runner } = await openPrompt([
    UNFINISHED,
    UNFINISHED,
    value(":one"),
    out("hi"),
    value("nil"),
  ]);
  for (const line of ["def one", "1", "end", 'print "hi"']) run.sendLine(line);
  await reach(run, "ready");
  expect(runner.entries.slice(-2)).toEqual(["def one\n1\nend", 'print "hi"']);
  expect(run.terminal.text()).toBe(
    '>> def one\n..   1\n.. end\n=> :one\n>> print "hi"\nhi\n=> nil\n',
  );
  const { history } = run.view.prompt!;
  expect([history.recall("up", ""), history.recall("up", "")]).toEqual([
    'print "hi"',
    "def one\n1\nend",
  ]);
});

test("unfinished lines can be discarded", async () => {
  const { run, runner } = await openPrompt([UNFINISHED, value("1")]);
  run.sendLine("if true");
  await reach(run, "ready");
  run.view.prompt!.discardUnfinished();
  run.sendLine("1");
  expect(runner.entries.at(-1)).toBe("1");
});

test("an error shows until the next entry, and gets works after an earlier End input", async () => {
  const { run, runner } = await openPrompt([
    ASK,
    answered({ kind: "error", failure: FAILURE }),
    ASK,
    value("1"),
  ]);
  run.sendLine("gets.chomp");
  await reach(run, "waitingInput");
  run.input.end();
  await reach(run, "ready");
  expect(run.view.failure).toBe(FAILURE);
  run.sendLine("gets.to_i");
  await reach(run, "waitingInput");
  run.sendLine("1");
  await reach(run, "ready");
  expect([run.view.failure, runner.inputs]).toEqual([null, [null, "1"]]);
});

test("after an error the prompt stands where it was raised", async () => {
  replay([{ ...ERROR, canPrompt: true }, answered({ kind: "blank" }, IN_METHOD)]);
  const run = (await startRun({ owner: OWNER, code: "half" }))!;
  await run.result;
  run.promptController.open();
  await reach(run, "ready");
  expect(run.terminal.text()).toBe("At main.rb line 2, in half\n");
});

test("an idle prompt gives way to a run without a question", async () => {
  const { run } = await openPrompt([]);
  expect(await startRun({ owner: OWNER, code: "1" })).not.toBeNull();
  expect(questions$.peek()).toEqual([]);
  expect(run.view).toMatchObject({ prompt: null, canPrompt: false });
});

test("Prompt in Files returns to the one that was left, unless the user has changed a file", async () => {
  const runner = replay([{ ...DONE, canPrompt: true }, answered({ kind: "blank" })]);
  async function visit() {
    await openPromptInFiles("");
    await reach(shownRun(CONSOLE_SCREEN)!, "ready");
    return runner.runs.length;
  }
  expect([await visit(), await visit()]).toEqual([1, 1]);
  const { project } = shownRun(CONSOLE_SCREEN)!;
  project.receive({
    type: "filesChanged",
    changes: [{ id: 1, kind: "file", path: "own.txt", moved: false, base64: "" }],
  });
  await expect.poll(() => fileAt("own.txt") && project.seesPresentFiles()).toBe(true);
  expect(await visit()).toBe(1);
  await createFile("", "new.rb", new Uint8Array());
  expect(await visit()).toBe(2);
});

test("closing the console frees its VM", async () => {
  const { runner } = await openPrompt([]);
  const before = runner.promptsClosed;
  closeConsole(OWNER);
  expect(runner.promptsClosed).toBe(before + 1);
});

test("when Stop ends the VM, the prompt says so and goes on in a new one", async () => {
  const { run } = await openPrompt([]);
  run.sendLine("loop {}");
  run.stop();
  await expect.poll(() => shownRun(OWNER)).not.toBe(run);
  const next = shownRun(OWNER)!;
  await reach(next, "ready");
  expect(next.terminal.text()).toMatch(/^>> loop {}\nStopped.\n.*variables and methods are gone/);
});

test("binding.irb pauses until Continue or exit", async () => {
  const { run } = await pause([value("2"), PAUSE, answered({ kind: "exit" }), DONE]);
  run.sendLine("n");
  await reach(run, "paused");
  run.promptController.resume();
  await reach(run, "paused");
  run.sendLine("exit");
  await reach(run, "finished");
});

test("a script whose console is closed passes every binding.irb", async () => {
  const { run } = await pause([out("on"), PAUSE, out("on"), PAUSE, DONE]);
  closeConsole(OWNER);
  await reach(run, "finished");
});

test("another run stops both an entry and the script that is paused under it", async () => {
  const { run } = await pause([]);
  run.sendLine("sleep");
  const next = startRun({ owner: OWNER, code: "2" });
  answer("Stop and run");
  expect((await next)?.request.code).toBe("2");
  expect(run.view.state).toBe("stopped");
});

test("history comes back to what was being typed", () => {
  const history = new PromptHistory();
  for (const entry of ["a", "b", "a"]) history.add(entry);
  const moves = ["up", "up", "down", "down", "down"] as const;
  expect(moves.map((move) => history.recall(move, "draft"))).toEqual([
    "a",
    "b",
    "a",
    "draft",
    "draft",
  ]);
});

test.each([
  ["1 + 1▏", true],
  ['puts("hi▏")', true],
  ["[1, 2▏]", true],
  ["rand(▏)", true],
  ["[1,▏]", false],
  ["3.times { |n|▏ }", false],
  ["def a▏\nend", false],
  ["def a\nend▏", true],
])("Return in %j sends the entry: %s", (text, sends) => {
  const state = select(createEditorState(text.replace("▏", "")), text.indexOf("▏"));
  expect(returnSendsEntry(state)).toBe(sends);
});
