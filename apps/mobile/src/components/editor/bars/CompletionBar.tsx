import { useSelector } from "@legendapp/state/react";
import { enclose, type PairName } from "@workbench/ruby-editor";
import type { LiveScope } from "@workbench/ruby-editor/completion";
import { memo, useEffect, useRef, type ComponentRef } from "react";
import { ScrollView } from "react-native";

import { useEditor, type EditorSession } from "@/state/editor/session";
import { suggesterOf, useChipLabels } from "@/state/editor/suggestions";
import { settings$ } from "@/state/settings/settings";

import { cancelClick } from "./cancel-click";
import { CodeChip } from "./CodeChip";
import { RenameChip } from "./RenameChip";
import { SelectionActions } from "./SelectionActions";

type Props = { session: EditorSession };

const SuggestionChip = memo(function SuggestionChip(
  props: Props & { label: string; best: boolean },
) {
  const { session, label, best } = props;
  return (
    <CodeChip
      testID="completion-chip"
      label={label}
      best={best}
      onPressIn={() => suggesterOf(session).hold(label)}
      onPressOut={() => suggesterOf(session).release(label)}
      onPress={() => suggesterOf(session).accept(label)}
      onLongPress={(hold) => {
        cancelClick(hold);
        suggesterOf(session).explain(label);
      }}
    />
  );
});

function Suggestions({ session }: Props) {
  return useChipLabels(session).map((label, place) => (
    <SuggestionChip key={place} session={session} label={label} best={place === 0} />
  ));
}

const PAIRS: [PairName, string][] = [
  ["parentheses", "()"],
  ["brackets", "[]"],
  ["braces", "{}"],
  ["doubleQuotes", '""'],
  ["singleQuotes", "''"],
];

/** The pairs that are switched on. */
function Pairs({ session }: Props) {
  const { closePairs, pairs } = useEditor(session, ({ state }) => state.options);
  return PAIRS.filter(([name]) => closePairs && pairs[name]).map(([name, symbols]) => (
    <CodeChip
      key={name}
      label={symbols}
      onPress={() => session.press((state) => enclose(state, symbols[0], symbols[1]))}
    />
  ));
}

/** Suggestions, or what can be done with a selection, and then the matching symbols. */
export function CompletionBar({ session, live }: Props & { live?: LiveScope }) {
  const isRuby = useEditor(session, ({ state }) => state.options.language === "ruby");
  const selecting = useEditor(
    session,
    ({ state }) => state.selection.anchor !== state.selection.head,
  );
  const suggests = useSelector(settings$.completionOn) && isRuby;
  useEffect(
    () => (suggests ? suggesterOf(session).start(live) : undefined),
    [session, suggests, live],
  );

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(false);
  useEffect(
    () =>
      suggesterOf(session).chips$.onChange(() => {
        if (scrolled.current) scroller.current?.scrollTo({ x: 0, animated: false });
      }),
    [session],
  );

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="toolbar"
      aria-label="Completions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x > 0)}
    >
      {isRuby && session.fileId !== "" && <RenameChip session={session} />}
      {selecting ? <SelectionActions session={session} /> : <Suggestions session={session} />}
      <Pairs session={session} />
    </ScrollView>
  );
}
