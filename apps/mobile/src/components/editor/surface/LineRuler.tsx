import type { Breaks, LineWrapper } from "@workbench/ruby-editor/input";
import { useEffect, useState } from "react";
import { Text, View } from "react-native";

import type { Viewport } from "@/state/editor/viewport";

import { CODE_TEXT, codeStyle } from "./code-style";
import { reportBreaks } from "./report-breaks";

/** Lines are measured this long after they come near, and edited ones in a pause. */
const DELAY_MS = 100;
const PAUSE_MS = 200;
/** The most lines measured at once. */
const BATCH = 60;

/** The lines whose estimated breaks could set the rows and the input apart, those in view first. */
export function unmeasuredLines({ layout, session, frame$ }: Viewport): string[] {
  const near = [frame$.peek().rows, session.view.slice.rows].flatMap(({ from, to }) =>
    layout.document.lines(from, to),
  );
  return [...new Set(near.filter((line) => layout.wrapper.needsMeasuring(line)))];
}

/** Unseen copies of long lines, which tell where this platform breaks them. */
export function LineRuler({ viewport }: { viewport: Viewport }) {
  const [batch, setBatch] = useState<{ wrapper: LineWrapper; lines: string[]; id: number }>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let id = 0;
    const measure = () => {
      timer = undefined;
      const lines = unmeasuredLines(viewport).slice(0, BATCH);
      setBatch(
        lines.length > 0 ? { wrapper: viewport.layout.wrapper, lines, id: id++ } : undefined,
      );
    };
    const schedule = () => void (timer ??= setTimeout(measure, DELAY_MS));
    const postpone = () => {
      clearTimeout(timer);
      timer = setTimeout(measure, PAUSE_MS);
    };
    const { session, frame$, measured$ } = viewport;
    const stops = [
      session.painted$.onChange(postpone),
      frame$.onChange(schedule),
      measured$.onChange(schedule),
    ];
    schedule();
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [viewport]);

  if (!batch) return null;
  const { wrapper, lines, id } = batch;
  const { fontSize, lineHeight, pitch } = wrapper.metrics;
  const style = { ...codeStyle(fontSize, lineHeight), width: wrapper.width };
  const found = new Map<string, Breaks>();
  const take = (line: string, breaks: Breaks) => {
    found.set(line, breaks);
    if (found.size === lines.length) viewport.linesMeasured(wrapper, found);
  };
  return (
    <View key={id} aria-hidden className="absolute size-0 overflow-hidden opacity-0">
      {lines.map((line) => (
        <Text
          key={line}
          testID="line-ruler"
          {...CODE_TEXT}
          {...reportBreaks(pitch, (breaks) => take(line, breaks))}
          style={[style, { position: "absolute" }]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}
