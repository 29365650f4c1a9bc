import {
  callHost,
  leb128,
  mapFunctions,
  OP,
  type Patch,
  readSection,
  replaceSection,
  SECTION,
} from "./binary.ts";
import { eachInstruction } from "./instructions.ts";

const PASSES_PER_BEAT = [OP.i32Const, ...leb128(131_072)];
const MUTABLE_I32 = [0x7f, 1];
const NO_RESULT = 0x40;
const LOOSENERS = new Set<number>([OP.loop, OP.call, OP.callIndirect]);

/**
 * A busy script never returns to JavaScript, so its output would not show and WebKit could not stop
 * it. Every loop in the wasm now counts down a new global, and calls the host when it runs out.
 * A tight loop only counts: it ends soon by itself, and a call would cost it its registers.
 */
export const addHeartbeat: Patch = (wasm) => {
  const globals = readSection(wasm, SECTION.global);
  const counter = globals.number();
  const section = [counter + 1, ...globals.rest(), ...MUTABLE_I32, ...PASSES_PER_BEAT, OP.end];
  const count = Buffer.from([
    OP.globalGet,
    counter,
    OP.i32Const,
    1,
    OP.i32Sub,
    OP.globalSet,
    counter,
  ]);
  const beat = Buffer.from(
    [
      [...count],
      [OP.globalGet, counter, OP.i32Const, 0, OP.i32LessThan, OP.if, NO_RESULT],
      [...PASSES_PER_BEAT, OP.globalSet, counter],
      callHost("heartbeat", [OP.i32Const, 0]),
      [OP.end],
    ].flat(),
  );

  return mapFunctions(replaceSection(wasm, SECTION.global, Buffer.from(section)), (body) => {
    const parts: Buffer[] = [];
    let copied = 0;
    for (const { start, isTight } of findLoops(body)) {
      parts.push(body.subarray(copied, start), isTight ? count : beat);
      copied = start;
    }
    return Buffer.concat([...parts, body.subarray(copied)]);
  });
};

type Loop = { start: number; isTight: boolean };

/** A tight loop holds no call and no other loop. */
function findLoops(body: Buffer): Loop[] {
  const loops: Loop[] = [];
  /** For each open block, the innermost loop that it is or is in. */
  const open: (Loop | undefined)[] = [];
  eachInstruction(body, (opcode, end) => {
    const current = open.at(-1);
    if (current && LOOSENERS.has(opcode)) current.isTight = false;
    if (opcode === OP.loop) {
      loops.push({ start: end, isTight: true });
      open.push(loops.at(-1));
    } else if (opcode === OP.block || opcode === OP.if) open.push(current);
    else if (opcode === OP.end) open.pop();
  });
  return loops;
}
