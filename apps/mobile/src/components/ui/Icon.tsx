import * as glyphs from "./glyphs";
import { useColour, type ColourToken } from "./use-colour";

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; colour?: ColourToken; filled?: boolean };

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 18, colour = "ink", filled }: Props) {
  const Glyph = glyphs[name];
  const value = useColour(colour);
  return <Glyph aria-hidden size={size} color={value} fill={filled ? value : "none"} />;
}
