import { View } from "react-native";

import { classes } from "@/components/ui/class-names";
import { Text } from "@/components/ui/Text";
import { caretRow } from "@/lib/editor/commands";
import { useEditor, type EditorSession } from "@/state/editor/session";

export function Hint({ session, floating }: { session: EditorSession; floating?: boolean }) {
  const error = useEditor(session, ({ error, state, focused }) =>
    focused && error?.row === caretRow(state) ? error.message : null,
  );
  if (!error) return null;
  return (
    <View
      testID="editor-hint"
      className={classes(
        floating && "absolute inset-x-0 bottom-0 border-t border-line bg-well px-3 py-1.5",
      )}
      style={{ pointerEvents: "none" }}
    >
      <Text variant="meta" numberOfLines={1} className="text-red">
        {error}
      </Text>
    </View>
  );
}
