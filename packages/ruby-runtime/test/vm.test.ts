import { readFileSync } from "node:fs";

import { describe, expect, test, vi } from "vitest";

import { ENGINES, evaluateEntry } from "../node/index.ts";
import { filesOf, useSandbox } from "./sandbox.ts";

const program = (name: string) =>
  readFileSync(new URL(`programs/${name}.rb`, import.meta.url), "utf8");

// WebKit then has less than the 512 KB of a thread on an iPhone.
vi.stubEnv("JSC_maxPerThreadStackUsage", "400000");

describe.each(ENGINES)("in %s", (engine) => {
  // Each compiler gives a call a different amount of stack.
  const sandbox = useSandbox({ engine, baselineOnly: false });

  test("recursion goes 2,000 levels deep through every core method that takes a block", async () => {
    const parts = 6;
    let methodCount = 0;
    for (let part = 0; part < parts; part++) {
      const code = `PART, PARTS = ${part}, ${parts}; ${program("deep_recursion")}`;
      const { stdout, failure } = await sandbox.run(code);
      const [tooShallow, deepEnough] = stdout.split("\n");
      expect(tooShallow, failure?.message).toBe("[]");
      methodCount += Number(deepEnough);
    }
    expect(methodCount).toBeGreaterThan(200);
  });
});

describe("in any engine", () => {
  const sandbox = useSandbox();

  test("each VM from the snapshot has its own random numbers, and the present time", async () => {
    const code = "puts rand, Random.new.seed, [*1..20].shuffle.join, Time.now.to_i";
    const first = (await sandbox.run(code)).stdout.split("\n");
    const second = (await sandbox.run(code)).stdout.split("\n");
    for (const line of [0, 1, 2]) expect(second[line]).not.toBe(first[line]);
    expect(Number(second[3])).toBeCloseTo(Date.now() / 1000, -3);
  });

  describe("with every core method replaced", () => {
    const files = filesOf({ "spies.rb": program("spies") });
    const SPY = 'require "io/console"; eval File.read("spies.rb"); $spying = true';
    const REPORT = "$spying = false; STDERR.puts CALLED.keys";
    /** CRuby calls these from C, as it does natively. */
    const CALLED_BY_RUBY = /#(==|===|respond_to(_missing)?\?|initialize_(dup|copy)|default)$/;
    const spiesCalled = (stderr: string) =>
      stderr.split("\n").filter((name) => name && !CALLED_BY_RUBY.test(name));

    test("waiting, threads, backtraces and the console call none of them", async () => {
      const code = `${SPY}
        sleep 0.001; gets; caller; at_exit {}; trap("INT") {}; system("clear"); ENV["TZ"] = "UTC"
        Thread.new { Thread.current[:a] = 1; Thread.pass }.join.inspect
        Thread.new { sleep }.kill.value
        done = false; Thread.new { done = true }; nil until done
        STDOUT.winsize
        ${REPORT}`;
      const { stderr } = await sandbox.run(code, { files, input: ["a"] });
      const byScript = ["sleep", "gets", "caller", "at_exit", "trap", "system"];
      expect(spiesCalled(stderr)).toEqual([...byScript.map((it) => `Kernel#${it}`), "IO#winsize"]);
    });

    test("the recorder calls none of them", async () => {
      const code = `${SPY}\nlist = [1, "a", {b: 2.0}]\ndef same(x) = x\nsame(list)\n${REPORT}`;
      const { stderr, recording } = await sandbox.run(code, { files, record: true });
      expect(spiesCalled(stderr)).toEqual([]);
      expect(recording).toBeDefined();
    });

    test("an error is reported, and the prompt stands where it was raised", async () => {
      const code = `${SPY}\ndef shout(word) = word.upcas\nshout("hi")`;
      const { failure } = await sandbox.run(code, { files, allowPrompt: true });
      expect(failure?.message).toContain("upcas");
      expect(await evaluateEntry(sandbox.runner, "word")).toMatchObject({
        answer: { text: '"hi"' },
      });
    });
  });
});
