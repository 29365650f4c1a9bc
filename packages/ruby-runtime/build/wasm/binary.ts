export const SECTION = {
  custom: 0,
  type: 1,
  import: 2,
  function: 3,
  memory: 5,
  global: 6,
  export: 7,
  code: 10,
  data: 11,
  dataCount: 12,
} as const;

/** What an import or an export is. */
export const KIND = { function: 0, table: 1, memory: 2, global: 3 } as const;

export const PAGE_BYTES = 65_536;
const HEADER = Buffer.from("\0asm\x01\0\0\0", "latin1");

/** Reads the binary format's LEB128 numbers, length-prefixed runs and vectors. */
export class Reader {
  readonly bytes: Buffer;
  offset = 0;

  constructor(bytes: Buffer) {
    this.bytes = bytes;
  }

  get done(): boolean {
    return this.offset >= this.bytes.length;
  }

  byte(): number {
    return this.bytes[this.offset++];
  }

  number(): number {
    let value = 0;
    for (let scale = 1; ; scale *= 128) {
      const byte = this.byte();
      value += (byte & 127) * scale;
      if (byte < 128) return value;
    }
  }

  sized(): Buffer {
    const length = this.number();
    return this.bytes.subarray(this.offset, (this.offset += length));
  }

  name(): string {
    return this.sized().toString();
  }

  vector<Item>(readItem: (reader: Reader) => Item): Item[] {
    return Array.from({ length: this.number() }, () => readItem(this));
  }
}

/** Signed LEB128. For a number that is not negative, it is also valid as unsigned. */
export function leb128(value: number): number[] {
  const bytes: number[] = [];
  for (let rest = value; ; rest >>= 7) {
    if (rest >= -64 && rest < 64) return [...bytes, rest & 127];
    bytes.push((rest & 127) | 128);
  }
}

export const concat = (...parts: (Uint8Array | number[])[]): Buffer<ArrayBuffer> =>
  Buffer.concat(parts.map((part) => (Array.isArray(part) ? Buffer.from(part) : part)));

export const sized = (bytes: Uint8Array) => concat(leb128(bytes.length), bytes);

export const vector = (items: Uint8Array[]) => concat(leb128(items.length), Buffer.concat(items));

/** A wasm file's sections in order, by number. A custom section goes by its name. */
export type Sections = Map<number | string, Buffer>;

export function readSections(wasm: Buffer): Sections {
  const sections: Sections = new Map();
  const reader = new Reader(wasm.subarray(HEADER.length));
  while (!reader.done) {
    const [id, body] = [reader.byte(), reader.sized()];
    sections.set(id === SECTION.custom ? new Reader(body).name() : id, body);
  }
  return sections;
}

export const writeSections = (sections: Sections) =>
  concat(
    HEADER,
    ...[...sections].flatMap(([id, body]) => [
      [typeof id === "string" ? SECTION.custom : id, ...leb128(body.length)],
      body,
    ]),
  );
