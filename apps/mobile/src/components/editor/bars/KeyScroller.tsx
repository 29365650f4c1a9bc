import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/Icon";

const KEY_WIDTH = 44;
const CHEVRON_WIDTH = 12;

const wholeKeysIn = (width: number) => Math.floor((width - CHEVRON_WIDTH) / KEY_WIDTH) * KEY_WIDTH;

/** A row of keys that scrolls if it must, and then ends with a chevron towards those out of view. */
export function KeyScroller({ label, children }: { label: string; children: ReactNode }) {
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [atEnd, setAtEnd] = useState(false);
  const hiddenWidth = contentWidth - width;
  return (
    <View
      className="flex-1 flex-row"
      onLayout={({ nativeEvent }) => setWidth(wholeKeysIn(nativeEvent.layout.width))}
    >
      <ScrollView
        style={width > 0 && { width, flexGrow: 0 }}
        horizontal
        role="toolbar"
        aria-label={label}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={(wanted) => setContentWidth(wanted)}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.x > hiddenWidth - 8)}
      >
        {children}
      </ScrollView>
      <View className="min-w-3 flex-1 items-center justify-center">
        {hiddenWidth > 1 && (
          <Icon name={atEnd ? "chevronLeft" : "chevronRight"} size={16} colour="muted" />
        )}
      </View>
    </View>
  );
}
