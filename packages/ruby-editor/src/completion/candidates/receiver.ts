import { coreMethods } from "../core/core-table.ts";
import { asReceiver, type RubyType } from "../core/ruby-type.ts";
import { LIKELY_RECEIVERS } from "../inference/calls.ts";
import { createReader } from "../inference/expression.ts";
import { receiverEnd } from "../outline/walk.ts";
import type { Site } from "../site.ts";

/** What the value before the dot is. */
export interface Receiver {
  /** Its type, where the code shows it. */
  readonly type: RubyType | undefined;
  /** Otherwise, the core types that have every method the file calls on that name. */
  readonly possible: readonly string[];
}

/** A value that starts as nil becomes something else, and `x.class` can be any class. */
const UNTELLING = new Set(["NilClass", "Class"]);
const MOST_CALLS = 24;

export function receiverAt({ outline, place }: Site): Receiver {
  const last = receiverEnd(outline, outline.previous(place));
  const found = createReader(outline).chainEndingAt(last).type;
  const type = found && !UNTELLING.has(found.name) ? asReceiver(found) : undefined;
  const { text, closes } = outline.piece(last);
  if (type || closes) return { type, possible: [] };

  let possible = LIKELY_RECEIVERS;
  const uses = outline.usesOf(text.replace(/^[@$]+/, "")).filter((use) => use.place < last);
  for (const use of uses.slice(-MOST_CALLS)) {
    const call = outline.piece(use.place + 2);
    if (call.role !== "call" || outline.piece(use.place).text !== text) continue;
    possible = possible.filter((owner) => coreMethods(owner).has(call.text));
  }
  return { type, possible: possible.length < LIKELY_RECEIVERS.length ? possible : [] };
}
