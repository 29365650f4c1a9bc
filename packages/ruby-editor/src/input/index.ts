export { difference } from "../text/difference.ts";
export {
  columnAt,
  gridMetrics,
  textWidth,
  WEB_TAB_COLUMNS,
  widthLimit,
  type MeasuredFont,
  type Metrics,
} from "./metrics.ts";
export { InputReconciler } from "./reconciler.ts";
export type { Slice } from "./slice.ts";
export { spanBetween, type InputPlatform, type Snapshot } from "./snapshot.ts";
export { reveal, rowsToDraw, type Axis } from "./viewport.ts";
