import { MEMORY_LIMIT_BYTES } from "../../src/limits.ts";
import { leb128, type Patch, readSection, replaceSection, SECTION } from "./binary.ts";

const PAGE_BYTES = 65_536;
const HAS_MAXIMUM = 1;

/**
 * Without a maximum, a memory bomb grows until the system kills the WebView or the app. With one,
 * Ruby raises `NoMemoryError`.
 */
export const addMemoryMaximum: Patch = (wasm) => {
  const reader = readSection(wasm, SECTION.memory);
  const [count, , initialPages] = [reader.number(), reader.byte(), reader.number()];
  const limits = [HAS_MAXIMUM, ...leb128(initialPages), ...leb128(MEMORY_LIMIT_BYTES / PAGE_BYTES)];
  return replaceSection(wasm, SECTION.memory, Buffer.from([count, ...limits]));
};
