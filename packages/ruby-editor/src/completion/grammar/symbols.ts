import { clauses, keywordRules } from "../../ruby/keywords.ts";
import { COMMANDS } from "../../ruby/scan-word.ts";
import { testHelpersAt } from "../candidates/test-helpers.ts";
import { isList } from "../outline/tokens.ts";
import type { Hypothesis } from "../prediction/hypothesis.ts";
import {
  ASSIGNMENTS,
  awaitsColon,
  BINARY_OPERATORS,
  followsValue,
  isCondition,
  isHeader,
  isUndefined,
  lastCall,
  namesAncestor,
  namesClass,
  namesParameter,
  namesVariable,
  startsIndex,
  takesArgument,
  takesBlock,
} from "./expectations.ts";

const STARTS_VALUE = /^(?:["'[(!]|%[wi].|->)$/;
const COMPARISON = /^(?:[=!]=|[<>]=?|<=>|===|=~)$/;
const OPENER = /[([{]$/;
const CLOSER = /^[)\]}]$/;
const STARTS_ARGUMENT = /^(?:\*\*?|&:?)$/;

export function allowsSymbol(at: Hypothesis, symbol: string): boolean {
  if (at.lineState.expecting === "definition" || namesClass(at) || namesVariable(at)) return false;
  if (namesAncestor(at)) return false;
  if (!followsValue(at)) return startsValue(at, symbol);
  if (symbol === at.lineState.frame?.closer) return true;
  return symbolsAfterNewName(at)?.includes(symbol) ?? continuesValue(at, symbol);
}

function startsValue(at: Hypothesis, symbol: string): boolean {
  const { last } = at;
  const { frame } = at.lineState;
  if (symbol === "|")
    return last === "do" ? frame?.kind === "do" : last === "{" && frame?.kind === "block";
  if (symbol === "&:" && namesParameter(at)) return false;
  if (symbol === frame?.closer) return last === "" || (/^[([{]$/.test(last) && !startsIndex(at));
  if (STARTS_ARGUMENT.test(symbol)) return last === "(" || last === ",";
  return !namesParameter(at) && (STARTS_VALUE.test(symbol) || /^[{/-]$/.test(symbol));
}

/** The few symbols that can follow a name that is being declared. Undefined after anything else. */
function symbolsAfterNewName(at: Hypothesis): string[] | undefined {
  const { last, lexemes } = at;
  const { frame, awaiting } = at.lineState;
  if (frame?.kind === "pipes") return [","];
  if (awaiting === "defBody") return last === ")" ? [] : [last === "self" ? "." : "("];
  if (frame?.outerAwaiting === "defBody") return lexemes.includes("=", -2) ? [","] : [",", "="];
  if (lexemes[0] === "module") return [];
  if (lexemes[0] === "class") return lexemes.length === 2 ? ["<"] : [];
  const isNewVariable = lexemes.length === 1 && /^[@a-z]/.test(last) && isUndefined(at, last);
  return isNewVariable ? ["=", "||=", ",", ...(last[0] === "@" ? [] : ["("])] : undefined;
}

function continuesValue(at: Hypothesis, symbol: string): boolean {
  const { last, lexemes, isSpaced } = at;
  if (ASSIGNMENTS.has(symbol)) return isAssignable(at);
  if (
    symbol === "=>" &&
    lexemes.lastIndexOf("=>") > lexemes.findLastIndex((each) => /^[,{]$/.test(each))
  )
    return false;
  if (symbol === "," && isInGrouping(at)) return false;
  if (symbol === "," || symbol === "=>") {
    return (
      isList(at.lineState.frame) || clauses.has(lexemes[0]) || !(isHeader(at) || isCondition(at))
    );
  }
  if (COMPARISON.test(symbol) && isComparing(lexemes)) return false;
  if (symbol === "?") return isSpaced;
  if (symbol === ":") return isSpaced && lexemes.includes("?");
  if (symbol === "::") return /^[A-Z]/.test(last);
  if (BINARY_OPERATORS.has(symbol) || /^(?:&?\.+|;)$/.test(symbol)) return true;
  if (symbol === "{") return takesBlock(at);
  if (isSpaced) return STARTS_VALUE.test(symbol) && takesArgument(at);
  return symbol === "[" || (symbol === "(" && takesArgument(at));
}

/** The lexeme before the innermost bracket that `lexemes` leave open, if they open one. */
function beforeOpener(lexemes: readonly string[]): string | undefined {
  let depth = 0;
  for (let index = lexemes.length - 1; index >= 0; index--) {
    if (CLOSER.test(lexemes[index])) depth++;
    else if (OPENER.test(lexemes[index]) && depth-- === 0) return lexemes[index - 1] ?? "";
  }
  return undefined;
}

/** Inside parentheses that hold one value, as in `2 * (a + b)`. */
function isInGrouping({ lexemes, lineState }: Hypothesis): boolean {
  const lead = lineState.frame?.kind === "parentheses" ? beforeOpener(lexemes) : undefined;
  return (
    lead !== undefined &&
    lexemes[0] !== "def" &&
    (/^[(=]?$/.test(lead) || BINARY_OPERATORS.has(lead))
  );
}

/** Whether the latest operand is the right side of a comparison, as in `a == b`. */
function isComparing(lexemes: readonly string[]): boolean {
  let depth = 0;
  for (let index = lexemes.length - 1; index >= 0 && depth >= 0; index--) {
    const lexeme = lexemes[index];
    if (CLOSER.test(lexeme)) depth++;
    else if (OPENER.test(lexeme)) depth--;
    else if (depth === 0 && COMPARISON.test(lexeme)) return true;
    else if (depth === 0 && /^(?:&&|\|\||[,?:]|and|or|if|unless)$/.test(lexeme)) break;
  }
  return false;
}

function startsWithCommand({ lexemes, origin, bindingOf }: Hypothesis): boolean {
  const [lead] = lexemes;
  const mayBeOne = (lead === "p" && lexemes.length > 1) || testHelpersAt(origin).has(lead);
  return COMMANDS.has(lead) || (mayBeOne && bindingOf(lead) !== "local");
}

/** An assignment in a condition or an argument is valid, but a beginner means `==`. */
function isAssignable(at: Hypothesis): boolean {
  const { last, lexemes, lineState } = at;
  const isArgument = startsWithCommand(at) || lineState.frame?.kind === "parentheses";
  if (isArgument || isCondition(at) || awaitsColon(at) || lexemes[0] === "for") return false;
  if (last === "]") return /[\w)\]]$/.test(beforeOpener(lexemes.slice(0, -1)) ?? "");
  if (lexemes[lexemes.length - 2] === ".") return /\w$/.test(last) && !lastCall(at)?.core;
  if (/^[A-Z]/.test(last)) return isUndefined(at, last);
  return /^[@$]*[a-z_]\w*$/i.test(last) && !keywordRules.has(last);
}
