import type { LayoutRectangle } from "react-native";

import { rubyRunner } from "@/state/run/ruby-runner";

export type Placement = "below" | "beside" | "alone";
export type Size = Pick<LayoutRectangle, "width" | "height">;

/** What the console shares its screen with. */
export type Room = {
  /** The screen is upright, and a keyboard has taken much of it. */
  cramped?: boolean;
  /** It is so low that a prompt needs all of it. */
  tiny?: boolean;
  /** The screen is on its side, and a keyboard has left it only a strip. */
  strip?: boolean;
  /** Given while the user types in the screen's content. */
  stopTyping?: () => void;
};

export const HEADER_HEIGHT = 48;
export const BESIDE_SHARE = 0.45;
export const OUTPUT_PADDING = 10;

export const outputLineHeight = (fontSize: number) => Math.round(fontSize * 1.4);

/** Geist Mono's characters are 0.6 em wide. */
const columnWidth = (fontSize: number) => fontSize * 0.6;

export const widthOfColumns = (columns: number, fontSize: number) =>
  columns * columnWidth(fontSize) + 2 * OUTPUT_PADDING;

/** Tells Ruby how many rows and columns fit an output area of this size, for `winsize`. */
export function reportOutputSize({ width, height }: Size, fontSize: number): void {
  const rows = (height - 2 * OUTPUT_PADDING) / outputLineHeight(fontSize);
  const columns = (width - 2 * OUTPUT_PADDING) / columnWidth(fontSize);
  if (columns < 1) return;
  rubyRunner.setConsoleSize({ rows: Math.max(Math.floor(rows), 1), columns: Math.floor(columns) });
}
