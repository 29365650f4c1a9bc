import NativeSlider from "@react-native-community/slider";
import { useState } from "react";

import type { SliderProps } from "./slider-props";
import { useColour } from "./use-colour";

/** The library lists every notch at each render, so a longer range slides freely. */
const MAX_NOTCHES = 1000;

export function Slider({ label, value, max, onChange }: SliderProps) {
  // A value that is set during a drag arrives late, and would pull the thumb back.
  const [valueAtDragStart, setValueAtDragStart] = useState<number>();
  return (
    <NativeSlider
      accessibilityLabel={label}
      step={max <= MAX_NOTCHES ? 1 : 0}
      maximumValue={max}
      value={valueAtDragStart ?? value}
      tapToSeek
      onSlidingStart={() => setValueAtDragStart(value)}
      onSlidingComplete={() => setValueAtDragStart(undefined)}
      onValueChange={(to) => onChange(Math.round(to))}
      minimumTrackTintColor={useColour("blue")}
      maximumTrackTintColor={useColour("muted")}
      thumbTintColor={useColour("ink")}
      style={{ flex: 1, height: 44 }}
    />
  );
}
