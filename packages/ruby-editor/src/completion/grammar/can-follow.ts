import type { Frame } from "../../ruby/nesting.ts";
import type { Hypothesis } from "../prediction/hypothesis.ts";
import { isWord, LINE_END, SPACE } from "../prediction/lexemes.ts";
import { BINARY_OPERATORS, endsWithCall, lastCall, namesMember } from "./expectations.ts";
import { allowsSymbol } from "./symbols.ts";
import { allowsMember, allowsWord } from "./words.ts";

/** Whether `lexeme` can be valid next. Where that is not certain, the answer is no. */
export function canFollow(at: Hypothesis, lexeme: string): boolean {
  const { frame } = at.lineState;
  if (frame?.literal) return fitsLiteral(frame, lexeme);
  if (beginsPercentLiteral(at)) return false;
  if (awaitsFirstClause(at)) return lexeme === "when" || lexeme === "in";
  if (namesMember(at)) return allowsMember(at, lexeme);
  if (lexeme === LINE_END) return at.last !== "" && frame?.kind !== "pipes" && !lacksBlock(at);
  if (lexeme === SPACE) return at.last !== "" && at.last !== "." && !at.isSpaced;
  if (BINARY_OPERATORS.has(lexeme) && lacksBlock(at)) return false;
  return isWord(lexeme) ? allowsWord(at, lexeme) : allowsSymbol(at, lexeme);
}

function fitsLiteral({ literal, closer, kind }: Frame, lexeme: string): boolean {
  if (lexeme === "#{") return literal?.interpolates === true;
  if (lexeme === LINE_END) return kind === "heredoc";
  return lexeme === closer || !/[#\\]$/.test(lexeme);
}

/** `%` or `%w` where a value belongs, before its bracket is typed. */
function beginsPercentLiteral({ origin: { textBefore, typed } }: Hypothesis): boolean {
  if (!textBefore.endsWith("%")) return false;
  return (
    /(?:^|[=([{,])\s*%$/.test(textBefore) || (/^[wi]$/i.test(typed) && textBefore.endsWith(" %"))
  );
}

function awaitsFirstClause({ last, lineState, origin }: Hypothesis): boolean {
  if (last !== "" || lineState.frame?.kind !== "case") return false;
  const above = origin.outline
    .line(origin.row - 1)
    .tokens.findLast(({ kind }) => kind === "keyword");
  return above?.text === "case";
}

/** `cats.select` alone gives an Enumerator, which is hardly ever meant. */
function lacksBlock(at: Hypothesis): boolean {
  const core = endsWithCall(at) ? lastCall(at)?.core : undefined;
  return core !== undefined && core.block !== "" && core.result.startsWith("Enumerator");
}
