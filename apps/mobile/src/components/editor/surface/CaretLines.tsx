import { caretRow } from "@workbench/ruby-editor";
import type { Metrics } from "@workbench/ruby-editor/input";
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

import { useEditor, type EditorSession } from "@/state/editor/session";

import { INSET, TINTS } from "./code-style";

function Band({ row, pitch, colour }: { row: number; pitch: number; colour: string }) {
  const box = { left: 0, right: 0, top: INSET.top + row * pitch, height: pitch };
  return <View style={{ position: "absolute", backgroundColor: colour, ...box }} />;
}

type Props = {
  session: EditorSession;
  metrics: Metrics;
  laidOut: boolean;
  onCaretMoved: () => void;
};

/** Tints the caret's line and the error's, and says when the caret must be brought into view. */
export function CaretLines({
  session,
  metrics: { pitch, fontSize },
  laidOut,
  onCaretMoved,
}: Props) {
  const { state, slice, error, marks } = useEditor(session, (view) => view);

  // A file opens where it was left, so only a later slice or font size moves to the caret.
  const revealed = useRef({ slice, fontSize });
  const reveal = useEffectEvent(onCaretMoved);
  useLayoutEffect(() => {
    const last = revealed.current;
    if (!laidOut || (last.slice === slice && last.fontSize === fontSize)) return;
    revealed.current = { slice, fontSize };
    reveal();
  }, [slice, fontSize, laidOut]);

  return (
    <>
      <Band row={caretRow(state)} pitch={pitch} colour={TINTS.caretLine} />
      {marks.step.map(({ from }) => (
        <Band
          key={from}
          row={state.document.positionAt(from).row}
          pitch={pitch}
          colour={TINTS.stepLine}
        />
      ))}
      {marks.error.map(({ from }) => (
        <Band
          key={from}
          row={state.document.positionAt(from).row}
          pitch={pitch}
          colour={TINTS.errorLine}
        />
      ))}
      {error && <Band row={error.row} pitch={pitch} colour={TINTS.errorLine} />}
    </>
  );
}
