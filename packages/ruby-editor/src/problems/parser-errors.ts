import type { Span } from "../text/change.ts";
import type { Diagnostic } from "./problem.ts";
import { codeTokens, lineAt, spanOf, type Line } from "./source.ts";
import { WORDS } from "./words/index.ts";

/** Plain words for Prism's kinds of error. `$0` stands for the text that is underlined. */
const WORDS_BY_TYPE: [type: RegExp, words: string][] = [
  [/^(class|module)_name$/, "The name of a class or module starts with a capital letter."],
  [/^(class|module)_in_method$/, "A $0 cannot be defined inside a method."],
  [/^def_name$/, "def must be followed by the method's name."],
  [/^write_target_in_method$/, "A method cannot set a constant: start the name in lower case."],
  [/^argument_formal_/, "A parameter is a plain name that starts in lower case."],
  [/^parameter_name_duplicated$/, "Two parameters are called $0: give each its own name."],
  [/^(expression_not_writable|write_target_unexpected)/, "What is left of this = cannot be set."],
  [/^array_separator$/, "A comma or a ] is missing after $0."],
  [/^hash_rocket$/, "Each key of a hash needs a value: write key: value, or key => value."],
  [/^block_param_pipe_term$/, "A block's parameters stand between two bars, as in |item|."],
  [/^case_missing_conditions$/, "A case must be followed by at least one when."],
  [/^conditional_\w+_predicate$/, "A condition is missing after $0."],
  [/^ternary_colon$/, "A choice with ? needs a : too, as in ready ? 1 : 2."],
  [/^invalid_block_exit$/, "break, next and redo work only inside a loop or a block."],
  [/^invalid_yield$/, "yield works only inside a method."],
  [/^heredoc_term$/, "This heredoc is never closed: end it with $0 on a line of its own."],
  [/^string_(literal_eof|interpolated_term)$/, "A quote is missing, on this line or above it."],
  [/^embdoc_term$/, "A =begin comment is never closed: start a line with =end."],
];
/** These are raised for a construct whose later lines are still to come. */
const UNFINISHED = /^(case_missing_conditions|heredoc_term|embdoc_term)$/;
const LONGEST_QUOTE = 24;

const CLOSERS: Record<string, string> = { "(": ")", "[": "]", "{": "}" };
/** Prism raises these at an opener, whatever kept it from finding the closer. */
const ABOUT_OPENER = /expected (?:an `end`|a `[)\]}]`|a matching) |to end with `/;

/** Places and words the errors for which no suspect was found. It claims no more than Prism does. */
export function describeErrors(
  text: string,
  lines: readonly Line[],
  errors: readonly Diagnostic[],
) {
  const stumble = errors.find(
    ({ message }) => !ABOUT_OPENER.test(message) && !message.includes("end-of-input"),
  );
  const opener = stumble ? undefined : errors.findLast(({ message }) => ABOUT_OPENER.test(message));
  const found = opener ? text.slice(opener.from, opener.to) : "";
  if (!opener || !/^(?:[([{]|[a-z]+)$/.test(found))
    return describeError(text, lines, stumble ?? errors[0]);
  const message =
    found in CLOSERS ? WORDS.unclosed(found, CLOSERS[found]) : WORDS.missingEndInside(found);
  return { from: opener.from, to: opener.to, message };
}

function describeError(text: string, lines: readonly Line[], error: Diagnostic) {
  const line = lineAt(lines, error.from);
  const own = { from: error.from, to: Math.min(error.to, line.to) };
  const pointsAtText = text.slice(own.from, own.to).trim() !== "";
  const span = pointsAtText ? own : (tokenBefore(lines, line, error.from) ?? own);
  const found = text.slice(span.from, span.to);
  const quoted = found.length > LONGEST_QUOTE ? `${found.slice(0, LONGEST_QUOTE)}…` : found;

  const isUnexpected = pointsAtText && !/^expect_expression_after_(equal|comma)/.test(error.type);
  const general = isUnexpected
    ? "Ruby did not expect ‘$0’ here: check it, and what comes just before."
    : "Something is missing after ‘$0’.";
  const words = WORDS_BY_TYPE.find(([type]) => type.test(error.type))?.[1];
  const isAboutGrammar = /expect/.test(error.message);
  const message =
    words || isAboutGrammar
      ? (words ?? general).replace("$0", () => quoted)
      : `Ruby cannot read this: ${error.message}.`;
  const extent = UNFINISHED.test(error.type) ? { from: span.from, to: Infinity } : undefined;
  return { ...span, message, extent };
}

/** An error at the end of a line or of the file has nothing to underline but the code before it. */
function tokenBefore(lines: readonly Line[], start: Line, offset: number): Span | undefined {
  for (let row = start.row; row >= 0; row--) {
    const line = lines[row];
    const token = codeTokens(line).findLast(({ from }) => line.from + from < offset);
    if (token) return spanOf(line, token);
  }
  return undefined;
}
