import { router } from "expo-router";
import Tabs, { type BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useState } from "react";

import { settings$, tabIds, type TabId } from "@/state/settings/settings";
import { inOrder } from "@/state/settings/tabs";

import { TabBar } from "./TabBar";
import { TRANSITION_MS, useScreenTransition } from "./use-screen-transition";

const SLIDE_DISTANCE = 50;
/** A scene's progress: before the shown one, shown, after it. */
const PROGRESS = [-1, 0, 1];

function fadeAndShift(distance: number): BottomTabNavigationOptions["sceneStyleInterpolator"] {
  return ({ current: { progress } }) => {
    const follow = (outputRange: number[]) =>
      progress.interpolate({ inputRange: PROGRESS, outputRange });
    const translateX = follow([-distance, 0, distance]);
    return { sceneStyle: { opacity: follow([0, 1, 0]), transform: [{ translateX }] } };
  };
}

/** 1 where the user's tab bar has these two in the navigator's order, and -1 where it swaps them. */
function slideDirection(from: string, to: TabId): number {
  const isForward = (ids: readonly string[]) => ids.indexOf(from) < ids.indexOf(to);
  const usersOrder = inOrder(settings$.tabs.peek()).map(({ id }) => id);
  return isForward(usersOrder) === isForward(tabIds) ? 1 : -1;
}

/** Only the tab bar follows the user's order: moving a scene would load its web page afresh. */
export function MainTabs() {
  const transition = useScreenTransition();
  const [direction, setDirection] = useState(1);
  // "None" is a fade that takes no time. With no animation at all, iOS would hold the tabs in
  // another native view, and changing the setting would start each tab afresh.
  const duration = transition === "none" ? 0 : TRANSITION_MS;
  const distance = transition === "slide" ? direction * SLIDE_DISTANCE : 0;

  function switchTab(from: string, to: TabId): void {
    setDirection(slideDirection(from, to));
    router.navigate(`/${to}`);
  }

  return (
    <Tabs
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        animation: "fade",
        sceneStyleInterpolator: fadeAndShift(distance),
        transitionSpec: { animation: "timing", config: { duration } },
      }}
      tabBar={({ state }) => {
        const current = state.routes[state.index].name;
        return <TabBar current={current} onSelect={(id) => switchTab(current, id)} />;
      }}
    >
      {tabIds.map((id) => (
        <Tabs.Screen key={id} name={id} />
      ))}
    </Tabs>
  );
}
