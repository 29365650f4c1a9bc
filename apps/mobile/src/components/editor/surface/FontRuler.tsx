import { gridMetrics, type MeasuredFont, type Metrics } from "@workbench/ruby-editor/input";
import { useState } from "react";
import { PixelRatio, Text, View } from "react-native";

import { inputPlatform } from "@/state/editor/session";

import { codeStyle } from "./code-style";

const COLUMNS = 100;
const ROWS = 20;
const SAMPLE = "0".repeat(COLUMNS) + "\n0".repeat(ROWS - 1);

/** Geist Mono's own proportions, which serve until the ruler has been laid out. */
const expected = (fontSize: number) => ({
  fontSize,
  advance: fontSize * 0.6,
  pitch: fontSize * 1.3,
});

/** The grid for a font size. Pass `onMeasure` to a `FontRuler`. */
export function useMetrics(fontSize: number): [Metrics, (font: MeasuredFont) => void] {
  const [measured, onMeasure] = useState(() => expected(fontSize));
  const font = measured.fontSize === fontSize ? measured : expected(fontSize);
  return [gridMetrics(font, inputPlatform, PixelRatio.get()), onMeasure];
}

type Props = { fontSize: number; onMeasure: (font: MeasuredFont) => void };

/** Unseen text that tells how this device draws the font. */
export function FontRuler({ fontSize, onMeasure }: Props) {
  return (
    <View aria-hidden className="absolute size-0 overflow-hidden opacity-0">
      <View className="absolute h-[1200px] w-[2400px] items-start">
        <Text
          key={fontSize}
          allowFontScaling={false}
          style={codeStyle(fontSize)}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width === 0) return;
            onMeasure({ fontSize, advance: layout.width / COLUMNS, pitch: layout.height / ROWS });
          }}
        >
          {SAMPLE}
        </Text>
      </View>
    </View>
  );
}
