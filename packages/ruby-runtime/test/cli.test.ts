import { execFile } from "node:child_process";
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

const CLI = join(import.meta.dirname, "../cli/index.ts");

function folderWith(files: Record<string, string>): string {
  const folder = mkdtempSync(join(tmpdir(), "ruby-cli-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, "bin"));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  return folder;
}

const ruby = (args: string[], input = "") =>
  new Promise<{ status: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(process.execPath, [CLI, ...args], (_error, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
    child.stdin!.end(input);
  });

test("scripts run side by side, each with its arguments, input, project and exit status", async () => {
  const code = `require_relative "../twice"; print ARGV.shift(2).join
    File.write("../out.txt", twice(gets.chomp)); File.delete("../old.txt")
    warn "note"; exit gets.to_i`;
  const files = { "bin/my app.rb": code, "twice.rb": "def twice(text) = text * 2", "old.txt": "" };
  const [first, second] = [folderWith(files), folderWith(files)];
  const results = await Promise.all([
    ruby([join(first, "bin/my app.rb"), "--engine", "é"], "a\n0\n"),
    ruby(["--engine", "webkit", join(second, "bin/my app.rb"), "--engineé"], "b\n7"),
  ]);
  expect(results).toEqual(
    [0, 7].map((status) => ({ status, stdout: "--engineé", stderr: "note\n" })),
  );
  expect(readdirSync(first).sort()).toEqual(["bin", "out.txt", "twice.rb"]);
  expect(readFileSync(join(second, "out.txt"), "utf8")).toBe("bb");
});

test("a missing file or an unknown engine is refused", async () => {
  expect(await ruby([join(folderWith({}), "none.rb")])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("none.rb"),
  });
  expect(await ruby(["--engine", "other", "a.rb"])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Usage:"),
  });
});
