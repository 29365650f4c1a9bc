import { caretRow, select } from "@workbench/ruby-editor";
import type { Hint as CallHint } from "@workbench/ruby-editor/completion";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { fixProblem, problemIn } from "@/state/editor/problems";
import { explain } from "@/state/editor/reference";
import { usePaintedView, type EditorSession, type EditorView } from "@/state/editor/session";
import { useHint } from "@/state/editor/suggestions";

import { keepFocus } from "./keep-focus";

const FLOATING = "absolute inset-x-0 bottom-0 border-t border-line bg-well";
/** The signature's line is 28 points high, to hide little code. This makes its target 44. */
const SIGNATURE_HIT_SLOP = { top: 16 };

type ProblemProps = { line: number; message?: string; onShow: () => void; onFix?: () => void };

function ProblemLine({ line, message, onShow, onFix }: ProblemProps) {
  return (
    <View className="flex-row items-center gap-2 px-3">
      <Tappable
        role="button"
        accessibilityHint="Goes to the line"
        onPress={onShow}
        className="min-h-11 min-w-0 flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Text variant="meta" maxFontSizeMultiplier={1.2} className="text-red">
          {line}
        </Text>
        <Text
          testID="problem"
          aria-live="polite"
          numberOfLines={3}
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-[12px] leading-[14px]"
        >
          {message}
        </Text>
      </Tappable>
      {onFix && <Chip label="Fix" icon="repair" className="shrink-0" onPress={onFix} />}
    </View>
  );
}

function SignatureLine({ signature, onPress }: { signature: string; onPress: () => void }) {
  return (
    <Tappable
      role="button"
      accessibilityHint="Explains this method"
      hitSlop={SIGNATURE_HIT_SLOP}
      onPress={onPress}
      className="flex-row items-center gap-2 px-3 py-1.5 active:opacity-60"
    >
      <Text
        testID="editor-hint"
        variant="meta"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {signature}
      </Text>
      <Icon name="chevronRight" size={12} colour="muted" />
    </Tappable>
  );
}

function contentOf(session: EditorSession, view: EditorView, hint: CallHint | undefined) {
  const { state, marks, focused } = view;
  const rowAt = (offset: number) => state.document.positionAt(offset).row;
  const problem = problemIn(view);
  if (problem) {
    return (
      <ProblemLine
        line={rowAt(problem.from) + 1}
        message={problem.message}
        onShow={() => session.press((now) => select(now, problem.from))}
        onFix={problem.fix && (() => fixProblem(session))}
      />
    );
  }
  if (!focused) return undefined;
  const failure = marks.error.find(({ from }) => rowAt(from) === caretRow(state))?.message;
  if (failure) {
    return (
      <Text
        testID="editor-hint"
        variant="meta"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="px-3 py-1.5 text-red"
      >
        {failure}
      </Text>
    );
  }
  return (
    hint && <SignatureLine signature={hint.signature} onPress={() => explain(session, hint)} />
  );
}

/**
 * One line about the code: the first mistake in it, or else the last run's error while the caret is
 * on its line, or else the signature of the call being typed.
 */
export function Hint({ session, floating }: { session: EditorSession; floating?: boolean }) {
  const content = contentOf(session, usePaintedView(session), useHint(session));
  if (!content) return null;
  return (
    <View {...keepFocus} className={floating ? FLOATING : undefined}>
      {content}
    </View>
  );
}
