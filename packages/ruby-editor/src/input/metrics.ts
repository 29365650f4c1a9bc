import type { InputPlatform } from "./snapshot.ts";

/** A monospaced font as it was measured at one size, with no line height set, in points. */
export interface MeasuredFont {
  readonly fontSize: number;
  readonly advance: number;
  readonly pitch: number;
}

/** The grid that the coloured rows and the input above them share, in points. */
export interface Metrics {
  readonly fontSize: number;
  /** The value to give both layers as `lineHeight`. */
  readonly lineHeight: number;
  /** The distance from one line to the next that this produces. */
  readonly pitch: number;
  readonly advance: number;
  readonly tabWidth: number;
}

/** The browser's tab stops, which a style sets. A phone's are fixed by its text system. */
export const WEB_TAB_COLUMNS = 4;
const IOS_TAB_POINTS = 28;
const ANDROID_TAB_PIXELS = 20;

/**
 * Android rounds each line's height up to whole pixels, so a fractional pitch would drift from
 * `row * pitch`. It also loses the line height at times, so the pitch is the font's natural one.
 */
export function gridMetrics(
  { fontSize, advance, pitch }: MeasuredFont,
  platform: InputPlatform,
  density: number,
): Metrics {
  const scale = platform === "web" ? 1 : density;
  const pixels = Math.round(pitch * scale);
  const tabWidths = {
    ios: IOS_TAB_POINTS,
    android: ANDROID_TAB_PIXELS / density,
    web: WEB_TAB_COLUMNS * advance,
  };
  return {
    fontSize,
    // A hair low, so that a rounding error cannot be rounded up to the next pixel.
    lineHeight: (platform === "android" ? pixels - 0.05 : pixels) / scale,
    pitch: pixels / scale,
    advance,
    tabWidth: tabWidths[platform],
  };
}

const ONE_COLUMN_EACH = /^[ -~]*$/;

/** Where `char` ends if it starts at `x`. Glyphs that the font lacks have estimated widths. */
function advancePast(char: string, x: number, metrics: Metrics): number {
  const code = char.codePointAt(0) ?? 0;
  if (char === "\t") return (Math.floor(x / metrics.tabWidth + 1e-6) + 1) * metrics.tabWidth;
  if ((code >= 0x300 && code <= 0x36f) || code === 0x200d || code === 0xfe0f) return x;
  if (code > 0xffff || (code >= 0x2600 && code <= 0x27bf)) return x + metrics.fontSize * 1.3;
  if (code >= 0x2e80) return x + metrics.fontSize;
  return x + metrics.advance;
}

/** About how wide one line of text is drawn. Exact for printable ASCII. */
export function textWidth(text: string, metrics: Metrics): number {
  if (ONE_COLUMN_EACH.test(text)) return text.length * metrics.advance;
  let x = 0;
  for (const char of text) x = advancePast(char, x, metrics);
  return x;
}

/** A width that the line cannot exceed, whichever fallback fonts draw it. */
export function widthLimit(text: string, metrics: Metrics): number {
  return ONE_COLUMN_EACH.test(text)
    ? text.length * metrics.advance
    : textWidth(text, metrics) * 1.5;
}

/** The offset in a line nearest to `x`. */
export function columnAt(text: string, x: number, metrics: Metrics): number {
  let left = 0;
  let column = 0;
  for (const char of text) {
    const right = advancePast(char, left, metrics);
    if (right > left && x < (left + right) / 2) break;
    left = right;
    column += char.length;
  }
  return column;
}
