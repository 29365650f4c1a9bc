import { createHash } from "node:crypto";

import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { fileNameSchema } from "@/lib/files/names";
import { comparable } from "@/lib/files/paths";
import { Refusal } from "@/lib/refusal";
import { MAX_EXTRACTED_BYTES, MAX_ITEMS } from "@/lib/zip/limits";
import { planExtraction } from "@/lib/zip/plan";

import { extracted, extraction, firstEntry, infoZip, zipOf } from "./support/archives";

const noise = (bytes: number) => createHash("shake128", { outputLength: bytes }).digest();
const entry = (path: string, size = 0) => {
  return { path, size, packedSize: 0, deflated: false, checksum: 0, headerOffset: 0 };
};

describe("archives as people make them", () => {
  test("GitHub's wrapping folder is not doubled, and dotfiles are kept under a new name", async () => {
    const zip = zipOf({
      "app-main/": "",
      "app-main/.gitignore": "tmp",
      "app-main/lib/a.rb": "p 1",
    });
    const { seen, result } = extraction(zip, "app-main");
    expect((await result).renamed).toEqual(["_gitignore"]);
    expect(seen.folders).toEqual(["lib"]);
    expect(Object.keys(seen.files)).toEqual(["_gitignore", "lib/a.rb"]);
  });

  test("a single folder with another name stays", async () => {
    expect(await extracted(zipOf({ "lib/a.rb": "1" }))).toEqual({ "lib/a.rb": "1" });
  });

  test("macOS: clutter is left out, and unflagged, decomposed names are read", async () => {
    const zip = zipOf({ "cafe\u0301.rb": "1", "__MACOSX/._cafe\u0301.rb": "x", ".DS_Store": "x" });
    zip.writeUInt16LE(0, firstEntry(zip) + 8);
    expect(await extracted(zip)).toEqual({ "café.rb": "1" });
  });

  test("Windows: backslashes separate names, and names may be in code page 437", async () => {
    const zip = zipOf({ "lib\\cafX.rb": "1", "empty\\": "", "lib\\Thumbs.db": "x" });
    zip[zip.lastIndexOf("cafX") + 3] = 0x82;
    const { seen, result } = extraction(zip);
    await result;
    expect(seen.folders).toEqual(["lib", "empty"]);
    expect(Object.keys(seen.files)).toEqual(["lib/café.rb"]);
  });

  test.each([
    ["表示.txt in Shift-JIS", "955c8ea62e747874", []],
    ["表/ソ in Shift-JIS", "955c2f835c", ["ò_"]],
    ["許功蓋 in Big5", "b35ca55cbb5c", []],
    ["資料\\a in Shift-JIS", "8e9197bf5c61", ["Äæù┐"]],
    ["café\\a in code page 437", "636166825c61", ["café"]],
  ])("%s gives one file", async (_name, hex, folders) => {
    const placeholder = "X".repeat(hex.length / 2);
    const zip = zipOf({ [placeholder]: "1" });
    zip.write(hex, zip.lastIndexOf(placeholder), "hex");
    const { seen, result } = extraction(zip);
    expect((await result).files).toHaveLength(1);
    expect(seen.folders).toEqual(folders);
  });

  test("a Unicode path field outranks the plain name", async () => {
    const extra = { 0x7075: Buffer.from("\x01crc!урок.rb") };
    expect(await extracted(zipOf({ "____.rb": "1" }, { extra }))).toEqual({ "урок.rb": "1" });
  });

  test.each(["zip64", "piped"] as const)("Info-ZIP, %s", async (kind) => {
    expect(await extracted(Buffer.from(infoZip[kind], "base64"))).toEqual({ "a.rb": "puts 1\n" });
  });

  test("a comment at the end, and a stored archive inside", async () => {
    const inner = zipOf({ "inner.rb": "1" });
    const outer = zipOf({ "inner.zip": inner }, { level: 0 });
    outer.writeUInt16LE(5, outer.length - 2);
    const { seen, result } = extraction(Buffer.concat([outer, Buffer.from("hello")]));
    await result;
    expect(seen.files).toEqual({ "inner.zip": inner });
  });

  test.each([0, 6] as const)("large and empty files are exact at level %i", async (level) => {
    const large = Buffer.concat([noise(1_500_000), Buffer.alloc(2_000_000, "puts 1\n")]);
    const { seen, result } = extraction(zipOf({ large, empty: "" }, { level }));
    await result;
    expect(seen.files.large.equals(large)).toBe(true);
    expect(seen.files.empty).toHaveLength(0);
    expect(seen.progress.at(-1)).toBe(1);
  });

  test("names that clash are all kept", async () => {
    expect(
      await extracted(zipOf({ "a.rb": "1", "A.rb": "2", "10:30": "3", "10-30/z": "4" })),
    ).toEqual({
      "a.rb": "1",
      "A 2.rb": "2",
      "10-30": "3",
      "10-30 2/z": "4",
    });
  });
});

describe("refusals", () => {
  test.each([
    "../a",
    "a/../../b",
    "/etc/a",
    "..\\a",
    "a\\..\\..\\b",
    "\\a",
    "C:\\a",
    "__MACOSX/../a",
  ])("%s escapes, and nothing is written", async (path) => {
    const { seen, result } = extraction(zipOf({ "ok/fine.rb": "1", [path]: "2" }));
    await expect(result).rejects.toThrow("points outside its folder");
    expect(seen).toMatchObject({ folders: [], written: 0 });
  });

  test("encrypted, unusual, empty and not an archive", async () => {
    await expect(extracted(Buffer.from(infoZip.encrypted, "base64"))).rejects.toThrow("encrypted");
    const bzip = zipOf({ a: "1" });
    bzip.writeUInt16LE(12, firstEntry(bzip) + 10);
    await expect(extracted(bzip)).rejects.toThrow("unusual compression");
    await expect(extracted(zipOf({}))).rejects.toThrow("empty");
    await expect(extracted(Buffer.from("<html>404</html>"))).rejects.toThrow("damaged");
    await expect(extracted(Buffer.alloc(0))).rejects.toThrow("damaged");
  });

  test("the limits hold exactly", () => {
    const sized = (extra: number) => [entry("a", MAX_EXTRACTED_BYTES - 1), entry("b", 1 + extra)];
    expect(planExtraction(sized(0), "x").totalBytes).toBe(200 * 1024 * 1024);
    expect(() => planExtraction(sized(1), "x")).toThrow("more than 200 MB");
    const many = (count: number) => Array.from({ length: count }, () => entry("same.rb"));
    expect(planExtraction(many(MAX_ITEMS), "x").files.at(-1)?.path).toBe("same 20000.rb");
    expect(() => planExtraction(many(MAX_ITEMS + 1), "x")).toThrow("more than 20,000 items");
    expect(planExtraction([entry(`${"d/".repeat(32)}a`)], "x").folders).toHaveLength(32);
    expect(() => planExtraction([entry(`${"d/".repeat(33)}a`)], "x")).toThrow("32 deep");
  });

  test("an entry that understates its size writes no more than it declared", async () => {
    const zip = zipOf({ a: Buffer.alloc(20_000_000) });
    zip.writeUInt32LE(1000, firstEntry(zip) + 24);
    const { seen, result } = extraction(zip);
    await expect(result).rejects.toThrow("damaged");
    expect(seen.written).toBeLessThanOrEqual(1000);
  });

  test("cancelling stops before the next file", async () => {
    const { seen, result, cancel } = extraction(zipOf({ a: "1", b: "2" }));
    cancel();
    await expect(result).rejects.toThrow("cancelled");
    expect(seen.files.b).toBeUndefined();
  });
});

test("any changed byte or cut gives a refusal or the right contents", async () => {
  const contents = ["puts 1\n".repeat(40), "p 2"];
  const whole = zipOf({ "a.rb": contents[0], "lib/b.rb": contents[1] });
  const variants = [...whole.keys()].flatMap((at) => [
    whole.subarray(0, at),
    ...[0x01, 0xff].map((mask) => whole.map((byte, index) => (index === at ? byte ^ mask : byte))),
  ]);
  for (const zip of variants) {
    const outcome = await extracted(zip).then(Object.values, (error: unknown) => error);
    if (!(outcome instanceof Refusal)) expect(outcome).toEqual(contents);
  }
});

test("whatever the paths, every planned name keeps the rules and is unique", async () => {
  const piece = fc.constantFrom(
    "a",
    "A",
    "é",
    "e\u0301",
    "/",
    "/",
    ".",
    " ",
    "\t",
    ".rb",
    " 2",
    "😀".repeat(70),
  );
  const path = fc.array(piece, { maxLength: 6 }).map((pieces) => `d/${pieces.join("")}x`);
  await fc.assert(
    fc.property(fc.array(path, { minLength: 1 }), (paths) => {
      fc.pre(!paths.some((one) => one.includes("/../")));
      const plan = planExtraction(
        paths.map((one) => entry(one)),
        "archive",
      );
      const all = [...plan.folders, ...plan.files.map((file) => file.path)];
      expect(plan.files).toHaveLength(paths.length);
      expect(new Set(all.map(comparable)).size).toBe(all.length);
      for (const name of all.flatMap((one) => one.split("/")))
        expect(fileNameSchema.parse(name)).toBe(name);
    }),
    { seed: 6, numRuns: 300 },
  );
});
