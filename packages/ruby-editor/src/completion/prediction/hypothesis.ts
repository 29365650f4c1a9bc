import type { LineState } from "../../ruby/nesting.ts";
import { stateAfter } from "../../ruby/tokenize.ts";
import { bindingsAt, type Binding } from "../candidates/bindings.ts";
import { contextAfter, type CompletionContext } from "../context.ts";
import { lexemesOf, SPACE, type Lexeme } from "./lexemes.ts";
import { advance, lineStart, type NgramContext } from "./ngram-context.ts";

type Parts = Pick<Hypothesis, "origin" | "bindingOf" | "text" | "lexemes" | "lineState" | "ngram">;

/** One way in which the caret's line may go on. */
export class Hypothesis {
  /** The caret's own context. */
  readonly origin: CompletionContext;
  readonly bindingOf: (name: string) => Binding;
  /** What would stand in place of the word being typed. */
  readonly text: string;
  /** The line's lexemes so far, without its spaces. */
  readonly lexemes: readonly string[];
  readonly last: string;
  /** What the next lexeme has to start with. */
  readonly prefix: string;
  readonly isSpaced: boolean;
  readonly lineState: LineState;
  readonly ngram: NgramContext;
  private cachedContext: CompletionContext | null | undefined;

  /** The line up to the word being typed. */
  static atCaret(origin: CompletionContext, lineAbove: readonly Lexeme[]): Hypothesis {
    const lexemes = lexemesBefore(origin);
    const { start } = origin.outline.line(origin.row).syntax;
    return new Hypothesis({
      origin,
      bindingOf: bindingsAt(origin),
      text: "",
      lexemes: lexemes.map(({ text }) => text).filter((text) => text !== SPACE),
      lineState: origin.before,
      ngram: lexemes.reduce(advance, lineStart(lineAbove, start.frame)),
    });
  }

  private constructor({ origin, bindingOf, text, lexemes, lineState, ngram }: Parts) {
    this.origin = origin;
    this.bindingOf = bindingOf;
    this.text = text;
    this.lexemes = lexemes;
    this.last = lexemes[lexemes.length - 1] ?? "";
    this.prefix = text === "" ? origin.typed : "";
    this.isSpaced = (text || origin.textBefore).endsWith(SPACE);
    this.lineState = lineState;
    this.ngram = ngram;
  }

  /** The context at its end, which is costly and so made only on demand. */
  get context(): CompletionContext | null {
    if (this.text === "") return this.origin;
    this.cachedContext ??= contextAfter(this.origin, this.text);
    return this.cachedContext;
  }

  extend(lexeme: string): Hypothesis {
    const { origin, bindingOf } = this;
    const text = this.text + lexeme;
    const { start } = origin.outline.line(origin.row).syntax;
    const lineState = stateAfter(origin.textBefore + text, start);
    const lexemes = lexeme === SPACE ? this.lexemes : this.lexemes.concat(lexeme);
    const ngram = advance(this.ngram, { text: lexeme, frame: lineState.frame });
    return new Hypothesis({ origin, bindingOf, text, lexemes, lineState, ngram });
  }
}

function lexemesBefore({ outline, row, textBefore, before }: CompletionContext): Lexeme[] {
  const tokens = outline
    .line(row)
    .tokens.filter(({ from }) => from < textBefore.length)
    .map((token) => ({ ...token, text: token.text.slice(0, textBefore.length - token.from) }));
  const lexemes = lexemesOf(tokens);
  const last = lexemes[lexemes.length - 1];
  if (last && last.text !== SPACE && textBefore.endsWith(SPACE))
    lexemes.push({ text: SPACE, frame: before.frame });
  return lexemes;
}
