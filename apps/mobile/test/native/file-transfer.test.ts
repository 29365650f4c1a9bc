import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { zipSync } from "fflate";
import { Platform } from "react-native";

import { redirectSystemPath } from "@/app/+native-intent";
import { disk } from "@/lib/disk";
import { pickFiles, receiveShares } from "@/lib/incoming";
import { createFile } from "@/state/files/file-actions";
import { extractArchive } from "@/state/files/file-extraction";
import { importDelivery } from "@/state/files/file-import";
import { allFiles } from "@/state/files/file-index";
import { notice$ } from "@/state/messages/notices";

import { bytesOf, emptyFiles } from "./support/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const SAVED = bytesOf("\uFEFFputs 'é'\r\nputs 2");
const onDisk = async () => (await disk.scan()).map(({ path }) => path).sort();
const staged = () => new Directory(Paths.document, "saving").list();
const bytesAt = async (path: string) => [...(await disk.read(path))];

async function outsideFile(name: string): Promise<string> {
  const file = new File(Paths.cache, name);
  await file.write(SAVED);
  return file.uri;
}

async function pick(...names: string[]) {
  const assets = await Promise.all(
    names.map(async (name, index) => ({
      name,
      uri: await outsideFile(`${index}`),
      lastModified: 0,
    })),
  );
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await importDelivery("", await pickFiles());
  return assets;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await emptyFiles();
  notice$.set(null);
});
afterEach(() => jest.restoreAllMocks());

describe("import", () => {
  test("keeps the bytes, fits the names, and keeps both files on a clash", async () => {
    const [{ uri }] = await pick("a.rb", "A.RB", "10:30 [50%].txt");
    expect(await onDisk()).toEqual(["10-30 [50%].txt", "A 2.RB", "a.rb"]);
    expect(await bytesAt("A 2.RB")).toEqual([...SAVED]);
    // On iOS the picker's copy is ours to remove. On Android the address is the user's original.
    expect(new File(uri).exists).toBe(Platform.OS === "android");
  });

  test("cancelling the picker changes nothing", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await importDelivery("", await pickFiles())).toEqual([]);
    expect(notice$.peek()).toBeNull();
  });

  test("full storage leaves no partial file, and the rest still arrive", async () => {
    jest.spyOn(File.prototype, "copy").mockImplementationOnce(async (to) => {
      await (to as File).write("par");
      throw new Error("ENOSPC");
    });
    await pick("big.mp4", "a.rb");
    expect(staged()).toEqual([]);
    expect(await onDisk()).toEqual(["a.rb"]);
    expect(notice$.peek()?.text).toMatch(/^Could not save big\.mp4/);
  });
});

describe("a share from another app", () => {
  test("opens the screen that receives it, anew each time", () => {
    const path = "rubyscriptlearning://expo-sharing";
    expect(redirectSystemPath({ path })).toMatch(/^\/received\?share=/);
    expect(redirectSystemPath({ path })).not.toBe(redirectSystemPath({ path }));
    expect(redirectSystemPath({ path: "rubyscriptlearning:///learn" })).toBe(
      "rubyscriptlearning:///learn",
    );
  });

  test.each([
    ["my é.rb", "text/x-ruby"],
    ["my é.rb", "text/plain"],
    ["notes.txt", "text/plain"],
  ])("brings %s, sent as %s, under its own name", async (name, mimeType) => {
    const uri = await outsideFile(name);
    // Android calls such a file "text", and gives its name only once it is resolved.
    const android = { shareType: "text", value: "content://provider/42", mimeType } as const;
    const resolved = {
      ...android,
      contentUri: uri,
      originalName: name,
      contentMimeType: mimeType,
      contentSize: null,
      contentType: "text" as const,
    };
    jest
      .mocked(Sharing.getSharedPayloads)
      .mockReturnValue([Platform.OS === "ios" ? { shareType: "file", value: uri } : android]);
    jest.mocked(Sharing.getResolvedSharedPayloadsAsync).mockResolvedValue([resolved]);
    await importDelivery("", await receiveShares());
    expect(await bytesAt(name)).toEqual([...SAVED]);
    expect(Sharing.clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  test("keeps a link as text, and never fetches it", async () => {
    const value = "https://example.org/";
    jest.mocked(Sharing.getSharedPayloads).mockReturnValue([{ shareType: "url", value }]);
    await importDelivery("", await receiveShares());
    expect(await bytesAt("Link.txt")).toEqual([...bytesOf(value)]);
    expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });
});

describe("extraction", () => {
  const contents = { "lib [1]/50% é.rb": SAVED, "empty/": bytesOf(""), "z.rb": bytesOf("") };
  const archive = () => createFile("", "app.zip", zipSync(contents));
  const options = (signal = new AbortController().signal) => ({ signal, onProgress() {} });

  test("makes a new folder each time", async () => {
    const zip = await archive();
    await extractArchive(zip, options());
    expect(await onDisk()).toEqual([
      "app",
      "app.zip",
      "app/empty",
      "app/lib [1]",
      "app/lib [1]/50% é.rb",
      "app/z.rb",
    ]);
    const again = await extractArchive(zip, options());
    expect(again).toMatchObject({ folder: { path: "app 2", kind: "folder" }, fileCount: 2 });
    expect(await bytesAt("app 2/lib [1]/50% é.rb")).toEqual([...SAVED]);
    expect(
      allFiles()
        .map(({ path }) => path)
        .sort(),
    ).toEqual(await onDisk());
  });

  test("full storage and cancelling leave nothing behind", async () => {
    const zip = await archive();
    const create = File.prototype.create;
    jest
      .spyOn(File.prototype, "create")
      .mockImplementationOnce(create)
      .mockImplementationOnce(() => {
        throw new Error("ENOSPC");
      });
    await expect(extractArchive(zip, options())).rejects.toThrow("ENOSPC");
    const controller = new AbortController();
    controller.abort();
    await expect(extractArchive(zip, options(controller.signal))).rejects.toThrow("cancelled");
    expect(staged()).toEqual([]);
    expect(await onDisk()).toEqual(["app.zip"]);
  });

  test("what a crash left half extracted is cleared at launch", async () => {
    disk.makeHiddenFolder().makeFolder("lib");
    expect(await onDisk()).toEqual([]);
    expect(staged()).toEqual([]);
  });
});
