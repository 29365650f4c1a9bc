import { readFileSync } from "node:fs";

import type { RunEvent } from "@workbench/ruby-runtime";
import { openSandbox, runScript, type Sandbox } from "@workbench/ruby-runtime/node";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { parse } from "yaml";

import { checkCode, type RunProgram } from "@/lib/exercises/check";
import { claims, drawsRows, isSameValue, showsInOrder } from "@/lib/exercises/matching";
import { lessonById, lessons } from "@/lib/lessons/course";

const answers: Record<string, { right: string; wrong: string[] }> = parse(
  readFileSync(new URL("support/answers.yml", import.meta.url), "utf8"),
);

describe("on real Ruby", () => {
  let sandbox: Sandbox;
  beforeAll(async () => void (sandbox = await openSandbox({ baselineOnly: true })));
  afterAll(() => sandbox.close());

  const run: RunProgram = async ({ code, input }) => {
    const events: RunEvent[] = [];
    const unsubscribe = sandbox.runner.subscribe((event) => events.push(event));
    await runScript(sandbox.runner, code, { input, stopWhenInputEnds: true });
    unsubscribe();
    return events;
  };
  const check = (id: string, code: string) => checkCode(code, lessonById(id)!.exercise.cases, run);

  test.each(lessons)("$id passes two right answers", async ({ id, exercise }) => {
    expect(await check(id, exercise.solution)).toEqual({ done: true });
    expect(await check(id, answers[id].right)).toEqual({ done: true });
  });

  test.each(lessons)("$id fails no answer and two wrong ones", async ({ id, exercise }) => {
    expect(answers[id].wrong).toHaveLength(2);
    for (const code of new Set(["", exercise.start, ...answers[id].wrong])) {
      expect(await check(id, code), code).toMatchObject({ done: false });
    }
  });

  test("a verdict gives the input, what was expected and the answer without its prompts", async () => {
    const code = 'print "Bill? "; bill = gets.to_i; puts "\\e[32mEach: #{bill / gets.to_i}\\e[0m"';
    expect(await check("input", code)).toMatchObject({
      mismatch: { case: { input: ["50", "4"] }, expected: "12.5", got: "Each: 12" },
      problem: undefined,
    });
  });

  test.each([
    ["input", "puts 12.5", "It should read 2 lines with gets, but it read 0."],
    ["methods", "def fahrenheit(c)", "end is missing"],
    ["while", "loop { gets; puts 39 }", "it asked for more input"],
    ["methods", "def farenheit(c) = c", "undefined method 'fahrenheit'"],
  ])("%s says what is wrong with `%s`", async (id, code, problem) => {
    expect(await check(id, code)).toMatchObject({ problem: expect.stringContaining(problem) });
  });

  test.each([[["q"]], [["10"]]])("the guessing game ends after the input %j", async (input) => {
    const [game] = lessonById("guessing-game")!.examples;
    const result = await runScript(sandbox.runner, `srand(1); ${game.code}`, { input });
    expect(result).toMatchObject({ state: "finished", stdout: expect.stringMatching(/was 6/) });
  });
});

test.each([
  ["Total: $1,330.00", ["1330"], true],
  ["13300", ["1330"], false],
  ["-14", ["14"], false],
  ["adore-5", ["adore 5"], true],
  ["5 ADORE", ["adore 5"], true],
  ["20 then 3", ["3", "20"], false],
  ["Ada", ["ADA"], false],
  ["othello", ["hello"], false],
  ["Infinity", ["0"], false],
])("%j shows %j: %s", (output, phrases, shown) => {
  expect(showsInOrder(output, phrases)).toBe(shown);
});

test("a denied word is not claimed, a value has exact numbers, and a picture exact rows", () => {
  expect([claims("Not zero", "zero"), claims("Zero!", "zero")]).toEqual([false, true]);
  expect([isSameValue("[2,4]", "[2, 4]"), isSameValue("[4, 2]", "[2, 4]")]).toEqual([true, false]);
  expect([drawsRows("Look:\n * *", ["**"]), drawsRows("***", ["**"])]).toEqual([true, false]);
});
