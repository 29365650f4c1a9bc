import { useSelector } from "@legendapp/state/react";
import { Text, View } from "react-native";

import { measuredFont$ } from "@/state/editor/font";
import { settings$ } from "@/state/settings/settings";

import { codeStyle } from "./code-style";

const COLUMNS = 100;
const ROWS = 20;
const SAMPLE = "0".repeat(COLUMNS) + "\n0".repeat(ROWS - 1);

/** Unseen text that tells how this device draws the font, once for each size. */
export function FontRuler() {
  const fontSize = useSelector(settings$.fontSize);
  if (useSelector(measuredFont$.fontSize) === fontSize) return null;
  return (
    <View aria-hidden className="absolute size-0 overflow-hidden opacity-0">
      <View className="absolute h-[1200px] w-[2400px] items-start">
        <Text
          key={fontSize}
          allowFontScaling={false}
          style={codeStyle(fontSize)}
          onLayout={({ nativeEvent: { layout } }) => {
            const { width, height } = layout;
            if (width > 0)
              measuredFont$.set({ fontSize, advance: width / COLUMNS, pitch: height / ROWS });
          }}
        >
          {SAMPLE}
        </Text>
      </View>
    </View>
  );
}
