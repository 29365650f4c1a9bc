import { toClassName } from "../candidates/inflections.ts";
import { coreConstants } from "../core/core-table.ts";
import { methodAround } from "../inference/parameters.ts";
import { placeAt, rowOf } from "../outline/outline.ts";
import { closerOf } from "../outline/walk.ts";
import { propose, type Idiom } from "./idiom.ts";

/** `@name = name` for the first parameter of `initialize` that is not used yet. */
export const initializeBody: Idiom = ({ context }) => {
  const { outline, place, before, slot } = context;
  if (slot !== "statement" || before.frame?.kind !== "def") return [];
  const method = methodAround(outline, place, before.frame);
  if (method?.use.stem !== "initialize") return [];
  const row = rowOf(method.place);
  const end = Math.max(place, closerOf(outline, method.place - 1));
  const isUsed = (name: string) =>
    outline
      .usesOf(name)
      .some((use) => use.place !== place && use.place >= placeAt(row + 1, 0) && use.place < end);
  const assignments = outline
    .line(row)
    .uses.filter(({ role, stem }) => role === "parameter" && !isUsed(stem))
    .map(({ stem }) => `@${stem} = ${stem}`);
  return propose(context, assignments, 1).slice(0, 1);
};

/** `Raindrops` after `class` in raindrops.rb. */
export const classFromFileName: Idiom = ({ context }) => {
  const { path, outline, place, previous } = context;
  if (previous.opens?.kind !== "class" && previous.opens?.kind !== "module") return [];
  const name = toClassName(path.replace(/^.*\/|\.\w+$/g, ""));
  const isDefined = outline
    .usesOf(name)
    .some((found) => found.use.role === "class" && found.place !== place);
  return name && !isDefined ? propose(context, [name], 0.9) : [];
};

const ERROR_NAME = /(?:Error|Exception)$/;
const COMMON_ERRORS = [
  "ArgumentError",
  "StandardError",
  "ZeroDivisionError",
  "TypeError",
  "RuntimeError",
];
const BEFORE_ERROR_CLASS =
  /(?:^\s*rescue(?: [\w:]+,)*|\b(raise)|_raises\(?|_error\(?|class \w+Error <) ?$/;

/** After `rescue` or `raise`: the file's own error classes, then Ruby's. */
export const errorClasses: Idiom = ({ context }) => {
  const { outline, textBefore, typed, slot, place } = context;
  const match = slot === "text" ? null : BEFORE_ERROR_CLASS.exec(textBefore);
  if (!match) return [];
  const own = outline
    .usesOf("class")
    .filter(
      (found) => found.place + 3 !== place && ERROR_NAME.test(outline.token(found.place + 3).text),
    )
    .map((found) => outline.token(found.place + 1).text);
  const rare = typed
    ? [...coreConstants("Object.").keys()].filter((name) => ERROR_NAME.test(name))
    : [];
  const first = textBefore.endsWith("< ") ? ["StandardError"] : [];
  const isRaise = match[1] !== undefined;
  return propose(context, [...first, ...own, ...COMMON_ERRORS, ...rare], 0.3, isRaise ? 1 : 2);
};
