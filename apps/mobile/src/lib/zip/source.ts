import type { OpenFile } from "@/lib/disk/types";

import { refusals } from "./limits";

const WINDOW_BYTES = 1024 * 1024;

/** An archive's bytes. A read past the end means that the archive is damaged. */
export type Source = {
  size: number;
  bytes(offset: number, length: number): Promise<Uint8Array>;
};

/** Reads ahead, so that thousands of small entries do not each cost a trip to the disk. */
export function readAhead(file: OpenFile): Source {
  let start = 0;
  let held: Uint8Array = new Uint8Array(0);
  return {
    size: file.size,
    async bytes(offset, length) {
      if (offset < 0 || offset + length > file.size) throw refusals.damaged();
      if (offset < start || offset + length > start + held.length) {
        held = await file.read(offset, Math.max(length, WINDOW_BYTES));
        start = offset;
      }
      return held.subarray(offset - start, offset - start + length);
    },
  };
}

/** Little-endian fields. One that lies past the end means that the archive is damaged. */
export function fieldsOf(bytes: Uint8Array) {
  const u16 = (at: number) => {
    if (at + 2 > bytes.length) throw refusals.damaged();
    return bytes[at] | (bytes[at + 1] << 8);
  };
  const u32 = (at: number) => u16(at) + u16(at + 2) * 2 ** 16;
  return { u16, u32, u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32 };
}
