import type { Proposal } from "../chips/suggestion.ts";
import { blockParameters, blocks, constructs } from "./blocks.ts";
import { classFromFileName, errorClasses, initializeBody } from "./classes.ts";
import { chomp, firstWord, interpolations, keywordArguments, operators } from "./expressions.ts";
import { hashKeys } from "./hash-keys.ts";
import type { IdiomInput } from "./idiom.ts";

const WORDS = [
  firstWord,
  hashKeys,
  keywordArguments,
  blockParameters,
  classFromFileName,
  errorClasses,
  constructs,
];
/** These fit in the middle of a line too. */
const SYMBOLS = [interpolations];
const PHRASES = [initializeBody, chomp, operators, blocks];

export function idiomsAt(input: IdiomInput, allowsPhrases: boolean): Proposal[] {
  const { predictSymbols } = input.context.state.options;
  const idioms = [...WORDS, ...(predictSymbols ? SYMBOLS : []), ...(allowsPhrases ? PHRASES : [])];
  return idioms.flatMap((idiom) => idiom(input));
}
