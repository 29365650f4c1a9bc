import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";

import { disk } from "@/lib/disk";
import { kindOf } from "@/lib/files/kinds";
import { extensionOf, ROOT } from "@/lib/files/paths";
import { Refusal } from "@/lib/refusal";

import { importFile } from "../files/file-actions";
import { settings$ } from "./settings";

const NOT_SHOWABLE = "This picture is damaged, or in a format that this device cannot show";
/** Decoding at this size proves as much as at the full one, with far less memory. */
const THUMBNAIL = { maxWidth: 64, maxHeight: 64 };

async function checkPicture(uri: string): Promise<void> {
  const picture = await Image.loadAsync({ uri }, THUMBNAIL).catch(() => undefined);
  if (!picture) throw new Refusal(NOT_SHOWABLE);
}

/** Refuses a picture that cannot be shown, and leaves the background as it was. */
export async function setBackgroundImage(path: string | null): Promise<void> {
  if (path !== null) {
    const link = await disk.link(path);
    await checkPicture(link.uri).finally(link.release);
  }
  settings$.backgroundImagePath.set(path);
}

/**
 * Resolves to the photo's path, or to undefined if the user cancels. The system's picker needs no
 * permission. Its copy is temporary, so the photo goes into Files.
 */
export async function importPhoto(): Promise<string | undefined> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
  if (!photo) return undefined;
  const name = photo.fileName ?? `Background.${extensionOf(photo.uri)}`;
  if (kindOf(name) !== "image") throw new Refusal("Choose a JPEG, PNG, HEIC, WebP or GIF image");
  await checkPicture(photo.uri);
  return (await importFile(ROOT, { name, uri: photo.uri })).path;
}
