import { contrast, mirrorLightness, nearest, WHITE } from "@/lib/appearance/colour";

/** The code's ground, `well` in `global.css`, under the tint of the caret's line. */
const GROUND = "#191b1f";

const isReadable = (colour: string) => contrast(colour, GROUND) >= 4.5;

/** As with the app's text colour, black becomes white, and not the darkest grey that passes. */
export function readableOnWell(colour: string): string {
  if (isReadable(colour)) return colour;
  return nearest(mirrorLightness(colour), WHITE, isReadable).toUpperCase();
}
