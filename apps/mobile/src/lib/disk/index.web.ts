import { openDB, type DBSchema } from "idb";

import type { Disk, DiskItem } from "./types";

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

export const disk: Disk = {
  scan: async () => (await database).getAll("items"),

  async read(path) {
    const contents = await (await database).get("contents", path);
    if (!contents) throw new Error(`${path} does not exist`);
    return new Uint8Array(await contents.arrayBuffer());
  },

  async write(path, bytes) {
    const item = { path, isFolder: false, sizeBytes: bytes.length, modifiedAt: Date.now() };
    const transaction = await change();
    await Promise.all([
      transaction.objectStore("contents").put(new Blob([bytes as BlobPart]), path),
      transaction.objectStore("items").put(item),
      transaction.done,
    ]);
    return item;
  },

  async makeFolder(path) {
    const item = { path, isFolder: true, sizeBytes: 0, modifiedAt: 0 };
    await (await database).put("items", item);
    return item;
  },

  async remove(path) {
    const transaction = await change();
    const stores = [transaction.objectStore("items"), transaction.objectStore("contents")];
    const removals = stores.flatMap((store) => [store.delete(path), store.delete(inside(path))]);
    await Promise.all([...removals, transaction.done]);
  },
};
