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

  for (const [spelling, { declarations }] of seen) {
    const label = spelling.replace(/^\./, "");
    if (label === "initialize" || isConstantName(label) !== scoped) continue;
    const kind = scoped ? "constant" : "method";
    const declared = scoped ? declarations : declarations.filter(({ use }) => declaresMethod(use));
    const own = scoped
      ? declared.some(({ place }) => belongsTo(lineage, place))
      : declared.some(isOwn);
    if (own) found.push({ label, kind, source: "own" });
    else if (owners) continue;
    else if (declared.length > 0) found.push({ label, kind, source: "declared" });
    else if (label !== spelling) found.push({ label, kind, source: "seen" });
  }
  if (scoped) {
    for (const label of coreConstants(type?.name ?? "").keys())
      found.push({ label, kind: "constant", source: "core" });
    if (!/^[a-z]/.test(site.typed)) return found;
  }
  if (!owners && isConstantName(site.after))
    found.push({ label: "new", kind: "method", source: "core" });
  const libraries = loadedLibraries(outline);
  for (const owner of owners ?? [undefined]) {
    for (const method of coreCandidates(owner, initialOf(site.typed))) {
      if (libraries.has(method.library)) found.push(method);
    }
  }
  return found;
}
