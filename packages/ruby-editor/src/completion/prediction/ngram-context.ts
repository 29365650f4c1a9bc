import type { Frame } from "../../ruby/nesting.ts";
import { LINE_END, shapeOf, SPACE, type Lexeme } from "./lexemes.ts";

/** What precedes a point in a line. Lexemes are hashed, latest first, each with the space after it. */
export interface NgramContext {
  readonly lexemes: readonly number[];
  readonly shapes: readonly number[];
  /** The shape of the line's first lexeme, or 0 before it. */
  readonly lead: number;
  readonly frame: Frame | null;
}

/** The keys under which what follows a context is counted. Each list goes from broad to narrow. */
export interface NgramKeys {
  /** The last lexemes, followed by a lexeme. */
  readonly exact: readonly number[];
  /** The same with the very last lexeme reduced to its shape, as `when 1` is to `when 2`. */
  readonly loose: readonly number[];
  /** The last shapes, followed by a shape. */
  readonly shape: readonly number[];
}

/** One lexeme as it is counted. */
export interface Ngram extends NgramKeys {
  readonly text: string;
  readonly inText: boolean;
}

/** Keys have 30 bits, which JavaScript engines store without allocating. */
function mix(hash: number, value: number): number {
  const product = Math.imul(Math.imul(hash, 31) + value, 0x2c1b3c6d);
  return (product ^ (product >>> 15)) & 0x3fffffff;
}

function hashOf(text: string): number {
  let hash = 7;
  for (let at = 0; at < text.length; at++)
    hash = (Math.imul(hash, 16777619) ^ text.charCodeAt(at)) & 0x3fffffff;
  return hash;
}

const [EXACT, LOOSE, SHAPE, CODE_WORDS, TEXT_WORDS, IN_TEXT, SPACED, LINE_START] = [
  ..."12345678",
].map(hashOf);

export const isInText = (frame: Frame | null): boolean => frame?.literal != null;

/** The start of a line, which sees the first and last lexemes of the line above. */
export function lineStart(above: readonly Lexeme[], frame: Frame | null): NgramContext {
  const first = above[0]?.text ?? "";
  const last = above[above.length - 1]?.text ?? "";
  return {
    lexemes: [LINE_START, hashOf(first), hashOf(last), 0, 0, 0],
    shapes: [LINE_START, hashOf(shapeOf(first, false)), hashOf(shapeOf(last, false)), 0, 0],
    lead: 0,
    frame,
  };
}

export function advance(context: NgramContext, { text, frame }: Lexeme): NgramContext {
  const { lexemes, shapes, lead } = context;
  if (text === SPACE) return { lexemes: spaced(lexemes), shapes: spaced(shapes), lead, frame };
  const shape = hashOf(shapeOf(text, isInText(context.frame)));
  return {
    lexemes: pushed(hashOf(text), lexemes),
    shapes: pushed(shape, shapes),
    lead: lead || shape,
    frame,
  };
}

function spaced(hashes: readonly number[]): number[] {
  const next = hashes.slice();
  next[0] = mix(next[0], SPACED);
  return next;
}

function pushed(latest: number, hashes: readonly number[]): number[] {
  const next = hashes.slice(0, -1);
  next.unshift(latest);
  return next;
}

/** Which `def` or `if` is open matters only to a line's first word. */
function frameName({ frame, lead }: NgramContext): string {
  if (!frame || (frame.closer === "end" && lead !== 0)) return "";
  return frame.kind === "string" ? frame.closer : frame.kind;
}

export function keysOf(context: NgramContext): NgramKeys {
  const { lexemes, shapes, lead, frame } = context;
  const mode = isInText(frame) ? IN_TEXT : 0;
  const one = mix(EXACT + mode, lexemes[0]);
  const two = mix(one, lexemes[1]);
  const three = mix(two, lexemes[2]);
  const four = mix(three, lexemes[3]);
  const six = mix(mix(four, lexemes[4]), lexemes[5]);

  const oneShape = mix(mix(SHAPE, shapes[0]), hashOf(frameName(context)));
  const twoShapes = mix(oneShape, shapes[1]);
  const threeShapes = mix(mix(twoShapes, shapes[2]), lead);
  const fiveShapes = mix(mix(threeShapes, shapes[3]), shapes[4]);
  return {
    exact: [one, two, three, four, six],
    loose: [
      oneShape ^ LOOSE,
      twoShapes ^ LOOSE,
      mix(twoShapes ^ LOOSE, lexemes[1]),
      mix(mix(threeShapes ^ LOOSE, lexemes[1]), lexemes[2]),
    ],
    shape: [oneShape, twoShapes, threeShapes, fiveShapes],
  };
}

/** The key under which the words that start like `word` are counted, whatever precedes them. */
export const vocabularyKey = (word: string, inText: boolean): number =>
  mix(inText ? TEXT_WORDS : CODE_WORDS, word.charCodeAt(0));

/** Every lexeme of a line that starts inside `frame`, and the line's end. */
export function ngramsOf(
  line: readonly Lexeme[],
  above: readonly Lexeme[],
  frame: Frame | null,
): Ngram[] {
  let context = lineStart(above, frame);
  return [...line, { text: LINE_END, frame }].map((lexeme) => {
    const { exact, loose, shape } = keysOf(context);
    const inText = isInText(context.frame);
    context = advance(context, lexeme);
    return { exact, loose, shape, text: lexeme.text, inText };
  });
}
