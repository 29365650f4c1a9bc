import { isNameStartCode, matchEnd, wordEnd } from "./characters.ts";
import { keywordRules } from "./keywords.ts";
import type { Scanner } from "./scanner.ts";

/** Calls that look like locals when they have no arguments or no parentheses. */
export const COMMANDS = new Set(
  `puts print pp printf gets require require_relative raise loop lambda proc rand sleep exit
   attr_reader attr_writer attr_accessor include extend private protected public`.split(/\s+/),
);

/** Keywords that start a line far more often than they follow a dot left on the line above. */
const STRUCTURAL = /^(?:end|def|if|unless|else|elsif|when|while|until|case|rescue|ensure)$/;

/** What can only be an argument after a name and a space: `greet "Ada"`, `sleep 1`, `p :a`. */
const ARGUMENT = / +(?:["'@$\dA-Z]|:[\w"])/y;

const OPERATOR_METHOD = /\[\]=?|\*\*|<=>|===?|=~|![=~@]?|<<|>>|[<>]=?|[+\-~]@?|[*/%&|^`]/y;

/** The end of the name at `from`, with its `?` or `!` unless that begins `!=`. */
export function nameEnd(text: string, from: number): number {
  const end = wordEnd(text, from);
  const code = text.charCodeAt(end);
  if (code !== 63 /* ? */ && code !== 33 /* ! */) return end;
  return assignsAt(text, end + 1) && text[end + 2] !== "=" ? end : end + 1;
}

/** Whether an `=` is at `at` that does not begin `=>` or `=~`. */
function assignsAt(text: string, at: number): boolean {
  return text[at] === "=" && text[at + 1] !== ">" && text[at + 1] !== "~";
}

export function operatorMethodEnd(text: string, from: number): number {
  return matchEnd(OPERATOR_METHOD, text, from);
}

export function scanWord(scanner: Scanner, first: number): void {
  const { text, at, expecting } = scanner;
  const to = nameEnd(text, at);
  if (expecting === "definition" || expecting === "methodName") return scanDefinedName(scanner, to);

  const next = text.charCodeAt(to);
  const word = text.slice(at, to);
  const constant = first <= 90 || (first >= 128 && word[0] !== word[0].toLowerCase());
  if (expecting === "call" && (scanner.tokens.length > 0 || !STRUCTURAL.test(word))) {
    if (constant && next !== 40 /* ( */) scanner.emit("constant", "simple", to, "operator");
    else scanner.emit("method", "call", to, "argument");
    return;
  }
  if (expecting === "call") scanner.expecting = "value";
  if (next === 58 /* : */ && text[to + 1] !== ":" && !followsTernary(scanner)) {
    return scanner.emitInfix("symbol", "label", to + 1);
  }
  const rule = keywordRules.get(word);
  if (rule) return rule(scanner, to, word);
  if (constant) return scanner.emit("constant", "simple", to, "operatorOrArgument");

  const last = text.charCodeAt(to - 1);
  const called =
    next === 40 /* ( */ ||
    last === 63 /* ? */ ||
    last === 33 /* ! */ ||
    COMMANDS.has(word) ||
    (next === 32 && matchEnd(ARGUMENT, text, to) >= 0);
  if (called) scanner.emit("method", "name", to, "argument");
  else scanner.emit("plain", "name", to, "operatorOrArgument");
}

/** In `a ? b: c` the colon belongs to the `?`. */
function followsTernary({ text, tokens }: Scanner): boolean {
  const previous = tokens[tokens.length - 1];
  return previous?.kind === "operator" && text[previous.from] === "?";
}

/** A name after `def`, `alias` or `undef`, where keywords and setters are names too. */
function scanDefinedName(scanner: Scanner, end: number): void {
  const { text, at } = scanner;
  if (scanner.expecting === "definition" && text[end] === ".") {
    const receiver = text.slice(at, end);
    if (receiver === "self") scanner.take("keyword", "simple", end);
    else if (/^[A-Z]/.test(receiver)) scanner.take("constant", "simple", end);
    else scanner.take("plain", "name", end);
    scanner.take("plain", "dot", end + 1);
    return;
  }
  takeMethodName(scanner, assignsAt(text, end) ? end + 1 : end);
}

/** Takes the name that `def`, `alias`, `undef` or a dot is waiting for. */
export function takeMethodName(scanner: Scanner, to: number): void {
  if (scanner.expecting === "call") return scanner.emit("method", "call", to, "argument");
  if (scanner.expecting === "definition") {
    scanner.emit("method", "definition", to, "operator");
    scanner.awaiting = "defBody";
    return;
  }
  const more = scanner.awaiting === "aliasTarget";
  scanner.emit("method", "name", to, more ? "methodName" : "operator");
  scanner.awaiting = "nothing";
}

const SPECIAL_GLOBAL = /\$(?:-\w|[~*$?!@/\\;,.=:<>"&`'+])/y;

/** `@name`, `@@name`, `$name` and `$!`, also while only the sigil is typed. */
export function variableEnd(text: string, from: number): number {
  if (text[from] === "@") return wordEnd(text, text[from + 1] === "@" ? from + 2 : from + 1);
  return Math.max(matchEnd(SPECIAL_GLOBAL, text, from), wordEnd(text, from + 1));
}

/** The end of the `:name`, `:name=`, `:@name` or `:+` at `from`, or -1. */
export function symbolEnd(text: string, from: number): number {
  const first = text[from + 1];
  if (first === "@" || first === "$") return variableEnd(text, from + 1);
  if (!isNameStartCode(text.charCodeAt(from + 1))) return operatorMethodEnd(text, from + 1);
  const end = nameEnd(text, from + 1);
  const setter = assignsAt(text, end) && (text[end + 1] !== "=" || text[end + 2] === ">");
  return setter ? end + 1 : end;
}
