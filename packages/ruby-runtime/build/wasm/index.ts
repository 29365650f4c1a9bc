import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { addAsyncifyRoom } from "./asyncify-room.ts";
import type { Patch } from "./binary.ts";
import { addHeartbeat } from "./heartbeat.ts";
import { addLocalTime } from "./local-time.ts";
import { addMemoryMaximum } from "./memory-maximum.ts";

export const STOCK_WASM = createRequire(import.meta.url).resolve(
  "@ruby/4.0-wasm-wasi/dist/ruby+stdlib.wasm",
);
const STOCK_SHA256 = "9fe3c749730a16da9b0d1a973bb77bec164f8d958efcb7f5b81e4275ea8c5439";

export const PATCHES: Patch[] = [addMemoryMaximum, addAsyncifyRoom, addLocalTime, addHeartbeat];

export function buildWasm(patches = PATCHES): Buffer {
  const stock = readFileSync(STOCK_WASM);
  if (createHash("sha256").update(stock).digest("hex") !== STOCK_SHA256) {
    throw new Error(`${STOCK_WASM} is not the build that the patches were written for`);
  }
  const wasm = patches.reduce<Buffer>((bytes, patch) => patch(bytes), stock);
  if (!WebAssembly.validate(wasm as Buffer<ArrayBuffer>))
    throw new Error("The patched wasm is invalid");
  return wasm;
}
