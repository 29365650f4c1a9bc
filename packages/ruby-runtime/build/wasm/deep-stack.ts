import { MEGABYTE } from "../../src/limits.ts";
import { encode, OP } from "./instructions.ts";
import { link, readWat, watConstants } from "./link.ts";
import { assume, type RubyWasm } from "./ruby-wasm.ts";

/**
 * Recursion through C passes through one of these, and each may raise SystemStackError: a call
 * back into Ruby, a block written in C, `inspect`, `hash` or `==` of nested data, and Marshal.
 */
const RECURSIVE = [
  "vm_exec_bottom_main",
  "vm_yield_with_cfunc",
  "rb_iterate0",
  "exec_recursive",
  "w_object",
  "r_object_for",
];
/** The first level of every fiber. `fibers.wat` replaces it, and calls its wrapper. */
const FIBER_START = "rb_fiber_start";
/** Runs a `rescue` clause, which may recurse too, but must not be refused for lack of room. */
const RESCUE = "vm_exec_bottom_rescue";
/** `callcc` jumps into calls that have returned, so it keeps Ruby's own setjmp and longjmp. */
const CONTINUATIONS = { cont_capture: "_rb_wasm_setjmp", cont_restore_1: "_rb_wasm_longjmp" };
/** Each use of `rb_vm_tag_jmpbuf_deinit` in Ruby's source, other than by the buffer's own function. */
const FREE_OTHERS_BUFFERS = ["rb_vm_tag_jmpbuf_deinit", "rb_exec_event_hooks", "cont_restore_1"];

const STOCK_JUMP_BUFFER = { bytes: 24_600, stateOffset: 24_596 };
const JUMP_BUFFER = { bytes: 240, headerBytes: 20 };

/** The 16 MB that the linker gave the C stack, of which the root fiber needs little. */
const STACK_LAYOUT = {
  LARGE_VM_STACK: 1024,
  LARGE_MACHINE_STACK: 1.5 * MEGABYTE,
  ROOT_STACK: 15 * MEGABYTE,
};
export const STACK_TOP = 16 * MEGABYTE;
/** Offsets in `rb_execution_context_t`. */
const EC_FIELDS = { EC_STACK_START: 100, EC_STACK_SIZE: 108 };

/** Lets Ruby recurse deeper than the JavaScript engine's stack allows. See `wat/levels.wat`. */
export function addDeepStack(ruby: RubyWasm): void {
  const stackPointer = ruby.globals[ruby.globalNames.indexOf("__stack_pointer")];
  assume(stackPointer.initial === STACK_TOP, "the C stack is the first 16 MB of memory");
  ruby.assumeUses("rb_ec_stack_check", EC_FIELDS);
  ruby.assumeUses("rb_protect", STOCK_JUMP_BUFFER);

  for (const [caller, callee] of Object.entries(CONTINUATIONS))
    ruby.replaceCalls(caller, callee, encode(OP.call, ruby.copy(callee)));
  const setjmpCallers = ruby.callersOf("_rb_wasm_setjmp");
  for (const name of setjmpCallers) shrinkJumpBuffers(ruby, name);
  moveInterpreterBuffersToStack(ruby);

  const levels = [...new Set([FIBER_START, RESCUE, ...RECURSIVE, ...setjmpCallers])];
  link(
    ruby,
    watConstants({ ...STACK_LAYOUT, ...EC_FIELDS }),
    ...["levels", "jumps", "fibers"].map(readWat),
    ...levels.map((name, id) => levelWrapper(ruby, name, id)),
    levelDispatcher(ruby, levels),
  );
}

/** An Asyncify function starts by taking the size of its saved locals off the buffer's top. */
function assumeFrameFits(ruby: RubyWasm, name: string): void {
  const [_rewindingState, localBytes] = ruby.operandsIn(name, OP.i32Const);
  const callIndexBytes = 4;
  assume(
    JUMP_BUFFER.headerBytes + localBytes + callIndexBytes <= JUMP_BUFFER.bytes,
    `the locals of ${name} fit in a jump buffer`,
  );
}

/** A function that calls setjmp allocates a jump buffer and clears its last field. */
function shrinkJumpBuffers(ruby: RubyWasm, name: string): void {
  assumeFrameFits(ruby, name);
  ruby.edit(name, ({ opcode, operand }) => {
    if (opcode === OP.i32Const && operand === STOCK_JUMP_BUFFER.bytes)
      return encode(opcode, JUMP_BUFFER.bytes);
    if (opcode === OP.i32Store && operand === STOCK_JUMP_BUFFER.stateOffset)
      return encode(opcode, 0, 0);
    return undefined;
  });
}

/** Each block that C calls has a jump buffer too. Only its header is used, so it needs no malloc. */
function moveInterpreterBuffersToStack(ruby: RubyWasm): void {
  const pointer = ruby.globalNames.indexOf("__stack_pointer");
  const [get, set] = [encode(OP.globalGet, pointer), encode(OP.globalSet, pointer)];
  const reserve = [OP.drop, get, encode(OP.i32Const, 32), OP.i32Sub, set, get].flat();
  ruby.replaceCalls("rb_vm_exec", "ruby_xmalloc", reserve);
  ruby.replaceCalls("rb_vm_exec", "ruby_xfree", [OP.drop]);
  link(ruby, watConstants(EC_FIELDS), readWat("jump-buffers"));
  const freeWithCare = encode(OP.call, ruby.indexOf("free_unless_on_stack"));
  for (const name of FREE_OTHERS_BUFFERS) ruby.replaceCalls(name, "ruby_xfree", freeWithCare);
}

/** Fills in `wat/level-wrapper.wat` for one function. */
function levelWrapper(ruby: RubyWasm, name: string, id: number): string {
  const { params, results } = ruby.arityOf(ruby.indexOf(name));
  const blanks: Record<string, string | number> = {
    name,
    id,
    export: name === FIBER_START ? "" : `(export "replace:${name}")`,
    signature: "(param i32)".repeat(params) + "(result i32)".repeat(results),
    arguments: Array.from({ length: params }, (_, index) => `(local.get ${index})`).join(" "),
    mayOverflow: Number(RECURSIVE.includes(name)),
    keepResult: "(local.set $result)".repeat(results),
    giveResult: "(local.get $result)".repeat(results),
  };
  return readWat("level-wrapper").replace(/\{(\w+)\}/g, (_, blank) => String(blanks[blank]));
}

/** A function that rewinds into a level by its id. Rewinding ignores the arguments. */
function levelDispatcher(ruby: RubyWasm, levels: string[]): string {
  const cases = levels.map((name, id) => {
    const { params, results } = ruby.arityOf(ruby.indexOf(name));
    return `(if (i32.eq (local.get $id) (i32.const ${id})) (then
      (call $level.${name} ${"(i32.const 0)".repeat(params)})
      (return ${results ? "" : "(i32.const 0)"})))`;
  });
  return `(func $rewind_level (param $id i32) (result i32) ${cases.join("\n")} (unreachable))`;
}
