import { keywordRules } from "../../ruby/keywords.ts";
import { initialOf, type CompletionContext } from "../context.ts";
import { coreConstants } from "../core/core-table.ts";
import { className, coreTypesOf } from "../inference/calls.ts";
import { declaresMethod } from "../outline/chunk-summary.ts";
import { belongsTo, isClassMethod, isPrivate, ancestryOf } from "../outline/classes.ts";
import type { LocatedUse } from "../outline/outline.ts";
import type { Candidate } from "./candidate.ts";
import { coreCandidates, loadedLibraries } from "./core.ts";
import type { Occurrences } from "./occurrences.ts";
import type { Receiver } from "./receiver.ts";

export const isConstantName = (name: string) => /^[A-Z]/.test(name);

/** What can follow a dot. A receiver of known type gets only the methods that it has. */
export function memberCandidates(
  context: CompletionContext,
  { type }: Receiver,
  seen: Map<string, Occurrences>,
): Candidate[] {
  const { outline } = context;
  const owners = type && coreTypesOf(outline, type);
  const ancestry = type && ancestryOf(outline, className(type));
  const onClass = type?.name.endsWith(".") ?? false;
  const scoped = context.previous.text === "::";
  const found: Candidate[] = [];

  const isOwn = (declaration: LocatedUse) =>
    ancestry !== undefined &&
    belongsTo(ancestry, declaration.place) &&
    (isClassMethod(outline, declaration) === onClass || (onClass && ancestry.extendsItself)) &&
    (context.preceding === "self" || !isPrivate(outline, ancestry, declaration));

  // A body begins with the name of its own class.
  const isInside = ({ place }: LocatedUse) =>
    belongsTo(ancestry, place) && !ancestry?.bodies.some(({ from }) => from === place);

  // A class that is still being written may call methods that it does not have yet.
  const unfinished = belongsTo(ancestry, context.place);
  for (const [spelling, { declarations, afterSameToken }] of seen) {
    const isCall = spelling[0] === ".";
    const label = spelling.replace(/^[.@:]+|:$/g, "");
    if (label === "initialize" || label[0] === "$") continue;
    if (isConstantName(label)) {
      if (scoped && declarations.some(isInside)) {
        found.push({ label, kind: "constant", source: "own" });
      } else if (scoped && isCall && !owners)
        found.push({ label, kind: "constant", source: "seen" });
      continue;
    }
    const declared = declarations.filter(({ use }) => declaresMethod(use));
    const kind = "method";
    if (declared.some(isOwn)) found.push({ label, kind, source: "own" });
    else if (isCall && (!owners || (ancestry && (unfinished || afterSameToken > 0)))) {
      found.push({ label, kind, source: "seen" });
    } else if (owners) continue;
    else if (declared.length > 0) found.push({ label, kind, source: "declared" });
    // An object from elsewhere often has a method named like one of the file's own names.
    else if (context.typed && !keywordRules.has(label))
      found.push({ label, kind, source: "usual" });
  }
  if (scoped) {
    for (const label of coreConstants(type?.name ?? "").keys())
      found.push({ label, kind: "constant", source: "core" });
    if (!/^[a-z]/.test(context.typed)) return found.filter(({ kind }) => kind === "constant");
  }
  if (!owners && isConstantName(context.preceding))
    found.push({ label: "new", kind: "method", source: "core" });
  if (onClass && ancestry && !ancestry.isModule)
    found.push({ label: "new", kind: "method", source: "own" });
  const libraries = loadedLibraries(outline);
  for (const owner of owners ?? [undefined]) {
    for (const method of coreCandidates(owner, initialOf(context.typed))) {
      if (libraries.has(method.library)) found.push(method);
    }
  }
  return found;
}
