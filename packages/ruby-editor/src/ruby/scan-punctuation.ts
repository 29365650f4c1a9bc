import { isBlankCode, isDigitCode, isWordCode, matchEnd } from "./characters.ts";
import type { FrameKind } from "./nesting.ts";
import { openLiteral, scanHeredocOpener, scanPercentLiteral } from "./scan-literal.ts";
import { symbolEnd, variableEnd } from "./scan-word.ts";
import { frameClosedBy, type Scanner } from "./scanner.ts";

/** Reads what starts with the rule's character. */
type Rule = (scanner: Scanner) => void;

const OPERATOR = /<=>|===?|=[~>]|![=~]|(?:\*\*|<<|>>|&&|\|\||[-+*/%&|^<>])=?|[^]/y;
const NUMBER =
  /0[xX][\da-fA-F_]*r?i?|0[bBoOdD][\d_]*r?i?|\d[\d_]*(?:\.\d[\d_]*)?(?:[eE][+-]?\d[\d_]*)?(?:(?:ri?|i)\b)?/y;
const CHARACTER =
  /\?(?:(?:\\[CM]-|\\c)*(?:\\(?:u\{[\da-fA-F]+\}|u[\da-fA-F]{4}|x[\da-fA-F]{1,2}|[0-7]{1,3}|.)|[\ud800-\udbff].|\S))/y;

const operator: Rule = (scanner) =>
  scanner.emitInfix("operator", "simple", matchEnd(OPERATOR, scanner.text, scanner.at));

const number: Rule = (scanner) =>
  scanner.emit("number", "simple", matchEnd(NUMBER, scanner.text, scanner.at), "operator");

const variable: Rule = (scanner) =>
  scanner.emit("variable", "simple", variableEnd(scanner.text, scanner.at), "operator");

const comment: Rule = (scanner) => scanner.take("comment", "simple", scanner.text.length);

const quote: Rule = (scanner) =>
  openLiteral(scanner, "string", "string", scanner.text[scanner.at] !== "'", scanner.at + 1);

function openBracket(scanner: Scanner, kind: FrameKind, closer: string): void {
  scanner.open(kind, closer);
  scanner.emit("plain", "open", scanner.at + 1, "value");
}

const brace: Rule = (scanner) => {
  const lambda = scanner.awaiting === "lambdaBody";
  if (lambda) scanner.awaiting = "nothing";
  openBracket(scanner, lambda || !scanner.startsValue(false) ? "block" : "hash", "}");
};

const closeBracket: Rule = (scanner) => {
  const frame = frameClosedBy(scanner.text[scanner.at], scanner.frame);
  if (frame) scanner.close(frame);
  const kind = frame?.kind === "interpolation" ? "operator" : "plain";
  scanner.emit(kind, frame ? "close" : "punctuation", scanner.at + 1, "operator");
};

const pipe: Rule = (scanner) => {
  const { frame, text, tokens, at } = scanner;
  if (frame?.kind === "pipes") {
    scanner.close(frame);
    return scanner.emit("plain", "close", at + 1, "value");
  }
  const previous = tokens[tokens.length - 1];
  const startsBlock = previous
    ? frame?.kind === "block"
      ? text[previous.from] === "{" && previous.role === "open"
      : frame?.kind === "do" && previous.kind === "keyword" && text.startsWith("do", previous.from)
    : (frame?.kind === "block" || frame?.kind === "do") && text[at + 1] !== "|";
  if (startsBlock && scanner.expecting === "value") openBracket(scanner, "pipes", "|");
  else operator(scanner);
};

const comma: Rule = (scanner) => {
  const { frame } = scanner;
  scanner.emit("plain", "punctuation", scanner.at + 1, "value");
  const separatesItems = frame && frame.closer !== "end" && frame.kind !== "block";
  if (!separatesItems) scanner.continuation = "comma";
};

const semicolon: Rule = (scanner) => {
  scanner.emit("plain", "punctuation", scanner.at + 1, "value");
  scanner.awaiting = "nothing";
};

const dot: Rule = (scanner) => {
  const { text, at } = scanner;
  if (text[at + 1] !== ".") return scanner.emitInfix("plain", "dot", at + 1, "call");
  // An endless range may end its line: `when 10..`.
  scanner.emit("operator", "simple", text[at + 2] === "." ? at + 3 : at + 2, "value");
};

const ampersand: Rule = (scanner) => {
  if (scanner.text[scanner.at + 1] !== ".") operator(scanner);
  else scanner.emitInfix("plain", "dot", scanner.at + 2, "call");
};

const colon: Rule = (scanner) => {
  const { text, at } = scanner;
  const next = text[at + 1];
  if (next === ":") return scanner.emitInfix("plain", "dot", at + 2, "call");
  // `a ? 1:b` and `{"a":b}` hold no symbol.
  if (scanner.expecting === "operator" && !isBlankCode(text.charCodeAt(at - 1))) {
    return operator(scanner);
  }
  if (next === '"' || next === "'") {
    return openLiteral(scanner, "symbol", "symbol", next === '"', at + 2);
  }
  const to = symbolEnd(text, at);
  if (to < 0) operator(scanner);
  else scanner.emit("symbol", "simple", to, "operator");
};

const minus: Rule = (scanner) => {
  if (scanner.text[scanner.at + 1] !== ">") return operator(scanner);
  scanner.emit("operator", "simple", scanner.at + 2, "operator");
  scanner.awaiting = "lambdaBody";
};

const slash: Rule = (scanner) => {
  const { text, at } = scanner;
  const tight =
    !isBlankCode(text.charCodeAt(at + 1)) &&
    text[at + 1] !== "=" &&
    (scanner.expecting !== "operatorOrArgument" || !dividesLocal(text, at));
  if (scanner.startsValue(tight)) openLiteral(scanner, "regexp", "regexp", true, at + 1);
  else operator(scanner);
};

/** `total /2`, or `total /count` and `total /(a + b)` with no slash that could end a regexp. */
function dividesLocal(text: string, at: number): boolean {
  const next = text.charCodeAt(at + 1);
  if (isDigitCode(next)) return true;
  return (isWordCode(next) || next === 40 || next === 64) && !text.includes("/", at + 1);
}

const percent: Rule = (scanner) => {
  if (!scanner.startsValue(true) || !scanPercentLiteral(scanner)) operator(scanner);
};

const lessThan: Rule = (scanner) => {
  if (!scanner.startsValue(true) || !scanHeredocOpener(scanner)) operator(scanner);
};

const question: Rule = (scanner) => {
  const { text, at } = scanner;
  const to = scanner.startsValue(true) ? matchEnd(CHARACTER, text, at) : -1;
  const startsName = isWordCode(text.charCodeAt(at + 1)) && isWordCode(text.charCodeAt(to));
  // After what may be a local, `ok ?"y":"n"` is a ternary and only `push ?a, b` a character.
  const ternary = scanner.expecting === "operatorOrArgument" && !/[\s,.)]|^$/.test(text.charAt(to));
  if (to < 0 || startsName || ternary) operator(scanner);
  else scanner.emit("string", "simple", to, "operator");
};

/** A backslash that ends the line joins the next to it, and changes nothing else. */
const backslash: Rule = (scanner) => {
  scanner.take("plain", "punctuation", scanner.at + 1);
  scanner.continuation = "operator";
};

const rules: Readonly<Record<string, Rule>> = {
  "#": comment,
  '"': quote,
  "'": quote,
  "`": quote,
  "@": variable,
  $: variable,
  "(": (scanner) => openBracket(scanner, "parentheses", ")"),
  "[": (scanner) => openBracket(scanner, "brackets", "]"),
  "{": brace,
  ")": closeBracket,
  "]": closeBracket,
  "}": closeBracket,
  "|": pipe,
  ",": comma,
  ";": semicolon,
  ".": dot,
  "&": ampersand,
  ":": colon,
  "-": minus,
  "/": slash,
  "%": percent,
  "<": lessThan,
  "?": question,
  "\\": backslash,
};

/** The rule for each ASCII code that starts no name. */
export const punctuationRules: readonly Rule[] = Array.from({ length: 128 }, (_, code) =>
  isDigitCode(code) ? number : (rules[String.fromCharCode(code)] ?? operator),
);
