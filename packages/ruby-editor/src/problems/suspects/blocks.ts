import { headOf, layoutOf, type Layout } from "../layout.ts";
import { isCloser, startsLine, type Delimiter, type Pair, type Pairing } from "../pairing.ts";
import type { Suspect } from "../problem.ts";
import { codeOf, insertion, spanOf, startsWithCode, textOf, type Line } from "../source.ts";
import { WORDS } from "../words/index.ts";

const OPENERS: Record<string, string> = { ")": "(", "]": "[", "}": "{", end: "do" };
/** What may follow a closing bracket on its line: `,`, `do |item|` or `{`. */
const AFTER_BRACKET = /(?:,|\s+(?:do|\{)\s*(?:\|[^|]*\|)?)?$/;
const BLOCK_PARAMETERS = /(?:\s*\|[^|]*\|)?$/;
const BLOCK_KEYWORD = /^(?:if|unless|while|until|for|case|begin|def|class|module)$/;
const MISTYPED_END = /^(?:end|en|edn|ned|emd|endd|end(?:if|while|for|def))$/i;

/** The keywords and brackets whose partners, going by the indentation, are missing. */
export function blockSuspects(lines: readonly Line[], { pairs, strays }: Pairing): Suspect[] {
  const suspects: Suspect[] = [];
  for (const pair of pairs) {
    const { frame, opener, closer } = pair;
    if (frame.literal || !(frame.closer in OPENERS) || closer?.line === opener.line) continue;
    const layout = layoutOf(lines, pair);
    const closesEarly = closer && closer.line.row < (layout.next?.row ?? Infinity);
    if (closesEarly) {
      if (layout.closed) suspects.push(...unopened(lines, closer));
    } else if (!layout.closed || !closer) {
      const wrong = wrongCloser(pair, layout);
      if (wrong) suspects.push(wrong);
      else if (frame.closer === "end") suspects.push(missingEnd(lines, pair, layout));
      else suspects.push(...unclosedBracket(pair, layout));
    }
  }
  return suspects.concat(strays.flatMap((stray) => unopened(lines, stray)));
}

/** From the opener to where its closer belongs, with an `end` or `else` that is only partly typed. */
function extentOf({ opener }: Pair, { last, next }: Layout) {
  const from = opener.line.from;
  if (!next || last === opener.line) return { from, to: Infinity };
  return { from, to: /^\s*(?!end$)[a-z]+$/.test(next.text) ? next.to : next.from - 1 };
}

/** Another closer, or a mistyped `end`, stands just where the pair's own belongs. */
function wrongCloser({ frame, opener }: Pair, { last, next }: Layout): Suspect | undefined {
  if (!next || next.indent !== frame.indent || last === opener.line) return undefined;
  const [token] = next.tokens;
  const found = textOf(next, token);
  const isMistyped = frame.closer === "end" && MISTYPED_END.test(codeOf(next).trim());
  const mayCloseAnother =
    next.start.frame?.depth !== frame.depth || frame.parent?.indent === frame.indent;
  if (mayCloseAnother || found === frame.closer || !(isCloser(next, token) || isMistyped))
    return undefined;
  const span = spanOf(next, token);
  return {
    ...span,
    message: WORDS.wrongCloser(textOf(opener.line, opener.token), frame.closer, found),
    mend: { ...span, insert: frame.closer },
    certain: true,
    extent: { from: opener.line.from, to: next.to },
  };
}

function missingEnd(lines: readonly Line[], pair: Pair, layout: Layout): Suspect {
  const { line, token } = pair.opener;
  const { indent, kind } = pair.frame;
  const margin =
    indent === line.indent ? line.text.slice(0, line.tokens[0].from) : " ".repeat(indent);
  const body = lines
    .slice(line.row + 1, layout.last.row + 1)
    .filter((it) => startsWithCode(it) && it.indent > indent);
  const isEvenlyIndented = layout.last !== line && body.every((it) => it.indent >= body[0].indent);
  return {
    ...spanOf(line, token),
    message: WORDS.missingEnd(kind),
    mend: insertion(layout.last.to, `\n${margin}end`),
    // Without an evenly indented body, nothing says where the block was meant to end.
    certain: isEvenlyIndented && !layout.closed,
    extent: extentOf(pair, layout),
  };
}

/** The closer may belong on the opener's line, or after the lines indented under it. */
function unclosedBracket(pair: Pair, layout: Layout): Suspect[] {
  const { line, token } = pair.opener;
  const { closer } = pair.frame;
  const goesOn = /[([{,|+]$/.test(codeOf(line));
  return [...new Set([layout.last, line])].map((last) => ({
    ...spanOf(line, token),
    message: WORDS.unclosed(textOf(line, token), closer),
    mend: insertion(last.from + codeOf(last).search(AFTER_BRACKET), closer),
    extent: goesOn ? extentOf(pair, layout) : undefined,
  }));
}

/** Either the line that should open the closer's block does not, or the closer is one too many. */
function unopened(lines: readonly Line[], closer: Delimiter): Suspect[] {
  const text = textOf(closer.line, closer.token);
  const opener = OPENERS[text];
  const span = spanOf(closer.line, closer.token);
  const head = startsLine(closer) ? headOf(lines, closer) : undefined;
  const extra: Suspect = {
    ...span,
    message: text === "end" ? WORDS.extraEnd : WORDS.unopened(opener, text),
    mend: { ...span, insert: "" },
    extent: head,
  };
  if (!head) return [extra];
  const lead = textOf(head, head.tokens[0]);
  const keyword = lead.toLowerCase();
  if (lead !== keyword && BLOCK_KEYWORD.test(keyword)) {
    const word = spanOf(head, head.tokens[0]);
    const mend = { ...word, insert: keyword };
    return [{ ...word, message: WORDS.capitalKeyword(keyword), mend, certain: true }, extra];
  }
  const code = codeOf(head);
  const missing: Suspect = {
    ...spanOf(head, { from: head.tokens[0].from, to: code.length }),
    message: text === "end" ? WORDS.missingDo : WORDS.missingOpener(opener, text),
    mend: insertion(head.from + code.search(BLOCK_PARAMETERS), text === ")" ? "(" : ` ${opener}`),
  };
  return [missing, extra];
}
