import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

const root = join(import.meta.dirname, "../../../..");

const LACKS = [
  "[2, 1].toSorted()",
  "new Uint8Array().toBase64()",
  "/a/v",
  "Array.fromAsync([])",
  "new Intl.Segmenter()",
  "new WebAssembly.Memory({ initial: 1 })",
  "new SharedArrayBuffer(1)",
  "crypto.randomUUID()",
  "document.title",
];
const HAS = ["[1].findLast(Boolean)", "new TextDecoder()", "new Intl.Collator()", "/a/u"];

test("the linter and the type check refuse what Hermes lacks, and allow what it has", () => {
  const copy = mkdtempSync(join(tmpdir(), "hermes-"));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  for (const config of [".oxlintrc.json", "tsconfig.base.json", "apps/mobile/tsconfig.json"]) {
    cpSync(join(root, config), join(copy, config));
  }
  symlinkSync(join(root, "node_modules"), join(copy, "node_modules"));
  const samples = [...LACKS, ...HAS];
  mkdirSync(join(copy, "apps/mobile/src"));
  writeFileSync(
    join(copy, "apps/mobile/src/sample.ts"),
    samples.map((code, index) => `export const sample${index} = ${code};\n`).join(""),
  );

  const check = (tool: string, ...args: string[]) =>
    spawnSync(join(root, "node_modules/.bin", tool), args, { cwd: copy, encoding: "utf8" }).stdout;
  const report = check("oxlint", "--format=unix", "apps") + check("tsc", "-p", "apps/mobile");
  const refused = [...report.matchAll(/sample\.ts[:(](\d+)/g)].map(
    ([, line]) => samples[+line - 1],
  );
  expect(new Set(refused)).toEqual(new Set(LACKS));
});
