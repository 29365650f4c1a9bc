import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { barLayout } from "@/lib/editor/bar-layout";

/** The layout for the view that is given `onLayout`, which a console beside it makes narrower. */
export function useBarLayout(hasTabs: boolean) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return {
    layout: barLayout({ width, height: window.height - keyboard, hasTabs }),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width),
  };
}
