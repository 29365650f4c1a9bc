import type { Frame } from "../../ruby/nesting.ts";
import { NO_TOKEN, isBlock, type CodeToken } from "./tokens.ts";

/** What a name is doing where it is written. */
export type Role =
  | "read"
  | "assigned"
  | "parameter"
  | "blockParameter"
  | "method"
  | "classMethod"
  /** Declared by `attr_*`, `Struct.new` or `Data.define`. */
  | "attribute"
  /** The name after `class` or `module`. */
  | "class";

export interface Use {
  /** The name without its sigil, dot or colon. */
  readonly stem: string;
  /** With them: `name`, `.name`, `@name`, `$name`, `:name` or `name:`. */
  readonly spelling: string;
  /** The stem's first letter, in lower case. */
  readonly initial: string;
  readonly role: Role;
  /** Which token of the line it is. */
  readonly index: number;
  /** The normalised token before it, and the two before it. A dot is skipped. */
  readonly preceding: string;
  readonly precedingPair: string;
}

/** Real code nests far less, and the bound keeps a run of open brackets from taking quadratic time. */
const DEEPEST = 64;

export function innermost(frame: Frame | null, test: (frame: Frame) => boolean): Frame | null {
  for (let left = DEEPEST; frame && left > 0; frame = frame.parent, left--) {
    if (test(frame)) return frame;
  }
  return null;
}

export const isClassBody = ({ kind }: Frame): boolean => kind === "class" || kind === "module";
/** The body of a `def`, `class` or `module`, which cannot see the locals outside it. */
export const isDefinitionBody = (frame: Frame): boolean =>
  frame.kind === "def" || isClassBody(frame);
export const isScope = (frame: Frame): boolean => isDefinitionBody(frame) || isBlock(frame);

const ASSIGNMENT = /^(?:\|\||&&|\*\*|<<|[-+*/%])?=$/;
const BEFORE_PARAMETER = /^(?:[(|,&^]|\*\*?)$/;

export function isAssignment({ kind, text }: CodeToken): boolean {
  return kind === "operator" && text.endsWith("=") && ASSIGNMENT.test(text);
}

/** The kind of parameter that a name at `index` of a line would be, inside `frame`. */
export function parameterRole(tokens: readonly CodeToken[], index: number, frame: Frame | null) {
  if (!frame) return undefined;
  const previous = tokens[index - 1] ?? NO_TOKEN;
  if (frame.kind === "def") {
    // `def add a, b` has no parentheses.
    let at = index - 1;
    while (tokens[at]?.text === "," && tokens[at - 1]?.role === "name") at -= 2;
    return tokens[at]?.role === "definition" ? "parameter" : undefined;
  }
  if (frame.kind !== "pipes" && frame.kind !== "parentheses") return undefined;
  if (!BEFORE_PARAMETER.test(previous.normalised)) return undefined;
  if (frame.kind === "pipes" || frame.parent?.kind === "pipes") return "blockParameter";
  if (frame.outerAwaiting === "lambdaBody") return "blockParameter";
  return frame.outerAwaiting === "defBody" ? "parameter" : undefined;
}

/** Whether the name at `index` is one of the targets in `a, b = pair` or `for a, b in pairs`. */
function isListedTarget(tokens: readonly CodeToken[], index: number): boolean {
  let first = index;
  let last = index;
  while (tokens[first - 1]?.text === "," && index - first < DEEPEST) first -= 2;
  while (tokens[last + 1]?.text === "," && last - index < DEEPEST) last += 2;
  const lead = tokens[first - 1] ?? NO_TOKEN;
  return lead.text === "for" || (lead.role === "break" && tokens[last + 1]?.text === "=");
}

function roleOf(tokens: readonly CodeToken[], index: number): Role {
  const token = tokens[index];
  const previous = tokens[index - 1] ?? NO_TOKEN;
  if (token.role === "definition") return previous.role === "dot" ? "classMethod" : "method";
  if (token.kind === "constant" && tokens[0].opens && isClassBody(tokens[0].opens)) {
    const isName = previous.opens || (previous.text === "::" && index === 3);
    if (isName && tokens[index + 1]?.text !== "::") return "class";
  }
  if (token.role === "name" || token.role === "label") {
    const parameter = parameterRole(tokens, index, token.frame);
    if (parameter) return parameter;
  }
  if (token.role === "call" || token.kind === "symbol" || token.kind === "keyword") return "read";
  const caught = previous.text === "=>" && tokens[0].text === "rescue";
  const matched = tokens[0].text === "in" && token.role === "name" && token.kind === "plain";
  const assigned = isAssignment(tokens[index + 1] ?? NO_TOKEN) || isListedTarget(tokens, index);
  return caught || matched || assigned ? "assigned" : "read";
}

const NAMED = /^(?:@@?|[$:])?([A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*[?!]?)[:=]?$/;
const DECLARES = /^attr_(?:reader|writer|accessor)$/;

/** The names on a line. */
export function usesOf(tokens: readonly CodeToken[]): Use[] {
  const uses: Use[] = [];
  let declaring = false;
  for (let index = 0; index < tokens.length; index++) {
    const { kind, role: tokenRole, text } = tokens[index];
    if (tokenRole === "break") declaring = false;
    if (kind === "operator" || kind === "string" || kind === "regexp" || kind === "number")
      continue;
    if (kind === "plain" && tokenRole !== "name") continue;
    const stem = tokenRole === "content" ? undefined : NAMED.exec(text)?.[1];
    if (!stem) continue;

    const precedingAt = tokens[index - 1]?.role === "dot" ? index - 2 : index - 1;
    const preceding = (tokens[precedingAt] ?? NO_TOKEN).normalised;
    const role = declaring && text[0] === ":" ? "attribute" : roleOf(tokens, index);
    const isMember = tokenRole === "call" || (kind === "constant" && precedingAt < index - 1);
    uses.push({
      stem,
      spelling: role !== "read" && kind !== "variable" ? stem : isMember ? `.${text}` : text,
      initial: stem[0].toLowerCase(),
      role,
      index,
      preceding,
      precedingPair: `${(tokens[precedingAt - 1] ?? NO_TOKEN).normalised} ${preceding}`,
    });
    if (kind === "method") {
      declaring ||=
        tokenRole === "call" ? preceding === "Struct" || preceding === "Data" : DECLARES.test(text);
    }
  }
  return uses;
}
