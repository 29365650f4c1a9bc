import { fromBase64, tarFiles } from "@workbench/ruby-runtime/project";
import { Directory, Paths } from "expo-file-system";
import { gzipSync } from "fflate";

import { gunzip } from "@/lib/gems/gunzip";
import { satisfies } from "@/lib/gems/requirement";
import { createFile, freeName } from "@/state/files/file-actions";
import {
  gemsForRuns,
  installedGems,
  installGem,
  missingDependencies,
  removeGem,
} from "@/state/project/gems";

import { packGems } from "../../../../packages/ruby-runtime/test/packed-gems";
import { bytesOf, emptyFiles } from "./support/files";
import { gemFile } from "./support/gems";

const install = async (bytes: Uint8Array) =>
  installGem(await createFile("", freeName("", "a.gem"), Uint8Array.from(bytes)));
const archives = () => new Directory(Paths.document, "gems").list();

beforeEach(async () => {
  for (const { name } of installedGems()) await removeGem(name);
  await emptyFiles();
});

test("a real gem is installed for runs, and what it lacks is named until that is installed", async () => {
  const [expectations, support] = packGems(["rspec-expectations", "rspec-support"]);
  const gem = await install(expectations.bytes);
  const diffLcs = expect.stringMatching(/^diff-lcs \(.*< 2.0/);
  expect(missingDependencies(gem).sort()).toEqual([
    diffLcs,
    expect.stringMatching(/^rspec-support \(~> 3/),
  ]);
  await install(gemFile({ name: "rspec-support", version: "2.0" }));
  expect(missingDependencies(gem)).toHaveLength(2);
  await install(support.bytes);
  expect(missingDependencies(gem)).toEqual([diffLcs]);

  expect(gemsForRuns().map(({ fullName }) => fullName)).toEqual([
    expectations.fullName,
    support.fullName,
  ]);
  const files = tarFiles(fromBase64(await gemsForRuns()[1].archive.readBase64()));
  expect(Array.from(files, ({ path }) => path)).toContain("lib/rspec/support.rb");
  expect(archives()).toHaveLength(2);
  await removeGem("rspec-support");
  expect([gemsForRuns().length, archives().length]).toEqual([1, 1]);
});

test("built-in and development dependencies are not missed", async () => {
  const metadata =
    "dependencies:\n- name: json\n- name: rubocop\n  type: :development\n- name: other";
  const gem = await install(gemFile({ version: "1.10", metadata }));
  expect([gem.version, missingDependencies(gem)]).toEqual(["1.10", ["other"]]);
});

const flipped = (bytes: Uint8Array) =>
  bytes.map((byte) => (byte === "=".charCodeAt(0) ? 0x2b : byte));

test.each([
  ["an extension", gemFile({ metadata: "extensions:\n- ext/extconf.rb" }), "native extension"],
  ["compiled code", gemFile({ metadata: "platform: x86_64-linux" }), "native extension"],
  ["a path that leaves it", gemFile({ path: "../../script/a.rb" }), "unsafe"],
  ["a load path that leaves it", gemFile({ metadata: "require_paths:\n- /host" }), "unsafe"],
  ["folders too deep", gemFile({ path: "a/".repeat(40) }), "deep"],
  ["a path for a name", gemFile({ name: "../files" }), "damaged"],
  ["a missing end", gemFile().slice(0, 1800), "damaged"],
  ["a changed byte", flipped(gemFile()), "damaged"],
  ["a web page in its place", bytesOf("<html>Not found</html>"), "damaged"],
  ["nothing", bytesOf(""), "damaged"],
])("a gem with %s is refused", async (_fault, bytes, reason) => {
  await expect(install(bytes)).rejects.toThrow(reason);
  expect(installedGems()).toEqual([]);
});

test("unpacking stops at the limit", async () => {
  await expect(gunzip(gzipSync(new Uint8Array(5000)), 4999)).rejects.toThrow("holds more than");
});

test.each([
  ["~> 3.12.0", ["3.12.0", "3.12.10"], ["3.13.0", "3.11.9", "3.12.0.rc1"]],
  ["~> 1.2", ["1.2", "1.10.1"], ["2.0", "1.1"]],
  ["~> 2", ["2.9"], ["3.0"]],
  [">= 1.2.0", ["1.2", "10"], ["1.1.99"]],
  ["< 2.0", ["1.99", "2.0.beta"], ["2"]],
  ["= 1.0", ["1.0.0"], ["1.0.1"]],
  ["!= 1.0", ["1.1"], ["1"]],
])("%s admits %j but not %j", (requirement, admitted, refused) => {
  expect([...admitted, ...refused].filter((version) => satisfies(version, requirement))).toEqual(
    admitted,
  );
});
