import { openDB, type DBSchema } from "idb";

import { extensionOf, joinPath, movedPath } from "@/lib/files/paths";

import { base64Of, blobOf, blobOfBase64, bytesOf } from "./blobs";
import type { Disk, DiskItem } from "./types";

export { gemArchives } from "./gem-archives";

interface Stores extends DBSchema {
  items: { key: string; value: DiskItem };
  contents: { key: string; value: Blob };
}

const database = openDB<Stores>("files", 1, {
  upgrade(created) {
    created.createObjectStore("items", { keyPath: "path" });
    created.createObjectStore("contents");
  },
});

/** Every path inside a folder: "0" is the character after "/". */
const inside = (path: string) => IDBKeyRange.bound(`${path}/`, `${path}0`, false, true);

const change = async () => (await database).transaction(["items", "contents"], "readwrite");

async function blobAt(path: string): Promise<Blob> {
  const contents = await (await database).get("contents", path);
  if (!contents) throw new Error(`${path} does not exist`);
  return contents;
}

/** Stores all or none. A path without contents is a folder. */
async function store(contents: [path: string, blob?: Blob][]): Promise<DiskItem[]> {
  const transaction = await change();
  const items = contents.map(([path, blob]) => {
    const modifiedAt = blob ? Date.now() : 0;
    const item = { path, isFolder: !blob, sizeBytes: blob?.size ?? 0, modifiedAt };
    // A request that fails also rejects `done`.
    if (blob) transaction.objectStore("contents").put(blob, path).catch(ignore);
    transaction.objectStore("items").put(item).catch(ignore);
    return item;
  });
  await transaction.done;
  return items;
}

const storeOne = async (path: string, blob?: Blob) => (await store([[path, blob]]))[0];
const ignore = () => {};

export const disk: Disk = {
  scan: async () => (await database).getAll("items"),

  read: async (path) => bytesOf(await blobAt(path)),

  readBase64: async (path) => base64Of(await blobAt(path)),

  async open(path) {
    const blob = await blobAt(path);
    const read = (offset: number, length: number) => bytesOf(blob.slice(offset, offset + length));
    return { size: blob.size, read, close: ignore };
  },

  async link(path) {
    const blob = await blobAt(path);
    // An SVG may hold scripts, and a data address keeps them out of the app's origin.
    if (extensionOf(path) === "svg") {
      const uri = `data:image/svg+xml,${encodeURIComponent(await blob.text())}`;
      return { uri, release: ignore };
    }
    const type = extensionOf(path) === "pdf" ? "application/pdf" : "application/octet-stream";
    const uri = URL.createObjectURL(blob.slice(0, blob.size, type));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  write: (path, bytes) => storeOne(path, blobOf(bytes)),

  writeAll: async (files) => store(files.map(({ path, base64 }) => [path, blobOfBase64(base64)])),

  copyIn: async (path, uri) => storeOne(path, await (await fetch(uri)).blob()),

  makeFolder: (path) => storeOne(path),

  makeHiddenFolder() {
    const held = new Map<string, Blob | undefined>();
    return {
      makeFolder: (path) => void held.set(path, undefined),
      async write(path, chunks) {
        const parts: Blob[] = [];
        for await (const chunk of chunks) parts.push(blobOf(chunk));
        held.set(path, parts.length === 1 ? parts[0] : new Blob(parts));
      },
      reveal: (folder) =>
        store([
          [folder],
          ...[...held].map(([path, blob]): [string, Blob?] => [joinPath(folder, path), blob]),
        ]),
      discard: () => held.clear(),
    };
  },

  async move(from, to) {
    const transaction = await change();
    const items = transaction.objectStore("items");
    const contents = transaction.objectStore("contents");
    const moveOne = async (item: DiskItem) => {
      const path = movedPath(item.path, from, to);
      const blob = await contents.get(item.path);
      await Promise.all([items.delete(item.path), contents.delete(item.path)]);
      await Promise.all([items.add({ ...item, path }), blob && contents.add(blob, path)]);
    };
    const moving = [...(await items.getAll(from)), ...(await items.getAll(inside(from)))];
    await Promise.all([...moving.map(moveOne), transaction.done]);
  },

  async remove(path) {
    const transaction = await change();
    const stores = [transaction.objectStore("items"), transaction.objectStore("contents")];
    const removals = stores.flatMap((store) => [store.delete(path), store.delete(inside(path))]);
    await Promise.all([...removals, transaction.done]);
  },
};
