import type { EditorState } from "@workbench/ruby-editor";
import { rowsToDraw, textWidth, type Metrics } from "@workbench/ruby-editor/input";
import { useState } from "react";
import { useWindowDimensions, type ScrollViewProps } from "react-native";

import type { EditorSession } from "@/state/editor/session";

import { INSET } from "./code-style";
import { Scroller } from "./scroller";

/** Room under the last line, and around the caret: enough to clear the hint that floats there. */
export const BOTTOM_ROOM = 120;
const MARGIN = { y: 44, columns: 3 };

function caretBox({ document, selection }: EditorState, metrics: Metrics) {
  const { row, column } = document.positionAt(selection.head);
  const x = INSET.left + textWidth(document.line(row).slice(0, column), metrics);
  const y = INSET.top + row * metrics.pitch;
  return { x: { from: x, to: x + 2 }, y: { from: y, to: y + metrics.pitch } };
}

const selectsAll = ({ document, selection }: EditorState) =>
  selection.anchor === 0 && selection.head === document.length && document.lineCount > 1;

const BOTH = {
  keyboardShouldPersistTaps: "always",
  // Android would scroll to the whole input when it gains focus.
  scrollsChildToFocus: false,
  scrollEventThrottle: 16,
} satisfies ScrollViewProps;

/** The rows worth drawing, and the props of the two scroll views that keep the caret in view. */
export function useViewport(session: EditorSession, lineCount: number, metrics: Metrics) {
  const window = useWindowDimensions();
  const [down] = useState(() => new Scroller("y", session.scrollY));
  const [across] = useState(() => new Scroller("x"));
  const [size, setSize] = useState({ width: 0, height: 0 });
  const rowsAt = (offset: number) =>
    rowsToDraw({ offset, size: size.height || window.height }, metrics.pitch);
  const [drawnAt, setDrawnAt] = useState(session.scrollY);

  const follow = () => {
    session.scrolledTo(down.offset);
    if (rowsAt(down.offset).from !== rowsAt(drawnAt).from) setDrawnAt(down.offset);
  };
  const revealCaret = () => {
    const { state } = session.view;
    if (selectsAll(state)) return;
    const { x, y } = caretBox(state, metrics);
    const margin = Math.min(MARGIN.y, down.size / 5);
    down.reveal(y, margin, state.document.lineCount * metrics.pitch + BOTTOM_ROOM);
    across.reveal(x, MARGIN.columns * metrics.advance, Infinity);
    follow();
  };
  // A user who has scrolled away from the caret stays there when the keyboard or rotation resizes.
  const resize = (scroller: Scroller, length: number) => {
    const caretShown = down.shows(caretBox(session.view.state, metrics).y);
    scroller.resized(length);
    setSize({ width: across.size, height: down.size });
    if (caretShown) revealCaret();
  };

  const propsOf = (scroller: Scroller) => ({
    ...BOTH,
    ref: scroller.attach,
    onScrollBeginDrag: scroller.dragged,
    onContentSizeChange: scroller.contentResized,
  });
  const vertical: ScrollViewProps = {
    ...propsOf(down),
    onLayout: ({ nativeEvent }) => resize(down, nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => {
      down.scrolled(nativeEvent.contentOffset.y);
      follow();
    },
  };
  const horizontal: ScrollViewProps = {
    ...propsOf(across),
    onLayout: ({ nativeEvent: { layout } }) => {
      if (layout.width !== across.size) resize(across, layout.width);
    },
    onScroll: ({ nativeEvent }) => across.scrolled(nativeEvent.contentOffset.x),
  };

  const drawn = rowsAt(drawnAt);
  const rows = { from: Math.min(drawn.from, lineCount - 1), to: Math.min(drawn.to, lineCount) };
  return { rows, size, vertical, horizontal, revealCaret };
}
