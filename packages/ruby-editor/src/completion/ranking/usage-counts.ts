import type { Receiver } from "../candidates/receiver.ts";
import type { CompletionContext } from "../context.ts";
import { NO_TOKEN } from "../outline/tokens.ts";
import { innermost, isDefinitionBody } from "../outline/uses.ts";

/** How often programs write each word under one key, on a logarithmic scale from 1. */
export type UsageCounts = ReadonlyMap<string, number>;

/**
 * The keys of the usage table that apply at the caret, in the order of `USAGE_FEATURES`.
 * A key that does not apply is empty.
 */
export function usageKeysAt(context: CompletionContext, receiver: Receiver | undefined): string[] {
  const { slot, preceding, precedingPair, before, outline } = context;
  if (receiver) {
    const { type, possible } = receiver;
    const name = preceding.replace(/^@/, "");
    const plural = /[a-z][^s]s$/.test(name) ? "plural" : "";
    const shape = type ? `${type.name}[${type.parts[0]?.name ?? ""}]` : plural;
    const likely = type?.name ?? (possible.length <= 2 ? possible[0] : "");
    const [lead = NO_TOKEN, second = NO_TOKEN] = outline.line(context.row).tokens;
    const leads =
      lead.from < context.previous.from && (lead.kind === "keyword" || lead.text === "puts");
    const purpose = leads ? lead.text : second.text === "=" ? "=" : "";
    return [".", likely ? `${likely}.` : "", shape && `${shape}..`, `. ${name}`, `. in ${purpose}`];
  }
  const definition = innermost(before.frame, isDefinitionBody)?.kind ?? "top";
  const above = outline.line(context.row - 1).tokens[0]?.text ?? "";
  const opening = slot === "statement" ? `below ${above}` : "";
  return [
    "name",
    `${slot} in ${definition}`,
    `${slot} in ${before.frame?.kind}`,
    `${slot} ${preceding}`,
    opening || `${slot} ${precedingPair}`,
  ];
}

/** Unpacks `word count word count…` when a key is first asked for. */
export function usageTable(
  packed: Readonly<Record<string, string>>,
): (key: string) => UsageCounts | undefined {
  const texts = new Map(Object.entries(packed));
  const usage = new Map<string, UsageCounts>();
  return (key) => {
    const text = texts.get(key);
    if (text === undefined) return undefined;
    let counts = usage.get(key);
    if (!counts) {
      const fields = text.split(" ");
      const words = fields.filter((_, index) => index % 2 === 0);
      counts = new Map(
        words.map((word, index) => [word, 1 + Math.log(Number(fields[index * 2 + 1]))]),
      );
      usage.set(key, counts);
    }
    return counts;
  };
}
