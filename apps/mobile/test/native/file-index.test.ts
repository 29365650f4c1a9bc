import { File, Paths } from "expo-file-system";
import { z } from "zod";

import { disk } from "@/lib/disk";
import { recordTable } from "@/lib/records";
import { savedMaterials, savePage } from "@/state/browser/materials";
import { editorStates } from "@/state/editor/editor-states";
import * as files from "@/state/files/file-actions";
import { allFiles, fileAt, fileById, loadIndex } from "@/state/files/file-index";
import { identifyFile } from "@/state/files/file-kinds";
import { settings$ } from "@/state/settings/settings";

import { bytesOf, emptyFiles } from "./support/files";

const records = recordTable("file", z.unknown());
const paths = () =>
  allFiles()
    .map(({ path }) => path)
    .sort();
const create = (folder: string, name: string) => files.createFile(folder, name, bytesOf(name));
const textAt = async (path: string) => (await files.readText(fileAt(path)!)).text;

beforeEach(emptyFiles);
afterEach(() => jest.restoreAllMocks());

describe("at launch the disk is the truth", () => {
  test("a sound record keeps its id and marks", async () => {
    const { id } = await create("", "a.rb");
    files.markFile(id, { isTemplate: true, onWatch: true });
    const before = fileById(id);
    await loadIndex();
    expect(allFiles()).toEqual([{ ...before, isTemplate: true, onWatch: true }]);
  });

  test("a missing or damaged record is rebuilt, and harms no other", async () => {
    await files.createFolder("", "lib");
    const [lost, damaged, sound] = await Promise.all(
      ["a.rb", "B.TXT", "c.rb"].map((name) => create("lib", name)),
    );
    records.remove(lost.id);
    records.put(damaged.id, { path: 7 });
    await loadIndex();
    expect(paths()).toEqual(["lib", "lib/B.TXT", "lib/a.rb", "lib/c.rb"]);
    expect(fileAt("lib/B.TXT")).toMatchObject({ kind: "text", sizeBytes: 5 });
    expect(fileAt("lib/c.rb")?.id).toBe(sound.id);
    expect(records.ids().sort()).toEqual(
      allFiles()
        .map(({ id }) => id)
        .sort(),
    );
  });

  test("a record without a file is dropped, and a changed size is taken up", async () => {
    const gone = await create("", "gone.rb");
    await create("", "a.rb");
    new File(Paths.document, "files", "gone.rb").delete();
    await disk.write("a.rb", bytesOf("123456789"));
    await loadIndex();
    expect(allFiles()).toMatchObject([{ path: "a.rb", sizeBytes: 9 }]);
    expect(records.get(gone.id)).toBeUndefined();
  });
});

test("names are unique whatever their case or Unicode form, even when asked for at once", async () => {
  const outcomes = await Promise.allSettled(
    ["café.rb", "CAFE\u0301.RB"].map((name) => create("", name)),
  );
  expect(outcomes).toMatchObject([
    { status: "fulfilled" },
    { reason: { message: "café.rb already exists here" } },
  ]);
  await expect(files.createFolder("", "Café.rb")).rejects.toThrow("already exists");
  await expect(create("nowhere", "a.rb")).rejects.toThrow("That folder is gone");
  expect(paths()).toEqual(["café.rb"]);
});

test("renaming and moving keep marks, drafts and the background, also after a restart", async () => {
  const folder = await files.createFolder("", "50% [old]");
  await files.createFolder("", "to");
  const script = await create(folder.path, "a.rb");
  await create(folder.path, "sky.png");
  files.markFile(script.id, { onWatch: true });
  const place = { cursorLine: 0, cursorCol: 0, scrollY: 0, searchQuery: "" };
  editorStates.put(script.id, { ...place, fileId: script.id, dirty: true, draft: "unsaved" });
  settings$.backgroundImagePath.set("50% [old]/sky.png");

  await files.renameFile(folder.id, "new #1");
  await files.moveFile(folder.id, "to");
  await files.renameFile(script.id, "A.RB");
  await loadIndex();

  expect(paths()).toEqual(["to", "to/new #1", "to/new #1/A.RB", "to/new #1/sky.png"]);
  expect(fileById(script.id)).toMatchObject({ name: "A.RB", kind: "ruby", onWatch: true });
  expect(await textAt("to/new #1/A.RB")).toBe("a.rb");
  expect(editorStates.get(script.id)?.draft).toBe("unsaved");
  expect(settings$.backgroundImagePath.peek()).toBe("to/new #1/sky.png");

  await files.deleteFile(folder.id);
  expect((await disk.scan()).map(({ path }) => path)).toEqual(["to"]);
  expect(editorStates.get(script.id)).toBeUndefined();
  expect(settings$.backgroundImagePath.peek()).toBeNull();
});

test("nothing is overwritten, and a folder cannot move into itself", async () => {
  const lib = await files.createFolder("", "lib");
  await files.createFolder("lib", "inner");
  await create("lib", "A.rb");
  const script = await create("", "a.rb");
  await expect(files.moveFile(script.id, "lib")).rejects.toThrow("A.rb already exists");
  await expect(files.renameFile(script.id, "LIB")).rejects.toThrow("lib already exists");
  await expect(files.moveFile(lib.id, "lib")).rejects.toThrow("into itself");
  await expect(files.moveFile(lib.id, "LIB/inner")).rejects.toThrow("into itself");
  await loadIndex();
  expect(paths()).toEqual(["a.rb", "lib", "lib/A.rb", "lib/inner"]);
  expect(await textAt("lib/A.rb")).toBe("A.rb");
});

test("a rename that fails half way leaves the file under its old name", async () => {
  const { id } = await create("", "a.rb");
  const move = File.prototype.move;
  jest
    .spyOn(File.prototype, "move")
    .mockImplementationOnce(move)
    .mockRejectedValueOnce(new Error("EIO"));
  await expect(files.renameFile(id, "A.rb")).rejects.toThrow("EIO");
  await loadIndex();
  expect(allFiles()).toMatchObject([{ id, path: "a.rb" }]);
});

test("a folder's date follows what is added, saved, moved or deleted below it", async () => {
  const outer = await files.createFolder("", "outer");
  await files.createFolder("outer", "inner");
  const script = await create("", "a.rb");
  let now = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => now);
  for (const change of [
    () => create("outer/inner", "b.rb"),
    () => files.moveFile(script.id, "outer/inner"),
    () => files.saveFile(script.id, bytesOf("p 1")),
    () => files.deleteFile(script.id),
  ]) {
    now += 60_000;
    await change();
    expect(fileById(outer.id)?.modifiedAt).toBe(now);
    await loadIndex();
    expect(fileById(outer.id)?.modifiedAt).toBe(now);
  }
});

test("saved materials follow their folder's new name", async () => {
  await savePage("One", "1");
  await files.renameFile(fileAt("Materials")!.id, "Reading");
  await savePage("Two", "2");
  expect(
    savedMaterials()
      .map(({ path }) => path)
      .sort(),
  ).toEqual(["Reading/One.html", "Reading/Two.html"]);
});

test.each([
  ["#!/usr/bin/env ruby\nputs 1", "ruby"],
  ["Buy milk", "text"],
  ["\0\x01", "other"],
])("a file called shop that holds %j is %s, also after a restart", async (contents, kind) => {
  const { id } = await identifyFile(await files.createFile("", "shop", bytesOf(contents)));
  await loadIndex();
  expect(fileById(id)?.kind).toBe(kind);
});
