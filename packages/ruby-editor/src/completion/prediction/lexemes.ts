import { isDigitCode, isWordCode } from "../../ruby/characters.ts";
import { keywordRules } from "../../ruby/keywords.ts";
import type { Frame } from "../../ruby/nesting.ts";
import { COMMANDS } from "../../ruby/scan-word.ts";
import type { CodeToken } from "../outline/tokens.ts";

/** The unit that is predicted: a token of code, a word or symbol of a string, a space or a line end. */
export interface Lexeme {
  readonly text: string;
  /** The innermost construct that is open after it. */
  readonly frame: Frame | null;
}

export const SPACE = " ";
export const LINE_END = "\n";

const TEXT_LEXEME = /[\w\u0080-\uffff]+|\s+|\\.|([-=*_.~#!])\1*|./g;

/** The lexemes of a line's tokens, without indentation or the line's end. */
export function lexemesOf(tokens: readonly CodeToken[]): Lexeme[] {
  const lexemes: Lexeme[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const { text, role, spaced, frame, opens, closes } = tokens[index];
    if (text === LINE_END) break;
    if (spaced && index > 0) lexemes.push({ text: SPACE, frame: closes ?? frame });
    if (role === "content") {
      for (const part of text.match(TEXT_LEXEME) ?? []) {
        if (part.trim() !== "") lexemes.push({ text: part, frame });
        else if (lexemes.length > 0) lexemes.push({ text: SPACE, frame });
      }
    } else if (text[0] === ":" && !spaced && tokens[index - 1].text === "&") {
      // `&:` acts like a dot, so that the name after it is the method's.
      lexemes[lexemes.length - 1] = { text: "&:", frame };
      if (text !== ":") lexemes.push({ text: text.slice(1), frame });
    } else lexemes.push({ text, frame: opens ?? frame });
  }
  return lexemes;
}

/** Whether a lexeme is a name, keyword or number, with or without a sigil. */
export function isWord(text: string): boolean {
  const first = text.charCodeAt(0);
  if (isWordCode(first)) return true;
  return (
    (first === 64 || first === 36 || first === 58) &&
    text.length > 1 &&
    text !== "::" &&
    text !== ':"'
  );
}

/** A lexeme's word class, such as "<name>" or "<number>". Keywords and symbols stand for themselves. */
export function shapeOf(text: string, inText: boolean): string {
  if (!isWord(text)) return text;
  const first = text.charCodeAt(0);
  if (isDigitCode(first)) return "<number>";
  const isCapitalised = first >= 65 && first <= 90;
  if (inText) return isCapitalised ? "<Word>" : "<word>";
  if (text[0] === "@" || text[0] === "$") return "<variable>";
  if (text[0] === ":") return "<symbol>";
  const last = text[text.length - 1];
  if (last === ":") return "<label>";
  if (keywordRules.has(text) || COMMANDS.has(text) || text === "p") return text;
  if (isCapitalised) return "<constant>";
  return last === "?" ? "<predicate>" : "<name>";
}
