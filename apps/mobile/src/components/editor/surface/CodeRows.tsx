import { caretRow, matchingPair, selectionSpan, type Span } from "@workbench/ruby-editor";
import type { Metrics } from "@workbench/ruby-editor/input";
import { useMemo } from "react";
import { View } from "react-native";

import { marksByRow, type Mark } from "@/lib/editor/row-marks";
import { useEditor, type EditorSession, type EditorView } from "@/state/editor/session";

import { codeStyle, INSET, TINTS } from "./code-style";
import { CodeRow } from "./CodeRow";
import { adapter } from "./input-adapter";
import { useCodeTheme } from "./use-code-theme";

function marksIn({ state, matches, focused }: EditorView, rows: Span): Mark[] {
  const selected = selectionSpan(state.selection);
  const start = state.document.lineStart(rows.from);
  const end = state.document.lineEnd(rows.to - 1);
  const marks = matches
    .filter(({ from, to }) => to > start && from < end)
    .map(({ from, to }) => {
      const current = from === selected.from && to === selected.to;
      return { from, to, background: current ? TINTS.currentMatch : TINTS.match };
    });
  // An input draws its selection only while it has the keyboard.
  if (selected.from < selected.to) {
    return focused ? marks : [...marks, { ...selected, background: TINTS.selection }];
  }
  const pair = (focused && matchingPair(state.syntax, selected.from)) || [];
  return [...marks, ...pair.map((span) => ({ ...span, background: TINTS.pair }))];
}

/**
 * Keys that follow a line's text, so that lines pushed down by Return do not render again. The
 * caret's line keeps one key while it is typed on, and so leaves those of its equals alone.
 */
function keysFor(lines: string[], typedOn: number): string[] {
  const seen = new Map<string, number>();
  return lines.map((line, index) => {
    if (index === typedOn) return "caret";
    const count = (seen.get(line) ?? 0) + 1;
    seen.set(line, count);
    return `${count} ${line}`;
  });
}

type Props = { session: EditorSession; rows: Span; metrics: Metrics; width: number };

/** The coloured text under the input. Screen readers get the input's text instead. */
export function CodeRows({ session, rows, metrics, width }: Props) {
  const view = useEditor(session, (all) => all);
  const { document, syntax } = view.state;
  const { fontSize, lineHeight, pitch } = metrics;
  const theme = useCodeTheme();
  const style = useMemo(
    () => ({ ...codeStyle(fontSize, lineHeight), height: pitch }),
    [fontSize, lineHeight, pitch],
  );
  const marks = marksByRow(document, rows, [
    ...marksIn(view, rows),
    ...view.marks.problem.map(({ from, to }) => ({ from, to, underline: TINTS.problem })),
  ]);
  const keys = keysFor(document.lines(rows.from, rows.to), caretRow(view.state) - rows.from);
  const top = INSET.top + rows.from * pitch;
  return (
    <View
      aria-hidden
      style={{
        position: "absolute",
        top,
        left: INSET.left,
        width,
        pointerEvents: "none",
        ...adapter.layerStyle,
      }}
    >
      {keys.map((key, index) => {
        const row = rows.from + index;
        const { text, tokens } = syntax.line(row);
        return (
          <CodeRow
            key={key}
            text={text}
            tokens={tokens}
            marks={marks.get(row)}
            theme={theme}
            style={style}
          />
        );
      })}
    </View>
  );
}
