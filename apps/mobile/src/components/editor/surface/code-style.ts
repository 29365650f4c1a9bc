import type { TextProps, TextStyle } from "react-native";

import { MONO_FONT } from "@/constants/fonts";

import { adapter } from "./input-adapter";

/** Not `transparent`, which is colour 0: on Android that means "not set", and draws black text. */
export const INVISIBLE = "#FFFFFF00";

export const LINE_TINTS = { caret: "#FFFFFF0D", error: "#F8717129", step: "#5FA7FF33" };

export const TINTS = {
  problem: "#F8717133",
  problemUnderline: "#F87171",
  pair: "#FFFFFF2E",
  match: "#F2B84B33",
  currentMatch: "#F2B84B73",
  selection: "#5FA7FF4D",
  lineNumber: "#7A8496",
};

/** On Android a Text breaks its lines as an input does only with the simple strategy. */
export const CODE_TEXT = {
  allowFontScaling: false,
  selectable: false,
  textBreakStrategy: "simple",
} satisfies TextProps;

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
