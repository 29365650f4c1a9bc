import { frameLeftOpen, layoutCloses } from "../../commands/auto-end.ts";
import { clauses } from "../../ruby/keywords.ts";
import type { Frame } from "../../ruby/nesting.ts";
import type { CompletionContext } from "../context.ts";
import { rowOf } from "../outline/outline.ts";
import { innermost, isClassBody, isDefinitionBody } from "../outline/uses.ts";
import { openerOf } from "../outline/walk.ts";

const VALUES = ["true", "false", "nil", "self"];
const FOLLOWERS = ["do", "if", "unless", "and", "or", "while", "until", "then", "in"];
const OPENERS = ["if", "unless", "while", "until", "case", "for", "begin"];

/** With more lines than this below the caret, counting their `end`s would delay the suggestions. */
const MAX_LINES_COUNTED = 150;

/** Whether the caret's line could be the `end` that the construct around it still needs. */
function needsEnd({ slot, before, state, row, place, outline }: CompletionContext): boolean {
  const { frame } = before;
  if (slot !== "statement" || frame?.closer !== "end") return false;
  if (outline.token(place - 1).text === ";") return true;
  // Just above an `end` that the editor wrote, it steps over that one.
  const { document, selection, closers } = state;
  if (closers[0]?.text === "end" && !document.slice(selection.head, closers[0].at).trim())
    return true;
  if (layoutCloses(state, row, frame, row + 1)) return false;
  return document.lineCount - row > MAX_LINES_COUNTED || frameLeftOpen(state) !== null;
}

/** The `else`, `when` or the like whose part of the innermost construct the caret is in. */
function latestClause({ outline, row, place, before: { frame } }: CompletionContext) {
  if (!frame) return undefined;
  const firstRow = Math.max(rowOf(openerOf(outline, frame, place)), row - MAX_LINES_COUNTED);
  for (let above = row - 1; above > firstRow; above--) {
    const first = outline.line(above).tokens[0];
    if (first?.frame?.depth === frame.depth && clauses.has(first.text)) return first.text;
  }
  return undefined;
}

function nextClauses({ kind }: Frame, latest: string | undefined): string[] {
  if (latest === "else" || latest === "ensure") return [];
  if (kind === "if") return ["else", "elsif"];
  if (kind === "unless") return ["else"];
  if (kind === "case") return latest ? [latest, "else"] : ["when", "in"];
  if (!clauses.get("rescue")?.includes(kind)) return [];
  return latest ? ["rescue", "ensure", "else"] : ["rescue", "ensure"];
}

const keywordCache = new WeakMap<CompletionContext, readonly string[]>();

/** The keywords that Ruby allows at the caret. */
export function keywordsAt(context: CompletionContext): readonly string[] {
  const keywords = keywordCache.get(context) ?? findKeywords(context);
  keywordCache.set(context, keywords);
  return keywords;
}

function findKeywords(context: CompletionContext): string[] {
  const { slot, previous, typed } = context;
  const { frame, expecting } = context.before;
  const closing = "end".startsWith(typed) && needsEnd(context) ? ["end"] : [];
  if (slot === "follower") return FOLLOWERS;
  if (slot === "definition") return previous.role === "dot" ? [] : ["self"];
  if (slot !== "statement" && slot !== "value") return [];

  const definition = innermost(frame, isDefinitionBody);
  const inMethod = definition?.kind === "def";
  const inLoop = innermost(frame, ({ kind }) => /^(while|until|for|do|block)$/.test(kind));
  const words = [...VALUES, ...(inMethod ? ["yield", "super"] : [])];
  const jumps = [
    ...(definition && isClassBody(definition) ? [] : ["return"]),
    ...(inLoop ? ["break", "next"] : []),
  ];
  if (slot === "value") {
    if (!typed) return previous.role === "call" || previous.text === "loop" ? ["do"] : [];
    const more = expecting === "value" ? ["if", "case", "not", "defined?", ...jumps] : FOLLOWERS;
    return [...words, ...more];
  }
  const clause = latestClause(context);
  const definitions = inMethod ? ["def"] : ["def", "class", "module", "alias"];
  const retry = clause === "rescue" ? ["retry"] : [];
  return [
    ...closing,
    ...(frame ? nextClauses(frame, clause) : []),
    ...definitions,
    ...OPENERS,
    ...jumps,
    ...words,
    ...retry,
  ];
}
