import { readFileSync } from "node:fs";
import { join } from "node:path";

import loadWabt from "wabt";

import { HOST_CALL } from "../../sandbox/host-calls.ts";
import { KIND, Reader } from "./binary.ts";
import { encode, OP, rewrite } from "./instructions.ts";
import { WasmModule } from "./module.ts";
import { assume, type RubyWasm } from "./ruby-wasm.ts";

const wabt = await loadWabt();
const REPLACES = "replace:";

export const readWat = (name: string) =>
  readFileSync(join(import.meta.dirname, "wat", `${name}.wat`), "utf8");

/** Declares each number as a constant for WAT to read with `global.get`. */
export const watConstants = (constants: Record<string, number>) =>
  Object.entries(constants)
    .map(([name, value]) => `(global $${name} i32 (i32.const ${value}))`)
    .join("\n");

/**
 * Adds the functions and globals of WAT `sources` to Ruby.
 *
 * - `(import "ruby" "f")` is Ruby's function or global `f`.
 * - `(export "replace:f")` takes the place of `f` for all its callers.
 * - `(import "stock" "f")` is `f` as it was before that.
 * - Any other export becomes an export of the wasm, and `ruby` can find it by that name.
 */
export function link(ruby: RubyWasm, ...sources: string[]): void {
  const patch = assemble([readWat("common"), watConstants(HOST_CALL), ...sources]);
  const types = patch.types.map((type) => {
    const index = ruby.types.findIndex((known) => known.equals(type));
    return index >= 0 ? index : ruby.types.push(type) - 1;
  });

  function findFunction(name: string, type: number): number {
    const index = ruby.indexOf(name);
    assume(ruby.functions[index].type === types[type], `${name} has the signature in its WAT`);
    return index;
  }

  const imported = patch.importsOf(KIND.function).map(({ module, name, type }) => {
    const index = findFunction(name, type);
    return module === "stock" ? ruby.copy(name) : index;
  });
  const functions = patch.functions.map(({ type, body }, index) => {
    if (index < imported.length) return imported[index];
    const name = patch.exports.find((it) => it.kind === KIND.function && it.index === index)?.name;
    if (name?.startsWith(REPLACES)) return findFunction(name.slice(REPLACES.length), type);
    return ruby.functions.push({ type: types[type], body }) - 1;
  });
  const globals = [
    ...patch.importsOf(KIND.global).map(({ name }) => {
      assume(ruby.globalNames.includes(name), `Ruby has a global ${name}`);
      return ruby.globalNames.indexOf(name);
    }),
    ...patch.globals.map((global) => (global.mutable ? ruby.globals.push(global) - 1 : global)),
  ];

  for (let index = imported.length; index < functions.length; index++) {
    const { body } = patch.functions[index];
    ruby.functions[functions[index]].body = rewrite(body, ({ opcode, operand, start }) => {
      if (opcode === OP.call) return encode(opcode, functions[operand]);
      if (opcode === OP.callIndirect)
        return encode(opcode, types[new Reader(body.subarray(start + 1)).number()], 0);
      if (opcode !== OP.globalGet && opcode !== OP.globalSet) return undefined;
      const global = globals[operand];
      return typeof global === "number"
        ? encode(opcode, global)
        : encode(OP.i32Const, global.initial);
    });
  }
  for (const { name, kind, index } of patch.exports) {
    if (name.startsWith(REPLACES)) continue;
    ruby.functionNames[functions[index]] = name;
    ruby.exports.push({ name, kind, index: functions[index] });
  }
}

function assemble(sources: string[]): WasmModule {
  // WAT wants imports before all definitions, so each is written on one line and moved up.
  const lines = sources.join("\n").split("\n");
  const isImport = (line: string) => line.startsWith("(import ");
  const text = [...lines.filter(isImport), ...lines.filter((line) => !isImport(line))].join("\n");
  const module = wabt.parseWat("patch.wat", text, { bulk_memory: true, mutable_globals: true });
  try {
    module.validate();
    return new WasmModule(Buffer.from(module.toBinary({}).buffer));
  } finally {
    module.destroy();
  }
}
