import { matchingPair, selectionSpan, type Span } from "@workbench/ruby-editor";
import type { Metrics } from "@workbench/ruby-editor/input";
import { useMemo, useState } from "react";
import { StyleSheet, View, type TextStyle } from "react-native";

import { highlightsByRow, type Highlight } from "@/lib/editor/highlights";
import { RowKeys } from "@/lib/editor/row-keys";
import { INSET } from "@/state/editor/frame";
import { useEditor, type EditorSession, type EditorView } from "@/state/editor/session";
import type { Viewport } from "@/state/editor/viewport";

import { codeStyle, INVISIBLE, TINTS } from "./code-style";
import { CodeRow, NO_TOKENS } from "./CodeRow";
import { adapter } from "./input-adapter";
import { useCodeTheme, type CodeTheme } from "./use-code-theme";
import { useTokenized } from "./use-tokenized";
import { useFrame } from "./use-viewport";

/** Android draws an underline in the text's own colour, so a problem is tinted as well. */
const PROBLEM = { background: TINTS.problem, underline: TINTS.problemUnderline };

function highlightsIn(
  { state, matches, marks, focused }: EditorView,
  rows: Span,
  tokenized: boolean,
): Highlight[] {
  const selected = selectionSpan(state.selection);
  const isCaret = selected.from === selected.to;
  const start = state.document.lineStart(rows.from);
  const end = state.document.lineEnd(rows.to - 1);
  const found = matches
    .filter(({ from, to }) => to > start && from < end)
    .map(({ from, to }) => {
      const current = from === selected.from && to === selected.to;
      return { from, to, background: current ? TINTS.currentMatch : TINTS.match };
    });
  const showsPair = focused && isCaret && tokenized && selected.from <= end;
  const pair = (showsPair && matchingPair(state.syntax, selected.from)) || [];
  return [
    ...found,
    // An input draws its selection only while it has the keyboard.
    ...(focused || isCaret ? [] : [{ ...selected, background: TINTS.selection }]),
    ...pair.map((span) => ({ ...span, background: TINTS.pair })),
    ...marks.problem.map(({ from, to }) => ({ from, to, ...PROBLEM })),
  ];
}

type RowsProps = {
  session: EditorSession;
  rows: Span;
  theme: CodeTheme;
  styles: Record<"shown" | "hidden", TextStyle>;
};

/** In the plain editor the input shows the lines that it holds, and their rows add only highlights. */
function Rows({ session, rows, theme, styles }: RowsProps) {
  const view = useEditor(session, (all) => all);
  const { document, syntax } = view.state;
  const tokenized = useTokenized(syntax, rows.to - 1);
  const coloured = tokenized && !view.plain;
  const highlights = highlightsByRow(document, rows, highlightsIn(view, rows, tokenized));
  const [rowKeys] = useState(() => new RowKeys());
  const keys = rowKeys.keysFor(view.state, rows);
  const held = view.slice.rows;
  return keys.map((key, index) => {
    const row = rows.from + index;
    return (
      <CodeRow
        key={key}
        text={document.line(row)}
        tokens={coloured ? syntax.line(row).tokens : NO_TOKENS}
        highlights={highlights.get(row)}
        theme={theme}
        style={view.plain && held.from <= row && row < held.to ? styles.hidden : styles.shown}
      />
    );
  });
}

/** Registered styles, which a browser resolves once for all rows. */
function rowStyles({ fontSize, lineHeight, pitch }: Metrics, wraps: boolean, color: string) {
  const row = { ...codeStyle(fontSize, lineHeight), [wraps ? "minHeight" : "height"]: pitch };
  return StyleSheet.create({ shown: { ...row, color }, hidden: { ...row, color: INVISIBLE } });
}

/** The coloured text under the input. Screen readers get the input's text instead. */
export function CodeRows({ viewport }: { viewport: Viewport }) {
  const { rows, metrics, textWidth, wraps } = useFrame(viewport);
  const theme = useCodeTheme();
  const styles = useMemo(() => rowStyles(metrics, wraps, theme.plain), [metrics, wraps, theme]);
  const box = { top: rows.top, left: INSET.left, width: textWidth };
  return (
    <View
      aria-hidden
      style={{ position: "absolute", pointerEvents: "none", ...box, ...adapter.layerStyle }}
    >
      <Rows session={viewport.session} rows={rows} theme={theme} styles={styles} />
    </View>
  );
}
