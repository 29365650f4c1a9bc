import { indentWidth, isNameStartCode, matchEnd, spaceEnd } from "./characters.ts";
import type { Frame, LineState, Literal } from "./nesting.ts";
import { endsHeredoc, scanLiteralContent } from "./scan-literal.ts";
import { punctuationRules } from "./scan-punctuation.ts";
import { operatorMethodEnd, scanWord, takeMethodName } from "./scan-word.ts";
import { Scanner, type Boundary } from "./scanner.ts";
import type { Token } from "./token.ts";

/** A line as read from the state that the line above left. */
export interface LineSyntax {
  readonly text: string;
  readonly tokens: readonly Token[];
  readonly start: LineState;
  readonly end: LineState;
  /** The least depth of nesting anywhere on the line. */
  readonly lowest: number;
}

const PROSE: Literal = { colour: "comment", interpolates: false, opener: "" };
const LEADING_OPERATOR = /\.(?!\.)|&[.&]|\|\||(?:and|or)(?![\w?!:\u0080-\uffff])/y;

export function tokenizeLine(text: string, start: LineState): LineSyntax {
  const scanner = scanLine(text, start, null);
  const end = finishLine(scanner, start);
  return { text, tokens: scanner.tokens, start, end, lowest: scanner.lowest };
}

/** The state in mid-line, after `text`. Unlike a line's end, it starts no statement or heredoc. */
export function stateAfter(text: string, start: LineState): LineState {
  return snapshot(scanLine(text, start, null));
}

/** Where frames open and close on a line, in order. */
export function boundariesOf({ text, start }: Pick<LineSyntax, "text" | "start">): Boundary[] {
  const boundaries: Boundary[] = [];
  finishLine(scanLine(text, start, boundaries), start);
  return boundaries;
}

/** Whether the code at `from` joins its line to the statement above, as `.map` and `&& b` do. */
export function continuesAbove(text: string, from: number): boolean {
  return matchEnd(LEADING_OPERATOR, text, from) >= 0;
}

/** The frame opened by a line that only means something at column 0. */
export function proseOpenedBy(text: string): "comment" | "data" | null {
  if (/^=begin(?:\s|$)/.test(text)) return "comment";
  return /^__END__\r?$/.test(text) ? "data" : null;
}

function scanLine(text: string, start: LineState, boundaries: Boundary[] | null): Scanner {
  const first = spaceEnd(text);
  const scanner = new Scanner(text, start, indentWidth(text, first));
  scanner.boundaries = boundaries;
  if (start.frame?.literal) beginLiteralLine(scanner, start.frame, first);
  else beginCodeLine(scanner, first);

  const { length } = text;
  while (scanner.at < length) {
    const { frame } = scanner;
    if (frame !== null && frame.literal !== null) {
      scanLiteralContent(scanner, frame, frame.literal);
      continue;
    }
    let code = text.charCodeAt(scanner.at);
    if (code <= 32) {
      if (++scanner.at === length) break;
      code = text.charCodeAt(scanner.at);
      if (code <= 32) continue;
    }
    if (scanner.awaiting === "defBody") settleDefinition(scanner, code);
    if ((code >= 97 && code <= 122) || isNameStartCode(code)) scanWord(scanner, code);
    else if (!scanOperatorMethod(scanner)) punctuationRules[code](scanner);
  }
  return scanner;
}

function beginCodeLine(scanner: Scanner, first: number): void {
  const { text } = scanner;
  const code = text.charCodeAt(first);
  scanner.at = first;
  if (!(code > 32) || code === 35 /* # */) return;
  const prose = first === 0 && (code === 61 || code === 95) ? proseOpenedBy(text) : null;
  if (prose) {
    scanner.open(prose, prose === "comment" ? "=end" : "", PROSE);
    scanner.take("comment", "simple", text.length);
  } else if (scanner.continuation !== "none" || continuesAbove(text, first)) {
    scanner.hanging = scanner.indent;
    if (scanner.continuation === "comma" && scanner.statement >= 0) {
      scanner.blockIndent = scanner.statement;
    }
  } else {
    scanner.statement = scanner.indent;
    scanner.hanging = -1;
  }
}

function beginLiteralLine(scanner: Scanner, frame: Frame, first: number): void {
  const { text } = scanner;
  if (frame.literal === PROSE) {
    if (frame.kind === "comment" && /^=end(?:\s|$)/.test(text)) scanner.close(frame);
    if (text) scanner.take("comment", "simple", text.length);
  } else if (frame.kind === "heredoc" && endsHeredoc(text, frame)) {
    scanner.at = first;
    scanner.close(frame);
    if (first < text.length) scanner.take("string", "close", text.length);
    scanner.continuation = frame.outerContinuation;
    scanner.expecting = "value";
  } else if (first < text.length) {
    scanner.statement = scanner.indent;
  }
}

/** After a method's name and parameters, `=` makes the definition endless: `def area = w * h`. */
function settleDefinition(scanner: Scanner, code: number): void {
  if (code === 40 /* ( */) return;
  scanner.awaiting = "nothing";
  if (code === 61 /* = */ && scanner.frame?.kind === "def") scanner.close(scanner.frame);
  else if (scanner.text[scanner.at - 1] === " ") scanner.expecting = "value";
}

/** `def <=>`, `alias + add` and `a.*(b)`, where an operator is a name. */
function scanOperatorMethod(scanner: Scanner): boolean {
  const { expecting } = scanner;
  if (expecting !== "call" && expecting !== "definition" && expecting !== "methodName") {
    return false;
  }
  const to = operatorMethodEnd(scanner.text, scanner.at);
  if (to >= 0) takeMethodName(scanner, to);
  return to >= 0;
}

function finishLine(scanner: Scanner, start: LineState): LineState {
  const { frame, heredocs } = scanner;
  if (scanner.tokens.length === 0 && frame === start.frame) return start;
  // Parameters left open, as in `do |x`, would swallow the next `|` in the block.
  if (frame?.kind === "pipes") {
    const last = scanner.tokens.findLast(({ kind }) => kind !== "comment");
    if (last && scanner.text[last.from] !== ",") scanner.close(frame);
  }
  if (scanner.continuation === "none") {
    scanner.expecting = "value";
    scanner.awaiting = "nothing";
  }
  if (heredocs) {
    for (const { terminator, literal } of heredocs.reverse()) {
      scanner.open("heredoc", terminator, literal);
    }
  }
  return snapshot(scanner);
}

function snapshot(scanner: Scanner): LineState {
  const { frame, expecting, awaiting, continuation, statement, hanging } = scanner;
  return { frame, expecting, awaiting, continuation, statement, hanging };
}
