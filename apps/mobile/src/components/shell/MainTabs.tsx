import { router } from "expo-router";
import Tabs from "expo-router/js-tabs";

import { tabIds } from "@/state/settings";

import { TabBar } from "./TabBar";

export function MainTabs() {
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => (
        <TabBar
          current={state.routes[state.index].name}
          onSelect={(id) => router.navigate(`/${id}`)}
        />
      )}
    >
      {tabIds.map((id) => (
        <Tabs.Screen key={id} name={id} />
      ))}
    </Tabs>
  );
}
