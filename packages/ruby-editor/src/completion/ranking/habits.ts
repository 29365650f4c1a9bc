import type { Receiver } from "../candidates/receiver.ts";
import { EDGE } from "../outline/pieces.ts";
import { innermost, isGate } from "../outline/uses.ts";
import type { Site } from "../site.ts";

/** For one context, how often each word is written there, on a logarithmic scale from 1. */
export type Habit = ReadonlyMap<string, number>;

/**
 * The contexts that a site is in, broadest first. Each position has a weight of its own, and is
 * empty where it does not apply.
 */
export function contextsOf(site: Site, receiver: Receiver | undefined): string[] {
  const { slot, after, afterPair, before, outline } = site;
  if (receiver) {
    const { type, possible } = receiver;
    const name = after.replace(/^@/, "");
    const plural = /[a-z][^s]s$/.test(name) ? "plural" : "";
    const shape = type ? `${type.name}[${type.parts[0]?.name ?? ""}]` : plural;
    const likely = type?.name ?? (possible.length <= 2 ? possible[0] : "");
    const [lead = EDGE, second = EDGE] = outline.line(site.row).pieces;
    const leads =
      lead.from < site.previous.from && (lead.kind === "keyword" || lead.text === "puts");
    const purpose = leads ? lead.text : second.text === "=" ? "=" : "";
    return [".", likely ? `${likely}.` : "", shape && `${shape}..`, `. ${name}`, `. in ${purpose}`];
  }
  const gate = innermost(before.frame, isGate)?.kind ?? "top";
  const above = outline.line(site.row - 1).pieces[0]?.text ?? "";
  const opening = slot === "statement" ? `below ${above}` : "";
  return [
    "name",
    `${slot} in ${gate}`,
    `${slot} in ${before.frame?.kind}`,
    `${slot} ${after}`,
    opening || `${slot} ${afterPair}`,
  ];
}

/** Unpacks `word count word count…` when a context is first asked for. */
export function habitReader(
  packed: Readonly<Record<string, string>>,
): (context: string) => Habit | undefined {
  const texts = new Map(Object.entries(packed));
  const habits = new Map<string, Habit>();
  return (context) => {
    const text = texts.get(context);
    if (text === undefined) return undefined;
    let habit = habits.get(context);
    if (!habit) {
      const fields = text.split(" ");
      const words = fields.filter((_, index) => index % 2 === 0);
      habit = new Map(
        words.map((word, index) => [word, 1 + Math.log(Number(fields[index * 2 + 1]))]),
      );
      habits.set(context, habit);
    }
    return habit;
  };
}
