import type { CSSAnimationKeyframes } from "react-native-reanimated";

/** Vivid, because the layer over the backdrop lets little of it through. */
export const WATER = "#3d9bff";

export type ShapesProps = { width: number; height: number; moving: boolean };

/**
 * The style for endless movement, which begins `phase` of the way through. Only transforms are
 * animated, which needs no JavaScript and no layout for each frame.
 */
export const loop = (
  path: CSSAnimationKeyframes,
  seconds: number,
  phase: number,
  moving: boolean,
) =>
  ({
    position: "absolute",
    animationName: path,
    animationDuration: seconds * 1000,
    animationDelay: -Math.round(seconds * 1000 * phase),
    animationIterationCount: "infinite",
    animationTimingFunction: "linear",
    animationPlayState: moving ? "running" : "paused",
  }) as const;
