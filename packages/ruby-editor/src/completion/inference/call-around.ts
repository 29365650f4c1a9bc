import type { Caret } from "../context.ts";
import { NOWHERE, placeAt, type Outline, type Place } from "../outline/outline.ts";
import { closerOf, openerOf } from "../outline/walk.ts";
import { createInferrer } from "./expression.ts";
import type { Call } from "./inferrer.ts";
import { signatureOf, type Signature } from "./signature.ts";

export interface ResolvedCall {
  readonly call: Call;
  readonly signature: Signature;
}

/** The most tokens before the caret that are searched for the call. */
const MAX_TOKENS_BACK = 60;

/** The call whose name is at `place`, if its method is known. */
export function callAt(outline: Outline, place: Place): ResolvedCall | undefined {
  const { call } = createInferrer(outline).chainEndingAt(place);
  const signature = call?.place === place && signatureOf(outline, call);
  return signature ? { call, signature } : undefined;
}

/** The innermost known call whose name or arguments the caret is in. */
export function callAround({ outline, row, column }: Caret): ResolvedCall | undefined {
  const caret = placeAt(row, outline.line(row).tokens.filter(({ from }) => from < column).length);
  let following: Place = NOWHERE;
  let at = outline.previous(caret);
  for (let left = MAX_TOKENS_BACK; left > 0 && at !== NOWHERE; left--) {
    const { role, closes } = outline.token(at);
    if (role === "break" || role === "modifier") break;
    if (closes) at = openerOf(outline, closes, at);
    else if ((role === "call" || role === "name") && reaches(outline, following, caret)) {
      const found = callAt(outline, at);
      if (found) return found;
    }
    following = at;
    at = outline.previous(at);
  }
  return undefined;
}

/** Whether a call goes on as far as the caret, given the token that follows its name. */
function reaches(outline: Outline, following: Place, caret: Place): boolean {
  if (following === NOWHERE) return true;
  const { opens, spaced, kind, role } = outline.token(following);
  if (spaced && kind !== "operator" && role !== "dot") return true;
  if (!opens) return false;
  const closer = closerOf(outline, following);
  return closer === NOWHERE || closer >= caret;
}
