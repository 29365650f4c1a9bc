import { addDeepStack } from "./deep-stack.ts";
import { addHeartbeat } from "./heartbeat.ts";
import { link, readWat, watConstants } from "./link.ts";
import { addPreemption } from "./preemption.ts";
import { RubyWasm } from "./ruby-wasm.ts";
import { EXIT_HOOKS_SLOT, takeSnapshot } from "./snapshot.ts";

const PLAIN_PATCHES = "local-time process-clock stable-sort fiber-pressure direct-write".split(" ");

/** Ruby, patched and booted. */
export function buildWasm(): Buffer {
  const ruby = new RubyWasm();
  for (const name of PLAIN_PATCHES) link(ruby, readWat(name));
  link(ruby, readWat("end-blocks"), watConstants({ EXIT_HOOKS_SLOT }));
  addHeartbeat(ruby);
  // After the heartbeat, which would otherwise slow down every wrapper.
  addDeepStack(ruby);
  // After the deep stack, which edits functions that this one wraps.
  addPreemption(ruby);
  takeSnapshot(ruby);
  return ruby.toBytes();
}
