import CRC32 from "crc-32";
import { zlibSync } from "fflate";
import { create } from "qrcode";

import { BOM } from "@/lib/files/text";

export const MAX_QR_BYTES = 2000;
/** The white border that a scanner needs, in modules. */
export const QUIET_ZONE = 4;

/** One segment of UTF-8. A scanner guesses each segment's encoding, unless a BOM tells it. */
export function qrContent(text: string) {
  const data = new TextEncoder().encode(/[\u0080-\uFFFF]/.test(text) ? BOM + text : text);
  // On a screen, larger modules help a long code more than stronger error correction does.
  const level: "L" | "M" = data.length > 500 ? "L" : "M";
  return { segments: [{ mode: "byte" as const, data }], level };
}

/** Modules on a side. Fixing the mask skips the search for the best one, which is most of the work. */
export function qrModuleCount(text: string): number {
  const { segments, level } = qrContent(text);
  return create(segments, { errorCorrectionLevel: level, maskPattern: 0 }).modules.size;
}

const u32 = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function pngChunk(type: string, data: Iterable<number>): number[] {
  const body = [...new TextEncoder().encode(type), ...data];
  return [...u32(body.length - 4), ...body, ...u32(CRC32.buf(body))];
}

/** The code as a one-bit PNG with its quiet zone. A module is one byte wide: 8 pixels. */
export function qrPng(text: string): Uint8Array {
  const { segments, level } = qrContent(text);
  const { modules } = create(segments, { errorCorrectionLevel: level });
  const side = modules.size + 2 * QUIET_ZONE;
  // Each line starts with the number of its filter: 0, none.
  const stride = side + 1;
  const pixels = new Uint8Array(stride * side * 8).fill(0xff);
  for (let y = 0; y < side * 8; y++) {
    pixels[y * stride] = 0;
    const row = (y >> 3) - QUIET_ZONE;
    if (row < 0 || row >= modules.size) continue;
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) pixels[y * stride + 1 + QUIET_ZONE + column] = 0;
    }
  }
  const signature = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
  const oneBitGrey = [1, 0, 0, 0, 0];
  return Uint8Array.from([
    ...signature,
    ...pngChunk("IHDR", [...u32(side * 8), ...u32(side * 8), ...oneBitGrey]),
    ...pngChunk("IDAT", zlibSync(pixels)),
    ...pngChunk("IEND", []),
  ]);
}
