import { closerFor } from "../../commands/pairs.ts";
import { requiredNames } from "../candidates/core.ts";
import type { Suggestion } from "../chips/suggestion.ts";
import type { CompletionContext } from "../context.ts";
import { LIBRARIES } from "../core/core-table.ts";
import type { Project } from "../project/project.ts";
import { requireName } from "../project/script-paths.ts";
import { matchQuality } from "../ranking/match.ts";

const REQUIRE = /^\s*(require|require_relative)[ (]*(["'])([^"'#]*)$/;
const TEST_LIBRARIES = ["minitest/autorun", "rspec"];
const MAX_NAMES = 9;

/** Nearest first. A name that holds a quote or `#{` would end the string or run as code. */
function scriptNames(path: string, project: Project, typed: string): string[] {
  const depthOf = (name: string) => name.split("/").length + (name[0] === "." ? 1 : 0);
  return project.paths
    .map((script) => requireName(path, script))
    .filter((name) => !/["'\\]|#[{@$]/.test(name))
    .map((name) => ({ name, depth: depthOf(name) }))
    .sort((a, b) => a.depth - b.depth)
    .map(({ name }) => (typed.startsWith("./") ? `./${name}` : name));
}

/** Inside the string of a `require`, the names that it can take. Undefined anywhere else. */
export function librarySuggestions(
  context: CompletionContext,
  project: Project,
): Suggestion[] | undefined {
  const { state, path, outline, row, textBefore, textAfter } = context;
  const match = REQUIRE.exec(textBefore + context.typed);
  if (!match || outline.line(row).syntax.start.frame?.literal) return undefined;
  const [, method, quote, typed] = match;
  const names =
    method === "require" ? [...LIBRARIES, ...TEST_LIBRARIES] : scriptNames(path, project, typed);
  const required = requiredNames(outline, method);

  // The caret ends up past the closing quote, where Return does not split the string.
  const tail = textAfter.search(/["')]|$/);
  const isClosed = textAfter[tail] === quote;
  const closer = isClosed ? quote : (closerFor(state.options, quote) ?? "");
  const replaces = { before: typed.length, after: isClosed ? tail + 1 : tail };
  return names
    .map((label) => ({
      label,
      quality: label === typed ? 0 : matchQuality(label, typed),
      isNew: !required.includes(label),
    }))
    .filter(({ quality }) => quality > 0)
    .sort((a, b) => b.quality - a.quality || Number(b.isNew) - Number(a.isNew))
    .slice(0, MAX_NAMES)
    .map(({ label }) => ({ label, keys: label + closer, replaces }));
}
