import Animated from "react-native-reanimated";

import { loop, WATER, type ShapesProps } from "./loop";

/** `across` and `phase` are fractions of the screen's width and of the way up. */
const BUBBLES = [
  { across: 0.04, size: 72, seconds: 26, phase: 0.88 },
  { across: 0.14, size: 28, seconds: 17, phase: 0.35 },
  { across: 0.24, size: 112, seconds: 34, phase: 0.55 },
  { across: 0.36, size: 44, seconds: 21, phase: 0.1 },
  { across: 0.48, size: 20, seconds: 15, phase: 0.72 },
  { across: 0.58, size: 84, seconds: 29, phase: 0.25 },
  { across: 0.7, size: 36, seconds: 19, phase: 0.86 },
  { across: 0.82, size: 128, seconds: 38, phase: 0.74 },
  { across: 0.88, size: 52, seconds: 23, phase: 0.42 },
  { across: 0.97, size: 24, seconds: 16, phase: 0.05 },
];

export function Bubbles({ width, height, moving }: ShapesProps) {
  return BUBBLES.map(({ across, size, seconds, phase }) => {
    const rise = {
      from: { transform: [{ translateY: height }] },
      to: { transform: [{ translateY: -size }] },
    };
    return (
      <Animated.View
        key={across}
        testID="bubble"
        style={{
          ...loop(rise, seconds, phase, moving),
          left: across * width - size / 2,
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: 2,
          borderColor: WATER,
          backgroundColor: `${WATER}8c`,
        }}
      />
    );
  });
}
