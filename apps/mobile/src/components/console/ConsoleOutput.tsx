import { LegendList } from "@legendapp/list/react-native";
import { useSelector } from "@legendapp/state/react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { BLOCK_ROWS } from "@/lib/console/transcript";
import type { RunSession, RunView } from "@/state/run/run-session";
import { settings$ } from "@/state/settings/settings";

import { OutputBlock, outputLineHeight } from "./OutputBlock";

function placeholder(run: RunView): string {
  if (run.state === "finished") return "The script printed nothing. Use puts to show a value.";
  return run.state === "running" && run.startedAt === null ? "Loading Ruby…" : "";
}

export function ConsoleOutput({ session, run }: { session: RunSession; run: RunView }) {
  const blocks = useSelector(() => session.output$.get().blocks);
  const fontSize = useSelector(settings$.fontSize);
  return (
    <View className="min-h-0 flex-1">
      <View testID="console-output" className="flex-1">
        <LegendList
          data={blocks}
          extraData={fontSize}
          keyExtractor={(block) => block.key}
          renderItem={({ item }) => <OutputBlock block={item} fontSize={fontSize} />}
          estimatedItemSize={outputLineHeight(fontSize) * BLOCK_ROWS}
          recycleItems
          maintainScrollAtEnd
          keyboardShouldPersistTaps="always"
          contentContainerStyle={{ padding: 12 }}
          style={{ flex: 1 }}
        />
      </View>
      {blocks.length === 0 && (
        <Text variant="note" className="absolute inset-x-3 top-3">
          {placeholder(run)}
        </Text>
      )}
    </View>
  );
}
