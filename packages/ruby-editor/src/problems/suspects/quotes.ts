import { isQuoted, type Pair, type Pairing } from "../pairing.ts";
import type { Suspect } from "../problem.ts";
import { insertion, spanOf, startsWithCode, textOf, type Line } from "../source.ts";
import { WORDS } from "../words/index.ts";

/** After a missing quote every later string is inside out, so only the first few can be the cause. */
const MAX_SUSPECTS = 6;
/** Signs that code follows the string's text on its line, so that its end could be anywhere. */
const CODE_IN_TEXT =
  /["'`]\s*$|"|\s(?:[-+*%?:]|if|unless|do|then|#)\s|\sdo\s*$|[=<|&]|\S\.\w|\w_\w|\\$/;
const BEFORE_VALUE = /^\s*(?:(?:puts|print|p|return|raise) )?|(?:[([,+=]>?|: |<< ) ?/g;
const AFTER_VALUE = /[)\],]| [+=]/g;
const INTERPOLATION = /#\{[^}]*\}/g;

/** The strings, and the `#{` inside them, that are still open at the end of their line. */
export function quoteSuspects(lines: readonly Line[], { pairs }: Pairing): Suspect[] {
  const unclosed = pairs
    .filter(({ opener, closer }) => closer?.line !== opener.line)
    .filter(({ frame }) => isQuoted(frame) || frame.kind === "interpolation")
    .slice(0, MAX_SUSPECTS)
    .map((pair) => (pair.frame.literal ? unclosedLiteral(pair) : unclosedInterpolation(pair)));
  const odd = lines.find((line) => startsWithCode(line) && loneQuoteOf(line));
  return odd ? [...unclosed, ...lostQuotes(odd)] : unclosed;
}

/** Without its first quote, the rest of `"Hi #{name}"` reads as a comment. */
function loneQuoteOf({ text, tokens, end }: Line): string | undefined {
  if (end.frame?.kind === "string") return /["']/.exec(end.frame.closer)?.[0];
  const last = tokens[tokens.length - 1];
  return last.kind === "comment" && /^#\{.*"/.test(text.slice(last.from)) ? '"' : undefined;
}

/** Each edge of a value on the line, as a place from which either quote of a string may have gone. */
function lostQuotes(line: Line): Suspect[] {
  const quote = loneQuoteOf(line) ?? "";
  const span = spanOf(line, { from: line.tokens[0].from, to: line.text.length });
  const starts = [...line.text.matchAll(BEFORE_VALUE)].map((it) => it.index + it[0].length);
  const ends = [...line.text.matchAll(AFTER_VALUE)].map(({ index }) => index);
  return [...starts.slice(0, MAX_SUSPECTS), ...ends.slice(-MAX_SUSPECTS)].map((column) => ({
    ...span,
    message: WORDS.lostQuote(quote),
    mend: insertion(line.from + column, quote),
    isGuess: true,
  }));
}

function unclosedLiteral({ frame, opener: { line, token } }: Pair): Suspect {
  const quote = textOf(line, token);
  const rest = line.text.slice(token.to).trimEnd();
  let text = frame.parent && frame.parent.closer !== "end" ? rest.replace(/,$/, "") : rest;
  // In `puts(shout("hi))`, the quote goes before the closers of the brackets around it.
  const around = [];
  const outside = line.start.frame?.depth ?? 0;
  for (let open = frame.parent; open && open.depth > outside; open = open.parent) {
    if (open.closer !== "end") around.unshift(open.closer);
  }
  for (const closer of around) {
    if (text.endsWith(closer)) text = text.slice(0, -closer.length).trimEnd();
  }
  // `print "Name: ` keeps its space.
  if (text === rest) text = line.text.slice(token.to).replace(/\r$/, "");

  const startsValue = /(?:^|[\s([{,=])$/.test(line.text.slice(0, token.from));
  const isOnlyText = /\w/.test(text) && !CODE_IN_TEXT.test(text.replace(INTERPOLATION, ""));
  const mayHoldArguments = around.length > 0 && /[,)\]}]/.test(text.replace(INTERPOLATION, ""));
  const isString = quote === '"' || quote === "'";
  const span = spanOf(line, { from: token.from, to: token.to + text.length });
  const endsCurly = (quote === '"' ? /^[^“”]*[“”]$/ : /^[^‘]*[‘’]$/).test(text);
  return {
    ...span,
    message: isString ? WORDS.unclosedString(quote) : WORDS.unclosed(quote, frame.closer),
    mend: { from: span.to - Number(endsCurly), to: span.to, insert: frame.closer },
    certain: isString && startsValue && isOnlyText && !mayHoldArguments,
    extent: isString ? undefined : { from: line.from, to: Infinity },
  };
}

function unclosedInterpolation({ opener: { line, token } }: Pair): Suspect {
  const codeLength = line.text.slice(token.to).search(/[^\w@$.[\]():]|[.:](?!\w)|$/);
  return {
    ...spanOf(line, token),
    message: WORDS.unclosed("#{", "}"),
    mend: insertion(line.from + token.to + codeLength, "}"),
  };
}
