import { coreMethods, FUNCTIONS, isCoreType, type CoreMethod } from "../core/core-table.ts";
import { asReceiver, readType, rubyType, type RubyType } from "../core/ruby-type.ts";
import { declaresMethod } from "../outline/chunk-summary.ts";
import { belongsTo, ancestryOf } from "../outline/classes.ts";
import type { LocatedUse, Outline } from "../outline/outline.ts";
import { openerOf } from "../outline/walk.ts";
import type { Call, MaybeType, TypeInferrer } from "./inferrer.ts";
import { bodyType } from "./literals.ts";

/** The receivers tried when the real one is unknown. They must agree for a result to count. */
export const LIKELY_RECEIVERS = ["Array", "String", "Hash", "Integer", "Float", "Range"];

export const className = ({ name }: RubyType): string => name.replace(/\.$/, "");

/** The core types whose methods a value has, or undefined if it may have any method at all. */
export function coreTypesOf(outline: Outline, type: RubyType): string[] | undefined {
  const { name } = asReceiver(type);
  if (name === "Numeric") return ["Integer", "Float"];
  if (isCoreType(name)) return [name];
  const ancestry = ancestryOf(outline, className(type));
  if (!ancestry || ancestry.open) return undefined;
  if (ancestry.isModule && name.endsWith(".")) return ["Module"];
  return [...ancestry.core, "Object"].map((core) => (name.endsWith(".") ? `${core}.` : core));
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
  if (!receiver || definitions.length === 0) return definitions[0] as LocatedUse | undefined;
  const ancestry = ancestryOf(outline, className(receiver));
  return definitions.find(({ place }) => belongsTo(ancestry, place));
}

export function resultOf(inferrer: TypeInferrer, call: Call): MaybeType {
  const { outline } = inferrer;
  const { receiver, name } = call;
  const isOwnClass = receiver?.name.endsWith(".") && !isCoreType(receiver.name);
  if (receiver && isOwnClass && name === "new") return rubyType(className(receiver));
  const definition = definitionOf(outline, call);
  if (definition) return receiver === undefined ? undefined : definedResult(inferrer, definition);
  if (receiver === undefined)
    return commonAnswer(name, (guess) => coreResult(inferrer, guess, call));
  const method = coreMethodOf(outline, call);
  const result = method && coreResult(inferrer, { method, receiver }, call);
  const builds = name === "new" && receiver && !/^(Struct|Class|Module)\.$/.test(receiver.name);
  if (!builds || result?.name === className(receiver)) return result;
  return rubyType(className(receiver));
}

/** The types of the values that a call passes to its block. */
export function yieldedBy(inferrer: TypeInferrer, call: Call): MaybeType[] {
  const yields = ({ method, receiver }: Resolved) =>
    method.yields.split(" ").map((notation) => fill(inferrer, notation, receiver, call));
  if (call.receiver !== undefined) {
    const method = coreMethodOf(inferrer.outline, call);
    return method ? yields({ method, receiver: call.receiver }) : [];
  }
  const [first, second] = [0, 1].map((nth) =>
    commonAnswer(call.name, (guess) => yields(guess)[nth]),
  );
  return [first, second];
}

interface Resolved {
  method: CoreMethod;
  receiver: RubyType | null;
}

function commonAnswer(name: string, answer: (guess: Resolved) => MaybeType): MaybeType {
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

function definedResult(inferrer: TypeInferrer, { use, place }: LocatedUse): MaybeType {
  const { outline } = inferrer;
  if (use.role === "attribute")
    return assignedType(inferrer, outline.usesOf(use.stem), `@${use.stem}`);
  const { frame } = outline.token(place);
  return frame ? bodyType(inferrer, openerOf(outline, frame, place)) : undefined;
}

/** The first known type other than nil that is assigned to `spelling`. */
export function assignedType(
  inferrer: TypeInferrer,
  uses: readonly LocatedUse[],
  spelling: string,
): MaybeType {
  for (const { use, place } of uses) {
    if (use.role !== "assigned" || use.spelling !== spelling) continue;
    if (!/^(\|\|)?=$/.test(inferrer.outline.token(place + 1).text) || use.preceding === ",")
      continue;
    const type = inferrer.expression(inferrer.outline.next(place + 1));
    if (type && type.name !== "NilClass") return type;
  }
  return undefined;
}

/** The method that `&:name` passes as a block. */
function blockSymbol(outline: Outline, { argument }: Call): string | undefined {
  if (argument === undefined || outline.token(argument).text !== "&") return undefined;
  return outline.token(argument + 1).text.slice(1);
}

function coreResult(inferrer: TypeInferrer, { method, receiver }: Resolved, call: Call): MaybeType {
  const { result, resultWithArguments, resultWithBlock } = method;
  const hasBlock = call.block !== undefined || blockSymbol(inferrer.outline, call) !== undefined;
  const plain =
    call.argument === undefined ? result || resultWithArguments : resultWithArguments || result;
  const notation = hasBlock ? resultWithBlock || plain : plain || resultWithBlock;
  return fill(inferrer, notation, receiver, call, () => {
    if (call.block !== undefined) return bodyType(inferrer, call.block);
    const name = blockSymbol(inferrer.outline, call);
    const element = fill(inferrer, method.yields.split(" ")[0], receiver, call);
    return name ? resultOf(inferrer, { receiver: element, name, place: call.place }) : undefined;
  });
}

function fill(
  inferrer: TypeInferrer,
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
    return argument === undefined ? undefined : inferrer.expression(argument);
  });
}
