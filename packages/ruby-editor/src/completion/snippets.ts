import type { CompletionContext } from "./context.ts";
import type { RubyType } from "./core/ruby-type.ts";
import type { Suggestion } from "./suggestion.ts";

type Snippet = { label: string; expansion: [string, string] };

const construct = (word: string, rest = "\nend"): [string, Snippet] => [
  word,
  { label: `${word} … end`, expansion: [`${word} `, rest] },
];

const CONSTRUCTS = new Map([
  ...["def", "if", "unless", "while", "class", "module"].map((word) => construct(word)),
  construct("case", "\nwhen \nend"),
]);

const BLOCK_PARAMETERS = new Map([
  ["each", "x"],
  ["map", "x"],
  ["select", "x"],
  ["times", "i"],
  ["each_with_index", "x, i"],
]);

function blockSnippet(word: string, receiver: RubyType | undefined): Snippet | undefined {
  const usual = BLOCK_PARAMETERS.get(word);
  const label = `${word} do |${receiver?.name === "Hash" && usual === "x" ? "key, value" : usual}|`;
  return usual ? { label, expansion: [`${label}\n  `, "\nend"] } : undefined;
}

/** The whole construct that `word` starts, where the rest of the line is free for it. */
export function snippetFor(
  word: string,
  context: CompletionContext,
  receiver: RubyType | undefined,
): Suggestion | undefined {
  if (!context.endsLine) return undefined;
  const snippet =
    context.slot === "member"
      ? blockSnippet(word, receiver)
      : context.slot === "statement" && CONSTRUCTS.get(word);
  return snippet ? { ...snippet, kind: "snippet", span: context.span } : undefined;
}
