import { keywordRules } from "../../ruby/keywords.ts";
import { coreConstants } from "../core/core-table.ts";
import { className, coreTypesOf } from "../inference/calls.ts";
import { belongsTo, isClassMethod, isPrivate, lineageOf } from "../outline/classes.ts";
import type { Found } from "../outline/outline.ts";
import { declaresMethod } from "../outline/page.ts";
import { initialOf, type Site } from "../site.ts";
import type { Candidate } from "./candidate.ts";
import { coreCandidates, loadedLibraries } from "./core.ts";
import type { Receiver } from "./receiver.ts";
import type { Sighting } from "./sightings.ts";

export const isConstantName = (name: string) => /^[A-Z]/.test(name);

/** What can follow a dot. A receiver of known type gets only the methods that it has. */
export function memberCandidates(
  site: Site,
  { type }: Receiver,
  seen: Map<string, Sighting>,
): Candidate[] {
  const { outline } = site;
  const owners = type && coreTypesOf(outline, type);
  const lineage = type && lineageOf(outline, className(type));
  const onClass = type?.name.endsWith(".") ?? false;
  const scoped = site.previous.text === "::";
  const found: Candidate[] = [];

  const isOwn = (declaration: Found) =>
    lineage !== undefined &&
    belongsTo(lineage, declaration.place) &&
    (isClassMethod(outline, declaration) === onClass || (onClass && lineage.callsItself)) &&
    (site.after === "self" || !isPrivate(outline, lineage, declaration));

  // A class that is still being written may call methods that it does not have yet.
  const unfinished = belongsTo(lineage, site.place);
  for (const [spelling, { declarations, alike }] of seen) {
    const isCall = spelling[0] === ".";
    const label = spelling.replace(/^[.@:]+|:$/g, "");
    if (label === "initialize" || label[0] === "$") continue;
    if (isConstantName(label)) {
      if (scoped && declarations.some(({ place }) => belongsTo(lineage, place))) {
        found.push({ label, kind: "constant", source: "own" });
      } else if (scoped && isCall && !owners)
        found.push({ label, kind: "constant", source: "seen" });
      continue;
    }
    const declared = declarations.filter(({ use }) => declaresMethod(use));
    const kind = "method";
    if (declared.some(isOwn)) found.push({ label, kind, source: "own" });
    else if (isCall && (!owners || (lineage && (unfinished || alike > 0)))) {
      found.push({ label, kind, source: "seen" });
    } else if (owners) continue;
    else if (declared.length > 0) found.push({ label, kind, source: "declared" });
    // An object from elsewhere often has a method named like one of the file's own names.
    else if (site.typed && !keywordRules.has(label)) found.push({ label, kind, source: "usual" });
  }
  if (scoped) {
    for (const label of coreConstants(type?.name ?? "").keys())
      found.push({ label, kind: "constant", source: "core" });
    if (!/^[a-z]/.test(site.typed)) return found.filter(({ kind }) => kind === "constant");
  }
  if (!owners && isConstantName(site.after))
    found.push({ label: "new", kind: "method", source: "core" });
  const isClass = lineage && outline.piece(lineage.bodies[0].from - 1).text !== "module";
  if (onClass && isClass) found.push({ label: "new", kind: "method", source: "own" });
  const libraries = loadedLibraries(outline);
  for (const owner of owners ?? [undefined]) {
    for (const method of coreCandidates(owner, initialOf(site.typed))) {
      if (libraries.has(method.library)) found.push(method);
    }
  }
  return found;
}
