import { describe, expect, test, vi } from "vitest";

import { MEGABYTE } from "../src/limits.ts";
import { BUILT_IN_GEMS, type EntryChange, type ProjectEntry } from "../src/project/index.ts";
import { filesOf, textsOf, useSandbox } from "./sandbox.ts";

const sandbox = useSandbox();

const file = (path: string, text: string, more = {}) => ({
  kind: "file" as const,
  path,
  revision: text.slice(0, 20),
  sizeBytes: text.length,
  modifiedAt: 0,
  readBase64: vi.fn(async () => btoa(text)),
  ...more,
});
const projectOf = (...entries: ProjectEntry[]) => ({ location: "game", entries });

test("a script sees its project from its own folder, and gets its arguments", async () => {
  const code = 'require_relative "../lib/game"; p GAME, File.read("../words.txt"), ARGV, $0';
  const files = filesOf({ "lib/game.rb": "GAME = 1", "words.txt": "cat" });
  const { stdout } = await sandbox.run(code, { fileName: "bin/play.rb", files, args: ["é b", ""] });
  expect(stdout).toBe('1\n"cat"\n["é b", ""]\n"play.rb"\n');
});

test("only what has changed is sent again, and a run's own changes do not linger", async () => {
  const large = file("large.txt", "x".repeat(MEGABYTE));
  const code = 'p Dir["*"].to_h { [it, File.size(it)] }; File.delete("large.txt")';
  await sandbox.run(code, { project: projectOf(large, file("a.txt", "1"), file("b.txt", "1")) });
  const { stdout } = await sandbox.run(code, { project: projectOf(large, file("a.txt", "22")) });
  expect(stdout).toBe(`{"a.txt" => 2, "large.txt" => ${MEGABYTE}, "main.rb" => ${code.length}}\n`);
  expect(large.readBase64).toHaveBeenCalledOnce();
});

test("media is left out first, and is mentioned only when the script asks for it", async () => {
  const claiming = (megabytes: number) => ({ sizeBytes: megabytes * MEGABYTE });
  const project = projectOf(
    file("a.mp4", "", claiming(7)),
    file("b.mp4", "", claiming(7)),
    file("data/words.txt", "cat", claiming(10)),
  );
  const code = 'p File.read("data/words.txt"), File.size("a.mp4"); File.read("b.mp4")';
  const { stdout, notes, state } = await sandbox.run(code, { project });
  expect([stdout, state]).toEqual([`"cat"\n${7 * MEGABYTE}\n`, "error"]);
  expect(notes).toEqual([expect.stringMatching(/cannot read or change b\.mp4\.$/)]);
});

test("names are found in any letter case and by their alias, and changes come before a wait", async () => {
  const changes: EntryChange[] = [];
  const unsubscribe = sandbox.runner.subscribe((event) => {
    if (event.type === "filesChanged") changes.push(...event.changes);
    if (event.type === "needInput") unsubscribe();
  });
  const project = projectOf(file("n.txt", "1"), file("_save", "s", { alias: ".save" }));
  await sandbox.run('$log = File.open("N.txt", "a") << 2; File.rename(".save", "old"); gets', {
    project,
  });
  expect(changes).toEqual([
    expect.objectContaining({ origin: "n.txt", path: "n.txt", base64: btoa("12") }),
    expect.objectContaining({ origin: "_save", path: "old", moved: true, base64: undefined }),
  ]);
});

test("Stop keeps what was still in a buffer", async () => {
  const printed = sandbox.next("out");
  const result = sandbox.run(
    'File.open("p.txt", "w") { |f| 5000.times { f.puts it }; puts 1; loop {} }',
  );
  await printed;
  sandbox.runner.stop();
  const lines = textsOf((await result).changes.written)["p.txt"].split("\n");
  expect([lines.length, lines.at(-2)]).toEqual([5001, "4999"]);
});

test("a folder can be emptied while it is listed", async () => {
  const code = `Dir.mkdir("d"); 300.times { File.write("d/#{it}", "") }
    Dir.each_child("d") { File.delete("d/#{it}") }; p Dir.children("d")`;
  expect((await sandbox.run(code)).stdout).toBe("[]\n");
});

test("every gem that comes with Ruby is known as built in", async () => {
  const { stdout } = await sandbox.run('puts Dir["/usr/local/lib/ruby/gems/*/gems/*"]');
  const names = stdout
    .trim()
    .split("\n")
    .map((path) => /([^/]+)-[\d.]+$/.exec(path)?.[1]);
  expect(BUILT_IN_GEMS).toEqual(expect.arrayContaining(names));
});

describe("the run option that is suggested", () => {
  const fromTop = { option: "workingFolder", folder: "" };
  test.each([
    ['File.read("words.txt")', fromTop],
    ['require "./lib/game"', fromTop],
    ['File.write("saves/1.txt", "")', fromTop],
    ['$LOAD_PATH << "lib"; require "game"', fromTop],
    ['File.read("none.txt")', undefined],
    ["puts ARGV[0].upcase", { option: "args" }],
    ['raise "ARGV" # ARGV', undefined],
  ])("for %s", async (code, expected) => {
    const files = filesOf({ "words.txt": "", "lib/game.rb": "" });
    const { suggestion } = await sandbox.run(code, {
      fileName: "lib/main.rb",
      files,
      folders: ["saves"],
    });
    expect(suggestion).toEqual(expected);
  });
});
