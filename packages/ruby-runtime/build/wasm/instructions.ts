import { leb128, Reader } from "./binary.ts";

export const OP = {
  block: 0x02,
  loop: 0x03,
  if: 0x04,
  end: 0x0b,
  call: 0x10,
  callIndirect: 0x11,
  drop: 0x1a,
  globalGet: 0x23,
  globalSet: 0x24,
  i32Store: 0x36,
  i32Const: 0x41,
  i32LessThan: 0x48,
  i32Sub: 0x6b,
} as const;

/** `operand` is the last immediate, read as unsigned: an index, a constant or a memory offset. */
export type Instruction = { opcode: number; operand: number; start: number; end: number };

export const encode = (opcode: number, ...immediates: number[]) => [
  opcode,
  ...immediates.flatMap(leb128),
];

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

export function eachInstruction(body: Buffer, visit: (instruction: Instruction) => void): void {
  const reader = new Reader(body);
  // The body starts with its locals, as pairs of a count and a type.
  reader.vector(() => [reader.number(), reader.byte()]);
  while (!reader.done) {
    const start = reader.offset;
    const opcode = reader.byte();
    let count = COUNT_BY_OPCODE[opcode];
    if (opcode === BRANCH_TABLE) count = reader.number() + 1;
    else if (opcode === BULK_PREFIX) count = BULK_COUNTS[reader.number()];
    else if (opcode in FLOAT_BYTES) {
      count = 0;
      reader.offset += FLOAT_BYTES[opcode];
    }
    if (count === undefined) throw new Error(`Unknown wasm opcode 0x${opcode.toString(16)}`);
    let operand = 0;
    for (; count > 0; count--) operand = reader.number();
    visit({ opcode, operand, start, end: reader.offset });
  }
}

/** A function body in which each instruction that `replace` returns bytes for is replaced. */
export function rewrite(
  body: Buffer,
  replace: (instruction: Instruction) => number[] | undefined,
): Buffer {
  const parts: Buffer[] = [];
  let copied = 0;
  eachInstruction(body, (instruction) => {
    const bytes = replace(instruction);
    if (!bytes) return;
    parts.push(body.subarray(copied, instruction.start), Buffer.from(bytes));
    copied = instruction.end;
  });
  return Buffer.concat([...parts, body.subarray(copied)]);
}
