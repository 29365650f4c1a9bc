import { useEffect, useRef, useState } from "react";
import type { TextInputContentSizeChangeEvent } from "react-native";

import { boxOf } from "@/state/editor/frame";
import type { Viewport } from "@/state/editor/viewport";
import { notify } from "@/state/messages/notices";
import { settings$ } from "@/state/settings/settings";

import type { Input } from "./adapter-contract";
import { adapter } from "./input-adapter";
import { unmeasuredLines } from "./LineRuler";

const PAUSE_MS = 400;

/** How much taller the input's text is than the same lines as rows. 0 while that cannot be told. */
function excessOf(inputHeight: number | undefined, viewport: Viewport): number {
  const { wraps, input, metrics } = viewport.frame$.peek();
  if (!wraps || !inputHeight || unmeasuredLines(viewport).length > 0) return 0;
  const near = (height: number) => Math.abs(inputHeight - height) < metrics.pitch / 2;
  const expected = boxOf(viewport.layout, viewport.session.view.slice.rows).height;
  // An input that has not laid its text out reports its own height.
  return near(expected) || near(input.height) ? 0 : inputHeight - expected;
}

/**
 * Checks in each pause that the input wraps its text to the height of the rows, and unwraps both if
 * it does not. The plain editor shows the input's own text, and only needs room for it.
 */
export function useHeightCheck(viewport: Viewport) {
  const inputRef = useRef<Input>(null);
  const reported = useRef<number>(undefined);
  const recheck = useRef(() => {});
  // iOS reports only when the input is resized, so a doubtful report is asked for again this way.
  const [nudge, setNudge] = useState(0);

  useEffect(() => {
    const { session } = viewport;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const excess = () =>
      excessOf(adapter.contentHeight(inputRef.current) ?? reported.current, viewport);
    const confirm = () => {
      const { plain } = session.view;
      const found = excess();
      viewport.setOverflow(plain ? Math.max(0, found) : 0);
      if (plain || found === 0) return;
      session.set({ wrappingFailed: true });
      notify("Lines were unwrapped to keep the caret in its place");
    };
    const check = () => {
      if (excess() === viewport.overflow) return;
      setNudge((last) => 1 - last);
      timer = setTimeout(confirm, PAUSE_MS);
    };
    const schedule = () => {
      clearTimeout(timer);
      timer = setTimeout(check, PAUSE_MS);
    };
    recheck.current = schedule;
    const stops = [
      session.painted$.onChange(schedule),
      viewport.frame$.onChange(schedule),
      viewport.measured$.onChange(schedule),
      settings$.wrapLinesOn.onChange(() => session.set({ wrappingFailed: false })),
    ];
    schedule();
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [viewport]);

  const onContentSizeChange = ({ nativeEvent }: TextInputContentSizeChangeEvent) => {
    reported.current = nativeEvent.contentSize.height;
    recheck.current();
  };
  return { inputRef, nudge, onContentSizeChange };
}
