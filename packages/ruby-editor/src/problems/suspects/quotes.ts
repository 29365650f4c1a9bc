import { isQuoted, type Pair, type Pairing } from "../pairing.ts";
import type { Suspect } from "../problem.ts";
import { insertion, spanOf, textOf } from "../source.ts";
import { WORDS } from "../words/index.ts";

/** After a missing quote every later string is inside out, so only the first few can be the cause. */
const MAX_SUSPECTS = 6;
/** Signs that code follows the string's text on its line, so that its end could be anywhere. */
const CODE_IN_TEXT = /["'`]\s*$|"|\s(?:[-+*%?:]|if|unless|do|then|#)\s|[=<|&]|\S\.\w|\w_\w|\\$/;
const INTERPOLATION = /#\{[^}]*\}/g;

/** The strings, and the `#{` inside them, that are still open at the end of their line. */
export function quoteSuspects({ pairs }: Pairing): Suspect[] {
  return pairs
    .filter(({ opener, closer }) => closer?.line !== opener.line)
    .filter(({ frame }) => isQuoted(frame) || frame.kind === "interpolation")
    .slice(0, MAX_SUSPECTS)
    .map((pair) => (pair.frame.literal ? unclosedLiteral(pair) : unclosedInterpolation(pair)));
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
  return {
    ...spanOf(line, { from: token.from, to: token.to + text.length }),
    message: isString ? WORDS.unclosedString(quote) : WORDS.unclosed(quote, frame.closer),
    mend: insertion(line.from + token.to + text.length, frame.closer),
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
