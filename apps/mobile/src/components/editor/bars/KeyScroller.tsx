import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/Icon";

/** A row of keys that scrolls if it must, and then ends with a chevron towards those out of view. */
export function KeyScroller({ label, children }: { label: string; children: ReactNode }) {
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [atEnd, setAtEnd] = useState(false);
  const hiddenWidth = contentWidth - width;
  return (
    <View className="flex-1 flex-row">
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={label}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(wanted) => setContentWidth(wanted)}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.x > hiddenWidth - 8)}
      >
        {children}
      </ScrollView>
      <View className="w-3 items-center justify-center">
        {hiddenWidth > 1 && (
          <Icon name={atEnd ? "chevronLeft" : "chevronRight"} size={16} colour="muted" />
        )}
      </View>
    </View>
  );
}
