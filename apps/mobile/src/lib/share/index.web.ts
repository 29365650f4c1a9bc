import { setStringAsync } from "expo-clipboard";
import { composeAsync } from "expo-mail-composer";

import { disk } from "@/lib/disk";
import { Refusal } from "@/lib/refusal";

import type { Outgoing, Sharer } from "./types";

const DOWNLOAD_START_MS = 60_000;

async function download(file: Outgoing): Promise<void> {
  const bytes = "path" in file ? await disk.read(file.path) : file.bytes;
  const blob = new Blob([bytes as BlobPart], { type: "application/octet-stream" });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export const sharer: Sharer = {
  shareFile: download,

  async shareText(text) {
    if (!(await setStringAsync(text))) throw new Error("The clipboard refused");
    return "Copied to the clipboard";
  },

  async mail(file, body) {
    if (body === undefined) {
      throw new Refusal("A browser cannot attach this file. Choose Share file, then attach it.");
    }
    await composeAsync({ subject: file.name, body });
  },

  async saveImage(image) {
    await download(image);
    return "Downloads";
  },
};
