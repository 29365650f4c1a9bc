import type { Breaks } from "@workbench/ruby-editor/input";
import type { ComponentProps } from "react";
import type { Text } from "react-native";

/** The props that make a Text of one line report where it is wrapped. */
export function reportBreaks(
  _pitch: number,
  report: (breaks: Breaks) => void,
): ComponentProps<typeof Text> {
  return {
    onTextLayout({ nativeEvent: { lines } }) {
      let column = 0;
      report(lines.slice(0, -1).map(({ text }) => (column += text.length)));
    },
  };
}
