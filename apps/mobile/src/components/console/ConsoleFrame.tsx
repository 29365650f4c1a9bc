import { useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { classes } from "@/components/ui/class-names";
import { useLandscape } from "@/components/ui/use-landscape";
import { Well } from "@/components/ui/Well";
import type { RunView } from "@/state/run/run-view";

import { BESIDE_SHARE, type Placement, type Room } from "./console-layout";

const BORDERS = { below: "rounded-t-2xl border-t", beside: "border-l", alone: "" };

/** In a lower console, the prompt's field and keys would leave no room for the output above them. */
const STACKED_PROMPT_HEIGHT = 300;

/** The console's height as a multiple of the content's. A keyboard leaves it little to share. */
function heightRatio({ prompt, takesInput, replay }: RunView, { cramped }: Room): number {
  if (prompt && cramped) return 4;
  if (prompt || takesInput) return 2;
  return replay ? 1.2 : 1;
}

type Props = {
  run: RunView;
  placement: Placement;
  room: Room;
  expanded: boolean;
  /** Under the code only the header shows, and beside it nothing. */
  folded: boolean;
  input: ReactNode;
  children: ReactNode;
};

/**
 * Gives the console its share of the screen. The input is under the rest, except above a keyboard
 * in landscape: there a prompt takes the whole width, and its input is on the right.
 */
export function ConsoleFrame({ run, placement, room, expanded, folded, input, children }: Props) {
  const [isLow, setLow] = useState(false);
  const split = useLandscape() && isLow && run.prompt !== null && !room.stopTyping;

  function size(): ViewStyle | undefined {
    if (placement === "beside" && folded) return { display: "none" };
    if (placement === "beside")
      return split ? StyleSheet.absoluteFill : { width: `${BESIDE_SHARE * 100}%` };
    if (folded) return undefined;
    if (run.prompt && room.tiny) return StyleSheet.absoluteFill;
    return { flex: expanded ? 20 : heightRatio(run, room) };
  }

  return (
    <Well
      role="region"
      aria-label="Console"
      className={classes("overflow-hidden border-line", split ? "flex-row" : BORDERS[placement])}
      style={size()}
      onLayout={({ nativeEvent }) => setLow(nativeEvent.layout.height < STACKED_PROMPT_HEIGHT)}
    >
      <View className={folded ? undefined : "min-h-0 min-w-0 flex-1"}>{children}</View>
      <View
        className={classes(folded && "hidden", split && "w-1/2 justify-end border-l border-line")}
      >
        {input}
      </View>
    </Well>
  );
}
