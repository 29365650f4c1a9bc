import { CLASS_BODY, coreMethods, everydayMethods, type CoreMethod } from "../core/core-table.ts";
import { rowOf, type LocatedUse, type Outline } from "../outline/outline.ts";
import { closerOf } from "../outline/walk.ts";
import { coreMethodOf, definitionOf } from "./calls.ts";
import type { Call } from "./inferrer.ts";

/** The method that a call reaches: the user's own, or else Ruby's. */
export interface Signature {
  /** As written, without parentheses: `name, age = 0` or `width, [padding]`. */
  readonly parameters: string;
  readonly definition?: LocatedUse;
  readonly core?: CoreMethod;
}

export function signatureOf(
  outline: Outline,
  call: Pick<Call, "receiver" | "name">,
): Signature | undefined {
  const { receiver, name } = call;
  const definition = name !== "new" || receiver ? definitionOf(outline, call) : undefined;
  if (definition) return { parameters: parametersOf(outline, definition), definition };
  const inClassBody = receiver === null ? coreMethods(CLASS_BODY).get(name) : undefined;
  const core =
    receiver === undefined
      ? everydayMethods().get(name)
      : (coreMethodOf(outline, call) ?? inClassBody);
  return core && { parameters: core.parameters, core };
}

function parametersOf(outline: Outline, { use, place }: LocatedUse): string {
  const list = outline.token(place + 1);
  if (use.role === "attribute" || list.role === "break" || list.text === "=") return "";
  const { text } = outline.line(rowOf(place)).syntax;
  if (!list.opens) return text.slice(list.from).replace(/\s*[;#].*/, "");
  const closer = closerOf(outline, place + 1);
  if (rowOf(closer) !== rowOf(place)) return `${text.slice(list.from + 1)}…`;
  return text.slice(list.from + 1, outline.token(closer).from);
}

/** Whether the first parameter has no default, as `name` and `name:` have none. */
export const needsArgument = ({ parameters, core }: Signature): boolean =>
  !core?.result && /^\s*\w[\w ]*:?\s*(?:,|$)/.test(parameters);
