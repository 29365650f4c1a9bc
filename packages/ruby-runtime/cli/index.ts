import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";

import { openSandbox, runScript } from "../node/index.ts";
import { readCommandLine } from "./command-line.ts";
import { readFolder, writeChanges } from "./folder.ts";

const INTERRUPTED = 130;

const note = (text: string) => console.error(`ruby: ${text}`);

/** Standard input is opened only when the script first reads it. */
async function* inputLines() {
  yield* createInterface({ input: process.stdin, crlfDelay: Infinity });
}

async function main(): Promise<number> {
  const { engine, file, root, options } = readCommandLine(process.argv.slice(2));
  const code = readFileSync(file, "utf8");
  const folder = readFolder(root, options.fileName);

  const { runner, close } = await openSandbox({ engine });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => runner.stop());
  process.stdout.on("error", () => runner.stop());
  const { state, failure, changes, notes } = await runScript(runner, code, {
    ...options,
    project: folder.project,
    input: inputLines(),
    onOutput: (stream, text) => (stream === "out" ? process.stdout : process.stderr).write(text),
  });
  const refused = writeChanges(folder, changes);
  await close();

  if (failure && !["exception", "syntax", "exit"].includes(failure.cause)) note(failure.message);
  for (const text of notes) note(text);
  if (failure?.help) note(failure.help);
  for (const path of refused)
    note(`${path} was left unchanged, because the script could not see it`);
  if (state === "stopped") return INTERRUPTED;
  return failure?.status ?? (refused.length > 0 ? 1 : 0);
}

process.exitCode = await main().catch((error: Error) => {
  note(error.message);
  return 1;
});
process.stdin.destroy();
