import "./tab-scenes.css";
import { Stack, useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { type CSSAnimationKeyframes } from "react-native-reanimated";

import { TRANSITION_MS, useScreenTransition } from "./use-screen-transition";

const slideFrom = (translateX: number) => ({ from: { opacity: 0, transform: [{ translateX }] } });

const ENTRANCES = {
  none: { forward: "none", back: "none" },
  slide: { forward: slideFrom(96), back: slideFrom(-96) },
  fade: { forward: { from: { opacity: 0 } }, back: { from: { opacity: 0 } } },
} as const;

/** Plays when its screen is pushed, and again each time the screen is uncovered. */
function Entrance({ pushed, children }: { pushed: boolean; children: ReactNode }) {
  const entrances = ENTRANCES[useScreenTransition()];
  const focused = useIsFocused();
  const [visit, setVisit] = useState<{
    focused: boolean;
    entrance: CSSAnimationKeyframes | "none";
  }>({
    focused,
    entrance: pushed ? entrances.forward : "none",
  });
  if (visit.focused !== focused) setVisit({ focused, entrance: focused ? entrances.back : "none" });
  return (
    <View className="flex-1 overflow-clip">
      <Animated.View
        style={{
          flex: 1,
          animationName: visit.entrance,
          animationDuration: TRANSITION_MS,
          animationTimingFunction: "ease-out",
        }}
      >
        {children}
      </Animated.View>
    </View>
  );
}

/** The stack has no animations of its own in a browser. */
export function ScreenStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <Entrance pushed={route.name !== "(tabs)"}>{children}</Entrance>
      )}
    />
  );
}
