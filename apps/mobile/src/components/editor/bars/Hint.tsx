import { caretRow, select } from "@workbench/ruby-editor";
import { View } from "react-native";

import { useShownRun } from "@/components/console/WithConsole";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Tappable } from "@/components/ui/Tappable";
import { Text } from "@/components/ui/Text";
import { fixProblem, problemIn } from "@/state/editor/problems";
import { explain } from "@/state/editor/reference";
import { useEditor, type EditorSession, type EditorView } from "@/state/editor/session";
import { useHint } from "@/state/editor/suggestions";

import { keepFocus } from "./keep-focus";

const FLOATING = "absolute inset-x-0 bottom-0 border-t border-line bg-well";
/** The signature's line is 28 points high, to hide little code. This makes its target 44. */
const SIGNATURE_HIT_SLOP = { top: 16 };

type Props = { session: EditorSession };

const problemStart = (view: EditorView) => problemIn(view)?.from ?? 0;

const failureAtCaret = ({ state, marks }: EditorView) =>
  marks.error.find(({ from }) => state.document.positionAt(from).row === caretRow(state))?.message;

function FixChip({ session }: Props) {
  const canFix = useEditor(session, (view) => problemIn(view)?.fix !== undefined);
  return (
    canFix && (
      <Chip label="Fix" icon="repair" className="shrink-0" onPress={() => fixProblem(session)} />
    )
  );
}

function ProblemLine({ session, message }: Props & { message: string }) {
  const line = useEditor(
    session,
    (view) => view.state.document.positionAt(problemStart(view)).row + 1,
  );
  return (
    <View className="flex-row items-center gap-2 px-3">
      <Tappable
        role="button"
        accessibilityHint="Goes to the line"
        onPress={() => session.press((state) => select(state, problemStart(session.view)))}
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
      <FixChip session={session} />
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
      className="grow flex-row items-center gap-2 px-3 py-1.5 active:opacity-60"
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

function FailureLine({ message }: { message: string }) {
  return (
    <Text
      testID="editor-hint"
      variant="meta"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      className="px-3 py-1.5 text-red"
    >
      {message}
    </Text>
  );
}

/**
 * One line about the code: the first mistake in it, or else the last run's error while the caret is
 * on its line, or else the signature of the call being typed.
 */
export function Hint({ session, floating }: Props & { floating?: boolean }) {
  const focused = useEditor(session, (view) => view.focused);
  const problem = useEditor(session, (view) => problemIn(view)?.message);
  const failure = useEditor(session, failureAtCaret);
  const hint = useHint(session);
  const consoleAdvice = useShownRun(session.owner)?.failure?.help;

  if (problem && problem === consoleAdvice && !focused) {
    return (
      <View {...keepFocus} className={floating ? "absolute right-3 bottom-0" : "items-end"}>
        <FixChip session={session} />
      </View>
    );
  }
  if (!problem && !(focused && (failure || hint))) return null;
  // A target reaches no further than its parent's does.
  const hitSlop = problem || failure ? undefined : SIGNATURE_HIT_SLOP;
  return (
    <View {...keepFocus} hitSlop={hitSlop} className={floating ? FLOATING : "h-11 justify-center"}>
      {problem ? (
        <ProblemLine session={session} message={problem} />
      ) : failure ? (
        <FailureLine message={failure} />
      ) : (
        hint && <SignatureLine signature={hint.signature} onPress={() => explain(session, hint)} />
      )}
    </View>
  );
}
