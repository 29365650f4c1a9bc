// What the end of a hypothesis is waiting for.
import { keywordRules } from "../../ruby/keywords.ts";
import { signatureOf, type Signature } from "../inference/signature.ts";
import type { Hypothesis } from "../prediction/hypothesis.ts";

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

export const namesClass = ({ lexemes, last }: Hypothesis): boolean =>
  lexemes.length === 1 && (last === "class" || last === "module");

/** After `class Cat <`, `include` or `extend`. */
export const namesAncestor = ({ lexemes, last }: Hypothesis): boolean =>
  lexemes.length === 1
    ? last === "include" || last === "extend"
    : lexemes[0] === "class" && last === "<";

/** After `for`, or the `=>` of a `rescue`. */
export const namesVariable = ({ lexemes, last }: Hypothesis): boolean =>
  last === "for" || (lexemes[0] === "rescue" && last === "=>");

const HEADERS = setOf("def class module if elsif else unless while until for case when rescue");
const CONDITIONALS = setOf("if elsif unless while until");

/** Whether the line opens or divides a construct. */
export const isHeader = ({ lexemes }: Hypothesis): boolean => HEADERS.has(lexemes[0]);

export const isCondition = ({ lexemes }: Hypothesis): boolean =>
  lexemes.some((each) => CONDITIONALS.has(each));

/** Between the `?` and the `:` of a choice. */
export const awaitsColon = ({ lexemes }: Hypothesis): boolean =>
  lexemes.lastIndexOf("?") > lexemes.lastIndexOf(":");

/** Whether the hypothesis ends as `cat[` does. */
export const startsIndex = ({ origin, text, last }: Hypothesis): boolean =>
  last === "[" && /^[\w)\]]/.test((origin.textBefore + text).slice(-2));

/** A name that nothing defines can only be assigned, or be a method that is yet to be written. */
export function isUndefined({ lexemes, bindingOf }: Hypothesis, word: string): boolean {
  if (/^[\d:]|:$/.test(word) || keywordRules.has(word)) return false;
  const isInBlock = lexemes.lastIndexOf("|") > lexemes.lastIndexOf("}");
  return bindingOf(word) === "unknown" && !(isInBlock && lexemes.includes(word));
}

export function endsWithCall({
  lineState: { expecting },
  last,
  lexemes,
  bindingOf,
}: Hypothesis): boolean {
  if (expecting === "argument") return true;
  const isFirstMention = lexemes.indexOf(last) === lexemes.length - 1;
  const isName = expecting === "operatorOrArgument" && /^[a-z]/.test(last);
  return isName && isFirstMention && bindingOf(last) !== "local";
}

export const takesArgument = (at: Hypothesis): boolean =>
  endsWithCall(at) && lastCall(at)?.parameters !== "";

export function takesBlock(at: Hypothesis): boolean {
  if (at.last !== ")" && !endsWithCall(at)) return false;
  const core = lastCall(at)?.core;
  if (core) return core.block !== "" || core.resultWithBlock !== "";
  // Of a method that is not known, only a typed `d` or its name can tell.
  return at.prefix !== "" || at.lexemes.some((each) => /^(?:new|open|each\w*)$/.test(each));
}
