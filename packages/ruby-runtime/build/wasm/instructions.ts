import { Reader } from "./binary.ts";

const BULK_PREFIX = 0xfc;
const BRANCH_TABLE = 0x0e;
const FLOAT_BYTES: Record<number, number> = { 0x43: 4, 0x44: 8 };

/** Inclusive opcode ranges and how many LEB128 numbers follow each. */
const IMMEDIATES: [first: number, last: number, count: number][] = [
  [0x00, 0x01, 0], // unreachable, nop
  [0x02, 0x04, 1], // block, loop, if
  [0x05, 0x05, 0], // else
  [0x0b, 0x0b, 0], // end
  [0x0c, 0x0d, 1], // br, br_if
  [0x0f, 0x0f, 0], // return
  [0x10, 0x10, 1], // call
  [0x11, 0x11, 2], // call_indirect
  [0x1a, 0x1b, 0], // drop, select
  [0x20, 0x26, 1], // locals, globals, tables
  [0x28, 0x3e, 2], // loads and stores
  [0x3f, 0x42, 1], // memory size and growth, integer constants
  [0x45, 0xc4, 0], // arithmetic
];
const COUNT_BY_OPCODE = Array.from(
  { length: 256 },
  (_, opcode) => IMMEDIATES.find(([first, last]) => opcode >= first && opcode <= last)?.[2],
);
/** Eight saturating conversions, then memory.init, data.drop, memory.copy and memory.fill. */
const BULK_COUNTS = [0, 0, 0, 0, 0, 0, 0, 0, 2, 1, 2, 1];

/** Visits each instruction of a function body, with the offset just after it. */
export function eachInstruction(body: Buffer, visit: (opcode: number, end: number) => void): void {
  const reader = new Reader(body);
  for (let groups = reader.number(); groups > 0; groups--) {
    reader.number();
    reader.byte();
  }
  while (!reader.done) {
    const opcode = reader.byte();
    let count = COUNT_BY_OPCODE[opcode];
    if (opcode === BRANCH_TABLE) count = reader.number() + 1;
    else if (opcode === BULK_PREFIX) count = BULK_COUNTS[reader.number()];
    else if (opcode in FLOAT_BYTES)
      [count, reader.offset] = [0, reader.offset + FLOAT_BYTES[opcode]];
    if (count === undefined) throw new Error(`Unknown wasm opcode 0x${opcode.toString(16)}`);
    for (; count > 0; count--) reader.number();
    visit(opcode, reader.offset);
  }
}
