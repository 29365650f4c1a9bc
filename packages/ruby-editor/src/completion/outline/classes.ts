import type { Frame } from "../../ruby/nesting.ts";
import { isCoreType } from "../core/core-table.ts";
import { NOWHERE, placeAt, rowOf, type LocatedUse, type Outline, type Place } from "./outline.ts";
import { innermost, isClassBody } from "./uses.ts";
import { closerOf, openerOf } from "./walk.ts";

interface Body {
  readonly from: Place;
  readonly to: Place;
}

/** A class or module of the file, with all that it inherits and includes. */
export interface Ancestry {
  readonly bodies: readonly Body[];
  readonly isModule: boolean;
  /** The core types among its ancestors. */
  readonly core: readonly string[];
  /** Whether an ancestor is defined somewhere else, and so may add any method. */
  readonly open: boolean;
  /** Whether `module_function` or `extend self` makes its instance methods its own too. */
  readonly extendsItself: boolean;
}

/** The last name of the `A::B` that starts at `place`. */
function constantAt(outline: Outline, place: Place): string | undefined {
  let at = place;
  while (outline.token(at + 1).text === "::") at += 2;
  const { kind, text } = outline.token(at);
  return kind === "constant" ? text : undefined;
}

/** `Struct` or `Data`, if the use is the `Point` of `Point = Struct.new(:x, :y)`. */
export function recordKind(outline: Outline, { use, place }: LocatedUse): string | undefined {
  const { text } = outline.token(place + 2);
  return use.role === "assigned" && (text === "Struct" || text === "Data") ? text : undefined;
}

function bodyOf(outline: Outline, { use, place }: LocatedUse): Body {
  const row = rowOf(place);
  const opener = outline
    .line(row)
    .tokens.findIndex(({ opens }) => opens && (use.role === "class" || opens.kind === "do"));
  const to = opener < 0 ? placeAt(row + 1, 0) : closerOf(outline, placeAt(row, opener));
  return { from: place, to: to === NOWHERE ? placeAt(outline.fileAt(place).last + 1, 0) : to };
}

const MOST_ANCESTORS = 16;

const ancestries = new WeakMap<Outline, Map<string, Ancestry | undefined>>();

/** Undefined if the outline does not define `name`. */
export function ancestryOf(outline: Outline, name: string): Ancestry | undefined {
  const known = ancestries.get(outline) ?? new Map<string, Ancestry | undefined>();
  ancestries.set(outline, known);
  if (!known.has(name)) known.set(name, findAncestry(outline, name));
  return known.get(name);
}

function findAncestry(outline: Outline, name: string): Ancestry | undefined {
  const bodies: Body[] = [];
  const core: string[] = [];
  const ancestors = new Set([name]);
  let open = false;
  for (const ancestor of ancestors) {
    if (ancestors.size > MOST_ANCESTORS) break;
    const definitions = outline
      .usesOf(ancestor)
      .filter((found) => found.use.role === "class" || recordKind(outline, found));
    if (isCoreType(ancestor)) core.push(ancestor);
    else open ||= definitions.length === 0;
    for (const found of definitions.slice(0, MOST_ANCESTORS)) {
      const body = bodyOf(outline, found);
      bodies.push(body);
      const inherits = outline.token(found.place + 1).text === "<";
      const parents = [
        recordKind(outline, found),
        inherits ? constantAt(outline, found.place + 2) : undefined,
        ...[...outline.usesOf("include"), ...outline.usesOf("extend")]
          .filter(({ use, place }) => use.index === 0 && contains(body, place))
          .map(({ place }) => constantAt(outline, place + 1)),
      ];
      for (const parent of parents) if (parent) ancestors.add(parent);
    }
  }
  if (bodies.length === 0) return undefined;
  const extendsSelf = outline
    .usesOf("extend")
    .filter(({ place }) => outline.token(place + 1).text === "self");
  const extendsItself = [...outline.usesOf("module_function"), ...extendsSelf].some(({ place }) =>
    contains(bodies[0], place),
  );
  const isModule = outline.token(bodies[0].from - 1).text === "module";
  return { bodies, isModule, core, open, extendsItself };
}

const contains = ({ from, to }: Body, place: Place) => from <= place && place < to;

export function belongsTo(ancestry: Ancestry | undefined, place: Place): boolean {
  return ancestry !== undefined && ancestry.bodies.some((body) => contains(body, place));
}

/** The name of the class or module around `place`, looking past `class << self`. */
export function classAround(outline: Outline, place: Place, frame: Frame | null) {
  for (let body = innermost(frame, isClassBody); body; body = innermost(body.parent, isClassBody)) {
    const opener = openerOf(outline, body, place);
    if (opener === NOWHERE) break;
    const name = constantAt(outline, opener + 1);
    if (name) return name;
  }
  return undefined;
}

/** Whether a method is called on its class: after `def self.`, or in `class << self`. */
export function isClassMethod(outline: Outline, { use, place }: LocatedUse): boolean {
  if (use.role === "classMethod") return true;
  const body = innermost(outline.token(place).frame, isClassBody);
  if (body?.parent == null || !isClassBody(body.parent)) return false;
  return outline.token(openerOf(outline, body, place) + 1).text === "<<";
}

/** Whether `private` comes before a method, on its line or alone on a line above it in its class. */
export function isPrivate(
  outline: Outline,
  ancestry: Ancestry,
  { use, place }: LocatedUse,
): boolean {
  if (use.precedingPair === "private def") return true;
  const latest = (stem: string, body: Body) =>
    outline
      .usesOf(stem)
      .filter((mark) => contains(body, mark.place) && mark.place < place)
      .filter((mark) => outline.token(mark.place + 1).role === "break" && mark.use.index === 0)
      .pop()?.place ?? NOWHERE;
  const body = ancestry.bodies.find((candidate) => contains(candidate, place));
  return body !== undefined && latest("private", body) > latest("public", body);
}
