import { useSelector } from "@legendapp/state/react";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { notice$ } from "@/state/messages/notices";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useLandscape } from "./use-landscape";

const SHOWN_MS = { info: 2500, error: 6000 };
const READING_MS_PER_LETTER = 60;
/** The height of the controls at a screen's foot: two rows in portrait, and one in landscape. */
const BOTTOM_BARS = { portrait: 124, landscape: 60 };

/** Shows what `notify` said, above the keyboard and the bottom bars. It stands once, at the root. */
export function Toast() {
  const notice = useSelector(notice$);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const barsHeight = BOTTOM_BARS[useLandscape() ? "landscape" : "portrait"];
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const shownMs = Math.max(SHOWN_MS[notice.tone], notice.text.length * READING_MS_PER_LETTER);
    const timer = setTimeout(() => notice$.set(null), shownMs);
    return () => clearTimeout(timer);
  }, [notice]);
  if (!notice) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{
        bottom: Math.max(keyboardHeight, insets.bottom) + barsHeight,
        pointerEvents: "none",
      }}
    >
      <View
        role="status"
        className="max-w-[480px] flex-row items-center gap-2 rounded-xl border border-line bg-selected px-4 py-3"
      >
        {notice.tone === "error" && <Icon name="warning" size={16} colour="red" />}
        <Text className="shrink text-[14px]">{notice.text}</Text>
      </View>
    </View>
  );
}
