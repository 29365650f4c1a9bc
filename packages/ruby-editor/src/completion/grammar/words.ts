import { clauses, keywordRules } from "../../ruby/keywords.ts";
import { loadedLibraries } from "../candidates/core.ts";
import { keywordsAt } from "../candidates/keywords.ts";
import { receiverAt } from "../candidates/receiver.ts";
import { isTestHelper } from "../candidates/test-helpers.ts";
import { coreConstants, everydayMethods } from "../core/core-table.ts";
import { coreMethodOf, coreTypesOf } from "../inference/calls.ts";
import { classAround } from "../outline/classes.ts";
import { innermost } from "../outline/uses.ts";
import { isCommandArgument } from "../outline/walk.ts";
import type { Hypothesis } from "../prediction/hypothesis.ts";
import {
  awaitsColon,
  followsValue,
  isCondition,
  isHeader,
  isUndefined,
  namesAncestor,
  namesClass,
  namesParameter,
  namesVariable,
  startsIndex,
  takesArgument,
  takesBlock,
} from "./expectations.ts";

const VALUE_KEYWORD = /^(?:true|false|nil|self|__FILE__)$/;
const MODIFIER = /^(?:if|unless|while|until)$/;
/** Methods of Ruby's that are also usual names for variables. */
const ALSO_VARIABLES = new Set(
  "count sum index max min first last length size hash key keys values lines chars step round name message".split(
    " ",
  ),
);

export function allowsWord(at: Hypothesis, word: string): boolean {
  const { last, lexemes, isSpaced } = at;
  const { expecting } = at.lineState;
  if (expecting === "definition" || expecting === "methodName") {
    const isName = /^[a-z]\w*[?!]?$/.test(word) && (word === "self" || !keywordRules.has(word));
    return isName && (isSpaced || last === ".");
  }
  if (!isSpaced && (isWordEnd(last) || followsValue(at))) return false;
  if (keywordRules.has(word))
    return !namesParameter(at) && !namesVariable(at) && allowsKeyword(at, word);
  if (namesParameter(at)) {
    const hidesLocal = at.prefix === "" && at.bindingOf(word) === "local";
    const isTaken = hidesLocal || lexemes.includes(word, 2);
    return /^[a-z_]\w*:?$/.test(word) && !isTaken;
  }
  if (namesClass(at)) return /^[A-Z]\w*$/.test(word);
  if (namesAncestor(at) && !couldBeAncestor(at, word)) return false;
  if (namesVariable(at)) return /^[a-z_]\w*$/.test(word);
  if (lexemes[0]?.startsWith("attr_")) return word[0] === ":";
  if (last.startsWith("require") && lexemes.length === 1 && !at.prefix) return false;
  if (followsValue(at) && !takesArgument(at)) return false;
  if (word.endsWith(":")) return followsValue(at) || allowsLabel(at, word);
  if (word[0] === ":" && startsIndex(at) && at.prefix.length < 2) {
    return at.origin.outline.usesOf(word.slice(1)).length > 0;
  }
  return (startsStatement(at) && couldNameVariable(word)) || !isUndefined(at, word);
}

const isWordEnd = (lexeme: string) => /\w[?!:]?$/.test(lexeme);

const startsStatement = ({ text, origin }: Hypothesis) =>
  text === "" && origin.slot === "statement";

function couldNameVariable(word: string): boolean {
  const isMethodName = /[?!]$/.test(word) || everydayMethods().has(word) || isTestHelper(word);
  return !isMethodName || ALSO_VARIABLES.has(word);
}

function couldBeAncestor({ origin, lexemes }: Hypothesis, word: string): boolean {
  const heir = lexemes[1] ?? classAround(origin.outline, origin.place, origin.before.frame);
  return /^[A-Z]\w*$/.test(word) && word !== heir;
}

function allowsLabel({ last, lexemes, lineState }: Hypothesis, label: string): boolean {
  const startsHash = (last === "" || last === "{") && lineState.frame?.kind === "hash";
  const isRepeated = lexemes.lastIndexOf(label) > lexemes.lastIndexOf("{");
  return (last === "," || last === "(" || startsHash) && !isRepeated;
}

function allowsKeyword(at: Hypothesis, word: string): boolean {
  const { frame, expecting } = at.lineState;
  if (startsStatement(at)) return keywordsAt(at.origin).includes(word);
  const isInMethod = innermost(frame, ({ kind }) => kind === "def") !== null;
  if (VALUE_KEYWORD.test(word) || (isInMethod && (word === "yield" || word === "super"))) {
    return !followsValue(at) || takesArgument(at);
  }
  if (expecting !== "value") return allowsKeywordAfterValue(at, word);
  if (word === "not" || word === "defined?") return isCondition(at);
  if (word === "return") return frame?.kind === "block";
  return at.last === "=" && (word === "if" || word === "case");
}

function allowsKeywordAfterValue(at: Hypothesis, word: string): boolean {
  const { lexemes } = at;
  const { frame, awaiting } = at.lineState;
  const [lead] = lexemes;
  if (word === "and" || word === "or") return isCondition(at) || at.prefix !== "";
  if (frame && frame.closer !== "end" && frame.kind !== "block") return false;
  if (word === "do" && awaiting === "loopBody") return lead !== "for" || lexemes.includes("in");
  if (word === "do") return allowsDo(at);
  if (word === "in") return lead === "for" && !lexemes.includes(word);
  if (word === "then") return (lead === "if" || clauses.has(lead)) && !lexemes.includes(word);
  return MODIFIER.test(word) && !isHeader(at) && !awaitsColon(at);
}

/** In `it "adds" do` the block is meant for the command. In `puts a.map do` it is not. */
function allowsDo(at: Hypothesis): boolean {
  if (/^(?:it|describe|context|RSpec)$/.test(at.lexemes[0])) return true;
  const context = takesBlock(at) ? at.context : null;
  return context !== null && !isCommandArgument(context.outline, context.place);
}

/** The user's own methods are left to the ranking of names, which knows which of them are private. */
export function allowsMember({ context, last }: Hypothesis, name: string): boolean {
  if (!context || !/^[a-z]\w*[?!]?$/i.test(name)) return false;
  const { outline } = context;
  const { type } = receiverAt(context);
  if (last === "::") return coreConstants(type?.name ?? "").has(name);
  const isKnown = type && coreTypesOf(outline, type);
  const method = isKnown
    ? coreMethodOf(outline, { receiver: type, name })
    : everydayMethods().get(name);
  if (method) return method.library === "" || loadedLibraries(outline).has(method.library);
  return !isKnown && outline.usesOf(name).some(({ place }) => place !== context.place);
}
