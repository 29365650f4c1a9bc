import "./support/replay";
import type { RunEvent } from "@workbench/ruby-runtime";
import { ReplayRunner } from "@workbench/ruby-runtime/testing";
import { router } from "expo-router";
import { afterEach, describe, expect, test, vi } from "vitest";

import { feelResult } from "@/lib/haptics";
import { say } from "@/lib/speech";
import { createFile, markFile } from "@/state/files/file-actions";
import { answer, questions$ } from "@/state/messages/questions";
import { closeConsole, hideConsole, ownerInView$, runInBar, shownRun } from "@/state/run/console";
import { startRun, stopRun } from "@/state/run/run";
import { RunController } from "@/state/run/run-controller";
import { hasLastConsole, showLastConsole } from "@/state/run/show-console";
import { settings$ } from "@/state/settings/settings";
import { WatchRun } from "@/state/watch/watch-run";

import { LocalWatch } from "./support/local-watch";
import { reach, replay, textOf } from "./support/replay";
import { ASK, DONE, ERROR, out } from "./support/run-events";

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
    expect(run.terminal.text()).toBe("21\n42\ncareful\n");
  });

  test("reads lines typed ahead in order, and echoes each when it is read", async () => {
    const { run, runner } = await start([ASK, out("A? "), ASK, out("B? "), ASK, DONE]);
    await reach(run, "waitingInput");
    for (const line of ["go", "a", "b"]) run.sendLine(line);
    expect(run.terminal.text()).toBe("go\n");
    await run.result;
    expect(run.terminal.text()).toBe("go\nA? a\nB? b\n");
    expect(runner.inputs).toEqual(["go", "a", "b"]);
  });

  test("loses no line that was typed ahead of End input", async () => {
    const { run, runner } = await start([]);
    run.sendLine("a");
    run.input.end();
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
    run.input.end();
    expect([run.view.state, next.view.state]).toEqual(["stopped", "waitingInput"]);
    expect(run.terminal.text()).toBe("hello");
    expect(runner.inputs).toEqual([]);
    expect(runner.runs.map(({ code }) => code)).toEqual(["first", "third"]);
  });
});

describe("input", () => {
  test("is not echoed while it is hidden", async () => {
    const { run, runner } = await start([
      out("PIN: "),
      { type: "inputMode", mode: "hidden" },
      ASK,
      DONE,
    ]);
    await reach(run, "waitingInput");
    run.sendLine("1234");
    expect([runner.inputs, run.terminal.text()]).toEqual([["1234"], "PIN: "]);
  });

  test("goes by the key as soon as the script reads keys, waiting or not", async () => {
    const { run, runner } = await start([{ type: "inputMode", mode: "key" }]);
    await expect.poll(() => run.view.takesInput).toBe(true);
    run.input.sendKey("w");
    expect([runner.keys, run.terminal.text()]).toEqual([["w"], ""]);
  });
});

test("a flood of output is drawn seldom, and whole as soon as the script asks", async () => {
  const { run } = await start([
    ASK,
    ...Array(50).fill(out("row\n".repeat(500))),
    out("More? "),
    ASK,
  ]);
  await reach(run, "waitingInput");
  const draws = vi.fn();
  run.sendLine("");
  run.terminal.output$.onChange(draws);
  await reach(run, "waitingInput");
  expect(draws.mock.calls.length).toBeLessThan(25);
  expect(textOf(run.terminal.output$.peek())).toMatch(/More\? $/);
});

describe("the console", () => {
  async function startWaiting(events: RunEvent[]) {
    const runner = replay([ASK, ...events]);
    ownerInView$.set("lesson");
    const run = (await startRun({ owner: "lesson", name: "Lesson 3", code: "gets" }))!;
    await reach(run, "waitingInput");
    return { run, runner };
  }

  test("shows on its owner's screen, and closing it there ends the input", async () => {
    const { run, runner } = await startWaiting([]);
    closeConsole("browser");
    expect([shownRun("lesson"), shownRun("browser"), runInBar()]).toEqual([
      run,
      undefined,
      undefined,
    ]);
    closeConsole("lesson");
    expect([shownRun("lesson"), runInBar()]).toEqual([undefined, run]);
    expect(runner.inputs).toEqual([null]);
    expect(runner.runs[0].options?.stopWhenInputEnds).toBe(true);
  });

  test("leaves the script waiting when it is left, and the bar tells how that ended", async () => {
    const { run, runner } = await startWaiting([ERROR]);
    hideConsole("lesson");
    expect([runInBar(), runner.inputs]).toEqual([run, []]);
    run.sendLine("");
    await reach(run, "error");
    expect(runInBar()).toBe(run);
    showLastConsole();
    expect([shownRun("lesson"), runInBar()]).toEqual([run, undefined]);
  });

  test("opens again on a screen of its own where its owner is not in view", async () => {
    const { run } = await startWaiting([DONE]);
    closeConsole("lesson");
    await reach(run, "finished");
    ownerInView$.set(null);
    expect([runInBar(), hasLastConsole()]).toEqual([undefined, true]);
    showLastConsole();
    expect(router.navigate).toHaveBeenCalledWith("/console");
  });

  test("is named in the question before another run", async () => {
    await startWaiting([]);
    const declined = startRun({ code: "" });
    expect(questions$.peek()[0].message).toContain("Lesson 3");
    answer(null);
    await declined;
  });

  test("stays through a brief run that has no console", async () => {
    const { run } = await startWaiting([]);
    await stopRun();
    replay([DONE]);
    await (await startRun({ code: "" }))!.result;
    expect(shownRun("lesson")).toBe(run);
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

test("the watch answers hidden input and getch, and its run never pauses at a prompt", async () => {
  const runner = replay([
    { type: "inputMode", mode: "hidden" },
    ASK,
    { type: "inputMode", mode: "key" },
    out("\x1b[1mSure? "),
    ASK,
    DONE,
  ]);
  const { id } = await createFile("", "a.rb", new Uint8Array());
  markFile(id, { onWatch: true });
  const watch = new LocalWatch();
  const run = new WatchRun(watch, id);
  await run.start(true);
  for (const [index, line] of ["1234", "yes"].entries()) {
    await expect.poll(() => watch.payloads("input")).toHaveLength(index + 1);
    run.answer(line);
  }
  await expect.poll(() => watch.payloads("done")).toEqual(["Finished"]);
  expect(watch.output()).toBe("Sure? ");
  expect([runner.inputs, runner.keys]).toEqual([["1234"], ["y"]]);
  expect(runner.runs[0].options?.allowPrompt).toBe(false);
});
