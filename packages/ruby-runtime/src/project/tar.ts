const BLOCK_BYTES = 512;

/** Offset and length in a ustar header. */
const FIELDS = {
  name: [0, 100],
  size: [124, 12],
  checksum: [148, 8],
  type: [156, 1],
  prefix: [345, 155],
} as const;

/** `bytes` is a view into the archive. */
export type TarFile = { path: string; bytes: Uint8Array };

function field(header: Uint8Array, name: keyof typeof FIELDS): string {
  const [offset, length] = FIELDS[name];
  const bytes = header.subarray(offset, offset + length);
  const end = bytes.indexOf(0);
  return new TextDecoder().decode(end < 0 ? bytes : bytes.subarray(0, end));
}

/** The sum of the header's bytes, with spaces in place of the checksum itself. */
function checksumOf(header: Uint8Array): number {
  const [offset, length] = FIELDS.checksum;
  const isChecksum = (index: number) => index >= offset && index < offset + length;
  return header.reduce((sum, byte, index) => sum + (isChecksum(index) ? 0x20 : byte), 0);
}

/**
 * The regular files of a ustar archive, which is the only kind that RubyGems writes. Throws on a
 * damaged one. Paths are as the archive has them, so that the caller can refuse unsafe ones.
 */
export function* tarFiles(archive: Uint8Array): Generator<TarFile> {
  let offset = 0;
  while (offset < archive.length && archive[offset] !== 0) {
    const start = offset + BLOCK_BYTES;
    const header = archive.subarray(offset, start);
    const size = parseInt(field(header, "size"), 8);
    const isWhole = size >= 0 && start + size <= archive.length;
    if (!isWhole || parseInt(field(header, "checksum"), 8) !== checksumOf(header)) {
      throw new Error("The tar archive is damaged");
    }
    if (["0", ""].includes(field(header, "type"))) {
      const path = [field(header, "prefix"), field(header, "name")].filter(Boolean).join("/");
      yield { path, bytes: archive.subarray(start, start + size) };
    }
    offset = start + Math.ceil(size / BLOCK_BYTES) * BLOCK_BYTES;
  }
}
