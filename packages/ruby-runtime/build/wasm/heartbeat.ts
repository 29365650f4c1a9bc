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

/**
 * A busy script never returns to JavaScript, so its output would not show and WebKit could not stop
 * it. Every loop in the wasm now counts down a new global, and calls the host when it reaches zero.
 */
export const addHeartbeat: Patch = (wasm) => {
  const globals = readSection(wasm, SECTION.global);
  const counter = globals.number();
  const section = [counter + 1, ...globals.rest(), ...MUTABLE_I32, ...PASSES_PER_BEAT, OP.end];
  const beat = Buffer.from(
    [
      [OP.globalGet, counter, OP.i32Const, 1, OP.i32Sub, OP.globalSet, counter],
      [OP.globalGet, counter, OP.i32Eqz, OP.if, NO_RESULT],
      [...PASSES_PER_BEAT, OP.globalSet, counter],
      callHost("heartbeat", [OP.i32Const, 0]),
      [OP.end],
    ].flat(),
  );

  return mapFunctions(replaceSection(wasm, SECTION.global, Buffer.from(section)), (body) => {
    const parts: Buffer[] = [];
    let copied = 0;
    eachInstruction(body, (opcode, end) => {
      if (opcode !== OP.loop) return;
      parts.push(body.subarray(copied, end), beat);
      copied = end;
    });
    return Buffer.concat([...parts, body.subarray(copied)]);
  });
};
