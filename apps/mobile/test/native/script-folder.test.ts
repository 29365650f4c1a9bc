import { FOLDER_LIMIT_BYTES, type FolderChanges } from "@workbench/ruby-runtime";

import type { FileEntry } from "@/lib/files/entry";
import { createFile, createFolder, readText, saveFile } from "@/state/files/file-actions";
import { allFiles, fileAt } from "@/state/files/file-index";
import { answer, questions$ } from "@/state/messages/questions";
import { copyFolder, keepWrites, offerDeletions } from "@/state/project/script-folder";

import { bytesOf, emptyFiles } from "./support/files";

const READS_FILES = 'File.read("data.txt")';
const NOTHING: FolderChanges = { written: [], createdFolders: [], deleted: [] };
const wrote = (path: string, text: string) => ({
  ...NOTHING,
  written: [{ path, bytes: bytesOf(text) }],
});
const textAt = async (path: string) => (await readText(fileAt(path)!)).text;
const paths = () =>
  allFiles()
    .map(({ path }) => path)
    .sort();

let script: FileEntry;
let data: FileEntry;

beforeEach(async () => {
  await emptyFiles();
  await createFile("", "outside.txt", bytesOf("private"));
  await createFolder("", "game");
  await createFolder("game", "lib");
  await createFile("game/lib", "board.rb", bytesOf("class Board; end"));
  data = await createFile("game", "data.txt", bytesOf("old"));
  script = await createFile("game", "main.rb", bytesOf(READS_FILES));
});

test("a script gets its own folder and nothing outside it", async () => {
  const copy = await copyFolder(script, READS_FILES);
  expect(copy.files.map(({ path }) => path).sort()).toEqual([
    "data.txt",
    "lib/board.rb",
    "main.rb",
  ]);
  expect(copy.folders).toEqual(["lib"]);
});

test.each([
  'require_relative "lib/board"',
  'load "x.rb"',
  'open("data.txt").read',
  'IO.readlines("data.txt")',
  'Dir["*"]',
  'Pathname("data.txt").read',
  'ARGV << "data.txt"; gets',
])("%s gets the folder", async (code) => {
  expect((await copyFolder(script, code)).files).toHaveLength(3);
});

test("a script that cannot reach files waits for no copy", async () => {
  expect((await copyFolder(script, "puts gets.to_i * 2")).files).toEqual([]);
});

test("a file over the limit is named, left out and never replaced", async () => {
  await createFile("game", "film.mp4", new Uint8Array(FOLDER_LIMIT_BYTES + 1));
  const copy = await copyFolder(script, READS_FILES);
  expect(copy.files).toHaveLength(3);
  expect(copy.note).toBe(
    "A script gets at most 16 MB and 2,000 files of its folder, so it cannot see film.mp4.",
  );
  expect(await keepWrites(copy, wrote("film.mp4", "x"))).toEqual([
    "The script's film.mp4 was saved as film 2.mp4.",
  ]);
  expect(fileAt("game/film.mp4")?.sizeBytes).toBe(FOLDER_LIMIT_BYTES + 1);
});

test("changed and new files come back, in new folders too", async () => {
  const copy = await copyFolder(script, READS_FILES);
  const written = [...wrote("data.txt", "new").written, ...wrote("out/a.txt", "made").written];
  expect(await keepWrites(copy, { ...NOTHING, createdFolders: ["out"], written })).toEqual([]);
  expect([await textAt("game/data.txt"), await textAt("game/out/a.txt")]).toEqual(["new", "made"]);
  expect(fileAt("game/data.txt")?.id).toBe(data.id);
});

test("what the user saved during the run is kept beside what the script wrote", async () => {
  const copy = await copyFolder(script, READS_FILES);
  await saveFile(data.id, bytesOf("mine"));
  await keepWrites(copy, wrote("data.txt", "theirs"));
  expect([await textAt("game/data.txt"), await textAt("game/data 2.txt")]).toEqual([
    "mine",
    "theirs",
  ]);
});

test("a name that Files cannot hold is reported", async () => {
  const copy = await copyFolder(script, READS_FILES);
  expect(await keepWrites(copy, wrote("12:30.log", "x"))).toEqual([
    "Could not save 12:30.log. A name cannot contain / \\ or :",
  ]);
});

test.each([
  [null, ["game", "game/data.txt", "game/lib", "game/lib/board.rb", "game/main.rb", "outside.txt"]],
  ["Delete", ["game", "game/data.txt", "game/main.rb", "outside.txt"]],
])("deletions wait for the answer %s", async (choice, left) => {
  const copy = await copyFolder(script, READS_FILES);
  const done = offerDeletions(copy, { ...NOTHING, deleted: ["lib", "lib/board.rb"] });
  expect(questions$.peek()[0].title).toBe("The script deleted lib, lib/board.rb");
  answer(choice);
  await done;
  expect(paths()).toEqual(left);
});
