import { callAround } from "../inference/call-around.ts";
import { createInferrer } from "../inference/expression.ts";
import { NOWHERE } from "../outline/outline.ts";
import { declaresLocal } from "../outline/scope.ts";
import { propose, type Idiom } from "./idiom.ts";

const CONDITION = /\b(?:if|elsif|unless|while|until) /;

/** After `score `: assignments at the start of a statement, and comparisons in a condition. */
export const operators: Idiom = ({ context, bindingOf }) => {
  const { outline, place, previous, typed, textBefore, slot } = context;
  if (typed || slot === "text" || !textBefore.endsWith(" ")) return [];
  const isName =
    previous.kind === "variable" || (previous.role === "name" && previous.kind === "plain");
  const binding = isName && bindingOf(previous.text);
  if (!binding || binding === "method" || (binding === "defined" && previous.kind !== "variable"))
    return [];
  if (textBefore.trim() !== previous.text) {
    const startsComparison =
      CONDITION.test(textBefore) && !/^[=!<>]/.test(outline.token(place - 2).text);
    return startsComparison ? propose(context, ["== ", "> ", "< ", "!= "], 0.1) : [];
  }
  if (binding === "unknown") return propose(context, ["= "], 0.8);
  const type = createInferrer(outline).chainEndingAt(place - 1).type?.name;
  return propose(context, ["= ", type === "Array" ? "<< " : "+= ", "-= ", "== "], 0.1, 2);
};

/** A beginner's first word. */
export const firstWord: Idiom = ({ context }) => {
  const { state, outline, place, typed } = context;
  const isFirst = typed === "" && outline.previous(place) === NOWHERE;
  return isFirst ? propose(context, [state.options.predictSymbols ? "puts " : "puts"], 0.9) : [];
};

/** `.chomp` after `gets`. */
export const chomp: Idiom = ({ context }) =>
  context.typed === "gets" && context.slot !== "text" ? propose(context, ["gets.chomp"], 0.99) : [];

const LINES_SEARCHED = 30;
const MAX_INTERPOLATIONS = 4;

/** `#{name}` in a string, for the variables that were used last. */
export const interpolations: Idiom = ({ context, bindingOf }) => {
  const { outline, row, before, typed, textBefore } = context;
  const interpolates = before.frame?.literal?.interpolates && before.frame.kind !== "regexp";
  if (!interpolates || textBefore.endsWith("\\")) return [];
  const isStarted = typed === "#";
  const letters = isStarted ? "" : typed;
  const names = new Set<string>();
  for (let at = row; at > row - LINES_SEARCHED && names.size < MAX_INTERPOLATIONS; at--) {
    const { uses } = outline.line(at);
    for (const { spelling, stem, role } of [...uses.filter(declaresLocal), ...uses]) {
      // In `text = "‸"`, the variable has no value yet.
      if ((at === row && role === "assigned") || spelling[0] === "." || !stem.startsWith(letters))
        continue;
      if (spelling[0] === "@" || bindingOf(spelling) === "local") names.add(spelling);
    }
  }
  const startsWord = typed === "" && /[ "($]$/.test(textBefore);
  return [...names].slice(0, MAX_INTERPOLATIONS).map((name, rank) => ({
    text: `#{${name}}`,
    probability: (isStarted ? 0.5 : startsWord ? 0.05 : 0.004) / (rank + 1),
    taps: 3,
    isPinned: startsWord && rank === 0,
  }));
};

/** `name:` in `hi(`, for each keyword parameter that the call has not been given. */
export const keywordArguments: Idiom = ({ context }) => {
  const { slot, previous, textBefore, textAfter } = context;
  const startsArgument =
    /^[(,]$/.test(previous.text) || previous.role === "name" || previous.role === "call";
  if (slot === "text" || slot === "parameter" || !startsArgument) return [];
  const found = callAround({ ...context, column: textBefore.length });
  if (!found?.signature.definition) return [];
  const given = textBefore + textAfter;
  const keywords = found.signature.parameters.match(/\w+:(?!:)/g) ?? [];
  const missing = keywords.filter((keyword) => !new RegExp(`\\b${keyword}`).test(given));
  const space = context.state.options.predictSymbols ? " " : "";
  return propose(
    context,
    missing.map((keyword) => keyword + space),
    0.7,
    2,
  );
};
