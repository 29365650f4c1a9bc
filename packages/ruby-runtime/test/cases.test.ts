import { describe, expect, test } from "vitest";

import { ENGINES } from "../node/index.ts";
import learner from "./cases/learner.json";
import likeNative from "./cases/like-native.json";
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
  "stdlib/bigdecimal-money": "BigDecimal is not available here",
};

const ALL: Case[] = [...learner, ...likeNative, ...limits, ...surroundings];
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

  test.each(REFUSED)("$name says why it cannot run", async ({ name, code }) => {
    const { failure } = await sandbox.run(code);
    expect(failure?.message).toContain(REFUSALS[name]);
  });
});
