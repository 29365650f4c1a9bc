import type { Frame } from "../../ruby/nesting.ts";
import { indexOf, NOWHERE, placeAt, rowOf, type Outline, type Place } from "./outline.ts";
import { endsValue, isBlock, type CodeToken } from "./tokens.ts";

/** The most tokens that one statement or chain is followed for. */
const LONGEST_WALK = 200;

/** Where `frame`, which is open at `from`, was opened. */
export function openerOf(outline: Outline, frame: Frame, from: Place): Place {
  const { first } = outline.fileAt(from);
  for (let row = rowOf(from); row >= first; row--) {
    const { tokens, shallowest } = outline.line(row);
    if (shallowest >= frame.depth) continue;
    for (
      let index = (row === rowOf(from) ? indexOf(from) : tokens.length) - 1;
      index >= 0;
      index--
    ) {
      if (tokens[index].opens?.depth === frame.depth) return placeAt(row, index);
    }
  }
  return NOWHERE;
}

/** Where the construct that opens at `opener` closes. */
export function closerOf(outline: Outline, opener: Place): Place {
  const depth = outline.token(opener).opens?.depth ?? 0;
  const { last } = outline.fileAt(opener);
  for (let row = rowOf(opener); depth > 0 && row <= last; row++) {
    const { tokens, shallowest } = outline.line(row);
    if (shallowest >= depth) continue;
    for (
      let index = row === rowOf(opener) ? indexOf(opener) + 1 : 0;
      index < tokens.length;
      index++
    ) {
      if ((tokens[index].closes?.depth ?? Infinity) <= depth) return placeAt(row, index);
    }
  }
  return NOWHERE;
}

/** The token after `place` and anything that it opens. A leading dot continues the line above. */
export function stepOver(outline: Outline, place: Place): Place {
  const next = outline.next(outline.token(place).opens ? closerOf(outline, place) : place);
  if (outline.token(next).text !== "\n") return next;
  const below = outline.next(next);
  return outline.token(below).role === "dot" ? below : next;
}

/** The last token of the receiver of the dot at `dot`. */
export function receiverEnd(outline: Outline, dot: Place): Place {
  const previous = outline.previous(dot);
  return outline.token(previous).text === "\n" ? outline.previous(previous) : previous;
}

/** Where the chain that ends at `last` starts: the `a` of `a.b(c)[0].map { d }`. */
export function chainStart(outline: Outline, last: Place): Place {
  let at = last;
  for (let left = LONGEST_WALK; left > 0 && at !== NOWHERE; left--) {
    const { closes } = outline.token(at);
    if (closes) at = openerOf(outline, closes, at);
    const token = outline.token(at);
    const previous = outline.previous(at);
    const before = outline.token(previous);
    if (before.role === "dot") at = receiverEnd(outline, previous);
    else if (appliesTo(token, before)) at = previous;
    else return at;
  }
  return NOWHERE;
}

/** Whether `token` opens the arguments, index or block of what ends with `before`. */
export function appliesTo({ opens, spaced }: CodeToken, before: CodeToken): boolean {
  if (!opens || !endsValue(before)) return false;
  return isBlock(opens) || (!spaced && (opens.kind === "parentheses" || opens.kind === "brackets"));
}

/** The first token of the statement, or of the bracketed list, whose last token is `last`. */
export function statementStart(outline: Outline, last: Place): Place {
  let at = last;
  for (let left = LONGEST_WALK; left > 0 && at !== NOWHERE; left--) {
    const { closes } = outline.token(at);
    if (closes) at = openerOf(outline, closes, at);
    const isDot = outline.token(at).role === "dot";
    const previous = isDot ? receiverEnd(outline, at) : outline.previous(at);
    const before = outline.token(previous);
    const endsHead = before.closes?.kind === "pipes" || (before.closes && before.text === "=");
    if (before.role === "break" || before.opens || endsHead) return at;
    at = previous;
  }
  return NOWHERE;
}

/** The start of each comma-separated item from `first` on, up to a closer, a break or `stop`. */
export function itemStarts(outline: Outline, first: Place, stop: Place = Infinity): Place[] {
  const starts: Place[] = [];
  let startsItem = true;
  let at = first;
  for (let left = LONGEST_WALK; left > 0 && at < stop; left--, at = stepOver(outline, at)) {
    const { role, closes, text } = outline.token(at);
    if (role === "break" || role === "modifier" || closes) break;
    if (startsItem) starts.push(at);
    startsItem = text === "," && role === "punctuation";
  }
  return starts;
}

/** Whether `token` starts the argument of a call without parentheses, as in `line.split ","`. */
export function startsArgument({ kind, role, spaced, opens }: CodeToken): boolean {
  if (!spaced || isBlock(opens) || kind === "keyword" || kind === "operator") return false;
  return role === "open" || role === "name" || role === "simple";
}

/** Whether `place` is among the arguments of a call without parentheses, which a `do` there would go to. */
export function isCommandArgument(outline: Outline, place: Place): boolean {
  for (let at = place - 1; rowOf(at) === rowOf(place) && indexOf(at) > 0; at--) {
    const { closes, opens, role } = outline.token(at);
    if (opens || role === "break" || role === "modifier") return false;
    if (closes) at = openerOf(outline, closes, at);
    const token = outline.token(at);
    const callee = outline.token(at - 1).role;
    if (
      (callee === "name" || callee === "call") &&
      (startsArgument(token) || token.role === "label")
    )
      return true;
  }
  return false;
}
