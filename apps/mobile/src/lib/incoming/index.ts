import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Platform } from "react-native";

import type { Delivery, Incoming } from "./types";

/** No items when the user cancels. */
export async function pickFiles(): Promise<Delivery> {
  // Android's picker would copy on the main thread, so its content:// address is read directly.
  const copyToCacheDirectory = Platform.OS === "ios";
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
  const items = (assets ?? []).map(({ name, uri }) => ({ name, uri }));
  const copies = copyToCacheDirectory ? items.map(({ uri }) => new File(uri)) : [];
  return { items, release: () => copies.forEach((copy) => copy.exists && copy.delete()) };
}

function incoming(payload: Sharing.SharePayload & Partial<Sharing.ResolvedSharePayload>): Incoming {
  const { contentUri, originalName, shareType, value } = payload;
  if (contentUri) return { name: originalName ?? "Shared", uri: contentUri };
  if (shareType === "text") return { name: "Shared.rb", text: value };
  if (shareType === "url") return { name: "Link.txt", text: value };
  return { name: new File(value).name, uri: value };
}

/** What another app has just sent through the system share sheet. */
export async function receiveShares(): Promise<Delivery> {
  const payloads = Sharing.getSharedPayloads();
  // Only resolving gives an Android file's name, but for a link it would make a network request.
  const resolve =
    Platform.OS === "android" && payloads.some(({ shareType }) => shareType !== "url");
  const named = resolve ? await Sharing.getResolvedSharedPayloadsAsync() : payloads;
  return { items: named.map(incoming), release: Sharing.clearSharedPayloads };
}
