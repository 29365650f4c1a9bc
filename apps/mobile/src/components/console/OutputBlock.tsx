import { Text, type TextStyle } from "react-native";

import { useColour } from "@/components/ui/use-colour";
import { defaultCodeColours } from "@/constants/code-colours";
import { MONO_FONT } from "@/constants/fonts";
import type { Span } from "@/lib/console/line";
import { readableColours } from "@/lib/console/readable-colours";
import type { Block } from "@/lib/console/transcript";

import { outputLineHeight } from "./console-layout";

export function OutputBlock({ block, fontSize }: { block: Block; fontSize: number }) {
  const well = useColour("well");
  const { plain, comment } = defaultCodeColours;
  const inks = { out: plain, prompt: plain, err: useColour("red"), in: useColour("blue") };

  function styleOf({ text, look: { stream, pen } }: Span): TextStyle {
    const defaults = { color: pen.dim ? comment : inks[stream], backgroundColor: well };
    return {
      ...readableColours(text, pen, defaults),
      fontWeight: pen.bold ? "bold" : undefined,
      fontStyle: pen.italic ? "italic" : undefined,
      textDecorationLine: pen.underline ? "underline" : undefined,
    };
  }

  return (
    <Text
      selectable
      allowFontScaling={false}
      style={{ fontFamily: MONO_FONT, fontSize, lineHeight: outputLineHeight(fontSize) }}
    >
      {block.spans.map((span, index) => (
        <Text key={index} style={styleOf(span)}>
          {span.text}
        </Text>
      ))}
    </Text>
  );
}
