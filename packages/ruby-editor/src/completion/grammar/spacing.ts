import { receiverAt } from "../candidates/receiver.ts";
import { testHelpersAt } from "../candidates/test-helpers.ts";
import { needsArgument, signatureOf } from "../inference/signature.ts";
import type { Hypothesis } from "../prediction/hypothesis.ts";
import { ASSIGNMENTS, BINARY_OPERATORS, namesMember, namesSomethingNew } from "./expectations.ts";

/** Keywords, and the methods that are called without parentheses. */
const FOLLOWED_BY_SPACE = new Set(
  `def class module if unless elsif while until case when in for then and or not return alias
   puts print p pp warn raise require require_relative attr_reader attr_writer attr_accessor
   include extend`.split(/\s+/),
);

/** Whether a space belongs after `lexeme`, written at `at`. */
function needsSpace(at: Hypothesis, lexeme: string): boolean {
  const { frame, expecting } = at.lineState;
  if (frame?.literal || namesMember(at)) return false;
  if (/\w:$/.test(lexeme)) return true;
  if (namesSomethingNew(at)) return false;
  if (FOLLOWED_BY_SPACE.has(lexeme)) return at.bindingOf(lexeme) !== "local";
  const isInfix = at.isSpaced && expecting !== "value" && !FOLLOWED_BY_SPACE.has(at.last);
  return isInfix && (ASSIGNMENTS.has(lexeme) || BINARY_OPERATORS.has(lexeme));
}

/** Whether `name`, written at `at`, calls a method that must be given an argument. */
function needsParentheses(at: Hypothesis, name: string): boolean {
  if (at.lineState.frame?.literal || namesSomethingNew(at) || at.last === "&:") return false;
  if (!/^[a-z_]/.test(name)) return false;
  const context = namesMember(at) ? at.context : null;
  if (!context && ["local", "unknown"].includes(at.bindingOf(name))) return false;
  const receiver = context && receiverAt(context).type;
  const signature = signatureOf(at.origin.outline, { receiver, name });
  return signature !== undefined && needsArgument(signature);
}

/** The space or `(` that has to follow `lexeme`, if one has to. */
export function suffixFor(at: Hypothesis, lexeme: string): string {
  if (needsSpace(at, lexeme)) return " ";
  if (needsParentheses(at, lexeme)) return "(";
  const isBareCall =
    at.prefix !== "" && (at.origin.slot === "statement" || at.origin.slot === "value");
  return (isBareCall && testHelpersAt(at.origin).get(lexeme)) || "";
}
