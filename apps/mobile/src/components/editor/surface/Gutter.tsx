import { selectRow } from "@workbench/ruby-editor";
import type { Metrics } from "@workbench/ruby-editor/input";
import { Text } from "react-native";

import { useColour } from "@/components/ui/use-colour";
import type { EditorSession } from "@/state/editor/session";

import { codeStyle, INSET, TINTS } from "./code-style";
import { TapArea } from "./TapArea";

const PADDING = { left: 10, right: 6 };

export const gutterWidth = (lineCount: number, { advance }: Metrics) =>
  Math.ceil(Math.max(2, String(lineCount).length) * advance) + PADDING.left + PADDING.right;

type NumbersProps = { from: number; to: number; colour: string; metrics: Metrics };

function Numbers({ from, to, colour, metrics }: NumbersProps) {
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={{
        ...codeStyle(metrics.fontSize, metrics.lineHeight),
        position: "absolute",
        top: INSET.top + from * metrics.pitch,
        left: 0,
        right: PADDING.right,
        textAlign: "right",
        color: colour,
      }}
    >
      {Array.from({ length: to - from }, (_, index) => from + index + 1).join("\n")}
    </Text>
  );
}

type Props = Omit<NumbersProps, "colour"> & {
  session: EditorSession;
  width: number;
  caretRow: number;
  errorRow?: number;
};

/** Line numbers. A tap on one selects its line, and a tap on another takes in all between. */
export function Gutter({ session, width, from, to, caretRow, errorRow, metrics }: Props) {
  const ink = useColour("ink");
  const red = useColour("red");
  const selectAt = (_x: number, y: number) => {
    const row = Math.max(0, Math.floor((y - INSET.top) / metrics.pitch));
    if (row >= session.view.state.document.lineCount) return;
    if (session.onLineTap) session.onLineTap(row);
    else session.dispatch((state) => selectRow(state, row));
  };
  return (
    <TapArea style={{ width }} onTap={selectAt}>
      <Numbers from={from} to={to} colour={TINTS.lineNumber} metrics={metrics} />
      <Numbers from={caretRow} to={caretRow + 1} colour={ink} metrics={metrics} />
      {errorRow !== undefined && (
        <Numbers from={errorRow} to={errorRow + 1} colour={red} metrics={metrics} />
      )}
    </TapArea>
  );
}
