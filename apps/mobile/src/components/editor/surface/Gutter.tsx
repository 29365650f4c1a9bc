import { selectRow, type Selection } from "@workbench/ruby-editor";
import type { Metrics } from "@workbench/ruby-editor/input";
import { useRef } from "react";
import { Text } from "react-native";

import { useColour } from "@/components/ui/use-colour";
import { GUTTER_PADDING, INSET, type Frame } from "@/state/editor/frame";
import type { Viewport } from "@/state/editor/viewport";

import { CODE_TEXT, codeStyle, TINTS } from "./code-style";
import { TapArea } from "./TapArea";

type NumbersProps = { text: string; top: number; colour: string; metrics: Metrics };

function Numbers({ text, top, colour, metrics }: NumbersProps) {
  return (
    <Text
      {...CODE_TEXT}
      style={{
        ...codeStyle(metrics.fontSize, metrics.lineHeight),
        position: "absolute",
        top,
        left: 0,
        right: GUTTER_PADDING.right,
        textAlign: "right",
        color: colour,
      }}
    >
      {text}
    </Text>
  );
}

/** Line numbers. A tap on one selects its line, and a tap on another takes in all between. */
export function Gutter({ viewport, frame }: { viewport: Viewport; frame: Frame }) {
  const { gutterWidth, numbers, rows, tints, metrics } = frame;
  const colours = { caret: useColour("ink"), step: useColour("blue"), error: useColour("red") };
  const lastTapped = useRef<Selection>(null);
  const selectAt = (_x: number, y: number) => {
    const { session, layout } = viewport;
    if (y > INSET.top + layout.height) return;
    const row = layout.rowAt(y - INSET.top);
    if (session.onLineTap) return session.onLineTap(row);
    session.dispatch((state) => selectRow(state, row, state.selection === lastTapped.current));
    lastTapped.current = session.view.state.selection;
  };
  return (
    <TapArea style={{ width: gutterWidth }} onTap={selectAt}>
      <Numbers text={numbers} top={rows.top} colour={TINTS.lineNumber} metrics={metrics} />
      {tints.map(({ kind, row, top }, index) => (
        <Numbers
          key={index}
          text={`${row + 1}`}
          top={top}
          colour={colours[kind]}
          metrics={metrics}
        />
      ))}
    </TapArea>
  );
}
