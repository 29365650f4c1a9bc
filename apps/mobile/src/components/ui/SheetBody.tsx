import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useRef, useState, type ReactNode } from "react";
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./Button";
import { Text } from "./Text";

export type SheetProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view below the children, which scroll. The sheet's main button belongs here. */
  footer?: ReactNode;
  /** Names what the children show, in a sheet that shows several lists. Each keeps its place. */
  scrollKey?: string;
};

/** Remembers how far each list was scrolled, and goes there once that list is laid out again. */
function useScrollPlaces(key: string | undefined) {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const offsets = useRef(new Map<string | undefined, number>());
  const laidOutKey = useRef(key);
  function remember({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (laidOutKey.current === key) offsets.current.set(key, nativeEvent.contentOffset.y);
  }
  function restore(): void {
    if (laidOutKey.current === key) return;
    laidOutKey.current = key;
    scroller.current?.scrollTo({ y: offsets.current.get(key) ?? 0, animated: false });
  }
  return { scroller, remember, restore };
}

/** What a `Sheet` holds. */
export function SheetBody({ title, subtitle, onClose, children, footer, scrollKey }: SheetProps) {
  const { scroller, remember, restore } = useScrollPlaces(scrollKey);
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const margin = typing ? 12 : bottom + 16;
  // A sheet takes its height from what scrolls, so that leaves room for the footer to lie over.
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View role="dialog" aria-modal aria-label={title} className="min-h-0 flex-1">
      <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="always" onScroll={remember}>
        <View
          key={scrollKey}
          className="gap-4 px-4 pt-3"
          style={{ paddingBottom: footer ? footerHeight + 8 : margin }}
          onLayout={restore}
        >
          <View className="flex-row items-center gap-2">
            <View className="min-w-0 flex-1">
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
            </View>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          className="absolute inset-x-0 bottom-0 gap-2 bg-page px-4 pt-2"
          style={{ paddingBottom: margin }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}
