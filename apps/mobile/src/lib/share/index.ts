import { Directory, File, Paths } from "expo-file-system";
import * as MailComposer from "expo-mail-composer";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { disk } from "@/lib/disk";
import { uriIn } from "@/lib/disk/uris";
import { newId } from "@/lib/ids";
import { Refusal } from "@/lib/refusal";

import type { Outgoing, Sharer } from "./types";

async function uriFor(file: Outgoing): Promise<string> {
  if ("path" in file) return (await disk.link(file.path)).uri;
  // The receiving app may read it long after the sheet has closed, so only the system clears it.
  const folder = new Directory(Paths.cache, "outgoing", newId());
  folder.create({ intermediates: true });
  const copy = new File(uriIn(folder, file.name));
  await copy.write(file.bytes);
  return copy.uri;
}

export const sharer: Sharer = {
  // Given a MIME type, iOS would append that type's extension to the name.
  shareFile: async (file) => shareAsync(await uriFor(file), { dialogTitle: file.name }),

  async shareText(message) {
    await Share.share({ message });
  },

  async mail(file, body) {
    if (!(await MailComposer.isAvailableAsync())) {
      throw new Refusal("No mail account is set up. Choose Share file and pick your mail app.");
    }
    const attachments = [await uriFor(file)];
    await MailComposer.composeAsync({ subject: file.name, body, attachments });
  },

  async saveImage(image) {
    // Write-only: the app never reads the photo library.
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) {
      throw new Refusal("Saving to Photos is not allowed. Allow it in the phone's settings.");
    }
    // Android takes the image's type from its address, and finds none after a quote or bracket.
    await Asset.create(await uriFor({ ...image, name: `qr-${newId()}.png` }));
    return "Photos";
  },
};
