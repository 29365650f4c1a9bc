import { MAX_ITEMS, refusals } from "./limits";
import { decodeName } from "./names";
import { fieldsOf, type Source } from "./source";

// fflate's streaming reader finds entries by searching for signatures, so it misreads a stored
// archive inside another, and it checks neither encryption nor checksums. The central directory at
// the archive's end is the authority, and it lets every refusal come before the first write.

export type ZipEntry = {
  /** As the archive spells it. */
  path: string;
  deflated: boolean;
  checksum: number;
  size: number;
  packedSize: number;
  headerOffset: number;
};

const SIGNATURES = { end: 0x06054b50, locator64: 0x07064b50, entry: 0x02014b50, local: 0x04034b50 };
const EXTRA_IDS = { zip64: 0x0001, unicodePath: 0x7075 };
const METHODS = { stored: 0, deflate: 8 };
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const ENTRY_BYTES = 46;
const LOCAL_BYTES = 30;
const MAX_COMMENT_BYTES = 0xffff;
/** Stands in a 32-bit field whose value is in the Zip64 extra field. */
const IN_ZIP64 = 0xffffffff;

function extraField(extras: Uint8Array, id: number): Uint8Array | undefined {
  const { u16 } = fieldsOf(extras);
  for (let at = 0; at + 4 <= extras.length; at += 4 + u16(at + 2)) {
    if (u16(at) === id) return extras.subarray(at + 4, at + 4 + u16(at + 2));
  }
}

async function findDirectory(source: Source): Promise<{ count: number; offset: number }> {
  const length = Math.min(source.size, LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = fieldsOf(await source.bytes(source.size - length, length));
  let end = length - END_BYTES;
  while (end >= 0 && tail.u32(end) !== SIGNATURES.end) end--;
  if (end < 0) throw refusals.damaged();
  const locator = end - LOCATOR_BYTES;
  if (locator < 0 || tail.u32(locator) !== SIGNATURES.locator64) {
    return { count: tail.u16(end + 10), offset: tail.u32(end + 16) };
  }
  const end64 = fieldsOf(await source.bytes(tail.u64(locator + 8), 56));
  return { count: end64.u64(32), offset: end64.u64(48) };
}

/** Refuses an archive that is damaged, encrypted or compressed in a way that fflate cannot undo. */
export async function readDirectory(source: Source): Promise<ZipEntry[]> {
  let { count, offset } = await findDirectory(source);
  // macOS adds an entry of its own for each item.
  if (count > 2 * MAX_ITEMS + 1) throw refusals.tooMany();
  const entries: ZipEntry[] = [];
  while (entries.length < count) {
    const { u16, u32 } = fieldsOf(await source.bytes(offset, ENTRY_BYTES));
    if (u32(0) !== SIGNATURES.entry) throw refusals.damaged();
    if (u16(8) & 1) throw refusals.encrypted();
    if (u16(10) !== METHODS.stored && u16(10) !== METHODS.deflate) throw refusals.method();
    const nameLength = u16(28);
    const variable = await source.bytes(offset + ENTRY_BYTES, nameLength + u16(30));
    const extras = variable.subarray(nameLength);
    const unicodeName = extraField(extras, EXTRA_IDS.unicodePath)?.subarray(5);
    const zip64 = fieldsOf(extraField(extras, EXTRA_IDS.zip64) ?? new Uint8Array(0));
    let widened = 0;
    const wide = (at: number) => (u32(at) === IN_ZIP64 ? zip64.u64(8 * widened++) : u32(at));
    entries.push({
      path: decodeName(unicodeName?.length ? unicodeName : variable.subarray(0, nameLength)),
      deflated: u16(10) === METHODS.deflate,
      checksum: u32(16),
      // In the order that the Zip64 field lists them.
      size: wide(24),
      packedSize: wide(20),
      headerOffset: wide(42),
    });
    offset += ENTRY_BYTES + variable.length + u16(32);
  }
  return entries;
}

/** Where an entry's packed bytes begin. */
export async function dataOffset(source: Source, { headerOffset }: ZipEntry): Promise<number> {
  const { u16, u32 } = fieldsOf(await source.bytes(headerOffset, LOCAL_BYTES));
  if (u32(0) !== SIGNATURES.local) throw refusals.damaged();
  return headerOffset + LOCAL_BYTES + u16(26) + u16(28);
}
