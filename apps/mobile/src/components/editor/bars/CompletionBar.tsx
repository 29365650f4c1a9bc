import { ScrollView } from "react-native";

import { insertPair } from "@/lib/editor/commands";
import type { EditorSession } from "@/state/editor/session";

import { CodeChip } from "./CodeChip";

const PAIRS = ["()", "[]", "{}", '""', "''"];

export function CompletionBar({ session }: { session: EditorSession }) {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Completions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-1"
    >
      {PAIRS.map((pair) => (
        <CodeChip
          key={pair}
          label={pair}
          onPress={() => session.press((state) => insertPair(state, pair))}
        />
      ))}
    </ScrollView>
  );
}
