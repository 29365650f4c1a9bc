import { expect, test } from "vitest";

import { SYNTAX_VERSION } from "../sandbox/parser/prism.ts";
import { useSandbox } from "./sandbox.ts";

const sandbox = useSandbox();
const PROBLEM = { about: "problem" } as const;

test("Prism reads the syntax of the bundled Ruby", async () => {
  expect((await sandbox.run("print RUBY_VERSION[/\\d+\\.\\d+/]")).stdout).toBe(SYNTAX_VERSION);
});

test("the console has the editor's words for a syntax error, and leads to its cause", async () => {
  const code = "if a\n  1\nelse if b\n  2\nend\n";
  const { problem } = await sandbox.runner.parser.ask(code, PROBLEM);
  expect((await sandbox.run(code)).failure).toMatchObject({
    help: problem?.message,
    suspect: { line: 3, text: "else if" },
  });
});

test("edits stand in for the text, also after a text that Prism cannot hold", async () => {
  const { parser } = sandbox.runner;
  const depth = 50_000;
  expect(await parser.ask("(".repeat(depth), PROBLEM)).toEqual({});
  const unsent = { toString: () => "" };
  const edits = [[{ from: 1, to: depth, insert: "1" }], [{ from: 0, to: 0, insert: "puts" }]];
  expect((await parser.ask(unsent, PROBLEM, edits)).problem).toMatchObject({ from: 4, to: 5 });
});
