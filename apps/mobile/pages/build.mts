// Writes what the app shows and runs in pages: the lessons, their font, and the scripts in scripts/.
import { createHash } from "node:crypto";
import { existsSync, globSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const app = join(import.meta.dirname, "..");
const output = join(app, "src/generated");
const stamp = join(output, "inputs.sha256");

const INPUTS = [
  "lessons/*/*.{md,yml}",
  "src/lib/exercises/exercise.ts",
  "pages/**/*.{mts,css}",
  "../../packages/ruby-editor/src/ruby/*.ts",
  "../../pnpm-lock.yaml",
];

const hash = createHash("sha256");
for (const path of globSync(INPUTS, { cwd: app }).sort()) {
  hash.update(path).update(readFileSync(join(app, path)));
}
const inputs = hash.digest("hex");

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== inputs) {
  const { contents } = await import("./contents.mts");
  mkdirSync(output, { recursive: true });
  for (const [name, value] of Object.entries(contents(join(app, "lessons")))) {
    // Several commands may build at once, so a file appears whole or not at all.
    const partial = join(output, `${process.pid}.partial`);
    writeFileSync(partial, JSON.stringify(value));
    renameSync(partial, join(output, `${name}.generated.json`));
  }
  writeFileSync(stamp, inputs);
}
