import { afterEach, beforeEach, expect, test, vi } from "vitest";

import {
  FOLDER_LIMIT_BYTES,
  OUTPUT_LIMIT_BYTES,
  type RunEvent,
  SandboxRunner,
  TIME_LIMIT_MS,
} from "../src/index.ts";
import type { ToPage } from "../src/messages.ts";

const HOUR_MS = 3_600_000;

let runner: SandboxRunner;
let events: RunEvent[];
let posted: ToPage[];
const reload = vi.fn<() => void>();

const pageSays = (type: string, more = {}) =>
  runner.receive(JSON.stringify({ type, run: posted.at(-1)?.run, ...more }));
const write = (text: string) => pageSays("output", { chunks: [{ type: "out", text }] });
const failureCause = () => events.find((event) => event.type === "error")?.failure.cause;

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
  pageSays("needInput");
  vi.advanceTimersByTime(HOUR_MS);
  runner.sendInput("a");
  runner.setSuspended(true);
  vi.advanceTimersByTime(HOUR_MS);
  runner.setSuspended(false);
  vi.advanceTimersByTime(TIME_LIMIT_MS - 10_001);
  expect(failureCause()).toBeUndefined();
  vi.advanceTimersByTime(1);
  expect(failureCause()).toBe("timeout");
  expect(posted.at(-1)).toEqual({ type: "stop", run: 1 });
});

test("the clock runs again when a script gives up waiting for input", () => {
  start();
  pageSays("needInput");
  pageSays("inputCancelled");
  vi.advanceTimersByTime(TIME_LIMIT_MS);
  expect(failureCause()).toBe("timeout");
});

test("output ends at the limit, between characters, with one notice and then the report", () => {
  start();
  const kept = "a".repeat(OUTPUT_LIMIT_BYTES - 7) + "😀";
  write(`${kept}😀`);
  write("more");
  pageSays("ended", { report: "boom\n", memoryBytes: 0 });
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
  if (answers) pageSays("halted");
  vi.advanceTimersByTime(2000);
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

test("a folder over the limit is refused before anything runs", () => {
  runner.run("1", { files: [{ path: "big", bytes: new Uint8Array(FOLDER_LIMIT_BYTES + 1) }] });
  expect(events).toMatchObject([{ failure: { message: expect.stringContaining("16 MB") } }]);
  expect(posted).toEqual([]);
});

test("the page cannot report a file outside the script's folder", () => {
  start();
  for (const path of ["../out.txt", "/out.txt", "in.txt"]) {
    pageSays("folder", { removed: [], folders: [], files: [{ path, base64: "" }] });
  }
  runner.stop();
  expect(events.at(-1)).toMatchObject({ changes: { written: [{ path: "in.txt" }] } });
});

test("a selection does not replace the file that it is part of", () => {
  runner.run("code", { fileName: "a.rb", firstLine: 3 });
  pageSays("folder", { removed: [], folders: [], files: [{ path: "a.rb", base64: "" }] });
  runner.stop();
  expect(events).toMatchObject([{ type: "err" }, { changes: { written: [] } }]);
});
