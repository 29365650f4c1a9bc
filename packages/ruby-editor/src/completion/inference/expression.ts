import { commonType, isNumber, rubyType } from "../core/ruby-type.ts";
import { NOWHERE, type Outline, type Place } from "../outline/outline.ts";
import { isBlock, type CodeToken } from "../outline/tokens.ts";
import { isAssignment } from "../outline/uses.ts";
import { appliesTo, chainStart, itemStarts, startsArgument, stepOver } from "../outline/walk.ts";
import { resultOf } from "./calls.ts";
import type { Call, Chain, MaybeType, TypeInferrer } from "./inferrer.ts";
import { literalType } from "./literals.ts";
import { constantType, localDeclarations, localType, selfType, variableType } from "./variables.ts";

/** Limits on the chains that one inferrer reads and on their nesting. They also end `a = b; b = a`. */
const MAX_STEPS = 120;
const MAX_DEPTH = 12;

const COMPARISON = /^(?:[=!<>]=|===|[<>]|!~)$/;
const UNKNOWN: Chain = { type: undefined, next: NOWHERE };

export function createInferrer(outline: Outline): TypeInferrer {
  let stepsLeft = MAX_STEPS;
  let depth = 0;
  const inferrer: TypeInferrer = {
    outline,
    expression,
    chainEndingAt: (last) => chain(chainStart(outline, last), last),
  };

  function expression(start: Place): MaybeType {
    let { type, next } = chain(start);
    for (let token = outline.token(next); token.kind === "operator"; token = outline.token(next)) {
      if (token.closes || token.text === ":" || token.text === "=>") break;
      const right = chain(outline.next(next));
      if (token.text === "?") return right.type?.name === "NilClass" ? undefined : right.type;
      type = combine(type, token, right.type);
      next = right.next;
    }
    return type;
  }

  function chain(start: Place, last: Place = Infinity): Chain {
    if (start === NOWHERE || depth >= MAX_DEPTH || stepsLeft-- <= 0) return UNKNOWN;
    depth++;
    let read = head(start, last);
    while (read.next !== NOWHERE && read.next <= last) {
      const token = outline.token(read.next);
      if (token.role === "dot") read = member(read.type, outline.next(read.next), last);
      else if (token.opens?.kind === "brackets" && !token.spaced) read = index(read);
      else break;
    }
    depth--;
    return read;
  }

  function head(start: Place, last: Place): Chain {
    const token = outline.token(start);
    const { kind, role, text } = token;
    if (role === "break" || token.closes) return { type: undefined, next: start };
    if (text === "-" || text === "+" || text === "return") return chain(outline.next(start), last);
    if (text === "!") return { ...chain(outline.next(start), last), type: rubyType("Boolean") };
    const isCalled = outline.token(start + 1).text === "(" && !outline.token(start + 1).spaced;
    if (isCalled && (role === "name" || kind === "constant")) return call(null, start, last);
    const next = stepOver(outline, start);
    if (role === "name") {
      const declarations = localDeclarations(outline, text, start);
      const isLocal = declarations.length > 0 || text === "it" || text === "_1";
      if (!isLocal) return call(null, start, last);
      return { type: localType(inferrer, declarations, start), next };
    }
    if (kind === "variable") return { type: variableType(inferrer, text, start), next };
    if (kind === "constant") return { type: constantType(inferrer, "Object.", text), next };
    if (text === "self") return { type: selfType(outline, start, token.frame), next };
    return { type: literalType(inferrer, start), next };
  }

  function member(receiver: MaybeType, name: Place, last: Place): Chain {
    const { kind, role, text } = outline.token(name);
    if (role === "call") return call(receiver, name, last);
    if (kind !== "constant") return UNKNOWN;
    return {
      type: constantType(inferrer, receiver?.name ?? "", text),
      next: stepOver(outline, name),
    };
  }

  function call(receiver: Call["receiver"], place: Place, last: Place): Chain {
    const named = outline.token(place);
    let next = stepOver(outline, place);
    let argument: Place | undefined;
    let block: Place | undefined;
    const after = outline.token(next);
    if (next <= last && after.opens?.kind === "parentheses" && appliesTo(after, named)) {
      if (!outline.token(outline.next(next)).closes) argument = outline.next(next);
      next = stepOver(outline, next);
    } else if (next <= last && startsArgument(after)) argument = next;
    if (next <= last && isBlock(outline.token(next).opens)) {
      block = next;
      next = stepOver(outline, next);
    }
    const buildsSelf = receiver === null && named.text === "new";
    const made: Call = {
      receiver: buildsSelf ? selfType(outline, place, named.frame) : receiver,
      name: named.text,
      place,
      argument,
      block,
    };
    return { type: resultOf(inferrer, made), next, call: made };
  }

  function index({ type, next: opener }: Chain): Chain {
    const next = stepOver(outline, opener);
    const items = itemStarts(outline, outline.next(opener));
    if (type?.name === "Array" || type?.name === "Tuple") {
      if (items.length > 1 || holdsRange(outline, items[0])) return { type, next };
      const nth = type.name === "Tuple" && /^\d$/.exec(outline.token(items[0]).text);
      if (nth) return { type: type.parts[Number(nth[0])], next };
    }
    const indexing = { receiver: type, name: "[]", place: opener, argument: items[0] };
    return { type: resultOf(inferrer, indexing), next };
  }

  return inferrer;
}

function holdsRange(outline: Outline, start: Place = NOWHERE): boolean {
  for (let at = start, left = 16; left > 0; at = stepOver(outline, at), left--) {
    const { text, closes, role } = outline.token(at);
    if (closes || role === "break") return false;
    if (text === ".." || text === "...") return true;
  }
  return false;
}

/** Operators are read left to right, which is close enough: a comparison or range stays one. */
function combine(left: MaybeType, operator: CodeToken, right: MaybeType): MaybeType {
  const { text } = operator;
  if (text === ".." || text === "...") return rubyType("Range", left ?? right);
  if (COMPARISON.test(text)) return rubyType("Boolean");
  if (text === "=" || text === "&&") return right;
  if (text === "||" || isAssignment(operator))
    return left?.name === "NilClass" ? right : (left ?? right);
  if (text === "<=>" || text === "=~") return rubyType("Integer");
  if (isNumber(left)) {
    if (left?.name === "Float" || right?.name === "Float") return rubyType("Float");
    return commonType([left, right ?? rubyType("Numeric")]);
  }
  if (text === "-" && (left?.name === "Time" || left?.name === "Date")) {
    return isNumber(right) ? left : rubyType("Numeric");
  }
  if (left) return left.name.endsWith(".") ? undefined : left;
  if (text === "<<" || text === "*" || text === "%") return undefined;
  return isNumber(right) ? commonType([right, rubyType("Float")]) : right;
}
