import type { Frame } from "../../ruby/nesting.ts";
import { rubyType } from "../core/ruby-type.ts";
import { classAround } from "../outline/classes.ts";
import { placeAt, rowOf, type LocatedUse, type Outline, type Place } from "../outline/outline.ts";
import { innermost } from "../outline/uses.ts";
import { itemStarts, openerOf } from "../outline/walk.ts";
import type { MaybeType, TypeInferrer } from "./inferrer.ts";

const SPLATS: Record<string, string | undefined> = { "*": "Array", "**": "Hash", "&": "Proc" };

/** The name in the `def` around `place`. */
export function methodAround(
  outline: Outline,
  place: Place,
  frame: Frame | null,
): LocatedUse | undefined {
  const method = innermost(frame, ({ kind }) => kind === "def");
  if (!method) return undefined;
  const row = rowOf(openerOf(outline, method, place));
  const use = outline
    .line(row)
    .uses.find(({ role }) => role === "method" || role === "classMethod");
  return use && { use, place: placeAt(row, use.index) };
}

/** Where each argument or parameter after the name at `name` starts, with or without parentheses. */
export function listAfter(outline: Outline, name: Place): Place[] {
  const { opens, kind, role } = outline.token(name + 1);
  if (opens?.kind === "parentheses") return itemStarts(outline, outline.next(name + 1));
  return kind === "operator" || role === "dot" ? [] : itemStarts(outline, name + 1);
}

/** A parameter is like its default value, or else like what the file's calls pass for it. */
export function parameterType(inferrer: TypeInferrer, place: Place): MaybeType {
  const { outline } = inferrer;
  const { role, text, frame } = outline.token(place);
  const splat = SPLATS[outline.token(place - 1).text];
  if (splat) return rubyType(splat);
  const hasDefault = outline.token(place + 1).text === "=";
  const fallback =
    hasDefault || role === "label" ? inferrer.expression(place + (hasDefault ? 2 : 1)) : undefined;
  if (fallback && fallback.name !== "NilClass") return fallback;

  const method = methodAround(outline, place, frame);
  if (!method) return undefined;
  const owner = method.use.stem === "initialize" ? classAround(outline, place, frame) : undefined;
  const nth = listAfter(outline, method.place).indexOf(place);
  for (const { use, place: call } of outline.usesOf(owner ? "new" : method.use.stem)) {
    if (use.role !== "read" || (owner && use.preceding !== owner)) continue;
    const given = listAfter(outline, call);
    const label = given.find((start) => outline.token(start).text === text);
    const argument = role === "label" ? label && label + 1 : given[nth];
    const type = argument === undefined ? undefined : inferrer.expression(argument);
    if (type && type.name !== "NilClass") return type;
  }
  return undefined;
}
