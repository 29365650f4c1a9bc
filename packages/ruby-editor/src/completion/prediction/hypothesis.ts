import type { LineState } from "../../ruby/nesting.ts";
import { stateAfter } from "../../ruby/tokenize.ts";
import { contextAfter, type CompletionContext } from "../context.ts";
import { lexemesOf, SPACE, type Lexeme } from "./lexemes.ts";
import { advance, lineStart, type NgramContext } from "./ngram-context.ts";

/** One way in which the caret's line may go on. */
export class Hypothesis {
  /** The caret's own context. */
  readonly origin: CompletionContext;
  /** What would stand in place of the word being typed. */
  readonly text: string;
  /** The line's lexemes so far, without its spaces. */
  readonly lexemes: readonly string[];
  readonly last: string;
  readonly isSpaced: boolean;
  readonly lineState: LineState;
  readonly ngram: NgramContext;
  private cachedContext: CompletionContext | null | undefined;

  /** The line up to the word being typed. */
  static atCaret(context: CompletionContext, lineAbove: readonly Lexeme[]): Hypothesis {
    const { outline, row, textBefore, before } = context;
    const { tokens, syntax } = outline.line(row);
    const written = tokens
      .filter(({ from }) => from < textBefore.length)
      .map((token) => ({ ...token, text: token.text.slice(0, textBefore.length - token.from) }));
    const lexemes = lexemesOf(written);
    const lacksSpace =
      textBefore.endsWith(SPACE) &&
      lexemes.length > 0 &&
      lexemes[lexemes.length - 1].text !== SPACE;
    if (lacksSpace) lexemes.push({ text: SPACE, frame: before.frame });
    const ngram = lexemes.reduce(advance, lineStart(lineAbove, syntax.start.frame));
    const texts = lexemes.map(({ text }) => text).filter((text) => text !== SPACE);
    return new Hypothesis(context, "", texts, before, ngram);
  }

  private constructor(
    origin: CompletionContext,
    text: string,
    lexemes: readonly string[],
    lineState: LineState,
    ngram: NgramContext,
  ) {
    this.origin = origin;
    this.text = text;
    this.lexemes = lexemes;
    this.last = lexemes[lexemes.length - 1] ?? "";
    this.isSpaced = (text || origin.textBefore).endsWith(SPACE);
    this.lineState = lineState;
    this.ngram = ngram;
  }

  /** What the next lexeme has to start with. */
  get prefix(): string {
    return this.text === "" ? this.origin.typed : "";
  }

  /** The context at its end. This takes longer than all else here. */
  get context(): CompletionContext | null {
    if (this.text === "") return this.origin;
    this.cachedContext ??= contextAfter(this.origin, this.text);
    return this.cachedContext;
  }

  extend(lexeme: string): Hypothesis {
    const { origin } = this;
    const text = this.text + lexeme;
    const lineState = stateAfter(
      origin.textBefore + text,
      origin.outline.line(origin.row).syntax.start,
    );
    const lexemes = lexeme === SPACE ? this.lexemes : this.lexemes.concat(lexeme);
    const ngram = advance(this.ngram, { text: lexeme, frame: lineState.frame });
    return new Hypothesis(origin, text, lexemes, lineState, ngram);
  }
}
