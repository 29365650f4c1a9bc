import type { Language } from "../ruby/syntax.ts";

/** The symbols that the editor can close: `()`, `[]`, `{}`, `""`, `''`, a block's `||` and `#{}`. */
export const pairNames = [
  "parentheses",
  "brackets",
  "braces",
  "doubleQuotes",
  "singleQuotes",
  "pipes",
  "interpolation",
] as const;

export type PairName = (typeof pairNames)[number];

export interface EditorOptions {
  readonly language: Language;
  /** The master switch for `pairs`. */
  readonly closePairs: boolean;
  readonly pairs: Readonly<Record<PairName, boolean>>;
  /** Whether Return adds an `end` that is missing. */
  readonly autoEnd: boolean;
  /** Whether suggestions hold symbols and spaces as well as words. */
  readonly predictSymbols: boolean;
  /** Whether a text file keeps the keyboard's curly quotes, which JSON or YAML must not. */
  readonly curlyQuotes: boolean;
}

export const defaultOptions: EditorOptions = {
  language: "ruby",
  closePairs: true,
  pairs: {
    parentheses: true,
    brackets: true,
    braces: true,
    doubleQuotes: true,
    singleQuotes: true,
    pipes: true,
    interpolation: true,
  },
  autoEnd: false,
  predictSymbols: true,
  curlyQuotes: true,
};
