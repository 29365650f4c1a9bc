export { difference } from "../text/difference.ts";
export { wrapWidthIn, type Breaks } from "./line-breaks.ts";
export { LineLayout } from "./line-layout.ts";
export { LineWrapper } from "./line-wrapper.ts";
export {
  gridMetrics,
  WEB_TAB_COLUMNS,
  widthLimit,
  type MeasuredFont,
  type Metrics,
} from "./metrics.ts";
export { InputReconciler } from "./reconciler.ts";
export type { Slice } from "./slice.ts";
export { spanBetween, type InputPlatform, type Snapshot } from "./snapshot.ts";
export { boxToReveal, reveal, rowsToDraw, type Axis } from "./viewport.ts";
