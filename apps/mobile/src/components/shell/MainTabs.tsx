import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import Tabs from "expo-router/js-tabs";

import { settings$ } from "@/state/settings/settings";
import { inOrder } from "@/state/settings/tabs";

import { TabBar } from "./TabBar";
import { TRANSITION_MS, useScreenTransition } from "./use-screen-transition";

// "None" is a fade that takes no time. With no animation at all, iOS would hold the tabs in
// another native view, and changing the setting would start each tab afresh.
const ANIMATIONS = {
  none: ["fade", 0],
  slide: ["shift", TRANSITION_MS],
  fade: ["fade", TRANSITION_MS],
} as const;

export function MainTabs() {
  const [animation, duration] = ANIMATIONS[useScreenTransition()];
  // In the user's order, which tells a slide its direction.
  const tabs = useSelector(() => inOrder(settings$.tabs.get()));
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        animation,
        transitionSpec: { animation: "timing", config: { duration } },
      }}
      tabBar={({ state }) => (
        <TabBar
          current={state.routes[state.index].name}
          onSelect={(id) => router.navigate(`/${id}`)}
        />
      )}
    >
      {tabs.map(({ id }) => (
        <Tabs.Screen key={id} name={id} />
      ))}
    </Tabs>
  );
}
