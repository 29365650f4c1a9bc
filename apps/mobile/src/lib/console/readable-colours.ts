import { BLACK, contrast, isLight, nearest, WHITE } from "../appearance/colour";
import type { Pen } from "./ansi";

export type Colours = { color: string; backgroundColor?: string };

const MIN_CONTRAST = 4.5;
/** Spaces and block elements, which scripts use as pixels. */
const ONLY_PIXELS = /^[\s\u2580-\u259f]*$/;
const GREY = /^#(..)\1\1$/;

/** A board repeats a few pairs of colours in every cell, and each takes a search to settle. */
const settled = new Map<string, [ink: string, ground: string]>();
const MAX_SETTLED = 2000;

/** The colour nearest to `colour` that can be read against `other`. */
const apartFrom = (other: string, colour: string) =>
  contrast(colour, other) >= MIN_CONTRAST
    ? colour
    : nearest(
        colour,
        isLight(other) ? BLACK : WHITE,
        (hex) => contrast(hex, other) >= MIN_CONTRAST,
      );

function settle(ink: string, ground: string, keepInk: boolean): [ink: string, ground: string] {
  const key = `${ink} ${ground} ${keepInk}`;
  let pair = settled.get(key);
  if (!pair) {
    pair = keepInk ? [ink, apartFrom(ink, ground)] : [apartFrom(ground, ink), ground];
    if (settled.size === MAX_SETTLED) settled.clear();
    settled.set(key, pair);
  }
  return pair;
}

/**
 * The pen's colours, changed as little as it takes to read the text. Coloured text gets lighter or
 * darker. Black and white tell a game's sides apart, so under them the background gives way.
 */
export function readableColours(text: string, pen: Pen, defaults: Required<Colours>): Colours {
  const front = pen.colour ?? defaults.color;
  const back = pen.background ?? defaults.backgroundColor;
  if (!pen.background && !pen.inverse) return { color: settle(front, back, false)[0] };

  const [ink, ground] = pen.inverse ? [back, front] : [front, back];
  if (ONLY_PIXELS.test(text)) return { color: ink, backgroundColor: ground };
  const [color, backgroundColor] = settle(ink, ground, GREY.test(ink));
  return { color, backgroundColor };
}
