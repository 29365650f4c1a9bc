import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { Reader, readSections, SECTION, type Sections } from "./binary.ts";
import { eachInstruction, encode, OP, rewrite } from "./instructions.ts";
import { WasmModule } from "./module.ts";

export const STOCK_WASM = createRequire(import.meta.url).resolve(
  "@ruby/4.0-wasm-wasi/dist/ruby+stdlib.wasm",
);
const STOCK_SHA256 = "9fe3c749730a16da9b0d1a973bb77bec164f8d958efcb7f5b81e4275ea8c5439";
/** The same build with the names of its C functions left in. */
const DEBUG_WASM = STOCK_WASM.replace(/\+stdlib\.wasm$/, ".debug$&");
const NAME_SUBSECTION = { functions: 1, globals: 7 };

/** Stops the build when a new release of Ruby differs from what a patch was written for. */
export function assume(isTrue: unknown, claim: string): asserts isTrue {
  if (!isTrue) throw new Error(`The wasm patches assume that ${claim}`);
}

/** The stock ruby.wasm, whose functions can be found by their names in C. */
export class RubyWasm extends WasmModule {
  readonly functionNames: string[];
  readonly globalNames: string[];

  constructor() {
    const stock = readFileSync(STOCK_WASM);
    const hash = createHash("sha256").update(stock).digest("hex");
    assume(hash === STOCK_SHA256, `the wasm's SHA-256 is ${STOCK_SHA256}, not ${hash}`);
    super(stock);
    const debug = readSections(readFileSync(DEBUG_WASM));
    assume(
      debug.get(SECTION.function)?.equals(this.sections.get(SECTION.function)!),
      "the debug build numbers its functions in the same way",
    );
    this.functionNames = readNames(debug, NAME_SUBSECTION.functions);
    this.globalNames = readNames(debug, NAME_SUBSECTION.globals);
    // Asyncify's globals have no names, but this function sets one and then the other.
    const [state, data] = this.operandsIn("asyncify_start_unwind", OP.globalSet);
    this.globalNames[state] = "__asyncify_state";
    this.globalNames[data] = "__asyncify_data";
  }

  indexOf(name: string): number {
    const index = this.functionNames.indexOf(name);
    assume(index >= 0, `Ruby has a function ${name}`);
    return index;
  }

  edit(name: string, replace: Parameters<typeof rewrite>[1]): void {
    const edited = this.functions[this.indexOf(name)];
    edited.body = rewrite(edited.body, replace);
  }

  replaceCalls(caller: string, callee: string, instructions: number[]): void {
    const index = this.indexOf(callee);
    assume(this.operandsIn(caller, OP.call).includes(index), `${caller} calls ${callee}`);
    this.edit(caller, ({ opcode, operand }) =>
      opcode === OP.call && operand === index ? instructions : undefined,
    );
  }

  /** Adds a copy of a function as it is now, which later changes leave alone. Returns its index. */
  copy(name: string): number {
    return this.functions.push({ ...this.functions[this.indexOf(name)] }) - 1;
  }

  /** The operands of a function's instructions in order, or of those with one opcode. */
  operandsIn(name: string, opcode?: number): number[] {
    const operands: number[] = [];
    eachInstruction(this.functions[this.indexOf(name)].body, (instruction) => {
      if (opcode === undefined || instruction.opcode === opcode) operands.push(instruction.operand);
    });
    return operands;
  }

  /** Checks sizes and offsets of C structs against a function that uses them. */
  assumeUses(name: string, numbers: Record<string, number>): void {
    const operands = this.operandsIn(name);
    for (const [label, number] of Object.entries(numbers))
      assume(operands.includes(number), `${label} is ${number}, as seen in ${name}`);
  }

  callersOf(name: string): string[] {
    const callee = this.indexOf(name);
    const call = Buffer.from(encode(OP.call, callee)).subarray(0, 2);
    return this.functionNames.filter(
      (caller, index) =>
        this.functions[index].body.includes(call) &&
        this.operandsIn(caller, OP.call).includes(callee),
    );
  }
}

function readNames(sections: Sections, subsection: number): string[] {
  const names: string[] = [];
  const reader = new Reader(sections.get("name")!);
  reader.name();
  while (!reader.done) {
    const [id, entries] = [reader.byte(), new Reader(reader.sized())];
    if (id === subsection) entries.vector(() => (names[entries.number()] = entries.name()));
  }
  return names;
}
