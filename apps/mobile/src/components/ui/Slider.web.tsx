import type { SliderProps } from "./slider-props";
import { useColour } from "./use-colour";

export function Slider({ label, value, max, onChange }: SliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      max={max}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: 44, accentColor: useColour("blue") }}
    />
  );
}
