import { useSelector } from "@legendapp/state/react";
import { select, type Span, type TextDocument } from "@workbench/ruby-editor";
import { columnAt, widthLimit, type Metrics } from "@workbench/ruby-editor/input";
import { ScrollView, View } from "react-native";

import { caretRow } from "@/lib/editor/commands";
import { useEditor, type EditorSession } from "@/state/editor/session";
import { settings$ } from "@/state/settings";

import { codeStyle, INSET, TINTS } from "./code-style";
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

function Band({ row, pitch, colour }: { row: number; pitch: number; colour: string }) {
  const box = { left: 0, right: 0, top: INSET.top + row * pitch, height: pitch };
  return <View style={{ position: "absolute", backgroundColor: colour, ...box }} />;
}

/** A transparent input over coloured rows. Both scroll in the same views, so they cannot drift. */
export function CodeSurface({ session }: { session: EditorSession }) {
  const view = useEditor(session, (all) => all);
  const { state, slice, error } = view;
  const { document } = state;
  const fontSize = useSelector(settings$.fontSize);
  const [metrics, onMeasure] = useMetrics(fontSize);
  const { pitch, advance } = metrics;
  const { rows, size, vertical, horizontal } = useViewport(session, slice, metrics);

  const topOf = (row: number) => INSET.top + row * pitch;
  const height = Math.max(size.height, topOf(document.lineCount) + BOTTOM_ROOM);
  const widest = Math.max(...[slice.rows, rows].map((span) => widestLine(document, span, metrics)));
  const width = Math.max(size.width, roundUp(widest + 5 * advance, 4 * advance));
  const textWidth = roundUp(width + SPARE.columns * advance, SPARE.columns * advance);
  const sliceTop = topOf(slice.rows.from);
  const sliceBottom = topOf(slice.rows.to);
  const holdsEnd = slice.rows.to === document.lineCount;

  const placeCaret = (x: number, y: number) => {
    const row = Math.max(0, Math.min(Math.floor((y - INSET.top) / pitch), document.lineCount - 1));
    const column = columnAt(document.line(row), x - INSET.left, metrics);
    session.press((now) => select(now, now.document.offsetAt({ row, column })));
  };

  return (
    <>
      <FontRuler fontSize={fontSize} onMeasure={onMeasure} />
      <ScrollView testID="editor-scroll" indicatorStyle="white" {...vertical}>
        <View style={{ height, flexDirection: "row" }}>
          <Band row={caretRow(state)} pitch={pitch} colour={TINTS.caretLine} />
          {error && <Band row={error.row} pitch={pitch} colour={TINTS.errorLine} />}
          <Gutter
            session={session}
            width={gutterWidth(document.lineCount, metrics)}
            from={rows.from}
            to={rows.to}
            caretRow={caretRow(state)}
            errorRow={error?.row}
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
              <CodeRows view={view} rows={rows} metrics={metrics} width={textWidth} />
              <CodeInput
                session={session}
                slice={slice}
                style={{
                  ...codeStyle(fontSize, metrics.lineHeight),
                  color: "transparent",
                  position: "absolute",
                  top: sliceTop,
                  left: INSET.left,
                  width: textWidth,
                  height: (holdsEnd ? height : sliceBottom) - sliceTop + SPARE.rows * pitch,
                }}
              />
              {slice.rows.from > 0 && (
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
