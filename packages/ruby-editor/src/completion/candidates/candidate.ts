type Kind = "keyword" | "local" | "variable" | "method" | "constant" | "symbol";

/** Why a word can go at the caret. */
export type Source =
  | "keyword"
  /** Ruby's own. */
  | "core"
  /** A local or parameter in scope. */
  | "local"
  /** Declared in the class around the caret, or in the receiver's. */
  | "own"
  /** Declared elsewhere in the file. */
  | "declared"
  /** Only written elsewhere in the file. */
  | "seen"
  /** A name that programs often choose, where a new name is being chosen. */
  | "usual";

export interface Candidate {
  readonly label: string;
  readonly kind: Kind;
  readonly source: Source;
}
