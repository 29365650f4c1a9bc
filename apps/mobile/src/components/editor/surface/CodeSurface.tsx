import { useSelector } from "@legendapp/state/react";
import { caretRow, select, type Span, type TextDocument } from "@workbench/ruby-editor";
import { columnAt, widthLimit, type Metrics } from "@workbench/ruby-editor/input";
import { ScrollView, View } from "react-native";

import { useEditor, type EditorSession } from "@/state/editor/session";
import { settings$ } from "@/state/settings/settings";

import { CaretLines } from "./CaretLines";
import { codeStyle, INSET, INVISIBLE } from "./code-style";
import { CodeInput } from "./CodeInput";
import { CodeRows } from "./CodeRows";
import { FontRuler, useMetrics } from "./FontRuler";
import { Gutter, gutterWidth } from "./Gutter";
import { adapter } from "./input-adapter";
import { TapArea } from "./TapArea";
import { BOTTOM_ROOM, useViewport } from "./use-viewport";

/** The input is sized a render late. With this much to spare it neither wraps nor scrolls itself. */
const SPARE = { rows: 4, columns: 24 };

function widestLine(document: TextDocument, rows: Span, metrics: Metrics): number {
  const lines = document.lines(rows.from, rows.to);
  return lines.reduce((widest, line) => Math.max(widest, widthLimit(line, metrics)), 0);
}

const roundUp = (value: number, step: number) => Math.ceil(value / step) * step;

/** A transparent input over coloured rows. Both scroll in the same views, so they cannot drift. */
export function CodeSurface({ session }: { session: EditorSession }) {
  // Only numbers are read here, so that most keys render the rows and the input and nothing else.
  const lineCount = useEditor(session, ({ state }) => state.document.lineCount);
  const firstHeld = useEditor(session, ({ slice }) => slice.rows.from);
  const endHeld = useEditor(session, ({ slice }) => slice.rows.to);
  const currentRow = useEditor(session, ({ state }) => caretRow(state));
  const errorRow = useEditor(session, ({ error, marks, state }) =>
    marks.error.length > 0 ? state.document.positionAt(marks.error[0].from).row : error?.row,
  );
  const fontSize = useSelector(settings$.fontSize);
  const [metrics, onMeasure] = useMetrics(fontSize);
  const { pitch, advance } = metrics;
  const { rows, size, vertical, horizontal, revealCaret } = useViewport(
    session,
    lineCount,
    metrics,
  );

  const topOf = (row: number) => INSET.top + row * pitch;
  const height = Math.max(size.height, topOf(lineCount) + BOTTOM_ROOM);
  const widest = useEditor(session, ({ slice }) => {
    const widths = [slice.rows, rows].map((span) => widestLine(slice.document, span, metrics));
    return roundUp(Math.max(...widths) + 5 * advance, 8 * advance);
  });
  const width = Math.max(size.width, widest);
  const textWidth = roundUp(width + SPARE.columns * advance, SPARE.columns * advance);
  const sliceTop = topOf(firstHeld);
  const sliceBottom = topOf(endHeld);
  const holdsEnd = endHeld === lineCount;

  const placeCaret = (x: number, y: number) => {
    const row = Math.max(0, Math.min(Math.floor((y - INSET.top) / pitch), lineCount - 1));
    const column = columnAt(session.view.state.document.line(row), x - INSET.left, metrics);
    session.press((now) => select(now, now.document.offsetAt({ row, column })));
  };

  return (
    <>
      <FontRuler fontSize={fontSize} onMeasure={onMeasure} />
      <ScrollView testID="editor-scroll" indicatorStyle="white" {...vertical}>
        <View style={{ height, flexDirection: "row" }}>
          <CaretLines
            session={session}
            metrics={metrics}
            laidOut={size.height > 0}
            onCaretMoved={revealCaret}
          />
          <Gutter
            session={session}
            width={gutterWidth(lineCount, metrics)}
            from={rows.from}
            to={rows.to}
            caretRow={currentRow}
            errorRow={errorRow}
            metrics={metrics}
          />
          <ScrollView
            testID="editor-scroll-x"
            horizontal
            bounces={false}
            showsHorizontalScrollIndicator={false}
            style={{ flex: 1 }}
            {...horizontal}
          >
            <View style={[{ width, height }, adapter.clipStyle]}>
              <CodeRows session={session} rows={rows} metrics={metrics} width={textWidth} />
              <CodeInput
                session={session}
                style={{
                  ...codeStyle(fontSize, metrics.lineHeight),
                  color: INVISIBLE,
                  position: "absolute",
                  top: sliceTop,
                  left: INSET.left,
                  width: textWidth,
                  height: (holdsEnd ? height : sliceBottom) - sliceTop + SPARE.rows * pitch,
                }}
              />
              {firstHeld > 0 && (
                <TapArea
                  style={{ position: "absolute", top: 0, width, height: sliceTop }}
                  onTap={placeCaret}
                />
              )}
              {!holdsEnd && (
                <TapArea
                  style={{ position: "absolute", top: sliceBottom, width, bottom: 0 }}
                  onTap={(x, y) => placeCaret(x, y + sliceBottom)}
                />
              )}
            </View>
          </ScrollView>
        </View>
      </ScrollView>
    </>
  );
}
