import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { memoryProject } from "../node/memory-project.ts";
import { OUTPUT_LIMIT_BYTES, type RunEvent, SandboxRunner, TIME_LIMIT_MS } from "../src/index.ts";
import type { ToPage } from "../src/messages.ts";

const HOUR_MS = 3_600_000;

let runner: SandboxRunner;
let events: RunEvent[];
let posted: ToPage[];
const reload = vi.fn<() => void>();

const pageSays = (type: string, more = {}) =>
  runner.receive(
    JSON.stringify({ type, run: posted.findLast((message) => "run" in message)?.run, ...more }),
  );
const write = (text: string) => pageSays("output", { chunks: [{ type: "out", text }] });
const failureCause = () => events.find((event) => event.type === "error")?.failure.cause;

const end = (kind: string, more = {}) =>
  pageSays("ended", { outcome: { kind }, report: "", keptVm: false, memoryBytes: 0, ...more });

function runOutOfTime(remainingMs: number): void {
  vi.advanceTimersByTime(remainingMs);
  if (posted.at(-1)?.type === "stop") end("stopped");
}

function start(): void {
  runner.run("loop {}");
  pageSays("started");
}

beforeEach(() => {
  vi.useFakeTimers();
  [events, posted] = [[], []];
  reload.mockClear();
  runner = new SandboxRunner({ post: (text) => posted.push(JSON.parse(text)), reload });
  runner.subscribe((event) => events.push(event));
  pageSays("loaded");
});
afterEach(() => void vi.useRealTimers());

test("only execution counts toward the time limit", () => {
  runner.run("gets");
  vi.advanceTimersByTime(TIME_LIMIT_MS);
  pageSays("started");
  vi.advanceTimersByTime(10_000);
  pageSays("needInput", { lastSerial: 0 });
  vi.advanceTimersByTime(HOUR_MS);
  runner.sendInput("a");
  runner.setSuspended(true);
  vi.advanceTimersByTime(HOUR_MS);
  runner.setSuspended(false);
  runOutOfTime(TIME_LIMIT_MS - 10_001);
  expect(failureCause()).toBeUndefined();
  runOutOfTime(1);
  expect(failureCause()).toBe("timeout");
});

test("the clock runs again when a script gives up waiting for input", () => {
  start();
  pageSays("needInput", { lastSerial: 0 });
  pageSays("inputCancelled");
  runOutOfTime(TIME_LIMIT_MS);
  expect(failureCause()).toBe("timeout");
});

test("output ends at the limit, between characters, with one notice and then the report", () => {
  start();
  const kept = "a".repeat(OUTPUT_LIMIT_BYTES - 7) + "😀";
  write(`${kept}😀`);
  write("more");
  end("exit", { report: "boom\n" });
  expect(events.slice(1, -1)).toEqual([
    { type: "out", text: kept },
    { type: "err", text: "\n[Output truncated at 1 MB]\n" },
    { type: "err", text: "boom\n" },
  ]);
});

test("there is one run at a time, and a stopped run's late messages are dropped", () => {
  start();
  expect(() => runner.run("1")).toThrow("already running");
  runner.stop();
  start();
  pageSays("output", { run: 1, chunks: [{ type: "out", text: "late" }] });
  expect(events.map(({ type }) => type)).toEqual(["started", "done", "started"]);
});

test.each([
  { answers: true, reloads: 0 },
  { answers: false, reloads: 1 },
])("a page that answers Stop ($answers) is reloaded $reloads times", ({ answers, reloads }) => {
  start();
  runner.stop();
  if (answers) end("stopped");
  vi.advanceTimersByTime(5000);
  expect(reload).toHaveBeenCalledTimes(reloads);
});

test("a dead page ends the run, and the next run loads it again", () => {
  start();
  runner.frameLost();
  expect(failureCause()).toBe("crash");
  runner.run("puts 2");
  expect(reload).toHaveBeenCalledOnce();
  pageSays("loaded");
  expect(posted.at(-1)).toMatchObject({ type: "run", code: "puts 2" });
});

test("a page that never starts the script is unavailable", () => {
  runner.run("1");
  vi.advanceTimersByTime(HOUR_MS);
  expect(failureCause()).toBe("unavailable");
});

test("a page whose worker will not start is loaded again once, unnoticed", () => {
  runner.run("puts 2");
  pageSays("unavailable", { reason: "The worker did not start", runsWasm: true });
  expect([events, reload.mock.calls.length]).toEqual([[], 1]);
  pageSays("loaded");
  expect(posted.map(({ type }) => type)).toEqual(["run", "run"]);
  pageSays("unavailable", { reason: "The worker did not start", runsWasm: true });
  expect(failureCause()).toBe("unavailable");
});

test("a WebView that refuses wasm gives the reason and what to do", () => {
  runner.run("1");
  pageSays("unavailable", { reason: "CompileError: refused", runsWasm: false });
  expect(events).toMatchObject([
    { type: "err", text: "CompileError: refused\n" },
    { failure: { message: "Runtime unavailable", help: expect.stringContaining("update") } },
  ]);
});

test("a request for input that crosses with a key does not stop the clock", () => {
  start();
  runner.sendKey("a");
  pageSays("needInput", { lastSerial: 0 });
  expect(events).toEqual([{ type: "started" }]);
  runOutOfTime(TIME_LIMIT_MS);
  expect(failureCause()).toBe("timeout");
});

test.each([
  [0, "a loop that never ends"],
  [TIME_LIMIT_MS - 100, "sleep"],
])("a time-out after %d ms of sleep has its line, and speaks of %s", (sleptMs, advice) => {
  start();
  vi.advanceTimersByTime(TIME_LIMIT_MS);
  const places = [{ path: "main.rb", line: 3 }];
  pageSays("interrupted", { places, sleptMs });
  end("stopped");
  expect(events.at(-1)).toMatchObject({
    failure: { places, help: expect.stringContaining(advice) },
  });
});

test("each entry has the whole time and output limit, and an idle prompt has none", () => {
  start();
  write("a".repeat(OUTPUT_LIMIT_BYTES + 1));
  vi.advanceTimersByTime(TIME_LIMIT_MS - 1);
  end("exit", { keptVm: true });
  vi.advanceTimersByTime(HOUR_MS);
  runner.evaluate("loop {}");
  write("shown");
  vi.advanceTimersByTime(TIME_LIMIT_MS - 1);
  expect(posted.at(-1)?.type).toBe("evaluate");
  runOutOfTime(1);
  expect(events.slice(-2)).toMatchObject([
    { text: "shown" },
    { type: "answer", answer: { failure: { cause: "timeout" } }, scope: undefined },
  ]);
});

test("closing the prompt frees its VM, once a running entry has stopped", () => {
  start();
  end("exit", { keptVm: true });
  runner.evaluate("loop {}");
  runner.closePrompt();
  end("stopped", { keptVm: true, scope: { variables: [], methods: [] } });
  expect(posted.map(({ type }) => type)).toEqual(["run", "evaluate", "stop", "freeVm"]);
  expect(events.at(-1)).toMatchObject({ type: "answer", scope: undefined });
});

test("a question for the parser reloads a page that died, but not one that will not load", () => {
  for (const source of ["a", "ab"]) {
    runner.frameLost();
    void runner.parser.ask(source, { about: "problem" });
  }
  expect(reload).toHaveBeenCalledOnce();
});

test("a project that was sent ahead is not sent again, and never displaces a run's own", async () => {
  const [first, second] = ["a", "b"].map((path) =>
    memoryProject([{ path, bytes: Buffer.from(path) }]),
  );
  runner.frameLost();
  runner.prepare({ project: first });
  pageSays("loaded");
  await vi.advanceTimersByTimeAsync(0);
  runner.run("1", { project: first });
  expect(posted.splice(0).map(({ type }) => type)).toEqual(["holdEntries", "run"]);

  runner.stop();
  runner.run("1", { project: second });
  runner.prepare({ project: first });
  await vi.advanceTimersByTimeAsync(0);
  expect(posted.slice(-2)).toMatchObject([{ piece: [{ path: "files/b" }] }, { type: "run" }]);
});

test("the page cannot report a file outside the project", () => {
  start();
  for (const path of ["../out.txt", "/out.txt", "in.txt"]) {
    const change = { id: 1, kind: "file", path, moved: false, base64: "", part: 0, parts: 1 };
    pageSays("changesPiece", { piece: [change] });
  }
  pageSays("changesComplete");
  expect(events.at(-1)).toMatchObject({ changes: [{ path: "in.txt" }] });
});
