import { callHost, leb128, mapFunctions, OP, type Patch } from "./binary.ts";
import { eachInstruction } from "./instructions.ts";

/** The bound that C's `localtime_r(time, tm)` checks, and how it names the field `tm->tm_zone`. */
const LANDMARKS = [
  Buffer.from([OP.i64Const, ...leb128(-135_817_173_789_408_001n)]),
  Buffer.from([OP.localGet, 1, OP.i32Const, 40, OP.i32Add, OP.call]),
];
const [TIME, TM] = [0, 1];
const ALIGNED = [2, 0];

/** Copies the time to the start of `tm`, which is filled in afterwards, and calls the host. */
const ASK_HOST = Buffer.from(
  [
    [OP.localGet, TM, OP.localGet, TIME, OP.i64Load, ...ALIGNED, OP.i64Store, ...ALIGNED],
    callHost("localTime", [OP.localGet, TM]),
  ].flat(),
);

/**
 * The C library of WASI knows only UTC. `localtime_r`, on which all of Ruby's local times rest,
 * starts by looking up the zone; right after that call, the host now writes in the device's zone.
 */
export const addLocalTime: Patch = (wasm) =>
  mapFunctions(wasm, (body) => {
    if (!LANDMARKS.every((bytes) => body.includes(bytes))) return body;
    const callEnds: number[] = [];
    eachInstruction(body, (opcode, end) => opcode === OP.call && callEnds.push(end));
    return Buffer.concat([body.subarray(0, callEnds[0]), ASK_HOST, body.subarray(callEnds[0])]);
  });
