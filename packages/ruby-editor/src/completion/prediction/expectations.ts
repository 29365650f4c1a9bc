// What the end of a hypothesis is waiting for.
import { signatureOf, type Signature } from "../inference/signature.ts";
import type { Hypothesis } from "./hypothesis.ts";

const setOf = (words: string) => new Set(words.split(" "));

export const ASSIGNMENTS = setOf("= += -= *= /= %= ||= &&=");
export const BINARY_OPERATORS = setOf("== != < > <= >= <=> === =~ && || + - * / % ** << >> => ?");
const MEMBER_ACCESS = setOf(". &. :: &:");

export const followsValue = ({ lineState: { expecting } }: Hypothesis): boolean =>
  expecting !== "value" && expecting !== "optionalValue";

export const namesMember = ({ last, lineState }: Hypothesis): boolean =>
  MEMBER_ACCESS.has(last) && !lineState.frame?.literal && lineState.expecting !== "definition";

export function namesParameter({ lineState, last, lexemes }: Hypothesis): boolean {
  const { frame, awaiting } = lineState;
  if (awaiting === "defBody") return last !== ")";
  const isLambdaList = frame?.kind === "parentheses" && frame.outerAwaiting === "lambdaBody";
  const isList = frame?.kind === "pipes" || lexemes[0] === "def" || isLambdaList;
  return isList && /^[(|,*&]+$/.test(last);
}

/** Whether the next word is the name of a new method or parameter. */
export const namesSomethingNew = (at: Hypothesis): boolean =>
  at.lineState.expecting === "definition" || namesParameter(at);

/** The method whose name or `)` the hypothesis ends with, going by its name alone. */
export function lastCall({ lexemes, origin }: Hypothesis): Signature | undefined {
  let index = lexemes.length - 1;
  for (let depth = 0; index > 0 && (depth > 0 || lexemes[index] === ")"); index--) {
    if (lexemes[index] === ")") depth++;
    if (lexemes[index] === "(") depth--;
  }
  const receiver = MEMBER_ACCESS.has(lexemes[index - 1]) ? undefined : null;
  const isOnClass = receiver === undefined && /^[A-Z][a-z]/.test(lexemes[index - 2]);
  return isOnClass ? undefined : signatureOf(origin.outline, { receiver, name: lexemes[index] });
}
