import { useSelector } from "@legendapp/state/react";
import { useEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Terminal } from "@/state/run/terminal";
import { settings$ } from "@/state/settings/settings";

import { reportOutputSize, widthOfColumns, type Size } from "./console-layout";

export type OutputArea = {
  onLayout: (event: LayoutChangeEvent) => void;
  /** In points. Infinite until it has been measured. */
  width: number;
  height: number;
  /** A row of the output is wider than the console. */
  overflows: boolean;
  wraps: boolean;
  toggleWrap: () => void;
};

/** Measures the output's area, tells Ruby its size, and holds whether wide rows wrap. */
export function useOutputArea(terminal: Terminal): OutputArea {
  const fontSize = useSelector(settings$.fontSize);
  const [size, setSize] = useState<Size>();
  const [wraps, setWraps] = useState(true);
  useEffect(() => {
    if (size) reportOutputSize(size, fontSize);
  }, [size, fontSize]);
  const width = size?.width || Infinity;
  const overflows = useSelector(
    () => widthOfColumns(terminal.output$.get().columns, fontSize) > width,
  );
  return {
    onLayout: (event) => setSize(event.nativeEvent.layout),
    width,
    height: size?.height ?? 0,
    overflows,
    wraps,
    toggleWrap: () => setWraps(!wraps),
  };
}
