import { beforeAll, describe, expect, test } from "vitest";

import { addAsyncifyRoom } from "../build/wasm/asyncify-room.ts";
import { addHeartbeat } from "../build/wasm/heartbeat.ts";
import { buildWasm, PATCHES } from "../build/wasm/index.ts";
import { addLocalTime } from "../build/wasm/local-time.ts";
import { addMemoryMaximum } from "../build/wasm/memory-maximum.ts";
import { Disk } from "../sandbox/worker/disk/disk.ts";
import { Sink } from "../sandbox/worker/streams.ts";
import { TimeZone } from "../sandbox/worker/time-zone.ts";
import { RubyVm } from "../sandbox/worker/vm.ts";

const CHANGES = [
  {
    name: "the memory maximum",
    patch: addMemoryMaximum,
    code: "begin; String.new(capacity: 300_000_000); rescue NoMemoryError; $!.class; end",
    mended: "NoMemoryError",
    stock: "",
  },
  {
    name: "room for Asyncify",
    patch: addAsyncifyRoom,
    code: "def dive(n) = n == 0 ? [GC.start] : [1].select { dive(n - 1) }; dive(150)",
    mended: "[1]",
    stock: "RuntimeError: unreachable",
  },
  {
    name: "local time",
    patch: addLocalTime,
    code: "Time.at(0)",
    mended: "1970-01-01 09:00:00 +0900",
    stock: "1970-01-01 00:00:00 +0000",
  },
  {
    name: "the heartbeat",
    patch: addHeartbeat,
    code: "1_000_000.times {}",
    mended: "Error: heartbeat",
    stock: "1000000",
  },
];

const compile = (patches = PATCHES) => WebAssembly.compile(new Uint8Array(buildWasm(patches)));

/** The code's value, or what was thrown out of the wasm. */
function evaluate(module: WebAssembly.Module, code: string, stopsAtHeartbeat: boolean): string {
  const timeZone = new TimeZone();
  timeZone.choose("Asia/Tokyo");
  const sink = new Sink(() => {});
  let stopping = false;
  const vm = new RubyVm(module, {
    fds: [sink, sink, sink, new Disk().root],
    environment: [],
    timeZone,
    onHeartbeat() {
      if (stopping) throw new Error("heartbeat");
    },
  });
  stopping = stopsAtHeartbeat;
  try {
    return vm.evaluate(`(${code}).to_s`);
  } catch (error) {
    return String(error);
  }
}

describe("each change to the wasm mends a fault", () => {
  let patched: WebAssembly.Module;
  beforeAll(async () => void (patched = await compile()));

  test.each(CHANGES)("$name", async ({ patch, code, mended, stock }) => {
    const without = await compile(PATCHES.filter((other) => other !== patch));
    expect(evaluate(without, code, patch === addHeartbeat)).toBe(stock);
    expect(evaluate(patched, code, patch === addHeartbeat)).toBe(mended);
  });
});
