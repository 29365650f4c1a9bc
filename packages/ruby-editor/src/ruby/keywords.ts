import { matchEnd } from "./characters.ts";
import type { Expecting, FrameKind, KeywordFrameKind } from "./nesting.ts";
import { frameClosedBy, type Scanner } from "./scanner.ts";

/** Takes the keyword that ends at `to` and does what it means for the nesting. */
type KeywordRule = (scanner: Scanner, to: number, word: string) => void;

const RESCUABLE: readonly FrameKind[] = ["begin", "def", "do", "class", "module"];

/** The keywords that divide a construct, and the constructs that each can divide. */
export const clauses: ReadonlyMap<string, readonly FrameKind[]> = new Map([
  ["else", ["if", "unless", "case", ...RESCUABLE]],
  ["elsif", ["if", "unless"]],
  ["when", ["case"]],
  ["in", ["case"]],
  ["rescue", RESCUABLE],
  ["ensure", RESCUABLE],
]);

const SINGLETON = /\s*<</y;

const expects =
  (expecting: Expecting): KeywordRule =>
  (scanner, to) =>
    scanner.emit("keyword", "simple", to, expecting);

const infix: KeywordRule = (scanner, to) => scanner.emitInfix("keyword", "simple", to);

const opener: KeywordRule = (scanner, to, word) => {
  scanner.open(word as KeywordFrameKind, "end");
  scanner.emit("keyword", "simple", to, word === "def" ? "definition" : "value");
  if (word === "while" || word === "until" || word === "for") scanner.awaiting = "loopBody";
};

const openerOrModifier: KeywordRule = (scanner, to, word) => {
  if (scanner.expecting === "value") opener(scanner, to, word);
  else scanner.emitInfix("keyword", "modifier", to);
};

const classOpener: KeywordRule = (scanner, to, word) => {
  opener(scanner, to, word);
  // `class <<self` is no heredoc.
  if (matchEnd(SINGLETON, scanner.text, to) >= 0) scanner.expecting = "operator";
};

const doOpener: KeywordRule = (scanner, to) => {
  const { awaiting } = scanner;
  scanner.awaiting = "nothing";
  if (awaiting !== "loopBody") scanner.open("do", "end");
  scanner.emit("keyword", "simple", to, "value");
};

const clause: KeywordRule = (scanner, to, word) => {
  const { frame } = scanner;
  if (frame && scanner.tokens.length === 0 && clauses.get(word)?.includes(frame.kind)) {
    if (frame.clauseIndent !== scanner.indent) {
      scanner.frame = { ...frame, clauseIndent: scanner.indent };
    }
    scanner.statement = -1;
    scanner.hanging = -1;
  }
  scanner.emit("keyword", "simple", to, "value");
};

const rescueClause: KeywordRule = (scanner, to, word) => {
  if (scanner.expecting === "value") clause(scanner, to, word);
  else scanner.emitInfix("keyword", "modifier", to);
};

const end: KeywordRule = (scanner, to) => {
  const frame = frameClosedBy("end", scanner.frame);
  if (frame) scanner.close(frame);
  scanner.emit("keyword", "simple", to, "operator");
};

const alias: KeywordRule = (scanner, to) => {
  scanner.emit("keyword", "simple", to, "methodName");
  scanner.awaiting = "aliasTarget";
};

const rules: [string, KeywordRule][] = [
  ["def module for case begin", opener],
  ["if unless while until", openerOrModifier],
  ["class", classOpener],
  ["do", doOpener],
  ["else elsif when in ensure", clause],
  ["rescue", rescueClause],
  ["end", end],
  ["and or not", infix],
  ["then", expects("value")],
  ["return break next", expects("optionalValue")],
  ["yield super defined?", expects("argument")],
  ["self nil true false redo retry BEGIN END __FILE__ __LINE__ __ENCODING__", expects("operator")],
  ["alias", alias],
  ["undef", expects("methodName")],
];

export const keywordRules: ReadonlyMap<string, KeywordRule> = new Map(
  rules.flatMap(([words, rule]) => words.split(" ").map((word) => [word, rule] as const)),
);
