import { getDocumentAsync } from "expo-document-picker";

import type { Delivery } from "./types";

export async function pickFiles(): Promise<Delivery> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const items = (assets ?? []).map(({ name, uri }) => ({ name, uri }));
  return { items, release: () => items.forEach(({ uri }) => URL.revokeObjectURL(uri)) };
}

/** A browser page is not a target of the system share sheet. */
export const receiveShares = async (): Promise<Delivery> => ({ items: [], release() {} });
