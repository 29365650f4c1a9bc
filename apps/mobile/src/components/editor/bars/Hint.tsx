import { useSelector } from "@legendapp/state/react";
import { caretRow } from "@workbench/ruby-editor";
import { hintFor } from "@workbench/ruby-editor/completion";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { usePaintedView, type EditorSession } from "@/state/editor/session";
import { settings$ } from "@/state/settings/settings";

const FLOATING = "absolute inset-x-0 bottom-0 border-t border-line bg-well px-3 py-1.5";

/** The signature of the call being typed, or the last run's error while the caret is on its line. */
export function Hint({ session, floating }: { session: EditorSession; floating?: boolean }) {
  const { state, error, focused } = usePaintedView(session);
  const completionOn = useSelector(settings$.completionOn);
  const failure = error?.row === caretRow(state) && error.message;
  const text = focused && (failure || (completionOn && hintFor(state)));
  if (!text) return null;
  return (
    <View className={floating ? FLOATING : undefined} style={{ pointerEvents: "none" }}>
      <Text
        testID="editor-hint"
        variant="meta"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className={failure ? "text-red" : undefined}
      >
        {text}
      </Text>
    </View>
  );
}
