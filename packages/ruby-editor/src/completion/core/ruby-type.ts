/**
 * What a value is known to be. "String" is an instance and "String." the class itself.
 * `parts` are the element of an Array, the key and value of a Hash, or the members of a Tuple,
 * which is an Array of known length. A type that is not known is `undefined`.
 */
export interface RubyType {
  readonly name: string;
  readonly parts: readonly (RubyType | undefined)[];
}

export function rubyType(name: string, ...parts: (RubyType | undefined)[]): RubyType {
  return { name, parts };
}

/** Reads the table's notation, such as `Hash[$block,Array[$0]]`, filling in what `lookUp` knows. */
export function readType(
  notation: string,
  lookUp: (variable: string) => RubyType | undefined,
): RubyType | undefined {
  let at = 0;
  const read = (): RubyType | undefined => {
    const start = at;
    while (at < notation.length && !"[,]".includes(notation[at])) at++;
    const name = notation.slice(start, at);
    const parts: (RubyType | undefined)[] = [];
    if (notation[at] === "[") {
      while (notation[at++] !== "]") parts.push(read());
    }
    if (name === "" || name === "?") return undefined;
    return name === "self" || name[0] === "$" ? lookUp(name) : { name, parts };
  };
  return read();
}

/** The type that all of `types` share, if they do. */
export function commonType(types: readonly (RubyType | undefined)[]): RubyType | undefined {
  const [first] = types;
  if (!first) return undefined;
  if (types.every((type) => type?.name === first.name)) return first;
  return types.every(isNumber) ? rubyType("Numeric") : undefined;
}

export function isNumber(type: RubyType | undefined): boolean {
  return /^(Integer|Float|Rational|Numeric)$/.test(type?.name ?? "");
}

/** The type whose methods a value has. */
export function asReceiver(type: RubyType): RubyType {
  if (type.name === "Tuple") return rubyType("Array", commonType(type.parts));
  return type.name === "Boolean" ? rubyType("TrueClass") : type;
}

/** The member at `index` when a value is spread over several names, as in `a, b = pair`. */
export function memberType(type: RubyType | undefined, index: number): RubyType | undefined {
  if (type?.name === "Tuple") return type.parts[index];
  return type?.name === "Array" ? type.parts[0] : undefined;
}

/** In words, for a hint: "Array of String", "true or false". */
export function describeType(type: RubyType): string {
  if (type.name === "Boolean") return "true or false";
  if (type.name === "NilClass") return "nil";
  const { name, parts } = asReceiver(type);
  if (name.endsWith(".")) return "Class";
  const element = name === "Array" && parts[0]?.name !== "Boolean" ? parts[0] : undefined;
  return element ? `Array of ${asReceiver(element).name}` : name;
}
