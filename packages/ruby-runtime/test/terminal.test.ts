import { describe, expect, onTestFinished, test } from "vitest";

import { ENGINES } from "../node/index.ts";
import { type InputMode, KEYS } from "../src/index.ts";
import { noInputYet, useSandbox } from "./sandbox.ts";

describe.each(ENGINES)("in %s", (engine) => {
  const sandbox = useSandbox({ engine });

  test("io/console takes keys and hidden lines, and knows the console's size", async () => {
    const { runner } = sandbox;
    const modes: InputMode[] = [];
    onTestFinished(
      runner.subscribe((event) => event.type === "inputMode" && modes.push(event.mode)),
    );
    runner.setConsoleSize({ rows: 9, columns: 41 });
    const script = sandbox.run(
      `require "io/console"
      p [STDIN.getch(min: 0), IO.console.winsize, STDIN.getch, IO.console.getch + STDIN.read_nonblock(2)]
      p [IO.console.getpass, gets, STDOUT.winsize]`,
      { input: noInputYet() },
    );
    for (const key of ["é", KEYS.up]) {
      await sandbox.next("needInput");
      runner.sendKey(key);
    }
    runner.setConsoleSize({ rows: 3, columns: 90 });
    for (const line of ["secret", "plain"]) {
      await sandbox.next("needInput");
      runner.sendInput(line);
    }
    const { stdout } = await script;
    expect(stdout).toBe('[nil, [9, 41], "é", "\\e[A"]\n["secret", "plain\\n", [3, 90]]\n');
    expect(modes).toEqual(["key", "hidden", "line"]);
  });

  test("a question is shown past the output limit, and asking in vain is stopped", async () => {
    const { state, stdout, stderr } = await sandbox.run(
      '1100.times { puts "x" * 999 }; loop { print "Guess? "; gets }',
      { stopWhenInputEnds: true },
    );
    expect(stdout.slice(-8)).toBe("xGuess? ");
    expect(stderr).toContain("kept asking after its input had ended");
    expect(state).toBe("stopped");
  });
});
