import type { Frame } from "../../ruby/nesting.ts";
import { EDGE, isBlock, type Piece } from "./pieces.ts";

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
  /** The name without marks. */
  readonly stem: string;
  /** With them: `name`, `.name`, `@name`, `$name`, `:name` or `name:`. */
  readonly spelling: string;
  /** The stem's first letter, in lower case. */
  readonly initial: string;
  readonly role: Role;
  /** Which piece of the line it is. */
  readonly index: number;
  /** The cues of the two pieces before it, not counting a dot. */
  readonly after: string;
  readonly afterPair: string;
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
/** Locals from outside cannot be seen inside these. */
export const isGate = (frame: Frame): boolean => frame.kind === "def" || isClassBody(frame);
export const isScope = (frame: Frame): boolean => isGate(frame) || isBlock(frame);

const ASSIGNMENT = /^(?:\|\||&&|\*\*|<<|[-+*/%])?=$/;
const BEFORE_PARAMETER = /^(?:[(|,&^]|\*\*?)$/;

export function isAssignment({ kind, text }: Piece): boolean {
  return kind === "operator" && text.endsWith("=") && ASSIGNMENT.test(text);
}

/** The kind of parameter that a name at `index` of a line would be, inside `frame`. */
export function parameterRole(pieces: readonly Piece[], index: number, frame: Frame | null) {
  if (!frame) return undefined;
  const previous = pieces[index - 1] ?? EDGE;
  if (frame.kind === "def") {
    // `def add a, b` has no parentheses.
    let at = index - 1;
    while (pieces[at]?.text === "," && pieces[at - 1]?.role === "name") at -= 2;
    return pieces[at]?.role === "definition" ? "parameter" : undefined;
  }
  if (frame.kind !== "pipes" && frame.kind !== "parentheses") return undefined;
  if (!BEFORE_PARAMETER.test(previous.cue)) return undefined;
  if (frame.kind === "pipes" || frame.parent?.kind === "pipes") return "blockParameter";
  if (frame.outerAwaiting === "lambdaBody") return "blockParameter";
  return frame.outerAwaiting === "defBody" ? "parameter" : undefined;
}

/** Whether the name at `index` is one of the targets in `a, b = pair` or `for a, b in pairs`. */
function isListedTarget(pieces: readonly Piece[], index: number): boolean {
  let first = index;
  let last = index;
  while (pieces[first - 1]?.text === "," && index - first < DEEPEST) first -= 2;
  while (pieces[last + 1]?.text === "," && last - index < DEEPEST) last += 2;
  const lead = pieces[first - 1] ?? EDGE;
  return lead.text === "for" || (lead.role === "break" && pieces[last + 1]?.text === "=");
}

function roleOf(pieces: readonly Piece[], index: number): Role {
  const piece = pieces[index];
  const previous = pieces[index - 1] ?? EDGE;
  if (piece.role === "definition") return previous.role === "dot" ? "classMethod" : "method";
  if (piece.kind === "constant" && pieces[0].opens && isClassBody(pieces[0].opens)) {
    const isName = previous.opens || (previous.text === "::" && index === 3);
    if (isName && pieces[index + 1]?.text !== "::") return "class";
  }
  if (piece.role === "name" || piece.role === "label") {
    const parameter = parameterRole(pieces, index, piece.frame);
    if (parameter) return parameter;
  }
  if (piece.role === "call" || piece.kind === "symbol" || piece.kind === "keyword") return "read";
  const caught = previous.text === "=>" && pieces[0].text === "rescue";
  const matched = pieces[0].text === "in" && piece.role === "name" && piece.kind === "plain";
  const assigned = isAssignment(pieces[index + 1] ?? EDGE) || isListedTarget(pieces, index);
  return caught || matched || assigned ? "assigned" : "read";
}

const NAMED = /^(?:@@?|[$:])?([A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*[?!]?)[:=]?$/;
const DECLARES = /^attr_(?:reader|writer|accessor)$/;

/** The names on a line. */
export function usesOf(pieces: readonly Piece[]): Use[] {
  const uses: Use[] = [];
  let declaring = false;
  for (let index = 0; index < pieces.length; index++) {
    const { kind, role: tokenRole, text } = pieces[index];
    if (tokenRole === "break") declaring = false;
    if (kind === "operator" || kind === "string" || kind === "regexp" || kind === "number")
      continue;
    if (kind === "plain" && tokenRole !== "name") continue;
    const stem = tokenRole === "content" ? undefined : NAMED.exec(text)?.[1];
    if (!stem) continue;

    const cued = pieces[index - 1]?.role === "dot" ? index - 2 : index - 1;
    const after = (pieces[cued] ?? EDGE).cue;
    const role = declaring && text[0] === ":" ? "attribute" : roleOf(pieces, index);
    const isMember = tokenRole === "call" || (kind === "constant" && cued < index - 1);
    uses.push({
      stem,
      spelling: role !== "read" && kind !== "variable" ? stem : isMember ? `.${text}` : text,
      initial: stem[0].toLowerCase(),
      role,
      index,
      after,
      afterPair: `${(pieces[cued - 1] ?? EDGE).cue} ${after}`,
    });
    if (kind === "method") {
      declaring ||=
        tokenRole === "call" ? after === "Struct" || after === "Data" : DECLARES.test(text);
    }
  }
  return uses;
}
