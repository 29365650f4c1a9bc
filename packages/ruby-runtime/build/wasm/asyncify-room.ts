import {
  callHost,
  functionBody,
  mapFunctions,
  OP,
  type Patch,
  readSection,
  SECTION,
} from "./binary.ts";

const STATE_GLOBAL = 1;
const BUFFER_GLOBAL = 2;
const STATE = { normal: 0, unwinding: 1, rewinding: 2 };

const setState = (state: number) => [OP.i32Const, state, OP.globalSet, STATE_GLOBAL];
const setBuffer = [OP.localGet, 0, OP.globalSet, BUFFER_GLOBAL];
const buffer = [OP.globalGet, BUFFER_GLOBAL];

const BODIES: Record<string, number[]> = {
  asyncify_start_unwind: [
    setState(STATE.unwinding),
    setBuffer,
    callHost("startUnwind", buffer),
  ].flat(),
  asyncify_stop_unwind: [setState(STATE.normal), callHost("stopUnwind", buffer)].flat(),
  asyncify_start_rewind: [
    setState(STATE.rewinding),
    setBuffer,
    callHost("startRewind", buffer),
  ].flat(),
  asyncify_stop_rewind: setState(STATE.normal),
};

/**
 * Ruby saves its call stack into fixed 24 KB buffers to switch fibers, rescue and collect garbage,
 * and a deep stack overflows them. These bodies drop the bounds check and let the host find room.
 */
export const addAsyncifyRoom: Patch = (wasm) => {
  const module = new WebAssembly.Module(wasm as Buffer<ArrayBuffer>);
  const importCount = WebAssembly.Module.imports(module).length;
  const replacements = new Map<number, Buffer>();
  const exports = readSection(wasm, SECTION.export);
  for (let left = exports.number(); left > 0; left--) {
    const [name, , index] = [exports.sized().toString(), exports.byte(), exports.number()];
    if (name in BODIES) replacements.set(index - importCount, functionBody(BODIES[name]));
  }
  return mapFunctions(wasm, (body, index) => replacements.get(index) ?? body);
};
