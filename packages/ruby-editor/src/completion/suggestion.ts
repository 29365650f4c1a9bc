import type { Span } from "../text/change.ts";

export type SuggestionKind =
  | "keyword"
  | "snippet"
  | "local"
  | "variable"
  | "method"
  | "constant"
  | "symbol"
  | "file";

export interface Suggestion {
  readonly label: string;
  readonly kind: SuggestionKind;
  /** The text that it replaces. */
  readonly span: Span;
  /** A snippet's text before and after the caret, where that is not simply the label. */
  readonly expansion?: readonly [string, string];
}
