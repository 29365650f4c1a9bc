// Where the symbols and digits lie on the app's own keys.

export const CORNERS = ["topLeft", "topRight", "bottomLeft", "bottomRight"] as const;
export type KeyPart = "middle" | (typeof CORNERS)[number];

/** A tap types the middle, and a flick towards a corner types that corner. */
export type FiveWayKey = Readonly<Record<KeyPart, string>>;

const key = (
  middle: string,
  [topLeft, topRight]: string,
  [bottomLeft, bottomRight]: string,
): FiveWayKey => ({
  middle,
  topLeft,
  topRight,
  bottomLeft,
  bottomRight,
});

/** Ruby's commonest symbols are in the middles, and the digits run along the top. */
export const FIVE_WAY_KEYS: readonly FiveWayKey[] = [
  key(".", "12", "?!"),
  key(",", "34", ";\\"),
  key('"', "56", "'`"),
  key("_", "78", "@$"),
  key(":", "90", "&%"),
  key("=", "+-", "*/"),
  key("(", "<>", "~)"),
  key("[", "{}", "^]"),
];

/** The other two symbols of ASCII, which have keys of their own beside the arrows. */
export const SINGLE_KEYS: readonly string[] = ["#", "|"];

/** A finger that moves fewer points than this has tapped. */
const FLICK_DISTANCE = 12;

/** The part of a key that a finger chooses by moving this far from where it came down. */
export function partTowards(dx: number, dy: number): KeyPart {
  if (Math.hypot(dx, dy) < FLICK_DISTANCE) return "middle";
  if (dy <= 0) return dx < 0 ? "topLeft" : "topRight";
  return dx < 0 ? "bottomLeft" : "bottomRight";
}
