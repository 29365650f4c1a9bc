import { keywordRules } from "../../ruby/keywords.ts";
import { singularOf } from "../candidates/inflections.ts";
import { receiverAt } from "../candidates/receiver.ts";
import type { Proposal } from "../chips/suggestion.ts";
import { createInferrer } from "../inference/expression.ts";
import type { Call } from "../inference/inferrer.ts";
import { listAfter } from "../inference/parameters.ts";
import { needsArgument, signatureOf, type Signature } from "../inference/signature.ts";
import type { LocatedUse, Outline, Place } from "../outline/outline.ts";
import { chainStart, closerOf, isCommandArgument, openerOf } from "../outline/walk.ts";
import { propose, type Idiom, type IdiomInput } from "./idiom.ts";

type Callee = Pick<Call, "receiver" | "name">;

/** The words of Ruby's documentation for one of a collection's values. */
const ELEMENT = /^(?:element|elt|item|obj|object|array)$/;
const ALTERNATIVES: Record<string, string[] | undefined> = {
  i: ["j", "k", "n"],
  index: ["i", "j"],
  key: ["k"],
  value: ["v"],
  item: ["element", "entry"],
};

/** What the user's own method yields. Undefined if it takes no block. */
function yieldedNames(outline: Outline, { place }: LocatedUse, parameters: string) {
  const { frame } = outline.token(place);
  if (frame?.kind !== "def") return undefined;
  const end = closerOf(outline, openerOf(outline, frame, place));
  const first = outline.usesOf("yield").find((use) => use.place > place && use.place < end);
  if (!first) return parameters.includes("&") ? ["item"] : undefined;
  return listAfter(outline, first.place).map((at) =>
    outline.token(at).role === "name" ? outline.token(at).text : "value",
  );
}

function documentedNames(outline: Outline, { core, definition, parameters }: Signature) {
  if (definition) return yieldedNames(outline, definition, parameters);
  if (core?.block) return core.block.match(/\w+/g) ?? [];
  if (!core?.resultWithBlock) return undefined;
  const count = core.yields.split(" ").filter(Boolean).length;
  return count === 2 ? ["a", "b"] : ["item"].slice(0, count);
}

/** Names for a block's parameters that hide nothing in use: `cat` for `cats`, `j` inside `|i|`. */
function freeNames(
  { context, bindingOf }: IdiomInput,
  names: readonly string[],
  method: Place,
): string[] {
  const { outline } = context;
  let singular: string | undefined;
  for (let at = chainStart(outline, method); at < method - 1 && at >= 0; at = outline.next(at)) {
    singular =
      singularOf(
        outline
          .token(at)
          .text.replace(/^[@$]+/, "")
          .toLowerCase(),
      ) ?? singular;
  }
  const chosen: string[] = [];
  const isFree = (name: string) =>
    bindingOf(name) === "unknown" && !chosen.includes(name) && !keywordRules.has(name);
  for (const documented of names) {
    const name = ELEMENT.test(documented) ? "item" : documented;
    const wishes = [
      ...(name === "item" && singular ? [singular] : []),
      name,
      ...(ALTERNATIVES[name] ?? []),
    ];
    let free = wishes.find(isFree);
    for (let number = 2; !free; number++) free = [`${name}${number}`].find(isFree);
    chosen.push(free);
  }
  return chosen;
}

/** Both forms of the block of the call at `place`, each after `lead`. */
function blocksFor(
  input: IdiomInput,
  callee: Callee,
  place: Place,
  lead: string,
  probability: number,
): Proposal[] {
  const { context } = input;
  const { outline, textAfter, textBefore, typed } = context;
  const signature = signatureOf(outline, callee);
  const lacksArgument =
    signature && needsArgument(signature) && outline.token(place + 1).text !== "(";
  const documented = signature && !lacksArgument && documentedNames(outline, signature);
  if (!documented) return [];
  const names = freeNames(input, documented, place);
  const parameters = names.length > 0 ? ` |${names.join(", ")}|` : "";
  const needsBraces =
    textAfter.trim() !== "" ||
    isCommandArgument(outline, place + 1) ||
    /^\s*(?:while|until|for) /.test(textBefore);
  const forms = [`{${parameters} `, ...(needsBraces ? [] : [`do${parameters}`])];
  const isOptional = signature.core?.block === "";
  const isChosen = typed === lead.trim();
  return forms.map((form) => ({
    text: lead + form,
    probability: probability * (isOptional ? 0.02 : isChosen ? 0.4 : 0.15),
    taps: 5,
    isPinned: isChosen && !isOptional,
  }));
}

/** `{ |cat| }` and `do |cat|` after `cats.select`, and with the method's name while that is being typed. */
export const blocks: Idiom = (input) => {
  const { outline, place, slot, typed, textBefore, previous } = input.context;
  if (slot === "text" || slot === "definition" || slot === "parameter" || textBefore.endsWith("&:"))
    return [];
  if (typed || slot === "member") {
    const receiver = slot === "member" ? receiverAt(input.context).type : null;
    return input.words
      .filter(({ lexeme }, rank) => rank === 0 || lexeme === typed)
      .flatMap(({ lexeme: name, probability }) =>
        blocksFor(input, { receiver, name }, place, `${name} `, probability),
      );
  }
  if (previous.role !== "call" && previous.role !== "name" && previous.text !== ")") return [];
  const { call } = createInferrer(outline).chainEndingAt(place - 1);
  if (!call || (call.argument !== undefined && /^[&:]/.test(outline.token(call.argument).text)))
    return [];
  return blocksFor(input, call, call.place, textBefore.endsWith(" ") ? "" : " ", 1);
};

/** `cat` in `cats.each do |`. */
export const blockParameters: Idiom = (input) => {
  const { outline, place, previous, state } = input.context;
  if (previous.opens?.kind !== "pipes") return [];
  const { call } = createInferrer(outline).chainEndingAt(place - 3);
  const signature = call && signatureOf(outline, call);
  const documented = signature && documentedNames(outline, signature);
  if (!call || !documented?.length) return [];
  const names = freeNames(input, documented, call.place);
  const all = state.options.predictSymbols ? [`${names.join(", ")}|`] : [];
  return propose(input.context, [names[0], ...all], 0.5);
};

const CONSTRUCTS = new Set(["def", "if", "unless", "while", "until", "case", "class", "module"]);

/** `def … end` and its kin, where the rest of the line is free. */
export const constructs: Idiom = ({ context: { slot, typed, textAfter }, words }) => {
  if (slot !== "statement" || typed === "" || textAfter.trim() !== "") return [];
  const word = words.find(
    ({ lexeme }, rank) => CONSTRUCTS.has(lexeme) && (rank < 3 || lexeme === typed),
  );
  if (!word) return [];
  const { lexeme, probability } = word;
  const isPinned = typed.length > 1 && word === words[0];
  return [
    {
      text: `${lexeme} `,
      probability: lexeme === typed ? 1 : probability / 2,
      taps: 2,
      isPinned,
      block: "header",
    },
  ];
};
