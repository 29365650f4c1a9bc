import { Directory, File, Paths } from "expo-file-system";

import type { GemArchives } from "./types";

const folder = new Directory(Paths.document, "gems");

export const gemArchives: GemArchives = {
  async write(id, bytes) {
    folder.create({ idempotent: true });
    await new File(folder, id).write(bytes);
  },

  readBase64: (id) => new File(folder, id).base64(),

  async keepOnly(ids) {
    if (!folder.exists) return;
    for (const archive of folder.list()) if (!ids.includes(archive.name)) archive.delete();
  },
};
