import type { Binding } from "../candidates/bindings.ts";
import type { Proposal } from "../chips/suggestion.ts";
import type { CompletionContext } from "../context.ts";
import type { Prediction } from "../prediction/next-lexeme.ts";

export interface IdiomInput {
  readonly context: CompletionContext;
  readonly bindingOf: (name: string) => Binding;
  /** The likeliest words at the caret, the typed one included. */
  readonly words: readonly Prediction[];
}

/** Proposes what follows from the meaning of the code, where counting what came before cannot. */
export type Idiom = (input: IdiomInput) => Proposal[];

/** Proposals for those of `texts` that start with the typed word. The first `pinned` are kept in view. */
export function propose(
  { typed }: CompletionContext,
  texts: readonly string[],
  probability: number,
  pinned = 1,
): Proposal[] {
  return [...new Set(texts)]
    .filter((text) => text.startsWith(typed) && text !== typed)
    .map((text, rank) => ({
      text,
      probability: probability / (rank + 1),
      taps: 2 + text.length / 8,
      isPinned: rank < pinned,
    }));
}
