/** The kinds of token that users can colour. */
export const tokenKinds = [
  "plain",
  "comment",
  "string",
  "regexp",
  "symbol",
  "number",
  "keyword",
  "constant",
  "variable",
  "method",
  "operator",
] as const;

export type TokenKind = (typeof tokenKinds)[number];

/** What a token is to Ruby, which is finer than its colour. */
export type TokenRole =
  /** A lower-case name with no receiver: a local, a parameter or a call. */
  | "name"
  /** A method's name after `.`, `&.` or `::`. */
  | "call"
  /** A method's name after `def`, with the `=` of a setter. */
  | "definition"
  /** `name:`, with its colon. */
  | "label"
  /** `.`, `&.` or `::`. */
  | "dot"
  /** `(`, `[`, `{`, `#{`, a block's first `|`, or what starts a literal: `"`, `/`, `%w[`, `:"`. */
  | "open"
  /** The counterpart of an "open", or a heredoc's terminator. A stray bracket is "punctuation". */
  | "close"
  /** Text inside a literal. */
  | "content"
  /** `<<~TEXT`; its content starts on the next line. */
  | "heredoc"
  /** `,`, `;` and anything stray. */
  | "punctuation"
  /** `if`, `unless`, `while`, `until` or `rescue` after a statement. */
  | "modifier"
  /** The kind says it all: a keyword, constant, variable, number, `:symbol`, operator or comment. */
  | "simple";

/** `from` and `to` are columns. Tokens are in order, and only white space lies between them. */
export interface Token {
  readonly kind: TokenKind;
  readonly role: TokenRole;
  readonly from: number;
  readonly to: number;
}
