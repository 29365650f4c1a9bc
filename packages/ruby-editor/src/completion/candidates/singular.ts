import type { CompletionContext } from "../context.ts";

/** In `cats.each do |`, the `cat` that the block's parameter is likely to be called. */
export function singularAt({ outline, row, slot, before }: CompletionContext): string | undefined {
  if (slot !== "parameter" || before.frame?.kind !== "pipes") return undefined;
  const plural = outline
    .line(row)
    .uses.findLast(({ stem }) => /^[a-z]\w+[^s]s$/.test(stem) && stem !== "times");
  return plural?.stem.replace(/ies$/, "y").replace(/(x|ch|sh|ss)es$|s$/, "$1");
}
