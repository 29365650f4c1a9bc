import { PACKED_TYPES } from "./core-table.generated.ts";

export { LIBRARIES } from "./core-table.generated.ts";

/** The pseudo-types that hold calls without a receiver: anywhere, and in a class body. */
export const FUNCTIONS = "main";
export const CLASS_BODY = "Module#body";

/** Types are in the notation of `readType`, and empty where that form of call does not exist. */
export interface CoreMethod {
  name: string;
  /** As shown to a learner: `width, [padding]`. */
  parameters: string;
  /** The block's parameters; a space if it takes none, and empty if no block is expected. */
  block: string;
  result: string;
  resultWithArguments: string;
  resultWithBlock: string;
  /** The types of the block's parameters, separated by spaces. */
  yields: string;
  /** What has to be required first, if anything. */
  library: string;
}

const NONE: ReadonlyMap<string, never> = new Map<string, never>();
const unpacked = new Map<string, ReadonlyMap<string, CoreMethod>>();
const unpackedConstants = new Map<string, ReadonlyMap<string, string>>();

const rows = (packed = "") => (packed ? packed.split("\n").map((row) => row.split("\t")) : []);

export const coreTypeNames = (): string[] => Object.keys(PACKED_TYPES);

export function isCoreType(name: string): boolean {
  return Object.prototype.hasOwnProperty.call(PACKED_TYPES, name);
}

/** The library that brings a type, or nothing if it is always there. */
export function libraryOf(type: string): string | undefined {
  return isCoreType(type) ? PACKED_TYPES[type].library : undefined;
}

/** Every method of a type, inherited ones included. A type is unpacked when first asked for. */
export function coreMethods(type: string): ReadonlyMap<string, CoreMethod> {
  const known = unpacked.get(type);
  if (known || !isCoreType(type)) return known ?? NONE;
  const { parent, lacks, methods: packed } = PACKED_TYPES[type];
  const methods = new Map(parent ? coreMethods(parent) : NONE);
  for (const name of lacks?.split(" ") ?? []) methods.delete(name);
  for (const row of rows(packed)) {
    methods.set(row[0], {
      name: row[0],
      parameters: row[1] ?? "",
      block: row[2] ?? "",
      result: row[3] ?? "",
      resultWithArguments: row[4] ?? "",
      resultWithBlock: row[5] ?? "",
      yields: row[6] ?? "",
      library: row[7] ?? "",
    });
  }
  unpacked.set(type, methods);
  return methods;
}

/** The constants inside a class such as "Math.", with their types. "Object." has the global ones. */
export function coreConstants(type: string): ReadonlyMap<string, string> {
  const known = unpackedConstants.get(type);
  if (known || !isCoreType(type)) return known ?? NONE;
  const constants = new Map(rows(PACKED_TYPES[type].constants).map(([name, is]) => [name, is]));
  unpackedConstants.set(type, constants);
  return constants;
}

/** Where two of these share a method, the earlier one describes it. */
// oxfmt-ignore
const EVERYDAY_TYPES = ["Array", "String", "Hash", "Integer", "Float", "Range", "Enumerator", "Set", "Symbol", "Proc",
  "MatchData", "Regexp", "Time", "Exception", "Struct", "Rational", "IO", "Class"];
let everyday: Map<string, CoreMethod> | undefined;

/** What a value of unknown type may respond to. */
export function everydayMethods(): ReadonlyMap<string, CoreMethod> {
  everyday ??= new Map([...EVERYDAY_TYPES].reverse().flatMap((type) => [...coreMethods(type)]));
  return everyday;
}
