import type { CompletionContext } from "../context.ts";
import {
  CLASS_BODY,
  coreConstants,
  coreMethods,
  FUNCTIONS,
  libraryOf,
} from "../core/core-table.ts";
import { declaresMethod, isExported } from "../outline/chunk-summary.ts";
import { placeAt } from "../outline/outline.ts";
import { declaresLocal, Scope } from "../outline/scope.ts";
import { innermost, isClassBody, isDefinitionBody } from "../outline/uses.ts";
import { openerOf } from "../outline/walk.ts";
import { loadedLibraries } from "./core.ts";
import { testHelpersAt } from "./test-helpers.ts";

/** What a name without a receiver is at the caret. "method" is one of the user's, and "defined" anything else that exists. */
export type Binding = "local" | "method" | "defined" | "unknown";

/** Returns a function that looks names up, each once. */
export function bindingsAt(context: CompletionContext): (name: string) => Binding {
  const { outline, place, before } = context;
  const scope = new Scope(outline, place, before.frame);
  const body = innermost(before.frame, isDefinitionBody);
  const libraries = loadedLibraries(outline);
  const testHelpers = testHelpersAt(context);

  function isBuiltIn(name: string): boolean {
    const constant = coreConstants("Object.").get(name);
    if (constant) return libraries.has(libraryOf(constant) ?? "");
    if (body && isClassBody(body) && coreMethods(CLASS_BODY).has(name)) return true;
    return coreMethods(FUNCTIONS).has(name) || testHelpers.has(name) || name.startsWith("$std");
  }

  function lookUp(name: string): Binding {
    const uses = outline.usesOf(name.replace(/^[@$]+/, ""));
    let isWritten = false;
    let isLocalElsewhere = false;
    let isMethod = false;
    for (let index = uses.length - 1; index >= 0; index--) {
      const { use, place: at } = uses[index];
      if (at === place || use.spelling !== name) continue;
      if (at > place && outline.fileAt(at).path && !isExported(use)) continue;
      if (declaresLocal(use)) {
        if (scope.sees(uses[index])) return "local";
        isLocalElsewhere = true;
      }
      isMethod ||= declaresMethod(use);
      // The word that begins the caret's line may be a variable about to be assigned.
      isWritten ||= at !== placeAt(context.row, 0) || use.role !== "read";
    }
    if (isMethod) return "method";
    return (isWritten && !isLocalElsewhere) || isBuiltIn(name) ? "defined" : "unknown";
  }

  const known = new Map<string, Binding>();
  return (name) => {
    const binding = known.get(name) ?? lookUp(name);
    known.set(name, binding);
    return binding;
  };
}

/** Whether the class around the caret, or else the file, defines the method further up. */
export function isRedefinition(
  { outline, place, before }: CompletionContext,
  name: string,
): boolean {
  const latest = outline
    .usesOf(name)
    .findLast((each) => each.place < place && declaresMethod(each.use));
  const body = innermost(before.frame, isClassBody);
  return latest !== undefined && (!body || latest.place > openerOf(outline, body, place));
}
