import { Text, type TextStyle } from "react-native";

import { useColour } from "@/components/ui/use-colour";
import { defaultCodeColours } from "@/constants/code-colours";
import { MONO_FONT } from "@/constants/fonts";
import type { Look } from "@/lib/console/line";
import type { Block } from "@/lib/console/transcript";

export const outputLineHeight = (fontSize: number) => Math.round(fontSize * 1.4);

export function OutputBlock({ block, fontSize }: { block: Block; fontSize: number }) {
  const well = useColour("well");
  const inks = { out: defaultCodeColours.plain, err: useColour("red"), in: useColour("blue") };

  function styleOf({ stream, pen }: Look): TextStyle {
    const ink = pen.colour ?? (pen.dim ? defaultCodeColours.comment : inks[stream]);
    return {
      color: pen.inverse ? (pen.background ?? well) : ink,
      backgroundColor: pen.inverse ? ink : pen.background,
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
      {block.spans.map(({ text, look }, index) => (
        <Text key={index} style={styleOf(look)}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
