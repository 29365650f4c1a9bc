import { createMMKV } from "react-native-mmkv";
import type { z } from "zod";

/** Written into every record, so that a later release can tell what to migrate. */
const FORMAT_VERSION = 1;

const storage = createMMKV({ id: "records" });

/** The stored value, or `undefined` where it is missing or is not a record. */
export function readRecord(key: string): unknown {
  try {
    return JSON.parse(storage.getString(key) ?? "{}").value;
  } catch {
    return undefined;
  }
}

/** Throws when storage is full. */
export function writeRecord(key: string, value: unknown): void {
  storage.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
}

/** Records of one shape under one prefix. A damaged record reads as missing and harms no other. */
export function recordTable<T>(prefix: string, schema: z.ZodType<T>) {
  const keyOf = (id: string) => `${prefix}/${id}`;
  return {
    ids: () =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(keyOf("")))
        .map((key) => key.slice(keyOf("").length)),
    get: (id: string): T | undefined => schema.safeParse(readRecord(keyOf(id))).data,
    put: (id: string, value: T) => writeRecord(keyOf(id), value),
    remove: (id: string) => void storage.remove(keyOf(id)),
  };
}
