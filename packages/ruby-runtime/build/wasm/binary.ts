import { HOST_CALL } from "../../sandbox/host-calls.ts";

export const SECTION = { memory: 5, global: 6, export: 7, code: 10 } as const;

export const OP = {
  block: 0x02,
  loop: 0x03,
  if: 0x04,
  end: 0x0b,
  call: 0x10,
  callIndirect: 0x11,
  localGet: 0x20,
  globalGet: 0x23,
  globalSet: 0x24,
  i64Load: 0x29,
  i64Store: 0x37,
  i32Const: 0x41,
  i64Const: 0x42,
  i32LessThan: 0x48,
  i32Add: 0x6a,
  i32Sub: 0x6b,
} as const;

export type Patch = (wasm: Buffer) => Buffer;

/** Reads the binary format's LEB128 numbers and length-prefixed runs. */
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

  rest(): Buffer {
    return this.bytes.subarray(this.offset);
  }
}

/** Signed LEB128. For a number that is not negative, it is also valid as unsigned. */
export function leb128(value: number | bigint): number[] {
  const bytes: number[] = [];
  for (let rest = BigInt(value); ; rest >>= 7n) {
    const low = Number(rest & 127n);
    if (rest >= -64n && rest < 64n) return [...bytes, low];
    bytes.push(low | 128);
  }
}

const sized = (bytes: Buffer) => [Buffer.from(leb128(bytes.length)), bytes];

function findSection(wasm: Buffer, id: number) {
  const reader = new Reader(wasm);
  reader.offset = 8;
  while (!reader.done) {
    const found = reader.byte() === id;
    const start = reader.offset;
    const body = reader.sized();
    if (found) return { start, body, end: reader.offset };
  }
  throw new Error(`The wasm has no section ${id}`);
}

export const readSection = (wasm: Buffer, id: number) => new Reader(findSection(wasm, id).body);

export function replaceSection(wasm: Buffer, id: number, body: Buffer): Buffer {
  const { start, end } = findSection(wasm, id);
  return Buffer.concat([wasm.subarray(0, start), ...sized(body), wasm.subarray(end)]);
}

/** `index` counts the functions that have a body, so it leaves out imports. */
export function mapFunctions(wasm: Buffer, edit: (body: Buffer, index: number) => Buffer): Buffer {
  const reader = readSection(wasm, SECTION.code);
  const count = reader.number();
  const bodies = Array.from({ length: count }, (_, index) => sized(edit(reader.sized(), index)));
  const section = Buffer.concat([Buffer.from(leb128(count)), ...bodies.flat()]);
  return replaceSection(wasm, SECTION.code, section);
}

/** A function body without locals of its own. */
export const functionBody = (code: number[]) => Buffer.from([0, ...code, OP.end]);

/** Instructions that call the host with the address that `address` leaves on the stack. */
export function callHost(call: keyof typeof HOST_CALL, address: number[]): number[] {
  return [OP.i32Const, HOST_CALL[call], ...address, OP.call, 0];
}
