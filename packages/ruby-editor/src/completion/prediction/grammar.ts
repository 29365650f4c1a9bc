import { clauses, keywordRules } from "../../ruby/keywords.ts";
import type { Frame } from "../../ruby/nesting.ts";
import { bindingsAt, type Binding } from "../candidates/bindings.ts";
import { loadedLibraries } from "../candidates/core.ts";
import { keywordsAt } from "../candidates/keywords.ts";
import { receiverAt } from "../candidates/receiver.ts";
import { isTestHelper } from "../candidates/test-helpers.ts";
import type { CompletionContext } from "../context.ts";
import { coreConstants, everydayMethods } from "../core/core-table.ts";
import { coreMethodOf, coreTypesOf } from "../inference/calls.ts";
import { innermost } from "../outline/uses.ts";
import { isCommandArgument } from "../outline/walk.ts";
import {
  ASSIGNMENTS,
  BINARY_OPERATORS,
  followsValue,
  lastCall,
  namesMember,
  namesParameter,
} from "./expectations.ts";
import type { Hypothesis } from "./hypothesis.ts";
import { isWord, LINE_END, SPACE } from "./lexemes.ts";

const STARTS_VALUE = /^(?:["'[(!]|%[wi].|->)$/;
const STARTS_ARGUMENT = /^(?:\*\*?|&:?)$/;
const VALUE_KEYWORD = /^(?:true|false|nil|self|__FILE__)$/;
const MODIFIER = /^(?:if|unless|while|until)$/;
/** A line that starts with one of these takes no modifier. */
const HEADER = /^(?:def|class|module|if|elsif|else|unless|while|until|for|case|when|rescue)$/;

/** Which lexemes can be valid next. Where that is not certain, it leaves the lexeme out. */
export class Grammar {
  readonly bindingOf: (name: string) => Binding;
  private readonly statementKeywords: readonly string[];

  constructor(context: CompletionContext) {
    this.bindingOf = bindingsAt(context);
    this.statementKeywords = context.slot === "statement" ? keywordsAt(context) : [];
  }

  allows(at: Hypothesis, lexeme: string): boolean {
    const { frame, expecting } = at.lineState;
    if (frame?.literal) return fitsLiteral(frame, lexeme);
    if (namesMember(at)) return isMember(at, lexeme);
    if (lexeme === LINE_END) return at.last !== "";
    if (lexeme === SPACE) return at.last !== "" && at.last !== "." && !at.isSpaced;
    if (isWord(lexeme)) return this.allowsWord(at, lexeme);
    if (expecting === "definition" || at.last === "class" || at.last === "module") return false;
    return followsValue(at) ? this.allowsAfterValue(at, lexeme) : startsValue(at, lexeme);
  }

  /** Whether `word` would begin a statement with a new name, of which no letter was typed. */
  isUnpromptedName(at: Hypothesis, word: string): boolean {
    return at.last === "" && at.prefix === "" && isWord(word) && this.isUndefined(at, word);
  }

  /** A name that nothing defines can only be assigned, or be a method that is yet to be written. */
  isUndefined({ lexemes }: Hypothesis, word: string): boolean {
    if (/^[\d:]|:$/.test(word) || keywordRules.has(word)) return false;
    const isBlockParameter =
      lexemes.lastIndexOf("|") > lexemes.lastIndexOf("}") && lexemes.includes(word);
    return !isBlockParameter && this.bindingOf(word) === "unknown";
  }

  private allowsWord(at: Hypothesis, word: string): boolean {
    const { last, lexemes, lineState } = at;
    if (lineState.expecting === "definition") {
      const isName = /^[a-z]\w*[?!]?$/.test(word) && (word === "self" || !keywordRules.has(word));
      return isName && (at.isSpaced || last === ".");
    }
    if (!at.isSpaced && (isWord(last) || followsValue(at))) return false;
    if (keywordRules.has(word)) return !namesParameter(at) && this.allowsKeyword(at, word);
    if (namesParameter(at)) {
      return (
        /^[a-z_]\w*:?$/.test(word) && this.bindingOf(word) !== "local" && !lexemes.includes(word, 2)
      );
    }
    if (last === "class" || last === "module") return /^[A-Z]\w*$/.test(word);
    if (last === "for") return /^[a-z_]\w*$/.test(word);
    if (lexemes[0]?.startsWith("attr_")) return word[0] === ":";
    if (word.endsWith(":"))
      return followsValue(at)
        ? this.takesArgument(at)
        : startsListItem(at) && !repeatsLabel(at, word);
    if (followsValue(at) && !this.takesArgument(at)) return false;
    const mayBeNew = at.text === "" && at.origin.slot === "statement" && couldNameVariable(word);
    return mayBeNew || !this.isUndefined(at, word);
  }

  /** Whether the hypothesis ends with a method's name. */
  private isCall({ lineState: { expecting }, last, lexemes }: Hypothesis): boolean {
    if (expecting === "argument") return true;
    const isFirstMention = lexemes.indexOf(last) === lexemes.length - 1;
    const isName = expecting === "operatorOrArgument" && /^[a-z]/.test(last);
    return isName && isFirstMention && this.bindingOf(last) !== "local";
  }

  private takesArgument(at: Hypothesis): boolean {
    return this.isCall(at) && lastCall(at)?.parameters !== "";
  }

  private takesBlock(at: Hypothesis): boolean {
    if (at.last !== ")" && !this.isCall(at)) return false;
    const { core, definition } = lastCall(at) ?? {};
    if (core) return core.block !== "" || core.resultWithBlock !== "";
    return !definition && at.lexemes.includes("new");
  }

  private allowsKeyword(at: Hypothesis, word: string): boolean {
    const { frame, awaiting } = at.lineState;
    const [lead] = at.lexemes;
    if (at.text === "" && at.origin.slot === "statement")
      return this.statementKeywords.includes(word);
    const isMethodWord =
      (word === "yield" || word === "super") && innermost(frame, ({ kind }) => kind === "def");
    if (VALUE_KEYWORD.test(word) || isMethodWord)
      return !followsValue(at) || this.takesArgument(at);
    if (at.lineState.expecting === "value")
      return at.last === "=" && (word === "if" || word === "case");
    if (frame && frame.closer !== "end" && frame.kind !== "block") return false;
    if (word === "do")
      return awaiting === "loopBody"
        ? lead !== "for" || at.lexemes.includes("in")
        : this.allowsDo(at);
    if (word === "in") return lead === "for" && !at.lexemes.includes(word);
    if (word === "then") return (lead === "if" || clauses.has(lead)) && !at.lexemes.includes(word);
    if (word === "and" || word === "or")
      return at.lexemes.some((each) => MODIFIER.test(each) || each === "elsif");
    return MODIFIER.test(word) && !HEADER.test(lead);
  }

  /** In `it "adds" do` the block is meant for the command. In `puts a.map do` it is not. */
  private allowsDo(at: Hypothesis): boolean {
    if (/^(?:it|describe|context|RSpec)$/.test(at.lexemes[0])) return true;
    const context = this.takesBlock(at) && at.context;
    return !!context && !isCommandArgument(context.outline, context.place);
  }

  private allowsAfterValue(at: Hypothesis, symbol: string): boolean {
    const { last, lexemes, isSpaced } = at;
    const { frame, awaiting } = at.lineState;
    if (symbol === frame?.closer) return true;
    if (frame?.kind === "pipes") return symbol === ",";
    if (awaiting === "defBody")
      return last === "self" ? symbol === "." : symbol === "(" && last !== ")";
    if (frame?.outerAwaiting === "defBody")
      return symbol === "," || (symbol === "=" && !lexemes.includes("=", -2));
    if (lexemes[0] === "class" || lexemes[0] === "module")
      return symbol === "<" && lexemes.length === 2 && lexemes[0] === "class";
    if (lexemes.length === 1 && isWord(last) && this.isUndefined(at, last)) {
      return (
        symbol === "=" || symbol === "||=" || symbol === "," || (symbol === "(" && last[0] !== "@")
      );
    }
    if (ASSIGNMENTS.has(symbol)) return this.isAssignable(at);
    if (symbol === "," || symbol === "=>")
      return !HEADER.test(lexemes[0]) || frame?.closer !== "end" || clauses.has(lexemes[0]);
    if (symbol === ":" || symbol === "?")
      return isSpaced && (symbol === "?" || lexemes.includes("?"));
    if (symbol === "::") return /^[A-Z]/.test(last);
    if (BINARY_OPERATORS.has(symbol) || /^(?:&?\.+|;)$/.test(symbol)) return true;
    if (symbol === "{") return this.takesBlock(at);
    if (isSpaced) return STARTS_VALUE.test(symbol) && this.takesArgument(at);
    return symbol === "[" || (symbol === "(" && this.takesArgument(at));
  }

  /** An assignment in a condition is valid, but a beginner means `==`. */
  private isAssignable(at: Hypothesis): boolean {
    const { last, lexemes } = at;
    if (lexemes.some((each) => MODIFIER.test(each) || each === "elsif")) return false;
    if (last === "]") return true;
    if (lexemes[lexemes.length - 2] === ".") return /\w$/.test(last) && !lastCall(at)?.core;
    return /^[@$]*[a-z_]\w*$/i.test(last) && !keywordRules.has(last);
  }
}

const startsListItem = ({ last, lineState: { frame } }: Hypothesis) =>
  last === "," || last === "(" || ((last === "" || last === "{") && frame?.kind === "hash");

const repeatsLabel = ({ lexemes }: Hypothesis, label: string) =>
  lexemes.lastIndexOf(label) > lexemes.lastIndexOf("{");

/** Ruby's own methods are left out, but for those that are also the usual names of variables. */
const couldNameVariable = (word: string) =>
  /^(?:count|sum|index|max|min|first|last|length|size|hash|key|keys|values|lines|chars|step|round|name|message)$/.test(
    word,
  ) ||
  (/\w$/.test(word) && !everydayMethods().has(word) && !isTestHelper(word));

function startsValue(at: Hypothesis, symbol: string): boolean {
  const {
    last,
    lineState: { frame },
  } = at;
  if (symbol === "|") return last === "do" || (last === "{" && frame?.kind === "block");
  if (symbol === frame?.closer) return last === "" || "([{".includes(last);
  if (STARTS_ARGUMENT.test(symbol)) return last === "(" || last === ",";
  return !namesParameter(at) && (STARTS_VALUE.test(symbol) || "{/-".includes(symbol));
}

function fitsLiteral({ literal, closer, kind }: Frame, lexeme: string): boolean {
  if (lexeme === "#{") return literal?.interpolates === true;
  if (lexeme === LINE_END) return kind === "heredoc";
  return lexeme === closer || !/[#\\]$/.test(lexeme);
}

/** The user's own methods are left to the ranking of names, which knows which of them are private. */
function isMember({ context, last }: Hypothesis, name: string): boolean {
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
