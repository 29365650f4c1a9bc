/** Colours here are `#rrggbb`. */
const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const hexOf = (channels: number[]) =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, "0")).join("")}`;

export const WHITE = "#ffffff";
export const BLACK = "#000000";

/** What shows where `over` is painted on `under` with this opacity. */
export function mix(under: string, over: string, opacity: number): string {
  const top = channelsOf(over);
  return hexOf(channelsOf(under).map((channel, at) => channel + (top[at] - channel) * opacity));
}

function luminance(hex: string): number {
  const [red, green, blue] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, from 1 to 21. */
export function contrast(one: string, other: string): number {
  const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(a / b, b / a);
}

/** Black reads better on it than white does. */
export const isLight = (hex: string) => contrast(hex, BLACK) > contrast(hex, WHITE);

/** The same hue and saturation, as dark as it was light. */
export function mirrorLightness(hex: string): string {
  const channels = channelsOf(hex);
  const shift = 255 - Math.max(...channels) - Math.min(...channels);
  return hexOf(channels.map((channel) => channel + shift));
}

/** The first colour on the way from `from` to `to` that is good enough, or else `to`. */
export function nearest(from: string, to: string, isEnough: (hex: string) => boolean): string {
  for (let percent = 0; percent < 100; percent++) {
    const step = mix(from, to, percent / 100);
    if (isEnough(step)) return step;
  }
  return to;
}
