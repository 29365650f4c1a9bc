import { useCSSVariable } from "uniwind";

export type StatusColour = "blue" | "green" | "amber" | "red";

/** The colour tokens of `global.css`. */
export type ColourToken =
  | StatusColour
  | ("page" | "card" | "selected" | "well" | "line")
  | ("ink" | "muted" | "primary" | "on-primary");

/** A token's present value, for a prop that takes no class name. */
export const useColour = (token: ColourToken) => useCSSVariable(`--color-${token}`) as string;
