import { useSelector } from "@legendapp/state/react";
import { enclose, type TokenKind } from "@workbench/ruby-editor";
import type { SuggestionKind } from "@workbench/ruby-editor/completion";
import { useEffect, useRef, type ComponentRef } from "react";
import { ScrollView } from "react-native";

import { usePaintedView, type EditorSession } from "@/state/editor/session";
import { accept, suggest } from "@/state/editor/suggestions";
import { settings$ } from "@/state/settings/settings";

import { useCodeTheme } from "../surface/use-code-theme";
import { CodeChip } from "./CodeChip";
import { KindMark } from "./KindMark";

const PAIRS = ["()", "[]", "{}", '""', "''"];

/** A suggestion is marked in the colour that it will have in the code. */
const COLOURS: Record<SuggestionKind, TokenKind> = {
  keyword: "keyword",
  snippet: "number",
  local: "plain",
  variable: "variable",
  method: "method",
  constant: "constant",
  symbol: "symbol",
  file: "string",
};

/** Suggestions, best first, then the matching symbols. Ranking waits until the key is painted. */
export function CompletionBar({ session }: { session: EditorSession }) {
  const { state } = usePaintedView(session);
  const on = useSelector(settings$.completionOn);
  const theme = useCodeTheme();
  const suggestions = on ? suggest(session.fileId, state) : [];

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(false);
  const labels = suggestions.map(({ label }) => label).join();
  useEffect(() => {
    if (scrolled.current) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [labels]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="toolbar"
      aria-label="Completions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-1"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x > 0)}
    >
      {suggestions.map((suggestion, place) => (
        <CodeChip
          key={place}
          testID="completion-chip"
          label={suggestion.label}
          best={place === 0}
          mark={<KindMark kind={suggestion.kind} colour={theme[COLOURS[suggestion.kind]]} />}
          onPress={() => accept(session, suggestion)}
        />
      ))}
      {PAIRS.map((pair) => (
        <CodeChip
          key={pair}
          label={pair}
          onPress={() => session.press((now) => enclose(now, pair[0], pair[1]))}
        />
      ))}
    </ScrollView>
  );
}
