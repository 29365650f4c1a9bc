import { openDB, type DBSchema } from "idb";

import { base64Of, blobOf } from "./blobs";
import type { GemArchives } from "./types";

interface Stores extends DBSchema {
  archives: { key: string; value: Blob };
}

const database = openDB<Stores>("gems", 1, {
  upgrade: (created) => void created.createObjectStore("archives"),
});

export const gemArchives: GemArchives = {
  write: async (id, bytes) => void (await (await database).put("archives", blobOf(bytes), id)),

  async readBase64(id) {
    const archive = await (await database).get("archives", id);
    if (!archive) throw new Error(`${id} does not exist`);
    return base64Of(archive);
  },

  async keepOnly(ids) {
    const opened = await database;
    const unused = (await opened.getAllKeys("archives")).filter((id) => !ids.includes(id));
    await Promise.all(unused.map((id) => opened.delete("archives", id)));
  },
};
