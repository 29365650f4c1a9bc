import type { LiveScope } from "@workbench/ruby-editor/completion";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { classes } from "@/components/ui/class-names";
import type { EditorSession } from "@/state/editor/session";

import { AccessoryRow } from "./AccessoryRow";
import { CompletionBar } from "./CompletionBar";
import { keepFocus } from "./keep-focus";
import { SymbolRow } from "./SymbolRow";

/** The least width at which the chips can share a row with the arrows and Undo. */
const SHARED_ROW_WIDTH = 480;

type Props = {
  session: EditorSession;
  /** Set where height is scarce, as in landscape. */
  merged: boolean;
  /** What a prompt's Ruby knows. */
  live?: LiveScope;
};

/** What sits on the keyboard: chips, editing keys and symbols. No key ever changes place. */
export function KeyBars({ session, merged, live }: Props) {
  // The code is drawn first when a file opens.
  const [filled, setFilled] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setFilled(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  const [width, setWidth] = useState(SHARED_ROW_WIDTH);
  const sharesRow = merged && width >= SHARED_ROW_WIDTH;
  const row = sharesRow ? "h-[38px]" : merged ? "h-8" : "h-11";
  return (
    <View {...keepFocus} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View className={sharesRow ? "flex-row" : undefined}>
        <View className={classes(row, sharesRow && "min-w-0 flex-1 border-r border-line")}>
          {filled && <CompletionBar session={session} live={live} />}
        </View>
        <View className={classes(row, sharesRow && "w-1/2 max-w-[370px]")}>
          {filled && <AccessoryRow session={session} />}
        </View>
      </View>
      <View className={row}>{filled && <SymbolRow session={session} />}</View>
    </View>
  );
}
