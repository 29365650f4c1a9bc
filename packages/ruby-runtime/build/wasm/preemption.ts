import { encode, OP } from "./instructions.ts";
import { link, readWat, watConstants } from "./link.ts";
import type { RubyWasm } from "./ruby-wasm.ts";

/** Offsets in `rb_execution_context_t` and `rb_control_frame_t`. */
const INTERRUPT_FIELDS = { EC_INTERRUPT_FLAG: 16 };
const FRAME_FIELDS = { EC_FRAME: 8, FRAME_SP: 4 };

/** See `wat/preemption.wat`. */
export function addPreemption(ruby: RubyWasm): void {
  ruby.assumeUses("rb_threadptr_interrupt", INTERRUPT_FIELDS);
  ruby.assumeUses("rb_ec_initialize_vm_stack", FRAME_FIELDS);
  const fields = watConstants({ ...INTERRUPT_FIELDS, ...FRAME_FIELDS });
  link(ruby, fields, readWat("preemption"), readWat("host-code"));
  // A fiber checks for interrupts before it reads the value that it was resumed with, which our
  // handlers' own switch would overwrite. The check now waits for the next safe point.
  ruby.replaceCalls("fiber_switch", "rb_threadptr_execute_interrupts", encode(OP.drop));
}
