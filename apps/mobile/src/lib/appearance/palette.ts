import { BLACK, contrast, isLight, mirrorLightness, mix, nearest, WHITE } from "./colour";

export const DEFAULT_BACKGROUND = "#191919";
export const DEFAULT_TEXT = "#F2F2F2";

/** How strongly a picture or an animation shows through the background colour. */
export const SHOW_THROUGH = { image: 0.32, animation: 0.2, nothing: 0 };

const TEXT_CONTRAST = 4.5;
/** What plain white or black must reach on any ground. The margin leaves room for coloured text. */
const GROUND_CONTRAST = 5.5;
/** How far a selected or pressed control, or a badge's tint, lies from the page. */
const RAISED = 0.135;

const STATUS = {
  dark: { blue: "#5fa7ff", green: "#93e1b6", amber: "#f2b84b", red: "#f98383" },
  light: { blue: "#0b5fd0", green: "#11703f", amber: "#8a5a00", red: "#c02424" },
};

export type Palette = ReturnType<typeof paletteFor>;

/**
 * The tokens of `global.css` for the user's two colours. Each is moved only as far as needed for
 * all text to keep a contrast of 4.5 on every surface, and over whatever shows through the page.
 */
export function paletteFor(background: string, text: string, showThrough = 0) {
  const light = isLight(background);
  const [inkEnd, pageEnd] = light ? [BLACK, WHITE] : [WHITE, BLACK];
  // No pixel of a picture is worse for reading than one of the text's own extreme.
  const worstOn = (colour: string) => mix(colour, inkEnd, Math.max(showThrough, RAISED));
  const page = nearest(background, pageEnd, (c) => contrast(worstOn(c), inkEnd) >= GROUND_CONTRAST);
  const card = light ? mix(page, WHITE, 0.6) : mix(page, WHITE, 0.075);

  const worst = worstOn(page);
  const readsOn = (ground: string, colour: string) =>
    isLight(colour) !== light && contrast(colour, ground) >= TEXT_CONTRAST;
  const readable = (colour: string) => nearest(colour, inkEnd, (c) => readsOn(worst, c));
  const onOwnTint = (colour: string) =>
    nearest(readable(colour), inkEnd, (c) => [page, card].every((g) => readsOn(mix(g, c, 0.1), c)));

  // White text on a white page becomes black, not the palest grey that passes.
  const ink = readable(isLight(text) === light ? furthestFrom(page, text) : text);
  const status = STATUS[light ? "light" : "dark"];
  return {
    page,
    card,
    selected: mix(page, inkEnd, light ? 0.09 : RAISED),
    line: `${inkEnd}1f`,
    ink,
    muted: readable(mix(ink, page, 0.365)),
    primary: ink,
    "on-primary": page,
    blue: onOwnTint(status.blue),
    green: onOwnTint(status.green),
    amber: onOwnTint(status.amber),
    red: onOwnTint(status.red),
  };
}

function furthestFrom(page: string, text: string): string {
  const mirrored = mirrorLightness(text);
  return contrast(mirrored, page) > contrast(text, page) ? mirrored : text;
}

export const cssVariables = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--color-${token}`, hex]));
