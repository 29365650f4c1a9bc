import { Stack } from "expo-router";

import { useScreenTransition } from "./use-screen-transition";

// iOS draws `slide_from_right` as its standard push.
const ANIMATIONS = { none: "none", slide: "slide_from_right", fade: "fade" } as const;

export function ScreenStack() {
  const animation = ANIMATIONS[useScreenTransition()];
  // On iOS 26 any rightward drag would go back, even across code. Only one from the edge should.
  return (
    <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }} />
  );
}
