import { View } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { loop, WATER, type ShapesProps } from "./loop";

/** `level` is a fraction of the screen's height. The first wave passes behind the header. */
const WAVES = [
  { level: 0.01, seconds: 19, phase: 0.1 },
  { level: 0.3, seconds: 15, phase: 0.55 },
  { level: 0.56, seconds: 12, phase: 0.3 },
  { level: 0.78, seconds: 9, phase: 0.8 },
];
const CREST = 56;

/** Two whole periods, so that moving by one of them looks like no jump. */
const OUTLINE = "M0 1Q1 -0.9 2 1T4 1T6 1T8 1V2H0Z";

export function Waves({ width, height, moving }: ShapesProps) {
  const roll = {
    from: { transform: [{ translateX: 0 }] },
    to: { transform: [{ translateX: -width }] },
  };
  const water = `${WATER}4d`;
  return WAVES.map(({ level, seconds, phase }) => (
    <Animated.View
      key={level}
      testID="wave"
      style={{ ...loop(roll, seconds, phase, moving), top: Math.round(level * height), bottom: 0 }}
    >
      <Svg width={width * 2} height={CREST} viewBox="0 0 8 2" preserveAspectRatio="none">
        <Path d={OUTLINE} fill={water} />
      </Svg>
      <View style={{ flex: 1, backgroundColor: water }} />
    </Animated.View>
  ));
}
