import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { save } from "@/state/editor/file";
import { useEditor, type EditorSession } from "@/state/editor/session";

/** Says that the file changed under unsaved text. Saving asks which version to keep. */
export function ConflictNotice({ session }: { session: EditorSession }) {
  const conflict = useEditor(session, (view) => view.conflict);
  if (!conflict) return null;
  return (
    <View className="flex-row items-center gap-2 border-b border-amber/30 bg-amber/10 px-3">
      <Text role="alert" numberOfLines={2} className="flex-1 text-[13px]">
        This file changed while your edits were unsaved.
      </Text>
      <Chip label="Choose" onPress={() => void save(session)} />
    </View>
  );
}
