import { readFileSync } from "node:fs";
import { basename, dirname } from "node:path";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import { ENGINES, openSandbox, runScript } from "../node/index.ts";
import { FOLDER_LIMIT_BYTES, FOLDER_LIMIT_FILES, MEGABYTE } from "../src/limits.ts";
import { readFolder, writeChanges } from "./folder.ts";

const USAGE = `Usage: npm run -s ruby -- [--engine ${ENGINES.join("|")}] FILE`;
const INTERRUPTED = 130;

const note = (text: string) => console.error(`ruby: ${text}`);

/** Standard input is opened only when the script first reads it. */
async function* inputLines() {
  yield* createInterface({ input: process.stdin, crlfDelay: Infinity });
}

async function main(): Promise<number> {
  const { values, positionals } = parseArgs({
    options: { engine: { type: "string", default: "chromium" } },
    allowPositionals: true,
  });
  const engine = ENGINES.find((name) => name === values.engine);
  if (!engine || positionals.length !== 1) throw new Error(USAGE);
  const [file] = positionals;
  const code = readFileSync(file, "utf8");
  const copy = readFolder(dirname(file));
  if (copy.isFull) {
    const limit = `${FOLDER_LIMIT_BYTES / MEGABYTE} MB or ${FOLDER_LIMIT_FILES} files`;
    note(`the script's folder holds more than ${limit}, so the script sees only part of it`);
  }

  const { runner, close } = await openSandbox({ engine });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => runner.stop());
  process.stdout.on("error", () => runner.stop());
  const { state, failure, changes } = await runScript(runner, code, {
    fileName: basename(file),
    files: copy.files,
    folders: copy.folders,
    input: inputLines(),
    onOutput: (stream, text) => (stream === "out" ? process.stdout : process.stderr).write(text),
  });
  const refused = writeChanges(dirname(file), changes, copy);
  await close();

  if (failure && !["exception", "syntax", "exit"].includes(failure.cause)) note(failure.message);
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
