import { useDeferredValue } from "react";
import { View } from "react-native";

import { useEditor, type EditorSession } from "@/state/editor/session";

import { AccessoryRow } from "./AccessoryRow";
import { CompletionBar } from "./CompletionBar";
import { keepFocus } from "./keep-focus";

/** What sits on the keyboard: two rows, or one where height is scarce. No key ever changes place. */
export function KeyBars({ session, merged }: { session: EditorSession; merged: boolean }) {
  const isRuby = useEditor(session, ({ state }) => state.options.language === "ruby");
  // The code is drawn first when a file opens.
  const filled = useDeferredValue(true, false);
  return (
    <View {...keepFocus} className={merged ? "flex-row" : undefined}>
      {isRuby && (
        <View className={merged ? "h-11 w-[40%] border-r border-line" : "h-11"}>
          {filled && <CompletionBar session={session} />}
        </View>
      )}
      <View className={merged ? "h-11 min-w-0 flex-1" : "h-11"}>
        {filled && <AccessoryRow session={session} />}
      </View>
    </View>
  );
}
