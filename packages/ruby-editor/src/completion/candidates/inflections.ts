import type { CompletionContext } from "../context.ts";

const IRREGULAR = new Map([
  ["people", "person"],
  ["children", "child"],
  ["movies", "movie"],
  ["indices", "index"],
]);

/** `cat` for `cats`. Undefined if the name does not look like a plural. */
export function singularOf(name: string): string | undefined {
  if (IRREGULAR.has(name)) return IRREGULAR.get(name);
  if (!/^[a-z]\w+[^s]s$/.test(name) || name === "times") return undefined;
  return name.replace(/ies$/, "y").replace(/(x|ch|sh|ss)es$|s$/, "$1");
}

/** In `cats.each do |`, the `cat` that the block's parameter is likely to be called. */
export function singularAt({ outline, row, slot, before }: CompletionContext): string | undefined {
  if (slot !== "parameter" || before.frame?.kind !== "pipes") return undefined;
  return outline
    .line(row)
    .uses.map(({ stem }) => singularOf(stem))
    .findLast(Boolean);
}

/** `WordCount` for `word_count`, `@word_count` or `02-word-count`. */
export function toClassName(name: string): string {
  const words = name.match(/[a-z][a-z\d]*/gi) ?? [];
  return words.map((word) => word[0].toUpperCase() + word.slice(1)).join("");
}
