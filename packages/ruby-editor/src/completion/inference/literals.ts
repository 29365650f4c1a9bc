import { commonType, rubyType } from "../core/ruby-type.ts";
import type { Place } from "../outline/outline.ts";
import { closerOf, itemStarts, statementStart, stepOver } from "../outline/walk.ts";
import type { MaybeType, Reader } from "./reader.ts";

/** The items of a list that are looked at to tell what it holds. */
const SAMPLED_ITEMS = 4;

const WORDS: Record<string, string | undefined> = {
  nil: "NilClass",
  true: "Boolean",
  false: "Boolean",
  __FILE__: "String",
};

/** The type of the literal or bracketed expression at `start`. */
export function literalType(reader: Reader, start: Place): MaybeType {
  const { outline } = reader;
  const { kind, text, opens } = outline.piece(start);
  const items = () => itemStarts(outline, outline.next(start)).slice(0, SAMPLED_ITEMS);
  if (opens?.kind === "parentheses") return reader.expression(outline.next(start));
  if (opens?.kind === "words")
    return rubyType("Array", rubyType(kind === "symbol" ? "Symbol" : "String"));
  if (opens?.kind === "brackets") {
    const types = items().map(reader.expression);
    const shared = commonType(types);
    return shared || types.length !== 2 ? rubyType("Array", shared) : rubyType("Tuple", ...types);
  }
  if (opens?.kind === "hash") {
    const pairs = items().map((item) => pairTypes(reader, item));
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

function pairTypes(reader: Reader, item: Place): MaybeType[] {
  const { outline } = reader;
  const after = stepOver(outline, item);
  if (outline.piece(item).role === "label") return [rubyType("Symbol"), reader.expression(after)];
  if (outline.piece(after).text !== "=>") return [];
  return [reader.expression(item), reader.expression(outline.next(after))];
}

/** The type of the last statement of the block or method that opens at `opener`. */
export function bodyType(reader: Reader, opener: Place): MaybeType {
  const { outline } = reader;
  const closer = closerOf(outline, opener);
  if (outline.piece(closer).text === "=") return reader.expression(outline.next(closer));
  let last = outline.previous(closer);
  if (outline.piece(last).role === "break") last = outline.previous(last);
  if (last <= opener) return undefined;
  const type = reader.expression(statementStart(outline, last));
  return type?.name === "NilClass" ? undefined : type;
}
