import CRC32 from "crc-32";
import { Gunzip } from "fflate";

import { refusals } from "./refusals";

/** Deflate expands at most 1,032 times, so one step never yields more than 17 MB. */
const STEP_BYTES = 16 * 1024;
const STEPS_PER_TURN = 4;
/** A gzip file ends with the checksum and the size of what it holds. */
const TRAILER_BYTES = 8;

/** Unpacks in steps, between which the screen is drawn. Throws if the file is damaged. */
export async function gunzip(packed: Uint8Array, limitBytes: number): Promise<Uint8Array> {
  const trailer = new DataView(Uint8Array.from(packed.subarray(-TRAILER_BYTES)).buffer);
  const [checksum, size] = [trailer.getInt32(0, true), trailer.getUint32(4, true)];
  const chunks: Uint8Array[] = [];
  const found = { checksum: 0, size: 0 };
  const stream = new Gunzip((chunk) => {
    found.size += chunk.length;
    if (found.size > limitBytes) throw refusals.tooLarge();
    found.checksum = CRC32.buf(chunk, found.checksum);
    chunks.push(chunk);
  });
  for (let step = 1, at = 0; at < packed.length; step++, at += STEP_BYTES) {
    stream.push(packed.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= packed.length);
    if (step % STEPS_PER_TURN === 0) await new Promise((resume) => setTimeout(resume));
  }
  if (found.checksum !== checksum || found.size !== size) throw refusals.damaged();

  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
