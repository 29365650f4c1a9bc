import { computed, observable, opaqueObject } from "@legendapp/state";
import { gridMetrics, type MeasuredFont, type Metrics } from "@workbench/ruby-editor/input";
import { PixelRatio } from "react-native";

import { settings$ } from "../settings/settings";
import { inputPlatform } from "./session";

/** Geist Mono's own proportions, which serve until the font has been measured. */
const expectedFont = (fontSize: number) => ({
  fontSize,
  advance: fontSize * 0.6,
  pitch: fontSize * 1.3,
});

/** How this device draws the code's font, as `FontRuler` last found. */
export const measuredFont$ = observable<MeasuredFont>({ fontSize: 0, advance: 0, pitch: 0 });

/** The grid of code at the user's font size. */
export const metrics$ = computed((): Metrics => {
  const fontSize = settings$.fontSize.get();
  const measured = measuredFont$.get();
  const font = measured.fontSize === fontSize ? measured : expectedFont(fontSize);
  return opaqueObject(gridMetrics(font, inputPlatform, PixelRatio.get()));
});
