import { select } from "@workbench/ruby-editor";
import { View } from "react-native";

import { INSET } from "@/state/editor/frame";
import type { Viewport } from "@/state/editor/viewport";

import { codeStyle } from "./code-style";
import { CodeInput } from "./CodeInput";
import { CodeRows } from "./CodeRows";
import { adapter } from "./input-adapter";
import { TapArea } from "./TapArea";
import { useHeightCheck } from "./use-height-check";
import { useFrame } from "./use-viewport";

/** The rows, the input over them, and what takes the taps on text that the input does not hold. */
export function TextLayers({ viewport }: { viewport: Viewport }) {
  const { session } = viewport;
  const { width, height, textWidth, wraps, metrics, input, outsideInput } = useFrame(viewport);
  const { nudge, ...checkProps } = useHeightCheck(viewport);
  const placeCaret = (x: number, y: number) => {
    const offset = viewport.layout.offsetAt({ x: x - INSET.left, y: y - INSET.top });
    session.press((state) => select(state, offset));
  };
  return (
    <View style={[{ width, height }, adapter.clipStyle]}>
      <CodeRows viewport={viewport} />
      <CodeInput
        session={session}
        wraps={wraps}
        {...checkProps}
        style={{
          ...codeStyle(metrics.fontSize, metrics.lineHeight),
          position: "absolute",
          top: input.top,
          left: INSET.left,
          width: textWidth,
          height: input.height + nudge,
        }}
      />
      {outsideInput.map((box, index) => (
        <TapArea
          key={index}
          style={{ position: "absolute", width, ...box }}
          onTap={(x, y) => placeCaret(x, y + box.top)}
        />
      ))}
    </View>
  );
}
