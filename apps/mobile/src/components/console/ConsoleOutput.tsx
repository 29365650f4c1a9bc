import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useRef, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { IconButton } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { BLOCK_ROWS } from "@/lib/console/transcript";
import type { RunSession } from "@/state/run/run-session";
import type { RunView } from "@/state/run/run-view";
import { settings$ } from "@/state/settings/settings";

import { OUTPUT_PADDING, outputLineHeight, widthOfColumns } from "./console-layout";
import { OutputBlock } from "./OutputBlock";
import type { OutputArea } from "./use-output-area";

/** Platforms round a font's size, so a row can be a little wider than its columns. */
const WIDTH_MARGIN = 1.1;
const WRAP_BUTTON_HEIGHT = 44;

function placeholder({ state, startedAt, prompt, replay }: RunView): string {
  if (replay) return "Nothing printed so far.";
  if (prompt) return "Type some Ruby, such as 6 * 7, and press Return.";
  if (state === "finished") return "The script printed nothing. Use puts to show a value.";
  return state === "running" && startedAt === null ? "Loading Ruby…" : "";
}

type Props = { session: RunSession; run: RunView; area: OutputArea; footer: ReactElement | null };

export function ConsoleOutput({ session, run, area, footer }: Props) {
  const { replay, waitCount } = run;
  const stepOutput = useSelector(() => replay?.view$.get().output);
  const allOutput = useSelector(() => session.terminal.output$.get());
  const { blocks, columns } = stepOutput ?? allOutput;
  const fontSize = useSelector(settings$.fontSize);

  // The end comes into view when Ruby asks, when the user answers, and at each step.
  const list = useRef<LegendListRef>(null);
  const waits = ["waitingInput", "paused", "ready"].includes(run.state);
  useEffect(() => {
    if (!list.current?.getState().isFollowingEnd)
      void list.current?.scrollToEnd({ animated: false });
  }, [waits, waitCount, stepOutput]);

  const clearsButton = area.overflows && area.height > 3 * WRAP_BUTTON_HEIGHT;
  const paddingBottom = clearsButton ? WRAP_BUTTON_HEIGHT : OUTPUT_PADDING;
  const unwrapped = area.overflows && !area.wraps;
  return (
    <View className="min-h-0 flex-1" onLayout={area.onLayout}>
      <ScrollView
        testID="console-output"
        horizontal
        scrollEnabled={unwrapped}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{
          width: unwrapped ? widthOfColumns(columns * WIDTH_MARGIN, fontSize) : "100%",
        }}
      >
        <LegendList
          ref={list}
          data={blocks}
          extraData={fontSize}
          keyExtractor={(block) => block.key}
          renderItem={({ item }) => <OutputBlock block={item} fontSize={fontSize} />}
          estimatedItemSize={outputLineHeight(fontSize) * BLOCK_ROWS}
          // The short last block must not lower the estimate of the full ones.
          getItemType={(block) => (block.isFull ? "full" : "last")}
          ListFooterComponent={footer}
          recycleItems
          maintainScrollAtEnd
          keyboardShouldPersistTaps="always"
          contentContainerStyle={{ padding: OUTPUT_PADDING, paddingBottom }}
          style={{ flex: 1 }}
        />
      </ScrollView>
      {area.overflows && (
        <IconButton
          label={area.wraps ? "Unwrap lines" : "Wrap lines"}
          icon={area.wraps ? "transition" : "wrap"}
          className="absolute right-1.5 bottom-0"
          onPress={area.toggleWrap}
        />
      )}
      {blocks.length === 0 && !run.failure && (
        <Text variant="note" className="absolute inset-x-3 top-2.5">
          {placeholder(run)}
        </Text>
      )}
    </View>
  );
}
