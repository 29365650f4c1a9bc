import { describe, expect, test } from "vitest";

import { ENGINES } from "../node/index.ts";
import learner from "./cases/learner.json";
import limits from "./cases/limits.json";
import surroundings from "./cases/surroundings.json";
import { filesOf, useSandbox } from "./sandbox.ts";

/** The expected fields are what native Ruby gave; see cases/record.rb. */
type Case = {
  name: string;
  code: string;
  files?: object;
  input: string[];
  stdout: string;
  state: string;
  stderrIncludes?: string[];
  errorLine?: number;
};

/** Cases that the wasm cannot run, with the sentence that says so. */
const REFUSALS: Record<string, string> = {
  "language/recursion-through-hash-block": "Calls went too deep",
  "stdlib/bigdecimal-money": "BigDecimal is not available here",
};

const ALL: Case[] = [...learner, ...limits, ...surroundings];
const CASES = ALL.filter(({ name }) => !(name in REFUSALS));
const REFUSED = ALL.filter(({ name }) => name in REFUSALS);

describe.each(ENGINES)("in %s, as in native Ruby", (engine) => {
  const sandbox = useSandbox({ engine });

  test.each(CASES)("$name", async ({ code, files, input, ...expected }) => {
    const result = await sandbox.run(code, { input, files: filesOf({ ...files }) });
    expect(result.stdout, result.stderr).toBe(expected.stdout);
    expect(result.state, result.stderr).toBe(expected.state);
    for (const piece of expected.stderrIncludes ?? []) expect(result.stderr).toContain(piece);
    if (expected.state === "finished" && !expected.stderrIncludes) expect(result.stderr).toBe("");
    expect(result.stderr).not.toMatch(/Workbench|\/host\/|<internal:host|\/script\//);
    const place = result.failure?.places.find(({ path }) => path === "main.rb");
    expect(place?.line).toBe(expected.errorLine);
  });

  // How deep a script gets depends on the engine's stack, so a case may also succeed.
  test.each(REFUSED)("$name, or says why not", async ({ name, code, stdout }) => {
    const { failure, ...result } = await sandbox.run(code);
    const said = failure ? `${failure.message} ${failure.help}` : result.stdout;
    expect(said).toContain(failure ? REFUSALS[name] : stdout);
  });
});
