import { memo } from "react";
import { Text } from "react-native";

import { useColour } from "@/components/ui/use-colour";
import { defaultCodeColours } from "@/constants/code-colours";
import { MONO_FONT } from "@/constants/fonts";
import type { Pen } from "@/lib/console/ansi";
import { readableColours } from "@/lib/console/readable-colours";
import type { Block } from "@/lib/console/transcript";

import { outputLineHeight } from "./console-layout";

type SpanProps = { text: string; pen: Pen; ink: string; ground: string };

const OutputSpan = memo(function OutputSpan({ text, pen, ink, ground }: SpanProps) {
  const defaults = { color: pen.dim ? defaultCodeColours.comment : ink, backgroundColor: ground };
  return (
    <Text
      style={{
        ...readableColours(text, pen, defaults),
        fontWeight: pen.bold ? "bold" : undefined,
        fontStyle: pen.italic ? "italic" : undefined,
        textDecorationLine: pen.underline ? "underline" : undefined,
      }}
    >
      {text}
    </Text>
  );
});

export function OutputBlock({ block, fontSize }: { block: Block; fontSize: number }) {
  const well = useColour("well");
  const { plain } = defaultCodeColours;
  const inks = { out: plain, prompt: plain, err: useColour("red"), in: useColour("blue") };
  return (
    <Text
      selectable
      allowFontScaling={false}
      style={{ fontFamily: MONO_FONT, fontSize, lineHeight: outputLineHeight(fontSize) }}
    >
      {block.spans.map(({ text, look }, index) => (
        <OutputSpan key={index} text={text} pen={look.pen} ink={inks[look.stream]} ground={well} />
      ))}
    </Text>
  );
}
