import { isBlankCode, isWordCode, matchEnd, spaceEnd } from "./characters.ts";
import type { Frame, FrameKind, Literal } from "./nesting.ts";
import type { Scanner } from "./scanner.ts";

const BRACKETS: Readonly<Record<string, string>> = { "(": ")", "[": "]", "{": "}", "<": ">" };

const PERCENT_FORMS: Readonly<Record<string, [FrameKind, Literal["colour"], boolean]>> = {
  "": ["string", "string", true],
  Q: ["string", "string", true],
  q: ["string", "string", false],
  x: ["string", "string", true],
  W: ["words", "string", true],
  w: ["words", "string", false],
  I: ["words", "symbol", true],
  i: ["words", "symbol", false],
  s: ["symbol", "symbol", false],
  r: ["regexp", "regexp", true],
};

const HEREDOC = /<<([~-]?)(?:([\w\u0080-\uffff]+)|"([^"]*)"|'([^']*)'|`([^`]*)`)/y;
const REGEXP_FLAGS = /[imxounse]*/y;
const SHORT_INTERPOLATION = /#(?:@@?|\$)[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*/y;

/** Opens a literal whose opening token ends at `to` with its delimiter. */
export function openLiteral(
  scanner: Scanner,
  kind: FrameKind,
  colour: Literal["colour"],
  interpolates: boolean,
  to: number,
): void {
  const delimiter = scanner.text[to - 1];
  const closer = BRACKETS[delimiter];
  scanner.open(kind, closer ?? delimiter, {
    colour,
    interpolates,
    opener: closer ? delimiter : "",
  });
  scanner.emit(colour, "open", to, "value");
}

/** `%w[`, `%r{`, `%(` and the rest. False if the `%` starts none of them. */
export function scanPercentLiteral(scanner: Scanner): boolean {
  const { text, at } = scanner;
  const letter = isWordCode(text.charCodeAt(at + 1)) ? text[at + 1] : "";
  const form = PERCENT_FORMS[letter];
  const delimiter = text.charCodeAt(at + 1 + letter.length);
  if (!form || isBlankCode(delimiter) || isWordCode(delimiter)) return false;
  if (!letter && text[at + 1] === "=" && scanner.expecting !== "value") return false;
  openLiteral(scanner, form[0], form[1], form[2], at + letter.length + 2);
  return true;
}

/** `<<~TEXT`. False if the `<<` starts no heredoc. */
export function scanHeredocOpener(scanner: Scanner): boolean {
  HEREDOC.lastIndex = scanner.at;
  const match = HEREDOC.exec(scanner.text);
  if (!match) return false;
  const [whole, opener, bare, double, single, command] = match;
  // `list <<item` and `list <<"a"` append when `list` is a local.
  const mayAppend = scanner.expecting === "operatorOrArgument" && !opener;
  if (mayAppend && !/^[A-Z_]/.test(bare ?? double ?? single ?? "")) return false;
  (scanner.heredocs ??= []).push({
    terminator: bare ?? double ?? single ?? command,
    literal: { colour: "string", interpolates: single === undefined, opener },
  });
  scanner.emit("string", "heredoc", scanner.at + whole.length, "operator");
  return true;
}

export function endsHeredoc(text: string, { closer, literal }: Frame): boolean {
  const from = literal?.opener ? spaceEnd(text) : 0;
  const length = text.endsWith("\r") ? text.length - 1 : text.length;
  return length - from === closer.length && text.startsWith(closer, from);
}

/** Reads a literal's text up to its end, an interpolation, a nested bracket or the line's end. */
export function scanLiteralContent(scanner: Scanner, frame: Frame, literal: Literal): void {
  const { text } = scanner;
  const { length } = text;
  const { colour, interpolates } = literal;
  const delimited = frame.kind !== "heredoc";
  const closer = delimited ? frame.closer.charCodeAt(0) : -1;
  const opener = delimited && literal.opener ? literal.opener.charCodeAt(0) : -1;
  let nested = 0;
  let at = scanner.at;
  for (; at < length; at++) {
    const code = text.charCodeAt(at);
    if (code === closer) {
      if (nested === 0) break;
      nested--;
    } else if (code === opener) nested++;
    else if (code === 92 /* \ */) at++;
    else if (code === 35 /* # */ && interpolates && startsInterpolation(text, at)) break;
  }
  if (at > length) at = length;
  const closes = at < length && text.charCodeAt(at) === closer;
  if (closes && frame.parent?.literal?.opener === literal.opener && delimited && literal.opener) {
    scanner.frame = frame.parent;
    scanner.take(colour, "content", at + 1);
    return;
  }
  if (at > scanner.at) scanner.take(colour, "content", at);
  // Brackets still open where the text breaks off become frames of their own, dropped above.
  for (let inner = frame; nested > 0; nested--) {
    scanner.frame = inner = { ...inner, parent: inner, depth: inner.depth + 1 };
  }
  if (closes) closeLiteral(scanner, frame, colour);
  else if (at < length) scanInterpolation(scanner);
}

function startsInterpolation(text: string, at: number): boolean {
  return text[at + 1] === "{" || matchEnd(SHORT_INTERPOLATION, text, at) >= 0;
}

function scanInterpolation(scanner: Scanner): void {
  const { text, at } = scanner;
  if (text[at + 1] === "{") {
    scanner.open("interpolation", "}");
    scanner.emit("operator", "open", at + 2, "value");
  } else {
    scanner.take("variable", "content", matchEnd(SHORT_INTERPOLATION, text, at));
  }
}

function closeLiteral(scanner: Scanner, frame: Frame, colour: Literal["colour"]): void {
  const after = scanner.at + 1;
  const to = frame.kind === "regexp" ? matchEnd(REGEXP_FLAGS, scanner.text, after) : after;
  scanner.close(frame);
  scanner.emit(colour, "close", to, "operator");
}
