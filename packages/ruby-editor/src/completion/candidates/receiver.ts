import type { CompletionContext } from "../context.ts";
import { coreMethods } from "../core/core-table.ts";
import { asReceiver, rubyType, type RubyType } from "../core/ruby-type.ts";
import { LIKELY_RECEIVERS, yieldedBy } from "../inference/calls.ts";
import { createInferrer } from "../inference/expression.ts";
import type { Outline } from "../outline/outline.ts";
import { openerOf, receiverEnd } from "../outline/walk.ts";
import { toClassName } from "./inflections.ts";

/** What the value before the dot is. */
export interface Receiver {
  /** Its type, where the code shows it. */
  readonly type: RubyType | undefined;
  /** Otherwise, the core types that have every method the file calls on that name. */
  readonly possible: readonly string[];
}

/** Treated as unknown: a value that starts as nil is assigned later, and `x.class` can be any class. */
const VAGUE_TYPES = new Set(["NilClass", "Class"]);
const MOST_CALLS = 24;

const receivers = new WeakMap<CompletionContext, Receiver>();

/** For a context whose slot is "member". */
export function receiverAt(context: CompletionContext): Receiver {
  const infer = context.previous.role === "dot" ? valueBeforeDot : blockArgument;
  const receiver = receivers.get(context) ?? infer(context);
  receivers.set(context, receiver);
  return receiver;
}

const usableType = (type: RubyType | undefined) =>
  type && !VAGUE_TYPES.has(type.name) ? asReceiver(type) : undefined;

/** In `words.map(&:`, each of the words. */
function blockArgument({ outline, place, before }: CompletionContext): Receiver {
  const { frame } = before;
  const argumentsStart =
    frame?.kind === "parentheses" ? openerOf(outline, frame, place) : place - 1;
  const inferrer = createInferrer(outline);
  const { call } = inferrer.chainEndingAt(outline.previous(argumentsStart));
  return { type: usableType(call && yieldedBy(inferrer, call)[0]), possible: [] };
}

/** `Game` for `game`, if a required script defines that class. */
function namesake(outline: Outline, variable: string): RubyType | undefined {
  const name = toClassName(variable);
  const isRequired = outline
    .usesOf(name)
    .some(({ use, place }) => use.role === "class" && outline.fileAt(place).path);
  return isRequired ? rubyType(name) : undefined;
}

function valueBeforeDot({ outline, place, typed }: CompletionContext): Receiver {
  const last = receiverEnd(outline, outline.previous(place));
  const type = usableType(createInferrer(outline).chainEndingAt(last).type);
  const { text, closes } = outline.token(last);
  if (type || closes) return { type, possible: [] };
  // It is only a guess, so once a letter is typed every method is offered again.
  const guess = typed === "" ? namesake(outline, text) : undefined;
  if (guess) return { type: guess, possible: [] };

  let possible = LIKELY_RECEIVERS;
  const uses = outline.usesOf(text.replace(/^[@$]+/, "")).filter((use) => use.place < last);
  for (const use of uses.slice(-MOST_CALLS)) {
    const call = outline.token(use.place + 2);
    if (call.role !== "call" || outline.token(use.place).text !== text) continue;
    possible = possible.filter((owner) => coreMethods(owner).has(call.text));
  }
  return { type, possible: possible.length < LIKELY_RECEIVERS.length ? possible : [] };
}
