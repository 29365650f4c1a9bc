import { keywordRules } from "../../ruby/keywords.ts";
import { initialOf, type CompletionContext } from "../context.ts";
import { CLASS_BODY, coreConstants, FUNCTIONS, libraryOf } from "../core/core-table.ts";
import { declaresMethod } from "../outline/chunk-summary.ts";
import { belongsTo, classAround, ancestryOf } from "../outline/classes.ts";
import type { LocatedUse } from "../outline/outline.ts";
import { declaresLocal, Scope } from "../outline/scope.ts";
import { innermost, isClassBody, isDefinitionBody } from "../outline/uses.ts";
import type { Candidate, Source } from "./candidate.ts";
import { coreCandidates, loadedLibraries } from "./core.ts";
import { keywordsAt } from "./keywords.ts";
import { isConstantName } from "./members.ts";
import type { Occurrences } from "./occurrences.ts";
import { testHelpersAt } from "./test-helpers.ts";

const GLOBALS = ["$stdin", "$stdout", "$stderr"];

/** What can be written without a receiver. */
export function nameCandidates(
  context: CompletionContext,
  seen: Map<string, Occurrences>,
): Candidate[] {
  const keywords = keywordsAt(context).map((label): Candidate => ({
    label,
    kind: "keyword",
    source: "keyword",
  }));
  if (context.slot === "follower") return keywords;
  const names = context.slot === "parameter" || context.slot === "definition";
  return [
    ...keywords,
    ...(names
      ? newNames(context, seen)
      : [...fileNames(context, seen), ...coreNames(context), ...testNames(context)]),
  ];
}

/** A new parameter or method is often named like something that the file has already. */
function newNames({ slot }: CompletionContext, seen: Map<string, Occurrences>): Candidate[] {
  const kind = slot === "parameter" ? "local" : "method";
  return [...seen].flatMap(([spelling, { declarations }]) => {
    const label = spelling.replace(/^[.@:]+|:$/g, "");
    const fits =
      /^[a-z_]/.test(label) && !isKeyword(label) && (kind === "method" || !/[?!]$/.test(label));
    return fits ? [{ label, kind, source: declarations.length > 0 ? "declared" : "seen" }] : [];
  });
}

function fileNames(context: CompletionContext, seen: Map<string, Occurrences>): Candidate[] {
  const { outline, place, before, typed } = context;
  const scope = new Scope(outline, place, before.frame);
  const owner = classAround(outline, place, before.frame);
  const ancestry = owner ? ancestryOf(outline, owner) : undefined;
  const sourceOf = (declarations: LocatedUse[]): Source => {
    if (declarations.length === 0) return "seen";
    return !ancestry || declarations.some((each) => belongsTo(ancestry, each.place))
      ? "own"
      : "declared";
  };
  /** A method of a class in another script cannot be called here without a receiver. */
  const isOutOfReach = ({ place: at }: LocatedUse) =>
    outline.fileAt(at).path !== undefined &&
    innermost(outline.token(at).frame, isClassBody) !== null &&
    !belongsTo(ancestry, at);
  const found: Candidate[] = [];
  for (const [label, { declarations }] of seen) {
    if (label[0] === "." || isKeyword(label)) continue;
    const methods = declarations.filter(({ use }) => declaresMethod(use));
    if (methods.length > 0 && declarations.every(isOutOfReach)) continue;
    if (label[0] === ":" || label.endsWith(":")) {
      if (context.slot === "value" || label[0] === typed[0])
        found.push({ label, kind: "symbol", source: "seen" });
    } else if (label[0] === "@" || label[0] === "$")
      found.push({ label, kind: "variable", source: sourceOf(declarations) });
    else if (isConstantName(label))
      found.push({ label, kind: "constant", source: sourceOf(declarations) });
    else if (declarations.some((each) => declaresLocal(each.use) && scope.sees(each))) {
      found.push({ label, kind: "local", source: "local" });
    } else if (declarations.length === 0 || methods.length > 0) {
      if (label !== "initialize") found.push({ label, kind: "method", source: sourceOf(methods) });
    } else if (context.slot === "statement" && typed) {
      // A local of another scope cannot be read here, but its name may be assigned again.
      found.push({ label, kind: "local", source: "seen" });
    }
  }
  return [...found, ...namesWithSigil(context, seen)];
}

/** `@name = name` and `attr_reader :name` repeat a name under another mark. */
function namesWithSigil(
  { typed, slot }: CompletionContext,
  seen: Map<string, Occurrences>,
): Candidate[] {
  const mark = /^[@:]/.exec(typed)?.[0];
  if (!mark) return [];
  const repeats = ({ use }: LocatedUse) =>
    use.role === "attribute" ||
    (mark === "@"
      ? slot === "statement" && declaresLocal(use)
      : use.spelling[0] === "@" || use.role === "method");
  const kind = mark === "@" ? "variable" : "symbol";
  return [...seen]
    .filter(
      ([spelling, { declarations }]) => spelling !== "initialize" && declarations.some(repeats),
    )
    .map(([spelling]) => ({ label: mark + spelling.replace(/^@+/, ""), kind, source: "usual" }));
}

function coreNames({ outline, before, typed, slot }: CompletionContext): Candidate[] {
  if (slot === "value" && !typed) return [];
  if (typed[0] === "$")
    return GLOBALS.map((label) => ({ label, kind: "variable", source: "core" }));
  const libraries = loadedLibraries(outline);
  const definition = innermost(before.frame, isDefinitionBody);
  const types = definition && isClassBody(definition) ? [CLASS_BODY, FUNCTIONS] : [FUNCTIONS];
  const methods = types.flatMap((type) => coreCandidates(type, initialOf(typed)));
  const found: Candidate[] = methods.filter(({ library }) => libraries.has(library));
  for (const [label, type] of isConstantName(typed) ? coreConstants("Object.") : []) {
    if (libraries.has(libraryOf(type) ?? ""))
      found.unshift({ label, kind: "constant", source: "core" });
  }
  return found;
}

function testNames(context: CompletionContext): Candidate[] {
  if (!context.typed) return [];
  return [...testHelpersAt(context).keys()].map((label) => ({
    label,
    kind: "method",
    source: "own",
  }));
}

const isKeyword = (word: string) => keywordRules.has(word);
