import type { PasteProblem } from "@workbench/ruby-editor";
import { View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { acceptRepair } from "@/state/editor/running";
import { useEditor, type EditorSession } from "@/state/editor/session";

import { keepFocus } from "./keep-focus";

const PROBLEMS: Record<PasteProblem, string> = {
  lineNumbers: "line numbers",
  irbPrompts: "irb prompts",
  curlyQuotes: "curly quotes",
  oddSpaces: "odd spaces",
};

/** Offers to mend code that was copied from a page or a book. The next edit withdraws the offer. */
export function RepairOffer({ session }: { session: EditorSession }) {
  const problems = useEditor(session, ({ repair }) =>
    (repair?.problems ?? []).map((problem) => PROBLEMS[problem]).join(" and "),
  );
  return (
    <View
      {...keepFocus}
      className="flex-row items-center gap-2 border-t border-amber/30 bg-card pl-3"
    >
      <Text role="alert" numberOfLines={2} className="flex-1 text-[13px]">
        This code has {problems}.
      </Text>
      <Chip label="Fix" icon="repair" onPress={() => acceptRepair(session)} />
      <IconButton
        label="Leave as it is"
        icon="close"
        variant="quiet"
        onPress={() => session.set({ repair: null })}
      />
    </View>
  );
}
