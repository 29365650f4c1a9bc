import { Directory, File, Paths } from "expo-file-system";

import { disk } from "@/lib/disk";

import { bytesOf, emptyFiles } from "./support/files";

const textAt = async (path: string) => new TextDecoder().decode(await disk.read(path));
const staged = () => new Directory(Paths.document, "saving").list();

beforeEach(emptyFiles);
afterEach(() => jest.restoreAllMocks());

test.each(["a b.rb", "50% #1?.rb", "[x]|y.rb", "é😀.rb", "%41.rb"])(
  "keeps the name %s",
  async (name) => {
    await disk.makeFolder(`in ${name}`);
    await disk.write(`in ${name}/${name}`, bytesOf("puts 1"));
    expect((await disk.scan()).map(({ path }) => path)).toEqual([
      `in ${name}`,
      `in ${name}/${name}`,
    ]);
    expect(await textAt(`in ${name}/${name}`)).toBe("puts 1");
    const [folder] = new Directory(Paths.document, "files").list();
    expect(folder.uri).not.toMatch(/[[\]|#? ]/);
  },
);

test("a full disk leaves the old text and nothing staged", async () => {
  await disk.write("a.rb", bytesOf("old"));
  const write = File.prototype.write;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(async function (this: File) {
    await write.call(this, "ne");
    throw new Error("ENOSPC");
  });
  await expect(disk.write("a.rb", bytesOf("new"))).rejects.toThrow("ENOSPC");
  expect(await textAt("a.rb")).toBe("old");
  expect(staged()).toEqual([]);
});

test.each([
  ["before the old file is removed", false, "old"],
  ["between removing the old file and placing the new", true, "new"],
])("a crash %s leaves a whole text", async (_when, removed, expected) => {
  await disk.write("a.rb", bytesOf("old"));
  const move = File.prototype.move;
  const crash = jest.spyOn(File.prototype, "move").mockImplementation(async function (
    this: File,
    to,
    options,
  ) {
    if (!options?.overwrite) return move.call(this, to);
    if (removed) to.delete();
    throw new Error("killed");
  });
  await expect(disk.write("a.rb", bytesOf("new"))).rejects.toThrow("killed");
  crash.mockRestore();
  expect((await disk.scan()).map(({ path }) => path)).toEqual(["a.rb"]);
  expect(await textAt("a.rb")).toBe(expected);
  expect(staged()).toEqual([]);
});
