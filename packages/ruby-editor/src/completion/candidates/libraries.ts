import { caretLine } from "../../commands/caret-line.ts";
import type { EditorState } from "../../commands/state.ts";
import { LIBRARIES } from "../core/core-table.ts";
import { matchQuality } from "../ranking/match.ts";
import type { Suggestion } from "../suggestion.ts";

const REQUIRE = /^\s*require(_relative)?[ (]*["']([^"'#]*)$/;

/** Inside the string of a `require`, the names that it can take. Null anywhere else. */
export function librarySuggestions(
  state: EditorState,
  files: readonly string[],
): Suggestion[] | null {
  const { before, after, from, to, start } = caretLine(state);
  const [, relative, typed] = (from === to && !start.frame?.literal && REQUIRE.exec(before)) || [];
  if (typed === undefined || state.options.language === "text") return null;
  const scripts = files.filter((path) => path.endsWith(".rb")).map((path) => path.slice(0, -3));
  const span = { from: from - typed.length, to: from + after.search(/["')]|$/) };
  // A name that holds a quote or `#{` would end the string or run as code.
  return (relative ? scripts.filter((name) => !/["'\\]|#[{@$]/.test(name)) : LIBRARIES)
    .map((label) => ({ label, quality: label === typed ? 0 : matchQuality(label, typed) }))
    .filter(({ quality }) => quality > 0)
    .sort((a, b) => b.quality - a.quality)
    .map(({ label }) => ({ label, kind: "file", span }));
}
