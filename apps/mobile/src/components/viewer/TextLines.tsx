import { LegendList } from "@legendapp/list/react-native";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { textBlocks } from "@/lib/files/text";

export function TextLines({ text }: { text: string }) {
  if (text === "") return <EmptyState icon="text" title="This file is empty" />;
  return (
    <View testID="text-preview" className="min-h-0 flex-1">
      <LegendList
        data={textBlocks(text)}
        keyExtractor={(_block, index) => String(index)}
        renderItem={({ item }) => (
          // Without the space, a last line that is empty would take no room.
          <Text selectable variant="code" className="leading-5">{`${item} `}</Text>
        )}
        estimatedItemSize={800}
        recycleItems
        contentContainerStyle={{ padding: 16, paddingBottom: 76 }}
        style={{ flex: 1 }}
      />
    </View>
  );
}
