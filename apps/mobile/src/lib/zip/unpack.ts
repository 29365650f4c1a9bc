import CRC32 from "crc-32";
import { Inflate } from "fflate";

import { dataOffset, type ZipEntry } from "./directory";
import { refusals } from "./limits";
import type { Source } from "./source";

/** Deflate expands at most 1,032 times, so one step never yields more than 17 MB. */
const DEFLATED_STEP_BYTES = 16 * 1024;
const STORED_STEP_BYTES = 512 * 1024;
/** fflate keeps and recopies input that yields nothing, and no sound stream has this much. */
const MAX_BARREN_BYTES = 256 * 1024;

/** Turns each piece of packed bytes into the bytes that it stands for. */
function inflater(): (packed: Uint8Array, last: boolean) => Uint8Array {
  let output: Uint8Array;
  let barren = 0;
  const stream = new Inflate((chunk) => (output = chunk));
  return (packed, last) => {
    try {
      stream.push(packed, last);
    } catch {
      throw refusals.damaged();
    }
    barren = output.length > 0 ? 0 : barren + packed.length;
    if (barren > MAX_BARREN_BYTES) throw refusals.damaged();
    return output;
  };
}

/**
 * An entry's bytes, piece by piece. It never yields more than the size that the entry declares,
 * so the limit that was checked on declared sizes holds for what is really written.
 */
export async function* unpack(source: Source, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const start = await dataOffset(source, entry);
  const end = start + entry.packedSize;
  const step = entry.deflated ? DEFLATED_STEP_BYTES : STORED_STEP_BYTES;
  const inflate = entry.deflated ? inflater() : undefined;
  let size = 0;
  let checksum = 0;
  for (let at = start; at < end; at += step) {
    const packed = await source.bytes(at, Math.min(step, end - at));
    // A copy, so that a native write never meets a view into a larger buffer.
    const bytes = inflate ? inflate(packed, at + step >= end) : packed.slice();
    size += bytes.length;
    if (size > entry.size) throw refusals.damaged();
    checksum = CRC32.buf(bytes, checksum);
    if (bytes.length > 0) yield bytes;
  }
  if (size !== entry.size || checksum >>> 0 !== entry.checksum) throw refusals.damaged();
}
