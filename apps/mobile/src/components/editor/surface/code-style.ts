import type { TextStyle } from "react-native";

import { MONO_FONT } from "@/constants/fonts";

import { adapter } from "./input-adapter";

/** Space between the text and the edges of the code well. */
export const INSET = { top: 6, left: 6 };

/** Not `transparent`, which is colour 0: on Android that means "not set", and draws black text. */
export const INVISIBLE = "#FFFFFF00";

export const TINTS = {
  caretLine: "#FFFFFF0D",
  errorLine: "#F8717129",
  stepLine: "#5FA7FF33",
  problem: "#F87171",
  pair: "#FFFFFF2E",
  match: "#F2B84B33",
  currentMatch: "#F2B84B73",
  selection: "#5FA7FF4D",
  lineNumber: "#7A8496",
};

/** Everything that decides where a glyph lands. The rows and the input must agree on all of it. */
export function codeStyle(fontSize: number, lineHeight?: number): TextStyle {
  return {
    fontFamily: MONO_FONT,
    fontSize,
    lineHeight,
    padding: 0,
    includeFontPadding: false,
    textAlign: "left",
    textAlignVertical: "top",
    writingDirection: "ltr",
    ...adapter.textStyle,
  };
}
