import { HOST_CALL, HOST_IMPORT } from "../../sandbox/host-calls.ts";
import { eachInstruction, encode, OP } from "./instructions.ts";
import type { RubyWasm } from "./ruby-wasm.ts";

const PASSES_PER_BEAT = 131_072;
const NO_RESULT = 0x40;
const CALLS_AND_LOOPS = new Set<number>([OP.loop, OP.call, OP.callIndirect]);

/**
 * A busy script never returns to JavaScript, so its output would not show and nothing could stop
 * it. Every loop in the wasm now counts down a new global, and calls the host when it runs out.
 * A tight loop only counts: it ends soon by itself, and a call would cost it its registers.
 */
export function addHeartbeat(ruby: RubyWasm): void {
  const counter = ruby.globals.push({ mutable: 1, initial: PASSES_PER_BEAT }) - 1;
  const [get, set] = [encode(OP.globalGet, counter), encode(OP.globalSet, counter)];
  const constant = (value: number) => encode(OP.i32Const, value);
  const count = Buffer.from([get, constant(1), OP.i32Sub, set].flat());
  const countAndBeat = Buffer.from(
    [
      [...count],
      [get, constant(0), OP.i32LessThan, OP.if, NO_RESULT],
      [constant(PASSES_PER_BEAT), set],
      [constant(HOST_CALL.heartbeat), constant(0), encode(OP.call, ruby.indexOf(HOST_IMPORT))],
      [OP.end],
    ].flat(2),
  );

  for (const edited of ruby.functions) {
    const { body } = edited;
    if (body.length === 0) continue;
    const parts: Buffer[] = [];
    let copied = 0;
    for (const { start, isTight } of findLoops(body)) {
      parts.push(body.subarray(copied, start), isTight ? count : countAndBeat);
      copied = start;
    }
    edited.body = Buffer.concat([...parts, body.subarray(copied)]);
  }
}

type Loop = { start: number; isTight: boolean };

/** A tight loop holds no call and no other loop. */
function findLoops(body: Buffer): Loop[] {
  const loops: Loop[] = [];
  /** For each open block, the innermost loop that it is or is in. */
  const open: (Loop | undefined)[] = [];
  eachInstruction(body, ({ opcode, end }) => {
    const current = open.at(-1);
    if (current && CALLS_AND_LOOPS.has(opcode)) current.isTight = false;
    if (opcode === OP.loop) {
      loops.push({ start: end, isTight: true });
      open.push(loops.at(-1));
    } else if (opcode === OP.block || opcode === OP.if) open.push(current);
    else if (opcode === OP.end) open.pop();
  });
  return loops;
}
