import {
  concat,
  KIND,
  leb128,
  Reader,
  readSections,
  SECTION,
  type Sections,
  sized,
  vector,
  writeSections,
} from "./binary.ts";
import { encode, OP } from "./instructions.ts";

const FUNCTION_TYPE = 0x60;
const I32 = 0x7f;

/** `type` is the index of a function's signature. */
type Import = { module: string; name: string; kind: number; type: number };
type Export = { name: string; kind: number; index: number };
/** An imported function has an empty body. */
type WasmFunction = { type: number; body: Buffer };
/** Every global here is an i32 that starts at a constant, which is not negative. */
type Global = { mutable: number; initial: number };

/** The parts of a wasm file that the patches edit. The other sections are carried along. */
export class WasmModule {
  readonly sections: Sections;
  readonly types: Buffer[];
  readonly imports: Import[];
  readonly functions: WasmFunction[];
  readonly globals: Global[];
  readonly exports: Export[];

  constructor(bytes: Buffer) {
    this.sections = readSections(bytes);
    this.types = this.read(SECTION.type, (reader) =>
      concat([reader.byte()], sized(reader.sized()), sized(reader.sized())),
    );
    this.imports = this.read(SECTION.import, readImport);
    const bodies = this.read(SECTION.code, (reader) => reader.sized());
    const types = this.read(SECTION.function, (reader) => reader.number());
    this.functions = [
      ...this.importsOf(KIND.function).map(({ type }) => ({ type, body: Buffer.alloc(0) })),
      ...types.map((type, index) => ({ type, body: bodies[index] })),
    ];
    this.globals = this.read(SECTION.global, readGlobal);
    this.exports = this.read(SECTION.export, (reader) => ({
      name: reader.name(),
      kind: reader.byte(),
      index: reader.number(),
    }));
  }

  importsOf(kind: number): Import[] {
    return this.imports.filter((entry) => entry.kind === kind);
  }

  /** How many values a function takes and gives. */
  arityOf(index: number): { params: number; results: number } {
    const reader = new Reader(this.types[this.functions[index].type]);
    if (reader.byte() !== FUNCTION_TYPE) throw new Error(`Function ${index} has no signature`);
    return { params: reader.sized().length, results: reader.sized().length };
  }

  toBytes(): Buffer<ArrayBuffer> {
    const defined = this.functions.filter(({ body }) => body.length > 0);
    const edited = {
      [SECTION.type]: this.types,
      [SECTION.function]: defined.map(({ type }) => concat(leb128(type))),
      [SECTION.global]: this.globals.map(({ mutable, initial }) =>
        concat([I32, mutable], encode(OP.i32Const, initial), [OP.end]),
      ),
      [SECTION.export]: this.exports.map(({ name, kind, index }) =>
        concat(sized(Buffer.from(name)), [kind], leb128(index)),
      ),
      [SECTION.code]: defined.map(({ body }) => sized(body)),
    };
    for (const [id, items] of Object.entries(edited)) this.sections.set(Number(id), vector(items));
    return writeSections(this.sections);
  }

  private read<Item>(id: number, readItem: (reader: Reader) => Item): Item[] {
    const section = this.sections.get(id);
    return section ? new Reader(section).vector(readItem) : [];
  }
}

function readImport(reader: Reader): Import {
  const [module, name, kind] = [reader.name(), reader.name(), reader.byte()];
  const type = reader.number();
  // What remains is a table's limits, a memory's minimum or a global's mutability.
  if (kind === KIND.table) reader.number();
  if (kind !== KIND.function) reader.number();
  return { module, name, kind, type };
}

function readGlobal(reader: Reader): Global {
  const [type, mutable, opcode] = [reader.byte(), reader.byte(), reader.byte()];
  const initial = reader.number();
  if (type !== I32 || opcode !== OP.i32Const || reader.byte() !== OP.end)
    throw new Error("A global is not an i32 constant");
  return { mutable, initial };
}
