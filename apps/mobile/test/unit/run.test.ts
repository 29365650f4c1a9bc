import "./support/replay";
import type { RunEvent } from "@workbench/ruby-runtime";
import { ReplayRunner } from "@workbench/ruby-runtime/testing";
import { afterEach, describe, expect, test, vi } from "vitest";

import { feelResult } from "@/lib/haptics";
import { say } from "@/lib/speech";
import { answer } from "@/state/messages/questions";
import { closeConsole, shownRun } from "@/state/run/console";
import { startRun, stopRun } from "@/state/run/run";
import { RunController } from "@/state/run/run-controller";
import type { RunSession, RunState } from "@/state/run/run-session";
import { settings$ } from "@/state/settings/settings";

import { replay } from "./support/replay";
import { ASK, DONE, ERROR, out } from "./support/run-events";

const reach = (run: RunSession, state: RunState) =>
  expect.poll(() => run.view.state, { interval: 1 }).toBe(state);

async function start(events: RunEvent[]) {
  const runner = new ReplayRunner(events);
  const controller = new RunController(runner);
  return { runner, controller, run: (await controller.start({ code: "first" }))! };
}

afterEach(async () => {
  await stopRun();
  vi.clearAllMocks();
});

describe("a run", () => {
  test("gives its events and its result", async () => {
    const { run } = await start([ASK, out("42\n"), { type: "err", text: "careful\n" }, DONE]);
    await reach(run, "waitingInput");
    const heard: string[] = [];
    run.subscribe((event) => heard.push(event.type));
    run.sendLine("21");
    expect(await run.result).toEqual({ state: "finished", failure: null, stdout: "42\n" });
    expect(heard).toEqual(["out", "err", "done"]);
    expect(run.outputText()).toBe("21\n42\ncareful\n");
  });

  test("reads lines typed ahead in order, and echoes each when it is read", async () => {
    const { run, runner } = await start([ASK, out("A? "), ASK, out("B? "), ASK, DONE]);
    await reach(run, "waitingInput");
    for (const line of ["go", "a", "b"]) run.sendLine(line);
    expect(run.outputText()).toBe("go\n");
    await run.result;
    expect(run.outputText()).toBe("go\nA? a\nB? b\n");
    expect(runner.inputs).toEqual(["go", "a", "b"]);
  });

  test("loses no line that was typed ahead of End input", async () => {
    const { run, runner } = await start([]);
    run.sendLine("a");
    run.endInput();
    expect(runner.inputs).toEqual(["a", null]);
  });

  test("is replaced only if the user agrees, and cannot reach the run after it", async () => {
    const { run, runner, controller } = await start([out("hello"), ASK]);
    await reach(run, "waitingInput");
    const declined = controller.start({ code: "second" });
    answer(null);
    expect(await declined).toBeNull();
    expect(run.view.state).toBe("waitingInput");

    const agreed = controller.start({ code: "third" });
    answer("Stop and run");
    const next = (await agreed)!;
    await reach(next, "waitingInput");
    run.stop();
    run.sendLine("late");
    run.endInput();
    expect([run.view.state, next.view.state]).toEqual(["stopped", "waitingInput"]);
    expect(run.outputText()).toBe("hello");
    expect(runner.inputs).toEqual([]);
    expect(runner.runs.map(({ code }) => code)).toEqual(["first", "third"]);
  });
});

describe("the console", () => {
  test("shows on its owner's screen, and closing it there ends the input", async () => {
    const runner = replay([ASK, DONE]);
    const run = (await startRun({ owner: "lesson", code: "gets" }))!;
    await reach(run, "waitingInput");
    closeConsole("browser");
    expect([shownRun("lesson"), shownRun("browser")]).toEqual([run, undefined]);
    closeConsole("lesson");
    expect(shownRun("lesson")).toBeUndefined();
    expect(runner.inputs).toEqual([null]);
  });
});

describe("the voice", () => {
  test.each([
    [DONE, true, [["Finished"]]],
    [ERROR, true, [["Error"]]],
    [{ ...DONE, stopped: true }, true, []],
    [DONE, false, []],
  ])("after %o, when on is %s, says %j", async (ending, on, words) => {
    settings$.voiceOn.set(on);
    replay([ending]);
    await (await startRun({ owner: "lesson", code: "" }))!.result;
    expect(vi.mocked(say).mock.calls).toEqual(words);
  });

  test("keeps out of a silent run, which takes its input from the request", async () => {
    settings$.voiceOn.set(true);
    const runner = replay([out("Name? "), ASK, ASK, out("Hi"), DONE]);
    const run = (await startRun({ code: "", input: ["Ada"] }, { silent: true }))!;
    expect((await run.result).stdout).toBe("Name? Hi");
    expect(runner.inputs).toEqual(["Ada", null]);
    expect(say).not.toHaveBeenCalled();
    expect(feelResult).not.toHaveBeenCalled();
  });
});
