import { commonType, rubyType } from "../core/ruby-type.ts";
import type { Place } from "../outline/outline.ts";
import { closerOf, itemStarts, statementStart, stepOver } from "../outline/walk.ts";
import type { MaybeType, TypeInferrer } from "./inferrer.ts";

/** The items of a list that are looked at to tell what it holds. */
const SAMPLED_ITEMS = 4;

const WORDS: Record<string, string | undefined> = {
  nil: "NilClass",
  true: "Boolean",
  false: "Boolean",
  __FILE__: "String",
};

/** The type of the literal or bracketed expression at `start`. */
export function literalType(inferrer: TypeInferrer, start: Place): MaybeType {
  const { outline } = inferrer;
  const { kind, text, opens } = outline.token(start);
  const items = () => itemStarts(outline, outline.next(start)).slice(0, SAMPLED_ITEMS);
  if (opens?.kind === "parentheses") return inferrer.expression(outline.next(start));
  if (opens?.kind === "words")
    return rubyType("Array", rubyType(kind === "symbol" ? "Symbol" : "String"));
  if (opens?.kind === "brackets") {
    const types = items().map(inferrer.expression);
    const shared = commonType(types);
    return shared || types.length !== 2 ? rubyType("Array", shared) : rubyType("Tuple", ...types);
  }
  if (opens?.kind === "hash") {
    const pairs = items().map((item) => pairTypes(inferrer, item));
    return rubyType("Hash", ...[0, 1].map((side) => commonType(pairs.map((pair) => pair[side]))));
  }
  if (kind === "number") {
    if (/[ri]$/.test(text)) return rubyType(text.endsWith("r") ? "Rational" : "Complex");
    return rubyType(/^[\d_]+[.eE]/.test(text) ? "Float" : "Integer");
  }
  if (kind === "string") return rubyType("String");
  if (kind === "symbol") return rubyType("Symbol");
  if (kind === "regexp") return rubyType("Regexp");
  if (text === "->") return rubyType("Proc");
  const word = kind === "keyword" ? WORDS[text] : undefined;
  return word ? rubyType(word) : undefined;
}

function pairTypes(inferrer: TypeInferrer, item: Place): MaybeType[] {
  const { outline } = inferrer;
  const after = stepOver(outline, item);
  if (outline.token(item).role === "label") return [rubyType("Symbol"), inferrer.expression(after)];
  if (outline.token(after).text !== "=>") return [];
  return [inferrer.expression(item), inferrer.expression(outline.next(after))];
}

/** The type of the last statement of the block or method that opens at `opener`. */
export function bodyType(inferrer: TypeInferrer, opener: Place): MaybeType {
  const { outline } = inferrer;
  const closer = closerOf(outline, opener);
  if (outline.token(closer).text === "=") return inferrer.expression(outline.next(closer));
  let last = outline.previous(closer);
  if (outline.token(last).role === "break") last = outline.previous(last);
  if (last <= opener) return undefined;
  const type = inferrer.expression(statementStart(outline, last));
  return type?.name === "NilClass" ? undefined : type;
}
