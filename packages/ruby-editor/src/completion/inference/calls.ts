import { coreMethods, FUNCTIONS, isCoreType, type CoreMethod } from "../core/core-table.ts";
import { asReceiver, readType, rubyType, type RubyType } from "../core/ruby-type.ts";
import { belongsTo, lineageOf } from "../outline/classes.ts";
import type { Found, Outline } from "../outline/outline.ts";
import { declaresMethod } from "../outline/page.ts";
import { openerOf } from "../outline/walk.ts";
import { bodyType } from "./literals.ts";
import type { Call, MaybeType, Reader } from "./reader.ts";

/** The receivers tried when the real one is unknown. They must agree for a result to count. */
export const LIKELY_RECEIVERS = ["Array", "String", "Hash", "Integer", "Float", "Range"];

export const className = ({ name }: RubyType): string => name.replace(/\.$/, "");

/** The core types whose methods a value has, or undefined if it may have any method at all. */
export function coreTypesOf(outline: Outline, type: RubyType): string[] | undefined {
  const { name } = asReceiver(type);
  if (name === "Numeric") return ["Integer", "Float"];
  if (isCoreType(name)) return [name];
  const lineage = lineageOf(outline, className(type));
  if (!lineage || lineage.open) return undefined;
  return [...lineage.core, "Object"].map((core) => (name.endsWith(".") ? `${core}.` : core));
}

export function coreMethodOf(
  outline: Outline,
  { receiver, name }: Pick<Call, "receiver" | "name">,
) {
  const owners = receiver === null ? [FUNCTIONS] : receiver ? coreTypesOf(outline, receiver) : [];
  return owners?.map((owner) => coreMethods(owner).get(name)).find(Boolean);
}

/** The file's own definition of what a call calls. `Foo.new` leads to `initialize`. */
export function definitionOf(
  outline: Outline,
  { receiver, name }: Pick<Call, "receiver" | "name">,
) {
  const stem = name === "new" && receiver ? "initialize" : name;
  const definitions = outline.usesOf(stem).filter(({ use }) => declaresMethod(use));
  if (!receiver || definitions.length === 0) return definitions[0] as Found | undefined;
  const lineage = lineageOf(outline, className(receiver));
  return definitions.find(({ place }) => belongsTo(lineage, place));
}

export function resultOf(reader: Reader, call: Call): MaybeType {
  const { outline } = reader;
  const { receiver, name } = call;
  const isOwnClass = receiver?.name.endsWith(".") && !isCoreType(receiver.name);
  if (receiver && isOwnClass && name === "new") return rubyType(className(receiver));
  const definition = definitionOf(outline, call);
  if (definition) return receiver === undefined ? undefined : definedResult(reader, definition);
  if (receiver === undefined) return agreed(name, (guess) => coreResult(reader, guess, call));
  const method = coreMethodOf(outline, call);
  const result = method && coreResult(reader, { method, receiver }, call);
  const builds = name === "new" && receiver && !/^(Struct|Class|Module)\.$/.test(receiver.name);
  if (!builds || result?.name === className(receiver)) return result;
  return rubyType(className(receiver));
}

/** The types of the values that a call passes to its block. */
export function yieldedBy(reader: Reader, call: Call): MaybeType[] {
  const yields = ({ method, receiver }: Resolved) =>
    method.yields.split(" ").map((notation) => fill(reader, notation, receiver, call));
  if (call.receiver !== undefined) {
    const method = coreMethodOf(reader.outline, call);
    return method ? yields({ method, receiver: call.receiver }) : [];
  }
  const [first, second] = [0, 1].map((nth) => agreed(call.name, (guess) => yields(guess)[nth]));
  return [first, second];
}

interface Resolved {
  method: CoreMethod;
  receiver: RubyType | null;
}

function agreed(name: string, answer: (guess: Resolved) => MaybeType): MaybeType {
  if (coreMethods("Object").has(name) && !/^(to_s|inspect)$|\?$/.test(name)) return undefined;
  const answers = LIKELY_RECEIVERS.flatMap((owner) => {
    const method = coreMethods(owner).get(name);
    return method ? [answer({ method, receiver: rubyType(owner) })] : [];
  });
  const [first] = answers;
  if (!first || answers.some((other) => other?.name !== first.name)) return undefined;
  const parts = first.parts.map((part, nth) =>
    answers.every((other) => other?.parts[nth]?.name === part?.name) ? part : undefined,
  );
  return rubyType(first.name, ...parts);
}

function definedResult(reader: Reader, { use, place }: Found): MaybeType {
  const { outline } = reader;
  if (use.role === "attribute")
    return assignedType(reader, outline.usesOf(use.stem), `@${use.stem}`);
  const { frame } = outline.piece(place);
  return frame ? bodyType(reader, openerOf(outline, frame, place)) : undefined;
}

/** The first telling value that is assigned to `spelling`. */
export function assignedType(reader: Reader, uses: readonly Found[], spelling: string): MaybeType {
  for (const { use, place } of uses) {
    if (use.role !== "assigned" || use.spelling !== spelling) continue;
    if (!/^(\|\|)?=$/.test(reader.outline.piece(place + 1).text) || use.after === ",") continue;
    const type = reader.expression(reader.outline.next(place + 1));
    if (type && type.name !== "NilClass") return type;
  }
  return undefined;
}

/** The method that `&:name` passes as a block. */
function blockSymbol(outline: Outline, { argument }: Call): string | undefined {
  if (argument === undefined || outline.piece(argument).text !== "&") return undefined;
  return outline.piece(argument + 1).text.slice(1);
}

function coreResult(reader: Reader, { method, receiver }: Resolved, call: Call): MaybeType {
  const { result, resultWithArguments, resultWithBlock } = method;
  const hasBlock = call.block !== undefined || blockSymbol(reader.outline, call) !== undefined;
  const plain =
    call.argument === undefined ? result || resultWithArguments : resultWithArguments || result;
  const notation = hasBlock ? resultWithBlock || plain : plain || resultWithBlock;
  return fill(reader, notation, receiver, call, () => {
    if (call.block !== undefined) return bodyType(reader, call.block);
    const name = blockSymbol(reader.outline, call);
    const element = fill(reader, method.yields.split(" ")[0], receiver, call);
    return name ? resultOf(reader, { receiver: element, name, place: call.place }) : undefined;
  });
}

function fill(
  reader: Reader,
  notation: string,
  receiver: RubyType | null,
  { argument }: Call,
  blockResult?: () => MaybeType,
): MaybeType {
  const self = receiver ? asReceiver(receiver) : undefined;
  return readType(notation, (variable) => {
    if (variable === "self") return self;
    if (variable === "$block") return blockResult?.();
    if (variable !== "$argument") return self?.parts[Number(variable.slice(1))];
    return argument === undefined ? undefined : reader.expression(argument);
  });
}
