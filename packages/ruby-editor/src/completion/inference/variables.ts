import type { Frame } from "../../ruby/nesting.ts";
import { coreConstants } from "../core/core-table.ts";
import { asReceiver, memberType, rubyType } from "../core/ruby-type.ts";
import {
  belongsTo,
  classAround,
  isClassMethod,
  ancestryOf,
  recordKind,
} from "../outline/classes.ts";
import {
  NOWHERE,
  placeAt,
  rowOf,
  type LocatedUse,
  type Outline,
  type Place,
} from "../outline/outline.ts";
import { declaresLocal, Scope } from "../outline/scope.ts";
import { isBlock } from "../outline/tokens.ts";
import { innermost, isDefinitionBody } from "../outline/uses.ts";
import { itemStarts, openerOf, stepOver } from "../outline/walk.ts";
import { assignedType, yieldedBy } from "./calls.ts";
import type { MaybeType, TypeInferrer } from "./inferrer.ts";
import { methodAround, parameterType } from "./parameters.ts";

/** The declarations of a local that can be seen from `place`, latest first. */
export function localDeclarations(outline: Outline, name: string, place: Place): LocatedUse[] {
  const scope = new Scope(outline, place, outline.token(place).frame);
  const seen: LocatedUse[] = [];
  const uses = outline.usesOf(name);
  for (let index = uses.length - 1; index >= 0 && seen.length < 4; index--) {
    if (declaresLocal(uses[index].use) && scope.sees(uses[index])) seen.push(uses[index]);
  }
  return seen;
}

/** The type of the local at `place`. With no declarations it is a block's `it`. */
export function localType(
  inferrer: TypeInferrer,
  declarations: readonly LocatedUse[],
  place: Place,
): MaybeType {
  const { outline } = inferrer;
  if (declarations.length === 0) return yielded(inferrer, place)[0];
  for (const found of declarations) {
    // In `n = n.to_i`, the second n is still the old one.
    const isPending = found.use.role === "assigned" && rowOf(found.place) === rowOf(place);
    if (isPending && !statementEndsBetween(outline, found.place, place)) continue;
    const type = declaredType(inferrer, found);
    const updates =
      found.use.role === "assigned" && /.=$/.test(outline.token(found.place + 1).text);
    if (type?.name !== "NilClass" && !updates)
      return withElement(inferrer, type, found.use.spelling);
  }
  return undefined;
}

function statementEndsBetween(outline: Outline, from: Place, to: Place): boolean {
  if (outline.token(from - 1).text === "for") return true;
  for (let at = from; at < to; at++) if (outline.token(at).role === "break") return true;
  return false;
}

function declaredType(inferrer: TypeInferrer, { use, place }: LocatedUse): MaybeType {
  const { outline } = inferrer;
  if (use.role === "parameter") return parameterType(inferrer, place);
  if (use.role === "blockParameter") return blockParameterType(inferrer, place);
  if (use.preceding === "=>" && outline.token(placeAt(rowOf(place), 0)).text === "rescue") {
    const error = inferrer.expression(placeAt(rowOf(place), 1));
    return rubyType(error?.name.endsWith(".") ? error.name.slice(0, -1) : "StandardError");
  }
  let first = place;
  let last = place;
  while (outline.token(first - 1).text === ",") first -= 2;
  while (outline.token(last + 1).text === ",") last += 2;
  const values = itemStarts(outline, outline.next(last + 1));
  const operator = outline.token(last + 1).text;
  if (values.length === 0 || !/^(in|.*=)$/.test(operator)) return undefined;
  const nth = (place - first) / 2;
  if (first < last && values.length > 1) return inferrer.expression(values[nth] ?? NOWHERE);
  const value = inferrer.expression(values[0]);
  const item =
    operator === "in" && value?.name !== "Hash" ? value && asReceiver(value).parts[0] : value;
  return first < last ? memberType(item, nth) : item;
}

/** What the block around `place` is given. */
function yielded(inferrer: TypeInferrer, place: Place): MaybeType[] {
  const { outline } = inferrer;
  const block = innermost(outline.token(place).frame, isBlock);
  const call =
    block && inferrer.chainEndingAt(outline.previous(openerOf(outline, block, place))).call;
  return call ? yieldedBy(inferrer, call) : [];
}

function blockParameterType(inferrer: TypeInferrer, place: Place): MaybeType {
  const { outline } = inferrer;
  const { frame } = outline.token(place);
  const pipes = innermost(frame, ({ kind }) => kind === "pipes");
  if (!frame || !pipes || outline.token(place - 1).kind === "operator") return undefined;
  const positionIn = (list: Frame) => {
    const starts = itemStarts(outline, outline.next(openerOf(outline, list, place)));
    return { nth: starts.filter((start) => start <= place).length - 1, count: starts.length };
  };
  const values = yielded(inferrer, place);
  const { nth, count } = positionIn(pipes);
  const isSpread =
    count > 1 && (values.length === 1 || (!values[1] && values[0]?.name === "Tuple"));
  const value = isSpread ? memberType(values[0], nth) : values[nth];
  return frame === pipes ? value : memberType(value, positionIn(frame).nth);
}

/** An array that starts empty holds what `<<` or `push` first adds to it. */
function withElement(inferrer: TypeInferrer, type: MaybeType, spelling: string): MaybeType {
  if (type?.name !== "Array" || type.parts[0]) return type;
  const { outline } = inferrer;
  for (const { use, place } of outline.usesOf(spelling.replace(/^[@$]+/, ""))) {
    if (use.spelling !== spelling) continue;
    const isPush = outline.token(place + 2).text === "push";
    if (!isPush && outline.token(place + 1).text !== "<<") continue;
    const added = isPush
      ? place + (outline.token(place + 3).text === "(" ? 4 : 3)
      : stepOver(outline, place + 1);
    return rubyType("Array", inferrer.expression(added));
  }
  return type;
}

/** `@name`, `@@name` or `$name`. */
export function variableType(inferrer: TypeInferrer, spelling: string, place: Place): MaybeType {
  const { outline } = inferrer;
  if (/^\$std(in|out|err)$/.test(spelling)) return rubyType("IO");
  if (/^\$\d$/.test(spelling)) return rubyType("String");
  const owner = spelling[0] === "@" && classAround(outline, place, outline.token(place).frame);
  const ancestry = owner ? ancestryOf(outline, owner) : undefined;
  const uses = outline
    .usesOf(spelling.replace(/^[@$]+/, ""))
    .filter((found) => !ancestry || belongsTo(ancestry, found.place));
  return withElement(inferrer, assignedType(inferrer, uses, spelling), spelling);
}

/** The constant `name` inside the class `owner`, which is "Object." for one written alone. */
export function constantType(inferrer: TypeInferrer, owner: string, name: string): MaybeType {
  const { outline } = inferrer;
  const uses = outline.usesOf(name);
  if (uses.some((found) => found.use.role === "class" || recordKind(outline, found))) {
    return rubyType(`${name}.`);
  }
  if (uses.some(({ use }) => use.role === "assigned")) return assignedType(inferrer, uses, name);
  if (name === "ARGV") return rubyType("Array", rubyType("String"));
  if (name === "ENV") return rubyType("Hash", rubyType("String"), rubyType("String"));
  const core = coreConstants(owner).get(name);
  return core ? rubyType(core) : undefined;
}

export function selfType(outline: Outline, place: Place, frame: Frame | null): MaybeType {
  const name = classAround(outline, place, frame);
  if (!name) return undefined;
  const method =
    innermost(frame, isDefinitionBody)?.kind === "def"
      ? methodAround(outline, place, frame)
      : undefined;
  return rubyType(method && !isClassMethod(outline, method) ? name : `${name}.`);
}
