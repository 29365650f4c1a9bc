import { expect, test } from "vitest";

import { runScript } from "../node/index.ts";
import { ReplayRunner } from "../src/testing/replay-runner.ts";

test("each request for input gets the next line, and then the end of input", async () => {
  const runner = new ReplayRunner([
    { type: "out", text: "Name: " },
    { type: "needInput" },
    { type: "err", text: "again\n" },
    { type: "needInput" },
    { type: "done", stopped: false },
  ]);
  const result = await runScript(runner, "code", { fileName: "a.rb", input: ["Ada"] });
  expect(result).toMatchObject({ state: "finished", stdout: "Name: ", stderr: "again\n" });
  expect(runner.inputs).toEqual(["Ada", null]);
  expect(runner.runs).toEqual([{ code: "code", options: { fileName: "a.rb" } }]);
});

test("a stopped script keeps its output", async () => {
  const runner = new ReplayRunner([{ type: "out", text: "x" }]);
  const result = await runScript(runner, "code", { onOutput: () => runner.stop() });
  expect(result).toMatchObject({ state: "stopped", stdout: "x" });
});
