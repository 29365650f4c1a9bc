import type { EditorState } from "../commands/state.ts";
import { everydayMethods, type CoreMethod } from "./core/core-table.ts";
import { asReceiver, describeType, readType } from "./core/ruby-type.ts";
import { coreMethodOf, definitionOf } from "./inference/calls.ts";
import { createInferrer } from "./inference/expression.ts";
import type { Call } from "./inference/inferrer.ts";
import {
  NOWHERE,
  Outline,
  placeAt,
  rowOf,
  type LocatedUse,
  type Place,
} from "./outline/outline.ts";
import { closerOf, openerOf } from "./outline/walk.ts";

/** The most tokens before the caret that are searched for the call. */
const MAX_TOKENS_BACK = 60;

function coreSignature(method: CoreMethod, { receiver }: Call): string {
  const { name, parameters, block } = method;
  const notation = (block && method.resultWithBlock) || method.result || method.resultWithArguments;
  const self = receiver ? asReceiver(receiver) : undefined;
  const result = readType(notation, (variable) =>
    variable === "self" ? self : self?.parts[Number(variable.slice(1))],
  );
  return (
    name +
    (parameters && `(${parameters})`) +
    (block && ` { ${block.trim() && `|${block}| `}… }`) +
    (result ? ` → ${describeType(result)}` : "")
  );
}

/** The parameters as the file's own `def` spells them. */
function ownSignature(
  { document }: EditorState,
  outline: Outline,
  name: string,
  { use, place }: LocatedUse,
) {
  const list = outline.token(place + 1);
  if (use.role === "attribute" || list.role === "break" || list.text === "=") return name;
  const text = document.line(rowOf(place)).slice(list.from);
  if (!list.opens) return `${name}(${text.replace(/\s*[;#].*/, "")})`;
  const closer = closerOf(outline, place + 1);
  const onLine = rowOf(closer) === rowOf(place);
  return name + (onLine ? text.slice(0, outline.token(closer).from - list.from + 1) : `${text}…)`);
}

function signatureAt(state: EditorState, outline: Outline, place: Place): string | undefined {
  const { call } = createInferrer(outline).chainEndingAt(place);
  if (call?.place !== place) return undefined;
  const definition = definitionOf(outline, call);
  if (definition && (call.name !== "new" || call.receiver))
    return ownSignature(state, outline, call.name, definition);
  const method =
    call.receiver === undefined ? everydayMethods().get(call.name) : coreMethodOf(outline, call);
  return method && coreSignature(method, call);
}

/** The signature of the call whose name or arguments are being typed, such as `split([separator]) → Array of String`. */
export function hintFor(state: EditorState): string | undefined {
  const { document, syntax, selection, options } = state;
  if (options.language === "text" || syntax.tokenBefore(selection.head)?.kind === "comment")
    return undefined;
  const { row, column } = document.positionAt(selection.head);
  const outline = new Outline(state, row);
  const written = outline.line(row).tokens.filter(({ from }) => from < column).length;
  let follower: Place = NOWHERE;
  let at = outline.previous(placeAt(row, written));
  for (let left = MAX_TOKENS_BACK; left > 0 && at !== NOWHERE; left--) {
    const { role, closes } = outline.token(at);
    if (role === "break" || role === "modifier") break;
    if (closes) at = openerOf(outline, closes, at);
    else if (role === "call" || role === "name") {
      const next = outline.token(follower);
      const isOpen = next.opens && !outline.token(closerOf(outline, follower)).closes;
      const encloses =
        next.opens && (isOpen || closerOf(outline, follower) >= placeAt(row, written));
      const takesArguments = next.spaced && next.kind !== "operator" && next.role !== "dot";
      const signature =
        (follower === NOWHERE || encloses || takesArguments) && signatureAt(state, outline, at);
      if (signature) return signature;
    }
    follower = at;
    at = outline.previous(at);
  }
  return undefined;
}
