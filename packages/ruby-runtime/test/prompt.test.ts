import { describe, expect, test } from "vitest";

import { ENGINES, evaluateEntry } from "../node/index.ts";
import { filesOf, useSandbox } from "./sandbox.ts";

const UNFINISHED = [
  "def f(a,",
  "[1].each do |i|",
  "{a: 1,",
  "'text",
  "<<A\nb",
  "x.",
  "1 +",
  "1 \\",
];
const MALFORMED = ["end", "puts(1 2)", "3.times do\n  puts(1\nend"];

describe.each(ENGINES)("in %s, the prompt", (engine) => {
  const sandbox = useSandbox({ engine });
  const run = (code: string, more = {}) => sandbox.run(code, { allowPrompt: true, ...more });
  const enter = (code: string) => evaluateEntry(sandbox.runner, code);
  const expectValue = async (code: string, text: string) =>
    expect((await enter(code)).answer).toEqual({ kind: "value", text });

  test("goes on in a finished run, through errors, input and Stop", async () => {
    expect((await run("list = [3, 1]\ndef twice(n) = n * 2")).canPrompt).toBe(true);
    await expectValue("total = twice(list.sum)", "8");
    await expectValue("_ + 1", "9");
    for (const code of UNFINISHED) expect((await enter(code)).answer.kind, code).toBe("unfinished");
    for (const code of MALFORMED) {
      expect((await enter(code)).answer, code).toMatchObject({ failure: { cause: "syntax" } });
    }
    expect(await enter("twice(nil)")).toMatchObject({
      answer: { failure: { places: [{ path: "main.rb", line: 2 }], help: expect.any(String) } },
      output: expect.stringMatching(/^main.rb:2:.*NoMethodError.*\n\tfrom \(prompt\).*\n$/),
    });

    const asking = enter("name = gets");
    await sandbox.next("needInput");
    sandbox.runner.sendInput("Ada");
    expect((await asking).answer).toEqual({ kind: "value", text: '"Ada\\n"' });

    const busy = enter("puts 1; loop {}");
    await sandbox.next("out");
    sandbox.runner.stop();
    expect((await busy).answer.kind).toBe("stopped");
    expect((await enter("$lives = 3; @hand = {}; class Card; end")).scope).toEqual({
      variables: [
        { name: "name", className: "String" },
        { name: "total", className: "Integer" },
        { name: "list", className: "Array" },
        { name: "@hand", className: "Hash" },
        { name: "$lives", className: "Integer" },
        { name: "Card", className: "Class" },
      ],
      methods: ["twice"],
    });
    expect((await enter("exit")).answer.kind).toBe("exit");

    const stubborn = enter("begin; puts 1; loop {}; rescue Interrupt; retry; end");
    await sandbox.next("out");
    sandbox.runner.stop();
    expect(await stubborn).toMatchObject({ answer: { kind: "stopped" }, scope: undefined });
  });

  test.each([
    ["a block", "[1].each { text / 0 }"],
    ["a library", 'require "json"; JSON.parse(text)'],
  ])("stands in the user's method after an error in %s", async (_, line) => {
    const files = filesOf({
      "lib/game.rb": `class Game\n  def load(text)\n    ${line}\n  end\nend`,
    });
    await run('require_relative "lib/game"\nGame.new.load("{")', { files });
    expect(await enter("text")).toMatchObject({
      answer: { text: '"{"' },
      scope: { place: { path: "lib/game.rb", line: 3 }, method: "Game#load", methods: ["load"] },
    });
  });

  test("pauses a script until it is resumed or stopped", async () => {
    const script = run(
      'require "pry"\nn = 1\nbinding.irb\np n\nbegin\n  binding.pry\nensure\n  puts "bye"\nend',
    );
    expect(await sandbox.next("paused")).toMatchObject({ scope: { place: { line: 3 } } });
    await expectValue("n += 1", "2");
    sandbox.runner.resume();
    await sandbox.next("paused");
    sandbox.runner.stop();
    expect(await script).toMatchObject({ state: "stopped", stdout: "2\nbye\n", stderr: "" });
  });
});
